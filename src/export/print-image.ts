import { Skia } from '@shopify/react-native-skia'

import type { Photo } from '@/domain/schemas'
import { getPrintCaption } from '@/i18n/captions'
import { loadImage, renderJpeg } from '@/rendering/offscreen'
import { drawPrint } from '@/rendering/print'
import { PRINT_ASPECT_RATIO } from '@/rendering/print-layout'
import { drawPrintWatermark } from '@/rendering/watermark'
import type { FileStorage } from '@/services/files'
import type { FontSet } from '@/services/fonts'
import { getPhotoUri } from '@/storage/photo-files'
import { paperColors } from '@/theme/colors'

const PRINT_WIDTH = 1600
const MARGIN = 130
const IMAGE_SIZE = {
  width: PRINT_WIDTH + 2 * MARGIN,
  height: Math.round(PRINT_WIDTH * PRINT_ASPECT_RATIO) + 2 * MARGIN,
}

interface PrintImageOptions {
  dayOneDate: string
  hasWatermark: boolean
}

/** Draws `photo` as a print on a plain background. The JPEG has no metadata. */
export async function renderPrintImage(
  files: FileStorage,
  fonts: FontSet,
  photo: Photo,
  { dayOneDate, hasWatermark }: PrintImageOptions
): Promise<Uint8Array> {
  const image = await loadImage(files, getPhotoUri(files, photo.id))
  const caption = getPrintCaption(dayOneDate, photo)
  try {
    return renderJpeg(IMAGE_SIZE, canvas => {
      canvas.drawColor(Skia.Color(paperColors.exportBackground))
      canvas.translate(MARGIN, MARGIN)
      drawPrint(canvas, fonts, { width: PRINT_WIDTH, caption, image, geometry: photo })
      if (hasWatermark) drawPrintWatermark(canvas, fonts, PRINT_WIDTH)
    })
  } finally {
    image.dispose()
  }
}
