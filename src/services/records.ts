export type RecordEntry = readonly [key: string, value: string]

/** Key-value storage for records. Writing or removing several keys is not atomic. */
export interface RecordStorage {
  /** Rejects if any key cannot be read. */
  readAll(): Promise<RecordEntry[]>
  /** Resolves with null when `key` is not stored. */
  read(key: string): Promise<string | null>
  write(entries: readonly RecordEntry[]): Promise<void>
  remove(keys: readonly string[]): Promise<void>
}
