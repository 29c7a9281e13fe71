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

import { FavoriteButton } from './FavoriteButton'
import { usePhotoCaptionEditing, usePhotoDateEditing } from './use-photo-editing'
import { usePhotoSharing } from './use-photo-sharing'
import { ViewerTool } from './ViewerTool'
import { Button } from '../ui/Button'
import { ToastAnchor } from '../ui/ToastAnchor'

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
  const editPhotoCaption = usePhotoCaptionEditing()
  const editPhotoDate = usePhotoDateEditing()
  const sharePrint = useAsyncAction(() => sharePhotos([photo], 'print'))
  const editCaption = useAsyncAction(() => editPhotoCaption(photo))
  const editDate = useAsyncAction(() => editPhotoDate(photo))
  const rotate = useAsyncAction(() => rotatePhoto(context, photo))
  const { id: photoId, catId } = photo
  const openAlignment = (): void => navigation.navigate('Alignment', { catId, photoIds: [photoId] })
  const openCrop = (): void => navigation.navigate('PhotoCrop', { catId, photoId })
  const openSettings = (): void => {
    // Replacing the viewer makes it read the restored file when it opens again.
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace('Settings'))
  }

  return (
    <ToastAnchor style={styles.actions}>
      <View style={styles.tools}>
        <ViewerTool
          icon="pencil-outline"
          label={strings.viewer.caption.title}
          onPress={editCaption.run}
        />
        <ViewerTool icon="calendar-edit" label={strings.viewer.editDate} onPress={editDate.run} />
        <ViewerTool
          icon="image-filter-center-focus"
          label={strings.viewer.align}
          isDisabled={isUnreadable}
          onPress={openAlignment}
        />
        <ViewerTool
          icon="crop"
          label={strings.viewer.crop.title}
          isDisabled={isUnreadable}
          onPress={openCrop}
        />
        <ViewerTool
          icon="rotate-right"
          label={strings.viewer.rotate}
          isDisabled={isUnreadable}
          onPress={rotate.run}
        />
      </View>
      <View style={styles.buttons}>
        <FavoriteButton photo={photo} />
        {isUnreadable ? (
          <Button
            icon="backup-restore"
            label={strings.viewer.missing.action}
            maxFontScale={MAX_BAR_FONT_SCALE}
            onPress={openSettings}
            style={styles.mainButton}
          />
        ) : (
          <Button
            icon="export-variant"
            label={strings.viewer.sharePrint}
            maxFontScale={MAX_BAR_FONT_SCALE}
            isBusy={sharePrint.isRunning}
            onPress={sharePrint.run}
            style={styles.mainButton}
          />
        )}
      </View>
    </ToastAnchor>
  )
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.md },
  mainButton: { flex: 1 },
  tools: { flexDirection: 'row', marginHorizontal: -spacing.sm },
})
