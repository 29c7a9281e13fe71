import { addYears } from 'date-fns/addYears'

import { getBirthDate, type AgeReference } from './day-count'
import { filterByIds, sampleEvenly } from './record-lists'
import type { Book, Cat, Photo } from './schemas'
import {
  createCalendarDate,
  DAYS_PER_WEEK,
  getCalendarDate,
  getEpochDay,
  getWallClockDate,
} from './timestamps'

export const MAX_BOOK_PHOTO_COUNT = 200
export const PRINTS_PER_PAGE = 4
/** The cover and page 1. */
export const FREE_EXPORT_PAGE_COUNT = 2

export type PhotoInterval = 'week' | 'month'

export interface BookPhotos {
  /** Oldest first, and at most `MAX_BOOK_PHOTO_COUNT`. */
  photos: readonly Photo[]
  /** Null when `photos` is empty. */
  coverPhoto: Photo | null
  /** The number of present photos that the book names. Undeleting can raise it past the limit. */
  namedPhotoCount: number
}

/** Counts the cover too. A book without photos has no closing page. */
export function getPageCount(photoCount: number, hasClosingPage: boolean): number {
  const closingPageCount = hasClosingPage && photoCount > 0 ? 1 : 0
  return 1 + Math.ceil(photoCount / PRINTS_PER_PAGE) + closingPageCount
}

/** True when the export omits pages that the preview shows. */
export function isExportTruncated(photoCount: number, isUnlocked: boolean): boolean {
  return !isUnlocked && photoCount > PRINTS_PER_PAGE
}

export function countBooksWithPhotos(
  books: readonly Book[],
  photoIds: ReadonlySet<string>
): number {
  return books.filter(book => book.photoIds.some(id => photoIds.has(id))).length
}

/** Resolves the book's ids against `catPhotos`, which is sorted oldest first. */
export function getBookPhotos(book: Book, catPhotos: readonly Photo[]): BookPhotos {
  const namedPhotos = filterByIds(catPhotos, book.photoIds)
  return {
    photos: sampleEvenly(namedPhotos, MAX_BOOK_PHOTO_COUNT),
    coverPhoto: namedPhotos.find(photo => photo.id === book.coverPhotoId) ?? namedPhotos[0] ?? null,
    namedPhotoCount: namedPhotos.length,
  }
}

/**
 * Returns the photo fields of `book` after the owner has chosen `photoIds` among `catPhotos`. That
 * choice cannot include the photos that are deleted or not restored yet, so their ids stay.
 */
export function replaceBookPhotos(
  book: Book,
  photoIds: readonly string[],
  catPhotos: readonly Photo[]
): Pick<Book, 'photoIds' | 'coverPhotoId'> {
  const presentIds = new Set(catPhotos.map(photo => photo.id))
  const absentIds = book.photoIds.filter(id => !presentIds.has(id))
  const allIds = [...new Set([...photoIds, ...absentIds])]
  const coverPhotoId = allIds.find(id => id === book.coverPhotoId) ?? allIds[0] ?? null
  return { photoIds: allIds, coverPhotoId }
}

/** Samples `photos` evenly down to `MAX_BOOK_PHOTO_COUNT`, and puts the first on the cover. */
export function createBookDraft(
  cat: Cat,
  photos: readonly Photo[],
  fields: Pick<Book, 'id' | 'updatedAt' | 'title'>
): Book {
  const photoIds = sampleEvenly(photos, MAX_BOOK_PHOTO_COUNT).map(photo => photo.id)
  return {
    ...fields,
    catId: cat.id,
    catName: cat.name,
    photoIds,
    coverPhotoId: photoIds[0] ?? null,
    theme: 'blush',
    dedication: null,
    hasClosingPage: false,
  }
}

/**
 * Picks one photo of each calendar month, or of each seven days counted from Day 1: its first
 * favorite, or else its first photo.
 */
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
        : Math.floor((getEpochDay(photo.takenAt) - dayOne) / DAYS_PER_WEEK)
    const pickedPhoto = photosByPeriod.get(period)
    if (!pickedPhoto || (photo.isFavorite && !pickedPhoto.isFavorite)) {
      photosByPeriod.set(period, photo)
    }
  }
  return [...photosByPeriod.values()]
}

/** Lists the photos up to and including the first anniversary of `startDate`. */
function listPhotosOfYear(photos: readonly Photo[], startDate: string): Photo[] {
  const anniversary = createCalendarDate(addYears(getWallClockDate(startDate), 1))
  return photos.filter(photo => getCalendarDate(photo.takenAt) <= anniversary)
}

/**
 * Picks the photos up to the first birthday. When there are none, as for a cat adopted later, it
 * picks those of the year from the first photo. Past the limit, it keeps one a week.
 */
export function pickFirstYearPhotos(
  photos: readonly Photo[],
  { cat, dayOneDate }: AgeReference
): Photo[] {
  const [firstPhoto] = photos
  if (!firstPhoto) return []
  const kittenPhotos = listPhotosOfYear(photos, getBirthDate(cat) ?? dayOneDate)
  const yearPhotos =
    kittenPhotos.length > 0
      ? kittenPhotos
      : listPhotosOfYear(photos, getCalendarDate(firstPhoto.takenAt))
  return yearPhotos.length > MAX_BOOK_PHOTO_COUNT
    ? pickPhotosByInterval(yearPhotos, 'week', dayOneDate)
    : yearPhotos
}
