import type { SkCanvas } from '@shopify/react-native-skia'

import type { Point, Rect } from '@/domain/geometry'
import { strings } from '@/i18n/strings'
import type { FontSet } from '@/services/fonts'
import { paperColors } from '@/theme/colors'

import { drawRoundedRect, drawSvgPath } from './primitives'
import { getPrintLayout } from './print-layout'
import { drawText } from './text'

const PAW_VIEW_BOX_SIZE = 24
const PAW_TOES_PATH = 'M4.2 9.6 4.6 10.8M8.9 4.9 9.1 6.3M15.1 4.9 14.9 6.3M19.8 9.6 19.4 10.8'
const PAW_PAD_PATH =
  'M12 10.6C14.6 10.6 15.4 13.4 17.6 15.6 19.8 18 18.4 21.2 15.6 21.2 14.2 21.2 13.4 20.6 12 20.6' +
  'S9.8 21.2 8.4 21.2C5.6 21.2 4.2 18 6.4 15.6 8.6 13.4 9.4 10.6 12 10.6Z'

/** Draws a paw print in the square `bounds`. */
export function drawPaw(canvas: SkCanvas, bounds: Rect, color: string): void {
  canvas.save()
  canvas.translate(bounds.x, bounds.y)
  canvas.scale(bounds.width / PAW_VIEW_BOX_SIZE, bounds.height / PAW_VIEW_BOX_SIZE)
  drawSvgPath(canvas, PAW_TOES_PATH, { color, strokeWidth: 4.4 })
  drawSvgPath(canvas, PAW_PAD_PATH, { color })
  canvas.restore()
}

export interface WatermarkOptions {
  bottomRight: Point
  height: number
  /** On a photo the mark is white on a dark pill; on paper it is plain gray. */
  background: 'photo' | 'paper'
}

export function drawWatermark(canvas: SkCanvas, fonts: FontSet, options: WatermarkOptions): void {
  const { bottomRight, height, background } = options
  const width = height * 4.3
  const x = bottomRight.x - width
  const y = bottomRight.y - height
  const color = background === 'photo' ? paperColors.white : paperColors.inkVariant
  if (background === 'photo') {
    const pill = { color: paperColors.ink, opacity: 0.62 }
    drawRoundedRect(canvas, { x, y, width, height }, height / 2, pill)
  }
  const pawSize = height * 0.6
  drawPaw(
    canvas,
    { x: x + height * 0.34, y: y + height * 0.2, width: pawSize, height: pawSize },
    color
  )
  const textBounds = { x: x + height * 1.08, y, width: height * 3.1, height }
  drawText(canvas, fonts, strings.appName, textBounds, {
    font: 'label',
    fontSize: height * 0.6,
    color,
  })
}

/** Draws the watermark in the lower right corner of the photo of a print at the origin. */
export function drawPrintWatermark(canvas: SkCanvas, fonts: FontSet, printWidth: number): void {
  const { photo } = getPrintLayout(printWidth)
  const corner = photo.x + photo.width - printWidth * 0.026
  drawWatermark(canvas, fonts, {
    bottomRight: { x: corner, y: corner },
    height: printWidth * 0.056,
    background: 'photo',
  })
}
