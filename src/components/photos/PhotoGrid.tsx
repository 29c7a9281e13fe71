import { FlashList } from '@shopify/flash-list'
import { useMemo, type JSX } from 'react'
import { StyleSheet } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { spacing } from '@/theme/tokens'

import { GRID_COLUMN_COUNT, GRID_PADDING, PhotoTile } from './PhotoTile'

interface PhotoGridProps {
  /** Oldest first; the grid shows them newest first. */
  photos: readonly Photo[]
  dayOneDate: string
  selectedIds: ReadonlySet<string>
  /** Keep it stable with `useCallback`, so that only a changed tile renders again. */
  onPress: (photo: Photo) => void
  /** The photo to scroll to at first. */
  initialPhotoId?: string
}

/** A grid of prints with ticks. */
export function PhotoGrid(props: PhotoGridProps): JSX.Element {
  const { photos, dayOneDate, selectedIds, onPress, initialPhotoId } = props
  const newestFirst = useMemo(() => photos.slice().reverse(), [photos])
  const initialIndex = useMemo(
    () => newestFirst.findIndex(photo => photo.id === initialPhotoId),
    [newestFirst, initialPhotoId]
  )
  return (
    <FlashList
      data={newestFirst}
      numColumns={GRID_COLUMN_COUNT}
      initialScrollIndex={initialIndex >= 3 * GRID_COLUMN_COUNT ? initialIndex : undefined}
      keyExtractor={photo => photo.id}
      renderItem={({ item }) => (
        <PhotoTile
          photo={item}
          dayOneDate={dayOneDate}
          isChecked={selectedIds.has(item.id)}
          onPress={onPress}
        />
      )}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_PADDING, paddingBottom: spacing.lg },
})
