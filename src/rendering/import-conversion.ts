import { AlphaType, FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia'

import type { Services } from '@/services'
import type { FileStorage } from '@/services/files'
import type { ImageFile } from '@/services/images'
import { createTemporaryUri } from '@/storage/cache-files'
import { writeFile } from '@/storage/file-writes'
import { paperColors } from '@/theme/colors'

import { loadImage, renderJpeg } from './offscreen'

/** The first four bytes of PNG, WebP and GIF files, which can have transparent pixels. */
const ALPHA_FORMAT_SIGNATURES = ['\x89PNG', 'RIFF', 'GIF8']
/** Skia reads the whole file and decodes it at full size, so these limits bound its memory. */
const MAX_FLATTENED_BYTE_COUNT = 50 * 2 ** 20
const MAX_FLATTENED_PIXEL_COUNT = 25_000_000

async function isAlphaFormat(files: FileStorage, uri: string): Promise<boolean> {
  const reader = await files.openReader(uri)
  try {
    const signature = String.fromCharCode(...(await reader.readRange(0, 4)))
    return ALPHA_FORMAT_SIGNATURES.includes(signature)
  } finally {
    reader.close()
  }
}

/** Returns null unless the file has an alpha channel and is within the limits. */
async function loadTransparentImage(files: FileStorage, uri: string): Promise<SkImage | null> {
  const byteCount = files.getInfo(uri)?.byteCount ?? 0
  if (byteCount > MAX_FLATTENED_BYTE_COUNT || !(await isAlphaFormat(files, uri))) return null
  // Only the header is parsed until the image is drawn.
  const image = await loadImage(files, uri)
  const { alphaType, width, height } = image.getImageInfo()
  if (alphaType !== AlphaType.Opaque && width * height <= MAX_FLATTENED_PIXEL_COUNT) return image
  image.dispose()
  return null
}

async function flattenImage(
  services: Services,
  image: SkImage,
  maxSize: number
): Promise<ImageFile> {
  const scale = Math.min(1, maxSize / Math.max(image.width(), image.height()))
  const width = Math.max(1, Math.round(image.width() * scale))
  const height = Math.max(1, Math.round(image.height() * scale))
  const bytes = renderJpeg({ width, height }, canvas => {
    canvas.drawColor(Skia.Color(paperColors.white))
    canvas.scale(width / image.width(), height / image.height())
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear)
  })
  const uri = createTemporaryUri(services, 'jpg')
  await writeFile(services, uri, bytes)
  return { uri, width, height }
}

/**
 * Converts a picked file as `ImageProcessor.resizeToFit` does. Android's JPEG encoder turns
 * transparent pixels black, so an image with an alpha channel is drawn on white instead.
 */
export async function convertPickedImage(
  services: Services,
  uri: string,
  maxSize: number
): Promise<ImageFile> {
  // The platform's decoder has the last word on a file that Skia cannot read.
  const image = await loadTransparentImage(services.files, uri).catch(() => null)
  if (image === null) return services.images.resizeToFit(uri, maxSize)
  return flattenImage(services, image, maxSize).finally(() => image.dispose())
}
