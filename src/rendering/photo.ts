import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkRect,
} from '@shopify/react-native-skia'

import {
  getAlignmentTransform,
  isSquareCovered,
  type AlignmentTransform,
  type PhotoGeometry,
} from '@/domain/alignment'
import type { Rect } from '@/domain/geometry'

import { renderOffscreen } from './offscreen'
import { createSkiaRect, drawWithPaint } from './primitives'

/** The blur of the extension, as a fraction of the square's side. */
export const EXTENSION_BLUR_SIGMA = 0.06
/** The width of the band in which the photo fades into its extension, as the same fraction. */
const SEAM_WIDTH = 0.07
/** The extension has no detail, so it is blurred at this size and then enlarged. */
const EXTENSION_BOUNDS: Rect = { x: 0, y: 0, width: 160, height: 160 }

/** Makes the canvas's coordinates those of the stored image. */
function applyTransform(canvas: SkCanvas, transform: AlignmentTransform, bounds: Rect): void {
  const { source, target, scale, rotationDegrees } = transform
  canvas.translate(bounds.x + target.x * bounds.width, bounds.y + target.y * bounds.height)
  canvas.rotate(rotationDegrees, 0, 0)
  canvas.scale(scale * bounds.width, scale * bounds.height)
  canvas.translate(-source.x, -source.y)
}

function revertTransform(canvas: SkCanvas, transform: AlignmentTransform, bounds: Rect): void {
  const { source, target, scale, rotationDegrees } = transform
  canvas.translate(source.x, source.y)
  canvas.scale(1 / (scale * bounds.width), 1 / (scale * bounds.height))
  canvas.rotate(-rotationDegrees, 0, 0)
  canvas.translate(-bounds.x - target.x * bounds.width, -bounds.y - target.y * bounds.height)
}

function getInsetRect(image: SkImage, inset: number): SkRect {
  return Skia.XYWHRect(inset, inset, image.width() - 2 * inset, image.height() - 2 * inset)
}

/** Fills the canvas with `image`, repeating its edge pixels outwards, and blurs the result. */
function drawBlurredImage(canvas: SkCanvas, image: SkImage, transform: AlignmentTransform): void {
  const sigma = EXTENSION_BLUR_SIGMA * EXTENSION_BOUNDS.width
  const blur = Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp, null)
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None
  )
  drawWithPaint({ color: 'black' }, paint => {
    paint.setImageFilter(blur)
    canvas.saveLayer(paint)
  })
  applyTransform(canvas, transform, EXTENSION_BOUNDS)
  drawWithPaint({ color: 'black' }, paint => {
    paint.setShader(shader)
    canvas.drawPaint(paint)
  })
  canvas.restore()
  shader.dispose()
  blur.dispose()
}

/** Erases the area of `image`, fading out across the seam inside its edges. */
function eraseImageArea(canvas: SkCanvas, image: SkImage, transform: AlignmentTransform): void {
  const seamWidth = SEAM_WIDTH / transform.scale
  applyTransform(canvas, transform, EXTENSION_BOUNDS)
  // A Gaussian edge spans six standard deviations.
  drawWithPaint({ color: 'black', blurSigma: seamWidth / 6 }, paint => {
    paint.setBlendMode(BlendMode.DstOut)
    canvas.drawRect(getInsetRect(image, seamWidth / 2), paint)
  })
}

/** Covers the part of `bounds` that the drawn `image` leaves empty, and the seam between them. */
function drawExtension(
  canvas: SkCanvas,
  image: SkImage,
  transform: AlignmentTransform,
  bounds: Rect
): void {
  renderOffscreen(
    EXTENSION_BOUNDS,
    extensionCanvas => {
      drawBlurredImage(extensionCanvas, image, transform)
      eraseImageArea(extensionCanvas, image, transform)
    },
    extension =>
      canvas.drawImageRectOptions(
        extension,
        createSkiaRect(EXTENSION_BOUNDS),
        createSkiaRect(bounds),
        FilterMode.Linear,
        MipmapMode.None
      )
  )
}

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
  const imageSize = { width: image.width(), height: image.height() }
  const transform = getAlignmentTransform({
    ...imageSize,
    rotationDegrees: geometry?.rotationDegrees ?? 0,
    alignment: geometry?.alignment ?? null,
  })
  canvas.save()
  canvas.clipRect(createSkiaRect(bounds), ClipOp.Intersect, true)
  applyTransform(canvas, transform, bounds)
  // Blending two mipmap levels costs a CPU surface five times as much, and looks the same.
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest)
  if (!isSquareCovered(transform, imageSize)) {
    // The extension is transparent inside the seam, and a CPU surface pays for every pixel.
    canvas.clipRect(getInsetRect(image, SEAM_WIDTH / transform.scale), ClipOp.Difference, false)
    revertTransform(canvas, transform, bounds)
    drawExtension(canvas, image, transform, bounds)
  }
  canvas.restore()
}
