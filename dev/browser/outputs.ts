import type { Services } from '@/services'

import { ANDROID_MAX_HTML_LENGTH, convertHtmlToPdf } from '../html-to-pdf'
import { getFileName } from '../virtual-file-storage'
import type { BrowserFileStorage } from './files'
import { decodeBase64 } from './image-blobs'

declare global {
  interface Window {
    /** Defined by the end-to-end tests, to print in Chromium. Resolves with a base64 PDF. */
    printHtmlInChromium?: (html: string) => Promise<string>
  }
}

const DOWNLOAD_URL_LIFETIME_MS = 60_000

async function renderPdfBlob(html: string): Promise<Blob> {
  if (window.printHtmlInChromium) return decodeBase64(await window.printHtmlInChromium(html))
  const bytes = await convertHtmlToPdf(html, ANDROID_MAX_HTML_LENGTH)
  return new Blob([bytes as Uint8Array<ArrayBuffer>])
}

/** Every file that leaves the app becomes a download. */
export function createOutputs(
  files: BrowserFileStorage
): Pick<Services, 'directoryPicker' | 'gallery' | 'printer' | 'sharing'> {
  async function downloadFile(uri: string): Promise<void> {
    const href = URL.createObjectURL(files.getBlob(uri))
    Object.assign(document.createElement('a'), { href, download: getFileName(uri) }).click()
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS)
  }

  return {
    directoryPicker: { pickDirectory: async () => ({ copyFile: downloadFile }) },
    gallery: {
      requestPermission: async () => true,
      saveImage: downloadFile,
      saveVideo: downloadFile,
    },
    printer: {
      renderPdf: async html => files.writeCacheFile(await renderPdfBlob(html), 'pdf'),
      printPdf: downloadFile,
    },
    sharing: { shareFile: downloadFile },
  }
}
