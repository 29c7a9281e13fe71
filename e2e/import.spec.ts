import { load as loadExifTags } from 'exifreader'
import { createHash } from 'node:crypto'
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { createSampleJpegs, readCsvRows, writeGalleryFile } from './support/import-files'
import { expect, test } from './support/test'

const NOW = '2027-01-10T09:41'
const ASSIGNED_DATE = '2026-05-26'
const SAMPLE_DIRECTORY = process.env.IMPORT_SAMPLE_DIRECTORY
const DATE_SAMPLE_DIRECTORY = process.env.DATE_SAMPLE_DIRECTORY
const MAX_IMPORT_SIZE = 2732

async function readPhotoRecords(app) {
  return Object.entries<string>(await app.readRecords())
    .filter(([key]) => key.startsWith('photo:'))
    .map(([, value]) => JSON.parse(value))
}

async function openEmptyTimeline(app, page, startDate) {
  await app.setTime(NOW)
  await app.seedLibrary({ cats: [{ name: 'Miso', startDate }] })
  await page.getByRole('button', { name: /^Miso,/ }).click()
}

function pickPhotos(app, page, buttonName, filePaths) {
  const button = page.getByRole('button', { name: buttonName, exact: true })
  return app.pickFiles(() => button.click(), filePaths)
}

async function dateAllPhotos(page) {
  await page.getByRole('button', { name: 'Date them all' }).click()
  await page.getByLabel('Choose a date', { exact: true }).fill(ASSIGNED_DATE)
  await page.getByRole('button', { name: 'Save' }).click()
}

/** The sample files span a decade, so the review questions the oldest. */
async function keepEarlyDates(page) {
  await expect(page.getByRole('button', { name: /^Import \d+ photo/ })).toBeVisible()
  await page.getByRole('button', { name: 'Keep the dates' }).click()
}

function listGpsTagNames(bytes: Buffer) {
  return Object.keys(loadExifTags(bytes)).filter(name => name.startsWith('GPS'))
}

/** `row` is from expected.csv. A photo without a date expects `ASSIGNED_DATE`. */
function getExpectedFields(row) {
  const isTransposed = Number(row.orientation) >= 5
  const [width, height] = isTransposed ? [row.height, row.width] : [row.width, row.height]
  const scale = Math.min(1, MAX_IMPORT_SIZE / Math.max(width, height))
  const [date, time] = row.DateTimeOriginal.split(' ')
  const takenAtPrefix = /^[1-9]/.test(date)
    ? `${date.replaceAll(':', '-')}T${time}.000${row.OffsetTimeOriginal}`
    : ASSIGNED_DATE
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
    takenAt: expect.stringContaining(takenAtPrefix),
  }
}

