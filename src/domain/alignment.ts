import { EYE_TARGETS, type Point } from './geometry'
import type { Photo } from './schemas'

export type PhotoGeometry = Pick<Photo, 'width' | 'height' | 'rotationDegrees' | 'alignment'>

/** Maps stored pixels to the unit square: `source` lands on `target`, scaled and rotated there. */
export interface AlignmentTransform {
  source: Point
  target: Point
  scale: number
  /** Clockwise. */
  rotationDegrees: number
}

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 }
}

/** Without an alignment, the transform shows the photo's rotated center square. */
export function getAlignmentTransform(photo: PhotoGeometry): AlignmentTransform {
  const { width, height, rotationDegrees, alignment } = photo
  const coverScale = 1 / Math.min(width, height)
  if (alignment === null) {
    const source = { x: width / 2, y: height / 2 }
    return { source, target: { x: 0.5, y: 0.5 }, scale: coverScale, rotationDegrees }
  }

  const [first, second] = alignment.eyePoints
  const deltaX = (second.x - first.x) * width
  const deltaY = (second.y - first.y) * height
  const levelingDegrees = (-Math.atan2(deltaY, deltaX) * 180) / Math.PI
  // Two rotations, half a turn apart, level the eyes. The one nearer `rotationDegrees` is upright.
  const halfTurnCount = Math.round((rotationDegrees - levelingDegrees) / 180)
  const midpoint = getMidpoint(first, second)
  const targetDistance = EYE_TARGETS[1].x - EYE_TARGETS[0].x
  return {
    source: { x: midpoint.x * width, y: midpoint.y * height },
    target: getMidpoint(...EYE_TARGETS),
    scale: alignment.isScaleMatched ? targetDistance / Math.hypot(deltaX, deltaY) : coverScale,
    rotationDegrees: levelingDegrees + halfTurnCount * 180,
  }
}
