import { getAlignmentTransform, rotateVector, type PhotoGeometry } from './alignment'
import { clampValue, getRotatedSize, roundToQuarterTurn, type Size } from './geometry'
import type { Crop, RotationDegrees } from './schemas'
import { applyPan, type Zoom, type ZoomLimits } from './zoom'

export const MAX_CROP_ZOOM = 8

/** Which way up a photo is shown, and which part of it. */
export interface Framing {
  rotationDegrees: RotationDegrees
  crop: Crop
}

export const CENTER_CROP: Crop = { center: { x: 0.5, y: 0.5 }, zoom: 1 }

/** Returns the level framing that is nearest to what the photo's print shows. */
export function getPrintFraming(photo: PhotoGeometry): Framing {
  const { source, target, scale, rotationDegrees } = getAlignmentTransform(photo)
  const offset = rotateVector({ x: 0.5 - target.x, y: 0.5 - target.y }, -rotationDegrees)
  const center = {
    x: clampValue((source.x + offset.x / scale) / photo.width, 0, 1),
    y: clampValue((source.y + offset.y / scale) / photo.height, 0, 1),
  }
  const zoom = clampValue(scale * Math.min(photo.width, photo.height), 1, MAX_CROP_ZOOM)
  return { rotationDegrees: roundToQuarterTurn(rotationDegrees), crop: { center, zoom } }
}

/** Returns the size of the rotated photo when it fits within `viewSize`, or covers it. */
export function getContentSize(
  photo: Size,
  rotationDegrees: RotationDegrees,
  viewSize: Size,
  fit: 'contain' | 'cover'
): Size {
  const { width, height } = getRotatedSize(photo, rotationDegrees)
  const scales = [viewSize.width / width, viewSize.height / height]
  const scale = fit === 'cover' ? Math.max(...scales) : Math.min(...scales)
  return { width: width * scale, height: height * scale }
}

/** Returns the zoom that centers the crop in the view, as far as `limits` allow. */
export function getFramingZoom({ crop, rotationDegrees }: Framing, limits: ZoomLimits): Zoom {
  const scale = clampValue(crop.zoom, 1, limits.maxScale)
  const offset = rotateVector({ x: 0.5 - crop.center.x, y: 0.5 - crop.center.y }, rotationDegrees)
  const { width, height } = limits.contentSize
  const change = { x: offset.x * width * scale, y: offset.y * height * scale }
  return applyPan({ scale, x: 0, y: 0 }, change, limits)
}

/** The inverse of `getFramingZoom`. */
export function getZoomCrop(
  zoom: Zoom,
  rotationDegrees: RotationDegrees,
  limits: ZoomLimits
): Crop {
  const { width, height } = limits.contentSize
  const offset = rotateVector(
    { x: zoom.x / (width * zoom.scale), y: zoom.y / (height * zoom.scale) },
    -rotationDegrees
  )
  return { center: { x: 0.5 - offset.x, y: 0.5 - offset.y }, zoom: zoom.scale }
}

/** Moves `crop` just enough to lie within an image of `imageSize`. */
export function getCoveringCrop({ center, zoom }: Crop, { width, height }: Size): Crop {
  const halfSide = Math.min(width, height) / zoom / 2
  const x = clampValue(center.x, halfSide / width, 1 - halfSide / width)
  const y = clampValue(center.y, halfSide / height, 1 - halfSide / height)
  return { center: { x, y }, zoom }
}
