import { UnreadableImageError } from './errors'

/** The phone's encoder does not accept the requested frame size. */
export class FrameSizeRejectedError extends Error {
  override name = 'FrameSizeRejectedError'
}

/** The recorder left a file that is truncated, lacks frames or exceeds the size limit. */
export class InvalidVideoError extends Error {
  override name = 'InvalidVideoError'
}

/** The recorded view left the screen, for the background or under another route. */
export class RecordingInterruptedError extends Error {
  override name = 'RecordingInterruptedError'
}

/** The file of one of a video's photos is missing or cannot be decoded. */
export class UnreadableVideoPhotoError extends UnreadableImageError {
  override name = 'UnreadableVideoPhotoError'

  constructor(readonly photoId: string) {
    super(`video photo is unreadable: photoId=${photoId}`)
  }
}
