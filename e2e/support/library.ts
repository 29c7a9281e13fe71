import { readAlignment } from './aligned-photos'
import type { AppDriver } from './app-driver'
import type { CatSeed, LibrarySeed } from '../../dev/browser/seed-library'

/** Day 316 of `MISO`. */
const NOW = '2027-01-10T09:41'
export const MISO = { name: 'Miso', startDate: '2026-03-01' }
/** Has the 40 characters that a cat's name can have. */
export const LONGEST_NAME = 'Sir Wolfgang Wellington Whiskerworth III'
/** Days 38, 45, 101, 290 and 314. */
export const FIVE_DATES = ['2026-04-07', '2026-04-14', '2026-06-09', '2026-12-15', '2027-01-08']
/** From Day 38 to Day 314. */
export const TWELVE_DATES = [
  ...['2026-04-07', '2026-04-14', '2026-04-28', '2026-05-12', '2026-05-26', '2026-06-09'],
  ...['2026-06-30', '2026-08-11', '2026-09-22', '2026-11-03', '2026-12-15', '2027-01-08'],
]

/** Sets the time to `NOW`, and then adds `seed` as `AppDriver.seedLibrary` does. */
export async function seedLibraryNow(app: AppDriver, seed: LibrarySeed, photoPaths?: string[]) {
  await app.setTime(NOW)
  return app.seedLibrary(seed, photoPaths)
}

/** Sets the time to `NOW`, and adds `MISO` with `fields`. */
export function seedCat(app: AppDriver, fields: Partial<CatSeed> = {}, photoPaths?: string[]) {
  return seedLibraryNow(app, { cats: [{ ...MISO, ...fields }] }, photoPaths)
}

export async function seedSampleLibrary(app: AppDriver) {
  await app.setTime(NOW)
  await app.loadSampleLibrary()
}

/** Returns photo seeds from Day 38, each aligned when `photoPaths` has a file at its index. */
export function createGrowthPhotos(photoCount: number, intervalDays: number, photoPaths: string[]) {
  return Array.from({ length: photoCount }, (_, index) => ({
    takenAt: new Date(Date.UTC(2026, 3, 7 + index * intervalDays, 12)).toISOString(),
    alignment: photoPaths[index] ? readAlignment(photoPaths[index]) : null,
  }))
}

/** Returns the stored records whose keys start with `keyPrefix`, such as `room:`. */
export async function readStoredRecords(app: AppDriver, keyPrefix: string) {
  return Object.entries(await app.readRecords())
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, value]) => JSON.parse(value))
}

/** Returns the stored photo records, oldest first. */
export async function readStoredPhotos(app: AppDriver) {
  const photos = await readStoredRecords(app, 'photo:')
  return photos.sort((first, second) => first.takenAt.localeCompare(second.takenAt))
}

/** Returns the stored values by key, without those that a restore or a repair does not keep. */
export async function readJournalRecords(app: AppDriver) {
  return { ...(await app.readRecords()), settings: undefined, recordCount: undefined }
}
