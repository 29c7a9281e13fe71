import { useNavigation } from '@react-navigation/native'
import { useRef } from 'react'

import { CancellationError } from '@/domain/errors'
import { listImportSources } from '@/domain/import-review'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { getErrorMessage } from '@/i18n/error-messages'
import { strings } from '@/i18n/strings'
import { importPhotos, type ImportResult } from '@/store/import-actions'

import { ImportResultSheet } from './ImportResultSheet'
import type { ImportReview } from './use-import-review'
import { useConfirmation } from '../ui/use-confirmation'
import { useProgressTask } from '../ui/use-progress-task'

const importStrings = strings.photoImport

/**
 * Imports the ready photos of `review`. `onFinished` receives the ids to align, which are none when
 * the user declines. An interrupted import stays on the review, from which it can be resumed.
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
  const isAlignmentAutomatic = useAppState(state => state.settings.isAutoAlignmentEnabled)
  // Includes the photos of interrupted attempts.
  const importedIdsRef = useRef<string[]>([])

  async function confirmUndatedItems(): Promise<boolean> {
    const count = review.undatedItems.length
    if (count === 0) return true
    const { formatTitle, ...confirmation } = importStrings.undated
    return requestConfirmation({
      ...confirmation,
      title: formatTitle(count),
      icon: 'calendar-edit',
    })
  }

  function reportInterruption({ photos, stopReason }: ImportResult, totalCount: number): void {
    review.refreshImportedPhotos()
    const countText = importStrings.formatPartlyImported(photos.length, totalCount)
    if (stopReason instanceof CancellationError) {
      showToast({ message: importStrings.stopped, detail: countText, tone: 'info' })
      return
    }
    context.services.logger.logError('importPhotos', stopReason)
    const { message, detail } = getErrorMessage(stopReason)
    showToast({ message, detail: [countText, detail].join(' '), tone: 'error' })
  }

  /** Asks nothing when alignment is automatic and every file was read. */
  async function confirmAlignment(result: ImportResult): Promise<boolean> {
    const refusedItems = review.items.filter(item => item.inspection?.isReadable === false)
    const unreadableNames = [...refusedItems.map(item => item.name), ...result.unreadableNames]
    if (isAlignmentAutomatic && unreadableNames.length === 0) return true
    const isAccepted = await showSheet<boolean>(close => (
      <ImportResultSheet
        importedCount={importedIdsRef.current.length}
        unreadableNames={unreadableNames}
        isAlignmentAutomatic={isAlignmentAutomatic}
        close={close}
      />
    ))
    return isAccepted === true
  }

  return useAsyncAction(async () => {
    if (!navigation.isFocused() || !(await confirmUndatedItems())) return
    const sources = listImportSources(review.items)
    const result = await runTask(
      { title: importStrings.progressTitle, icon: 'image-plus-outline', unit: 'photo' },
      options => importPhotos(context, catId, sources, options)
    )
    importedIdsRef.current.push(...result.photos.map(photo => photo.id))
    if (result.stopReason !== null) {
      reportInterruption(result, sources.length)
    } else if (navigation.isFocused()) {
      context.services.haptics.play('success')
      onFinished((await confirmAlignment(result)) ? importedIdsRef.current : [])
    }
  })
}
