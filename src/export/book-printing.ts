import { CancellationError, PdfRenderingError, StorageFullError } from '@/domain/errors'
import type { Services } from '@/services'
import { discardFile } from '@/storage/file-writes'
import { applyTimeout, throwIfCancelled } from '@/utils/async'

type PrintServices = Pick<Services, 'files' | 'logger' | 'printer'>

const PRINT_TIMEOUT_MS = 60_000

/**
 * Android and iOS lay out A4 at different CSS sizes, so the only length is a percentage. At 100%,
 * rounding adds a blank page after each image.
 */
const PAGE_CSS =
  '@page{margin:0}html,body{margin:0;padding:0}img{display:block;width:99%;margin:0 auto}' +
  'div{break-inside:avoid}div+div{break-before:page}'

/** The HTML holds images only, so no text of the user's needs escaping. */
function createPagesHtml(pageImages: readonly string[]): string {
  const pages = pageImages.map(base64 => `<div><img src="data:image/jpeg;base64,${base64}"></div>`)
  return `<!DOCTYPE html><html><head><style>${PAGE_CSS}</style></head><body>${pages.join('')}</body></html>`
}

/** Deletes the printer's file even when the caller has stopped waiting for it. */
async function renderPdfBytes(services: PrintServices, html: string): Promise<Uint8Array> {
  const { files, printer } = services
  try {
    const uri = await printer.renderPdf(html)
    return await files.readBytes(uri).finally(() => discardFile(services, uri))
  } catch (cause) {
    const ErrorClass = files.getFreeByteCount() < html.length ? StorageFullError : PdfRenderingError
    throw new ErrorClass(`printing failed: htmlLength=${html.length}`, { cause })
  }
}

/** Rejects with `CancellationError` as soon as `signal` aborts, without waiting for `promise`. */
function applyCancellation<T>(promise: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void =>
      reject(new CancellationError('printing cancelled: signal.aborted=true'))
    signal.addEventListener('abort', handleAbort)
    promise.finally(() => signal.removeEventListener('abort', handleAbort)).then(resolve, reject)
  })
}

/** Prints each base64 JPEG of `pageImages` on an A4 page, and resolves with the PDF's bytes. */
export async function printPageImages(
  services: PrintServices,
  pageImages: readonly string[],
  signal: AbortSignal
): Promise<Uint8Array> {
  throwIfCancelled(signal)
  const rendering = renderPdfBytes(services, createPagesHtml(pageImages))
  return applyTimeout(applyCancellation(rendering, signal), PRINT_TIMEOUT_MS, 'printing')
}
