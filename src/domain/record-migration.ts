import { NewerVersionError } from './errors'
import { createVersion1Anchors } from './log-migration'
import { getRecordKey, type RecordType } from './record-types'

/** The version of the records in storage, in snapshots and in backups. */
export const FORMAT_VERSION = 2
/** The `updatedAt` of a version 1 cat, photo or log, which is older than any edit. */
export const VERSION_1_UPDATED_AT = '1970-01-01T00:00:00.000Z'

/** Unvalidated JSON with a list of records under the name of each type, as in a manifest. */
export type RawRecords = Record<string, unknown>
type RawRecord = Record<string, unknown>

const VERSION_1_DELETION_FIELDS: [string, RecordType][] = [
  ['catIds', 'cats'],
  ['photoIds', 'photos'],
  ['roomIds', 'rooms'],
  ['logIds', 'logs'],
  ['bookIds', 'books'],
]

function isRawRecord(value: unknown): value is RawRecord {
  return typeof value === 'object' && value !== null
}

/** Keeps the length and order of `list`, and leaves what is not a record for validation. */
function mapRawRecords(list: unknown, migrateRecord: (record: RawRecord) => RawRecord): unknown {
  if (!Array.isArray(list)) return list
  return list.map((value: unknown) => (isRawRecord(value) ? migrateRecord(value) : value))
}

/** Adds fields to each record of `list` that has no `updatedAt`, and so is not migrated yet. */
function addVersion2Fields(list: unknown, getFields?: (record: RawRecord) => RawRecord): unknown {
  return mapRawRecords(list, record =>
    'updatedAt' in record
      ? record
      : { ...record, ...getFields?.(record), updatedAt: VERSION_1_UPDATED_AT }
  )
}

function getPhotoFields({ alignment, sourceHash, takenAt, createdAt }: RawRecord): RawRecord {
  return {
    alignmentStatus: alignment ? 'manual' : 'none',
    // Version 1 gave a file without a record its modification time as both of its timestamps.
    isPlaceholder: sourceHash === null && takenAt === createdAt,
  }
}

function migrateDeletion(deletion: RawRecord): RawRecord {
  if ('keys' in deletion) return deletion
  const keys = VERSION_1_DELETION_FIELDS.flatMap(([field, type]) => {
    const ids = deletion[field]
    return Array.isArray(ids) ? ids.map(id => getRecordKey(type, String(id))) : []
  })
  return { id: deletion.id, keys }
}

function migrateFromVersion1(json: RawRecords): RawRecords {
  const anchorsByLog = createVersion1Anchors(json.logs, json.rooms)
  return {
    entries: [],
    ...json,
    cats: addVersion2Fields(json.cats),
    photos: addVersion2Fields(json.photos, getPhotoFields),
    logs: addVersion2Fields(json.logs, log => ({ anchor: anchorsByLog.get(log) ?? null })),
    deletions: mapRawRecords(json.deletions, migrateDeletion),
  }
}

/** The step at index n migrates version n + 1 to the next version. */
const MIGRATIONS = [migrateFromVersion1]

/**
 * Brings `json` to `FORMAT_VERSION` before validation. Each step leaves migrated records unchanged,
 * so it can be repeated after an interruption. Throws `NewerVersionError`.
 */
export function migrateRecords(json: RawRecords, fromVersion: number): RawRecords {
  if (fromVersion > FORMAT_VERSION) {
    throw new NewerVersionError(`fromVersion=${fromVersion} supportedVersion=${FORMAT_VERSION}`)
  }
  return MIGRATIONS.slice(fromVersion - 1).reduce((records, migrate) => migrate(records), json)
}
