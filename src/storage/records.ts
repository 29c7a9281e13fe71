import { StorageFullError } from '@/domain/errors'
import { FORMAT_VERSION } from '@/domain/record-migration'
import type { Services } from '@/services'
import { createErrorLogger } from '@/services/logger'
import type { RecordEntry, RecordStorage } from '@/services/records'

import {
  listKeyedRecords,
  parseRecords,
  SCHEMA_VERSION_KEY,
  serializeRecord,
  serializeRecords,
  type ParsedRecords,
  type RecordChanges,
} from './record-format'

/** iOS can lose a key during a failed write, and a second attempt can restore it. */
async function runWithRetry(operation: () => Promise<void>, description: string): Promise<void> {
  try {
    await operation().catch(operation)
  } catch (cause) {
    throw new StorageFullError(description, { cause })
  }
}

function writeEntries(storage: RecordStorage, entries: readonly RecordEntry[]): Promise<void> {
  return runWithRetry(() => storage.write(entries), `write failed: keyCount=${entries.length}`)
}

export async function readRecords(storage: RecordStorage): Promise<ParsedRecords> {
  return parseRecords(await storage.readAll())
}

/** Rejects with `StorageFullError`, after which any subset of `changes` can be stored. */
export async function writeRecords(storage: RecordStorage, changes: RecordChanges): Promise<void> {
  await writeEntries(storage, serializeRecords(changes))
}

/** Writes a whole library, and only then the version that marks storage as complete. */
export async function writeAllRecords(
  storage: RecordStorage,
  records: RecordChanges
): Promise<void> {
  await writeRecords(storage, records)
  await writeEntries(storage, [[SCHEMA_VERSION_KEY, String(FORMAT_VERSION)]])
}

/** False when storage has been reset, or its migration has not been stored. */
export async function isStorageComplete(storage: RecordStorage): Promise<boolean> {
  return (await storage.read(SCHEMA_VERSION_KEY)) === String(FORMAT_VERSION)
}

export async function removeKeys(storage: RecordStorage, keys: readonly string[]): Promise<void> {
  if (keys.length === 0) return
  await runWithRetry(() => storage.remove(keys), `removal failed: keyCount=${keys.length}`)
}

/**
 * Puts back the `previous` value of each key in `failedChanges`. iOS keeps a failed write in memory
 * and persists it with the next one; reverting corrects that memory even when it fails in turn.
 */
export async function revertRecords(
  { logger, records: storage }: Pick<Services, 'logger' | 'records'>,
  failedChanges: RecordChanges,
  previous: { records: RecordChanges; unreadableKeys: readonly string[] }
): Promise<void> {
  const logError = createErrorLogger(logger, 'revertRecords')
  const changedKeys = new Set(listKeyedRecords(failedChanges).map(({ key }) => key))
  const replaced = listKeyedRecords(previous.records).filter(({ key }) => changedKeys.has(key))
  const previousKeys = new Set([...replaced.map(({ key }) => key), ...previous.unreadableKeys])
  const addedKeys = [...changedKeys].filter(key => !previousKeys.has(key))
  if (addedKeys.length > 0) await storage.remove(addedKeys).catch(logError)
  if (replaced.length > 0) await storage.write(replaced.map(serializeRecord)).catch(logError)
}
