import type { Services } from '@/services'
import { createFileLogger } from '@/services/file-logger'

import { FakeHaptics } from '../device.fake'
import { BrowserCamera } from './camera'
import { DateInput } from './DateInput'
import { BrowserClock, BrowserDevice } from './device'
import { BrowserFileStorage } from './files'
import { fontLoader } from './fonts'
import { imageCodec } from './image-codec'
import { BrowserImageProcessor } from './images'
import { createNotifications } from './notifications'
import { createOutputs } from './outputs'
import { createDocumentPicker, createPhotoPicker } from './pickers'
import { createRecordStorage } from './records'
import { sounds } from './sounds'
import { createVideoRecorder } from './video-recorder'

export interface BrowserServices extends Omit<Services, 'billing'> {
  camera: BrowserCamera
  clock: BrowserClock
  device: BrowserDevice
  files: BrowserFileStorage
  haptics: FakeHaptics
  images: BrowserImageProcessor
}

export async function createBrowserServices(): Promise<BrowserServices> {
  const clock = new BrowserClock()
  const files = new BrowserFileStorage(clock)
  await files.loadIndex()
  return {
    ...createOutputs(files),
    camera: new BrowserCamera(files),
    clock,
    datePicker: { isInline: true, Picker: DateInput },
    device: new BrowserDevice(),
    documentPicker: createDocumentPicker(files),
    files,
    fonts: fontLoader,
    haptics: new FakeHaptics(),
    imageCodec,
    images: new BrowserImageProcessor(files),
    logger: createFileLogger(files, clock),
    notifications: createNotifications(),
    photoPicker: createPhotoPicker(files),
    records: createRecordStorage(),
    sounds,
    videoRecorder: createVideoRecorder(files),
  }
}
