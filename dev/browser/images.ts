import { UnreadableImageError } from '@/domain/errors'
import type { ImageFile, ImageProcessor } from '@/services/images'

import { getImageConversion, type ConversionKind } from '../image-conversion'
import type { BrowserFileStorage } from './files'

const JPEG_QUALITY = 0.9

/** Encodes `bitmap` as a new cache file without metadata, and closes it. */
export async function saveBitmap(
  files: BrowserFileStorage,
  bitmap: ImageBitmap
): Promise<ImageFile> {
  const { width, height } = bitmap
  const canvas = new OffscreenCanvas(width, height)
  // A software canvas avoids a GPU upload and readback.
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(bitmap, 0, 0)
  bitmap.close()
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })
  return { uri: await files.writeCacheFile(blob, 'jpg'), width, height }
}

export class BrowserImageProcessor implements ImageProcessor {
  /** The end-to-end tests wait for zero before a screenshot. */
  activeConversionCount = 0

  constructor(private readonly files: BrowserFileStorage) {}

  cropToSquare(sourceUri: string, maxSize: number): Promise<ImageFile> {
    return this.convertImage('cropToSquare', sourceUri, maxSize)
  }

  resizeToFit(sourceUri: string, maxSize: number): Promise<ImageFile> {
    return this.convertImage('resizeToFit', sourceUri, maxSize)
  }

  clearCache(): Promise<void> {
    return Promise.resolve()
  }

  /** Decodes off the main thread, and applies the EXIF orientation. */
  private async decodeImage(uri: string): Promise<ImageBitmap> {
    try {
      return await createImageBitmap(this.files.getBlob(uri))
    } catch (cause) {
      throw new UnreadableImageError(`image decoding failed: uri=${uri}`, { cause })
    }
  }

  private async convertImage(
    kind: ConversionKind,
    sourceUri: string,
    maxSize: number
  ): Promise<ImageFile> {
    this.activeConversionCount += 1
    try {
      const source = await this.decodeImage(sourceUri)
      const { sourceRect, outputSize } = getImageConversion(kind, source, maxSize)
      const { x, y, width, height } = sourceRect
      const output = await createImageBitmap(source, x, y, width, height, {
        resizeWidth: outputSize.width,
        resizeHeight: outputSize.height,
        resizeQuality: 'medium',
      })
      source.close()
      return await saveBitmap(this.files, output)
    } finally {
      this.activeConversionCount -= 1
    }
  }
}
