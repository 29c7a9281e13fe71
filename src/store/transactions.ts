import { countRecords, listRecords, putRecords, removeRecords } from '@/domain/library'
import { EMPTY_RECORD_SET, type RecordSet } from '@/domain/record-types'
import type { Entitlement, Settings } from '@/domain/schemas'
import { createErrorLogger } from '@/services/logger'
import { getRenditionDirectoryUri } from '@/storage/cache-files'
import { listKeyedRecords, type RecordChanges, type StoredRecords } from '@/storage/record-format'
import { isStorageComplete, revertRecords, writeAllRecords, writeRecords } from '@/storage/records'

import type { AppContext, AppState, UnfinishedDeletion } from './app-context'

export interface StateChanges extends Partial<RecordSet> {
  settings?: Partial<Settings>
  entitlement?: Entitlement
}

/** Runs `task` with the latest state, and with no other transaction in progress. Do not nest. */
export function runTransaction<T>(
  context: AppContext,
  task: (state: AppState) => Promise<T>
): Promise<T> {
  return context.writeQueue.add(() => task(context.store.getState()))
}

function listStoredRecords({ store, unfinishedDeletions }: AppContext): StoredRecords {
  const { library, settings, entitlement } = store.getState()
  const deletions = unfinishedDeletions.map(({ deletion }) => deletion)
  const recordCount = countRecords(library)
  return { ...listRecords(library), deletions, settings, entitlement, recordCount }
}

/** Writes the whole state after a reset or a migration. Call it inside a transaction. */
async function completeStorage(context: AppContext): Promise<void> {
  const { records } = context.services
  if (!(await isStorageComplete(records)))
    await writeAllRecords(records, listStoredRecords(context))
}

/** Stores `changes`, or leaves the previous values and rejects. */
async function persistChanges(context: AppContext, changes: RecordChanges): Promise<void> {
  const { services, store } = context
  // After a failure here, start-up merges the snapshot, so the change itself can still be tried.
  await completeStorage(context).catch(createErrorLogger(services.logger, 'completeStorage'))
  try {
    await writeRecords(services.records, changes)
  } catch (error) {
    const { unreadableKeys } = store.getState()
    await revertRecords(services, changes, { records: listStoredRecords(context), unreadableKeys })
    throw error
  }
}

/**
 * Stores `changes`, then applies them to the state. Call it inside a transaction. Only
 * `commitDeletion` passes `removal`.
 */
export async function commitChanges(
  context: AppContext,
  changes: StateChanges,
  removal?: UnfinishedDeletion
): Promise<void> {
  const previous = context.store.getState()
  const removedRecords = removal?.records ?? EMPTY_RECORD_SET
  const library = removeRecords(putRecords(previous.library, changes), removedRecords)
  const recordChanges = {
    ...changes,
    settings: changes.settings && { ...previous.settings, ...changes.settings },
    deletions: removal && [removal.deletion],
    recordCount: countRecords(library),
  }
  await persistChanges(context, recordChanges)
  if (removal) context.unfinishedDeletions.push(removal)
  const writtenKeys = listKeyedRecords(recordChanges).map(({ key }) => key)
  const replacedKeys = new Set([...writtenKeys, ...(removal?.deletion.keys ?? [])])
  context.store.setState(state => ({
    library,
    settings: changes.settings ? { ...state.settings, ...changes.settings } : state.settings,
    entitlement: changes.entitlement ?? state.entitlement,
    unreadableKeys: state.unreadableKeys.filter(key => !replacedKeys.has(key)),
  }))
}

/** Deleting is how the user frees a full disk, so renditions are deleted when `commit` fails. */
export async function retryWithoutRenditions(
  { services }: AppContext,
  commit: () => Promise<void>
): Promise<void> {
  await commit().catch(async (error: unknown) => {
    services.logger.logError('commitDeletion', error)
    await services.files
      .deleteDirectory(getRenditionDirectoryUri(services.files))
      .catch(createErrorLogger(services.logger, 'deleteRenditionDirectory'))
    await commit()
  })
}
