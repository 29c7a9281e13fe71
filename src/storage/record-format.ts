import type { z } from 'zod'

import { deletionSchema, type Deletion } from '@/domain/deletion'
import { groupByKey } from '@/domain/record-lists'
import { FORMAT_VERSION, migrateRecords } from '@/domain/record-migration'
import {
  createRecordSet,
  RECORD_DEFINITIONS,
  RECORD_TYPES,
  type RecordSet,
} from '@/domain/record-types'
import {
  entitlementSchema,
  settingsSchema,
  type Entitlement,
  type Settings,
} from '@/domain/schemas'
import type { RecordEntry } from '@/services/records'

/** Written only after every record, so its absence shows that storage has been reset. */
export const SCHEMA_VERSION_KEY = 'schemaVersion'
/** Written before each change, so a lower count at start-up shows that a key is lost. */
const RECORD_COUNT_KEY = 'recordCount'
const DELETION_KEY_PREFIX = 'deletion'

/** Everything that key-value storage holds. */
export interface StoredRecords extends RecordSet {
  deletions: readonly Deletion[]
  settings: Settings | null
  entitlement: Entitlement | null
  recordCount: number
}

export type RecordChanges = Partial<StoredRecords>

export interface ParsedRecords {
  records: StoredRecords
  /** Keys whose values are invalid. They stay in storage untouched. */
  unreadableKeys: readonly string[]
  /** False after a reset, and until a migration has been stored. */
  isCurrentVersion: boolean
}

/** Keys are `<keyPrefix>:<id>`. Parents precede children, so an interrupted write leaves no orphan. */
const COLLECTIONS = [
  ...RECORD_TYPES.map(name => ({ name, ...RECORD_DEFINITIONS[name] })),
  { name: 'deletions', keyPrefix: DELETION_KEY_PREFIX, schema: deletionSchema } as const,
]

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

export function getKeyPrefix(key: string): string {
  return key.split(':', 1)[0] ?? key
}

export function getDeletionKey({ id }: Deletion): string {
  return `${DELETION_KEY_PREFIX}:${id}`
}

export function listKeyedRecords(changes: RecordChanges): KeyedRecord[] {
  return [
    ...COLLECTIONS.flatMap(({ name, keyPrefix, schema }) =>
      (changes[name] ?? []).map(record => ({ key: `${keyPrefix}:${record.id}`, record, schema }))
    ),
    ...SINGLETONS.flatMap(({ name, schema }) =>
      changes[name] ? [{ key: name, record: changes[name], schema }] : []
    ),
  ]
}

/** Validates the record, so that nothing unreadable is ever written. */
export function serializeRecord({ key, record, schema }: KeyedRecord): RecordEntry {
  return [key, JSON.stringify(schema.parse(record))]
}

export function serializeRecords(changes: RecordChanges): RecordEntry[] {
  const entries = listKeyedRecords(changes).map(serializeRecord)
  if (changes.recordCount === undefined) return entries
  return [[RECORD_COUNT_KEY, String(changes.recordCount)], ...entries]
}

/** Returns null for invalid JSON, which every schema then rejects. */
function parseJson(value: string): unknown {
  try {
    return JSON.parse(value)
  } catch {
    return null
  }
}

/** Migrates and validates `entries`. Throws `NewerVersionError` when a later release wrote them. */
export function parseRecords(entries: readonly RecordEntry[]): ParsedRecords {
  const entriesByPrefix = groupByKey(entries, ([key]) => getKeyPrefix(key))
  const listEntries = (keyPrefix: string): RecordEntry[] => entriesByPrefix.get(keyPrefix) ?? []
  const readNumber = (key: string): number => Number(listEntries(key)[0]?.[1]) || 0

  const version = readNumber(SCHEMA_VERSION_KEY)
  const lists = [...COLLECTIONS, ...SINGLETONS.map(({ name }) => ({ name, keyPrefix: name }))].map(
    ({ name, keyPrefix }) => [name, listEntries(keyPrefix).map(([, value]) => parseJson(value))]
  )
  const json = migrateRecords(
    Object.fromEntries(lists) as Record<string, unknown>,
    Math.max(version, 1)
  )

  const unreadableKeys: string[] = []
  function parseList<T>(name: string, schema: z.ZodType<T>, keyPrefix = name): T[] {
    const values = json[name] as unknown[]
    const records: T[] = []
    listEntries(keyPrefix).forEach(([key], index) => {
      const result = schema.safeParse(values[index])
      if (result.success) records.push(result.data)
      else unreadableKeys.push(key)
    })
    return records
  }

  const records: StoredRecords = {
    ...createRecordSet(type => {
      const { schema, keyPrefix } = RECORD_DEFINITIONS[type]
      return parseList(type, schema, keyPrefix)
    }),
    deletions: parseList('deletions', deletionSchema, DELETION_KEY_PREFIX),
    settings: parseList('settings', settingsSchema)[0] ?? null,
    entitlement: parseList('entitlement', entitlementSchema)[0] ?? null,
    recordCount: readNumber(RECORD_COUNT_KEY),
  }
  return { records, unreadableKeys, isCurrentVersion: version === FORMAT_VERSION }
}
