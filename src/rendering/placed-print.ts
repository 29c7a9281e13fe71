import type { SkCanvas } from '@shopify/react-native-skia'

import type { Point, Rect } from '@/domain/geometry'
import { strings } from '@/i18n/strings'
import type { FontSet } from '@/services/fonts'
import { paperColors } from '@/theme/colors'

import { drawMascot } from './mascot'
import { drawPhoto } from './photo'
import { drawRoundedRect } from './primitives'
import { drawPrintFrame, type PrintFrameOptions, type PrintOptions } from './print'
import { getPrintLayout } from './print-layout'
import { drawText } from './text'

export interface PrintPlacement {
  center: Point
  width: number
  tiltDegrees: number
}

/** A decoded photo, or its placeholder. */
export type PrintPicture =
  Pick<PrintOptions, 'image' | 'geometry'> | { placeholder: 'blank' | 'unreadable' | 'mascot' }

/** A print without its position and size. */
export type PrintContent = Omit<PrintFrameOptions, 'width'> & PrintPicture

function drawPicture(canvas: SkCanvas, fonts: FontSet, picture: PrintPicture, bounds: Rect): void {
  if ('image' in picture) {
    drawPhoto(canvas, picture.image, picture.geometry, bounds)
    return
  }
  drawRoundedRect(canvas, bounds, 0, { color: paperColors.photoPlaceholder })
  if (picture.placeholder === 'mascot') drawMascot(canvas, bounds)
  if (picture.placeholder === 'unreadable') {
    drawText(canvas, fonts, strings.timeline.photoMissing, bounds, {
      font: 'label',
      fontSize: bounds.width * 0.09,
      color: paperColors.ink,
      align: 'center',
    })
  }
}

/** Draws a print that is tilted around its center. */
export function drawPlacedPrint(
  canvas: SkCanvas,
  fonts: FontSet,
  print: PrintContent,
  { center, width, tiltDegrees }: PrintPlacement
): void {
  const { frame, photo } = getPrintLayout(width)
  canvas.save()
  canvas.translate(center.x, center.y)
  canvas.rotate(tiltDegrees, 0, 0)
  canvas.translate(-frame.width / 2, -frame.height / 2)
  drawPrintFrame(canvas, fonts, { ...print, width })
  drawPicture(canvas, fonts, print, photo)
  canvas.restore()
}
