import type { BackupManifest } from '@/domain/backup-manifest'
import { sumByteCounts } from '@/domain/backup-parts'
import { getCatRedirects, joinCats, type CatPair } from '@/domain/cat-joins'
import { InsufficientSpaceError } from '@/domain/errors'
import { listRecords } from '@/domain/library'
import { mergeRecords } from '@/domain/record-merge'
import {
  addRestoredPart,
  getRestoredBackupTime,
  getRestoreProgress,
  listMissingPartNumbers,
  selectPreferences,
} from '@/domain/restore-rules'
import { countRestoredRecords, type RestoredCounts } from '@/domain/restore-summary'
import type { BackupArchive } from '@/export/backup-reader'
import type { FileStorage } from '@/services/files'
import { createErrorLogger } from '@/services/logger'
import { finishPhotoReplacements, listPhotoFileIds } from '@/storage/photo-files'
import { copyRoomDraft } from '@/storage/room-drafts'
import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '@/utils/async'

import { getCurrentTimestamp, type AppContext } from './app-context'
import { finishDeletions } from './deletions'
import { commitRecordSet } from './merge-actions'
import { scanOrphanPhotos } from './orphan-scan'
import { restorePhotos, type PhotoRestoreResult } from './restore-photos'
import { refreshSnapshot } from './snapshot-actions'
import { commitChanges, runTransaction } from './transactions'

/** Free space for the records and the snapshot, besides the photo files. */
const RECORD_RESERVE_BYTE_COUNT = 20_000_000

export interface RestoreSummary extends RestoredCounts, PhotoRestoreResult {
  missingPartNumbers: number[]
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

/** Merges everything but the photos, which depend on their files. Resolves with the conflict count. */
async function restoreRecords(
  context: AppContext,
  manifest: BackupManifest,
  joinedCats: readonly CatPair[]
): Promise<number> {
  const cats = [...manifest.cats, ...joinedCats.map(joinCats)]
  const stored = listRecords(context.store.getState().library)
  const { records, conflictCount } = mergeRecords(stored, { ...manifest, cats, photos: [] })
  // The draft of a new room is deleted with its cat's record, so it is copied first.
  for (const [joinedCatId, remainingCatId] of getCatRedirects(records.cats)) {
    await copyRoomDraft(context.services.records, joinedCatId, remainingCatId)
  }
  await commitRecordSet(context, records)
  return conflictCount
}

/** Resolves with the numbers of the backup's parts that are still to be restored. */
async function finishPart(context: AppContext, manifest: BackupManifest): Promise<number[]> {
  const { library, settings } = context.store.getState()
  const progress = addRestoredPart(getRestoreProgress(settings, manifest), manifest.partNumber)
  const missingPartNumbers = listMissingPartNumbers(progress)
  const now = getCurrentTimestamp(context)
  await commitChanges(context, {
    settings:
      missingPartNumbers.length > 0
        ? { unfinishedRestore: progress }
        : {
            unfinishedRestore: null,
            lastBackupAt: getRestoredBackupTime(library, settings, manifest, now),
          },
  })
  return missingPartNumbers
}

/**
 * Merges the archive into the library, joining each pair of `joinedCats`. What it has reported as
 * progress stays after an interruption, and it can be repeated.
 */
export function restoreBackup(
  context: AppContext,
  archive: BackupArchive,
  joinedCats: readonly CatPair[],
  options: TaskOptions
): Promise<RestoreSummary> {
  const { files, logger } = context.services
  const { manifest } = archive
  return runTransaction(context, async ({ library, settings }) => {
    throwIfCancelled(options.signal)
    // A remaining marker would delete the restored records at the next start-up.
    await finishDeletions(context)
    await finishPhotoReplacements(files)
    await commitChanges(context, {
      settings: {
        ...selectPreferences(settings, manifest.preferences),
        unfinishedRestore: getRestoreProgress(settings, manifest),
      },
    })
    try {
      const recordConflictCount = await restoreRecords(context, manifest, joinedCats)
      const photoResult = await restorePhotos(context, archive, options)
      const missingPartNumbers = await finishPart(context, manifest)
      await refreshSnapshot(context, yieldToEventLoop).catch(
        createErrorLogger(logger, 'refreshSnapshot')
      )
      return {
        ...countRestoredRecords(library, context.store.getState().library),
        ...photoResult,
        conflictCount: recordConflictCount + photoResult.conflictCount,
        missingPartNumbers,
      }
    } finally {
      scanOrphanPhotos(context)
    }
  })
}
