import { applyDeletion, getRoomLogs, listRecords, type RecordSet } from '@/domain/library'
import { filterByIds } from '@/domain/record-lists'
import type { Deletion } from '@/domain/schemas'
import { getRenditionDirectoryUri } from '@/storage/cache-files'
import { deletePhotoFile } from '@/storage/photo-files'
import { removeRecords, writeRecords } from '@/storage/records'
import { ignoreError, yieldToEventLoop } from '@/utils/async'

import type { AppContext, UnfinishedDeletion } from './app-context'
import { removeFromSnapshots } from './snapshot-actions'
import { persistChanges, runTransaction } from './transactions'

/** File deletion is synchronous on a phone, so a long run yields after this many files. */
const FILE_BATCH_SIZE = 25

export type DeletionTargets = Partial<Omit<Deletion, 'id'>>

/**
 * Deletes records and their files. Call it inside a transaction.
 *
 * Storing the marker commits the deletion, and the state changes at once. The removal itself is
 * queued as the next transaction; start-up repeats it for every marker that it finds.
 */
export async function commitDeletion(context: AppContext, targets: DeletionTargets): Promise<void> {
  const { device, files } = context.services
  const deletion: Deletion = {
    id: device.createUuid(),
    catIds: [],
    photoIds: [],
    roomIds: [],
    logIds: [],
    bookIds: [],
    ...targets,
  }
  const writeMarker = (): Promise<void> => persistChanges(context, { pendingDeletions: [deletion] })
  await writeMarker().catch(async () => {
    // Deleting is how the user frees a full disk, so renditions make room for the marker.
    await files.deleteDirectory(getRenditionDirectoryUri(files)).catch(ignoreError)
    await writeMarker()
  })
  startDeletion(context, deletion)
}

/** Removes the records of a committed deletion from the state, and queues their removal. */
export function startDeletion(context: AppContext, deletion: Deletion): void {
  const previousLibrary = context.store.getState().library
  context.unfinishedDeletions.push({ deletion, previousLibrary })
  context.store.setState({ library: applyDeletion(previousLibrary, deletion) })
  runTransaction(context, () => finishDeletions(context)).catch(ignoreError)
}

/**
 * Removes what committed deletions left in storage and in the snapshots, and rejects when it cannot.
 * Call it inside a transaction, and before writing a record whose id was deleted earlier.
 */
export async function finishDeletions(context: AppContext): Promise<void> {
  const unfinishedDeletions = [...context.unfinishedDeletions]
  if (unfinishedDeletions.length === 0) return
  for (const unfinished of unfinishedDeletions) {
    try {
      await removeStoredRecords(context, unfinished)
    } finally {
      // On a full disk, this frees the space that the next attempt needs for the records.
      await removePhotoFiles(context, unfinished.deletion.photoIds)
    }
  }
  const deletions = unfinishedDeletions.map(({ deletion }) => deletion)
  await removeFromSnapshots(context, deletions)
  await removeRecords(context.services.records, { pendingDeletions: deletions })
  context.unfinishedDeletions.splice(0, deletions.length)
}

function listDeletedRecords({ deletion, previousLibrary }: UnfinishedDeletion): RecordSet {
  const records = listRecords(previousLibrary)
  return {
    cats: filterByIds(records.cats, deletion.catIds),
    photos: filterByIds(records.photos, deletion.photoIds),
    rooms: filterByIds(records.rooms, deletion.roomIds),
    logs: [
      ...filterByIds(records.logs, deletion.logIds),
      ...deletion.roomIds.flatMap(roomId => getRoomLogs(previousLibrary, roomId)),
    ],
    books: filterByIds(records.books, deletion.bookIds),
  }
}

async function removeStoredRecords(
  context: AppContext,
  unfinished: UnfinishedDeletion
): Promise<void> {
  const { records } = context.services
  const { books } = context.store.getState().library
  const changedBooks = books.filter(book => !unfinished.previousLibrary.books.includes(book))
  if (changedBooks.length > 0) await writeRecords(records, { books: changedBooks })
  await removeRecords(records, listDeletedRecords(unfinished))
}

async function removePhotoFiles(context: AppContext, photoIds: readonly string[]): Promise<void> {
  const { files, images } = context.services
  for (const [index, photoId] of photoIds.entries()) {
    if (index % FILE_BATCH_SIZE === FILE_BATCH_SIZE - 1) await yieldToEventLoop()
    await deletePhotoFile(files, photoId)
    await context.renditions.deleteRenditions(photoId)
  }
  if (photoIds.length > 0) await images.clearCache().catch(ignoreError)
}
