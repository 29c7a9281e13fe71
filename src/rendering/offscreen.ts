import { ImageFormat, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia'

import { UnreadableImageError } from '@/domain/errors'
import type { Size } from '@/domain/geometry'
import type { FileStorage } from '@/services/files'
import type { ImageCodec } from '@/services/image-codec'

import { createSrgbFilter, parseWideGamutJpeg } from './color-profile'

export type DrawFunction = (canvas: SkCanvas) => void

const DEFAULT_JPEG_QUALITY = 88

/** Draws on a CPU surface. The caller disposes the result. */
export function renderImage(size: Size, draw: DrawFunction): SkImage {
  const surface = Skia.Surface.Make(size.width, size.height)
  if (!surface) {
    throw new Error(`surface allocation failed: width=${size.width} height=${size.height}`)
  }
  try {
    draw(surface.getCanvas())
    surface.flush()
    return surface.makeImageSnapshot()
  } finally {
    surface.dispose()
  }
}

/** Draws on a CPU surface and returns what `readImage` extracts. Both are disposed afterwards. */
export function renderOffscreen<T>(
  size: Size,
  draw: DrawFunction,
  readImage: (image: SkImage) => T | null
): T {
  const image = renderImage(size, draw)
  try {
    const result = readImage(image)
    if (result !== null) return result
    throw new Error(`surface readback failed: width=${size.width} height=${size.height}`)
  } finally {
    image.dispose()
  }
}

/** `draw` must cover the surface, because JPEG has no transparency. `quality` is 0 to 100. */
export function renderJpeg(
  size: Size,
  draw: DrawFunction,
  quality: number = DEFAULT_JPEG_QUALITY
): Uint8Array {
  return renderOffscreen(size, draw, image => image.encodeToBytes(ImageFormat.JPEG, quality))
}

/** A phone's surfaces have no color space, so Skia would copy Display P3 pixels unconverted. */
function convertToSrgb(image: SkImage, matrix: number[][]): SkImage {
  const paint = Skia.Paint()
  paint.setColorFilter(createSrgbFilter(matrix))
  const size = { width: image.width(), height: image.height() }
  try {
    return renderImage(size, canvas => canvas.drawImage(image, 0, 0, paint))
  } finally {
    image.dispose()
  }
}

/**
 * Decodes the image at `uri` at full size, a JPEG in sRGB. The caller disposes it. Without `codec`,
 * Skia decodes it on the calling thread when it is first drawn.
 */
export async function loadImage(
  files: FileStorage,
  uri: string,
  codec?: ImageCodec
): Promise<SkImage> {
  const bytes = await files.readBytes(uri).catch((cause: unknown) => {
    throw new UnreadableImageError(`image read failed: uri=${uri}`, { cause })
  })
  const wideGamutJpeg = parseWideGamutJpeg(bytes)
  const encodedBytes = wideGamutJpeg?.untaggedBytes ?? bytes
  const image = codec
    ? await codec.decodeJpeg(encodedBytes)
    : Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(encodedBytes))
  if (!image) {
    throw new UnreadableImageError(`image decoding failed: uri=${uri} byteCount=${bytes.length}`)
  }
  return wideGamutJpeg ? convertToSrgb(image, wideGamutJpeg.matrix) : image
}
