import { FlashList } from '@shopify/flash-list'
import { useMemo, type JSX, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { spacing } from '@/theme/tokens'

import type { PhotoPressHandlers } from './photo-press-props'
import { GRID_COLUMN_COUNT, GRID_PADDING, PhotoTile } from './PhotoTile'
import { useScrollToNewest } from './use-scroll-to-newest'

/** A photo within this many rows is visible without scrolling. */
const VISIBLE_ROW_COUNT = 3

interface PhotoGridProps extends PhotoPressHandlers {
  /** Oldest first; the grid shows them newest first. */
  photos: readonly Photo[]
  dayOneDate: string
  /** Gives each tile a tick. */
  selectedIds?: ReadonlySet<string>
  /** The photo to scroll to at first. */
  initialPhotoId?: string
  header?: ReactElement | null
}

export function PhotoGrid(props: PhotoGridProps): JSX.Element {
  const { photos, selectedIds, initialPhotoId, header, ...tileProps } = props
  const listRef = useScrollToNewest<Photo>(photos)
  const newestFirst = useMemo(() => photos.slice().reverse(), [photos])
  const initialIndex = useMemo(
    () => newestFirst.findIndex(photo => photo.id === initialPhotoId),
    [newestFirst, initialPhotoId]
  )
  const isInitialPhotoVisible = initialIndex < VISIBLE_ROW_COUNT * GRID_COLUMN_COUNT
  return (
    <FlashList
      ref={listRef}
      data={newestFirst}
      numColumns={GRID_COLUMN_COUNT}
      initialScrollIndex={isInitialPhotoVisible ? undefined : initialIndex}
      keyExtractor={photo => photo.id}
      renderItem={({ item }) => (
        <PhotoTile photo={item} isChecked={selectedIds?.has(item.id)} {...tileProps} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_PADDING, paddingBottom: spacing.lg },
  header: { marginHorizontal: -GRID_PADDING },
})
