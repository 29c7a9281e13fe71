import path from 'node:path'

import { readEyeLabels } from './support/aligned-photos'
import { listPhotoPaths } from './support/photos'
import { OUTPUT_DIRECTORY } from './support/screens'
import { expect, test } from './support/test'
import { createKittenPose, getKittenEyePoints } from '../dev/kitten/kitten-pose'

const NOW = '2027-01-10T09:41'
const KITTEN_PHOTO_COUNT = 6

/** Seeds a cat, and returns its photos with their eye positions in pixels as `eyes`. */
async function seedPhotos(app, photoPaths) {
  const photoCount = photoPaths.length || KITTEN_PHOTO_COUNT
  const dates = Array.from({ length: photoCount }, (_, index) =>
    new Date(Date.UTC(2026, 3, 7 + 11 * index)).toISOString().slice(0, 10)
  )
  await app.setTime(NOW)
  const cats = [{ name: 'Miso', startDate: '2026-03-01', photos: dates }]
  const { photos } = await app.seedLibrary({ cats }, photoPaths)
  return photos.map((photo, index) => ({
    ...photo,
    eyes: photoPaths[index]
      ? readEyeLabels(photoPaths[index]).eyes
      : getKittenEyePoints(photo, createKittenPose(index, index / photoCount)),
  }))
}

async function openAlignment(page) {
  await page.getByRole('button', { name: /^Miso,/ }).click()
  await page.getByRole('button', { name: 'More for Miso' }).click()
  await page.getByRole('button', { name: /^Line up,/ }).click()
  await expect(page.getByText('Tap each eye')).toBeVisible()
}

/** Returns the page positions of the photo's eyes, once the photo has stopped moving. */
async function getEyePositions(page, photo) {
  await page.getByRole('img', { name: /^Day \d+/ }).hover()
  const box = await page
    .getByRole('img', { name: /^Day \d+/ })
    .locator('img')
    .boundingBox()
  return photo.eyes.map(({ x, y }) => ({
    x: box.x + (x / photo.width) * box.width,
    y: box.y + (y / photo.height) * box.height,
  }))
}

async function readAlignment(app, photo) {
  return JSON.parse((await app.readRecords())[`photo:${photo.id}`]).alignment
}

test('aligns every photo with three taps each, and shares their GIF', async ({ app, page }) => {
  test.slow()
  const photos = await seedPhotos(app, listPhotoPaths())
  await openAlignment(page)

  for (const [index, photo] of photos.entries()) {
    await expect(page.getByText(`${index + 1} of ${photos.length}`, { exact: true })).toBeVisible()
    const positions = await getEyePositions(page, photo)
    if (index % 2 === 1) positions.reverse()
    for (const { x, y } of positions) await page.mouse.click(x, y)
    await page.getByRole('button', { name: /^Save/ }).click()
  }

  await expect(page.getByText(`${photos.length} photos lined up`)).toBeVisible()
  for (const photo of photos) {
    const { eyePoints } = await readAlignment(app, photo)
    const [leftPoint, rightPoint] = eyePoints.sort((first, second) => first.x - second.x)
    expect(leftPoint.x).toBeCloseTo(photo.eyes[0].x / photo.width, 2)
    expect(rightPoint.y).toBeCloseTo(photo.eyes[1].y / photo.height, 2)
  }
  await page.getByRole('button', { name: 'Show as grid' }).click()
  await expect(page.getByRole('button', { name: 'Show as list' })).toBeVisible()
  await app.saveScreen('alignment-grid')

  await page.getByRole('button', { name: 'Play', exact: true }).click()
  await page.getByRole('button', { name: 'Share as a GIF' }).click()
  const makeGif = () => page.getByRole('button', { name: 'Make GIF' }).click()
  const gif = await app.captureDownload(makeGif, 'growth-aligned.gif')
  expect(gif.bytes.toString('latin1', 0, 6)).toBe('GIF89a')
})

test('guides the user from the first tap to a fine-tuned print', async ({ app, page }) => {
  const [photo] = await seedPhotos(app, listPhotoPaths().slice(14, 18))
  await openAlignment(page)
  await app.saveScreen('alignment-empty')
  const [leftEye, rightEye] = await getEyePositions(page, photo)

  await page.mouse.click(leftEye.x, leftEye.y)
  await expect(page.getByText('Now the other eye')).toBeVisible()
  await page.mouse.click(leftEye.x + 2, leftEye.y)
  await expect(page.getByText('Too close together')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Save and next' })).toBeDisabled()
  await app.saveScreen('alignment-too-close')

  await page.mouse.move(leftEye.x + 2, leftEye.y)
  await page.mouse.down()
  await page.mouse.move(rightEye.x, rightEye.y, { steps: 8 })
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'screens/alignment-dragging.png') })
  await page.mouse.up()
  await expect(page.getByText('Check the print')).toBeVisible()
  await app.saveScreen('alignment-complete')

  await page.getByRole('checkbox', { name: 'Match face size' }).click()
  await page.getByRole('button', { name: 'Rotate' }).click()
  await app.saveScreen('alignment-rotated')
})

test('offers to skip a photo whose file is missing', async ({ app, page }) => {
  const photos = await seedPhotos(app, listPhotoPaths().slice(0, 3))
  await app.deleteFile(photos[1].filePath)
  await openAlignment(page)

  await page.getByRole('button', { name: 'Skip' }).click()

  await expect(page.getByText('A photo is missing or damaged')).toBeVisible()
  await app.saveScreen('alignment-photo-missing')
})
