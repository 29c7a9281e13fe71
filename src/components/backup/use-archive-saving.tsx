import { useServices } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { discardFile } from '@/storage/file-writes'

import { BackupReadySheet, type ArchivePart, type SaveMethod } from './BackupReadySheet'
import { useConfirmation } from '../ui/use-confirmation'
import { useProgressTask } from '../ui/use-progress-task'

/**
 * Returns a function that offers an archive until it is saved or the user cancels. It resolves
 * with true after a verified copy or the user's confirmation, and then the archive is deleted.
 */
export function useArchiveSaving(): (archive: ArchivePart) => Promise<boolean> {
  const services = useServices()
  const { directoryPicker, sharing } = services
  const { showSheet } = useOverlays()
  const requestConfirmation = useConfirmation()
  const runProgressTask = useProgressTask()
  const backupStrings = strings.backup.create

  async function copyToDirectory(uri: string): Promise<boolean> {
    const directory = await directoryPicker?.pickDirectory()
    if (!directory) return false
    // The platform's copy has no cancellation and no progress.
    await runProgressTask(
      { ...backupStrings.copying, icon: 'folder-outline', unit: 'megabyte' },
      () => directory.copyFile(uri)
    )
    return true
  }

  async function shareAndConfirm(uri: string): Promise<boolean> {
    await sharing.shareFile(uri, 'application/zip')
    return requestConfirmation({ ...backupStrings.confirmation, icon: 'help' })
  }

  return async archive => {
    let failedMethod: SaveMethod | null = null
    let isSaved = false
    let isShared = false
    while (!isSaved) {
      const method: SaveMethod | undefined = await showSheet<SaveMethod>(close => (
        <BackupReadySheet archive={archive} failedMethod={failedMethod} close={close} />
      ))
      if (method === undefined) break
      isShared ||= method === 'share'
      try {
        isSaved = await (method === 'share' ? shareAndConfirm : copyToDirectory)(archive.uri)
        failedMethod = null
      } catch (error) {
        services.logger.logError('saveArchive', error)
        failedMethod = method
      }
    }
    // A recipient can still be reading an unconfirmed archive, so that one is left to expire.
    if (isSaved || !isShared) await discardFile(services, archive.uri)
    return isSaved
  }
}
