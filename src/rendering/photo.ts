import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia'

import { getAlignmentTransform, type PhotoGeometry } from '@/domain/alignment'
import type { Rect } from '@/domain/geometry'

import { createSkiaRect } from './primitives'

/**
 * Fills the square `bounds` with `image`, rotated and aligned as `geometry` says. A null `geometry`
 * draws the image's center square, which suits a rendition.
 */
export function drawPhoto(
  canvas: SkCanvas,
  image: SkImage,
  geometry: PhotoGeometry | null,
  bounds: Rect
): void {
  const { source, target, scale, rotationDegrees } = getAlignmentTransform({
    width: image.width(),
    height: image.height(),
    rotationDegrees: geometry?.rotationDegrees ?? 0,
    alignment: geometry?.alignment ?? null,
  })
  canvas.save()
  canvas.clipRect(createSkiaRect(bounds), ClipOp.Intersect, true)
  canvas.translate(bounds.x + target.x * bounds.width, bounds.y + target.y * bounds.height)
  canvas.rotate(rotationDegrees, 0, 0)
  canvas.scale(scale * bounds.width, scale * bounds.height)
  canvas.drawImageOptions(image, -source.x, -source.y, FilterMode.Linear, MipmapMode.Linear)
  canvas.restore()
}
