import { readFileSync, writeFileSync } from 'node:fs'

import { getButton, openCat, pressButton } from './support/controls'
import {
  createSampleJpegs,
  dateAllPhotos,
  getFileHash,
  listGpsTagNames,
  pickPhotos,
  writeGalleryFile,
} from './support/import-files'
import { readStoredPhotos, seedCat } from './support/library'
import { expect, test } from './support/test'

const EXIF_DATE_TIME = '2026:04:07 10:30:00'

/** Returns the paths of `fileCount` files that have long names and hold no image. */
function writeDamagedFiles(fileCount: number): string[] {
  const filePaths = Array.from({ length: fileCount }, (_, index) =>
    test.info().outputPath(`PXL_20260409_101112345.PORTRAIT.ORIGINAL~${index}.jpg`)
  )
  for (const filePath of filePaths) writeFileSync(filePath, 'not an image')
  return filePaths
}

async function listTemporaryFiles(app) {
  return (await app.listFiles('cache')).filter(file => !file.startsWith('renditions'))
}

test('journey: reviews, dates and imports gallery photos', async ({ app, page }) => {
  test.slow()
  const dates = ['2026:06:09', '2026:04:14', '2026:04:07', '2026:04:28', '2031:01:01', null]
  const jpegs = await createSampleJpegs(app, dates.length)
  const filePaths = dates.map((date, index) =>
    writeGalleryFile(`IMG_${index}.jpg`, jpegs[index], date && `${date} 10:30:00`)
  )
  await seedCat(app)
  await openCat(page)
  await app.saveScreen('import-timeline-empty')

  await pickPhotos(app, page, filePaths.slice(0, 1))
  await pressButton(page, 'Import 1 photo')
  await pressButton(page, 'Done')
  await pressButton(page, 'Add to the journal')
  await pickPhotos(app, page, [...filePaths, ...writeDamagedFiles(40)])
  await expect(getButton(page, 'Import 3 photos')).toBeVisible()
  await expect(page.getByText('Already in the timeline')).toBeVisible()
  await app.saveScreen('import-review')

  await pressButton(page, 'Import 3 photos')
  await app.saveScreen('import-undated-confirmation')

  await pressButton(page, 'Go back')
  await dateAllPhotos(page, '2026-05-26')
  await pressButton(page, 'Import 5 photos')
  await expect(page.getByText('Couldn’t read 40 files')).toBeVisible()
  await expect(getButton(page, 'Not now')).toBeInViewport({ ratio: 1 })
  await app.saveScreen('import-result')

  await pressButton(page, 'Not now')
  await expect(getButton(page, /^Line up \d imported photos/)).toBeVisible()
  await app.saveScreen('import-timeline-prompt')
  await expect.poll(() => listTemporaryFiles(app)).toEqual([])
})

test('offers only Done when the cat has every picked photo', async ({ app, page }) => {
  const jpegs = await createSampleJpegs(app, 2)
  const filePaths = jpegs.map((jpeg, index) =>
    writeGalleryFile(`IMG_${index}.jpg`, jpeg, EXIF_DATE_TIME)
  )
  const photos = filePaths.map(path => ({ takenAt: '2026-04-07', sourceHash: getFileHash(path) }))
  await seedCat(app, { photos })
  await openCat(page)
  await pressButton(page, 'Add to the journal')

  await pickPhotos(app, page, filePaths)

  await expect(getButton(page, 'Done')).toBeVisible()
  await app.saveScreen('import-nothing-new')
})

test.describe('an imported photo that had a GPS position', () => {
  test.beforeEach(async ({ app, page }) => {
    const [jpeg] = await createSampleJpegs(app, 1)
    const filePath = writeGalleryFile('gps.jpg', jpeg, EXIF_DATE_TIME)
    expect(listGpsTagNames(readFileSync(filePath)), 'GPS tags of the source').not.toEqual([])
    await seedCat(app)
    await openCat(page)
    await pickPhotos(app, page, [filePath])
    await pressButton(page, 'Import 1 photo')
    await pressButton(page, 'Done')
  })

  test('is stored without it', async ({ app }) => {
    const [photo] = await readStoredPhotos(app)

    expect(listGpsTagNames(await app.readFile(photo.filePath))).toEqual([])
  })

  test('is shared without it', async ({ app, page }) => {
    await pressButton(page, /^Day 38,/)

    const { bytes } = await app.captureDownload(() => pressButton(page, 'Share print'))

    expect(listGpsTagNames(bytes)).toEqual([])
  })

  test('is saved to the gallery without it', async ({ app, page }) => {
    await pressButton(page, /^Day 38,/)
    await pressButton(page, 'More for this photo')

    const { bytes } = await app.captureDownload(() => pressButton(page, 'Save to gallery'))

    expect(listGpsTagNames(bytes)).toEqual([])
  })
})
