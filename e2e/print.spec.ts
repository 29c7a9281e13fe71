import type { Page } from '@playwright/test'

import { readAlignment } from './support/aligned-photos'
import { getButton } from './support/controls'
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

/** Spreads two fingers from 60 points apart to `scale` times that. */
async function pinchScreen(page: Page, scale: number) {
  const devTools = await page.context().newCDPSession(page)
  const getTouchPoints = (distance: number) =>
    [-1, 1].map((side, id) => ({ id, x: 195 + (side * distance) / 2, y: 380 }))
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(60),
  })
  for (let step = 1; step <= 12; step++) {
    const touchPoints = getTouchPoints(60 * (1 + ((scale - 1) * step) / 12))
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints })
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

test.beforeEach(async ({ app, page }) => {
  const alignment = CLOSE_UP_PATH ? readAlignment(CLOSE_UP_PATH) : CLOSE_UP_ALIGNMENT
  const cat = {
    name: 'Miso',
    startDate: '2026-03-01',
    photos: [{ takenAt: '2026-06-30', alignment }],
  }
  await app.setTime('2027-01-10T09:41')
  await app.seedLibrary({ cats: [cat] }, CLOSE_UP_PATH ? [CLOSE_UP_PATH] : [])
  await getButton(page, /^Miso,/).click()
  await getButton(page, /^Day 122,/).click()
})

test('shares a captioned close-up as the screen shows it', async ({ app, page }) => {
  await page.getByRole('switch', { name: 'Favorite' }).click()
  await getButton(page, 'Caption').click()
  await page.getByRole('textbox').fill('Discovered the top of the fridge, and refused to come down')
  await app.saveScreen('viewer-caption')
  await getButton(page, 'Save').click()
  await app.saveScreen('viewer')

  const print = await app.captureDownload(() => getButton(page, 'Share print').click(), 'print.jpg')

  expect(await getScreenDifference(page, print.bytes)).toBeLessThan(8)
})

test('zooms into the whole photo, and crops it', async ({ app, page }) => {
  await page.evaluate(waitUntilSettled)
  await pinchScreen(page, 3)
  await page.getByRole('slider', { name: 'Whole photo' }).waitFor()
  await app.saveScreen('viewer-zoom')
  await getButton(page, 'Close').click()
  await getButton(page, 'Crop').click()
  await page.evaluate(waitUntilSettled)
  await pinchScreen(page, 2.5)
  await app.saveScreen('viewer-crop')
  await getButton(page, 'Save').click()
  await getButton(page, 'Share print').waitFor()

  const records = Object.values(await app.readRecords()).map(json => JSON.parse(json))
  expect(records.find(record => record?.crop).crop.zoom).toBeGreaterThan(1.3)
})
