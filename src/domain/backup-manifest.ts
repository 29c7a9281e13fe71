import { z } from 'zod'

import { InvalidBackupError, NewerVersionError } from './errors'
import type { RecordSet } from './library'
import {
  bookSchema,
  catSchema,
  photoSchema,
  roamLogSchema,
  roomSchema,
  settingsSchema,
  type Settings,
} from './schemas'

export const MANIFEST_ENTRY_NAME = 'manifest.json'
/** The limit for the manifest and for each photo, after inflation. */
export const MAX_ENTRY_BYTE_COUNT = 50_000_000

const FORMAT_NAME = 'purrlapse-backup'
const FORMAT_VERSION = 1

function createListSchema<T extends { id: string }>(schema: z.ZodType<T>): z.ZodType<readonly T[]> {
  return z.array(schema).refine(items => new Set(items.map(({ id }) => id)).size === items.length)
}

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().positive() })

const preferencesSchema = settingsSchema.omit({ lastBackupAt: true })

const backupFileSchema = z.object({
  /** The photo's id. A file that had no record has no match in `photos`. */
  id: z.guid(),
  /** Relative to the manifest. It locates an entry, and is never used as a path. */
  entryName: z.string(),
  byteCount: z.int().nonnegative(),
  contentHash: z.string(),
})

const manifestSchema = headerSchema.extend({
  createdAt: z.iso.datetime({ offset: true }),
  partNumber: z.int().positive(),
  partCount: z.int().positive(),
  preferences: preferencesSchema,
  cats: createListSchema(catSchema),
  photos: createListSchema(photoSchema),
  rooms: createListSchema(roomSchema),
  logs: createListSchema(roamLogSchema),
  books: createListSchema(bookSchema),
  files: createListSchema(backupFileSchema),
})

export type BackupFile = z.infer<typeof backupFileSchema>
export type BackupManifest = z.infer<typeof manifestSchema>
export type Preferences = z.infer<typeof preferencesSchema>

export function getPreferences(settings: Settings): Preferences {
  return preferencesSchema.parse(settings)
}

/** Returns the manifest of a single part with no files, which is also a snapshot's content. */
export function createManifest(
  { cats, photos, rooms, logs, books }: RecordSet,
  settings: Settings,
  createdAt: string
): BackupManifest {
  return {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt,
    partNumber: 1,
    partCount: 1,
    preferences: getPreferences(settings),
    cats,
    photos,
    rooms,
    logs,
    books,
    files: [],
  }
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes))
  } catch (cause) {
    throw new InvalidBackupError('damaged', 'manifest is not UTF-8 JSON', { cause })
  }
}

/** Throws `InvalidBackupError` or `NewerVersionError`. */
export function parseManifest(bytes: Uint8Array): BackupManifest {
  const json = parseJson(bytes)
  const header = headerSchema.safeParse(json)
  if (!header.success) {
    throw new InvalidBackupError('notBackup', `expectedFormat=${FORMAT_NAME}`, {
      cause: header.error,
    })
  }
  const { formatVersion } = header.data
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerVersionError(`formatVersion=${formatVersion} supportedVersion=${FORMAT_VERSION}`)
  }
  const manifest = manifestSchema.safeParse(json)
  if (manifest.success) return manifest.data
  const path = manifest.error.issues[0]?.path.join('.')
  throw new InvalidBackupError('damaged', `path=${path}`, { cause: manifest.error })
}
