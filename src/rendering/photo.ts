import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia'

import type { PhotoGeometry } from '@/domain/alignment'
import { getCenterSquare, type Rect } from '@/domain/geometry'
import { BACKDROP_SCALE, getPhotoPlacement } from '@/domain/photo-placement'
import { paperColors } from '@/theme/colors'

import { renderOffscreen } from './offscreen'
import { createSkiaRect, drawRoundedRect, drawWithPaint } from './primitives'

/** The blur of the backdrop, as a fraction of the square's side. */
export const BACKDROP_BLUR_SIGMA = 0.06

const UNIT_SQUARE: Rect = { x: 0, y: 0, width: 1, height: 1 }
/** The backdrop has no detail, so it is blurred at this size and then enlarged. */
const BACKDROP_BOUNDS: Rect = { x: 0, y: 0, width: 96, height: 96 }

function getImageRect(image: SkImage): Rect {
  return { x: 0, y: 0, width: image.width(), height: image.height() }
}

function drawBlurredCenterSquare(canvas: SkCanvas, image: SkImage): void {
  const sigma = (BACKDROP_BLUR_SIGMA / BACKDROP_SCALE) * BACKDROP_BOUNDS.width
  const blur = Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp, null)
  drawWithPaint({ color: 'black' }, paint => {
    paint.setImageFilter(blur)
    const source = createSkiaRect(getCenterSquare(getImageRect(image)))
    canvas.drawImageRect(image, source, createSkiaRect(BACKDROP_BOUNDS), paint)
  })
  blur.dispose()
}

/** Stretches `image` over `rect`. */
function drawImageInRect(canvas: SkCanvas, image: SkImage, rect: Rect): void {
  const source = createSkiaRect(getImageRect(image))
  // Blending two mipmap levels costs a CPU surface five times as much, and looks the same.
  canvas.drawImageRectOptions(
    image,
    source,
    createSkiaRect(rect),
    FilterMode.Linear,
    MipmapMode.Nearest
  )
}

/** Fills the unit square with a blurred copy of `image`. */
function drawBackdrop(canvas: SkCanvas, image: SkImage, rotationDegrees: number): void {
  const offset = (1 - BACKDROP_SCALE) / 2
  const rect = { x: offset, y: offset, width: BACKDROP_SCALE, height: BACKDROP_SCALE }
  canvas.save()
  canvas.rotate(rotationDegrees, 0.5, 0.5)
  renderOffscreen(
    BACKDROP_BOUNDS,
    backdropCanvas => drawBlurredCenterSquare(backdropCanvas, image),
    backdrop => drawImageInRect(canvas, backdrop, rect)
  )
  canvas.restore()
}

/**
 * Fills the square `bounds` as `PhotoImage` fills its frame. `image` is the whole frame of the
 * photo with that `geometry`, at any resolution.
 */
export function drawPhoto(
  canvas: SkCanvas,
  image: SkImage,
  geometry: PhotoGeometry,
  bounds: Rect
): void {
  const { frame, rotationDegrees, filler } = getPhotoPlacement(geometry)
  canvas.save()
  canvas.translate(bounds.x, bounds.y)
  canvas.scale(bounds.width, bounds.height)
  canvas.clipRect(createSkiaRect(UNIT_SQUARE), ClipOp.Intersect, true)
  if (filler) drawBackdrop(canvas, image, filler.backdropRotationDegrees)
  canvas.rotate(rotationDegrees, frame.x + frame.width / 2, frame.y + frame.height / 2)
  if (filler) {
    drawRoundedRect(canvas, filler.edgeFrame, 0, { color: paperColors.white })
    // An image's own edges are not antialiased.
    canvas.clipRect(createSkiaRect(frame), ClipOp.Intersect, true)
  }
  drawImageInRect(canvas, image, frame)
  canvas.restore()
}
