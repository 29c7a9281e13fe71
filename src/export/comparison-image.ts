import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia'

import { getPairIntervalDays, type PhotoPair } from '@/domain/comparison'
import type { Photo } from '@/domain/schemas'
import { strings } from '@/i18n/strings'
import { COMPARISON_SIZE, drawComparison } from '@/rendering/comparison'
import { loadImage, renderJpeg } from '@/rendering/offscreen'
import { drawText } from '@/rendering/text'
import type { FileStorage } from '@/services/files'
import type { FontSet } from '@/services/fonts'
import { getPhotoUri } from '@/storage/photo-files'
import { paperColors } from '@/theme/colors'

import type { ExportSubject } from './export-files'

/** 9:16, the format of stories in social apps. */
const IMAGE_SIZE = { width: 1620, height: 2880 }
const SCALE = IMAGE_SIZE.width / COMPARISON_SIZE.width
const HEADING_HEIGHT = IMAGE_SIZE.height / SCALE - COMPARISON_SIZE.height
const NAME_BOUNDS = { x: 24, y: 14, width: COMPARISON_SIZE.width - 48, height: 54 }
const INTERVAL_BOUNDS = { ...NAME_BOUNDS, y: 64, height: 20 }

interface ComparisonImageOptions extends ExportSubject {
  pair: PhotoPair
  hasWatermark: boolean
}

function drawHeading(canvas: SkCanvas, fonts: FontSet, options: ComparisonImageOptions): void {
  drawText(canvas, fonts, options.catName, NAME_BOUNDS, {
    font: 'handwriting',
    fontSize: 42,
    color: paperColors.ink,
    align: 'center',
  })
  const interval = strings.comparison.formatInterval(getPairIntervalDays(options.pair))
  drawText(canvas, fonts, interval.toUpperCase(), INTERVAL_BOUNDS, {
    font: 'label',
    fontSize: 11,
    color: paperColors.inkVariant,
    align: 'center',
    letterSpacing: 0.14,
  })
}

/** Draws the comparison under the cat's name. The JPEG has no metadata. */
export async function renderComparisonImage(
  files: FileStorage,
  fonts: FontSet,
  options: ComparisonImageOptions
): Promise<Uint8Array> {
  const loadedImages: SkImage[] = []
  async function loadPhoto(photo: Photo): Promise<SkImage> {
    const image = await loadImage(files, getPhotoUri(files, photo.id))
    loadedImages.push(image)
    return image
  }
  try {
    const { earlier, later } = options.pair
    const images = { earlier: await loadPhoto(earlier), later: await loadPhoto(later) }
    return renderJpeg(IMAGE_SIZE, canvas => {
      canvas.drawColor(Skia.Color(paperColors.exportBackground))
      canvas.scale(SCALE, SCALE)
      drawHeading(canvas, fonts, options)
      canvas.translate(0, HEADING_HEIGHT)
      drawComparison(canvas, fonts, { ...options, images })
    })
  } finally {
    loadedImages.forEach(image => image.dispose())
  }
}
