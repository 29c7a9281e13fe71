import { StorageFullError } from './errors'

export type InvalidBackupReason =
  | 'notZip'
  | 'notBackup'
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
