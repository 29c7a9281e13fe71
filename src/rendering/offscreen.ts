import { ImageFormat, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia'

import { UnreadableImageError } from '@/domain/errors'
import type { Size } from '@/domain/geometry'
import type { FileStorage } from '@/services/files'

export type DrawFunction = (canvas: SkCanvas) => void

const DEFAULT_JPEG_QUALITY = 88

/** Draws on a CPU surface and returns what `readImage` extracts. Both are disposed afterwards. */
export function renderOffscreen<T>(
  size: Size,
  draw: DrawFunction,
  readImage: (image: SkImage) => T | null
): T {
  const description = `width=${size.width} height=${size.height}`
  const surface = Skia.Surface.Make(size.width, size.height)
  if (!surface) throw new Error(`surface allocation failed: ${description}`)
  try {
    draw(surface.getCanvas())
    surface.flush()
    const image = surface.makeImageSnapshot()
    const result = readImage(image)
    image.dispose()
    if (result === null) throw new Error(`surface readback failed: ${description}`)
    return result
  } finally {
    surface.dispose()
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

/** Decodes the image at `uri` at full size. The caller disposes it. */
export async function loadImage(files: FileStorage, uri: string): Promise<SkImage> {
  const bytes = await files.readBytes(uri).catch((cause: unknown) => {
    throw new UnreadableImageError(`image read failed: uri=${uri}`, { cause })
  })
  const data = Skia.Data.fromBytes(bytes)
  const image = Skia.Image.MakeImageFromEncoded(data)
  if (!image) {
    throw new UnreadableImageError(`image decoding failed: uri=${uri} byteCount=${bytes.length}`)
  }
  return image
}
