import type { SkImage } from '@shopify/react-native-skia'

import { UnreadableImageError } from '@/domain/errors'

import { getMaxPrintWidth, PAGE_SIZE } from './book-layout'
import { listPagePhotos, type BookPage } from './book-pages'
import { loadPhotoImage, type ImageSources } from './photo-image'
import { getPrintLayout } from './print-layout'

/** Decoded images by photo id. An unreadable photo has no entry. */
export type PageImages = ReadonlyMap<string, SkImage>

/** Loads the photos of `page`, drawn `pageWidth` pixels wide. Call `disposePageImages` after use. */
export async function loadPageImages(
  sources: ImageSources,
  page: BookPage,
  pageWidth: number,
  signal: AbortSignal
): Promise<PageImages> {
  const printWidth = getMaxPrintWidth(page)
  const pixelCount = (getPrintLayout(printWidth).photo.width * pageWidth) / PAGE_SIZE.width
  const images = new Map<string, SkImage>()
  for (const photo of listPagePhotos(page)) {
    try {
      images.set(photo.id, await loadPhotoImage(sources, photo, pixelCount, signal))
    } catch (error) {
      if (!(error instanceof UnreadableImageError)) {
        disposePageImages(images)
        throw error
      }
      sources.logger.logError('loadBookPhoto', error)
    }
  }
  return images
}

export function disposePageImages(images: PageImages): void {
  images.forEach(image => image.dispose())
}
