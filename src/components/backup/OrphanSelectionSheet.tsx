import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { getCalendarDate } from '@/domain/timestamps'
import type { CloseSheet } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE, MAX_HEADING_FONT_SCALE, spacing } from '@/theme/tokens'

import { PhotoGrid } from '../photos/PhotoGrid'
import { usePhotoSelection } from '../selection/use-photo-selection'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'

interface OrphanSelectionSheetProps {
  /** Oldest first, and not empty. */
  photos: readonly Photo[]
  close: CloseSheet<Photo[]>
}

export function OrphanSelectionSheet({ photos, close }: OrphanSelectionSheetProps): JSX.Element {
  const orphanStrings = strings.backup.orphans
  const { selectedIds, selectedPhotos, isAllSelected, togglePhoto, toggleAll } = usePhotoSelection(
    photos,
    photos.map(photo => photo.id)
  )

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}>
        {orphanStrings.title}
      </AppText>
      <AppText variant="detail" color="onSurfaceVariant">
        {orphanStrings.message}
      </AppText>
    </View>
  )
  return (
    <View style={{ height: useWindowDimensions().height * 0.78 }}>
      <PhotoGrid
        photos={photos}
        dayOneDate={getCalendarDate(photos[0]?.takenAt ?? '')}
        selectedIds={selectedIds}
        header={header}
        onPress={togglePhoto}
      />
      <View style={styles.actions}>
        <Button
          label={orphanStrings.formatAdd(selectedIds.size)}
          isDisabled={selectedIds.size === 0}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => close([...selectedPhotos])}
        />
        <Button
          variant="text"
          label={isAllSelected ? orphanStrings.selectNone : orphanStrings.selectAll}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={toggleAll}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: 2, padding: spacing.lg, paddingBottom: spacing.sm },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
