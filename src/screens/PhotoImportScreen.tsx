import type { JSX } from 'react'

import { ReviewList } from '@/components/import/ReviewList'
import { useImportReview } from '@/components/import/use-import-review'
import { useImportTask } from '@/components/import/use-import-task'
import { ActionBar } from '@/components/ui/ActionBar'
import { Button, type ButtonProps } from '@/components/ui/Button'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { useDiscardGuard } from '@/components/ui/use-discard-guard'
import { listImportSources } from '@/domain/import-review'
import { useAppState } from '@/hooks/use-app-context'
import { useScrollOverflow } from '@/hooks/use-scroll-overflow'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens'

export function PhotoImportScreen(props: RootScreenProps<'PhotoImport'>): JSX.Element {
  const { navigation, route } = props
  const { catId, pickedPhotos } = route.params
  const review = useImportReview(catId, pickedPhotos)
  const isAlignmentAutomatic = useAppState(state => state.settings.isAutoAlignmentEnabled)
  const disableDiscardGuard = useDiscardGuard(review.hasEditedDates)
  const { isOverflowing, scrollProps } = useScrollOverflow()

  function leaveScreen(): void {
    if (navigation.isFocused()) navigation.goBack()
  }

  const importTask = useImportTask(catId, review, photoIds => {
    disableDiscardGuard()
    const routeName = isAlignmentAutomatic ? 'AutoAlignment' : 'Alignment'
    if (photoIds.length > 0) navigation.replace(routeName, { catId, photoIds })
    else leaveScreen()
  })

  function getButtonProps(): ButtonProps {
    const importStrings = strings.photoImport
    if (review.inspectedCount < pickedPhotos.length) {
      const label = importStrings.formatChecking(review.inspectedCount, pickedPhotos.length)
      return { label, variant: 'secondary', isBusy: true, onPress: importTask.run }
    }
    if (!review.hasNewItems) return { label: strings.common.done, onPress: leaveScreen }
    const sourceCount = listImportSources(review.items).length
    return {
      label: sourceCount === 0 ? importStrings.title : importStrings.formatAction(sourceCount),
      isDisabled: sourceCount === 0,
      isBusy: importTask.isRunning,
      onPress: importTask.run,
    }
  }

  return (
    <Screen>
      <ScreenHeader leading="cancel" title={strings.photoImport.title} />
      <ReviewList review={review} {...scrollProps} />
      <ActionBar hasDivider={isOverflowing}>
        <Button {...getButtonProps()} maxFontScale={MAX_BAR_FONT_SCALE} />
      </ActionBar>
    </Screen>
  )
}
