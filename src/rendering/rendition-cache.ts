import { StorageFullError, UnreadableImageError } from '@/domain/errors'
import type { Photo } from '@/domain/schemas'
import type { Services } from '@/services'
import { createErrorLogger } from '@/services/logger'
import { moveJpegFile } from '@/storage/file-writes'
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
import { createRenditionIndex } from './rendition-index'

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

interface RenditionRequest {
  photo: Photo
  squareSize: number
  signal: AbortSignal
  resolve: (uri: string) => void
  reject: (error: unknown) => void
}

export function createRenditionCache(
  services: Services,
  maxByteCount: number = MAX_CACHE_BYTE_COUNT
): RenditionCache {
  const { files, images, logger } = services
  // One build at a time bounds memory, and keeps a deletion from racing with a build.
  const fileQueue = createSerialQueue()
  const requests: RenditionRequest[] = []
  const index = createRenditionIndex()
  let isOpen = false

  /** Runs before the first write of a launch, so that start-up does not pay for it. */
  async function openCache(): Promise<void> {
    if (isOpen) return
    isOpen = true
    const logError = createErrorLogger(logger, 'openRenditionCache')
    await deleteLegacyRenditions(files).catch(logError)
    void listRenditionFiles(files).then(olderFiles => index.addOlderFiles(olderFiles), logError)
  }

  async function deleteFiles(uris: readonly string[]): Promise<void> {
    for (const uri of uris) {
      index.removeFile(uri)
      await files.deleteFile(uri).catch(createErrorLogger(logger, 'deleteRendition'))
    }
  }

  /** Returns false when no rendition exists at `uri`. */
  function markUsed(uri: string): boolean {
    const info = files.getInfo(uri)
    if (info) index.markUsed(uri, info.byteCount)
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

  async function buildRendition({ photo, squareSize, signal }: RenditionRequest): Promise<string> {
    throwIfCancelled(signal)
    const cachedUri = getCachedUri(photo, squareSize)
    if (cachedUri !== null) return cachedUri
    const frameSize = getFrameSize(photo, squareSize)
    if (frameSize === null) throw new UnreadableImageError(`file not found: photoId=${photo.id}`)

    await yieldToEventLoop()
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
    await deleteFiles(index.removeExcessFiles(maxByteCount))
    return uri
  }

  /** Large images go first, because they belong to the screen in front. */
  async function processNextRequest(): Promise<void> {
    const largeIndex = requests.findIndex(({ squareSize }) => squareSize > THUMBNAIL_SIZE)
    const [request] = requests.splice(Math.max(largeIndex, 0), 1)
    if (request) await buildRendition(request).then(request.resolve, request.reject)
  }

  return {
    getCachedUri,
    loadRendition(photo, squareSize, signal) {
      const cachedUri = getCachedUri(photo, squareSize)
      if (cachedUri !== null) return Promise.resolve(cachedUri)
      return new Promise((resolve, reject) => {
        requests.push({ photo, squareSize, signal, resolve, reject })
        void fileQueue.run(processNextRequest)
      })
    },
    deleteRenditions(photoId) {
      return fileQueue.run(async () => {
        await openCache()
        await deleteFiles(listPhotoRenditionUris(files, photoId))
      })
    },
  }
}
