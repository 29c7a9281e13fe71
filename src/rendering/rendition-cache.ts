import type { Photo } from '@/domain/schemas'
import type { Services } from '@/services'
import { createSerialQueue, ignoreError, throwIfCancelled, yieldToEventLoop } from '@/utils/async'

import {
  createRenditionFile,
  deleteRenditionFiles,
  DISPLAY_SIZE,
  getRenditionUri,
  type RenditionSize,
} from './rendition-files'

/** Square copies of photos, with rotation and alignment applied, built on demand. */
export interface RenditionCache {
  /** Returns the rendition's file URI, or null when it is not built. */
  getCachedUri(photo: Photo, size: RenditionSize): string | null
  /** Resolves with the file URI. Aborting `signal` skips a build that has not started. */
  loadRendition(photo: Photo, size: RenditionSize, signal: AbortSignal): Promise<string>
  deleteRenditions(photoId: string): Promise<void>
}

interface RenditionRequest {
  photo: Photo
  size: RenditionSize
  signal: AbortSignal
  resolve: (uri: string) => void
  reject: (error: unknown) => void
}

export function createRenditionCache(services: Services): RenditionCache {
  const { files } = services
  // One build at a time bounds memory, and keeps a deletion from racing with a build.
  const fileQueue = createSerialQueue()
  const requests: RenditionRequest[] = []

  function getCachedUri(photo: Photo, size: RenditionSize): string | null {
    const uri = getRenditionUri(files, photo, size)
    return files.getInfo(uri) ? uri : null
  }

  async function buildRendition({ photo, size, signal }: RenditionRequest): Promise<string> {
    throwIfCancelled(signal)
    if (getCachedUri(photo, size) === null) {
      await yieldToEventLoop()
      await createRenditionFile(services, photo, size)
    }
    return getRenditionUri(files, photo, size)
  }

  /** Large images go first, because they belong to the screen in front. */
  async function processNextRequest(): Promise<void> {
    const displayIndex = requests.findIndex(({ size }) => size === DISPLAY_SIZE)
    const [request] = requests.splice(Math.max(displayIndex, 0), 1)
    if (request) await buildRendition(request).then(request.resolve, request.reject)
  }

  return {
    getCachedUri,
    loadRendition(photo, size, signal) {
      const cachedUri = getCachedUri(photo, size)
      if (cachedUri !== null) return Promise.resolve(cachedUri)
      return new Promise((resolve, reject) => {
        requests.push({ photo, size, signal, resolve, reject })
        void fileQueue.run(processNextRequest)
      })
    },
    deleteRenditions(photoId) {
      return fileQueue.run(() => deleteRenditionFiles(files, photoId)).catch(ignoreError)
    },
  }
}
