import { z } from 'zod'

import { NewerVersionError } from '@/domain/errors'
import type { RecordSet } from '@/domain/library'
import { groupByKey } from '@/domain/record-lists'
import {
  bookSchema,
  catSchema,
  deletionSchema,
  entitlementSchema,
  photoSchema,
  roamLogSchema,
  roomSchema,
  settingsSchema,
  type Deletion,
  type Entitlement,
  type Settings,
} from '@/domain/schemas'
import type { RecordEntry } from '@/services/records'

const SCHEMA_VERSION = 1
const SCHEMA_VERSION_KEY = 'schemaVersion'

/** Everything that key-value storage holds. */
export interface StoredRecords extends RecordSet {
  pendingDeletions: readonly Deletion[]
  settings: Settings | null
  entitlement: Entitlement | null
}

export type RecordChanges = Partial<StoredRecords>

/**
 * Keys are `<prefix>:<id>`. Parents precede children, so an interrupted write leaves no orphan.
 * Photos and logs number in the thousands, and a compiled schema validates five times faster.
 */
const COLLECTIONS = [
  { name: 'cats', prefix: 'cat', schema: catSchema },
  { name: 'photos', prefix: 'photo', schema: z.compile(photoSchema) },
  { name: 'rooms', prefix: 'room', schema: roomSchema },
  { name: 'logs', prefix: 'log', schema: z.compile(roamLogSchema) },
  { name: 'books', prefix: 'book', schema: bookSchema },
  { name: 'pendingDeletions', prefix: 'deletion', schema: deletionSchema },
] as const

/** The key is the name. */
const SINGLETONS = [
  { name: 'settings', schema: settingsSchema },
  { name: 'entitlement', schema: entitlementSchema },
] as const

export interface KeyedRecord {
  key: string
  record: unknown
  schema: z.ZodType
}

export function listKeyedRecords(changes: RecordChanges): KeyedRecord[] {
  return [
    ...COLLECTIONS.flatMap(({ name, prefix, schema }) =>
      (changes[name] ?? []).map(record => ({ key: `${prefix}:${record.id}`, record, schema }))
    ),
    ...SINGLETONS.flatMap(({ name, schema }) =>
      changes[name] ? [{ key: name, record: changes[name], schema }] : []
    ),
  ]
}

/** Validates each record, so that nothing unreadable is ever written. */
export function serializeRecords(keyedRecords: readonly KeyedRecord[]): RecordEntry[] {
  return [
    [SCHEMA_VERSION_KEY, String(SCHEMA_VERSION)],
    ...keyedRecords.map(({ key, record, schema }): RecordEntry => [
      key,
      JSON.stringify(schema.parse(record)),
    ]),
  ]
}

function parseValue<T>(schema: z.ZodType<T>, value: string): T | null {
  try {
    return schema.parse(JSON.parse(value))
  } catch {
    return null
  }
}

export interface ParsedRecords {
  records: StoredRecords
  /** Keys whose values are invalid. They stay in storage untouched. */
  unreadableKeys: readonly string[]
}

/** Throws `NewerVersionError` when a later release wrote `entries`. */
export function parseRecords(entries: readonly RecordEntry[]): ParsedRecords {
  const version = Number(entries.find(([key]) => key === SCHEMA_VERSION_KEY)?.[1])
  if (version > SCHEMA_VERSION) {
    throw new NewerVersionError(`schemaVersion=${version} supportedVersion=${SCHEMA_VERSION}`)
  }

  const unreadableKeys: string[] = []
  const entriesByPrefix = groupByKey(entries, ([key]) => key.split(':', 1)[0] ?? key)

  function parseAll<T>(prefix: string, schema: z.ZodType<T>): T[] {
    const records: T[] = []
    for (const [key, value] of entriesByPrefix.get(prefix) ?? []) {
      const record = parseValue(schema, value)
      if (record === null) unreadableKeys.push(key)
      else records.push(record)
    }
    return records
  }

  const [cats, photos, rooms, logs, books, deletions] = COLLECTIONS
  const [settings, entitlement] = SINGLETONS
  const records: StoredRecords = {
    cats: parseAll(cats.prefix, cats.schema),
    photos: parseAll(photos.prefix, photos.schema),
    rooms: parseAll(rooms.prefix, rooms.schema),
    logs: parseAll(logs.prefix, logs.schema),
    books: parseAll(books.prefix, books.schema),
    pendingDeletions: parseAll(deletions.prefix, deletions.schema),
    settings: parseAll(settings.name, settings.schema)[0] ?? null,
    entitlement: parseAll(entitlement.name, entitlement.schema)[0] ?? null,
  }
  return { records, unreadableKeys }
}
