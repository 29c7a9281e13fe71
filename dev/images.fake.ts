import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia'

import { StorageFullError } from '@/domain/errors'
import { loadImage, renderJpeg } from '@/rendering/offscreen'
import type { ImageFile, ImageProcessor } from '@/services/images'

import type { FakeFileStorage } from './files.fake'
import { getImageConversion, type ConversionKind } from './image-conversion'

/** Skia's decoder applies the EXIF orientation, and its encoder writes no EXIF. */
export class FakeImageProcessor implements ImageProcessor {
  conversionCount = 0
  clearCacheCount = 0

  constructor(private readonly files: FakeFileStorage) {}

  cropToSquare(sourceUri: string, maxSize: number): Promise<ImageFile> {
    return this.convertImage('cropToSquare', sourceUri, maxSize)
  }

  resizeToFit(sourceUri: string, maxSize: number): Promise<ImageFile> {
    return this.convertImage('resizeToFit', sourceUri, maxSize)
  }

  async clearCache(): Promise<void> {
    this.clearCacheCount += 1
  }

  private async convertImage(
    kind: ConversionKind,
    sourceUri: string,
    maxSize: number
  ): Promise<ImageFile> {
    this.conversionCount += 1
    const image = await loadImage(this.files, sourceUri)
    const sourceSize = { width: image.width(), height: image.height() }
    const { sourceRect, outputSize } = getImageConversion(kind, sourceSize, maxSize)
    const bytes = renderJpeg(outputSize, canvas =>
      canvas.drawImageRectOptions(
        image,
        Skia.XYWHRect(sourceRect.x, sourceRect.y, sourceRect.width, sourceRect.height),
        Skia.XYWHRect(0, 0, outputSize.width, outputSize.height),
        FilterMode.Linear,
        MipmapMode.None
      )
    )
    image.dispose()
    const uri = this.files.writeCacheFile('image', 'jpg', bytes)
    if (!uri) throw new StorageFullError(`image write failed: sourceUri=${sourceUri}`)
    return { uri, ...outputSize }
  }
}
