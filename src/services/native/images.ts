import { File } from 'expo-file-system'
import { Image } from 'expo-image'
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator'

import { StorageFullError, UnreadableImageError } from '@/domain/errors'
import { getCenterSquare } from '@/domain/geometry'
import { createSerialQueue } from '@/utils/async'

import type { ImageFile, ImageProcessor } from '../images'

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0]

const JPEG_QUALITY = 0.9
/** The longer side of the widest camera frame, divided by its shorter side. */
const MAX_CAMERA_ASPECT_RATIO = 16 / 9
/** Limits the longer side of a decoded panorama, in pixels. */
const MAX_PANORAMA_SIZE = 8192

/** The caller releases the result. */
async function renderImage(
  source: ImageSource,
  addTransforms?: (context: ImageManipulatorContext) => void
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source)
  try {
    addTransforms?.(context)
    return await context.renderAsync()
  } finally {
    context.release()
  }
}

/**
 * Decodes upright, at most `maxSize` pixels on the longer side. `Image.loadAsync` downsamples
 * while decoding, whereas `manipulate(uri)` decodes at full size. The caller releases the result.
 */
async function decodeImage(uri: string, maxSize: number): Promise<ImageRef> {
  try {
    // iOS blocks a URI that failed to load until the next launch, even once a restore adds the file.
    if (!new File(uri).exists) throw new Error(`file not found: uri=${uri}`)
    const source = await Image.loadAsync(uri, { maxWidth: maxSize, maxHeight: maxSize })
    // Rendering gives the size in pixels; `source` reports density-independent units.
    return await renderImage(source).finally(() => source.release())
  } catch (cause) {
    throw new UnreadableImageError(`decode failed: uri=${uri} maxSize=${maxSize}`, { cause })
  }
}

/** Decodes enough pixels for a square of `squareSize`. The caller releases the result. */
async function decodeImageForSquare(uri: string, squareSize: number): Promise<ImageRef> {
  const maxSize = Math.ceil(squareSize * MAX_CAMERA_ASPECT_RATIO)
  const image = await decodeImage(uri, maxSize)
  const shortSide = Math.min(image.width, image.height)
  const longSide = Math.max(image.width, image.height)
  // A decoder can round the limited side down by one pixel.
  const isDownsampled = longSide >= maxSize - 1
  if (shortSide >= squareSize || !isDownsampled) return image

  // The frame is a panorama, and its aspect ratio is now known.
  image.release()
  const requiredSize = Math.ceil((squareSize * longSide) / Math.max(shortSide - 1, 1))
  return decodeImage(uri, Math.min(requiredSize, MAX_PANORAMA_SIZE))
}

async function saveJpeg(image: ImageRef): Promise<ImageFile> {
  try {
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    return { uri: result.uri, width: result.width, height: result.height }
  } catch (cause) {
    throw new StorageFullError(`JPEG save failed: width=${image.width} height=${image.height}`, {
      cause,
    })
  }
}

async function cropToSquare(sourceUri: string, maxSize: number): Promise<ImageFile> {
  const image = await decodeImageForSquare(sourceUri, maxSize)
  const { x, y, width, height } = getCenterSquare(image)
  const square = await renderImage(image, context => {
    context.crop({ originX: x, originY: y, width, height })
    if (width > maxSize) context.resize({ width: maxSize, height: maxSize })
  }).finally(() => image.release())
  return saveJpeg(square).finally(() => square.release())
}

async function resizeToFit(sourceUri: string, maxSize: number): Promise<ImageFile> {
  const image = await decodeImage(sourceUri, maxSize)
  return saveJpeg(image).finally(() => image.release())
}

export function createImageProcessor(): ImageProcessor {
  // One conversion at a time bounds the memory held by decoded bitmaps.
  const queue = createSerialQueue()
  // On iOS, `Image.loadAsync` copies each source to a disk cache that has no size limit.
  const runConversion = (convert: () => Promise<ImageFile>): Promise<ImageFile> =>
    queue.add(() => convert().finally(() => Image.clearDiskCache()))
  return {
    cropToSquare: (sourceUri, maxSize) => runConversion(() => cropToSquare(sourceUri, maxSize)),
    resizeToFit: (sourceUri, maxSize) => runConversion(() => resizeToFit(sourceUri, maxSize)),
    async clearCache() {
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()])
    },
  }
}
