import { createAlignment, getAlignmentTransform } from './alignment'
import type { EyeDetection } from './eye-detection/detect-eyes'
import { clampValue, roundToQuarterTurn, type Point, type Size } from './geometry'
import type { Alignment, Photo } from './schemas'
import { getUncoveredFraction } from './square-coverage'

/** A face is not enlarged until the square holds fewer stored pixels a side than this. */
const MIN_SOURCE_SIZE = 270
const MIN_CORRECTION_SCALE = 0.75
const MAX_CORRECTION_SCALE = 1.33
const MAX_CORRECTION_DEGREES = 20
const MAX_CORRECTION_UNCOVERED_FRACTION = 0.1

export interface DetectedFace {
  /** The left and the right eye of the upright face, as fractions of the stored image. */
  eyePoints: Alignment['eyePoints']
  isConfident: boolean
}

/** A face with an eye outside the image is not confident. */
export function createDetectedFace(detection: EyeDetection, { width, height }: Size): DetectedFace {
  const { leftEye, rightEye, isConfident } = detection
  const isInside = ({ x, y }: Point): boolean => x >= 0 && x <= width && y >= 0 && y <= height
  const getEyePoint = ({ x, y }: Point): Point => ({
    x: clampValue(x / width, 0, 1),
    y: clampValue(y / height, 0, 1),
  })
  return {
    eyePoints: [getEyePoint(leftEye), getEyePoint(rightEye)],
    isConfident: isConfident && isInside(leftEye) && isInside(rightEye),
  }
}

/** True until the photo is aligned, or the owner has decided how it is shown. */
export function isAwaitingAlignment({ alignment, alignmentStatus }: Photo): boolean {
  return alignment === null && alignmentStatus !== 'manual'
}

/** Returns the clockwise rotation that makes the face upright, from -180 to 180. */
function getUprightDegrees({ eyePoints: [left, right] }: DetectedFace, size: Size): number {
  const radians = Math.atan2((right.y - left.y) * size.height, (right.x - left.x) * size.width)
  return (-radians * 180) / Math.PI
}

/** Returns null when the detector is unsure, or the eyes are too close together. */
function alignPhoto(photo: Photo, face: DetectedFace, isScaleMatched: boolean): Photo | null {
  const alignment = createAlignment(face.eyePoints, photo, isScaleMatched)
  if (!face.isConfident || alignment === null) return null
  return {
    ...photo,
    alignment: { ...alignment, previousRotationDegrees: photo.rotationDegrees },
    rotationDegrees: roundToQuarterTurn(getUprightDegrees(face, photo)),
    alignmentStatus: 'automatic',
  }
}

/** Returns the scale of `photo`, relative to its center square. */
function getRelativeScale(photo: Photo): number {
  return getAlignmentTransform(photo).scale * Math.min(photo.width, photo.height)
}

function isEnlargedTooMuch(photo: Photo): boolean {
  const sourceSize = 1 / getAlignmentTransform(photo).scale
  return sourceSize < MIN_SOURCE_SIZE && getRelativeScale(photo) > MAX_CORRECTION_SCALE
}

/**
 * Returns `photo` aligned to `face`, or else unchanged in appearance and marked `unsure`, with the
 * detected points as a suggestion. `face` is null for an unreadable photo.
 */
export function applyDetectedFace(
  photo: Photo,
  face: DetectedFace | null,
  isScaleMatched: boolean
): Photo {
  if (face === null) return { ...photo, alignmentStatus: 'unsure' }
  const alignedPhoto = alignPhoto(photo, face, isScaleMatched)
  if (alignedPhoto !== null && !isEnlargedTooMuch(alignedPhoto)) return alignedPhoto
  return { ...photo, alignmentStatus: 'unsure', suggestedEyePoints: face.eyePoints }
}

/** Returns a capture aligned to `face` when that is a small correction, and otherwise null. */
export function correctCapture(
  photo: Photo,
  face: DetectedFace,
  isScaleMatched: boolean
): Photo | null {
  const alignedPhoto = alignPhoto(photo, face, isScaleMatched)
  if (alignedPhoto === null || alignedPhoto.rotationDegrees !== photo.rotationDegrees) return null
  const transform = getAlignmentTransform(alignedPhoto)
  const scale = getRelativeScale(alignedPhoto)
  const isSmall =
    scale >= MIN_CORRECTION_SCALE &&
    scale <= MAX_CORRECTION_SCALE &&
    Math.abs(transform.rotationDegrees - photo.rotationDegrees) <= MAX_CORRECTION_DEGREES &&
    getUncoveredFraction(transform, photo) <= MAX_CORRECTION_UNCOVERED_FRACTION
  return isSmall ? alignedPhoto : null
}

/** Lists the imported photos that await alignment and were added after `dismissedAt`. */
export function listPromptedPhotos(photos: readonly Photo[], dismissedAt?: string): Photo[] {
  const dismissedAtMs = dismissedAt === undefined ? -Infinity : Date.parse(dismissedAt)
  return photos.filter(
    photo =>
      photo.alignmentStatus === 'queued' ||
      (isAwaitingAlignment(photo) &&
        photo.sourceHash !== null &&
        Date.parse(photo.createdAt) > dismissedAtMs)
  )
}
