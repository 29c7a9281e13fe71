import { FlashList } from '@shopify/flash-list'
import { useMemo, type JSX } from 'react'
import { StyleSheet } from 'react-native'

import { getRemainingDayCount, getUndeletedDayOneDate } from '@/domain/deleted-photos'
import { getCats } from '@/domain/library'
import type { Photo } from '@/domain/schemas'
import { getCalendarDate } from '@/domain/timestamps'
import { useAppState } from '@/hooks/use-app-context'
import { useToday } from '@/hooks/use-today'
import { strings } from '@/i18n/strings'
import { spacing } from '@/theme/tokens'

import { GRID_COLUMN_COUNT, GRID_PADDING, PhotoTile } from '../photos/PhotoTile'
import { AppText } from '../ui/AppText'

interface DeletedPhotoGridProps {
  photos: readonly Photo[]
  selectedIds: ReadonlySet<string>
  onPress: (photo: Photo) => void
}

export function DeletedPhotoGrid({
  photos,
  selectedIds,
  onPress,
}: DeletedPhotoGridProps): JSX.Element {
  const library = useAppState(state => state.library)
  const today = useToday()
  const { rule, formatDaysLeft } = strings.photoChanges.recentlyDeleted
  const catsById = useMemo(
    () =>
      new Map(
        getCats(library).map(cat => [
          cat.id,
          { name: cat.name, dayOneDate: getUndeletedDayOneDate(library, cat) },
        ])
      ),
    [library]
  )

  function renderTile(photo: Photo): JSX.Element {
    const cat = catsById.get(photo.catId)
    const daysLeft = formatDaysLeft(getRemainingDayCount(photo, today))
    return (
      <PhotoTile
        photo={photo}
        dayOneDate={cat?.dayOneDate ?? getCalendarDate(photo.takenAt)}
        details={cat ? [cat.name, daysLeft] : [daysLeft]}
        isChecked={selectedIds.has(photo.id)}
        onPress={onPress}
      />
    )
  }

  return (
    <FlashList
      data={photos}
      numColumns={GRID_COLUMN_COUNT}
      keyExtractor={photo => photo.id}
      renderItem={({ item }) => renderTile(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <AppText variant="detail" color="onSurfaceVariant" style={styles.rule}>
          {rule}
        </AppText>
      }
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_PADDING, paddingBottom: spacing.lg },
  rule: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
})
