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

/** A native call did not settle in time. */
export class TimeoutError extends Error {
  override name = 'TimeoutError'
}

/** The user cancelled a long-running task. */
export class CancellationError extends Error {
  override name = 'CancellationError'
}
