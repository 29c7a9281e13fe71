import { md5 } from '@noble/hashes/legacy'
import { bytesToHex } from '@noble/hashes/utils'

import type {
  DirectoryEntry,
  FileInfo,
  FileReader,
  FileStorage,
  FileWriter,
} from '@/services/files'

export interface VirtualFile extends FileInfo {
  /** Returns a copy, which is shorter when the range passes the end of the file. */
  readRange(offset: number, byteCount: number): Promise<Uint8Array>
}

const ENCODED_FILE_URI_PATTERN = /^file:\/\/\/[\w!$%&'()*+,./:;=@~-]*$/

/** Decodes `uri`, and throws on characters that a phone would reject or misread. */
export function getFilePath(uri: string): string {
  if (!ENCODED_FILE_URI_PATTERN.test(uri)) {
    throw new Error(`not a percent-encoded file URI: uri=${uri}`)
  }
  return decodeURIComponent(uri.slice('file://'.length))
}

export function getFileName(uri: string): string {
  const path = getFilePath(uri)
  return path.slice(path.lastIndexOf('/') + 1)
}

/** The read operations of a file system held in a map. A directory exists while it has a file. */
export abstract class VirtualFileStorage<File extends VirtualFile> implements FileStorage {
  documentDirectoryUri = 'file:///container-0/documents/'
  cacheDirectoryUri = 'file:///container-0/cache/'

  protected filesByPath = new Map<string, File>()

  abstract getFreeByteCount(): number
  abstract getImageUri(uri: string): string
  abstract openWriter(uri: string): Promise<FileWriter>
  abstract move(sourceUri: string, destinationUri: string): Promise<void>
  protected abstract deletePaths(paths: string[]): Promise<void>

  getInfo(uri: string): FileInfo | null {
    const file = this.filesByPath.get(getFilePath(uri))
    return file ? { byteCount: file.byteCount, modifiedAt: file.modifiedAt } : null
  }

  listDirectory(directoryUri: string): DirectoryEntry[] {
    const entriesByName = new Map<string, DirectoryEntry>()
    for (const relativePath of this.listFiles(directoryUri)) {
      const [name = '', ...descendantNames] = relativePath.split('/')
      entriesByName.set(name, { name, isDirectory: descendantNames.length > 0 })
    }
    return [...entriesByName.values()]
  }

  /** Lists the decoded paths of all files under `directoryUri`, relative to it. */
  listFiles(directoryUri: string): string[] {
    const directoryPath = getDirectoryPath(directoryUri)
    return [...this.filesByPath.keys()]
      .filter(path => path.startsWith(directoryPath))
      .map(path => path.slice(directoryPath.length))
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    const file = this.getFile(uri)
    return file.readRange(0, file.byteCount)
  }

  async getHash(uri: string): Promise<string> {
    return bytesToHex(md5(await this.readBytes(uri)))
  }

  async openReader(uri: string): Promise<FileReader> {
    const file = this.getFile(uri)
    let isClosed = false
    return {
      byteCount: file.byteCount,
      async readRange(offset, byteCount) {
        if (isClosed) throw new Error(`read after close: uri=${uri}`)
        return file.readRange(offset, byteCount)
      },
      close() {
        isClosed = true
      },
    }
  }

  async deleteFile(uri: string): Promise<void> {
    if (this.getInfo(uri)) await this.deletePaths([getFilePath(uri)])
  }

  async deleteDirectory(directoryUri: string): Promise<void> {
    await this.deletePaths(this.listPaths(directoryUri))
  }

  protected listPaths(directoryUri: string): string[] {
    const directoryPath = getDirectoryPath(directoryUri)
    return this.listFiles(directoryUri).map(relativePath => directoryPath + relativePath)
  }

  protected getFile(uri: string): File {
    const file = this.filesByPath.get(getFilePath(uri))
    if (!file) throw new Error(`file not found: uri=${uri}`)
    return file
  }

  /** Changes the path of a file in the map, and returns the file. */
  protected renameFile(sourceUri: string, destinationUri: string): File {
    const file = this.getFile(sourceUri)
    if (this.getInfo(destinationUri)) {
      throw new Error(`destination exists: destinationUri=${destinationUri}`)
    }
    this.filesByPath.delete(getFilePath(sourceUri))
    this.filesByPath.set(getFilePath(destinationUri), file)
    return file
  }
}

function getDirectoryPath(directoryUri: string): string {
  return getFilePath(directoryUri).replace(/\/?$/, '/')
}
