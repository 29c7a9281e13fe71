import { readAlignment } from './support/aligned-photos'
import { getButton } from './support/controls'
import { listPhotoPaths } from './support/photos'
import { expect, test } from './support/test'

const PHOTO_COUNT = 12
const LONGEST_NAME = 'Sir Whiskers Montgomery Fluffington XVII'

async function openPlayback(page) {
  await page.getByRole('button', { name: /^(Miso|Sir Whiskers.*),/ }).click()
  await getButton(page, 'Play').click()
}

/** Seeds one photo every 25 days from Day 38, aligned when `PHOTO_DIRECTORY` is set. */
async function seedGrowth(app) {
  const photoPaths = listPhotoPaths().slice(-PHOTO_COUNT)
  const photos = Array.from({ length: PHOTO_COUNT }, (_, index) => ({
    takenAt: new Date(Date.UTC(2026, 3, 7 + index * 25, 12)).toISOString(),
    alignment: photoPaths[index] ? readAlignment(photoPaths[index]) : null,
  }))
  await app.seedLibrary({ cats: [{ name: 'Miso', startDate: '2026-03-01', photos }] }, photoPaths)
}

async function openGifSheet(page) {
  await openPlayback(page)
  await getButton(page, 'Share as a video').click()
  await getButton(page, 'GIF').click()
}

async function movePointerAlongSlider(page, fraction) {
  const { x, y, width, height } = await page.getByTestId('playback-slider').boundingBox()
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 10 })
}

test.beforeEach(({ app }) => app.setTime('2027-01-10T09:41'))

test('plays to the end, then shows the photo that a drag selects', async ({ app, page }) => {
  await seedGrowth(app)
  await openPlayback(page)
  await page.getByRole('radio', { name: '0.5 s' }).click()
  await getButton(page, 'Play again').waitFor({ timeout: 90_000 })
  await expect(page.getByRole('img', { name: /^Day 313,/ })).toBeVisible()
  await app.saveScreen('playback-ended')

  await getButton(page, 'Turn loop on').click()
  await movePointerAlongSlider(page, 0.95)
  await page.mouse.down()
  await movePointerAlongSlider(page, 0.46)
  await expect(page.getByRole('img', { name: /^Day 163,/ })).toBeVisible()
  await app.saveScreen('playback-scrubbing')
  await page.mouse.up()
})

test('shares the growth as an animated GIF', async ({ app, page }) => {
  await seedGrowth(app)
  await openGifSheet(page)
  await app.saveScreen('playback-gif-sheet')

  const gif = await app.captureDownload(() => getButton(page, 'Make GIF').click(), 'growth.gif')

  const frameCount = await page.evaluate(async base64 => {
    const decoder = new ImageDecoder({ data: Uint8Array.fromBase64(base64), type: 'image/gif' })
    await decoder.tracks.ready
    return decoder.tracks.selectedTrack.frameCount
  }, gif.bytes.toString('base64'))
  expect([gif.fileName, frameCount]).toEqual(['Miso growing up.gif', PHOTO_COUNT])
})

test('cancels a GIF of 120 frames without leaving a file', async ({ app, page }) => {
  await app.seedLibrary({ cats: [{ name: LONGEST_NAME, generatedPhotoCount: 1000 }] })
  await openGifSheet(page)
  await expect(page.getByText(/120 of your 1,000 photos/)).toBeVisible()
  await app.saveScreen('playback-gif-limit')

  await getButton(page, 'Make GIF').click()
  await expect(page.getByText(/of 120 frames/)).toBeVisible()
  await getButton(page, 'Cancel').click()

  await expect(getButton(page, 'GIF')).toBeEnabled()
  expect((await app.listFiles('cache')).filter(name => name.endsWith('.gif'))).toEqual([])
})

test('plays a single photo whose file is missing', async ({ app, page }) => {
  const { photos } = await app.seedLibrary({ cats: [{ name: 'Miso', photos: ['2026-04-07'] }] })
  await app.deleteFile(photos[0].filePath)
  // The restart ends any rendition build that read the file before its deletion.
  await app.reload()
  await page.evaluate(() => {
    const { files } = window.purrlapse.standIns
    return files.deleteDirectory(`${files.cacheDirectoryUri}renditions/`)
  })
  await app.reload()
  await openPlayback(page)

  await expect(getButton(page, 'Play again')).toBeVisible()
  await app.saveScreen('playback-missing-photo')
})
