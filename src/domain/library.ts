import { mergeGroups, removeFromGroups, type RecordGroups } from './record-lists'
import {
  createRecordSet,
  mapRecordTypes,
  RECORD_DEFINITIONS,
  RECORD_TYPES,
  type RecordsByType,
  type RecordSet,
  type RecordType,
} from './record-types'
import type { Book, Cat, JournalEntry, Photo, RoamLog, Room } from './schemas'

/**
 * Every record, grouped by the id of its parent. Each list is sorted oldest first, and keeps its
 * identity until one of its records changes.
 */
export type Library = { readonly [Type in RecordType]: RecordGroups<RecordsByType[Type]> }

/** The group of the records that have no parent. */
const ROOT_GROUP_ID = 'root'
/** The group of the photos in Recently deleted, which no cat's list includes. */
const DELETED_GROUP_ID = 'deleted'
const NO_RECORDS: readonly never[] = []

function createLibrary(
  getGroups: <Type extends RecordType>(type: Type) => RecordGroups<RecordsByType[Type]>
): Library {
  return mapRecordTypes(getGroups) as Library
}

export const EMPTY_LIBRARY = createLibrary(() => ({}))

export function getCats(library: Library): readonly Cat[] {
  return library.cats[ROOT_GROUP_ID] ?? NO_RECORDS
}

export function getCatPhotos(library: Library, catId: string): readonly Photo[] {
  return library.photos[catId] ?? NO_RECORDS
}

export function getDeletedPhotos(library: Library): readonly Photo[] {
  return library.photos[DELETED_GROUP_ID] ?? NO_RECORDS
}

export function getCatEntries(library: Library, catId: string): readonly JournalEntry[] {
  return library.entries[catId] ?? NO_RECORDS
}

export function getCatRooms(library: Library, catId: string): readonly Room[] {
  return library.rooms[catId] ?? NO_RECORDS
}

export function getRoomLogs(library: Library, roomId: string): readonly RoamLog[] {
  return library.logs[roomId] ?? NO_RECORDS
}

export function getCatBooks(library: Library, catId: string): readonly Book[] {
  return library.books[catId] ?? NO_RECORDS
}

const recordListsByGroups = new WeakMap<object, readonly unknown[]>()

/**
 * Returns every record of `type`, whatever its parent is, including deleted photos. The list keeps
 * its identity until one of them changes, which lets `diffRecords` skip the unchanged types.
 */
export function listRecordsOfType<Type extends RecordType>(
  library: Library,
  type: Type
): readonly RecordsByType[Type][] {
  const groups: RecordGroups<RecordsByType[Type]> = library[type]
  const noRecords: unknown[] = []
  const records = recordListsByGroups.get(groups) ?? noRecords.concat(...Object.values(groups))
  recordListsByGroups.set(groups, records)
  return records as readonly RecordsByType[Type][]
}

export function listRecords(library: Library): RecordSet {
  return createRecordSet(type => listRecordsOfType(library, type))
}

/** Leaves out the photos in Recently deleted. */
export function listLiveRecords(library: Library): RecordSet {
  const records = listRecords(library)
  return { ...records, photos: records.photos.filter(photo => photo.deletedAt === null) }
}

export function getCat(library: Library, catId: string): Cat | undefined {
  return getCats(library).find(cat => cat.id === catId)
}

export function getRoom(library: Library, roomId: string): Room | undefined {
  return listRecordsOfType(library, 'rooms').find(room => room.id === roomId)
}

export function getBook(library: Library, bookId: string): Book | undefined {
  return listRecordsOfType(library, 'books').find(book => book.id === bookId)
}

/** Returns the cat's most recent photo by `takenAt`, other than the one with `excludedId`. */
export function getOverlayPhoto(
  library: Library,
  catId: string,
  excludedId?: string
): Photo | undefined {
  const photos = getCatPhotos(library, catId)
  return photos.at(photos.at(-1)?.id === excludedId ? -2 : -1)
}

/** Counts the photos in the cats' timelines. */
export function countPhotos(library: Library): number {
  return getCats(library).reduce((sum, cat) => sum + getCatPhotos(library, cat.id).length, 0)
}

export function countRecords(library: Library): number {
  return RECORD_TYPES.flatMap(type => Object.values<readonly unknown[]>(library[type])).reduce(
    (sum, group) => sum + group.length,
    0
  )
}

function getGroupId<Type extends RecordType>(type: Type, record: RecordsByType[Type]): string {
  if ('deletedAt' in record && record.deletedAt !== null) return DELETED_GROUP_ID
  return RECORD_DEFINITIONS[type].parent?.getId(record) ?? ROOT_GROUP_ID
}

/** Adds `records`, replacing those with the same id, also under another parent. */
export function putRecords(library: Library, records: Partial<RecordSet>): Library {
  return createLibrary(type =>
    mergeGroups(
      library[type],
      records[type] ?? NO_RECORDS,
      record => getGroupId(type, record),
      RECORD_DEFINITIONS[type].getSortTime
    )
  )
}

export function removeRecords(library: Library, records: RecordSet): Library {
  return createLibrary(type =>
    removeFromGroups(library[type], new Set(records[type].map(record => record.id)))
  )
}
