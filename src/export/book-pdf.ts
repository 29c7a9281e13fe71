import { ImageFormat } from '@shopify/react-native-skia'

import { FREE_EXPORT_PAGE_COUNT, getPageCount, isExportTruncated } from '@/domain/book'
import { UnreadableBookPhotoError } from '@/domain/book-errors'
import { createSafeFileName } from '@/domain/file-names'
import { strings } from '@/i18n/strings'
import { drawBookPage } from '@/rendering/book'
import { disposePageImages, loadPageImages } from '@/rendering/book-images'
import { getPageHeight } from '@/rendering/book-layout'
import {
  getBookPage,
  listPagePhotos,
  type BookContent,
  type BookPage,
} from '@/rendering/book-pages'
import { renderOffscreen } from '@/rendering/offscreen'
import type { RenditionCache } from '@/rendering/rendition-cache'
import type { Services } from '@/services'
import type { FileStorage } from '@/services/files'
import type { FontSet } from '@/services/fonts'
import { createExportUri } from '@/storage/cache-files'
import { streamFile } from '@/storage/file-writes'
import { getPhotoUri } from '@/storage/photo-files'
import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '@/utils/async'

import { createPdfMerger } from './book-pdf-merger'
import { printPageImages } from './book-printing'

interface ExportResources {
  services: Services
  fonts: FontSet
  renditions: RenditionCache
}

/** A4 at 240 dpi. */
const PAGE_PIXEL_WIDTH = 1985
const BASE64_LENGTH_PER_BYTE = 4 / 3
/** The page images' share of a 35 MB PDF. */
const MAX_BOOK_BASE64_LENGTH = 34e6 * BASE64_LENGTH_PER_BYTE
/** Android prints blank pages past about 11 MB of JPEG in one HTML document. */
const MAX_BATCH_BASE64_LENGTH = 6e6 * BASE64_LENGTH_PER_BYTE
const JPEG_QUALITIES = [86, 75, 60, 40, 20]
const WRITE_CHUNK_BYTE_COUNT = 2 ** 20

function listExportedPages(content: BookContent): BookPage[] {
  const photoCount = content.photos.length
  const pageCount = isExportTruncated(photoCount, content.isUnlocked)
    ? FREE_EXPORT_PAGE_COUNT
    : getPageCount(photoCount)
  return Array.from({ length: pageCount }, (_, index) => getBookPage(content, index))
}

/** Fails before any page is drawn, so that a long export does not end in this error. */
function requirePhotoFiles(files: FileStorage, pages: BookPage[]): void {
  const missingPhoto = pages
    .flatMap(listPagePhotos)
    .find(photo => files.getInfo(getPhotoUri(files, photo.id)) === null)
  if (missingPhoto) throw new UnreadableBookPhotoError(missingPhoto)
}

/** Returns the page as a base64 JPEG, at the highest quality that fits `maxLength` characters. */
async function renderPageImage(
  { services, fonts, renditions }: ExportResources,
  page: BookPage,
  maxLength: number,
  signal: AbortSignal
): Promise<string> {
  const width = PAGE_PIXEL_WIDTH
  const images = await loadPageImages({ files: services.files, renditions }, page, width, signal)
  try {
    const unreadablePhoto = listPagePhotos(page).find(photo => !images.has(photo.id))
    if (unreadablePhoto) throw new UnreadableBookPhotoError(unreadablePhoto)
    return renderOffscreen(
      { width, height: getPageHeight(width) },
      canvas => drawBookPage(canvas, fonts, { page, images, width }),
      image => {
        let base64: string | null = null
        for (const quality of JPEG_QUALITIES) {
          base64 = image.encodeToBase64(ImageFormat.JPEG, quality)
          if (base64 === null || base64.length <= maxLength) break
        }
        return base64
      }
    )
  } finally {
    disposePageImages(images)
  }
}

/** File writes are synchronous on a phone, so this yields between chunks. */
function writePdfFile(
  files: FileStorage,
  uri: string,
  bytes: Uint8Array,
  signal: AbortSignal
): Promise<void> {
  return streamFile(files, uri, async writeChunk => {
    for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTE_COUNT) {
      await writeChunk(bytes.subarray(offset, offset + WRITE_CHUNK_BYTE_COUNT))
      await yieldToEventLoop()
      throwIfCancelled(signal)
    }
  })
}

/**
 * Writes the book as an A4 PDF and resolves with the file's URI. Progress counts pages. On failure
 * or cancellation no PDF remains.
 */
export async function exportBookPdf(
  resources: ExportResources,
  content: BookContent,
  { signal, onProgress }: TaskOptions
): Promise<string> {
  const { services } = resources
  const pages = listExportedPages(content)
  requirePhotoFiles(services.files, pages)
  onProgress({ completedCount: 0, totalCount: pages.length })

  const merger = await createPdfMerger(content.title)
  const maxPageLength = MAX_BOOK_BASE64_LENGTH / pages.length
  let batch: string[] = []
  const printBatch = async (): Promise<void> => {
    await merger.appendPages(await printPageImages(services, batch, signal), batch.length)
    batch = []
  }

  for (const [index, page] of pages.entries()) {
    await yieldToEventLoop()
    throwIfCancelled(signal)
    const pageImage = await renderPageImage(resources, page, maxPageLength, signal)
    const batchLength = batch.reduce((sum, image) => sum + image.length, pageImage.length)
    if (batch.length > 0 && batchLength > MAX_BATCH_BASE64_LENGTH) await printBatch()
    batch.push(pageImage)
    onProgress({ completedCount: index + 1, totalCount: pages.length })
  }
  await printBatch()

  const fileName = createSafeFileName(content.title, strings.books.export.fallbackFileName)
  const uri = createExportUri(services, `${fileName}.pdf`)
  await writePdfFile(services.files, uri, await merger.serialize(), signal)
  return uri
}
