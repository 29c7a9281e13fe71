import { createManifest, type BackupManifest } from '@/domain/backup-manifest'
import { InvalidBackupError } from '@/domain/errors'
import {
  applyDeletion,
  EMPTY_LIBRARY,
  listRecords,
  mergeRecords,
  type RecordSet,
} from '@/domain/library'
import type { Book, Deletion, Room } from '@/domain/schemas'
import type { FileStorage } from '@/services/files'
import { deleteSnapshots, listSnapshotUris, readSnapshot, writeSnapshot } from '@/storage/snapshots'
import { ignoreError, yieldToEventLoop } from '@/utils/async'

import { getCurrentTimestamp, type AppContext, type AppState } from './app-context'
import { runTransaction } from './transactions'

const RETAINED_SNAPSHOT_COUNT = 2

/**
 * Writes the state as the newest snapshot, in place of the older of the two. A library without a
 * cat has no snapshot. Call it inside a transaction.
 */
export async function refreshSnapshot(
  context: AppContext,
  waitBetweenChunks?: () => Promise<void>
): Promise<void> {
  const { services, store } = context
  const { library, settings } = store.getState()
  if (library.cats.length === 0) return deleteSnapshots(services.files, 'current')
  const manifest = createManifest(listRecords(library), settings, getCurrentTimestamp(context))
  await writeSnapshot(services, 'current', manifest, waitBetweenChunks)
  await deleteSnapshots(services.files, 'current', RETAINED_SNAPSHOT_COUNT)
}

/** Refreshes the snapshot whenever the app goes to the background. Returns the stop function. */
export function startSnapshotRefresh(context: AppContext): () => void {
  let savedState: AppState | null = null
  return context.services.device.subscribeToForeground(isForeground => {
    if (isForeground) return
    runTransaction(context, async state => {
      if (state.library === savedState?.library && state.settings === savedState.settings) return
      // Android suspends timers in the background, so this write does not yield.
      await refreshSnapshot(context)
      savedState = state
    }).catch(ignoreError)
  })
}

/** Resolves with null when the snapshot is damaged. */
export async function readIntactSnapshot(
  files: FileStorage,
  uri: string
): Promise<BackupManifest | null> {
  try {
    return await readSnapshot(files, uri)
  } catch (error) {
    if (error instanceof InvalidBackupError) return null
    throw error
  }
}

function countRecords({ cats, photos, rooms, logs, books }: RecordSet): number {
  return cats.length + photos.length + rooms.length + logs.length + books.length
}

/** Adds the rooms and books of the deleted cats that only `snapshot` has. */
function extendDeletion(deletion: Deletion, snapshot: RecordSet): Deletion {
  const listChildIds = (records: readonly (Room | Book)[]): string[] =>
    records.filter(({ catId }) => deletion.catIds.includes(catId)).map(({ id }) => id)
  return {
    ...deletion,
    roomIds: [...deletion.roomIds, ...listChildIds(snapshot.rooms)],
    bookIds: [...deletion.bookIds, ...listChildIds(snapshot.books)],
  }
}

/** A recovery snapshot shares records with the library after the user restores a backup. */
async function removeFromRecoverySnapshots(
  { services }: AppContext,
  deletions: readonly Deletion[]
): Promise<void> {
  const { files } = services
  // Oldest first, so that the rewritten files keep their order.
  for (const uri of listSnapshotUris(files, 'recovery').reverse()) {
    await yieldToEventLoop()
    const manifest = await readIntactSnapshot(files, uri)
    if (!manifest) continue
    const library = deletions
      .map(deletion => extendDeletion(deletion, manifest))
      .reduce(applyDeletion, mergeRecords(EMPTY_LIBRARY, manifest))
    const records = listRecords(library)
    if (countRecords(records) === countRecords(manifest)) continue
    await writeSnapshot(services, 'recovery', { ...manifest, ...records }, yieldToEventLoop)
    await files.deleteFile(uri)
  }
}

/** Leaves no snapshot with the records of `deletions`, or rejects. Call it inside a transaction. */
export async function removeFromSnapshots(
  context: AppContext,
  deletions: readonly Deletion[]
): Promise<void> {
  const { files } = context.services
  // The screen shows the deletion before the snapshot's first chunk is serialized.
  await yieldToEventLoop()
  const outdatedUris = listSnapshotUris(files, 'current')
  const isRefreshed = await refreshSnapshot(context, yieldToEventLoop).then(
    () => true,
    () => false
  )
  for (const uri of outdatedUris) await files.deleteFile(uri)
  // On a full disk, the outdated files can have freed enough space.
  if (!isRefreshed) await refreshSnapshot(context, yieldToEventLoop).catch(ignoreError)
  await removeFromRecoverySnapshots(context, deletions)
}
