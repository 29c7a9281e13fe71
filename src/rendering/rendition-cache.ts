import { LRUCache } from 'lru-cache'

import { StorageFullError, UnreadableImageError } from '@/domain/errors'
import type { Photo } from '@/domain/schemas'
import type { Services } from '@/services'
import { createErrorLogger } from '@/services/logger'
import { discardFile, moveJpegFile } from '@/storage/file-writes'
import { getPhotoUri } from '@/storage/photo-files'
import { createSerialQueue, throwIfCancelled, yieldToEventLoop } from '@/utils/async'

import {
  deleteLegacyRenditions,
  getFrameSize,
  getRenditionUri,
  listPhotoRenditionUris,
  listRenditionFiles,
  THUMBNAIL_SIZE,
} from './rendition-files'

/** Holds the prints and tiles of 1,000 photos, so that a replay builds none. */
const MAX_CACHE_BYTE_COUNT = 700_000_000

/**
 * Scaled copies of whole photos, built on demand. `squareSize` is the side, in pixels, of the
 * square that shows the photo. A returned URI is the stored photo's when no copy is sharp enough.
 */
export interface RenditionCache {
  /** Returns null when the file is not built. */
  getCachedUri(photo: Photo, squareSize: number): string | null
  /**
   * On a full disk it resolves with the stored photo's URI. Aborting `signal` skips a build that
   * has not started. Rejects with `UnreadableImageError`.
   */
  loadRendition(photo: Photo, squareSize: number, signal: AbortSignal): Promise<string>
  /** Never rejects. */
  deleteRenditions(photoId: string): Promise<void>
}

export function createRenditionCache(
  services: Services,
  maxByteCount: number = MAX_CACHE_BYTE_COUNT
): RenditionCache {
  const { files, images, logger } = services
  // One build at a time bounds memory, and keeps a deletion from racing with a build.
  const fileQueue = createSerialQueue()
  const byteCountsByUri = new LRUCache<string, number>({
    maxSize: maxByteCount,
    sizeCalculation: byteCount => Math.max(byteCount, 1),
    dispose(_, uri, reason) {
      if (reason === 'evict') void discardFile(services, uri)
    },
  })
  let isOpen = false

  /** Counts the files of earlier launches, as less recently used than those of this one. */
  async function indexStoredFiles(): Promise<void> {
    const storedFiles = await listRenditionFiles(files)
    const usedFiles = new Map([...byteCountsByUri.entries()].reverse())
    byteCountsByUri.clear()
    for (const { uri, byteCount } of storedFiles) {
      if (!usedFiles.has(uri)) byteCountsByUri.set(uri, byteCount)
    }
    for (const [uri, byteCount] of usedFiles) byteCountsByUri.set(uri, byteCount)
  }

  /** Runs before the first write of a launch, so that it does not delay start-up. */
  async function openCache(): Promise<void> {
    if (isOpen) return
    isOpen = true
    const logError = createErrorLogger(logger, 'openRenditionCache')
    await deleteLegacyRenditions(files).catch(logError)
    indexStoredFiles().catch(logError)
  }

  /** Returns false when no rendition exists at `uri`. */
  function markUsed(uri: string): boolean {
    const info = files.getInfo(uri)
    if (info) byteCountsByUri.set(uri, info.byteCount)
    return info !== null
  }

  function getCachedUri(photo: Photo, squareSize: number): string | null {
    const frameSize = getFrameSize(photo, squareSize)
    if (frameSize === null) {
      const photoUri = getPhotoUri(files, photo.id)
      return files.getInfo(photoUri) ? photoUri : null
    }
    const uri = getRenditionUri(files, photo.id, frameSize)
    return markUsed(uri) ? uri : null
  }

  async function buildRendition(
    photo: Photo,
    squareSize: number,
    signal: AbortSignal
  ): Promise<string> {
    throwIfCancelled(signal)
    const cachedUri = getCachedUri(photo, squareSize)
    if (cachedUri !== null) return cachedUri
    const frameSize = getFrameSize(photo, squareSize)
    if (frameSize === null) throw new UnreadableImageError(`file not found: photoId=${photo.id}`)

    await yieldToEventLoop()
    throwIfCancelled(signal)
    await openCache()
    const photoUri = getPhotoUri(files, photo.id)
    const uri = getRenditionUri(files, photo.id, frameSize)
    try {
      await moveJpegFile(services, (await images.resizeToFit(photoUri, frameSize)).uri, uri)
    } catch (error) {
      if (!(error instanceof StorageFullError)) throw error
      logger.logError('buildRendition', error)
      return photoUri
    }
    markUsed(uri)
    return uri
  }

  return {
    getCachedUri,
    loadRendition(photo, squareSize, signal) {
      const cachedUri = getCachedUri(photo, squareSize)
      if (cachedUri !== null) return Promise.resolve(cachedUri)
      // Large images go first, because they belong to the screen in front. The queue's own `signal`
      // option calls `throwIfAborted`, which React Native lacks.
      const priority = squareSize > THUMBNAIL_SIZE ? 1 : 0
      return fileQueue.add(() => buildRendition(photo, squareSize, signal), { priority })
    },
    deleteRenditions(photoId) {
      return fileQueue.add(async () => {
        await openCache()
        for (const uri of listPhotoRenditionUris(files, photoId)) {
          byteCountsByUri.delete(uri)
          await discardFile(services, uri)
        }
      })
    },
  }
}
