import { readFileSync } from 'node:fs'
import path from 'node:path'

import { readEyeLabels } from './support/aligned-photos'
import { openCat, pressButton } from './support/controls'
import { pickPhotos, readCsvRows, writeGalleryFile } from './support/import-files'
import { readStoredPhotos, seedCat } from './support/library'
import { listPhotoPaths } from './support/photos'
import { expect, test } from './support/test'
import { getMedian } from '../bench/support/rows'

const EXPECTED_ROWS = readCsvRows(path.join(__dirname, '../training/expected.csv'))
const ALIGNMENT_TIMEOUT_MS = 180_000

function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y)
}

/** Returns both eyes' mean error, as a fraction of the labelled eye distance. */
function getError(eyes, photoPath) {
  const [leftLabel, rightLabel] = readEyeLabels(photoPath).eyes
  const meanError = (getDistance(eyes[0], leftLabel) + getDistance(eyes[1], rightLabel)) / 2
  return meanError / getDistance(leftLabel, rightLabel)
}

function getReferenceEyes(photoPath) {
  const row = EXPECTED_ROWS.find(({ file }) => file === path.basename(photoPath))
  return ['left', 'right'].map(side => ({ x: +row[`${side}_eye_x`], y: +row[`${side}_eye_y`] }))
}

/** Returns the stored eye points in pixels, oldest photo first. */
async function readStoredEyes(app) {
  return (await readStoredPhotos(app)).map(({ alignment, width, height }) =>
    alignment.eyePoints.map(({ x, y }) => ({ x: x * width, y: y * height }))
  )
}

test('aligns imported photos with no tap, as accurately as the reference', async ({
  app,
  page,
}) => {
  const photoPaths = listPhotoPaths()
  test.skip(photoPaths.length === 0, 'PHOTO_DIRECTORY is not set')
  test.slow()
  const filePaths = photoPaths.map((photoPath, index) => {
    const date = new Date(Date.UTC(2026, 3, 7 + 11 * index)).toISOString().slice(0, 10)
    const exifDateTime = `${date.replaceAll('-', ':')} 10:30:00`
    return writeGalleryFile(path.basename(photoPath), readFileSync(photoPath), exifDateTime)
  })
  await seedCat(app)
  await openCat(page)

  await pickPhotos(app, page, filePaths)
  await pressButton(page, `Import ${filePaths.length} photos`)

  await page.getByRole('heading', { name: 'Lined up' }).waitFor({ timeout: ALIGNMENT_TIMEOUT_MS })
  const storedEyes = await readStoredEyes(app)
  const errors = photoPaths.map((photoPath, index) => getError(storedEyes[index], photoPath))
  const referenceErrors = photoPaths.map(photoPath =>
    getError(getReferenceEyes(photoPath), photoPath)
  )
  const medians = [errors, referenceErrors].map(getMedian)
  test.info().annotations.push({ type: 'median error, reference', description: medians.join(', ') })
  expect(Math.abs(medians[0] - medians[1])).toBeLessThanOrEqual(0.01)
})
