import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia'
import { screen, waitFor } from '@testing-library/react-native'

import { getPhotoUri } from '@/storage/photo-files'
import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import { openCat, pressControl, renderApp } from '../../../testing/app'
import { createPhoto, seedCat, seedEntitlement } from '../../../testing/library'

let services
let photos

beforeEach(async () => {
  services = createFakeServices()
  const photoDates = ['2025-03-02', '2025-03-05', '2025-03-09']
  photos = (await seedCat(services, { photoDates })).photos
})

async function openGifSheet() {
  await renderApp(services)
  await openCat()
  await pressControl('Play')
  await pressControl('Share as a video')
  await pressControl('GIF')
}

async function shareGif() {
  const { sharedFiles } = services.sharing
  const expectedCount = sharedFiles.length + 1
  await openGifSheet()
  await pressControl('Make GIF')
  await waitFor(() => expect(sharedFiles).toHaveLength(expectedCount))
  return sharedFiles.at(-1)
}

function listGifFiles() {
  const { files } = services
  return files.listFiles(files.cacheDirectoryUri).filter(path => path.endsWith('.gif'))
}

/** The seeded photos are solid colors, so only a watermark gives their corner any contrast. */
function hasMarkedCorner({ bytes }) {
  const frame = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }
  const pixels = frame.readPixels(320, 400, { width: 100, height: 20, ...format })
  const greenValues = pixels.filter((_, index) => index % 4 === 1)
  return Math.max(...greenValues) - Math.min(...greenValues) > 32
}

test('shares a file named for the cat', async () => {
  expect(await shareGif()).toMatchObject({
    fileName: 'Miso growing up.gif',
    mimeType: 'image/gif',
  })
})

test('carries the watermark until unlocked', async () => {
  const freeGif = await shareGif()
  screen.unmount()
  await seedEntitlement(services)
  const fullGif = await shareGif()

  expect([freeGif, fullGif].map(hasMarkedCorner)).toEqual([true, false])
})

test('says beforehand that it takes 120 of more photos', async () => {
  const addedPhotos = Array.from({ length: 118 }, () => createPhoto({ catId: photos[0].catId }))
  await writeRecords(services.records, { photos: addedPhotos })

  await openGifSheet()

  expect(await screen.findByText(/120 of your 121 photos/)).toBeOnTheScreen()
})

test('reports the photos that it left out', async () => {
  await services.files.deleteFile(getPhotoUri(services.files, photos[0].id))

  await shareGif()

  expect(await screen.findByText('The GIF leaves out 1 missing photo')).toBeOnTheScreen()
})

test('reports a full disk', async () => {
  await openGifSheet()
  services.disk.fault = 'full'

  await pressControl('Make GIF')

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen()
})

describe('while the GIF is made', () => {
  let resumeReads

  beforeEach(async () => {
    await openGifSheet()
    const readBytes = services.files.readBytes.bind(services.files)
    const resumed = new Promise(resolve => (resumeReads = resolve))
    services.files.readBytes = uri => resumed.then(() => readBytes(uri))
    await pressControl('Make GIF')
  })

  test('counts its frames', async () => {
    expect(await screen.findByText('0 of 3 frames')).toBeOnTheScreen()
  })

  test('Cancel returns to the video screen without a file', async () => {
    await screen.findByText(/of 3 frames/)

    await pressControl('Cancel')
    resumeReads()

    expect(await screen.findByRole('button', { name: 'GIF', disabled: false })).toBeOnTheScreen()
    await waitFor(() => expect(listGifFiles()).toEqual([]))
  })
})
