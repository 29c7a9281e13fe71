import type { BackupManifest } from '@/domain/backup-manifest'
import { CancellationError, ZipLimitError } from '@/domain/errors'
import { countRecords } from '@/domain/library'
import { createBackupArchive } from '@/export/backup-writer'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action'
import { useOverlays, type ToastMessage } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { createErrorLogger } from '@/services/logger'
import { planBackup } from '@/store/backup-actions'
import { updateSettings } from '@/store/settings-actions'

import { useArchiveSaving } from './use-archive-saving'
import { useProgressTask } from '../ui/use-progress-task'

const TASK_APPEARANCE = { icon: 'archive-arrow-up-outline', unit: 'photo' } as const

/** Writes and saves each part in turn, and then records the backup unless it lacks a photo. */
export function useBackup(): AsyncAction<[]> {
  const context = useAppContext()
  const { showToast } = useOverlays()
  const runProgressTask = useProgressTask()
  const saveArchive = useArchiveSaving()
  const backupStrings = strings.backup.create

  function createArchivePart(manifest: BackupManifest): Promise<string> {
    const { partNumber, partCount } = manifest
    const title =
      partCount > 1
        ? backupStrings.formatArchivingPart(partNumber, partCount)
        : backupStrings.archiving
    return runProgressTask({ ...TASK_APPEARANCE, title }, options =>
      createBackupArchive(context.services, manifest, options)
    )
  }

  async function backUpLibrary(): Promise<ToastMessage> {
    const { library, orphanPhotoIds } = context.store.getState()
    if (countRecords(library) + orphanPhotoIds.length === 0)
      return { ...backupStrings.empty, tone: 'info' }

    const { parts, createdAt, ...omissions } = await runProgressTask(
      { ...TASK_APPEARANCE, title: backupStrings.checking },
      options => planBackup(context, options)
    )
    for (const manifest of parts) {
      const uri = await createArchivePart(manifest)
      const isSaved = await saveArchive({ uri, manifest, ...omissions })
      if (!isSaved) return { ...backupStrings.unfinished, tone: 'info' }
    }
    const { skippedNames, unreadableRecordCount } = omissions
    // The user cannot delete an unreadable record, so it must not keep the reminder due forever.
    if (skippedNames.length === 0) {
      // The archives are saved, so a failure to store the date must not read as a failed backup.
      await updateSettings(context, { lastBackupAt: createdAt }).catch(
        createErrorLogger(context.services.logger, 'storeLastBackupAt')
      )
    }
    if (skippedNames.length + unreadableRecordCount > 0) {
      return {
        ...backupStrings.formatIncomplete(skippedNames.length, unreadableRecordCount),
        tone: 'error',
      }
    }
    context.services.haptics.play('success')
    return { message: backupStrings.saved }
  }

  return useAsyncAction(async () => {
    try {
      showToast(await backUpLibrary())
    } catch (error) {
      if (error instanceof CancellationError)
        return showToast({ ...backupStrings.unfinished, tone: 'info' })
      if (!(error instanceof ZipLimitError)) throw error
      context.services.logger.logError('createBackup', error)
      showToast({ ...backupStrings.tooLarge, tone: 'error' })
    }
  })
}