test('reviews, dates and imports gallery photos', async ({ app, page }) => {
  test.slow()
  const dates = ['2026:06:09', '2026:04:14', '2026:04:07', '2026:04:28', '2031:01:01', null]
  const jpegs = await createSampleJpegs(app, dates.length)
  const filePaths = dates.map((date, index) =>
    writeGalleryFile(`IMG_${index}.jpg`, jpegs[index], date && `${date} 10:30:00`)
  )
  const damagedPaths = Array.from({ length: 40 }, (_, index) =>
    test.info().outputPath(`PXL_20260409_101112345.PORTRAIT.ORIGINAL~${index}.jpg`)
  )
  for (const damagedPath of damagedPaths) writeFileSync(damagedPath, 'not an image')
  await openEmptyTimeline(app, page, '2026-03-01')
  await app.saveScreen('import-timeline-empty')
  await pickPhotos(app, page, 'Import photos', filePaths.slice(0, 1))
  await page.getByRole('button', { name: 'Import 1 photo' }).click()
  await page.getByRole('button', { name: 'Done' }).click()

  await page.getByRole('button', { name: 'Add to the journal' }).click()
  await pickPhotos(app, page, 'Import photos', [...filePaths, ...damagedPaths])
  await expect(page.getByRole('button', { name: 'Import 3 photos' })).toBeVisible()
  await expect(page.getByText('Already in the timeline')).toBeVisible()
  await app.saveScreen('import-review')
  await page.getByRole('button', { name: 'Import 3 photos' }).click()
  await app.saveScreen('import-undated-confirmation')
  await page.getByRole('button', { name: 'Go back' }).click()
  await dateAllPhotos(page)
  await page.getByRole('button', { name: 'Import 5 photos' }).click()
  await expect(page.getByText('Couldn’t read 40 files')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Not now' })).toBeInViewport({ ratio: 1 })
  await app.saveScreen('import-result')
  await page.getByRole('button', { name: 'Not now' }).click()

  await expect(page.getByRole('button', { name: /^Line up \d imported photos/ })).toBeVisible()
  await app.saveScreen('import-timeline-prompt')
  await expect
    .poll(async () => (await app.listFiles('cache')).filter(file => !file.startsWith('renditions')))
    .toEqual([])

  await page.getByRole('button', { name: 'Add to the journal' }).click()
  await pickPhotos(app, page, 'Import photos', filePaths.slice(0, 2))
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible()
  await app.saveScreen('import-nothing-new')
})

test('stores and exports no GPS tag', async ({ app, page }) => {
  const [jpeg] = await createSampleJpegs(app, 1)
  const filePaths = SAMPLE_DIRECTORY
    ? readCsvRows(path.join(SAMPLE_DIRECTORY, 'expected.csv'))
        .filter(row => row.has_gps === 'yes')
        .map(row => path.join(SAMPLE_DIRECTORY, row.file))
    : [writeGalleryFile('gps.jpg', jpeg, '2026:04:07 10:30:00')]
  for (const filePath of filePaths) expect(listGpsTagNames(readFileSync(filePath))).not.toEqual([])
  await openEmptyTimeline(app, page, null)
  await pickPhotos(app, page, 'Import photos', filePaths)
  if (SAMPLE_DIRECTORY) await keepEarlyDates(page)
  await page.getByRole('button', { name: /^Import \d+ photo/ }).click()
  await page.getByRole('button', { name: 'Done' }).click()

  const photos = await readPhotoRecords(app)
  expect(photos).toHaveLength(filePaths.length)
  for (const photo of photos)
    expect(listGpsTagNames(await app.readFile(photo.filePath))).toEqual([])

  await page.getByRole('button', { name: /^Day / }).first().click()
  for (const name of ['Share print', 'Save to gallery']) {
    if (name === 'Save to gallery') await page.getByLabel('More for this photo').click()
    const { bytes } = await app.captureDownload(() => page.getByRole('button', { name }).click())
    expect(listGpsTagNames(bytes), name).toEqual([])
  }
})

if (SAMPLE_DIRECTORY) {
  test('imports the sample files as expected.csv describes them', async ({ app, page }) => {
    const rows = readCsvRows(path.join(SAMPLE_DIRECTORY, 'expected.csv'))
    const readableRows = rows.filter(row => !row.file.endsWith('.heic'))
    const getPath = row => path.join(SAMPLE_DIRECTORY, row.file)
    await openEmptyTimeline(app, page, null)
    await pickPhotos(app, page, 'Import photos', rows.map(getPath))
    await keepEarlyDates(page)
    await dateAllPhotos(page)
    await page.getByRole('button', { name: `Import ${readableRows.length} photos` }).click()
    await expect(page.getByText('Couldn’t read 1 file')).toBeVisible({
      timeout: 120_000,
    })

    const photos = await readPhotoRecords(app)
    expect(photos).toHaveLength(readableRows.length)
    for (const row of readableRows) {
      const sourceHash = createHash('md5')
        .update(readFileSync(getPath(row)))
        .digest('hex')
      const photo = photos.find(candidate => candidate.sourceHash === sourceHash)
      const storedTags = loadExifTags(await app.readFile(photo.filePath), { expanded: true })
      expect(photo, row.file).toMatchObject(getExpectedFields(row))
      expect(storedTags.exif, row.file).toBeUndefined()
      expect(storedTags.xmp, row.file).toBeUndefined()
    }
  })
}

if (DATE_SAMPLE_DIRECTORY) {
  test('finds the dates of the date samples', async ({ app, page }) => {
    const filePaths = readdirSync(DATE_SAMPLE_DIRECTORY).map(name =>
      path.join(DATE_SAMPLE_DIRECTORY, name)
    )
    await openEmptyTimeline(app, page, '2026-03-01')
    await pickPhotos(app, page, 'Import photos', filePaths)
    await expect(page.getByRole('button', { name: 'Import 7 photos' })).toBeVisible()
    await expect(page.getByText('Really January 1, 2000?')).toBeVisible()
    await expect(page.getByText(/^Suggested from/)).toHaveCount(3)
    await app.saveScreen('import-suggested-dates')
    await page.getByRole('checkbox', { name: 'Include unset-clock.jpg' }).click()
    await app.saveScreen('import-left-out')
    await page.getByRole('button', { name: 'Import 7 photos' }).click()
    await page.getByRole('button', { name: 'Done' }).click()

    const takenAts = (await readPhotoRecords(app)).map(photo => photo.takenAt).sort()
    expect(takenAts).toEqual(
      [
        '2026-04-12',
        '2026-05-20T21:25',
        '2026-06-01',
        '2026-06-10',
        '2026-06-20',
        '2026-07-01',
        '2026-07-05T00:10',
      ].map(prefix => expect.stringContaining(prefix))
    )
  })
}
