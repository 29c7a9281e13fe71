import { getDayOneDate } from './day-count'
import { clampValue } from './geometry'
import { getCatPhotos, getDeletedPhotos, type Library } from './library'
import { mergeSorted } from './record-lists'
import type { Cat, Photo } from './schemas'
import { getEpochDay } from './timestamps'

export const RETENTION_DAY_COUNT = 30
/** A wrong clock rarely lasts for launches on this many different days. */
const PURGE_OVERDUE_DAY_COUNT = 3

export function setDeletedAt(photo: Photo, deletedAt: string | null): Photo {
  return { ...photo, deletedAt, overdueDates: [] }
}

/** Returns `now`, or the newest photo's creation time when the clock has been set back before it. */
export function getDeletionTime(photos: readonly Photo[], now: string): string {
  return photos.reduce((latest, { createdAt }) => (createdAt > latest ? createdAt : latest), now)
}

function countDaysSinceDeletion(photo: Photo, today: string): number {
  return getEpochDay(today) - getEpochDay(photo.deletedAt ?? today)
}

/** Returns 0 on the last day of the retention period, and after it. */
export function getRemainingDayCount(photo: Photo, today: string): number {
  const dayCount = RETENTION_DAY_COUNT - countDaysSinceDeletion(photo, today)
  return clampValue(dayCount, 0, RETENTION_DAY_COUNT)
}

/** Records that a deleted photo is overdue `today`, or is not. Returns `photo` if nothing changes. */
export function updateOverdueDates(photo: Photo, today: string): Photo {
  const { overdueDates } = photo
  if (countDaysSinceDeletion(photo, today) <= RETENTION_DAY_COUNT) {
    return overdueDates.length === 0 ? photo : { ...photo, overdueDates: [] }
  }
  return overdueDates.includes(today) ? photo : { ...photo, overdueDates: [...overdueDates, today] }
}

export function isPurgeDue(photo: Photo): boolean {
  return photo.overdueDates.length >= PURGE_OVERDUE_DAY_COUNT
}

/** Photos that were deleted together keep their order. */
export function sortByLatestDeletion(photos: readonly Photo[]): Photo[] {
  return photos
    .map(photo => ({ photo, time: Date.parse(photo.deletedAt ?? photo.takenAt) }))
    .sort((first, second) => second.time - first.time)
    .map(({ photo }) => photo)
}

/** Returns the Day 1 that the cat would have with all of its deleted photos undeleted. */
export function getUndeletedDayOneDate(library: Library, cat: Cat): string | null {
  const deletedPhotos = getDeletedPhotos(library).filter(photo => photo.catId === cat.id)
  const firstPhotos = [deletedPhotos, getCatPhotos(library, cat.id)].flatMap(photos =>
    photos.slice(0, 1)
  )
  return getDayOneDate(
    cat,
    mergeSorted([], firstPhotos, photo => photo.takenAt)
  )
}
