import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useMemo, useRef, type JSX, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Photo, Settings } from '@/domain/schemas'
import { createTimelineRows, type TimelineRow } from '@/domain/timeline-rows'

import { MonthHeading } from './MonthHeading'
import type { PhotoPressHandlers } from './photo-press-props'
import { GRID_COLUMN_COUNT, GRID_PADDING, PhotoTile } from './PhotoTile'
import { TimelinePrint } from './TimelinePrint'
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton'

interface TimelineListProps extends PhotoPressHandlers {
  /** Oldest first. */
  photos: readonly Photo[]
  dayOneDate: string
  layout: Settings['timelineLayout']
  header?: ReactElement | null
}

export function TimelineList(props: TimelineListProps): JSX.Element {
  const { photos, layout, header, ...itemProps } = props
  const listRef = useRef<FlashListRef<TimelineRow>>(null)
  const columnCount = layout === 'grid' ? GRID_COLUMN_COUNT : 1
  const rows = useMemo(() => createTimelineRows(photos, columnCount), [photos, columnCount])
  const newestPhotoId = photos.at(-1)?.id

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [newestPhotoId])

  function renderRow({ item }: { item: TimelineRow }): JSX.Element {
    if (item.type === 'heading') {
      return <MonthHeading takenAt={item.takenAt} dayOneDate={itemProps.dayOneDate} />
    }
    const Item = layout === 'grid' ? PhotoTile : TimelinePrint
    return (
      <View style={layout === 'grid' ? styles.gridRow : styles.listRow}>
        {item.photos.map((photo, index) => (
          <Item key={index} photo={photo} {...itemProps} />
        ))}
      </View>
    )
  }

  return (
    <FlashList
      key={layout}
      ref={listRef}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  gridRow: { flexDirection: 'row', paddingHorizontal: GRID_PADDING },
  listRow: { alignItems: 'center' },
})
