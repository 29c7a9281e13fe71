import { z } from 'zod'

import {
  bookSchema,
  catSchema,
  journalEntrySchema,
  photoSchema,
  roamLogSchema,
  roomSchema,
  type Book,
  type Cat,
  type JournalEntry,
  type Photo,
  type RoamLog,
  type Room,
} from './schemas'

export interface RecordsByType {
  cats: Cat
  photos: Photo
  entries: JournalEntry
  rooms: Room
  logs: RoamLog
  books: Book
}

export type RecordType = keyof RecordsByType
/** Flat lists of records, as storage, snapshots and backups hold them. */
export type RecordSet = { readonly [Type in RecordType]: readonly RecordsByType[Type][] }
export type RecordCounts = Record<RecordType, number>

interface RecordDefinition<T> {
  keyPrefix: string
  schema: z.ZodType<T>
  /** Deleting the parent deletes the record. */
  parent: { type: RecordType; getId: (record: T) => string } | null
  getSortTime: (record: T) => string
}

const CAT_PARENT = { type: 'cats', getId: (record: { catId: string }) => record.catId } as const

/**
 * Parsing, manifests, counts, cascades and merging derive from this table. Parents precede their
 * children. Photos and logs number in the thousands, and a compiled schema is five times faster.
 */
export const RECORD_DEFINITIONS: { [Type in RecordType]: RecordDefinition<RecordsByType[Type]> } = {
  cats: { keyPrefix: 'cat', schema: catSchema, parent: null, getSortTime: cat => cat.createdAt },
  photos: {
    keyPrefix: 'photo',
    schema: z.compile(photoSchema),
    parent: CAT_PARENT,
    getSortTime: photo => photo.takenAt,
  },
  entries: {
    keyPrefix: 'entry',
    schema: journalEntrySchema,
    parent: CAT_PARENT,
    getSortTime: entry => entry.occurredAt,
  },
  rooms: {
    keyPrefix: 'room',
    schema: roomSchema,
    parent: CAT_PARENT,
    getSortTime: room => room.createdAt,
  },
  logs: {
    keyPrefix: 'log',
    schema: z.compile(roamLogSchema),
    parent: { type: 'rooms', getId: log => log.roomId },
    getSortTime: log => log.loggedAt,
  },
  books: {
    keyPrefix: 'book',
    schema: bookSchema,
    parent: CAT_PARENT,
    getSortTime: book => book.updatedAt,
  },
}

export const RECORD_TYPES = Object.keys(RECORD_DEFINITIONS) as RecordType[]

/** Returns an object with one value for each record type, computed in table order. */
export function mapRecordTypes<T>(getValue: (type: RecordType) => T): Record<RecordType, T> {
  const entries = RECORD_TYPES.map(type => [type, getValue(type)])
  return Object.fromEntries(entries) as Record<RecordType, T>
}

export function createRecordSet(
  listRecords: <Type extends RecordType>(type: Type) => readonly RecordsByType[Type][]
): RecordSet {
  return mapRecordTypes(listRecords) as RecordSet
}

export const EMPTY_RECORD_SET = createRecordSet(() => [])

export function getRecordKey(type: RecordType, id: string): string {
  return `${RECORD_DEFINITIONS[type].keyPrefix}:${id}`
}

export function listRecordKeys(records: Partial<RecordSet>): string[] {
  return RECORD_TYPES.flatMap(type => (records[type] ?? []).map(({ id }) => getRecordKey(type, id)))
}

/** Returns the ids in those of `keys` that belong to `type`. */
export function listIdsInKeys(type: RecordType, keys: readonly string[]): string[] {
  const prefix = getRecordKey(type, '')
  return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length))
}

export function countByType(records: RecordSet): RecordCounts {
  return mapRecordTypes(type => records[type].length)
}

export function sumCounts(counts: RecordCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0)
}

/** Returns the records that `keys` name, with all of their descendants. */
export function selectWithDescendants(records: RecordSet, keys: readonly string[]): RecordSet {
  const idsByType = mapRecordTypes(type => new Set(listIdsInKeys(type, keys)))
  return createRecordSet(type => {
    const { parent } = RECORD_DEFINITIONS[type]
    const ids = idsByType[type]
    if (ids.size === 0 && (!parent || idsByType[parent.type].size === 0)) return []
    const selected = records[type].filter(
      record => ids.has(record.id) || (parent && idsByType[parent.type].has(parent.getId(record)))
    )
    for (const { id } of selected) ids.add(id)
    return selected
  })
}
