import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia'

import {
  COMPARISON_SLOTS,
  type ComparisonShape,
  type ComparisonSlot,
  type PhotoPair,
} from '@/domain/comparison'
import type { Size } from '@/domain/geometry'
import type { Photo } from '@/domain/schemas'
import { getCalendarDate } from '@/domain/timestamps'
import { formatInterval } from '@/i18n/ages'
import { getPrintCaption } from '@/i18n/captions'
import type { FontSet } from '@/services/fonts'
import { paperColors } from '@/theme/colors'

import { drawPlacedPrint, type PrintPicture, type PrintPlacement } from './placed-print'
import { drawText } from './text'
import { drawWatermark } from './watermark'

interface ComparisonLayout {
  size: Size
  /** The margin above the cat's name. */
  titleTop: number
  placements: Record<ComparisonSlot, PrintPlacement>
}

export const COMPARISON_LAYOUTS: Record<ComparisonShape, ComparisonLayout> = {
  story: {
    size: { width: 405, height: 720 },
    titleTop: 52,
    placements: {
      earlier: { center: { x: 134, y: 281 }, width: 208, tiltDegrees: -4 },
      later: { center: { x: 268, y: 538 }, width: 216, tiltDegrees: 3 },
    },
  },
  square: {
    size: { width: 450, height: 450 },
    titleTop: 34,
    placements: {
      earlier: { center: { x: 121, y: 262 }, width: 196, tiltDegrees: -3 },
      later: { center: { x: 329, y: 266 }, width: 196, tiltDegrees: 2.5 },
    },
  },
}

const TEXT_INSET = 24
const NAME_HEIGHT = 54
const INTERVAL_HEIGHT = 20
const WATERMARK_HEIGHT = 22
const WATERMARK_INSET = 16

/** A decoded stored photo, or the reason for its absence. */
export type ComparisonImage = SkImage | 'loading' | 'unreadable'

export interface ComparisonOptions {
  shape: ComparisonShape
  catName: string
  pair: PhotoPair
  images: Record<ComparisonSlot, ComparisonImage>
  dayOneDate: string
  hasWatermark: boolean
}

export function formatPairInterval({ earlier, later }: PhotoPair): string {
  return formatInterval(getCalendarDate(earlier.takenAt), later.takenAt)
}

function getPicture(image: ComparisonImage, geometry: Photo): PrintPicture {
  if (image === 'loading') return { placeholder: 'blank' }
  return image === 'unreadable' ? { placeholder: image } : { image, geometry }
}

function drawHeading(canvas: SkCanvas, fonts: FontSet, options: ComparisonOptions): void {
  const { size, titleTop } = COMPARISON_LAYOUTS[options.shape]
  const row = { x: TEXT_INSET, width: size.width - 2 * TEXT_INSET }
  const nameBounds = { ...row, y: titleTop, height: NAME_HEIGHT }
  const intervalBounds = { ...row, y: titleTop + NAME_HEIGHT, height: INTERVAL_HEIGHT }
  drawText(canvas, fonts, options.catName, nameBounds, {
    font: 'handwriting',
    fontSize: 42,
    color: paperColors.ink,
    align: 'center',
  })
  drawText(canvas, fonts, formatPairInterval(options.pair).toUpperCase(), intervalBounds, {
    font: 'label',
    fontSize: 12,
    color: paperColors.inkVariant,
    align: 'center',
    letterSpacing: 0.14,
  })
}

/** Fills the size of the shape's layout. The screen and the shared image both draw with it. */
export function drawComparison(canvas: SkCanvas, fonts: FontSet, options: ComparisonOptions): void {
  const { pair, images, dayOneDate } = options
  const { size, placements } = COMPARISON_LAYOUTS[options.shape]
  canvas.drawColor(Skia.Color(paperColors.sharedPrintBackground))
  drawHeading(canvas, fonts, options)
  for (const slot of COMPARISON_SLOTS) {
    const caption = getPrintCaption(dayOneDate, pair[slot])
    const print = { ...getPicture(images[slot], pair[slot]), caption, hasTape: true }
    drawPlacedPrint(canvas, fonts, print, placements[slot])
  }
  if (options.hasWatermark) {
    const bottomRight = { x: size.width - WATERMARK_INSET, y: size.height - WATERMARK_INSET }
    drawWatermark(canvas, fonts, { bottomRight, height: WATERMARK_HEIGHT, background: 'paper' })
  }
}
