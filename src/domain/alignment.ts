import { addQuarterTurn, EYE_TARGETS, getMidpoint, type Point, type Size } from './geometry'
import type { Alignment, Photo, RotationDegrees } from './schemas'

// The functions marked as worklets also run on the UI thread, during a drag.

export type PhotoGeometry = Pick<Photo, 'width' | 'height' | 'rotationDegrees' | 'alignment'> &
  Partial<Pick<Photo, 'crop'>>

/** Maps stored pixels to the unit square: `source` lands on `target`, scaled and rotated there. */
export interface AlignmentTransform {
  source: Point
  target: Point
  scale: number
  /** Clockwise. */
  rotationDegrees: number
}

export type EyePointStatus = 'empty' | 'incomplete' | 'tooClose' | 'complete'

/** A fraction of the image's shorter side. */
const MIN_EYE_DISTANCE = 0.01
const TARGET_EYE_DISTANCE = EYE_TARGETS[1].x - EYE_TARGETS[0].x
const UNIT_SQUARE_CORNERS: readonly Point[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
]
/** Absorbs rounding in the coverage test, in stored pixels. */
const COVERAGE_TOLERANCE = 0.01

/** Rotates clockwise on a screen, whose y axis points down. */
export function rotateVector({ x, y }: Point, degrees: number): Point {
  'worklet'
  const cosine = Math.cos((degrees * Math.PI) / 180)
  const sine = Math.sin((degrees * Math.PI) / 180)
  return { x: x * cosine - y * sine, y: x * sine + y * cosine }
}

/** Returns the vector between two eye points, in stored pixels. */
function getEyeVector(first: Point, second: Point, { width, height }: Size): Point {
  'worklet'
  return { x: (second.x - first.x) * width, y: (second.y - first.y) * height }
}

function getMinEyeDistance({ width, height }: Size): number {
  'worklet'
  return MIN_EYE_DISTANCE * Math.min(width, height)
}

export function getEyePointStatus(points: readonly Point[], imageSize: Size): EyePointStatus {
  'worklet'
  const [first, second] = points
  if (!first) return 'empty'
  if (!second) return 'incomplete'
  const { x, y } = getEyeVector(first, second, imageSize)
  return Math.hypot(x, y) < getMinEyeDistance(imageSize) ? 'tooClose' : 'complete'
}

/** Returns null unless `points` are two eye points that are far enough apart. */
export function createAlignment(
  points: readonly Point[],
  imageSize: Size,
  isScaleMatched: boolean
): Alignment | null {
  'worklet'
  const [first, second] = points
  if (!first || !second || getEyePointStatus(points, imageSize) !== 'complete') return null
  return { eyePoints: [first, second], isScaleMatched }
}

/** Without an alignment, the transform shows the photo's crop, or else its center square. */
export function getAlignmentTransform(photo: PhotoGeometry): AlignmentTransform {
  'worklet'
  const { width, height, rotationDegrees, alignment, crop } = photo
  const coverScale = 1 / Math.min(width, height)
  if (alignment === null) {
    const target = { x: 0.5, y: 0.5 }
    const center = crop?.center ?? target
    const source = { x: center.x * width, y: center.y * height }
    return { source, target, scale: coverScale * (crop?.zoom ?? 1), rotationDegrees }
  }

  const [first, second] = alignment.eyePoints
  const eyeVector = getEyeVector(first, second, photo)
  const levelingDegrees = (-Math.atan2(eyeVector.y, eyeVector.x) * 180) / Math.PI
  // Two rotations, half a turn apart, level the eyes. The one nearer `rotationDegrees` is upright.
  const halfTurnCount = Math.round((rotationDegrees - levelingDegrees) / 180)
  // The schema admits coincident points, which would give an infinite scale.
  const eyeDistance = Math.max(Math.hypot(eyeVector.x, eyeVector.y), getMinEyeDistance(photo))
  const midpoint = getMidpoint(first, second)
  return {
    source: { x: midpoint.x * width, y: midpoint.y * height },
    target: getMidpoint(EYE_TARGETS[0], EYE_TARGETS[1]),
    scale: alignment.isScaleMatched ? TARGET_EYE_DISTANCE / eyeDistance : coverScale,
    rotationDegrees: levelingDegrees + halfTurnCount * 180,
  }
}

/** True when the transformed image leaves no part of the unit square empty. */
export function isSquareCovered(transform: AlignmentTransform, imageSize: Size): boolean {
  const { source, target, scale, rotationDegrees } = transform
  const isInRange = (value: number, maximum: number): boolean =>
    value >= -COVERAGE_TOLERANCE && value <= maximum + COVERAGE_TOLERANCE
  return UNIT_SQUARE_CORNERS.every(corner => {
    const offset = rotateVector(
      { x: corner.x - target.x, y: corner.y - target.y },
      -rotationDegrees
    )
    return (
      isInRange(source.x + offset.x / scale, imageSize.width) &&
      isInRange(source.y + offset.y / scale, imageSize.height)
    )
  })
}

/**
 * Returns the rotation after one Rotate action. Level eyes allow only two orientations, and a
 * quarter turn would change nothing every other time, so an aligned photo takes a half turn.
 */
export function getNextRotation({ rotationDegrees, alignment }: PhotoGeometry): RotationDegrees {
  const quarterTurn = addQuarterTurn(rotationDegrees)
  return alignment === null ? quarterTurn : addQuarterTurn(quarterTurn)
}

/** Returns the rotation that the photo has once its alignment is removed. */
export function getUnalignedRotation(photo: PhotoGeometry): RotationDegrees {
  return photo.alignment?.previousRotationDegrees ?? photo.rotationDegrees
}
