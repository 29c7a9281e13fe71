import { getPreferences, type Preferences } from './backup-manifest'
import type { RecordSet } from './library'
import { indexById, removeByIds } from './record-lists'
import { DEFAULT_SETTINGS, type Book, type Room, type Settings } from './schemas'

/** Photos are merged separately, because each depends on its file. */
type RecordsWithoutPhotos = Omit<RecordSet, 'photos'>

export interface RecordMerge {
  added: RecordsWithoutPhotos
  updated: Pick<RecordSet, 'rooms' | 'books'>
}

export function listNewRecords<T extends { id: string }>(
  stored: readonly T[],
  incoming: readonly T[]
): readonly T[] {
  return removeByIds(incoming, new Set(stored.map(record => record.id)))
}

/** `mergeVersions` returns `stored` itself to leave a record unchanged. */
function listUpdatedRecords<T extends { id: string }>(
  storedRecords: readonly T[],
  incomingRecords: readonly T[],
  mergeVersions: (stored: T, incoming: T) => T
): T[] {
  const incomingById = indexById(incomingRecords)
  return storedRecords.flatMap(stored => {
    const incoming = incomingById.get(stored.id)
    const merged = incoming ? mergeVersions(stored, incoming) : stored
    return merged === stored ? [] : [merged]
  })
}

function selectLaterVersion<T extends Room | Book>(stored: T, incoming: T): T {
  return Date.parse(incoming.updatedAt) > Date.parse(stored.updatedAt) ? incoming : stored
}

/**
 * Deleting a photo removes it from its books without changing `updatedAt`. Two versions with equal
 * times therefore differ only by deletions, and a restored photo returns to the book.
 */
function mergeBookVersions(stored: Book, incoming: Book, restoredIds: ReadonlySet<string>): Book {
  if (stored.updatedAt !== incoming.updatedAt) return selectLaterVersion(stored, incoming)
  const storedIds = new Set(stored.photoIds)
  const retainedIds = incoming.photoIds.filter(id => storedIds.has(id) || restoredIds.has(id))
  const photoIds = [...new Set([...retainedIds, ...stored.photoIds])]
  if (photoIds.length === storedIds.size) return stored

  const incomingCoverId = incoming.coverPhotoId
  const isCoverRestored =
    incomingCoverId !== null && restoredIds.has(incomingCoverId) && !storedIds.has(incomingCoverId)
  const coverPhotoId = isCoverRestored ? incomingCoverId : stored.coverPhotoId
  return { ...stored, photoIds, coverPhotoId: coverPhotoId ?? photoIds[0] ?? null }
}

/** A stored record wins, except that rooms and books keep the later `updatedAt`. */
export function planRecordMerge(stored: RecordSet, incoming: RecordSet): RecordMerge {
  const restoredIds = new Set(incoming.photos.map(photo => photo.id))
  return {
    added: {
      cats: listNewRecords(stored.cats, incoming.cats),
      rooms: listNewRecords(stored.rooms, incoming.rooms),
      logs: listNewRecords(stored.logs, incoming.logs),
      books: listNewRecords(stored.books, incoming.books),
    },
    updated: {
      rooms: listUpdatedRecords(stored.rooms, incoming.rooms, selectLaterVersion),
      books: listUpdatedRecords(stored.books, incoming.books, (storedBook, incomingBook) =>
        mergeBookVersions(storedBook, incomingBook, restoredIds)
      ),
    },
  }
}

/** Applies `incoming` only while every stored preference has its default value. */
export function mergePreferences(stored: Settings, incoming: Preferences): Settings {
  const serialize = (settings: Settings): string => JSON.stringify(getPreferences(settings))
  const merged = { ...stored, ...incoming }
  const isDefault = serialize(stored) === serialize(DEFAULT_SETTINGS)
  return isDefault && serialize(merged) !== serialize(stored) ? merged : stored
}
