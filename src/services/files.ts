export interface FileInfo {
  byteCount: number
  /** Milliseconds since the epoch. */
  modifiedAt: number
}

export interface DirectoryEntry {
  name: string
  isDirectory: boolean
}

export interface FileReader {
  readonly byteCount: number
  /** Resolves with fewer than `byteCount` bytes when the range passes the end of the file. */
  readRange(offset: number, byteCount: number): Promise<Uint8Array>
  close(): void
}

export interface FileWriter {
  /** Appends `bytes`. On a full disk it rejects, or resolves after a short write. */
  write(bytes: Uint8Array): Promise<void>
  close(): void
}

/** Local files, addressed by percent-encoded `file://` URI. */
export interface FileStorage {
  /** Ends with a slash. It can differ between launches, so records store relative paths. */
  readonly documentDirectoryUri: string
  /** Ends with a slash. The system can purge it at any time. */
  readonly cacheDirectoryUri: string
  /** Returns null when no file exists at `uri`. */
  getInfo(uri: string): FileInfo | null
  /** Returns an empty list when the directory does not exist. Names are not percent-encoded. */
  listDirectory(directoryUri: string): DirectoryEntry[]
  /** An estimate: a write can fail with space reported, so verify written sizes. */
  getFreeByteCount(): number
  /** Returns the URI that an image view loads to display the file. */
  getImageUri(uri: string): string
  readBytes(uri: string): Promise<Uint8Array>
  /** Resolves with the MD5 digest in lowercase hex, and rejects when the file is unreadable. */
  getHash(uri: string): Promise<string>
  openReader(uri: string): Promise<FileReader>
  /** Creates or truncates the file, creating parent directories. */
  openWriter(uri: string): Promise<FileWriter>
  /** Creates parent directories, and rejects when `destinationUri` exists. */
  move(sourceUri: string, destinationUri: string): Promise<void>
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): Promise<void>
  /** Deletes recursively, and does nothing when the directory does not exist. */
  deleteDirectory(directoryUri: string): Promise<void>
}
