import { FREE_EXPORT_PAGE_COUNT, isExportTruncated } from '@/domain/book'
import { UnreadableBookPhotoError } from '@/domain/errors'
import { createSafeFileName } from '@/domain/file-names'
import { strings } from '@/i18n/strings'
import {
  countBookPages,
  getBookPage,
  listPagePhotos,
  type BookContent,
  type BookPage,
} from '@/rendering/book-pages'
import type { RenditionCache } from '@/rendering/rendition-cache'
import type { Services } from '@/services'
import type { FileStorage } from '@/services/files'
import type { FontSet } from '@/services/fonts'
import { createExportUri } from '@/storage/cache-files'
import { streamFile, type FileServices } from '@/storage/file-writes'
import { getPhotoUri } from '@/storage/photo-files'
import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '@/utils/async'

import { renderPageImage } from './book-page-image'
import { createPdfMerger } from './book-pdf-merger'
import { printPageImages } from './book-printing'

interface ExportResources {
  services: Services
  fonts: FontSet
  renditions: RenditionCache
}

const BASE64_LENGTH_PER_BYTE = 4 / 3
/** The page images' share of a 35 MB PDF. */
const MAX_BOOK_BASE64_LENGTH = 34e6 * BASE64_LENGTH_PER_BYTE
/**
 * Android prints blank pages past about 11 MB of JPEG in one HTML document. Passing and parsing a
 * batch blocks the JavaScript thread, which sets the lower limit.
 */
const MAX_BATCH_BASE64_LENGTH = 2e6 * BASE64_LENGTH_PER_BYTE
const WRITE_CHUNK_BYTE_COUNT = 2 ** 20

function listExportedPages(content: BookContent): BookPage[] {
  const pageCount = isExportTruncated(content.photos.length, content.isUnlocked)
    ? FREE_EXPORT_PAGE_COUNT
    : countBookPages(content)
  return Array.from({ length: pageCount }, (_, index) => getBookPage(content, index))
}

/** Fails before any page is drawn, so that a long export does not end in this error. */
function requirePhotoFiles(files: FileStorage, pages: BookPage[]): void {
  const missingPhoto = pages
    .flatMap(listPagePhotos)
    .find(photo => files.getInfo(getPhotoUri(files, photo.id)) === null)
  if (missingPhoto) throw new UnreadableBookPhotoError(missingPhoto)
}

/** File writes are synchronous on a phone, so this yields between chunks. */
function writePdfFile(
  services: FileServices,
  uri: string,
  bytes: Uint8Array,
  signal: AbortSignal
): Promise<void> {
  return streamFile(services, uri, async writeChunk => {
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
  { services, fonts, renditions }: ExportResources,
  content: BookContent,
  { signal, onProgress }: TaskOptions
): Promise<string> {
  const pages = listExportedPages(content)
  requirePhotoFiles(services.files, pages)
  onProgress({ completedCount: 0, totalCount: pages.length })

  const merger = await createPdfMerger(content.title)
  const pageResources = {
    imageCodec: services.imageCodec,
    files: services.files,
    logger: services.logger,
    fonts,
    renditions,
  }
  const maxPageLength = MAX_BOOK_BASE64_LENGTH / pages.length
  let batch: string[] = []
  const printBatch = async (): Promise<void> => {
    await merger.appendPages(await printPageImages(services, batch, signal), batch.length)
    batch = []
  }

  for (const [index, page] of pages.entries()) {
    const pageImage = await renderPageImage(pageResources, page, maxPageLength, signal)
    const batchLength = batch.reduce((sum, image) => sum + image.length, pageImage.length)
    if (batch.length > 0 && batchLength > MAX_BATCH_BASE64_LENGTH) await printBatch()
    batch.push(pageImage)
    onProgress({ completedCount: index + 1, totalCount: pages.length })
  }
  await printBatch()

  const fileName = createSafeFileName(content.title, strings.books.export.fallbackFileName)
  const uri = createExportUri(services, `${fileName}.pdf`)
  await writePdfFile(services, uri, await merger.serialize(), signal)
  return uri
}
