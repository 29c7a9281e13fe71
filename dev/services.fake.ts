import type { Services } from '@/services'

import { FakeBilling } from './billing.fake'
import { FakeCamera } from './camera.fake'
import { FakeDatePicker } from './date-picker.fake'
import { FakeClock, FakeDevice, FakeHaptics } from './device.fake'
import { FakeDisk } from './disk.fake'
import { FakeFileStorage } from './files.fake'
import { FakeFontLoader } from './fonts.fake'
import { fakeImageCodec } from './image-codec.fake'
import { FakeImageProcessor } from './images.fake'
import { FakeLogger } from './logger.fake'
import { FakeNotifications } from './notifications.fake'
import { FakeDirectoryPicker, FakeGallery, FakeSharing } from './outputs.fake'
import { FakeDocumentPicker, FakePhotoPicker } from './pickers.fake'
import { FakePrinter } from './printer.fake'
import { FakeRecordStorage } from './records.fake'
import { FakeSounds } from './sounds.fake'
import { FakeVideoRecorder } from './video-recorder.fake'

export interface FakeServices extends Services {
  billing: FakeBilling
  camera: FakeCamera
  clock: FakeClock
  datePicker: FakeDatePicker
  device: FakeDevice
  /** Set it to null to simulate iOS. */
  directoryPicker: FakeDirectoryPicker | null
  disk: FakeDisk
  documentPicker: FakeDocumentPicker
  files: FakeFileStorage
  fonts: FakeFontLoader
  gallery: FakeGallery
  haptics: FakeHaptics
  images: FakeImageProcessor
  logger: FakeLogger
  notifications: FakeNotifications
  photoPicker: FakePhotoPicker
  printer: FakePrinter
  records: FakeRecordStorage
  sharing: FakeSharing
  sounds: FakeSounds
  /** Set it to null to simulate Expo Go. */
  videoRecorder: FakeVideoRecorder | null
}

/** Returns an empty in-memory device for tests in Node, with every permission granted. */
export function createFakeServices(): FakeServices {
  const clock = new FakeClock()
  const disk = new FakeDisk()
  const files = new FakeFileStorage(disk, clock)
  return {
    billing: new FakeBilling(),
    camera: new FakeCamera(files),
    clock,
    datePicker: new FakeDatePicker(),
    device: new FakeDevice(),
    directoryPicker: new FakeDirectoryPicker(files),
    disk,
    documentPicker: new FakeDocumentPicker(files),
    files,
    fonts: new FakeFontLoader(),
    gallery: new FakeGallery(files),
    haptics: new FakeHaptics(),
    imageCodec: fakeImageCodec,
    images: new FakeImageProcessor(files),
    logger: new FakeLogger(clock),
    notifications: new FakeNotifications(),
    photoPicker: new FakePhotoPicker(files),
    printer: new FakePrinter(files),
    records: new FakeRecordStorage(disk),
    sharing: new FakeSharing(files),
    sounds: new FakeSounds(),
    videoRecorder: new FakeVideoRecorder(files),
  }
}
