import { BlendMode, ClipOp, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia'

import type { RankedSpot } from '@/domain/roam-spots'
import { ROOM_CANVAS_SIZE } from '@/domain/schemas'
import { paperColors } from '@/theme/colors'
import { roomColors } from '@/theme/room-colors'
import { radii } from '@/theme/tokens'

import { drawWithPaint } from './primitives'

/** Further spots would tint the whole map. */
const MAX_HEAT_SPOT_COUNT = 16
/** The radius of a spot's glow for a weight of 0 and of 1, in canvas units. */
const MIN_RADIUS = 35
const MAX_RADIUS = 125
const BLUR_RATIO = 0.4
const MIN_OPACITY = 0.15

/** A wide glow, and a hotter core on it. */
const HEAT_LAYERS = [
  { color: roomColors.heatGlow, radiusRatio: 1, maxOpacity: 0.6 },
  { color: paperColors.coral, radiusRatio: 0.52, maxOpacity: 0.85 },
]

function drawHeat(canvas: SkCanvas, spots: readonly RankedSpot[], scale: number): void {
  for (const { color, radiusRatio, maxOpacity } of HEAT_LAYERS) {
    for (const { center, weight } of spots) {
      const intensity = Math.sqrt(weight)
      const radius = (MIN_RADIUS + (MAX_RADIUS - MIN_RADIUS) * intensity) * radiusRatio * scale
      const opacity = MIN_OPACITY + (maxOpacity - MIN_OPACITY) * intensity
      drawWithPaint({ color, opacity, blurSigma: radius * BLUR_RATIO }, paint =>
        canvas.drawCircle(center.x * scale, center.y * scale, radius, paint)
      )
    }
  }
}

/**
 * Draws the heat of `spots`, most visited first, and multiplies `roomImage` onto it, so that the
 * heat shows through the furniture and never covers a line or a label.
 */
export function drawHeatMap(
  canvas: SkCanvas,
  roomImage: SkImage,
  spots: readonly RankedSpot[],
  side: number
): void {
  const rect = Skia.XYWHRect(0, 0, side, side)
  const imageRect = Skia.XYWHRect(0, 0, roomImage.width(), roomImage.height())
  canvas.save()
  canvas.clipRRect(Skia.RRectXY(rect, radii.card, radii.card), ClipOp.Intersect, true)
  drawWithPaint({ color: paperColors.paper }, paint => canvas.drawRect(rect, paint))
  drawHeat(canvas, spots.slice(0, MAX_HEAT_SPOT_COUNT), side / ROOM_CANVAS_SIZE)
  drawWithPaint({ color: paperColors.ink }, paint => {
    paint.setBlendMode(BlendMode.Multiply)
    canvas.drawImageRect(roomImage, imageRect, rect, paint)
  })
  canvas.restore()
}
