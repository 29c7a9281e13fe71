import type { Photo } from './schemas'

/** A write failed. Phones report no disk-full code, so every failed write is classified as one. */
export class StorageFullError extends Error {
  override name = 'StorageFullError'
}

/** An image file is missing or cannot be decoded. */
export class UnreadableImageError extends Error {
  override name = 'UnreadableImageError'
}

/** The app store did not respond. */
export class StoreUnreachableError extends Error {
  override name = 'StoreUnreachableError'
}

/** Stored data has a format version that only a later release can read. */
export class NewerVersionError extends Error {
  override name = 'NewerVersionError'
}

/** An operation refers to a record that does not exist. */
export class RecordNotFoundError extends Error {
  override name = 'RecordNotFoundError'
}

/** Stored values fail their schema. `recordType` is a name in the source, never the user's text. */
export class UnreadableRecordsError extends Error {
  override name = 'UnreadableRecordsError'

  constructor(
    readonly recordType: string,
    readonly recordCount: number
  ) {
    super(`unreadable records: recordType=${recordType} recordCount=${recordCount}`)
  }
}

/** A native call did not settle in time. */
export class TimeoutError extends Error {
  override name = 'TimeoutError'
}

/** The user cancelled a long-running task. */
export class CancellationError extends Error {
  override name = 'CancellationError'
}

export type InvalidBackupReason =
  | 'notZip'
  | 'notBackup'
  | 'nestedZip'
  | 'multipleBackups'
  | 'truncated'
  | 'damaged'
  | 'encrypted'
  | 'unsupportedCompression'
  | 'oversized'

/** A file cannot be read as a backup or a snapshot. */
export class InvalidBackupError extends Error {
  override name = 'InvalidBackupError'

  constructor(
    readonly reason: InvalidBackupReason,
    detail: string,
    options?: ErrorOptions
  ) {
    super(`invalid backup: reason=${reason} ${detail}`, options)
  }
}

/** A restore was refused before any write, because its files exceed the free space. */
export class InsufficientSpaceError extends StorageFullError {
  override name = 'InsufficientSpaceError'

  constructor(readonly missingByteCount: number) {
    super(`insufficient free space: missingByteCount=${missingByteCount}`)
  }
}

/** The file of one of a book's photos is missing or cannot be decoded. */
export class UnreadableBookPhotoError extends UnreadableImageError {
  override name = 'UnreadableBookPhotoError'

  constructor(readonly photo: Photo) {
    super(`book photo is unreadable: photoId=${photo.id}`)
  }
}

/** The printer failed, or returned a PDF that is damaged or lacks pages. */
export class PdfRenderingError extends Error {
  override name = 'PdfRenderingError'
}

/** The free version already has its room. */
export class RoomLimitError extends Error {
  override name = 'RoomLimitError'
}

/** An archive would exceed a size or entry count that can be written and restored. */
export class ZipLimitError extends Error {
  override name = 'ZipLimitError'
}
