import { ClipOp, ImageFormat, Skia, type SkSurface } from '@shopify/react-native-skia'

import { UnreadableBookPhotoError } from '@/domain/errors'
import { drawBookPage } from '@/rendering/book'
import { disposePageImages, loadPageImages } from '@/rendering/book-images'
import { getPageHeight } from '@/rendering/book-layout'
import { listPagePhotos, type BookPage } from '@/rendering/book-pages'
import type { DrawFunction } from '@/rendering/offscreen'
import type { ImageSources } from '@/rendering/photo-image'
import type { FontSet } from '@/services/fonts'
import { throwIfCancelled, yieldToEventLoop } from '@/utils/async'

/** A4 at 240 dpi. */
const PAGE_WIDTH = 1985
const PAGE_HEIGHT = getPageHeight(PAGE_WIDTH)
const STRIP_HEIGHT = 360
const JPEG_QUALITIES = [86, 75, 60, 40, 20]

/** Rasterizing blocks the JavaScript thread, so this draws one horizontal strip per task. */
async function drawInStrips(
  surface: SkSurface,
  draw: DrawFunction,
  signal: AbortSignal
): Promise<void> {
  const canvas = surface.getCanvas()
  for (let y = 0; y < PAGE_HEIGHT; y += STRIP_HEIGHT) {
    canvas.save()
    canvas.clipRect(Skia.XYWHRect(0, y, PAGE_WIDTH, STRIP_HEIGHT), ClipOp.Intersect, false)
    draw(canvas)
    canvas.restore()
    await yieldToEventLoop()
    throwIfCancelled(signal)
  }
}

/** Encodes at the highest quality that fits `maxLength` characters, or else at the lowest. */
function encodeBase64Jpeg(surface: SkSurface, maxLength: number): string {
  const image = surface.makeImageSnapshot()
  let base64: string | null = null
  for (const quality of JPEG_QUALITIES) {
    base64 = image.encodeToBase64(ImageFormat.JPEG, quality)
    if (base64 === null || base64.length <= maxLength) break
  }
  image.dispose()
  if (base64 === null) throw new Error(`JPEG encoding failed: width=${PAGE_WIDTH}`)
  return base64
}

/** Returns `page` at print resolution as a base64 JPEG of at most `maxLength` characters. */
export async function renderPageImage(
  resources: ImageSources & { fonts: FontSet },
  page: BookPage,
  maxLength: number,
  signal: AbortSignal
): Promise<string> {
  const images = await loadPageImages(resources, page, PAGE_WIDTH, signal)
  const surface = Skia.Surface.Make(PAGE_WIDTH, PAGE_HEIGHT)
  try {
    if (!surface) throw new Error(`surface allocation failed: width=${PAGE_WIDTH}`)
    const unreadablePhoto = listPagePhotos(page).find(photo => !images.has(photo.id))
    if (unreadablePhoto) throw new UnreadableBookPhotoError(unreadablePhoto)
    const options = { page, images, width: PAGE_WIDTH }
    await drawInStrips(surface, canvas => drawBookPage(canvas, resources.fonts, options), signal)
    return encodeBase64Jpeg(surface, maxLength)
  } finally {
    surface?.dispose()
    disposePageImages(images)
  }
}
