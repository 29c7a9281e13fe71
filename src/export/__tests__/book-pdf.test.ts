import { PDFDocument } from '@cantoo/pdf-lib'

import {
  CancellationError,
  PdfRenderingError,
  StorageFullError,
  TimeoutError,
  UnreadableBookPhotoError,
} from '@/domain/errors'
import { getBookPage } from '@/rendering/book-pages'
import { getPhotoUri } from '@/storage/photo-files'

import { createFakeServices } from '../../../dev/services.fake'
import { createBookContent } from '../../../testing/books'
import { restartStore, seedCat } from '../../../testing/library'
import { renderPageImage } from '../book-page-image'
import { exportBookPdf } from '../book-pdf'
import { printPageImages } from '../book-printing'

let services
let controller
let onProgress

beforeEach(() => {
  services = createFakeServices()
  controller = new AbortController()
  onProgress = jest.fn()
})

afterEach(() => jest.useRealTimers())

async function seedPhotos(photoCount) {
  return (await seedCat(services, { photoDates: Array(photoCount).fill('2025-03-05') })).photos
}

async function exportPhotos(photos, fields = {}) {
  const content = createBookContent(photos, { isUnlocked: true, ...fields })
  const options = { signal: controller.signal, onProgress }
  return exportBookPdf(await restartStore(services), content, options)
}

function listPdfFiles() {
  return services.files
    .listFiles(services.files.cacheDirectoryUri)
    .filter(filePath => filePath.endsWith('.pdf'))
}

/** Changes the bytes of each PDF that the printer returns. */
function transformPrinterOutput(transformBytes) {
  const renderPdf = services.printer.renderPdf.bind(services.printer)
  services.printer.renderPdf = async html => {
    const uri = await renderPdf(html)
    services.files.setBytes(uri, await transformBytes(services.files.getBytes(uri)))
    return uri
  }
}

test('reports progress by page', async () => {
  await exportPhotos(await seedPhotos(5))

  expect(onProgress.mock.calls.map(([progress]) => progress)).toEqual(
    [0, 1, 2, 3].map(completedCount => ({ completedCount, totalCount: 3 }))
  )
})

test.each([
  { photoCount: 4, isUnlocked: false, expectedPageCount: 3 },
  { photoCount: 5, isUnlocked: false, expectedPageCount: 2 },
  { photoCount: 5, isUnlocked: true, expectedPageCount: 4 },
])(
  'exports $expectedPageCount pages of $photoCount photos with a closing page when isUnlocked=$isUnlocked',
  async ({ photoCount, isUnlocked, expectedPageCount }) => {
    const uri = await exportPhotos(await seedPhotos(photoCount), {
      isUnlocked,
      hasClosingPage: true,
    })

    const pdf = await PDFDocument.load(services.files.getBytes(uri))
    expect(pdf.getPageCount()).toBe(expectedPageCount)
  }
)

test('keeps the title in the PDF, and a safe form of it in the file name', async () => {
  const uri = await exportPhotos(await seedPhotos(1), { title: '../みかん: 100%' })

  const pdf = await PDFDocument.load(services.files.getBytes(uri))
  expect(pdf.getTitle()).toBe('../みかん: 100%')
  expect(decodeURIComponent(uri.split('/').at(-1))).toBe('みかん 100.pdf')
})

test('deletes the intermediate PDFs', async () => {
  await exportPhotos(await seedPhotos(1))

  expect(listPdfFiles()).toHaveLength(1)
})

test('lowers the JPEG quality until a page fits its share of the size limit', async () => {
  const { files, imageCodec } = services
  const resources = { ...(await restartStore(services)), files, imageCodec }
  const page = getBookPage(createBookContent([]), 0)
  const maxLength = (await renderPageImage(resources, page, Infinity, controller.signal)).length - 1

  const pageImage = await renderPageImage(resources, page, maxLength, controller.signal)

  expect(pageImage.length).toBeLessThanOrEqual(maxLength)
})

test('rejects blank pages', async () => {
  services.printer.maxHtmlLength = 0

  await expect(exportPhotos(await seedPhotos(1))).rejects.toThrow(PdfRenderingError)
  expect(listPdfFiles()).toEqual([])
})

test('rejects a truncated PDF', async () => {
  transformPrinterOutput(bytes => bytes.subarray(0, bytes.length * 0.9))

  await expect(exportPhotos(await seedPhotos(1))).rejects.toThrow(PdfRenderingError)
})

test('drops an extra blank page', async () => {
  transformPrinterOutput(async bytes => {
    const pdf = await PDFDocument.load(bytes)
    pdf.addPage()
    return pdf.save()
  })

  const uri = await exportPhotos(await seedPhotos(1))

  expect((await PDFDocument.load(services.files.getBytes(uri))).getPageCount()).toBe(2)
})

test('accepts a page image inside a form object', async () => {
  transformPrinterOutput(async bytes => {
    const pdf = await PDFDocument.create()
    for (const page of await pdf.embedPdf(bytes, [0, 1])) pdf.addPage().drawPage(page)
    return pdf.save()
  })

  await expect(exportPhotos(await seedPhotos(1))).resolves.toMatch(/\.pdf$/)
})

test('names a missing photo before it draws any page', async () => {
  const photos = await seedPhotos(9)
  await services.files.deleteFile(getPhotoUri(services.files, photos[8].id))

  await expect(exportPhotos(photos)).rejects.toMatchObject({ photo: photos[8] })
  expect(onProgress).not.toHaveBeenCalled()
})

test('rejects a photo that cannot be decoded', async () => {
  const photos = await seedPhotos(2)
  services.files.setBytes(getPhotoUri(services.files, photos[1].id), new Uint8Array(16))

  await expect(exportPhotos(photos)).rejects.toThrow(UnreadableBookPhotoError)
})

test('reports a printer failure on a full disk as a full disk', async () => {
  const photos = await seedPhotos(1)
  Object.assign(services.disk, { fault: 'full', freeByteCount: 0 })

  await expect(exportPhotos(photos)).rejects.toThrow(StorageFullError)
})

test('leaves no PDF when the final write fails', async () => {
  transformPrinterOutput(bytes => {
    services.disk.fault = 'shortWrite'
    return bytes
  })

  await expect(exportPhotos(await seedPhotos(1))).rejects.toThrow(StorageFullError)
  expect(listPdfFiles()).toEqual([])
})

test('stops between pages on cancellation', async () => {
  onProgress.mockImplementation(({ completedCount }) => completedCount === 1 && controller.abort())

  await expect(exportPhotos(await seedPhotos(9))).rejects.toThrow(CancellationError)
  expect(onProgress).toHaveBeenLastCalledWith({ completedCount: 1, totalCount: 4 })
})

test('stops waiting for the printer on cancellation', async () => {
  services.printer.mode = 'hang'
  const printing = printPageImages(services, [], controller.signal)

  controller.abort()

  await expect(printing).rejects.toThrow(CancellationError)
})

test('times out when the printer never settles', async () => {
  jest.useFakeTimers()
  services.printer.mode = 'hang'
  const printing = printPageImages(services, [], controller.signal)

  jest.advanceTimersByTime(60_000)

  await expect(printing).rejects.toThrow(TimeoutError)
})
