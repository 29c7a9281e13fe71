import { CancellationError, UnreadableImageError } from '@/domain/errors'
import type { Photo } from '@/domain/schemas'
import type { Services } from '@/services'
import { discardFile } from '@/storage/file-writes'
import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '@/utils/async'

import { getPhotoBaseName, writeJpegExport, type ExportSubject } from './export-files'
import { readOriginalImage } from './original-image'

export interface GalleryExportResult {
  savedCount: number
  /** Photos whose files are missing or damaged. */
  skippedCount: number
  /** The failure or cancellation that ended the export early. */
  error?: unknown
}

/** Saves one photo's file, with its date and rotation, to the gallery. */
export async function saveOriginal(
  services: Services,
  subject: ExportSubject,
  photo: Photo
): Promise<void> {
  const bytes = await readOriginalImage(services.files, photo)
  const uri = await writeJpegExport(services, getPhotoBaseName(subject, photo), bytes)
  try {
    await services.gallery.saveImage(uri)
  } finally {
    await discardFile(services, uri)
  }
}

/** Saves `photos` in order. It never rejects, because photos saved before a failure stay saved. */
export async function saveOriginalsToGallery(
  services: Services,
  subject: ExportSubject,
  photos: readonly Photo[],
  { signal, onProgress }: TaskOptions
): Promise<GalleryExportResult> {
  const counts = { savedCount: 0, skippedCount: 0 }
  for (const [index, photo] of photos.entries()) {
    onProgress({ completedCount: index, totalCount: photos.length })
    await yieldToEventLoop()
    try {
      throwIfCancelled(signal)
      await saveOriginal(services, subject, photo)
      counts.savedCount += 1
    } catch (error) {
      if (error instanceof CancellationError) return { ...counts, error }
      services.logger.logError('saveOriginal', error)
      if (!(error instanceof UnreadableImageError)) return { ...counts, error }
      counts.skippedCount += 1
    }
  }
  return counts
}
