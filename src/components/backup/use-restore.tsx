import {
  CancellationError,
  InsufficientSpaceError,
  InvalidBackupError,
  NewerVersionError,
  StorageFullError,
} from '@/domain/errors'
import { openBackupArchive, type BackupArchive } from '@/export/backup-reader'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { discardFile } from '@/storage/file-writes'
import { requireRestoreSpace, restoreBackup } from '@/store/restore-actions'

import { RestorePreviewSheet } from './RestorePreviewSheet'
import { RestoreSummarySheet } from './RestoreSummarySheet'
import { useArchivePicker } from './use-archive-picker'
import { useCatJoinPrompt } from './use-cat-join-prompt'
import { Button } from '../ui/Button'
import { SheetContent } from '../ui/SheetContent'
import { useProgressTask } from '../ui/use-progress-task'

const TASK_APPEARANCE = { icon: 'archive-arrow-down-outline', unit: 'photo' } as const

interface FailureText {
  title: string
  message: string
}

/** Returns null for an error that has no explanation specific to restoring. */
function getFailureText(error: unknown): FailureText | null {
  const restoreStrings = strings.backup.restore
  if (error instanceof InvalidBackupError) return restoreStrings.refusals[error.reason]
  if (error instanceof NewerVersionError) return restoreStrings.newerVersion
  if (error instanceof InsufficientSpaceError) {
    return restoreStrings.formatInsufficientSpace(strings.backup.formatSize(error.missingByteCount))
  }
  return error instanceof StorageFullError ? restoreStrings.storageFull : null
}

/** Picks an archive, shows its contents, restores it on confirmation, and shows the outcome. */
export function useRestore(): AsyncAction<[]> {
  const context = useAppContext()
  const { services } = context
  const { showSheet, showToast } = useOverlays()
  const runProgressTask = useProgressTask()
  const promptForJoins = useCatJoinPrompt()
  const pickArchive = useArchivePicker()
  const restoreStrings = strings.backup.restore

  function showFailure(failure: FailureText): Promise<void> {
    return showSheet(close => (
      <SheetContent
        icon="alert-outline"
        {...failure}
        actions={
          <Button variant="secondary" label={strings.common.close} onPress={() => close()} />
        }
      />
    ))
  }

  async function reportPickFailure(error: unknown): Promise<void> {
    if (error instanceof CancellationError) return
    services.logger.logError('pickArchive', error)
    await showFailure(getFailureText(error) ?? restoreStrings.pickFailed)
  }

  async function confirmAndRestore(archive: BackupArchive): Promise<void> {
    const { manifest } = archive
    requireRestoreSpace(services.files, manifest)
    const isConfirmed = await showSheet<boolean>(close => (
      <RestorePreviewSheet manifest={manifest} close={close} />
    ))
    const joinedCats = isConfirmed ? await promptForJoins(manifest.cats) : null
    if (!joinedCats) return
    const summary = await runProgressTask(
      { ...TASK_APPEARANCE, title: restoreStrings.restoring },
      options => restoreBackup(context, archive, joinedCats, options)
    ).catch((error: unknown) => {
      if (error instanceof CancellationError) return null
      throw error
    })
    if (!summary) return showToast({ ...restoreStrings.stopped, tone: 'info' })
    if (summary.damagedNames.length === 0) services.haptics.play('success')
    await showSheet(close => (
      <RestoreSummarySheet manifest={manifest} summary={summary} close={close} />
    ))
  }

  async function restoreFile(uri: string): Promise<void> {
    let archive: BackupArchive | undefined
    try {
      archive = await runProgressTask(
        { ...TASK_APPEARANCE, title: restoreStrings.opening },
        ({ signal }) => openBackupArchive(services, uri, signal)
      )
      await confirmAndRestore(archive)
    } finally {
      archive?.close()
      await discardFile(services, uri)
    }
  }

  return useAsyncAction(async () => {
    const uri = await pickArchive().catch(reportPickFailure)
    if (!uri) return
    try {
      await restoreFile(uri)
    } catch (error) {
      if (error instanceof CancellationError)
        return showToast({ ...restoreStrings.notStarted, tone: 'info' })
      const failure = getFailureText(error)
      if (!failure) throw error
      services.logger.logError('restoreBackup', error)
      await showFailure(failure)
    }
  })
}
