import { listLiveRecords } from '@/domain/library'
import {
  bookSchema,
  catSchema,
  getPhotoFilePath,
  photoSchema,
  roamLogSchema,
} from '@/domain/schemas'
import { UNLOCK_PRODUCT_ID } from '@/services/billing'
import { createTemporaryUri } from '@/storage/cache-files'
import { storePhotoFile } from '@/storage/photo-files'
import { readRecords, writeRecords } from '@/storage/records'
import { loadAppContext } from '@/store/hydration'

import { createSolidFrame } from '../dev/camera.fake'

const CREATION_TIME = '2025-01-01T12:00:00.000Z'
const CREATION_TIMES = { createdAt: CREATION_TIME, updatedAt: CREATION_TIME }

let idCount = 0

/** Ids ascend, so records with equal timestamps sort in creation order. */
export function createId() {
  idCount += 1
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`
}

// Each factory takes its defaults from the schema, and leaves `fields` unvalidated.

export function createCat(fields = {}) {
  const cat = { id: createId(), name: 'Miso', startDate: '2025-03-01', ...CREATION_TIMES }
  return { ...catSchema.parse(cat), ...fields }
}

/** Returns a record without a file. */
export function createPhoto(fields = {}) {
  const id = createId()
  const photo = photoSchema.parse({
    id,
    catId: createId(),
    filePath: getPhotoFilePath(id),
    takenAt: '2025-03-05T12:00:00.000Z',
    width: 64,
    height: 64,
    byteCount: 1,
    contentHash: `hash-${id}`,
    alignmentStatus: fields.alignment ? 'manual' : 'none',
    ...CREATION_TIMES,
  })
  return { ...photo, filePath: getPhotoFilePath(fields.id ?? id), ...fields }
}

export function createRoom(fields = {}) {
  return {
    id: createId(),
    catId: createId(),
    name: 'Our home',
    shapes: [],
    removedShapes: [],
    ...CREATION_TIMES,
    ...fields,
  }
}

export function createLog(fields = {}) {
  const loggedAt = '2025-03-05T12:00:00.000Z'
  const log = { id: createId(), roomId: createId(), x: 500, y: 500, loggedAt, note: null }
  return { ...roamLogSchema.parse({ ...log, updatedAt: CREATION_TIME }), ...fields }
}

export function createBook(photos, fields = {}) {
  const book = bookSchema.parse({
    id: createId(),
    catId: photos[0]?.catId ?? createId(),
    title: 'Tiny days',
    catName: 'Miso',
    coverPhotoId: photos[0]?.id ?? null,
    photoIds: photos.map(photo => photo.id),
    updatedAt: CREATION_TIME,
  })
  return { ...book, ...fields }
}

/** Stores a photo with a real JPEG: `frame`, or a small square of its own color. */
export async function seedPhoto(services, fields, frame = undefined) {
  const { bytes, width, height } = frame ?? createSolidFrame(idCount, { width: 64, height: 64 })
  const id = createId()
  const sourceUri = createTemporaryUri(services, 'jpg')
  services.files.setBytes(sourceUri, bytes)
  const storedFile = await storePhotoFile(services, sourceUri, id)
  const photo = createPhoto({ id, width, height, ...storedFile, ...fields })
  await writeRecords(services.records, { photos: [photo] })
  return photo
}

/** Stores a cat, with one photo at noon UTC on each `YYYY-MM-DD` of `photoDates`. */
export async function seedCat(services, { photoDates = [], ...fields } = {}) {
  const cat = createCat(fields)
  await writeRecords(services.records, { cats: [cat] })
  const photos = []
  for (const date of photoDates) {
    photos.push(await seedPhoto(services, { catId: cat.id, takenAt: `${date}T12:00:00.000Z` }))
  }
  return { cat, photos }
}

export function seedEntitlement(services) {
  return writeRecords(services.records, {
    entitlement: {
      unlocked: true,
      productId: UNLOCK_PRODUCT_ID,
      transactionId: '1',
      verifiedAt: null,
    },
  })
}

export async function readStoredRecords(services) {
  return (await readRecords(services.records)).records
}

export function listPhotoFileNames({ files }) {
  return files.listDirectory(`${files.documentDirectoryUri}photos/`).map(({ name }) => name)
}

/** Leaves out the photos in Recently deleted. */
export function getStateRecords(context) {
  return listLiveRecords(context.store.getState().library)
}

/** Resolves once the queued transactions, such as the removal after a deletion, have settled. */
export function waitForTransactions(context) {
  return context.writeQueue.add(async () => undefined)
}

/** Starts the store as a new process does, and lets it finish its pending deletions. */
export async function restartStore(services) {
  services.disk.restart()
  const context = await loadAppContext(services)
  await waitForTransactions(context)
  return context
}
