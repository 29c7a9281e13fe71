import { StorageFullError } from '@/domain/errors'
import type { RecordStorage } from '@/services/records'
import { ignoreError } from '@/utils/async'

import {
  listKeyedRecords,
  parseRecords,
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

export async function readRecords(storage: RecordStorage): Promise<ParsedRecords> {
  return parseRecords(await storage.readAll())
}

/** Rejects with `StorageFullError`, after which any subset of `changes` can be stored. */
export async function writeRecords(storage: RecordStorage, changes: RecordChanges): Promise<void> {
  const entries = serializeRecords(listKeyedRecords(changes))
  await runWithRetry(() => storage.write(entries), `write failed: keyCount=${entries.length}`)
}

export async function removeRecords(storage: RecordStorage, records: RecordChanges): Promise<void> {
  const keys = listKeyedRecords(records).map(({ key }) => key)
  if (keys.length === 0) return
  await runWithRetry(() => storage.remove(keys), `removal failed: keyCount=${keys.length}`)
}

/**
 * Puts back the `previous` value of each key in `failedChanges`. iOS keeps a failed write in memory
 * and persists it with the next one; reverting corrects that memory even when it fails in turn.
 */
export async function revertRecords(
  storage: RecordStorage,
  failedChanges: RecordChanges,
  previous: ParsedRecords
): Promise<void> {
  const changedKeys = new Set(listKeyedRecords(failedChanges).map(({ key }) => key))
  const replaced = listKeyedRecords(previous.records).filter(({ key }) => changedKeys.has(key))
  const previousKeys = new Set([...replaced.map(({ key }) => key), ...previous.unreadableKeys])
  const addedKeys = [...changedKeys].filter(key => !previousKeys.has(key))
  if (addedKeys.length > 0) await storage.remove(addedKeys).catch(ignoreError)
  if (replaced.length > 0) await storage.write(serializeRecords(replaced)).catch(ignoreError)
}
