import { z } from 'zod'

import { MAX_PART_COUNT } from './backup-parts'
import { InvalidBackupError } from './errors'
import type { Size } from './geometry'
import { FORMAT_VERSION, migrateRecords, type RawRecords } from './record-migration'
import { createRecordSet, RECORD_DEFINITIONS, type RecordSet } from './record-types'
import { preferencesSchema, type Preferences } from './schemas'
import { idSchema, timestampSchema } from './schemas/fields'

export const MANIFEST_ENTRY_NAME = 'manifest.json'
/** The limit for the manifest and for each photo, after inflation. */
export const MAX_ENTRY_BYTE_COUNT = 50_000_000

const FORMAT_NAME = 'purrlapse-backup'
/** The limit for a list inside a record. The app writes up to 300 shapes and 200 book photos. */
const MAX_NESTED_ITEM_COUNT = 2000
/** The app stores up to 7.5 megapixels. */
const MAX_PIXEL_COUNT = 50_000_000
const MAX_OBJECT_COUNT = 600_000
/**
 * Bounds what `JSON.parse` allocates, which the byte count does not. A manifest of real records
 * reaches `MAX_ENTRY_BYTE_COUNT` before any of these.
 */
const MAX_COUNTS_BY_CHARACTER = { '{': MAX_OBJECT_COUNT, '[': 200_000, ',': 5_000_000 }

const headerSchema = z.looseObject({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
})

const detailsSchema = z.object({
  createdAt: timestampSchema,
  partNumber: z.int().positive(),
  partCount: z.int().positive().max(MAX_PART_COUNT),
  preferences: preferencesSchema,
})

const backupFileSchema = z.object({
  /** The photo's id. A file that had no record has no match in `photos`. */
  id: idSchema,
  /** Relative to the manifest. It locates an entry, and is never used as a path. */
  entryName: z.string(),
  byteCount: z.int().nonnegative(),
  contentHash: z.string(),
})

export type BackupFile = z.infer<typeof backupFileSchema>

export interface BackupManifest extends RecordSet, z.infer<typeof detailsSchema> {
  format: typeof FORMAT_NAME
  formatVersion: number
  files: readonly BackupFile[]
}

/** Returns the manifest of a single part with no files, which is also a snapshot's content. */
export function createManifest(
  records: RecordSet,
  preferences: Preferences,
  createdAt: string
): BackupManifest {
  return {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt,
    partNumber: 1,
    partCount: 1,
    preferences,
    ...records,
    files: [],
  }
}

export function isOversizedImage({ width, height }: Size): boolean {
  return width * height > MAX_PIXEL_COUNT
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes))
  } catch (cause) {
    throw new InvalidBackupError('damaged', 'manifest is not UTF-8 JSON', { cause })
  }
}

/** Returns a manifest's fields, not migrated or validated. Throws `InvalidBackupError`. */
export function parseManifestHeader(bytes: Uint8Array): z.infer<typeof headerSchema> {
  const header = headerSchema.safeParse(parseJson(bytes))
  if (header.success) return header.data
  throw new InvalidBackupError('notBackup', `expectedFormat=${FORMAT_NAME}`)
}

function parseField<T>(schema: z.ZodType<T>, value: unknown, name: string): T {
  const result = schema.safeParse(value)
  if (result.success) return result.data
  throw new InvalidBackupError('damaged', `field=${name}`, { cause: result.error })
}

/** Stops at the first invalid item, where `z.array` would collect an issue for each of them. */
function parseList<T extends { id: string }>(
  schema: z.ZodType<T>,
  json: RawRecords,
  name: string
): T[] {
  const list = json[name]
  if (!Array.isArray(list)) throw new InvalidBackupError('damaged', `list missing: field=${name}`)
  const items = list.map(value => parseField(schema, value, name))
  if (new Set(items.map(item => item.id)).size === items.length) return items
  throw new InvalidBackupError('damaged', `duplicate id: field=${name}`)
}

function hasOversizedList(record: unknown): boolean {
  return Object.values(record ?? {}).some(
    value => Array.isArray(value) && value.length > MAX_NESTED_ITEM_COUNT
  )
}

function isOversizedRecordList(list: unknown): boolean {
  return Array.isArray(list) && (list.length > MAX_OBJECT_COUNT || list.some(hasOversizedList))
}

function requireCharacterCountsWithinLimits(bytes: Uint8Array): void {
  for (const [character, maxCount] of Object.entries(MAX_COUNTS_BY_CHARACTER)) {
    const byte = character.charCodeAt(0)
    let count = 0
    for (let index = bytes.indexOf(byte); index >= 0; index = bytes.indexOf(byte, index + 1)) {
      count += 1
      if (count > maxCount) {
        throw new InvalidBackupError('oversized', `character=${character} maxCount=${maxCount}`)
      }
    }
  }
}

/** Migrates and validates a manifest. Throws `InvalidBackupError` or `NewerVersionError`. */
export function parseManifest(bytes: Uint8Array): BackupManifest {
  requireCharacterCountsWithinLimits(bytes)
  const header = parseManifestHeader(bytes)
  if (Object.values(header).some(isOversizedRecordList)) {
    throw new InvalidBackupError(
      'oversized',
      `maxRecordCount=${MAX_OBJECT_COUNT} maxNestedItemCount=${MAX_NESTED_ITEM_COUNT}`
    )
  }
  const json = migrateRecords(header, header.formatVersion)
  const { preferences, createdAt, ...part } = parseField(detailsSchema, json, 'details')
  const records = createRecordSet(type => parseList(RECORD_DEFINITIONS[type].schema, json, type))
  if (records.photos.some(isOversizedImage)) {
    throw new InvalidBackupError('oversized', `maxPixelCount=${MAX_PIXEL_COUNT}`)
  }
  const files = parseList(backupFileSchema, json, 'files')
  return { ...createManifest(records, preferences, createdAt), ...part, files }
}
