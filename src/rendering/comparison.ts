import type { SkCanvas, SkImage } from '@shopify/react-native-skia'

import { COMPARISON_SLOTS, type ComparisonSlot, type PhotoPair } from '@/domain/comparison'
import type { Rect, Size } from '@/domain/geometry'
import { getPrintCaption } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import type { FontSet } from '@/services/fonts'
import { paperColors } from '@/theme/colors'

import { drawRoundedRect } from './primitives'
import { drawPrint, drawPrintFrame } from './print'
import { getPrintLayout, PRINT_ASPECT_RATIO } from './print-layout'
import { drawText } from './text'
import { drawPrintWatermark } from './watermark'

export const COMPARISON_SIZE: Size = { width: 400, height: 620 }

const PRINT_SIZE: Size = { width: 232, height: 232 * PRINT_ASPECT_RATIO }

/** Each print's frame within `COMPARISON_SIZE`, and its tilt around the frame's center. */
export const COMPARISON_FRAMES: Record<ComparisonSlot, Rect & { tiltDegrees: number }> = {
  earlier: { x: 26, y: 24, ...PRINT_SIZE, tiltDegrees: -4 },
  later: { x: 144, y: 320, ...PRINT_SIZE, tiltDegrees: 3 },
}

/** A decoded stored photo, or the reason for its absence. */
export type ComparisonImage = SkImage | 'loading' | 'unreadable'

export interface ComparisonOptions {
  pair: PhotoPair
  images: Record<ComparisonSlot, ComparisonImage>
  dayOneDate: string
  hasWatermark: boolean
}

function drawSlotPrint(
  canvas: SkCanvas,
  fonts: FontSet,
  slot: ComparisonSlot,
  { pair, images, dayOneDate }: ComparisonOptions
): void {
  const caption = getPrintCaption(dayOneDate, pair[slot])
  const frameOptions = { width: PRINT_SIZE.width, caption, hasTape: true }
  const image = images[slot]
  if (typeof image !== 'string') {
    drawPrint(canvas, fonts, { ...frameOptions, image, geometry: pair[slot] })
    return
  }
  const photoBounds = getPrintLayout(PRINT_SIZE.width).photo
  drawPrintFrame(canvas, fonts, frameOptions)
  drawRoundedRect(canvas, photoBounds, 0, { color: paperColors.photoPlaceholder })
  if (image === 'unreadable') {
    drawText(canvas, fonts, strings.timeline.photoMissing, photoBounds, {
      font: 'label',
      fontSize: 15,
      color: paperColors.ink,
      align: 'center',
    })
  }
}

/** Draws two taped prints within `COMPARISON_SIZE`, on the caller's background. */
export function drawComparison(canvas: SkCanvas, fonts: FontSet, options: ComparisonOptions): void {
  for (const slot of COMPARISON_SLOTS) {
    const { x, y, width, height, tiltDegrees } = COMPARISON_FRAMES[slot]
    canvas.save()
    canvas.translate(x, y)
    canvas.rotate(tiltDegrees, width / 2, height / 2)
    drawSlotPrint(canvas, fonts, slot, options)
    if (options.hasWatermark && slot === 'later') drawPrintWatermark(canvas, fonts, width)
    canvas.restore()
  }
}
