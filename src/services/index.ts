import type { Billing } from './billing'
import type { Camera } from './camera'
import type { Clock, Device, Haptics } from './device'
import type { FileStorage } from './files'
import type { FontLoader } from './fonts'
import type { ImageCodec } from './image-codec'
import type { ImageProcessor } from './images'
import type { Logger } from './logger'
import type { Notifications } from './notifications'
import type { DirectoryPicker, Gallery, Printer, Sharing } from './outputs'
import type { DatePicker, DocumentPicker, PhotoPicker } from './pickers'
import type { RecordStorage } from './records'
import type { Sounds } from './sounds'
import type { VideoRecorder } from './video-recorder'

/** Every device capability that the app uses. An entry point passes these to `App`. */
export interface Services {
  billing: Billing
  camera: Camera
  clock: Clock
  datePicker: DatePicker
  device: Device
  /** Null where the share sheet already offers saving to a directory. */
  directoryPicker: DirectoryPicker | null
  documentPicker: DocumentPicker
  files: FileStorage
  fonts: FontLoader
  gallery: Gallery
  haptics: Haptics
  imageCodec: ImageCodec
  images: ImageProcessor
  logger: Logger
  notifications: Notifications
  photoPicker: PhotoPicker
  printer: Printer
  records: RecordStorage
  sharing: Sharing
  sounds: Sounds
  /** Null where the phone cannot record a video. */
  videoRecorder: VideoRecorder | null
}
