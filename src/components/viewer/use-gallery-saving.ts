import { CancellationError } from '@/domain/errors'
import type { Photo } from '@/domain/schemas'
import type { ExportSubject } from '@/export/export-files'
import { saveOriginalsToGallery, type GalleryExportResult } from '@/export/gallery-export'
import { useServices } from '@/hooks/use-app-context'
import { useOverlays, type ToastMessage } from '@/hooks/use-overlays'
import { getErrorMessage } from '@/i18n/error-messages'
import { strings } from '@/i18n/strings'

import { useGalleryFallback } from './use-gallery-fallback'
import { usePhotoSharing } from './use-photo-sharing'
import { useProgressTask } from '../ui/use-progress-task'

function getResultToast(result: GalleryExportResult, totalCount: number): ToastMessage {
  const { savedCount, skippedCount, error } = result
  const { gallery, formatSkipped } = strings.viewer
  const partialCount = gallery.formatPartlySaved(savedCount, totalCount)
  if (error instanceof CancellationError) {
    return { message: gallery.stopped, detail: partialCount, tone: 'info' }
  }
  if (error !== undefined) {
    const { message, detail } = getErrorMessage(error)
    return { message, detail: savedCount > 0 ? partialCount : detail, tone: 'error' }
  }
  if (savedCount === 0) return { ...strings.errors.unreadablePhoto, tone: 'error' }
  const message = gallery.formatSaved(savedCount)
  if (skippedCount > 0) return { message, detail: formatSkipped(skippedCount), tone: 'error' }
  return { message }
}

/** Returns a function that saves originals to the gallery, or offers to share them when denied. */
export function useGallerySaving(
  subject: ExportSubject
): (photos: readonly Photo[]) => Promise<void> {
  const services = useServices()
  const { showToast } = useOverlays()
  const runProgressTask = useProgressTask()
  const sharePhotos = usePhotoSharing(subject)
  const offerFallback = useGalleryFallback()

  async function savePhotos(photos: readonly Photo[]): Promise<void> {
    const result = await runProgressTask(
      { title: strings.viewer.gallery.progressTitle, icon: 'download', unit: 'photo' },
      options => saveOriginalsToGallery(services, subject, photos, options)
    )
    showToast(getResultToast(result, photos.length))
  }

  return async photos => {
    if (await services.gallery.requestPermission()) await savePhotos(photos)
    else await offerFallback(() => sharePhotos(photos, 'original'))
  }
}
