import type { Photo } from '@/domain/schemas'
import { getTextSeed } from '@/domain/seed'
import type { Services } from '@/services'
import type { FileStorage } from '@/services/files'
import { createTemporaryUri, getRenditionDirectoryUri } from '@/storage/cache-files'
import { discardFile, moveJpegFile, writeFile } from '@/storage/file-writes'
import { getPhotoUri } from '@/storage/photo-files'

import { loadImage, renderJpeg } from './offscreen'
import { drawPhoto } from './photo'

export const THUMBNAIL_SIZE = 320
export const DISPLAY_SIZE = 1080

export type RenditionSize = typeof THUMBNAIL_SIZE | typeof DISPLAY_SIZE

/** Photos are hashed into this many directories per size, so that no listing is long. */
const SHARD_COUNT = 256
/** Bounds the cache to 4,096 thumbnails and 768 display files. */
const MAX_SHARD_FILE_COUNTS = { [THUMBNAIL_SIZE]: 16, [DISPLAY_SIZE]: 3 }

export function getShardDirectoryUri(
  files: FileStorage,
  photoId: string,
  size: RenditionSize
): string {
  return `${getRenditionDirectoryUri(files)}${size}/${getTextSeed(photoId) % SHARD_COUNT}/`
}

/** The name changes with every edit, because image views cache by URI. */
export function getRenditionUri(files: FileStorage, photo: Photo, size: RenditionSize): string {
  const alignmentKey = photo.alignment ? getTextSeed(JSON.stringify(photo.alignment)) : 0
  const fileName = `${photo.id}-${photo.rotationDegrees}-${alignmentKey}.jpg`
  return getShardDirectoryUri(files, photo.id, size) + fileName
}

export async function deleteRenditionFiles(files: FileStorage, photoId: string): Promise<void> {
  for (const size of [THUMBNAIL_SIZE, DISPLAY_SIZE] as const) {
    const directoryUri = getShardDirectoryUri(files, photoId, size)
    for (const { name } of files.listDirectory(directoryUri)) {
      if (name.startsWith(photoId)) await files.deleteFile(directoryUri + name)
    }
  }
}

/** Deletes the oldest files in the shard of `photoId`, until it has room for one more. */
async function evictOldestFiles(
  files: FileStorage,
  photoId: string,
  size: RenditionSize
): Promise<void> {
  const directoryUri = getShardDirectoryUri(files, photoId, size)
  const uris = files.listDirectory(directoryUri).map(({ name }) => directoryUri + name)
  const excessCount = uris.length + 1 - MAX_SHARD_FILE_COUNTS[size]
  if (excessCount <= 0) return
  const oldestFiles = uris
    .map(uri => ({ uri, modifiedAt: files.getInfo(uri)?.modifiedAt ?? 0 }))
    .sort((first, second) => first.modifiedAt - second.modifiedAt)
    .slice(0, excessCount)
  for (const { uri } of oldestFiles) await discardFile(files, uri)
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
  await evictOldestFiles(files, photo.id, size)
  // The platform's decoder runs off the JavaScript thread, so Skia draws only edited photos.
  const isEdited = photo.alignment !== null || photo.rotationDegrees !== 0
  const temporaryUri = isEdited
    ? await renderEditedPhoto(services, photo, size)
    : (await images.cropToSquare(getPhotoUri(files, photo.id), size)).uri
  await moveJpegFile(files, temporaryUri, getRenditionUri(files, photo, size))
}
