import type { Page } from '@playwright/test'

import { readAlignment } from './support/aligned-photos'
import { getButton, openCat, pinchOut, pressButton } from './support/controls'
import { readStoredPhotos, seedCat } from './support/library'
import { waitUntilSettled } from './support/page-scripts'
import { listPhotoPaths } from './support/photos'
import { expect, test } from './support/test'

/** The photo of a shared print, in pixels. */
const SHARED_PHOTO_SQUARE = { x: 228, y: 552, side: 1424 }
const CLOSE_UP_PATH = listPhotoPaths().find(path => path.endsWith('tabby-14.jpg'))
/** For the drawn kitten, when `PHOTO_DIRECTORY` is not set. */
const CLOSE_UP_ALIGNMENT = {
  eyePoints: [
    { x: 0.35, y: 0.45 },
    { x: 0.65, y: 0.42 },
  ],
  isScaleMatched: true,
}

/** Runs in the page. It returns the mean difference of two squares, from 0 to 255. */
async function compareSquares(squares) {
  const size = 96
  const [first, second] = await Promise.all(
    squares.map(async ({ base64, x, y, side }) => {
      const blob = new Blob([Uint8Array.fromBase64(base64)])
      const options = { resizeWidth: size, resizeHeight: size, resizeQuality: 'high' } as const
      const context = new OffscreenCanvas(size, size).getContext('2d')
      context.drawImage(await createImageBitmap(blob, x, y, side, side, options), 0, 0)
      return context.getImageData(0, 0, size, size).data.filter((_, index) => index % 4 !== 3)
    })
  )
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  )
}

/** Returns the difference between the print's photo on the screen and in `sharedBytes`. */
async function getScreenDifference(page: Page, sharedBytes: Buffer): Promise<number> {
  await page.evaluate(waitUntilSettled)
  const square = page.getByTestId('pager-page').getByTestId('photo-image').locator('..')
  const screenshot = await square.screenshot({ scale: 'css' })
  const { width } = await square.boundingBox()
  return page.evaluate(compareSquares, [
    { base64: screenshot.toString('base64'), x: 0, y: 0, side: Math.round(width) },
    { base64: sharedBytes.toString('base64'), ...SHARED_PHOTO_SQUARE },
  ])
}

/** Waits for the screen's transition, so that the fingers land on the photo. */
async function pinchPhoto(page: Page, scale: number) {
  await page.evaluate(waitUntilSettled)
  await pinchOut(page, { x: 195, y: 380 }, 60, scale)
}

test.beforeEach(async ({ app, page }) => {
  const alignment = CLOSE_UP_PATH ? readAlignment(CLOSE_UP_PATH) : CLOSE_UP_ALIGNMENT
  const photos = [{ takenAt: '2026-06-30', alignment }]
  await seedCat(app, { photos }, CLOSE_UP_PATH ? [CLOSE_UP_PATH] : [])
  await openCat(page)
  await pressButton(page, /^Day 122,/)
})

test('journey: captions a close-up, and shares it as it is shown', async ({ app, page }) => {
  await page.getByRole('switch', { name: 'Favorite' }).click()
  await pressButton(page, 'Caption')
  await page.getByRole('textbox').fill('Discovered the top of the fridge, and refused to come down')
  await app.saveScreen('viewer-caption')

  await pressButton(page, 'Save')
  await app.saveScreen('viewer')

  const print = await app.captureDownload(() => pressButton(page, 'Share print'), 'print.jpg')
  expect(await getScreenDifference(page, print.bytes)).toBeLessThan(8)
})

test('opens the whole photo on a pinch', async ({ app, page }) => {
  await pinchPhoto(page, 3)

  await expect(page.getByRole('slider', { name: 'Whole photo' })).toBeVisible()
  await app.saveScreen('viewer-zoom')
})

test('stores the zoom of a pinch as the crop', async ({ app, page }) => {
  await pressButton(page, 'Crop')
  await pinchPhoto(page, 2.5)
  await app.saveScreen('viewer-crop')

  await pressButton(page, 'Save')

  await getButton(page, 'Share print').waitFor()
  const [photo] = await readStoredPhotos(app)
  expect(photo.crop.zoom).toBeGreaterThan(1.3)
})
