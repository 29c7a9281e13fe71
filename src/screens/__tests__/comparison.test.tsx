import { screen } from '@testing-library/react-native'

import { getPhotoUri } from '@/storage/photo-files'

import { createFakeServices } from '../../../dev/services.fake'
import { openCat, pressControl, renderApp } from '../../../testing/app'
import { seedCat, seedEntitlement } from '../../../testing/library'
import { decodePixels } from '../../../testing/pixels'
import { countMarkedPixels, pressAndGetSharedFile } from '../../../testing/viewer'

const PHOTO_DATES = ['2025-03-02', '2025-03-04', '2025-03-06', '2025-03-09']
/** The lower right corner of the shared image, under the later print. */
const WATERMARK_REGION = { left: 0.7, top: 0.95, right: 1, bottom: 1 }

let services

beforeEach(() => {
  services = createFakeServices()
})

async function openComparison() {
  await renderApp(services)
  await openCat()
  await pressControl('More for Miso')
  await pressControl('Then and now')
}

async function replacePhoto(printName, photoName) {
  await pressControl(printName)
  await pressControl(photoName, 'checkbox')
}

function findButton(name) {
  return screen.findByRole('button', { name })
}

test.each([0, 1])('asks for another photo when the cat has %i', async photoCount => {
  await seedCat(services, { photoDates: PHOTO_DATES.slice(0, photoCount) })
  await openComparison()

  expect(await screen.findByText('It takes two photos')).toBeOnTheScreen()
})

test('gives a long interval in years and months', async () => {
  await seedCat(services, { startDate: null, photoDates: ['2018-06-01', '2025-03-09'] })
  await openComparison()

  expect(await screen.findByText('6 years 9 months apart')).toBeOnTheScreen()
})

describe('with four photos', () => {
  let photos

  beforeEach(async () => {
    photos = (await seedCat(services, { photoDates: PHOTO_DATES })).photos
  })

  test('starts with the first and the latest photo', async () => {
    await openComparison()

    expect(await findButton('Then, Day 2, March 2, 2025')).toBeOnTheScreen()
    expect(await findButton('Now, Day 9, March 9, 2025')).toBeOnTheScreen()
  })

  test('updates the interval after a replacement', async () => {
    await openComparison()
    await replacePhoto(/^Then,/, /^Day 6,/)

    expect(await screen.findByText('3 days apart')).toBeOnTheScreen()
  })

  test('keeps the pair in date order', async () => {
    await openComparison()
    await replacePhoto(/^Now,/, /^Day 4,/)
    await findButton(/^Now, Day 4,/)
    await replacePhoto(/^Then,/, /^Day 9,/)

    expect(await findButton(/^Then, Day 4,/)).toBeOnTheScreen()
    expect(await findButton(/^Now, Day 9,/)).toBeOnTheScreen()
  })

  test('shares an image with the watermark in the free version', async () => {
    await openComparison()

    const image = await pressAndGetSharedFile(services, 'Share')

    expect(countMarkedPixels(image.bytes, WATERMARK_REGION)).toBeGreaterThan(3000)
  })

  test('shares an image without the watermark in the full version', async () => {
    await seedEntitlement(services)
    await openComparison()

    const image = await pressAndGetSharedFile(services, 'Share')

    expect(countMarkedPixels(image.bytes, WATERMARK_REGION)).toBe(0)
  })

  test.each([
    ['Story', { width: 1620, height: 2880 }],
    ['Square', { width: 1800, height: 1800 }],
  ])('shares the %s shape', async (shapeName, expectedSize) => {
    await openComparison()
    await pressControl(shapeName, 'radio')

    const image = await pressAndGetSharedFile(services, 'Share')

    expect(decodePixels(image.bytes)).toMatchObject(expectedSize)
  })

  test.each(['Story', 'Square'])('leaves a margin above the title of a %s', async shapeName => {
    await openComparison()
    await pressControl(shapeName, 'radio')

    const image = await pressAndGetSharedFile(services, 'Share')

    expect(countMarkedPixels(image.bytes, { left: 0, top: 0, right: 1, bottom: 0.07 })).toBe(0)
  })

  test('disables Share while a photo is missing', async () => {
    await services.files.deleteFile(getPhotoUri(services.files, photos[0].id))
    await openComparison()
    await screen.findByText(/^A photo is missing or damaged/)

    expect(await findButton('Share')).toBeDisabled()
  })
})
