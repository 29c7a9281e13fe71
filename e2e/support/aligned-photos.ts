import path from 'node:path'

import { readCsvRows } from './import-files'

/** Returns the alignment that `eyes.csv`, in the photo's directory, gives for `photoPath`. */
export function readAlignment(photoPath: string) {
  const rows = readCsvRows(path.join(path.dirname(photoPath), 'eyes.csv'))
  const row = rows.find(({ file }) => file === path.basename(photoPath))
  const eyePoints = ['left', 'right'].map(side => ({
    x: Number(row[`${side}_eye_x`]) / Number(row.width),
    y: Number(row[`${side}_eye_y`]) / Number(row.height),
  }))
  return { eyePoints, isScaleMatched: true }
}
