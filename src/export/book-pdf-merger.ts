import type * as PdfLib from '@cantoo/pdf-lib'

import { PdfRenderingError } from '@/domain/errors'
import { strings } from '@/i18n/strings'

export interface PdfMerger {
  /**
   * Appends the pages of `pdfBytes` that show a page image, dropping blank ones. Rejects with
   * `PdfRenderingError` unless there are exactly `expectedPageCount` of them.
   */
  appendPages(pdfBytes: Uint8Array, expectedPageCount: number): Promise<void>
  serialize(): Promise<Uint8Array>
}

/** Excludes the icon that a web view draws for an image that it cannot load. */
const MIN_PAGE_IMAGE_WIDTH = 256
/** The library copies streams byte by byte, so it yields after about one page's objects. */
const OBJECTS_PER_TICK = 4
/** The page image is printed at 99% of the paper's width. This scales it just past the edges. */
const FULL_BLEED_SCALE = 1.013

/** Evaluates the library on first use, which keeps its several hundred modules out of start-up. */
function loadPdfLib(): typeof PdfLib {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro defers an inline require.
  return require('@cantoo/pdf-lib') as typeof PdfLib
}

/** Searches form objects too, because a web view can wrap a page's content in one. */
function hasPageImage(resources: PdfLib.PDFDict | undefined): boolean {
  const { PDFDict, PDFName, PDFNumber, PDFStream } = loadPdfLib()
  const objects = resources?.lookupMaybe(PDFName.of('XObject'), PDFDict)
  if (!objects) return false
  const names = objects.keys()
  return names.some(name => {
    const { dict } = objects.lookup(name, PDFStream)
    const width = dict.lookupMaybe(PDFName.of('Width'), PDFNumber)?.asNumber() ?? 0
    return (
      width >= MIN_PAGE_IMAGE_WIDTH ||
      hasPageImage(dict.lookupMaybe(PDFName.of('Resources'), PDFDict))
    )
  })
}

async function copyImagePages(
  target: PdfLib.PDFDocument,
  pdfBytes: Uint8Array
): Promise<PdfLib.PDFPage[]> {
  try {
    const source = await loadPdfLib().PDFDocument.load(pdfBytes, { throwOnInvalidObject: true })
    const indices = source
      .getPageIndices()
      .filter(index => hasPageImage(source.getPage(index).node.Resources()))
    return await target.copyPages(source, indices)
  } catch (cause) {
    throw new PdfRenderingError(`PDF parsing failed: byteCount=${pdfBytes.length}`, { cause })
  }
}

/** Scales around the top center, where the image starts, so that a colored cover has no white rim. */
function scaleToFullBleed(page: PdfLib.PDFPage): void {
  const { width, height } = page.getSize()
  page.scaleContent(FULL_BLEED_SCALE, FULL_BLEED_SCALE)
  page.translateContent(((1 - FULL_BLEED_SCALE) * width) / 2, (1 - FULL_BLEED_SCALE) * height)
}

export async function createPdfMerger(title: string): Promise<PdfMerger> {
  const merged = await loadPdfLib().PDFDocument.create()
  merged.setTitle(title, { showInWindowTitleBar: true })
  merged.setCreator(strings.appName)
  return {
    async appendPages(pdfBytes, expectedPageCount) {
      const pages = await copyImagePages(merged, pdfBytes)
      if (pages.length !== expectedPageCount) {
        throw new PdfRenderingError(
          `PDF verification failed: pageCount=${pages.length} expectedPageCount=${expectedPageCount}`
        )
      }
      for (const page of pages) scaleToFullBleed(merged.addPage(page))
    },
    serialize: () => merged.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK }),
  }
}
