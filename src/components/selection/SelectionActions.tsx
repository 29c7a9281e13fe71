import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import type { Cat, Photo } from '@/domain/schemas'
import type { ExportSubject } from '@/export/export-files'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { spacing } from '@/theme/tokens'

import { usePhotoDeletion } from '../photos/use-photo-deletion'
import { usePhotoMove } from '../photos/use-photo-move'
import { BottomBar } from '../ui/BottomBar'
import { useMenu } from '../ui/use-menu'
import { useGallerySaving } from '../viewer/use-gallery-saving'
import { usePhotoSharing } from '../viewer/use-photo-sharing'
import { ViewerTool } from '../viewer/ViewerTool'

interface SelectionActionsProps {
  cat: Cat
  subject: ExportSubject
  /** The selected photos, oldest first. */
  photos: readonly Photo[]
}

export function SelectionActions({ cat, subject, photos }: SelectionActionsProps): JSX.Element {
  const navigation = useNavigation()
  const showMenu = useMenu()
  const sharePhotos = usePhotoSharing(subject)
  const savePhotos = useGallerySaving(subject)
  const deletePhotos = usePhotoDeletion(cat)
  const movePhotos = usePhotoMove(cat)
  const selectionStrings = strings.selection
  const count = photos.length

  const exporting = useAsyncAction(() =>
    showMenu(selectionStrings.formatExportTitle(count), [
      {
        ...selectionStrings.formatSharePrints(count),
        icon: 'export-variant',
        onSelect: () => sharePhotos(photos, 'print'),
      },
      {
        ...selectionStrings.formatSaveOriginals(count),
        icon: 'tray-arrow-down',
        onSelect: () => savePhotos(photos),
      },
    ])
  )
  const deletion = useAsyncAction(() => deletePhotos(photos))
  const move = useAsyncAction(async () => movePhotos?.(photos))

  function openRoute(name: 'Playback' | 'Video' | 'BookBuilder'): void {
    navigation.navigate(name, { catId: cat.id, photoIds: photos.map(photo => photo.id) })
  }

  const isDisabled = count === 0
  return (
    <BottomBar style={styles.bar}>
      <ViewerTool
        icon="play"
        label={selectionStrings.play}
        isDisabled={isDisabled}
        onPress={() => openRoute('Playback')}
      />
      <ViewerTool
        icon="movie-open-outline"
        label={selectionStrings.video}
        isDisabled={isDisabled}
        onPress={() => openRoute('Video')}
      />
      <ViewerTool
        icon="book-open-page-variant-outline"
        label={selectionStrings.book}
        isDisabled={isDisabled}
        onPress={() => openRoute('BookBuilder')}
      />
      <ViewerTool
        icon="export-variant"
        label={selectionStrings.export}
        isDisabled={isDisabled}
        onPress={exporting.run}
      />
      {movePhotos && (
        <ViewerTool
          icon="swap-horizontal"
          label={strings.photoChanges.move.confirm}
          isDisabled={isDisabled}
          onPress={move.run}
        />
      )}
      <ViewerTool
        icon="trash-can-outline"
        label={strings.common.delete}
        isDisabled={isDisabled}
        onPress={deletion.run}
      />
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: spacing.md, paddingHorizontal: spacing.sm },
})
