import type { BackupManifest } from '@/domain/backup-manifest'
import { mergePreferences, planRecordMerge, type RecordMerge } from '@/domain/backup-merge'
import { sumByteCounts } from '@/domain/backup-parts'
import { InsufficientSpaceError } from '@/domain/errors'
import { listRecords } from '@/domain/library'
import type { BackupArchive } from '@/export/backup-reader'
import type { FileStorage } from '@/services/files'
import { finishPhotoReplacements, listPhotoFileIds } from '@/storage/photo-files'
import { ignoreError, throwIfCancelled, yieldToEventLoop, type TaskOptions } from '@/utils/async'

import type { AppContext } from './app-context'
import { finishDeletions } from './deletions'
import { scanOrphanPhotos } from './orphan-scan'
import { restorePhotos, type PhotoRestoreSummary } from './restore-photos'
import { refreshSnapshot } from './snapshot-actions'
import { commitChanges, runTransaction } from './transactions'

/** Room for the records and the snapshot, besides the photo files. */
const RECORD_RESERVE_BYTE_COUNT = 20_000_000

export interface RestoreSummary {
  photos: PhotoRestoreSummary
  records: RecordMerge
}

/** Throws `InsufficientSpaceError` unless the files that the phone lacks fit in its free space. */
export function requireRestoreSpace(files: FileStorage, manifest: BackupManifest): void {
  const availableByteCount = files.getFreeByteCount() - RECORD_RESERVE_BYTE_COUNT
  // The usual case needs no listing of the photo directory.
  if (sumByteCounts(manifest.files) <= availableByteCount) return
  const storedIds = new Set(listPhotoFileIds(files))
  const requiredByteCount = sumByteCounts(manifest.files.filter(file => !storedIds.has(file.id)))
  if (requiredByteCount > availableByteCount) {
    throw new InsufficientSpaceError(requiredByteCount - availableByteCount)
  }
}

/** Merges everything in `manifest` except its photos. Call it inside a transaction. */
export async function restoreRecords(
  context: AppContext,
  manifest: BackupManifest
): Promise<RecordMerge> {
  const { library, settings, unreadableKeys } = context.store.getState()
  const { added, updated } = planRecordMerge(listRecords(library), manifest)
  const mergedSettings = mergePreferences(settings, manifest.preferences)
  const hasNewSettings = mergedSettings !== settings || unreadableKeys.includes('settings')
  await commitChanges(context, {
    ...added,
    rooms: [...added.rooms, ...updated.rooms],
    books: [...added.books, ...updated.books],
    settings: hasNewSettings ? mergedSettings : undefined,
  })
  return { added, updated }
}

/** Merges the archive into the library and deletes nothing. After an interruption it can be repeated. */
export function restoreBackup(
  context: AppContext,
  archive: BackupArchive,
  options: TaskOptions
): Promise<RestoreSummary> {
  return runTransaction(context, async () => {
    throwIfCancelled(options.signal)
    // A remaining marker would delete the restored records at the next start-up.
    await finishDeletions(context)
    await finishPhotoReplacements(context.services.files)
    try {
      const records = await restoreRecords(context, archive.manifest)
      const photos = await restorePhotos(context, archive, options)
      await refreshSnapshot(context, yieldToEventLoop).catch(ignoreError)
      return { photos, records }
    } finally {
      scanOrphanPhotos(context)
    }
  })
}
