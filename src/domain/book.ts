import { filterByIds, sampleEvenly } from './record-lists'
import type { Book, Cat, Photo } from './schemas'
import { getEpochDay } from './timestamps'

export const MAX_BOOK_PHOTO_COUNT = 200
export const PRINTS_PER_PAGE = 4
/** The cover and page 1. */
export const FREE_EXPORT_PAGE_COUNT = 2

export type PhotoInterval = 'week' | 'month'

export interface BookPhotos {
  /** Oldest first. */
  photos: readonly Photo[]
  /** Null when `photos` is empty. */
  coverPhoto: Photo | null
}

/** Counts the cover too. */
export function getPageCount(photoCount: number): number {
  return 1 + Math.ceil(photoCount / PRINTS_PER_PAGE)
}

/** True when the export omits pages that the preview shows. */
export function isExportTruncated(photoCount: number, isUnlocked: boolean): boolean {
  return !isUnlocked && getPageCount(photoCount) > FREE_EXPORT_PAGE_COUNT
}

/** Resolves the book's ids against `catPhotos`, which is sorted oldest first. */
export function getBookPhotos(book: Book, catPhotos: readonly Photo[]): BookPhotos {
  const photos = filterByIds(catPhotos, book.photoIds)
  const coverPhoto = photos.find(photo => photo.id === book.coverPhotoId) ?? photos[0] ?? null
  return { photos, coverPhoto }
}

/**
 * Returns the fields of a book of `photos`, sampled evenly down to `MAX_BOOK_PHOTO_COUNT`. The cover
 * stays `coverPhotoId` if that photo is included, and is otherwise the first photo.
 */
export function createPhotoFields(
  photos: readonly Photo[],
  coverPhotoId: string | null
): Pick<Book, 'photoIds' | 'coverPhotoId'> {
  const photoIds = sampleEvenly(photos, MAX_BOOK_PHOTO_COUNT).map(photo => photo.id)
  return { photoIds, coverPhotoId: photoIds.find(id => id === coverPhotoId) ?? photoIds[0] ?? null }
}

export function createBookDraft(
  cat: Cat,
  photos: readonly Photo[],
  identity: Pick<Book, 'id' | 'updatedAt'>
): Book {
  return {
    ...identity,
    catId: cat.id,
    title: cat.name,
    catName: cat.name,
    theme: 'blush',
    dedication: null,
    hasClosingPage: false,
    ...createPhotoFields(photos, null),
  }
}

/** Picks the first photo of each calendar month, or of each seven days counted from Day 1. */
export function pickPhotosByInterval(
  photos: readonly Photo[],
  interval: PhotoInterval,
  dayOneDate: string
): Photo[] {
  const dayOne = getEpochDay(dayOneDate)
  const photosByPeriod = new Map<string | number, Photo>()
  for (const photo of photos) {
    const period =
      interval === 'month'
        ? photo.takenAt.slice(0, 'YYYY-MM'.length)
        : Math.floor((getEpochDay(photo.takenAt) - dayOne) / 7)
    if (!photosByPeriod.has(period)) photosByPeriod.set(period, photo)
  }
  return [...photosByPeriod.values()]
}
