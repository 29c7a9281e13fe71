import type { SkCanvas } from '@shopify/react-native-skia'

import type { Size } from '@/domain/geometry'
import { formatDayCaption } from '@/i18n/captions'
import type { FontSet } from '@/services/fonts'
import { paperColors } from '@/theme/colors'

import { drawMascot } from './mascot'
import { drawRoundedRect } from './primitives'
import { drawPrintFrame } from './print'
import { getPrintLayout } from './print-layout'

export const MASCOT_PRINTS_SIZE: Size = { width: 360, height: 210 }

const PRINTS = [
  { dayNumber: 1, x: 10, y: 82, width: 92, tiltDegrees: -8, mascotFraction: 0.55 },
  { dayNumber: 100, x: 102, y: 44, width: 112, tiltDegrees: -1, mascotFraction: 0.8 },
  { dayNumber: 365, x: 216, y: 14, width: 134, tiltDegrees: 6, mascotFraction: 0.98 },
]

/** Draws three prints of the mascot growing up, within `MASCOT_PRINTS_SIZE`. */
export function drawMascotPrints(canvas: SkCanvas, fonts: FontSet): void {
  for (const { dayNumber, x, y, width, tiltDegrees, mascotFraction } of PRINTS) {
    const { photo } = getPrintLayout(width)
    const size = photo.width * mascotFraction
    const inset = photo.x + (photo.width - size) / 2
    canvas.save()
    canvas.translate(x, y)
    canvas.rotate(tiltDegrees, 0, 0)
    drawPrintFrame(canvas, fonts, {
      width,
      caption: { title: formatDayCaption(dayNumber), date: null },
    })
    drawRoundedRect(canvas, photo, 0, { color: paperColors.photoPlaceholder })
    drawMascot(canvas, { x: inset, y: inset, width: size, height: size })
    canvas.restore()
  }
}
