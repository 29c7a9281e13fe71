import { Skia, type SkCanvas } from '@shopify/react-native-skia'

import type { Size } from '@/domain/geometry'
import type { FontSet } from '@/services/fonts'
import { paperColors } from '@/theme/colors'

import { drawPrint, type PrintOptions } from './print'
import { getPrintLayout } from './print-layout'
import { drawText } from './text'
import { drawWatermark } from './watermark'

// Lengths are in pixels.
const PRINT_WIDTH = 1600
const PRINT_HEIGHT = Math.round(getPrintLayout(PRINT_WIDTH).frame.height)
const SIDE_MARGIN = 140
const HEADER_HEIGHT = 464
const FOOTER_HEIGHT = 240
const WATERMARK_HEIGHT = 100
/** The blank space at the watermark's right, which lies past the print's edge. */
const WATERMARK_PADDING = 45

export const SHARED_PRINT_SIZE: Size = {
  width: PRINT_WIDTH + 2 * SIDE_MARGIN,
  height: HEADER_HEIGHT + PRINT_HEIGHT + FOOTER_HEIGHT,
}

export interface SharedPrintOptions extends Pick<PrintOptions, 'caption' | 'geometry' | 'image'> {
  catName: string
  /** Null leaves the name alone above the print. */
  ageText: string | null
  hasWatermark: boolean
}

function drawHeader(canvas: SkCanvas, fonts: FontSet, options: SharedPrintOptions): void {
  const { catName, ageText } = options
  const row = { x: SIDE_MARGIN, width: PRINT_WIDTH }
  drawText(
    canvas,
    fonts,
    catName,
    { ...row, y: ageText === null ? 110 : 64, height: 256 },
    { font: 'handwriting', fontSize: 200, color: paperColors.ink, align: 'center' }
  )
  if (ageText === null) return
  drawText(
    canvas,
    fonts,
    ageText.toUpperCase(),
    { ...row, y: 312, height: 80 },
    {
      font: 'label',
      fontSize: 58,
      letterSpacing: 0.12,
      color: paperColors.inkVariant,
      align: 'center',
    }
  )
}

/** Fills `SHARED_PRINT_SIZE` with a print under the cat's name and age. */
export function drawSharedPrint(
  canvas: SkCanvas,
  fonts: FontSet,
  options: SharedPrintOptions
): void {
  const { caption, geometry, image, hasWatermark } = options
  canvas.drawColor(Skia.Color(paperColors.sharedPrintBackground))
  drawHeader(canvas, fonts, options)
  canvas.save()
  canvas.translate(SIDE_MARGIN, HEADER_HEIGHT)
  drawPrint(canvas, fonts, { width: PRINT_WIDTH, caption, geometry, image })
  if (hasWatermark) {
    const bottomRight = {
      x: PRINT_WIDTH + WATERMARK_PADDING,
      y: PRINT_HEIGHT + (FOOTER_HEIGHT + WATERMARK_HEIGHT) / 2,
    }
    drawWatermark(canvas, fonts, { bottomRight, height: WATERMARK_HEIGHT, background: 'paper' })
  }
  canvas.restore()
}
