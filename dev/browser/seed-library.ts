import { subDays } from 'date-fns/subDays'
import { subMinutes } from 'date-fns/subMinutes'

import { createLogAnchor } from '@/domain/log-anchors'
import { migrateRecords } from '@/domain/record-migration'
import type { RecordSet } from '@/domain/record-types'
import { createShapeIndex, findShapeAt } from '@/domain/room-shape-index'
import {
  catSchema,
  getPhotoFilePath,
  photoSchema,
  roamLogSchema,
  type Cat,
  type Photo,
  type RoamLog,
  type Room,
} from '@/domain/schemas'
import { createTimestamp, getWallClockDate } from '@/domain/timestamps'
import { UNLOCK_PRODUCT_ID } from '@/services/billing'
import { getPhotoUri, storePhotoFile } from '@/storage/photo-files'
import type { RecordChanges } from '@/storage/record-format'
import { writeRecords } from '@/storage/records'

import type { BrowserServices } from './browser-services'
import { createKittenBlob, decodeBase64 } from './image-blobs'
import { createSampleRoom } from '../sample/sample-room'

export interface CatSeed extends Partial<Cat> {
  name: string
  /** Each is a `takenAt` timestamp, a `YYYY-MM-DD` day (local noon), or fields of a photo. */
  photos?: (string | PhotoSeed)[]
  /** Adds one photo a day, the latest today. */
  generatedPhotoCount?: number
  /** Adds a furnished room with this many logs, three a day, the latest now. */
  generatedLogCount?: number
}

interface PhotoSeed extends Partial<Omit<Photo, keyof PhotoFileFields>> {
  takenAt: string
}

export interface LibrarySeed {
  cats?: CatSeed[]
  isUnlocked?: boolean
  /** Complete records of any format version, which are validated and written last. */
  records?: RecordChanges
  /** Values by storage key, written without validation. */
  rawRecords?: Record<string, string>
}

/** The records that `cats` produced, in the order of the seed. */
export type SeedResult = Pick<RecordSet, 'cats' | 'photos' | 'rooms' | 'logs'>

type PhotoFileFields = Pick<Photo, 'filePath' | 'width' | 'height' | 'byteCount' | 'contentHash'>
type PhotoPlan = PhotoSeed & Pick<Photo, 'id' | 'catId'>

const MAX_IMAGE_SIZE = 2732
const MAX_KITTEN_IMAGE_COUNT = 8
const LOG_INTERVAL_MINUTES = 8 * 60

function listPhotoPlans(catId: string, seed: CatSeed, now: Date): PhotoPlan[] {
  const { photos = [], generatedPhotoCount = 0 } = seed
  const generatedTimestamps = Array.from({ length: generatedPhotoCount }, (_, index) =>
    createTimestamp(subDays(now, generatedPhotoCount - 1 - index))
  )
  return [...photos, ...generatedTimestamps].map(photo => {
    const fields: PhotoSeed = typeof photo === 'string' ? { takenAt: photo } : photo
    const takenAt = fields.takenAt.includes('T')
      ? fields.takenAt
      : createTimestamp(getWallClockDate(fields.takenAt))
    const alignmentStatus = fields.alignment ? 'manual' : 'none'
    const defaults = { alignmentStatus, createdAt: takenAt, updatedAt: takenAt } as const
    return { id: crypto.randomUUID(), catId, ...defaults, ...fields, takenAt }
  })
}

function generateLogs(room: Room, logCount: number, now: Date): RoamLog[] {
  const shapeIndex = createShapeIndex(room.shapes)
  return Array.from({ length: logCount }, (_, index) => {
    const point = { x: 100 + ((index * 337) % 797), y: 100 + ((index * 541) % 787) }
    return roamLogSchema.parse({
      updatedAt: createTimestamp(now),
      id: crypto.randomUUID(),
      roomId: room.id,
      ...point,
      anchor: createLogAnchor(findShapeAt(shapeIndex, point), point),
      loggedAt: createTimestamp(subMinutes(now, index * LOG_INTERVAL_MINUTES)),
      note: null,
    })
  })
}

async function storeImage(
  services: BrowserServices,
  photoId: string,
  image: Blob
): Promise<PhotoFileFields> {
  const { files, images } = services
  const sourceUri = await files.writeCacheFile(image, 'jpg')
  const { uri, width, height } = await images.resizeToFit(sourceUri, MAX_IMAGE_SIZE)
  await files.deleteFile(sourceUri)
  return { width, height, ...(await storePhotoFile(services, uri, photoId)) }
}

/** Stores each image once. Later photos link to those files, so that 10,000 take seconds. */
async function storePhotos(
  services: BrowserServices,
  plans: PhotoPlan[],
  imagesBase64: string[]
): Promise<Photo[]> {
  const { files } = services
  const imageCount = Math.min(plans.length, imagesBase64.length || MAX_KITTEN_IMAGE_COUNT)
  const photos: Photo[] = []
  const links = []
  for (const [index, plan] of plans.entries()) {
    const original = photos[index % imageCount]
    if (original) {
      const { width, height, byteCount, contentHash } = original
      const filePath = getPhotoFilePath(plan.id)
      photos.push(photoSchema.parse({ ...plan, filePath, width, height, byteCount, contentHash }))
      const sourceUri = getPhotoUri(files, original.id)
      links.push({ sourceUri, destinationUri: getPhotoUri(files, plan.id) })
    } else {
      const base64 = imagesBase64[index]
      const image = base64
        ? await decodeBase64(base64)
        : createKittenBlob(index, index / imageCount)
      photos.push(photoSchema.parse({ ...plan, ...(await storeImage(services, plan.id, image)) }))
    }
  }
  await files.createLinks(links)
  return photos
}

/** Adds `seed` to the stored library. */
export async function seedLibrary(
  services: BrowserServices,
  seed: LibrarySeed,
  imagesBase64: string[]
): Promise<SeedResult> {
  const now = services.clock.getCurrentTime()
  const cats: Cat[] = []
  const rooms: Room[] = []
  const photoPlansByCat: PhotoPlan[][] = []
  const logsByRoom: RoamLog[][] = []

  for (const [index, catSeed] of (seed.cats ?? []).entries()) {
    const { id = crypto.randomUUID(), startDate = null, generatedLogCount } = catSeed
    const createdAt = catSeed.createdAt ?? createTimestamp(new Date(now.getTime() + index))
    cats.push(catSchema.parse({ updatedAt: createdAt, ...catSeed, id, startDate, createdAt }))
    photoPlansByCat.push(listPhotoPlans(id, catSeed, now))
    if (generatedLogCount === undefined) continue
    const room = { ...createSampleRoom(id, now), id: crypto.randomUUID() }
    rooms.push(room)
    logsByRoom.push(generateLogs(room, generatedLogCount, now))
  }

  const photos = await storePhotos(services, photoPlansByCat.flat(), imagesBase64)
  const result = { cats, photos, rooms, logs: logsByRoom.flat() }
  const entitlement = {
    unlocked: true,
    productId: UNLOCK_PRODUCT_ID,
    transactionId: 'seeded-transaction',
    verifiedAt: createTimestamp(now),
  }
  await writeRecords(services.records, {
    ...result,
    entitlement: seed.isUnlocked ? entitlement : null,
  })
  await writeRecords(services.records, migrateRecords({ ...seed.records }, 1))
  await services.records.write(Object.entries(seed.rawRecords ?? {}))
  return result
}
