import { useNavigation } from '@react-navigation/native'

import { CancellationError } from '@/domain/errors'
import { listImportSources } from '@/domain/import-review'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction, useErrorReporter, type AsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { importPhotos, type ImportResult } from '@/store/import-actions'

import { ImportResultSheet } from './ImportResultSheet'
import type { ImportReview } from './use-import-review'
import { useConfirmation } from '../ui/use-confirmation'
import { useProgressTask } from '../ui/use-progress-task'

/**
 * Imports the ready photos of `review`, and offers to align them. `onFinished` receives the ids to
 * align, which are none when the user declines. An interrupted import stays on the review.
 */
export function useImportTask(
  catId: string,
  review: ImportReview,
  onFinished: (photoIdsToAlign: string[]) => void
): AsyncAction<[]> {
  const context = useAppContext()
  const navigation = useNavigation()
  const { showSheet, showToast } = useOverlays()
  const requestConfirmation = useConfirmation()
  const runTask = useProgressTask()
  const reportError = useErrorReporter()
  const text = strings.photoImport

  async function confirmUndatedItems(): Promise<boolean> {
    const count = review.undatedItems.length
    if (count === 0) return true
    const { formatTitle, ...confirmation } = text.undated
    return requestConfirmation({
      ...confirmation,
      title: formatTitle(count),
      icon: 'calendar-edit',
    })
  }

  function reportInterruption({ photos, stopReason }: ImportResult): void {
    review.refreshImportedPhotos()
    if (!(stopReason instanceof CancellationError)) reportError(stopReason)
    else if (photos.length > 0) showToast({ message: text.formatImported(photos.length) })
  }

  async function offerAlignment({ photos, unreadableNames }: ImportResult): Promise<void> {
    const skippedNames = review.items
      .filter(item => item.status === 'unreadable')
      .map(item => item.name)
    context.services.haptics.play('success')
    const isAccepted = await showSheet<boolean>(close => (
      <ImportResultSheet
        importedCount={photos.length}
        unreadableNames={[...skippedNames, ...unreadableNames]}
        close={close}
      />
    ))
    onFinished(isAccepted ? photos.map(photo => photo.id) : [])
  }

  return useAsyncAction(async () => {
    if (!navigation.isFocused() || !(await confirmUndatedItems())) return
    const result = await runTask(
      { title: text.progressTitle, icon: 'image-plus-outline', unit: 'photo' },
      options => importPhotos(context, catId, listImportSources(review.items), options)
    )
    if (result.stopReason !== null) reportInterruption(result)
    else if (navigation.isFocused()) await offerAlignment(result)
  })
}
