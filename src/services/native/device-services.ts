import { Platform } from 'react-native'

import type { Services } from '..'
import { createFileLogger } from '../file-logger'
import { camera } from './camera'
import { clock } from './clock'
import { createDatePicker } from './date-picker'
import { createDevice } from './device'
import { directoryPicker } from './directory-picker'
import { createDocumentPicker } from './document-picker'
import { createFileStorage } from './files'
import { fontLoader } from './fonts'
import { gallery } from './gallery'
import { createHaptics } from './haptics'
import { createImageCodec } from './image-codec'
import { createImageProcessor } from './images'
import { createNotifications } from './notifications'
import { photoPicker } from './photo-picker'
import { printer } from './printer'
import { recordStorage } from './records'
import { createSharing } from './sharing'
import { createSounds } from './sounds'
import { createVideoRecorder } from './video-recorder'

/** Every native service except billing. This module never imports expo-iap, which Expo Go lacks. */
export function createDeviceServices(): Omit<Services, 'billing'> {
  const files = createFileStorage()
  const logger = createFileLogger(files, clock)
  return {
    camera,
    clock,
    datePicker: createDatePicker(logger),
    device: createDevice(logger),
    directoryPicker: Platform.OS === 'android' ? directoryPicker : null,
    documentPicker: createDocumentPicker(logger),
    files,
    fonts: fontLoader,
    gallery,
    haptics: createHaptics(logger),
    imageCodec: createImageCodec(),
    images: createImageProcessor(),
    logger,
    notifications: createNotifications(),
    photoPicker,
    printer,
    records: recordStorage,
    sharing: createSharing(),
    sounds: createSounds(),
    videoRecorder: createVideoRecorder(),
  }
}
