import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia'

import { UnreadableImageError } from '@/domain/errors'
import { createSafeFileName } from '@/domain/file-names'
import { sampleEvenly } from '@/domain/record-lists'
import type { Photo } from '@/domain/schemas'
import { getPrintCaption } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { loadImage, renderOffscreen, type DrawFunction } from '@/rendering/offscreen'
import { drawPrint } from '@/rendering/print'
import { drawPrintWatermark } from '@/rendering/watermark'
import type { Services } from '@/services'
import type { FontSet } from '@/services/fonts'
import { createErrorLogger } from '@/services/logger'
import { createExportUri } from '@/storage/cache-files'
import { streamFile } from '@/storage/file-writes'
import { getPhotoUri } from '@/storage/photo-files'
import { paperColors } from '@/theme/colors'
import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '@/utils/async'

import {
  encodeGifFrame,
  GIF_FRAME_SIZE,
  GIF_TRAILER,
  MAX_GIF_BYTE_COUNT,
  MAX_GIF_FRAME_COUNT,
} from './gif-encoder'

const PRINT_MARGIN = 24
const PRINT_WIDTH = GIF_FRAME_SIZE.width - 2 * PRINT_MARGIN

export interface GifContent {
  catName: string
  /** Oldest first. */
  photos: readonly Photo[]
  dayOneDate: string
  frameDurationMs: number
  hasWatermark: boolean
}

export interface GifFile {
  uri: string
  /** The number of frames left out because their photo is unreadable. */
  skippedCount: number
}

function readPixels(image: SkImage): Int32Array | null {
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }
  const bytes = image.readPixels(0, 0, { ...GIF_FRAME_SIZE, ...format })
  return bytes && new Int32Array(bytes.buffer, bytes.byteOffset, bytes.byteLength / 4)
}

/** Resolves with null when the photo's file is unreadable. */
async function renderFrame(
  { files, logger }: Services,
  fonts: FontSet,
  { dayOneDate, hasWatermark }: GifContent,
  photo: Photo
): Promise<Int32Array | null> {
  const image = await loadImage(files, getPhotoUri(files, photo.id)).catch(
    createErrorLogger(logger, 'loadGifPhoto')
  )
  if (!image) return null
  const caption = getPrintCaption(dayOneDate, photo)
  const drawFrame: DrawFunction = canvas => {
    canvas.clear(Skia.Color(paperColors.exportBackground))
    canvas.translate(PRINT_MARGIN, PRINT_MARGIN)
    drawPrint(canvas, fonts, { width: PRINT_WIDTH, caption, image, geometry: photo })
    if (hasWatermark) drawPrintWatermark(canvas, fonts, PRINT_WIDTH)
  }
  try {
    return renderOffscreen(GIF_FRAME_SIZE, drawFrame, readPixels)
  } finally {
    image.dispose()
  }
}

/**
 * Streams a looping GIF to the export directory, one frame at a time. It rejects with
 * `UnreadableImageError` when no photo is readable, and leaves no file on failure or cancellation.
 */
export async function createGifFile(
  services: Services,
  fonts: FontSet,
  content: GifContent,
  { signal, onProgress }: TaskOptions
): Promise<GifFile> {
  const photos = sampleEvenly(content.photos, MAX_GIF_FRAME_COUNT)
  const catName = createSafeFileName(content.catName, strings.playback.gif.fallbackName)
  const uri = createExportUri(services, `${strings.playback.formatTitle(catName)}.gif`)
  let frameCount = 0
  let remainingByteCount = MAX_GIF_BYTE_COUNT - GIF_TRAILER.length

  await streamFile(services, uri, async writeChunk => {
    for (const [index, photo] of photos.entries()) {
      onProgress({ completedCount: index, totalCount: photos.length })
      await yieldToEventLoop()
      const pixels = await renderFrame(services, fonts, content, photo)
      await yieldToEventLoop()
      throwIfCancelled(signal)
      if (pixels === null) continue
      const bytes = encodeGifFrame(pixels, {
        isFirst: frameCount === 0,
        durationMs: content.frameDurationMs,
        maxByteCount: remainingByteCount / (photos.length - index),
      })
      await writeChunk(bytes)
      frameCount += 1
      remainingByteCount -= bytes.length
    }
    if (frameCount === 0) {
      throw new UnreadableImageError(`no readable photo: photoCount=${photos.length}`)
    }
    await writeChunk(GIF_TRAILER)
    onProgress({ completedCount: photos.length, totalCount: photos.length })
    // A press of Cancel during the last frame's encoding is handled only now.
    await yieldToEventLoop()
    throwIfCancelled(signal)
  })
  return { uri, skippedCount: photos.length - frameCount }
}
