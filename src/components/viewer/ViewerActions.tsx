import { StackActions, useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Photo } from '@/domain/schemas'
import type { ExportSubject } from '@/export/export-files'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { rotatePhoto } from '@/store/photo-actions'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { useGallerySaving } from './use-gallery-saving'
import { usePhotoDateEditing } from './use-photo-editing'
import { usePhotoSharing } from './use-photo-sharing'
import { ViewerTool } from './ViewerTool'
import { Button } from '../ui/Button'

interface ViewerActionsProps {
  photo: Photo
  subject: ExportSubject
  /** Disables every action that needs the stored file. */
  isUnreadable: boolean
}

export function ViewerActions({ photo, subject, isUnreadable }: ViewerActionsProps): JSX.Element {
  const context = useAppContext()
  const navigation = useNavigation()
  const sharePhotos = usePhotoSharing(subject)
  const savePhotos = useGallerySaving(subject)
  const editPhotoDate = usePhotoDateEditing()
  const sharePrint = useAsyncAction(() => sharePhotos([photo], 'print'))
  const saveToGallery = useAsyncAction(() => savePhotos([photo]))
  const editDate = useAsyncAction(() => editPhotoDate(photo))
  const rotate = useAsyncAction(() => rotatePhoto(context, photo))
  const openAlignment = (): void =>
    navigation.navigate('Alignment', { catId: photo.catId, photoIds: [photo.id] })
  const openSettings = (): void => {
    // Replacing the viewer makes it read the restored file when it opens again.
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace('Settings'))
  }

  return (
    <View style={styles.actions}>
      <View style={styles.tools}>
        <ViewerTool
          icon="tray-arrow-down"
          label={strings.viewer.saveToGallery}
          isDisabled={isUnreadable}
          onPress={saveToGallery.run}
        />
        <ViewerTool icon="calendar-edit" label={strings.viewer.editDate} onPress={editDate.run} />
        <ViewerTool
          icon="image-filter-center-focus"
          label={strings.viewer.lineUp}
          isDisabled={isUnreadable}
          onPress={openAlignment}
        />
        <ViewerTool
          icon="rotate-right"
          label={strings.viewer.rotate}
          isDisabled={isUnreadable}
          onPress={rotate.run}
        />
      </View>
      {isUnreadable ? (
        <Button
          icon="backup-restore"
          label={strings.viewer.missing.action}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={openSettings}
        />
      ) : (
        <Button
          icon="export-variant"
          label={strings.viewer.sharePrint}
          maxFontScale={MAX_BAR_FONT_SCALE}
          isBusy={sharePrint.isRunning}
          onPress={sharePrint.run}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  tools: { flexDirection: 'row', marginHorizontal: -spacing.sm },
})
