import { Skia } from '@shopify/react-native-skia'

import { CancellationError, StorageFullError, UnreadableImageError } from '@/domain/errors'
import { getPhotoUri } from '@/storage/photo-files'

import { createFakeServices } from '../../../dev/services.fake'
import { seedCat } from '../../../testing/library'
import { createGifFile } from '../gif-file'

let services
let fonts
let photos

beforeEach(async () => {
  services = createFakeServices()
  fonts = await services.fonts.loadFonts()
  photos = (await seedCat(services, { photoDates: ['2025-03-02', '2025-03-05', '2025-03-09'] }))
    .photos
})

function createGif(content = {}, options = {}) {
  const defaults = { catName: 'Miso', dayOneDate: '2025-03-01', frameDurationMs: 1000 }
  return createGifFile(
    services,
    fonts,
    { ...defaults, photos, hasWatermark: false, ...content },
    { signal: new AbortController().signal, onProgress: jest.fn(), ...options }
  )
}

function decodeGif({ uri }) {
  const data = Skia.Data.fromBytes(services.files.getBytes(uri))
  return Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data)
}

function listExportedFiles() {
  return services.files.listFiles(`${services.files.cacheDirectoryUri}exports/`)
}

function deletePhotoFile(photo) {
  return services.files.deleteFile(getPhotoUri(services.files, photo.id))
}

test('writes one frame for each photo', async () => {
  expect(decodeGif(await createGif()).getFrameCount()).toBe(3)
})

test('is 480 px wide', async () => {
  expect(
    decodeGif(await createGif())
      .getCurrentFrame()
      .width()
  ).toBe(480)
})

test('shows each frame for frameDurationMs', async () => {
  expect(decodeGif(await createGif({ frameDurationMs: 500 })).currentFrameDuration()).toBe(500)
})

test('loops forever', async () => {
  const { uri } = await createGif()

  expect(Buffer.from(services.files.getBytes(uri)).includes('NETSCAPE2.0\x03\x01\0\0')).toBe(true)
})

test('keeps a name with path characters in one file name', async () => {
  const { uri } = await createGif({ catName: '../Señor/Fluff' })

  expect(decodeURIComponent(uri.split('/').at(-1))).toBe('Señor Fluff growing up.gif')
})

test('leaves out a photo whose file is missing', async () => {
  await deletePhotoFile(photos[0])

  const gif = await createGif()

  expect([decodeGif(gif).getFrameCount(), gif.skippedCount]).toEqual([2, 1])
})

test('logs why a photo is left out', async () => {
  await deletePhotoFile(photos[0])

  await createGif()

  expect(await services.logger.readLog()).toContain('loadGifPhoto\n  UnreadableImageError')
})

test('rejects when every file is missing', async () => {
  await Promise.all(photos.map(deletePhotoFile))

  await expect(createGif()).rejects.toThrow(UnreadableImageError)
})

test.each([2, 3])('leaves no file after cancellation at %i of 3 frames', async frameCount => {
  const controller = new AbortController()
  const onProgress = ({ completedCount }) => completedCount === frameCount && controller.abort()

  await expect(createGif({}, { signal: controller.signal, onProgress })).rejects.toThrow(
    CancellationError
  )
  expect(listExportedFiles()).toEqual([])
})

test.each(['full', 'shortWrite'])('leaves no file after the disk fault %s', async fault => {
  services.disk.fault = fault

  await expect(createGif()).rejects.toThrow(StorageFullError)
  expect(listExportedFiles()).toEqual([])
})
