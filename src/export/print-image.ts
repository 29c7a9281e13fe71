import type { Photo } from '@/domain/schemas'
import { getPrintCaption } from '@/i18n/captions'
import { loadImage, renderJpeg } from '@/rendering/offscreen'
import { drawSharedPrint, SHARED_PRINT_SIZE } from '@/rendering/shared-print'
import type { FileStorage } from '@/services/files'
import type { FontSet } from '@/services/fonts'
import { getPhotoUri } from '@/storage/photo-files'

import type { ExportSubject } from './export-files'

interface PrintImageOptions extends ExportSubject {
  /** The cat's age on the photo's day. */
  ageText: string | null
  hasWatermark: boolean
}

/** Draws `photo` as a print under the cat's name and age. The JPEG has no metadata. */
export async function renderPrintImage(
  files: FileStorage,
  fonts: FontSet,
  photo: Photo,
  options: PrintImageOptions
): Promise<Uint8Array> {
  const image = await loadImage(files, getPhotoUri(files, photo.id))
  const caption = getPrintCaption(options.dayOneDate, photo)
  try {
    return renderJpeg(SHARED_PRINT_SIZE, canvas =>
      drawSharedPrint(canvas, fonts, { ...options, caption, image, geometry: photo })
    )
  } finally {
    image.dispose()
  }
}
