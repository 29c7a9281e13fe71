// The real screens over the native adapters. Only the libraries beneath them are mocked.
import { PDFDocument } from '@cantoo/pdf-lib'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { Image } from 'expo-image'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { Asset } from 'expo-media-library'
import { printAsync, printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

import { writeRecords } from '@/storage/records'

import { disk, File, resetDisk, writeCacheFile, writeFile } from './file-system-mock'
import { diskCacheUris, imageMethods } from './image-mock'
import { addPaidPurchase, resetStore, store } from './store-mock'
import { createSolidFrame } from '../../../../dev/camera.fake'
import { ANDROID_MAX_HTML_LENGTH, convertHtmlToPdf } from '../../../../dev/html-to-pdf'
import { createFakeServices } from '../../../../dev/services.fake'
import { openCat, pressControl, renderApp, waitUntilSheetCloses } from '../../../../testing/app'
import { createArchive, startFullLibrary } from '../../../../testing/backup'
import { createBook, readStoredRecords, seedCat } from '../../../../testing/library'
import { decodePixels } from '../../../../testing/pixels'
import { chooseViewerMenuItem, openViewer } from '../../../../testing/viewer'
import { createBilling } from '../billing'
import { camera } from '../camera'
import { createDocumentPicker } from '../document-picker'
import { createFileStorage } from '../files'
import { gallery } from '../gallery'
import { createImageProcessor } from '../images'
import { photoPicker } from '../photo-picker'
import { printer } from '../printer'
import { recordStorage } from '../records'
import { createSharing } from '../sharing'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock('expo-camera', () => jest.requireActual('./camera-mock'))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-file-system', () => jest.requireActual('./file-system-mock'))
jest.mock('expo-iap', () => jest.requireActual('./store-mock'))
jest.mock('expo-image-manipulator', () => jest.requireActual('./image-mock'))
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: async isWriteOnly => ({ granted: isWriteOnly }),
}))
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

Object.assign(Image, imageMethods)

let services

beforeEach(async () => {
  jest.clearAllMocks()
  resetDisk()
  resetStore()
  diskCacheUris.clear()
  await AsyncStorage.clear()
  const fakeServices = createFakeServices()
  services = {
    ...fakeServices,
    billing: createBilling(fakeServices.logger),
    camera,
    documentPicker: createDocumentPicker(fakeServices.logger),
    files: { ...createFileStorage(), setBytes: writeFile },
    gallery,
    images: createImageProcessor(),
    photoPicker,
    printer,
    records: recordStorage,
    sharing: createSharing(),
  }
})

const readBytes = uri => new File(uri).bytes()

async function openEmptyTimeline() {
  await seedCat(services)
  await renderApp(services)
  await openCat()
}

async function openSettings() {
  await renderApp(services)
  await pressControl('Settings')
}

async function waitForStoredImage() {
  await waitFor(async () => expect((await readStoredRecords(services)).photos).toHaveLength(1))
  const [{ filePath }] = (await readStoredRecords(services)).photos
  return decodePixels(await readBytes(services.files.documentDirectoryUri + filePath))
}

async function waitForCall(libraryFunction) {
  await waitFor(() => expect(libraryFunction).toHaveBeenCalled(), { timeout: 50_000 })
  return libraryFunction.mock.lastCall
}

async function importPhoto() {
  const uri = writeCacheFile('ImagePicker', 'jpeg', createSolidFrame(0).bytes)
  const exif = { DateTimeOriginal: '2025:03:04 10:00:00' }
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri, exif }] })
  await openEmptyTimeline()
  await pressControl('Import photos')
  await pressControl(/^(Add|Import) 1 photo/)
  await waitForStoredImage()
}

test('a capture stores the center square and shows its print', async () => {
  await openEmptyTimeline()
  await pressControl('Open the camera')
  await pressControl('Take photo')

  expect(await waitForStoredImage()).toMatchObject({ width: 96, height: 96 })
  expect(await screen.findByRole('button', { name: /^Day 10,/ })).toBeOnTheScreen()
})

