import type { BackupManifest } from '@/domain/backup-manifest'
import { getCats } from '@/domain/library'
import { createBackupArchive } from '@/export/backup-writer'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { planBackup } from '@/store/backup-actions'
import { updateSettings } from '@/store/settings-actions'

import { useArchiveSaving } from './use-archive-saving'
import { useProgressTask } from '../ui/use-progress-task'

const TASK_APPEARANCE = { icon: 'archive-arrow-up-outline', unit: 'photo' } as const

/** Packs and saves each part in turn, and records the backup once all of them are saved. */
export function useBackup(): AsyncAction<[]> {
  const context = useAppContext()
  const { showToast } = useOverlays()
  const runProgressTask = useProgressTask()
  const saveArchive = useArchiveSaving()
  const text = strings.backup.create

  function packArchive(manifest: BackupManifest): Promise<string> {
    const { partNumber, partCount } = manifest
    const title = partCount > 1 ? text.formatPackingPart(partNumber, partCount) : text.packing
    return runProgressTask({ ...TASK_APPEARANCE, title }, options =>
      createBackupArchive(context.services, manifest, options)
    )
  }

  return useAsyncAction(async () => {
    const { library, orphanPhotoIds } = context.store.getState()
    if (getCats(library).length === 0 && orphanPhotoIds.length === 0) return showToast(text.empty)

    const { parts, skippedNames, createdAt } = await runProgressTask(
      { ...TASK_APPEARANCE, title: text.checking },
      options => planBackup(context, options)
    )
    for (const manifest of parts) {
      const uri = await packArchive(manifest)
      if (!(await saveArchive({ uri, manifest, skippedNames }))) return showToast(text.unfinished)
    }
    await updateSettings(context, { lastBackupAt: createdAt })
    context.services.haptics.play('success')
    showToast({ message: text.saved, tone: 'success' })
  })
}
