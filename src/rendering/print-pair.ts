import type { SkCanvas } from '@shopify/react-native-skia'

import type { Rect, Size } from '@/domain/geometry'
import type { FontSet } from '@/services/fonts'

import { drawPlacedPrint, type PrintContent, type PrintPlacement } from './placed-print'

export interface PrintPairOptions {
  bounds: Rect
  earlier: PrintContent
  later: PrintContent
}

interface Arrangement extends Size {
  earlier: PrintPlacement
  later: PrintPlacement
}

const DIAGONAL_ARRANGEMENT: Arrangement = {
  width: 1000,
  height: 1170,
  earlier: { center: { x: 300, y: 345 }, width: 545, tiltDegrees: -5 },
  later: { center: { x: 675, y: 790 }, width: 600, tiltDegrees: 4 },
}

const ROW_ARRANGEMENT: Arrangement = {
  width: 1000,
  height: 620,
  earlier: { center: { x: 250, y: 300 }, width: 460, tiltDegrees: -4 },
  later: { center: { x: 742, y: 318 }, width: 484, tiltDegrees: 3 },
}

/** Draws two tilted prints centered in `bounds`: side by side if it is wide, else overlapping. */
export function drawPrintPair(canvas: SkCanvas, fonts: FontSet, options: PrintPairOptions): void {
  const { bounds, earlier, later } = options
  const isWide = bounds.width > bounds.height
  const arrangement = isWide ? ROW_ARRANGEMENT : DIAGONAL_ARRANGEMENT
  const scale = Math.min(bounds.width / arrangement.width, bounds.height / arrangement.height)
  // An overlapping print would cut the date and the caption text of the one beneath.
  const caption = isWide ? earlier.caption : { title: earlier.caption.title, date: null }
  canvas.save()
  canvas.translate(bounds.x + bounds.width / 2, bounds.y + bounds.height / 2)
  canvas.scale(scale, scale)
  canvas.translate(-arrangement.width / 2, -arrangement.height / 2)
  drawPlacedPrint(canvas, fonts, { ...earlier, caption }, arrangement.earlier)
  drawPlacedPrint(canvas, fonts, later, arrangement.later)
  canvas.restore()
}
