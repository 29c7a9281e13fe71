import {
  mergeGroups,
  mergeSorted,
  removeByIds,
  removeFromGroups,
  type RecordGroups,
} from './record-lists'
import type { Book, Cat, Deletion, Photo, RoamLog, Room } from './schemas'

/** Flat lists of records, as they are stored. */
export interface RecordSet {
  cats: readonly Cat[]
  photos: readonly Photo[]
  rooms: readonly Room[]
  logs: readonly RoamLog[]
  books: readonly Book[]
}

/**
 * Every record, indexed for the screens. Each list is sorted oldest first, and keeps its identity
 * until one of its records changes.
 */
export interface Library {
  cats: readonly Cat[]
  photosByCatId: RecordGroups<Photo>
  rooms: readonly Room[]
  logsByRoomId: RecordGroups<RoamLog>
  books: readonly Book[]
}

export const EMPTY_LIBRARY: Library = {
  cats: [],
  photosByCatId: {},
  rooms: [],
  logsByRoomId: {},
  books: [],
}

const NO_RECORDS: readonly never[] = []

export function getCat(library: Library, catId: string): Cat | undefined {
  return library.cats.find(cat => cat.id === catId)
}

export function getRoom(library: Library, roomId: string): Room | undefined {
  return library.rooms.find(room => room.id === roomId)
}

export function getBook(library: Library, bookId: string): Book | undefined {
  return library.books.find(book => book.id === bookId)
}

export function getCatPhotos(library: Library, catId: string): readonly Photo[] {
  return library.photosByCatId[catId] ?? NO_RECORDS
}

export function getRoomLogs(library: Library, roomId: string): readonly RoamLog[] {
  return library.logsByRoomId[roomId] ?? NO_RECORDS
}

/** Returns the cat's most recent photo by `takenAt`. */
export function getOverlayPhoto(library: Library, catId: string): Photo | undefined {
  return getCatPhotos(library, catId).at(-1)
}

export function countPhotos(library: Library): number {
  return Object.values(library.photosByCatId).reduce((sum, photos) => sum + photos.length, 0)
}

export function listRecords(library: Library): RecordSet {
  return {
    cats: library.cats,
    photos: Object.values(library.photosByCatId).flat(),
    rooms: library.rooms,
    logs: Object.values(library.logsByRoomId).flat(),
    books: library.books,
  }
}

/** Adds `records`, replacing those with the same id. A record cannot change its parent. */
export function mergeRecords(library: Library, records: Partial<RecordSet>): Library {
  return {
    cats: mergeSorted(library.cats, records.cats, cat => cat.createdAt),
    photosByCatId: mergeGroups(
      library.photosByCatId,
      records.photos,
      photo => photo.catId,
      photo => photo.takenAt
    ),
    rooms: mergeSorted(library.rooms, records.rooms, room => room.createdAt),
    logsByRoomId: mergeGroups(
      library.logsByRoomId,
      records.logs,
      log => log.roomId,
      log => log.loggedAt
    ),
    books: mergeSorted(library.books, records.books, book => book.updatedAt),
  }
}

/** Removes the records of `deletion`, and removes its photos from the remaining books. */
export function applyDeletion(library: Library, deletion: Deletion): Library {
  const remainingLogs = Object.entries(library.logsByRoomId).filter(
    ([roomId]) => !deletion.roomIds.includes(roomId)
  )
  const photoIds = new Set(deletion.photoIds)
  const photosByCatId = removeFromGroups(library.photosByCatId, photoIds)
  return {
    cats: removeByIds(library.cats, new Set(deletion.catIds)),
    photosByCatId,
    rooms: removeByIds(library.rooms, new Set(deletion.roomIds)),
    logsByRoomId: removeFromGroups(Object.fromEntries(remainingLogs), new Set(deletion.logIds)),
    books: removeByIds(library.books, new Set(deletion.bookIds)).map(book =>
      removeBookPhotos(book, photoIds, photosByCatId[book.catId] ?? NO_RECORDS)
    ),
  }
}

/** A removed cover falls back to the book's oldest photo among `catPhotos`. */
function removeBookPhotos(
  book: Book,
  removedIds: ReadonlySet<string>,
  catPhotos: readonly Photo[]
): Book {
  const photoIds = book.photoIds.filter(id => !removedIds.has(id))
  const isCoverRemoved = book.coverPhotoId !== null && removedIds.has(book.coverPhotoId)
  if (!isCoverRemoved) {
    return photoIds.length === book.photoIds.length ? book : { ...book, photoIds }
  }
  const remainingIds = new Set(photoIds)
  const coverPhotoId = catPhotos.find(photo => remainingIds.has(photo.id))?.id ?? null
  return { ...book, photoIds, coverPhotoId }
}
