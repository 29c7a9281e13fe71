import type { Size } from '@/domain/geometry'
import { photoSchema, type Photo } from '@/domain/schemas'
import { renderJpeg } from '@/rendering/offscreen'
import type { Services } from '@/services'
import { createTemporaryUri } from '@/storage/cache-files'
import { discardFile, writeFile } from '@/storage/file-writes'
import { getPhotoUri, storePhotoFile } from '@/storage/photo-files'
import { readRecords, writeRecords } from '@/storage/records'

import {
  BISCUIT,
  createSampleBooks,
  createSampleCat,
  listPhotoPlans,
  MISO,
  PEPPER,
  type CatProfile,
  type PhotoPlan,
} from './sample-cats'
import { createSampleEntries } from './sample-entries'
import { createSampleLogs, createSampleRoom } from './sample-room'
import { drawKitten } from '../kitten/draw-kitten'

const PHOTO_SIZE: Size = { width: 1080, height: 1080 }

function excludeStored<T extends { id: string }>(
  candidates: readonly T[],
  storedRecords: readonly { id: string }[]
): T[] {
  const storedIds = new Set(storedRecords.map(record => record.id))
  return candidates.filter(candidate => !storedIds.has(candidate.id))
}

/** Draws the photo, stores its file, and returns its record. */
async function storeSamplePhoto(services: Services, plan: PhotoPlan): Promise<Photo> {
  const { files } = services
  const { pose, ...fields } = plan
  const { id, takenAt } = fields
  const temporaryUri = createTemporaryUri(services, 'jpg')
  const bytes = renderJpeg(PHOTO_SIZE, canvas => drawKitten(canvas, PHOTO_SIZE, pose))
  await writeFile(services, temporaryUri, bytes)
  // A failed earlier load can have left this file without a record.
  await discardFile(services, getPhotoUri(files, id))
  const storedFile = await storePhotoFile(services, temporaryUri, id)
  return photoSchema.parse({
    ...fields,
    ...PHOTO_SIZE,
    ...storedFile,
    createdAt: takenAt,
    updatedAt: takenAt,
  })
}

/** Adds the cats of `profiles` and their photos, except those that storage has. */
async function storeSampleCats(services: Services, profiles: readonly CatProfile[]): Promise<void> {
  // The sample cats have reminders.
  await services.notifications.requestPermission()
  const now = services.clock.getCurrentTime()
  const { records: stored } = await readRecords(services.records)
  const cats = profiles.map(profile => createSampleCat(profile, now))
  const photoPlans = profiles.flatMap(profile => listPhotoPlans(profile, now))

  const photos: Photo[] = []
  for (const plan of excludeStored(photoPlans, stored.photos)) {
    photos.push(await storeSamplePhoto(services, plan))
  }
  await writeRecords(services.records, { cats: excludeStored(cats, stored.cats), photos })
}

/**
 * Adds the sample records that storage lacks, dated relative to `services.clock`. It writes to
 * storage only, so a running app must hydrate again to show them.
 */
export async function loadSampleLibrary(services: Services): Promise<void> {
  await storeSampleCats(services, [MISO, BISCUIT])
  const now = services.clock.getCurrentTime()
  const { records: stored } = await readRecords(services.records)
  await writeRecords(services.records, {
    entries: excludeStored(createSampleEntries(now), stored.entries),
    rooms: excludeStored([createSampleRoom(MISO.id, now)], stored.rooms),
    logs: excludeStored(createSampleLogs(now), stored.logs),
    books: excludeStored(createSampleBooks(now), stored.books),
  })
}

/** Separate from `loadSampleLibrary`, because a birthday replaces the cat list's memory card. */
export function loadBirthdaySample(services: Services): Promise<void> {
  return storeSampleCats(services, [PEPPER])
}
