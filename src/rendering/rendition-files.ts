import type { Photo } from '@/domain/schemas'
import { getTextSeed } from '@/domain/seed'
import type { Services } from '@/services'
import type { FileStorage } from '@/services/files'
import { createTemporaryUri, getRenditionDirectoryUri } from '@/storage/cache-files'
import { moveJpegFile, writeFile } from '@/storage/file-writes'
import { getPhotoUri } from '@/storage/photo-files'

import { loadImage, renderJpeg } from './offscreen'
import { drawPhoto } from './photo'

export const THUMBNAIL_SIZE = 320
export const DISPLAY_SIZE = 1080

export type RenditionSize = typeof THUMBNAIL_SIZE | typeof DISPLAY_SIZE

export function getPhotoRenditionDirectoryUri(files: FileStorage, photoId: string): string {
  return `${getRenditionDirectoryUri(files)}${photoId}/`
}

/** The name changes with every edit, because image views cache by URI. */
export function getRenditionUri(files: FileStorage, photo: Photo, size: RenditionSize): string {
  const alignmentKey = photo.alignment ? getTextSeed(JSON.stringify(photo.alignment)) : 0
  const fileName = `${size}-${photo.rotationDegrees}-${alignmentKey}.jpg`
  return getPhotoRenditionDirectoryUri(files, photo.id) + fileName
}

async function renderEditedPhoto(services: Services, photo: Photo, size: number): Promise<string> {
  const image = await loadImage(services.files, getPhotoUri(services.files, photo.id))
  try {
    const bounds = { x: 0, y: 0, width: size, height: size }
    const bytes = renderJpeg(bounds, canvas => drawPhoto(canvas, image, photo, bounds))
    const temporaryUri = createTemporaryUri(services, 'jpg')
    await writeFile(services.files, temporaryUri, bytes)
    return temporaryUri
  } finally {
    image.dispose()
  }
}

/** Rejects with `UnreadableImageError` or `StorageFullError`. */
export async function createRenditionFile(
  services: Services,
  photo: Photo,
  size: RenditionSize
): Promise<void> {
  const { files, images } = services
  // The platform's decoder runs off the JavaScript thread, so Skia draws only edited photos.
  const isEdited = photo.alignment !== null || photo.rotationDegrees !== 0
  const temporaryUri = isEdited
    ? await renderEditedPhoto(services, photo, size)
    : (await images.cropToSquare(getPhotoUri(files, photo.id), size)).uri
  await moveJpegFile(files, temporaryUri, getRenditionUri(files, photo, size))
}
