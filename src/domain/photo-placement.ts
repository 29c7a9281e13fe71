import {
  getAlignmentTransform,
  isSquareCovered,
  rotateVector,
  type PhotoGeometry,
} from './alignment'
import type { Rect } from './geometry'

// Lengths in this file are fractions of the square's side. Views and Skia both draw from them.

/** The width of the white edge around a photo that does not cover its square. */
export const PHOTO_EDGE_WIDTH = 0.012
/** The backdrop is larger than the square, which hides its blurred edges. */
export const BACKDROP_SCALE = 1.3

/** Where a photo's whole frame lies in the unit square. */
export interface PhotoPlacement {
  /** Before rotation. */
  frame: Rect
  /** Clockwise, around the center of `frame`. */
  rotationDegrees: number
  /** Null when the photo covers the square. */
  filler: {
    /** `frame` with its white edge. */
    edgeFrame: Rect
    /** The rotation of the blurred center square behind the photo. */
    backdropRotationDegrees: number
  } | null
}

export function getPhotoPlacement(photo: PhotoGeometry): PhotoPlacement {
  const transform = getAlignmentTransform(photo)
  const { source, target, scale, rotationDegrees } = transform
  const width = photo.width * scale
  const height = photo.height * scale
  const centerOffset = rotateVector(
    { x: width / 2 - source.x * scale, y: height / 2 - source.y * scale },
    rotationDegrees
  )
  const x = target.x + centerOffset.x - width / 2
  const y = target.y + centerOffset.y - height / 2
  const frame = { x, y, width, height }
  if (isSquareCovered(transform, photo)) return { frame, rotationDegrees, filler: null }

  const edgeFrame = {
    x: x - PHOTO_EDGE_WIDTH,
    y: y - PHOTO_EDGE_WIDTH,
    width: width + 2 * PHOTO_EDGE_WIDTH,
    height: height + 2 * PHOTO_EDGE_WIDTH,
  }
  const backdropRotationDegrees = Math.round(rotationDegrees / 90) * 90
  return { frame, rotationDegrees, filler: { edgeFrame, backdropRotationDegrees } }
}
