import { InvalidBackupError } from '@/domain/errors'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { discardRecovery, recoverRecords } from '@/store/recovery-actions'

import { Button } from '../ui/Button'
import { SheetContent } from '../ui/SheetContent'
import { useConfirmation, type Confirmation } from '../ui/use-confirmation'
import { useProgressTask } from '../ui/use-progress-task'

/** Asks whether to recover or discard the snapshot that start-up set aside. */
export function useRecovery(): AsyncAction<[]> {
  const context = useAppContext()
  const { showSheet, showToast } = useOverlays()
  const requestConfirmation = useConfirmation()
  const runProgressTask = useProgressTask()
  const text = strings.backup.recovery

  async function confirmAndDiscard(confirmation: Confirmation): Promise<void> {
    const isConfirmed = await requestConfirmation({ ...confirmation, isDestructive: true })
    if (isConfirmed) await discardRecovery(context)
  }

  async function runRecovery(): Promise<void> {
    try {
      const { missingPhotoCount } = await runProgressTask(
        { title: text.recovering, icon: 'lifebuoy', unit: 'photo' },
        () => recoverRecords(context)
      )
      const detail = missingPhotoCount > 0 ? text.formatMissing(missingPhotoCount) : undefined
      showToast({ message: text.recovered, detail, tone: 'success' })
    } catch (error) {
      if (!(error instanceof InvalidBackupError)) throw error
      await confirmAndDiscard(text.damagedConfirmation)
    }
  }

  return useAsyncAction(async () => {
    const choice = await showSheet<'recover' | 'discard'>(close => (
      <SheetContent icon="lifebuoy" title={text.title} message={text.message}>
        <Button label={text.confirm} onPress={() => close('recover')} />
        <Button variant="secondary" label={strings.common.cancel} onPress={() => close()} />
        <Button variant="destructiveText" label={text.discard} onPress={() => close('discard')} />
      </SheetContent>
    ))
    if (choice === 'recover') await runRecovery()
    if (choice === 'discard') await confirmAndDiscard(text.discardConfirmation)
  })
}
