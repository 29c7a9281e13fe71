import { load as loadExifTags } from 'exifreader'
import { readdirSync } from 'node:fs'
import path from 'node:path'

import { getButton, openCat, pressButton } from './support/controls'
import {
  dateAllPhotos,
  getFileHash,
  listGpsTagNames,
  pickPhotos,
  readCsvRows,
} from './support/import-files'
import { readStoredPhotos, seedCat } from './support/library'
import { expect, test } from './support/test'

const ASSIGNED_DATE = '2026-05-26'
const SAMPLE_DIRECTORY = process.env.IMPORT_SAMPLE_DIRECTORY
const DATE_SAMPLE_DIRECTORY = process.env.DATE_SAMPLE_DIRECTORY
const MAX_IMPORT_SIZE = 2732

function getSamplePath(row) {
  return path.join(SAMPLE_DIRECTORY, row.file)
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

test('imports each file as expected.csv describes it, without metadata', async ({ app, page }) => {
  test.skip(!SAMPLE_DIRECTORY, 'IMPORT_SAMPLE_DIRECTORY is not set')
  const rows = readCsvRows(path.join(SAMPLE_DIRECTORY, 'expected.csv'))
  const readableRows = rows.filter(row => !row.file.endsWith('.heic'))
  await seedCat(app, { startDate: null })
  await openCat(page)
  await pickPhotos(app, page, rows.map(getSamplePath))
  await getButton(page, /^Import \d+ photo/).waitFor()
  // The sample files span a decade, so the review questions the oldest.
  await pressButton(page, 'Keep the dates')
  await dateAllPhotos(page, ASSIGNED_DATE)

  await pressButton(page, `Import ${readableRows.length} photos`)

  await expect(page.getByText('Couldn’t read 1 file')).toBeVisible({ timeout: 120_000 })
  const photos = await readStoredPhotos(app)
  expect(photos).toHaveLength(readableRows.length)
  for (const row of readableRows) {
    const sourceHash = getFileHash(getSamplePath(row))
    const photo = photos.find(candidate => candidate.sourceHash === sourceHash)
    const storedBytes = await app.readFile(photo.filePath)
    const storedTags = loadExifTags(storedBytes, { expanded: true })
    expect(photo, row.file).toMatchObject(getExpectedFields(row))
    expect(storedTags.exif, row.file).toBeUndefined()
    expect(storedTags.xmp, row.file).toBeUndefined()
    expect(listGpsTagNames(storedBytes), row.file).toEqual([])
  }
})

test.describe('the date samples', () => {
  test.skip(!DATE_SAMPLE_DIRECTORY, 'DATE_SAMPLE_DIRECTORY is not set')

  test.beforeEach(async ({ app, page }) => {
    const filePaths = readdirSync(DATE_SAMPLE_DIRECTORY).map(fileName =>
      path.join(DATE_SAMPLE_DIRECTORY, fileName)
    )
    await seedCat(app)
    await openCat(page)
    await pickPhotos(app, page, filePaths)
    await getButton(page, 'Import 7 photos').waitFor()
  })

  test('have their uncertain dates marked in the review', async ({ app, page }) => {
    await expect(page.getByText('Really January 1, 2000?')).toBeVisible()
    await expect(page.getByText(/^Suggested from/)).toHaveCount(3)
    await app.saveScreen('import-suggested-dates')
  })

  test('are stored with their dates, except the one that is left out', async ({ app, page }) => {
    await page.getByRole('checkbox', { name: 'Include unset-clock.jpg' }).click()
    await app.saveScreen('import-left-out')

    await pressButton(page, 'Import 7 photos')
    await pressButton(page, 'Done')

    expect((await readStoredPhotos(app)).map(photo => photo.takenAt)).toEqual(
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
})
