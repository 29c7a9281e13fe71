import { useCallback, type JSX } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { AlignmentPrompt } from '@/components/alignment/AlignmentPrompt'
import { MascotPrints } from '@/components/cats/MascotPrints'
import { usePhotoPicker } from '@/components/import/use-photo-picker'
import { TimelineList } from '@/components/photos/TimelineList'
import { Button } from '@/components/ui/Button'
import { Chip } from '@/components/ui/Chip'
import { EmptyState } from '@/components/ui/EmptyState'
import { FloatingButton } from '@/components/ui/FloatingButton'
import { IconButton } from '@/components/ui/IconButton'
import type { Photo } from '@/domain/schemas'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useCatTimeline } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import type { CatTabScreenProps } from '@/navigation/types'
import { setViewPreferences } from '@/store/settings-actions'
import { spacing } from '@/theme/tokens'

/** The window width, at a font scale of 1, below which the chips fit only without icons. */
const MIN_WIDTH_FOR_CHIP_ICONS = 340

export function TimelineScreen({ navigation, route }: CatTabScreenProps<'Timeline'>): JSX.Element {
  const { catId } = route.params
  const context = useAppContext()
  const { cat, photos, dayOneDate } = useCatTimeline(catId)
  const layout = useAppState(state => state.settings.timelineLayout)
  const { width, fontScale } = useWindowDimensions()
  const hasChipIcons = width / fontScale >= MIN_WIDTH_FOR_CHIP_ICONS
  const toggleLayout = (): void =>
    setViewPreferences(context, { timelineLayout: layout === 'list' ? 'grid' : 'list' })
  const photoPicker = usePhotoPicker(pickedPhotos =>
    navigation.navigate('PhotoImport', { catId, pickedPhotos })
  )
  const openCamera = (): void => navigation.navigate('Camera', { catId })
  const openViewer = useCallback(
    (photo: Photo) => navigation.navigate('PhotoViewer', { catId, photoId: photo.id }),
    [catId, navigation]
  )
  const startSelection = useCallback(
    (photo: Photo) => {
      context.services.haptics.play('selection')
      navigation.navigate('PhotoSelection', { catId, initialPhotoId: photo.id })
    },
    [catId, context, navigation]
  )

  if (photos.length === 0) {
    const { title, formatMessage, action } = strings.timeline.empty
    return (
      <EmptyState
        illustration={<MascotPrints />}
        title={title}
        message={formatMessage(cat.name)}
        action={{ label: action, icon: 'camera', onPress: openCamera }}
      >
        <Button
          variant="text"
          label={strings.photoImport.title}
          isBusy={photoPicker.isRunning}
          onPress={photoPicker.run}
        />
      </EmptyState>
    )
  }

  return (
    <View style={styles.screen}>
      <View style={styles.toolbar}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          <Chip
            icon={hasChipIcons ? 'play' : undefined}
            label={strings.timeline.play}
            onPress={() => navigation.navigate('Playback', { catId })}
          />
          <Chip
            icon={hasChipIcons ? 'check-circle-outline' : undefined}
            label={strings.timeline.select}
            onPress={() => navigation.navigate('PhotoSelection', { catId })}
          />
          <Chip
            icon={hasChipIcons ? 'image-plus-outline' : undefined}
            label={strings.photoImport.chip}
            isDisabled={photoPicker.isRunning}
            onPress={photoPicker.run}
          />
        </ScrollView>
        <IconButton
          icon={layout === 'list' ? 'view-grid-outline' : 'view-agenda-outline'}
          label={layout === 'list' ? strings.timeline.showGrid : strings.timeline.showList}
          onPress={toggleLayout}
        />
      </View>
      <TimelineList
        cat={cat}
        photos={photos}
        dayOneDate={dayOneDate}
        layout={layout}
        header={<AlignmentPrompt catId={catId} photos={photos} />}
        onPress={openViewer}
        onLongPress={startSelection}
      />
      <FloatingButton
        icon="camera"
        label={strings.timeline.camera}
        isLabelVisible
        onPress={openCamera}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  chips: { gap: spacing.sm, paddingLeft: spacing.lg },
})
