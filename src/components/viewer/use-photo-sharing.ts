import type { Photo } from '@/domain/schemas'
import { getPhotoBaseName, type ExportSubject, type PhotoEncoder } from '@/export/export-files'
import { readOriginalImage } from '@/export/original-image'
import { createPhotoArchive, MAX_ARCHIVE_PHOTO_COUNT } from '@/export/photo-archive'
import { renderPrintImage } from '@/export/print-image'
import { useAppContext } from '@/hooks/use-app-context'
import { useJpegSharing } from '@/hooks/use-jpeg-sharing'
import { useOverlays } from '@/hooks/use-overlays'
import { formatAge } from '@/i18n/ages'
import { strings } from '@/i18n/strings'
import { isUnlocked } from '@/store/app-context'
import { requireCat } from '@/store/cat-actions'

import { useProgressTask } from '../ui/use-progress-task'

type PhotoFormat = 'print' | 'original'
type SharePhotos = (photos: readonly Photo[], format: PhotoFormat) => Promise<void>

const PROGRESS_UNITS = { print: 'print', original: 'photo' } as const

/** Returns a function that shares one photo as a JPEG, or several as a zip archive. */
export function usePhotoSharing(subject: ExportSubject): SharePhotos {
  const { fonts, services, store } = useAppContext()
  const { showToast } = useOverlays()
  const runProgressTask = useProgressTask()
  const shareJpeg = useJpegSharing()
  const { archive, formatLimit, formatSkipped } = strings.viewer

  function createEncoder(format: PhotoFormat): PhotoEncoder {
    if (format === 'original') return photo => readOriginalImage(services.files, photo)
    const hasWatermark = !isUnlocked(store.getState())
    return photo => {
      const cat = requireCat(store.getState().library, photo.catId)
      const ageText = formatAge({ cat, dayOneDate: subject.dayOneDate }, photo.takenAt)
      return renderPrintImage(services.files, fonts, photo, { ...subject, ageText, hasWatermark })
    }
  }

  async function shareArchive(photos: readonly Photo[], format: PhotoFormat): Promise<void> {
    const { progressTitle, description } = archive[format]
    const contents = { subject, description, photos, encodePhoto: createEncoder(format) }
    const { uri, skippedCount } = await runProgressTask(
      { title: progressTitle, icon: 'folder-zip-outline', unit: PROGRESS_UNITS[format] },
      options => createPhotoArchive(services, contents, options)
    )
    await services.sharing.shareFile(uri, 'application/zip')
    if (skippedCount > 0) {
      const { detail } = strings.errors.unreadablePhoto
      showToast({ message: formatSkipped(skippedCount), detail, tone: 'error' })
    }
  }

  return async (photos, format) => {
    const [firstPhoto] = photos
    if (firstPhoto && photos.length === 1) {
      const encodePhoto = createEncoder(format)
      await shareJpeg(getPhotoBaseName(subject, firstPhoto), () => encodePhoto(firstPhoto))
    } else if (photos.length > MAX_ARCHIVE_PHOTO_COUNT) {
      const detail = formatLimit(MAX_ARCHIVE_PHOTO_COUNT)
      showToast({ message: archive.tooLarge, detail, tone: 'error' })
    } else {
      await shareArchive(photos, format)
    }
  }
}
