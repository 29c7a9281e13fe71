import path from 'node:path'

import { readCsvRows } from './import-files'

/** Returns the size and the eye positions, in pixels, that `eyes.csv` beside the photo gives. */
export function readEyeLabels(photoPath: string) {
  const rows = readCsvRows(path.join(path.dirname(photoPath), 'eyes.csv'))
  const row = rows.find(({ file }) => file === path.basename(photoPath))
  const eyes = ['left', 'right'].map(side => ({
    x: Number(row[`${side}_eye_x`]),
    y: Number(row[`${side}_eye_y`]),
  }))
  return { eyes, width: Number(row.width), height: Number(row.height) }
}

/** Returns the alignment for the labeled eyes of `photoPath`. */
export function readAlignment(photoPath: string) {
  const { eyes, width, height } = readEyeLabels(photoPath)
  const eyePoints = eyes.map(({ x, y }) => ({ x: x / width, y: y / height }))
  return { eyePoints, isScaleMatched: true }
}
