import { ClipOp, Skia, type SkSurface } from '@shopify/react-native-skia'

import { UnreadableBookPhotoError } from '@/domain/errors'
import { drawBookPage } from '@/rendering/book'
import { disposePageImages, loadPageImages } from '@/rendering/book-images'
import { getPageHeight } from '@/rendering/book-layout'
import { listPagePhotos, type BookPage } from '@/rendering/book-pages'
import type { DrawFunction } from '@/rendering/offscreen'
import type { ImageSources } from '@/rendering/photo-image'
import type { FontSet } from '@/services/fonts'
import type { ImageCodec } from '@/services/image-codec'
import { throwIfCancelled, yieldToEventLoop } from '@/utils/async'

/** Just over 240 dpi on A4. */
const PAGE_WIDTH = 2000
const PAGE_HEIGHT = getPageHeight(PAGE_WIDTH)
/** A strip through two photos takes about 60 ms; a task of the export must stay under 100 ms. */
const STRIP_HEIGHT = 80
const JPEG_QUALITIES = [86, 75, 60, 40, 20]

/** Rasterizing blocks the JavaScript thread, so this draws one horizontal strip per task. */
async function drawInStrips(
  surface: SkSurface,
  draw: DrawFunction,
  signal: AbortSignal
): Promise<void> {
  const canvas = surface.getCanvas()
  for (let y = 0; y < PAGE_HEIGHT; y += STRIP_HEIGHT) {
    await yieldToEventLoop()
    throwIfCancelled(signal)
    canvas.save()
    canvas.clipRect(Skia.XYWHRect(0, y, PAGE_WIDTH, STRIP_HEIGHT), ClipOp.Intersect, false)
    draw(canvas)
    canvas.restore()
  }
  await yieldToEventLoop()
}

/** Encodes at the highest quality that fits `maxLength` characters, or else at the lowest. */
async function encodeWithinLength(
  codec: ImageCodec,
  surface: SkSurface,
  maxLength: number
): Promise<string> {
  const image = surface.makeImageSnapshot()
  try {
    let base64 = ''
    for (const quality of JPEG_QUALITIES) {
      base64 = await codec.encodeBase64Jpeg(image, quality)
      if (base64.length <= maxLength) break
    }
    return base64
  } finally {
    image.dispose()
  }
}

/** Returns `page` at print resolution as a base64 JPEG of at most `maxLength` characters. */
export async function renderPageImage(
  resources: Required<ImageSources> & { fonts: FontSet },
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
    return await encodeWithinLength(resources.imageCodec, surface, maxLength)
  } finally {
    surface?.dispose()
    disposePageImages(images)
  }
}
