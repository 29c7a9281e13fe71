import type { ImageStyle } from 'react-native'

import type { Rect } from '@/domain/geometry'
import { BACKDROP_SCALE } from '@/domain/photo-placement'

/** Positions a child of the square in percentages, so that nothing waits for a measurement. */
export function getRectStyle(rect: Rect, rotationDegrees: number, scale: number = 1): ImageStyle {
  return {
    position: 'absolute',
    left: `${rect.x * 100}%`,
    top: `${rect.y * 100}%`,
    width: `${rect.width * 100}%`,
    height: `${rect.height * 100}%`,
    transform: [{ rotate: `${rotationDegrees}deg` }, { scale }],
  }
}

/** Only this many pixels a side are decoded and blurred. */
const BACKDROP_PIXEL_SIZE = 64

/** Lays the backdrop out small, and enlarges it to fill a square of `squareSize` pixels. */
export function getBackdropStyle(squareSize: number, rotationDegrees: number): ImageStyle {
  const side = BACKDROP_PIXEL_SIZE / squareSize
  const offset = (1 - side) / 2
  const rect = { x: offset, y: offset, width: side, height: side }
  return getRectStyle(rect, rotationDegrees, BACKDROP_SCALE / side)
}
