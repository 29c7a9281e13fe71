import { rotateVector } from './alignment'
import { clampValue, type Point, type Size } from './geometry'
import type { RotationDegrees } from './schemas'

// An eye point is a fraction of the stored image. A position is in points from the viewport's
// top left corner. The functions marked as worklets run on the UI thread.

/** A photo that is rotated, scaled to fit and centered in a view. */
export interface Viewport {
  size: Size
  /** The displayed size of the image, before rotation. */
  imageSize: Size
  rotationDegrees: RotationDegrees
}

export interface EyeDrag {
  pointIndex: number
  /** From the touch position to the dragged point's position. */
  offset: Point
}

/** A touch this near a point drags it without a jump, in points. */
const GRAB_RADIUS = 28

export function createViewport(
  size: Size,
  photo: Size,
  rotationDegrees: RotationDegrees
): Viewport {
  const scale =
    rotationDegrees % 180 === 0
      ? Math.min(size.width / photo.width, size.height / photo.height)
      : Math.min(size.width / photo.height, size.height / photo.width)
  const imageSize = { width: photo.width * scale, height: photo.height * scale }
  return { size, imageSize, rotationDegrees }
}

export function getViewportPosition(viewport: Viewport, eyePoint: Point): Point {
  'worklet'
  const { size, imageSize, rotationDegrees } = viewport
  const offset = rotateVector(
    { x: (eyePoint.x - 0.5) * imageSize.width, y: (eyePoint.y - 0.5) * imageSize.height },
    rotationDegrees
  )
  return { x: size.width / 2 + offset.x, y: size.height / 2 + offset.y }
}

/** A `position` outside the image gives the nearest point on its edge. */
export function getEyePoint(viewport: Viewport, position: Point): Point {
  'worklet'
  const { size, imageSize, rotationDegrees } = viewport
  const offset = rotateVector(
    { x: position.x - size.width / 2, y: position.y - size.height / 2 },
    -rotationDegrees
  )
  return {
    x: clampValue(0.5 + offset.x / imageSize.width, 0, 1),
    y: clampValue(0.5 + offset.y / imageSize.height, 0, 1),
  }
}

function getOffset(viewport: Viewport, position: Point, eyePoint: Point): Point {
  'worklet'
  const { x, y } = getViewportPosition(viewport, eyePoint)
  return { x: x - position.x, y: y - position.y }
}

/**
 * Decides what a touch at `position` drags: a new point until there are two, then the nearer one.
 * Returns null for a touch that is clearly outside the image.
 */
export function createEyeDrag(
  viewport: Viewport,
  eyePoints: readonly Point[],
  position: Point
): EyeDrag | null {
  'worklet'
  const edgeOffset = getOffset(viewport, position, getEyePoint(viewport, position))
  if (Math.hypot(edgeOffset.x, edgeOffset.y) > GRAB_RADIUS) return null

  const noOffset = { x: 0, y: 0 }
  if (eyePoints.length < 2) return { pointIndex: eyePoints.length, offset: noOffset }

  const offsets = eyePoints.map(eyePoint => getOffset(viewport, position, eyePoint))
  const distances = offsets.map(({ x, y }) => Math.hypot(x, y))
  const minDistance = Math.min(...distances)
  const pointIndex = distances.indexOf(minDistance)
  const grabOffset = minDistance <= GRAB_RADIUS ? offsets[pointIndex] : undefined
  return { pointIndex, offset: grabOffset ?? noOffset }
}

/** Returns `eyePoints` with the dragged point moved for a touch at `position`. */
export function applyEyeDrag(
  viewport: Viewport,
  eyePoints: readonly Point[],
  { pointIndex, offset }: EyeDrag,
  position: Point
): Point[] {
  'worklet'
  const points = eyePoints.slice()
  points[pointIndex] = getEyePoint(viewport, { x: position.x + offset.x, y: position.y + offset.y })
  return points
}
