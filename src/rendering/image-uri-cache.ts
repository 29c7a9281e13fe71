import { ImageFormat } from '@shopify/react-native-skia'
import { LRUCache } from 'lru-cache'

import type { Size } from '@/domain/geometry'
import { createSerialQueue, throwIfCancelled, yieldToEventLoop } from '@/utils/async'

import { renderOffscreen, type DrawFunction } from './offscreen'

const JPEG_QUALITY = 88

/** Returns the drawing as a data URI. Only `png` keeps transparency; `jpeg` suits photos. */
export function renderDataUri(size: Size, draw: DrawFunction, format: 'png' | 'jpeg'): string {
  const base64 = renderOffscreen(size, draw, image =>
    format === 'png' ? image.encodeToBase64() : image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)
  )
  return `data:image/${format};base64,${base64}`
}

interface ImageUriCache {
  getCachedUri(key: string): string | undefined
  /** Runs one `render` at a time. Aborting `signal` skips a render that has not started. */
  loadUri(key: string, render: () => Promise<string> | string, signal: AbortSignal): Promise<string>
}

/** Evicts the least recently loaded URIs once their total length exceeds `maxCharacterCount`. */
export function createImageUriCache(maxCharacterCount: number): ImageUriCache {
  const queue = createSerialQueue()
  const urisByKey = new LRUCache<string, string>({
    maxSize: maxCharacterCount,
    sizeCalculation: uri => uri.length,
  })

  return {
    getCachedUri: key => urisByKey.peek(key),
    loadUri(key, render, signal) {
      const cachedUri = urisByKey.get(key)
      if (cachedUri !== undefined) return Promise.resolve(cachedUri)
      return queue.add(async () => {
        throwIfCancelled(signal)
        await yieldToEventLoop()
        throwIfCancelled(signal)
        const uri = urisByKey.get(key) ?? (await render())
        urisByKey.set(key, uri)
        return uri
      })
    },
  }
}
