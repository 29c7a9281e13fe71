import { Skia, TileMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia'

import type { Rect } from '@/domain/geometry'
import type { Photo } from '@/domain/schemas'

import { renderImage } from './offscreen'
import { drawPhoto } from './photo'
import { loadPhotoImage, type ImageSources } from './photo-image'
import { createSkiaRect, drawWithPaint } from './primitives'

const BACKDROP_BOUNDS: Rect = { x: 0, y: 0, width: 96, height: 96 }
const BACKDROP_BLUR_SIGMA = 7

/** A photo, decoded and aligned once, so that each of its frames only copies pixels. */
export interface Slide {
  photo: Photo
  square: SkImage
  /** A small, blurred copy of `square`. */
  backdrop: SkImage
}

function drawBackdrop(canvas: SkCanvas, square: SkImage): void {
  const source = Skia.XYWHRect(0, 0, square.width(), square.height())
  const sigma = BACKDROP_BLUR_SIGMA
  const bounds = createSkiaRect(BACKDROP_BOUNDS)
  const blur = Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp, null)
  // The blur is translucent at the edges, where this sharp copy keeps the backdrop opaque.
  drawWithPaint({ color: 'black' }, paint => {
    canvas.drawImageRect(square, source, bounds, paint)
    paint.setImageFilter(blur)
    canvas.drawImageRect(square, source, bounds, paint)
  })
  blur.dispose()
}

/** Rejects with `UnreadableImageError`. The caller disposes the result with `disposeSlide`. */
export async function loadSlide(
  sources: ImageSources,
  photo: Photo,
  squareSize: number,
  signal: AbortSignal
): Promise<Slide> {
  const image = await loadPhotoImage(sources, photo, squareSize, signal)
  try {
    const bounds = { x: 0, y: 0, width: squareSize, height: squareSize }
    const square = renderImage(bounds, canvas => drawPhoto(canvas, image, photo, bounds))
    const backdrop = renderImage(BACKDROP_BOUNDS, canvas => drawBackdrop(canvas, square))
    return { photo, square, backdrop }
  } finally {
    image.dispose()
  }
}

export function disposeSlide({ square, backdrop }: Slide): void {
  square.dispose()
  backdrop.dispose()
}
