import type { Page } from '@playwright/test'
import { load as loadExifTags } from 'exifreader'
import { createHash } from 'node:crypto'
import { readFileSync, writeFileSync } from 'node:fs'
import piexif from 'piexifjs'

import type { AppDriver } from './app-driver'
import { pressButton } from './controls'
import { test } from './test'

/** Splits at every comma, so only the columns before the first quoted field are reliable. */
export function readCsvRows(filePath: string): Record<string, string>[] {
  const [columnNames, ...rows] = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\r?\n/)
    .map(line => line.split(','))
  return rows.map(row => Object.fromEntries(columnNames.map((name, index) => [name, row[index]])))
}

/** Returns `count` distinct JPEGs from `PHOTO_DIRECTORY` or of the drawn kitten. Clears the app. */
export async function createSampleJpegs(app: AppDriver, count: number): Promise<Buffer[]> {
  const { photos } = await app.seedLibrary({
    cats: [{ name: 'Source', generatedPhotoCount: count }],
  })
  const jpegs = await Promise.all(photos.map(photo => app.readFile(photo.filePath)))
  await app.clearLibrary()
  return jpegs
}

/** Writes `jpeg` with a GPS position, and with `exifDateTime` unless it is null. Returns its path. */
export function writeGalleryFile(
  fileName: string,
  jpeg: Buffer,
  exifDateTime: string | null
): string {
  const exif = piexif.dump({
    Exif: exifDateTime === null ? {} : { [piexif.ExifIFD.DateTimeOriginal]: exifDateTime },
    GPS: {
      [piexif.GPSIFD.GPSLatitudeRef]: 'N',
      [piexif.GPSIFD.GPSLatitude]: [
        [51, 1],
        [28, 1],
        [40, 1],
      ],
    },
  })
  const filePath = test.info().outputPath(fileName)
  writeFileSync(filePath, piexif.insert(exif, jpeg.toString('latin1')), 'latin1')
  return filePath
}

/** Returns the `sourceHash` that an import gives this file. */
export function getFileHash(filePath: string): string {
  return createHash('md5').update(readFileSync(filePath)).digest('hex')
}

export function listGpsTagNames(bytes: Buffer): string[] {
  return Object.keys(loadExifTags(bytes)).filter(name => name.startsWith('GPS'))
}

export function pickPhotos(app: AppDriver, page: Page, filePaths: string[]) {
  return app.pickFiles(() => pressButton(page, 'Import photos'), filePaths)
}

/** Gives every undated photo of the review `date`, which is `YYYY-MM-DD`. */
export async function dateAllPhotos(page: Page, date: string) {
  await pressButton(page, 'Date them all')
  await page.getByLabel('Choose a date', { exact: true }).fill(date)
  await pressButton(page, 'Save')
}
