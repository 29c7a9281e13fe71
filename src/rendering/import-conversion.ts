import { AlphaType, FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia'

import { UnreadableImageError } from '@/domain/errors'
import { getReducedSize, getRotatedSize } from '@/domain/geometry'
import type { Services } from '@/services'
import type { FileStorage } from '@/services/files'
import type { ImageFile } from '@/services/images'
import { createErrorLogger } from '@/services/logger'
import { createTemporaryUri } from '@/storage/cache-files'
import { writeFile } from '@/storage/file-writes'
import { readPngOrientation, validatePickedImage, type ImageHeader } from '@/storage/picked-images'
import { paperColors } from '@/theme/colors'

import { createSrgbFilter, parseWideGamutPng } from './color-profile'
import { renderJpeg } from './offscreen'

const ALPHA_FORMATS = ['png', 'webp', 'gif']
/** Skia reads the whole file and decodes it at full size, so these limits bound its memory. */
const MAX_FLATTENED_BYTE_COUNT = 50 * 2 ** 20
const MAX_FLATTENED_PIXEL_COUNT = 25_000_000

interface TransparentImage {
  image: SkImage
  /** See `WideGamutImage`. Null when the pixels are in sRGB. */
  srgbMatrix: number[][] | null
}

/** The image is rotated clockwise, and then mirrored left to right. */
interface OrientationTransform {
  rotationDegrees: number
  isMirrored: boolean
}

const NO_TRANSFORM: OrientationTransform = { rotationDegrees: 0, isMirrored: false }
const TRANSFORMS_BY_ORIENTATION: Record<number, OrientationTransform> = {
  2: { rotationDegrees: 0, isMirrored: true },
  3: { rotationDegrees: 180, isMirrored: false },
  4: { rotationDegrees: 180, isMirrored: true },
  5: { rotationDegrees: 90, isMirrored: true },
  6: { rotationDegrees: 90, isMirrored: false },
  7: { rotationDegrees: 270, isMirrored: true },
  8: { rotationDegrees: 270, isMirrored: false },
}

/** Returns null unless the file has an alpha channel and is within the limits. */
async function loadTransparentImage(
  files: FileStorage,
  uri: string,
  { type, width, height }: ImageHeader
): Promise<TransparentImage | null> {
  const byteCount = files.getInfo(uri)?.byteCount ?? 0
  if (byteCount > MAX_FLATTENED_BYTE_COUNT || width * height > MAX_FLATTENED_PIXEL_COUNT)
    return null
  if (!ALPHA_FORMATS.includes(type)) return null
  const bytes = await files.readBytes(uri)
  const wideGamutPng = type === 'png' ? parseWideGamutPng(bytes) : null
  // Only the header is parsed until the image is drawn.
  const image = Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBytes(wideGamutPng?.untaggedBytes ?? bytes)
  )
  if (!image) throw new UnreadableImageError(`image decoding failed: uri=${uri} type=${type}`)
  if (image.getImageInfo().alphaType !== AlphaType.Opaque) {
    return { image, srgbMatrix: wideGamutPng?.matrix ?? null }
  }
  image.dispose()
  return null
}

/** Skia applies the EXIF orientation of every format but PNG. Damaged EXIF data counts as none. */
async function readOrientationTransform(
  { files, logger }: Services,
  uri: string,
  { type }: ImageHeader
): Promise<OrientationTransform> {
  if (type !== 'png') return NO_TRANSFORM
  try {
    return TRANSFORMS_BY_ORIENTATION[await readPngOrientation(files, uri)] ?? NO_TRANSFORM
  } catch (error) {
    logger.logError('readPngOrientation', error)
    return NO_TRANSFORM
  }
}

async function flattenImage(
  services: Services,
  { image, srgbMatrix }: TransparentImage,
  { rotationDegrees, isMirrored }: OrientationTransform,
  maxSize: number
): Promise<ImageFile> {
  const scaledSize = getReducedSize({ width: image.width(), height: image.height() }, maxSize)
  const size = getRotatedSize(scaledSize, rotationDegrees)
  const paint = Skia.Paint()
  if (srgbMatrix) paint.setColorFilter(createSrgbFilter(srgbMatrix))
  const bytes = renderJpeg(size, canvas => {
    canvas.drawColor(Skia.Color(paperColors.white))
    canvas.translate(size.width / 2, size.height / 2)
    canvas.scale(isMirrored ? -1 : 1, 1)
    canvas.rotate(rotationDegrees, 0, 0)
    canvas.translate(-scaledSize.width / 2, -scaledSize.height / 2)
    canvas.scale(scaledSize.width / image.width(), scaledSize.height / image.height())
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint)
  })
  const uri = createTemporaryUri(services, 'jpg')
  await writeFile(services, uri, bytes)
  return { uri, ...size }
}

/**
 * Validates a picked file, and converts it as `ImageProcessor.resizeToFit` does. Android's JPEG
 * encoder turns transparent pixels black, so an image with an alpha channel is drawn on white.
 */
export async function convertPickedImage(
  services: Services,
  uri: string,
  maxSize: number
): Promise<ImageFile> {
  const header = await validatePickedImage(services.files, uri)
  // A file that Skia cannot read falls back to the platform's decoder.
  const source =
    header &&
    (await loadTransparentImage(services.files, uri, header).catch(
      createErrorLogger(services.logger, 'loadTransparentImage')
    ))
  if (!header || !source) return services.images.resizeToFit(uri, maxSize)
  const transform = await readOrientationTransform(services, uri, header)
  return flattenImage(services, source, transform, maxSize).finally(() => source.image.dispose())
}