test('switching cameras captures from the other camera', async () => {
  await openEmptyTimeline()
  await pressControl('Open the camera')
  await screen.findByRole('button', { name: 'Take photo', disabled: false })
  await pressControl('Switch camera')
  await pressControl('Take photo')

  expect(await waitForStoredImage()).toMatchObject({ width: 48, height: 48 })
})

test('an import is dated by its EXIF', async () => {
  await importPhoto()

  expect((await readStoredRecords(services)).photos[0].takenAt).toMatch(/^2025-03-04T10:00/)
})

test('an import leaves no original in the disk cache of the image library', async () => {
  await importPhoto()

  await waitFor(() => expect(diskCacheUris).toEqual(new Set()))
})

test('saving to the gallery hands over a JPEG file', async () => {
  Asset.create.mockImplementation(async uri => decodePixels(await readBytes(uri)))
  await seedCat(services, { photoDates: ['2025-03-04'] })
  await openViewer(services, 'Day 4')
  await chooseViewerMenuItem('Save to gallery')

  expect(await screen.findByText('Saved to your gallery')).toBeOnTheScreen()
  expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\.jpg$/))
})

test('a shared print is a JPEG that outlives the share sheet', async () => {
  await seedCat(services, { photoDates: ['2025-03-04'] })
  await openViewer(services, 'Day 4')
  await pressControl('Share print')
  const [uri, options] = await waitForCall(shareAsync)

  expect(options).toEqual({ mimeType: 'image/jpeg' })
  expect(decodePixels(await readBytes(uri)).width).toBeGreaterThanOrEqual(1600)
})

test('printing a book opens the dialog with its PDF', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeCacheFile('Print', 'pdf', await convertHtmlToPdf(html, ANDROID_MAX_HTML_LENGTH)),
  }))
  const { photos } = await seedCat(services, { photoDates: ['2025-03-04'] })
  await writeRecords(services.records, { books: [createBook(photos)] })
  await renderApp(services)
  await openCat()
  await pressControl('Books', 'tab')
  await pressControl(/^Tiny days/)
  await pressControl('Print')
  const [{ uri }] = await waitForCall(printAsync)

  expect((await PDFDocument.load(await readBytes(uri))).getPageCount()).toBeGreaterThanOrEqual(2)
})

test('a backup from a document provider restores its photos', async () => {
  const uri = 'content://downloads/document/1'
  const bytes = await createArchive((await startFullLibrary()).context)
  disk.files.set(uri, [...bytes])
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, size: bytes.length }] })
  await renderApp(services)
  await pressControl('Restore from a backup')
  await pressControl('Restore')

  await waitFor(async () => expect((await readStoredRecords(services)).photos).toHaveLength(3))
})

test('copying a 2 GB backup shows its progress, and Cancel ends the wait', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'content://drive/1', size: 2e9 }] })
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(({ uri }) => {
    disk.files.set(uri, { length: 5e8 })
    return new Promise(() => undefined)
  })
  await renderApp(services)
  await pressControl('Restore from a backup')
  await screen.findByText('500 of 2,000 megabytes')

  await pressControl('Cancel')
  await waitUntilSheetCloses()

  expect(screen.getByRole('button', { name: 'Restore from a backup' })).toBeEnabled()
})

test('a purchase is stored and acknowledged', async () => {
  await openSettings()
  await pressControl('Unlock full version')
  await pressControl('Unlock for 4,99 €')

  await waitFor(() => expect(store.purchases).toMatchObject([{ isAcknowledgedAndroid: true }]))
  expect((await readStoredRecords(services)).entitlement).toMatchObject({ unlocked: true })
})

test('a product that the store does not list reads as unreachable', async () => {
  store.displayPrice = ''
  await openSettings()
  await pressControl('Unlock full version')

  expect(await screen.findByText(/^Can.t reach the store/)).toBeOnTheScreen()
})

test('restoring a purchase unlocks', async () => {
  await openSettings()
  addPaidPurchase()
  await pressControl('Restore purchase')

  await waitFor(async () =>
    expect((await readStoredRecords(services)).entitlement).toMatchObject({ unlocked: true })
  )
})
