import { FlashList } from '@shopify/flash-list'
import { useEffect, useEffectEvent, useMemo, type JSX, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { JournalEntry, Settings } from '@/domain/schemas'
import { createTimelineRows, type TimelineMonth, type TimelineRow } from '@/domain/timeline-rows'
import { indexPreviousWeights } from '@/domain/weight'
import type { CatTimeline } from '@/hooks/use-records'
import { formatAge } from '@/i18n/ages'
import { formatMonth } from '@/i18n/formats'
import { sizes } from '@/theme/tokens'

import { MonthHeading } from './MonthHeading'
import { EntrySlip } from '../journal/EntrySlip'
import type { PhotoPressHandlers } from '../photos/photo-press-props'
import { GRID_COLUMN_COUNT, GRID_PADDING, PhotoTile } from '../photos/PhotoTile'
import { TimelinePrint } from '../photos/TimelinePrint'
import { useScrollToNewest } from '../photos/use-scroll-to-newest'
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton'

/** Each new object scrolls the list once: to the row with `rowKey`, or to the top for null. */
export interface ScrollRequest {
  rowKey: string | null
}

interface TimelineListProps extends PhotoPressHandlers {
  timeline: CatTimeline
  /** All of the cat's entries, whatever `months` holds. */
  entries: readonly JournalEntry[]
  months: readonly TimelineMonth[]
  layout: Settings['timelineLayout']
  scrollRequest: ScrollRequest | null
  header: ReactElement | null
  onPressMonth: (month: TimelineMonth) => void
  onPressEntry: (entry: JournalEntry) => void
}

function listHeadingIndexes(rows: readonly TimelineRow[]): number[] {
  const indexes: number[] = []
  rows.forEach((row, index) => {
    if (row.type === 'heading') indexes.push(index)
  })
  return indexes
}

export function TimelineList(props: TimelineListProps): JSX.Element {
  const { timeline, entries, months, layout, scrollRequest, header } = props
  const { dayOneDate, hasDayCount } = timeline
  const photoProps = { dayOneDate, onPress: props.onPress, onLongPress: props.onLongPress }
  const listRef = useScrollToNewest<TimelineRow>(timeline.photos)
  const rows = useMemo(
    () => createTimelineRows(months, layout === 'grid' ? GRID_COLUMN_COUNT : 1),
    [layout, months]
  )
  const headingIndexes = useMemo(() => listHeadingIndexes(rows), [rows])
  const previousWeights = useMemo(() => indexPreviousWeights(entries), [entries])

  const scrollToRow = useEffectEvent(({ rowKey }: ScrollRequest) => {
    const index = rowKey === null ? 0 : rows.findIndex(row => row.key === rowKey)
    // Any row but a heading would be partly under the sticky heading.
    const viewOffset = rows[index]?.type === 'heading' ? 0 : -sizes.touchTarget
    if (index <= 0) listRef.current?.scrollToOffset({ offset: 0, animated: false })
    else void listRef.current?.scrollToIndex({ index, viewOffset, animated: false })
  })

  useEffect(() => {
    if (scrollRequest) scrollToRow(scrollRequest)
  }, [scrollRequest])

  function renderRow(row: TimelineRow): JSX.Element {
    switch (row.type) {
      case 'heading':
        return (
          <MonthHeading
            monthText={formatMonth(row.month.startDate)}
            ageText={formatAge(timeline, row.month.latestDate)}
            onPress={() => props.onPressMonth(row.month)}
          />
        )
      case 'print':
        return <TimelinePrint photo={row.photo} {...photoProps} />
      case 'tiles':
        return (
          <View style={styles.tiles}>
            {row.photos.map((photo, columnIndex) => (
              <PhotoTile key={columnIndex} photo={photo} {...photoProps} />
            ))}
          </View>
        )
      case 'entry':
        return (
          <EntrySlip
            entry={row.entry}
            dayOneDate={hasDayCount ? dayOneDate : null}
            previousWeight={previousWeights.get(row.key)}
            onPress={props.onPressEntry}
          />
        )
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      // The list reuses a cell by key, and a print shares `row.key` with the tiles that it starts.
      keyExtractor={row => `${row.type} ${row.key}`}
      getItemType={row => row.type}
      renderItem={({ item }) => renderRow(item)}
      stickyHeaderIndices={headingIndexes}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  tiles: { flexDirection: 'row', paddingHorizontal: GRID_PADDING },
})
