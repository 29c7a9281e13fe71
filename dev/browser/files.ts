import { createStore, delMany, entries, promisifyRequest, set } from 'idb-keyval'

import type { Clock } from '@/services/device'
import type { FileWriter } from '@/services/files'
import { createSerialQueue } from '@/utils/async'

import { getFilePath, VirtualFileStorage, type VirtualFile } from '../virtual-file-storage'

const FREE_BYTE_COUNT = 64 * 2 ** 30
/** Fails to decode, as a missing file does, without logging a network error. */
const MISSING_IMAGE_URI = 'data:image/jpeg;base64,AAAA'

interface IndexEntry {
  blobId: string
  modifiedAt: number
}

class BlobFile implements VirtualFile {
  byteCount = 0
  objectUrl: string | undefined
  private parts: Blob[] = []

  constructor(
    readonly modifiedAt: number,
    readonly blobId: string = crypto.randomUUID()
  ) {}

  append(part: Blob): this {
    this.parts.push(part)
    this.byteCount += part.size
    this.objectUrl = undefined
    return this
  }

  /** Joins the parts by reference; it copies no bytes. */
  getBlob(): Blob {
    const [firstPart] = this.parts
    const blob = firstPart && this.parts.length === 1 ? firstPart : new Blob(this.parts)
    this.parts = [blob]
    return blob
  }

  async readRange(offset: number, byteCount: number): Promise<Uint8Array> {
    const range = this.getBlob().slice(offset, offset + byteCount)
    return new Uint8Array(await range.arrayBuffer())
  }
}

/**
 * Files in IndexedDB. The index maps paths to blob ids, so a move or a link writes no contents.
 * A blob is a handle whose bytes are read on demand.
 */
export class BrowserFileStorage extends VirtualFileStorage<BlobFile> {
  private readonly indexStore = createStore('purrlapse-file-index', 'index')
  private readonly blobStore = createStore('purrlapse-file-blobs', 'blobs')
  private readonly writeQueue = createSerialQueue()

  constructor(private readonly clock: Clock) {
    super()
  }

  /** Loads the stored files, and deletes the blobs that no path refers to. */
  async loadIndex(): Promise<void> {
    const [indexEntries, blobEntries] = await Promise.all([
      entries<string, IndexEntry>(this.indexStore),
      entries<string, Blob>(this.blobStore),
    ])
    const blobsById = new Map(blobEntries)
    const unusedBlobIds = new Set(blobsById.keys())
    for (const [path, { blobId, modifiedAt }] of indexEntries) {
      const blob = blobsById.get(blobId)
      if (blob) this.filesByPath.set(path, new BlobFile(modifiedAt, blobId).append(blob))
      unusedBlobIds.delete(blobId)
    }
    await delMany([...unusedBlobIds], this.blobStore)
  }

  getFreeByteCount(): number {
    return FREE_BYTE_COUNT
  }

  /** The URL is never revoked, because an image view can still be loading it after a deletion. */
  getImageUri(uri: string): string {
    if (!this.getInfo(uri)) return MISSING_IMAGE_URI
    const file = this.getFile(uri)
    file.objectUrl ??= URL.createObjectURL(file.getBlob())
    return file.objectUrl
  }

  getBlob(uri: string): Blob {
    return this.getFile(uri).getBlob()
  }

  async openWriter(uri: string): Promise<FileWriter> {
    const file = this.createFile(uri)
    return {
      async write(bytes) {
        file.append(new Blob([bytes as Uint8Array<ArrayBuffer>]))
      },
      close: () => void this.persistFile(uri, file),
    }
  }

  /** Stores `blob` as a new cache file, and returns its URI. */
  async writeCacheFile(blob: Blob, extension: string): Promise<string> {
    const uri = `${this.cacheDirectoryUri}native/${crypto.randomUUID()}.${extension}`
    await this.persistFile(uri, this.createFile(uri).append(blob))
    return uri
  }

  async move(sourceUri: string, destinationUri: string): Promise<void> {
    this.renameFile(sourceUri, destinationUri)
    await this.writeQueue.add(() => this.persistPaths([sourceUri, destinationUri].map(getFilePath)))
  }

  /** Creates files that share the contents of existing files. */
  async createLinks(links: { sourceUri: string; destinationUri: string }[]): Promise<void> {
    const paths = links.map(({ sourceUri, destinationUri }) => {
      const source = this.getFile(sourceUri)
      const path = getFilePath(destinationUri)
      this.filesByPath.set(
        path,
        new BlobFile(source.modifiedAt, source.blobId).append(source.getBlob())
      )
      return path
    })
    await this.writeQueue.add(() => this.persistPaths(paths))
  }

  protected async deletePaths(paths: string[]): Promise<void> {
    for (const path of paths) this.filesByPath.delete(path)
    await this.writeQueue.add(() => this.persistPaths(paths))
  }

  private createFile(uri: string): BlobFile {
    const file = new BlobFile(this.clock.getCurrentTime().getTime())
    this.filesByPath.set(getFilePath(uri), file)
    return file
  }

  private persistFile(uri: string, file: BlobFile): Promise<void> {
    return this.writeQueue.add(async () => {
      await set(file.blobId, file.getBlob(), this.blobStore)
      await this.persistPaths([getFilePath(uri)])
    })
  }

  /** Copies the current state of `paths` from memory to the index, in one transaction. */
  private persistPaths(paths: string[]): Promise<void> {
    return this.indexStore('readwrite', store => {
      for (const path of paths) {
        const file = this.filesByPath.get(path)
        if (file) store.put({ blobId: file.blobId, modifiedAt: file.modifiedAt }, path)
        else store.delete(path)
      }
      return promisifyRequest(store.transaction)
    })
  }
}
