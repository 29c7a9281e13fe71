import { readFileSync, writeFileSync } from 'node:fs'
import piexif from 'piexifjs'

import type { AppDriver } from './app-driver'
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
