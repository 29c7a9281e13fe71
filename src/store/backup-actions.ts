import { listRecordsOfType } from '@/domain/library'
import { indexById } from '@/domain/record-lists'
import { planBackupArchives, type BackupPlan } from '@/export/backup-plan'
import { deleteBackupArchives } from '@/export/backup-writer'
import { createErrorLogger } from '@/services/logger'
import type { TaskOptions } from '@/utils/async'

import { getCurrentTimestamp, type AppContext } from './app-context'
import { scanOrphanPhotos } from './orphan-scan'
import { runTransaction } from './transactions'

/** Plans a backup of the whole library, including the photo files that have no record. */
export async function planBackup(context: AppContext, options: TaskOptions): Promise<BackupPlan> {
  const { files, logger } = context.services
  // The part size depends on the free space, so earlier archives go first.
  await deleteBackupArchives(files).catch(createErrorLogger(logger, 'deleteBackupArchives'))
  const source = await runTransaction(context, async ({ library, settings, unreadableKeys }) => {
    const photosById = indexById(listRecordsOfType(library, 'photos'))
    const unrecordedPhotoIds = scanOrphanPhotos(context).filter(id => !photosById.has(id))
    return {
      library,
      settings,
      unrecordedPhotoIds,
      unreadableRecordCount: unreadableKeys.length,
      createdAt: getCurrentTimestamp(context),
    }
  })
  return planBackupArchives(context.services, source, options)
}
