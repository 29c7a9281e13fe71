import { PDFDocument } from '@cantoo/pdf-lib'

/** Android base64-encodes the HTML, and its WebView loads at most 20 MiB of the result. */
export const ANDROID_MAX_HTML_LENGTH = 15 * 2 ** 20

const A4_WIDTH = 595
const A4_HEIGHT = 842
/** As in the CSS of a book's pages. */
const IMAGE_WIDTH_FRACTION = 0.99
const JPEG_IMAGE_PATTERN = /<img\b[^>]*?\bsrc=["']data:image\/jpeg;base64,([^"']*)/g

/**
 * Returns a PDF with one A4 page for each base64 JPEG `<img>` in `html`. The pages are blank when
 * `html` is longer than `maxHtmlLength`.
 */
export async function convertHtmlToPdf(html: string, maxHtmlLength: number): Promise<Uint8Array> {
  const pdf = await PDFDocument.create()
  for (const [, base64 = ''] of html.matchAll(JPEG_IMAGE_PATTERN)) {
    const page = pdf.addPage([A4_WIDTH, A4_HEIGHT])
    if (html.length > maxHtmlLength) continue
    const image = await pdf.embedJpg(base64)
    const size = image.scaleToFit(A4_WIDTH * IMAGE_WIDTH_FRACTION, A4_HEIGHT)
    page.drawImage(image, { ...size, x: (A4_WIDTH - size.width) / 2, y: A4_HEIGHT - size.height })
  }
  // By default, serialization waits on timers, which never fire under Jest's fake timers.
  return pdf.save({ objectsPerTick: Infinity })
}
