import { UnreadableImageError } from '@/domain/errors'
import { createUniqueNameGenerator } from '@/domain/file-names'
import type { Photo } from '@/domain/schemas'
import type { Services } from '@/services'
import { createExportUri } from '@/storage/cache-files'
import { inspectPhotoFile } from '@/storage/photo-files'
import { throwIfCancelled, type TaskOptions } from '@/utils/async'
import { createThrottledYield } from '@/utils/time-slices'

import {
  getExportBaseName,
  getPhotoBaseName,
  type ExportSubject,
  type PhotoEncoder,
} from './export-files'
import { writeZipFile } from './zip-writer'

/** Keeps an archive of the largest stored photos under the zip writer's 4 GiB limit. */
export const MAX_ARCHIVE_PHOTO_COUNT = 1000

interface PhotoArchiveContents {
  subject: ExportSubject
  /** Follows the cat's name in the archive's file name. */
  description: string
  photos: readonly Photo[]
  encodePhoto: PhotoEncoder
}

interface PhotoArchive {
  uri: string
  /** Photos whose files are missing or damaged. */
  skippedCount: number
}

async function listIntactPhotos(
  services: Services,
  photos: readonly Photo[],
  signal: AbortSignal
): Promise<Photo[]> {
  const intactPhotos: Photo[] = []
  const yieldIfDue = createThrottledYield()
  for (const photo of photos) {
    await yieldIfDue()
    throwIfCancelled(signal)
    const file = await inspectPhotoFile(services, photo.id)
    if (file?.contentHash === photo.contentHash) intactPhotos.push(photo)
  }
  return intactPhotos
}

/** Writes a zip of one JPEG for each intact photo. Rejects with `UnreadableImageError` for none. */
export async function createPhotoArchive(
  services: Services,
  { subject, description, photos, encodePhoto }: PhotoArchiveContents,
  options: TaskOptions
): Promise<PhotoArchive> {
  // The writer needs its entry list in advance, so damage is detected before encoding.
  const intactPhotos = await listIntactPhotos(services, photos, options.signal)
  if (intactPhotos.length === 0) {
    throw new UnreadableImageError(`no intact photo file: photoCount=${photos.length}`)
  }
  const createUniqueName = createUniqueNameGenerator()
  const entries = intactPhotos.map(photo => ({
    name: createUniqueName(getPhotoBaseName(subject, photo), '.jpg'),
    modifiedAt: photo.takenAt,
    loadBytes: () => encodePhoto(photo),
  }))
  const uri = createExportUri(services, `${getExportBaseName(subject.catName, description)}.zip`)
  await writeZipFile(services, uri, entries, options)
  return { uri, skippedCount: photos.length - intactPhotos.length }
}
