import { readdirSync } from 'node:fs'
import path from 'node:path'

/** Lists the JPEGs of `PHOTO_DIRECTORY` by name, or none when that variable is not set. */
export function listPhotoPaths(): string[] {
  const directory = process.env.PHOTO_DIRECTORY
  if (!directory) return []
  return readdirSync(directory)
    .filter(fileName => /\.jpe?g$/i.test(fileName))
    .sort()
    .map(fileName => path.resolve(directory, fileName))
}
