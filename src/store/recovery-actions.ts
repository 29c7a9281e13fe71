import type { BackupManifest } from '@/domain/backup-manifest'
import { listNewRecords } from '@/domain/backup-merge'
import { InvalidBackupError } from '@/domain/errors'
import { listRecords } from '@/domain/library'
import type { FileStorage } from '@/services/files'
import { listPhotoFileIds } from '@/storage/photo-files'
import { deleteSnapshots, listSnapshotUris } from '@/storage/snapshots'
import { ignoreError, yieldToEventLoop } from '@/utils/async'

import type { AppContext } from './app-context'
import { finishDeletions } from './deletions'
import { scanOrphanPhotos } from './orphan-scan'
import { restoreRecords } from './restore-actions'
import { readIntactSnapshot, refreshSnapshot } from './snapshot-actions'
import { commitChanges, runTransaction } from './transactions'

export interface RecoverySummary {
  /** Photos in the snapshots whose files are gone. They are not recovered. */
  missingPhotoCount: number
}

/** Newest first. Rejects with `InvalidBackupError` when every one is damaged. */
async function readRecoverySnapshots(files: FileStorage): Promise<BackupManifest[]> {
  const uris = listSnapshotUris(files, 'recovery')
  const manifests: BackupManifest[] = []
  for (const uri of uris) {
    await yieldToEventLoop()
    const manifest = await readIntactSnapshot(files, uri)
    if (manifest) manifests.push(manifest)
  }
  if (manifests.length > 0) return manifests
  throw new InvalidBackupError('damaged', `no intact snapshot: snapshotCount=${uris.length}`)
}

async function deleteRecoverySnapshots(context: AppContext): Promise<void> {
  await deleteSnapshots(context.services.files, 'recovery')
  scanOrphanPhotos(context)
  context.store.setState({ hasRecoverySnapshot: false })
}

/** Merges the snapshots that were set aside into the library, by the rules of a restore. */
export function recoverRecords(context: AppContext): Promise<RecoverySummary> {
  const { files } = context.services
  return runTransaction(context, async () => {
    await finishDeletions(context)
    const manifests = await readRecoverySnapshots(files)
    const fileIds = new Set(listPhotoFileIds(files))
    const missingIds = new Set<string>()
    for (const manifest of manifests) {
      for (const { id } of manifest.photos) if (!fileIds.has(id)) missingIds.add(id)
      const photos = manifest.photos.filter(photo => fileIds.has(photo.id))
      await restoreRecords(context, { ...manifest, photos })
      const storedPhotos = listRecords(context.store.getState().library).photos
      await commitChanges(context, { photos: listNewRecords(storedPhotos, photos) })
      await yieldToEventLoop()
    }
    await refreshSnapshot(context, yieldToEventLoop).catch(ignoreError)
    await deleteRecoverySnapshots(context)
    return { missingPhotoCount: missingIds.size }
  })
}

/** Deletes the snapshots that were set aside. Their photo files remain, as orphans. */
export function discardRecovery(context: AppContext): Promise<void> {
  return runTransaction(context, () => deleteRecoverySnapshots(context))
}
