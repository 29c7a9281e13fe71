import { getButton, openCat, pressButton } from './support/controls'
import { createGrowthPhotos, LONGEST_NAME, seedCat } from './support/library'
import { listPhotoPaths } from './support/photos'
import { expect, test } from './support/test'

const PHOTO_COUNT = 12

/** Seeds one photo every 25 days from Day 38. */
function seedGrowth(app) {
  const photoPaths = listPhotoPaths().slice(-PHOTO_COUNT)
  return seedCat(app, { photos: createGrowthPhotos(PHOTO_COUNT, 25, photoPaths) }, photoPaths)
}

async function openPlayback(page, catName = 'Miso') {
  await openCat(page, catName)
  await pressButton(page, 'Play')
}

async function openGifSheet(page, catName = 'Miso') {
  await openPlayback(page, catName)
  await pressButton(page, 'Share as a video')
  await pressButton(page, 'GIF')
}

async function movePointerAlongSlider(page, fraction) {
  const { x, y, width, height } = await page.getByTestId('playback-slider').boundingBox()
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 10 })
}

/** Decodes the GIF with the browser's decoder, which shares no code with the app. */
function countGifFrames(page, bytes) {
  return page.evaluate(async base64 => {
    const decoder = new ImageDecoder({ data: Uint8Array.fromBase64(base64), type: 'image/gif' })
    await decoder.tracks.ready
    return decoder.tracks.selectedTrack.frameCount
  }, bytes.toString('base64'))
}

async function deletePhotoFiles(app, page, photo) {
  await app.deleteFile(photo.filePath)
  // The restart ends any rendition build that read the file before its deletion.
  await app.reload()
  await page.evaluate(() => {
    const { files } = window.purrlapse.standIns
    return files.deleteDirectory(`${files.cacheDirectoryUri}renditions/`)
  })
  await app.reload()
}

test('journey: plays to the end, and drags back to a photo', async ({ app, page }) => {
  await seedGrowth(app)
  await openPlayback(page)
  await page.getByRole('radio', { name: '0.5 s' }).click()
  await getButton(page, 'Play again').waitFor({ timeout: 90_000 })
  await expect(page.getByRole('img', { name: /^Day 313,/ })).toBeVisible()
  await app.saveScreen('playback-ended')

  await pressButton(page, 'Turn loop on')
  await movePointerAlongSlider(page, 0.95)
  await page.mouse.down()
  await movePointerAlongSlider(page, 0.46)
  await expect(page.getByRole('img', { name: /^Day 163,/ })).toBeVisible()
  await app.saveScreen('playback-scrubbing')
})

test('plays a single photo whose file is missing', async ({ app, page }) => {
  const { photos } = await seedCat(app, { photos: ['2026-04-07'] })
  await deletePhotoFiles(app, page, photos[0])

  await openPlayback(page)

  await expect(getButton(page, 'Play again')).toBeVisible()
  await app.saveScreen('playback-missing-photo')
})

test('shares a GIF with a frame for each photo', async ({ app, page }) => {
  await seedGrowth(app)
  await openGifSheet(page)
  await app.saveScreen('playback-gif-sheet')

  const gif = await app.captureDownload(() => pressButton(page, 'Make GIF'), 'growth.gif')

  expect(await countGifFrames(page, gif.bytes)).toBe(PHOTO_COUNT)
})

test('says that a GIF takes 120 of 1,000 photos', async ({ app, page }) => {
  await seedCat(app, { name: LONGEST_NAME, startDate: null, generatedPhotoCount: 1000 })

  await openGifSheet(page, LONGEST_NAME)

  await expect(page.getByText(/120 of your 1,000 photos/)).toBeVisible()
  await app.saveScreen('playback-gif-limit')
})
