import type { SkImage } from '@shopify/react-native-skia'

import type { PhotoGeometry } from '@/domain/alignment'
import { StorageFullError, UnreadableImageError } from '@/domain/errors'
import type { Photo } from '@/domain/schemas'
import type { FileStorage } from '@/services/files'
import { getPhotoUri } from '@/storage/photo-files'

import { getPrintPlacements, PAGE_SIZE } from './book-layout'
import { listPagePhotos, type BookPage } from './book-pages'
import { loadImage } from './offscreen'
import { getPrintLayout } from './print-layout'
import type { RenditionCache } from './rendition-cache'
import { DISPLAY_SIZE, THUMBNAIL_SIZE } from './rendition-files'

export interface ImageSources {
  files: FileStorage
  renditions: RenditionCache
}

interface PhotoImage {
  image: SkImage
  /** Null for a rendition, which is already rotated and aligned. */
  geometry: PhotoGeometry | null
}

/** Decoded images by photo id. An unreadable photo has no entry. */
export type PageImages = ReadonlyMap<string, PhotoImage>

/** Loads the smallest file that has `pixelCount` pixels a side. */
async function loadPhotoImage(
  { files, renditions }: ImageSources,
  photo: Photo,
  pixelCount: number,
  signal: AbortSignal
): Promise<PhotoImage> {
  if (pixelCount <= DISPLAY_SIZE) {
    const size = pixelCount <= THUMBNAIL_SIZE ? THUMBNAIL_SIZE : DISPLAY_SIZE
    try {
      const uri = await renditions.loadRendition(photo, size, signal)
      return { image: await loadImage(files, uri), geometry: null }
    } catch (error) {
      // The stored photo can be readable when its rendition is damaged, purged or has no room.
      if (!(error instanceof StorageFullError || error instanceof UnreadableImageError)) throw error
    }
  }
  return { image: await loadImage(files, getPhotoUri(files, photo.id)), geometry: photo }
}

/** Loads the photos of `page`, drawn `pageWidth` pixels wide. Call `disposePageImages` after use. */
export async function loadPageImages(
  sources: ImageSources,
  page: BookPage,
  pageWidth: number,
  signal: AbortSignal
): Promise<PageImages> {
  const printWidth = Math.max(...getPrintPlacements(page).map(({ width }) => width))
  const pixelCount = (getPrintLayout(printWidth).photo.width * pageWidth) / PAGE_SIZE.width
  const images = new Map<string, PhotoImage>()
  for (const photo of listPagePhotos(page)) {
    try {
      images.set(photo.id, await loadPhotoImage(sources, photo, pixelCount, signal))
    } catch (error) {
      if (error instanceof UnreadableImageError) continue
      disposePageImages(images)
      throw error
    }
  }
  return images
}

export function disposePageImages(images: PageImages): void {
  images.forEach(({ image }) => image.dispose())
}
