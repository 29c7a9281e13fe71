import type { Clock } from '@/services/device'
import type { FileWriter } from '@/services/files'

import type { FakeDisk, WriteKind } from './disk.fake'
import { getFilePath, VirtualFileStorage, type VirtualFile } from './virtual-file-storage'

class MemoryFile implements VirtualFile {
  byteCount = 0
  private buffer = new Uint8Array()

  constructor(readonly modifiedAt: number) {}

  getBytes(): Uint8Array {
    return this.buffer.slice(0, this.byteCount)
  }

  append(bytes: Uint8Array): void {
    const byteCount = this.byteCount + bytes.length
    if (byteCount > this.buffer.length) {
      const buffer = new Uint8Array(Math.max(byteCount, this.buffer.length * 2))
      buffer.set(this.buffer)
      this.buffer = buffer
    }
    this.buffer.set(bytes, this.byteCount)
    this.byteCount = byteCount
  }

  async readRange(offset: number, byteCount: number): Promise<Uint8Array> {
    return this.buffer.slice(offset, Math.min(offset + byteCount, this.byteCount))
  }
}

export class FakeFileStorage extends VirtualFileStorage<MemoryFile> {
  openWriterCount = 0

  private containerIndex = 0
  private cacheFileCount = 0

  constructor(
    private readonly disk: FakeDisk,
    private readonly clock: Clock
  ) {
    super()
  }

  getFreeByteCount(): number {
    return this.disk.freeByteCount
  }

  getImageUri(uri: string): string {
    return uri
  }

  async openWriter(uri: string): Promise<FileWriter> {
    // An empty file needs no space, so a full disk fails only the writes that follow.
    this.requireWrite('creation', uri)
    const file = this.createFile(uri)
    let isClosed = false
    this.openWriterCount += 1
    return {
      write: async bytes => {
        if (isClosed) throw new Error(`write after close: uri=${uri}`)
        const storedBytes = this.disk.attemptByteWrite('file', bytes)
        if (!storedBytes) throw new Error(`write failed: uri=${uri} byteCount=${bytes.length}`)
        file.append(storedBytes)
      },
      close: () => {
        if (!isClosed) this.openWriterCount -= 1
        isClosed = true
      },
    }
  }

  async move(sourceUri: string, destinationUri: string): Promise<void> {
    this.requireWrite('move', destinationUri)
    this.renameFile(sourceUri, destinationUri)
  }

  /** Reads a file synchronously. */
  getBytes(uri: string): Uint8Array {
    return this.getFile(uri).getBytes()
  }

  /** Creates or replaces a file, bypassing the disk's faults and counters. */
  setBytes(uri: string, bytes: Uint8Array): void {
    this.createFile(uri).append(bytes)
  }

  /** Writes a new cache file as a native module does. Returns its URI, or null on rejection. */
  writeCacheFile(kind: WriteKind, extension: string, bytes: Uint8Array): string | null {
    const storedBytes = this.disk.attemptByteWrite(kind, bytes)
    if (!storedBytes) return null
    this.cacheFileCount += 1
    const uri = `${this.cacheDirectoryUri}native/${this.cacheFileCount}.${extension}`
    this.setBytes(uri, storedBytes)
    return uri
  }

  purgeCache(): void {
    for (const path of this.listPaths(this.cacheDirectoryUri)) this.filesByPath.delete(path)
  }

  /** Moves the document and cache directories with their files, as an iOS update does. */
  moveDocumentDirectory(): void {
    this.containerIndex += 1
    const replaceContainer = (path: string): string =>
      path.replace(/container-\d+/, `container-${this.containerIndex}`)
    this.documentDirectoryUri = replaceContainer(this.documentDirectoryUri)
    this.cacheDirectoryUri = replaceContainer(this.cacheDirectoryUri)
    this.filesByPath = new Map(
      [...this.filesByPath].map(([path, file]) => [replaceContainer(path), file])
    )
  }

  protected async deletePaths(paths: string[]): Promise<void> {
    for (const path of paths) {
      this.requireWrite('deletion', path)
      this.filesByPath.delete(path)
    }
  }

  private createFile(uri: string): MemoryFile {
    const path = getFilePath(uri)
    if (!uri.startsWith(this.documentDirectoryUri) && !uri.startsWith(this.cacheDirectoryUri)) {
      throw new Error(`path is outside the app's directories: uri=${uri}`)
    }
    const file = new MemoryFile(this.clock.getCurrentTime().getTime())
    this.filesByPath.set(path, file)
    return file
  }

  private requireWrite(kind: WriteKind, target: string): void {
    if (this.disk.attemptWrite(kind) === 'rejected') {
      throw new Error(`write failed: kind=${kind} target=${target}`)
    }
  }
}
