import { rotateVector } from './alignment'
import { clampValue, getRotatedSize, type Point, type Size } from './geometry'
import type { RotationDegrees } from './schemas'
import type { Zoom, ZoomLimits } from './zoom'

// An eye point is a fraction of the stored image. A position is in points from the viewport's
// top left corner. The functions marked as worklets run on the UI thread.

/** A photo that is rotated and scaled in a view. */
export interface Viewport {
  size: Size
  /** The displayed size of the image, before rotation. */
  imageSize: Size
  imageCenter: Point
  rotationDegrees: RotationDegrees
}

export interface EyeDrag {
  /** The points to which the drag applies. */
  eyePoints: readonly Point[]
  pointIndex: number
  /** From the touch position to the dragged point's position. */
  offset: Point
}

/** A touch this near a point drags it without a jump, in points. */
const HIT_RADIUS = 28
/** Smaller, so that the second eye of a small face can be tapped. */
const SINGLE_POINT_HIT_RADIUS = 12
const NO_OFFSET: Point = { x: 0, y: 0 }
const MAX_ZOOM_SCALE = 10

/** Fits and centers the photo. */
export function createViewport(
  size: Size,
  photo: Size,
  rotationDegrees: RotationDegrees
): Viewport {
  const rotatedSize = getRotatedSize(photo, rotationDegrees)
  const scale = Math.min(size.width / rotatedSize.width, size.height / rotatedSize.height)
  const imageSize = { width: photo.width * scale, height: photo.height * scale }
  const imageCenter = { x: size.width / 2, y: size.height / 2 }
  return { size, imageSize, imageCenter, rotationDegrees }
}

export function getZoomLimits({ size, imageSize, rotationDegrees }: Viewport): ZoomLimits {
  const contentSize = getRotatedSize(imageSize, rotationDegrees)
  return { viewSize: size, contentSize, maxScale: MAX_ZOOM_SCALE }
}

export function applyZoom(viewport: Viewport, { scale, x, y }: Zoom): Viewport {
  'worklet'
  const { imageSize, imageCenter } = viewport
  return {
    ...viewport,
    imageSize: { width: imageSize.width * scale, height: imageSize.height * scale },
    imageCenter: { x: imageCenter.x + x, y: imageCenter.y + y },
  }
}

export function getViewportPosition(viewport: Viewport, eyePoint: Point): Point {
  'worklet'
  const { imageCenter, imageSize, rotationDegrees } = viewport
  const offset = rotateVector(
    { x: (eyePoint.x - 0.5) * imageSize.width, y: (eyePoint.y - 0.5) * imageSize.height },
    rotationDegrees
  )
  return { x: imageCenter.x + offset.x, y: imageCenter.y + offset.y }
}

/** A `position` outside the image gives the nearest point on its edge. */
export function getEyePoint(viewport: Viewport, position: Point): Point {
  'worklet'
  const { imageCenter, imageSize, rotationDegrees } = viewport
  const offset = rotateVector(
    { x: position.x - imageCenter.x, y: position.y - imageCenter.y },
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
 * A touch away from `isSuggested` points starts over, because both can be far from the eyes.
 * Returns null for a touch that is clearly outside the image.
 */
export function createEyeDrag(
  viewport: Viewport,
  eyePoints: readonly Point[],
  position: Point,
  isSuggested: boolean = false
): EyeDrag | null {
  'worklet'
  const edgeOffset = getOffset(viewport, position, getEyePoint(viewport, position))
  if (Math.hypot(edgeOffset.x, edgeOffset.y) > HIT_RADIUS) return null

  const offsets = eyePoints.map(eyePoint => getOffset(viewport, position, eyePoint))
  const distances = offsets.map(({ x, y }) => Math.hypot(x, y))
  const minDistance = Math.min(...distances)
  const pointIndex = distances.indexOf(minDistance)
  const offset = offsets[pointIndex]
  const hitRadius = eyePoints.length < 2 ? SINGLE_POINT_HIT_RADIUS : HIT_RADIUS
  if (offset && minDistance <= hitRadius) return { eyePoints, pointIndex, offset }

  if (isSuggested) return { eyePoints: [], pointIndex: 0, offset: NO_OFFSET }
  if (eyePoints.length < 2) return { eyePoints, pointIndex: eyePoints.length, offset: NO_OFFSET }
  return { eyePoints, pointIndex, offset: NO_OFFSET }
}

/** Returns the eye points with the dragged one moved for a touch at `position`. */
export function applyEyeDrag(viewport: Viewport, drag: EyeDrag, position: Point): Point[] {
  'worklet'
  const { eyePoints, pointIndex, offset } = drag
  const points = eyePoints.slice()
  points[pointIndex] = getEyePoint(viewport, { x: position.x + offset.x, y: position.y + offset.y })
  return points
}

/** Returns the eye points after a tap, which moves the grabbed point exactly to `position`. */
export function applyEyeTap(viewport: Viewport, drag: EyeDrag, position: Point): Point[] {
  'worklet'
  return applyEyeDrag(viewport, { ...drag, offset: NO_OFFSET }, position)
}
