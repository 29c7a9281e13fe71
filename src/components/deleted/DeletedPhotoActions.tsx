import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { purgeDeletedPhotos, undeletePhotos } from '@/store/deleted-photo-actions'
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens'

import { ActionBar } from '../ui/ActionBar'
import { Button } from '../ui/Button'
import { useConfirmation } from '../ui/use-confirmation'

export function DeletedPhotoActions({ photos }: { photos: readonly Photo[] }): JSX.Element {
  const context = useAppContext()
  const { showToast } = useOverlays()
  const requestConfirmation = useConfirmation()
  const deletedStrings = strings.photoChanges.recentlyDeleted
  const photoIds = photos.map(photo => photo.id)

  const undeletion = useAsyncAction(async () => {
    await undeletePhotos(context, photoIds)
    showToast({ message: deletedStrings.formatUndeleteDone(photos.length) })
  })
  const purge = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: deletedStrings.formatPurgeTitle(photos.length),
      message: deletedStrings.purgeMessage,
      confirmLabel: deletedStrings.purgeConfirm,
      isDestructive: true,
    })
    if (!isConfirmed) return
    await purgeDeletedPhotos(context, photoIds)
    showToast({ message: deletedStrings.formatPurgeDone(photos.length) })
  })

  const hasLargeText = useWindowDimensions().fontScale > 1
  const buttonProps = { isDisabled: photos.length === 0, maxFontScale: MAX_BAR_FONT_SCALE }
  return (
    <ActionBar direction="row">
      <Button
        variant="destructiveSecondary"
        label={deletedStrings.purge}
        onPress={purge.run}
        {...buttonProps}
      />
      <Button
        icon={hasLargeText ? undefined : 'restore'}
        label={deletedStrings.formatUndelete(photos.length)}
        isBusy={undeletion.isRunning}
        onPress={undeletion.run}
        style={styles.main}
        {...buttonProps}
      />
    </ActionBar>
  )
}

const styles = StyleSheet.create({
  main: { flex: 1 },
})
