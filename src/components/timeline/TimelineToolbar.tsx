import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Settings } from '@/domain/schemas'
import { strings } from '@/i18n/strings'
import { spacing } from '@/theme/tokens'

import { Chip } from '../ui/Chip'
import { IconButton } from '../ui/IconButton'

/** The window width, at a font scale of 1, below which the chips fit only without icons. */
const MIN_WIDTH_FOR_CHIP_ICONS = 360

interface TimelineToolbarProps {
  catId: string
  hasPhotos: boolean
  /** The photos that a filter leaves, or undefined without a filter. */
  filteredPhotoIds: string[] | undefined
  layout: Settings['timelineLayout']
  onToggleLayout: () => void
}

export function TimelineToolbar(props: TimelineToolbarProps): JSX.Element {
  const { catId, hasPhotos, filteredPhotoIds, layout, onToggleLayout } = props
  const navigation = useNavigation()
  const isList = layout === 'list'
  const { width, fontScale } = useWindowDimensions()
  const hasChipIcons = width / fontScale >= MIN_WIDTH_FOR_CHIP_ICONS
  return (
    <View style={styles.toolbar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon={hasChipIcons ? 'play' : undefined}
          label={strings.timeline.play}
          isDisabled={!hasPhotos || filteredPhotoIds?.length === 0}
          onPress={() => navigation.navigate('Playback', { catId, photoIds: filteredPhotoIds })}
        />
        <Chip
          icon={hasChipIcons ? 'chart-line' : undefined}
          label={strings.journal.growth.title}
          onPress={() => navigation.navigate('Growth', { catId })}
        />
        <Chip
          icon={hasChipIcons ? 'check-circle-outline' : undefined}
          label={strings.timeline.select}
          isDisabled={!hasPhotos}
          onPress={() => navigation.navigate('PhotoSelection', { catId })}
        />
      </ScrollView>
      <IconButton
        icon={isList ? 'view-grid-outline' : 'view-agenda-outline'}
        label={isList ? strings.timeline.showGrid : strings.timeline.showList}
        onPress={onToggleLayout}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  chips: { gap: spacing.sm, paddingLeft: spacing.lg },
})
