import { listRecords, putRecords } from '@/domain/library'
import {
  getRecordKey,
  listIdsInKeys,
  RECORD_TYPES,
  selectWithDescendants,
  type RecordType,
} from '@/domain/record-types'
import { createErrorLogger } from '@/services/logger'
import { deletePhotoFile } from '@/storage/photo-files'
import { getDeletionKey } from '@/storage/record-format'
import { removeKeys } from '@/storage/records'
import { removeRoomDrafts } from '@/storage/room-drafts'
import { createThrottledYield } from '@/utils/time-slices'

import type { AppContext } from './app-context'
import { replaceSnapshots } from './snapshot-actions'
import {
  commitChanges,
  retryWithoutRenditions,
  runTransaction,
  type StateChanges,
} from './transactions'

/**
 * Applies `changes`, and permanently deletes the records of `keys` with their descendants and
 * files. Call it inside a transaction.
 *
 * Storing the marker commits the deletion, and the state changes at once. The removal itself is
 * queued as the next transaction; start-up repeats it for every marker that it finds.
 */
export async function commitDeletion(
  context: AppContext,
  keys: string[],
  changes: StateChanges = {}
): Promise<void> {
  const library = putRecords(context.store.getState().library, changes)
  const removal = {
    deletion: { id: context.services.device.createUuid(), keys },
    records: selectWithDescendants(listRecords(library), keys),
  }
  await retryWithoutRenditions(context, () => commitChanges(context, changes, removal))
  runTransaction(context, () => finishDeletions(context)).catch(
    createErrorLogger(context.services.logger, 'finishDeletions')
  )
}

/** Permanently deletes one record with its descendants. */
export function deleteRecord(context: AppContext, type: RecordType, id: string): Promise<void> {
  return runTransaction(context, () => commitDeletion(context, [getRecordKey(type, id)]))
}

/** Returns the ids of `type` that the unfinished deletions remove, with or without a record. */
export function listDeletedIds(context: AppContext, type: RecordType): Set<string> {
  return new Set(
    context.unfinishedDeletions.flatMap(({ deletion, records }) => [
      ...listIdsInKeys(type, deletion.keys),
      ...records[type].map(record => record.id),
    ])
  )
}

async function removePhotoFiles(context: AppContext, photoIds: readonly string[]): Promise<void> {
  const { files, images, logger } = context.services
  const yieldIfDue = createThrottledYield()
  for (const photoId of photoIds) {
    // File deletion is synchronous on a phone.
    await yieldIfDue()
    await deletePhotoFile(files, photoId)
    await context.renditions.deleteRenditions(photoId)
  }
  if (photoIds.length > 0) await images.clearCache().catch(createErrorLogger(logger, 'clearCache'))
}

/**
 * Removes what committed deletions left in storage and in the snapshots, and rejects when it cannot.
 * Call it inside a transaction, and before writing a record whose id was deleted earlier.
 */
export async function finishDeletions(context: AppContext): Promise<void> {
  const { services, unfinishedDeletions } = context
  if (unfinishedDeletions.length === 0) return
  // Files go first and children before parents, so that a marker still leads to whatever remains.
  await removePhotoFiles(context, [...listDeletedIds(context, 'photos')])
  const draftOwnerIds = [...listDeletedIds(context, 'cats'), ...listDeletedIds(context, 'rooms')]
  await removeRoomDrafts(services.records, draftOwnerIds)
  for (const type of [...RECORD_TYPES].reverse()) {
    const keys = [...listDeletedIds(context, type)].map(id => getRecordKey(type, id))
    await removeKeys(services.records, keys)
  }
  await replaceSnapshots(context)
  await removeKeys(
    services.records,
    unfinishedDeletions.map(({ deletion }) => getDeletionKey(deletion))
  )
  unfinishedDeletions.splice(0)
}
