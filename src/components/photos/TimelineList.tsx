import { FlashList } from '@shopify/flash-list'
import { useMemo, type JSX, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { Photo, Settings } from '@/domain/schemas'
import { createTimelineRows, type TimelineRow } from '@/domain/timeline-rows'

import { MonthHeading } from './MonthHeading'
import type { PhotoPressHandlers } from './photo-press-props'
import { PhotoGrid } from './PhotoGrid'
import { TimelinePrint } from './TimelinePrint'
import { useScrollToNewest } from './use-scroll-to-newest'
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton'

interface PrintListProps extends PhotoPressHandlers {
  /** Oldest first. */
  photos: readonly Photo[]
  dayOneDate: string
  header?: ReactElement | null
}

interface TimelineListProps extends PrintListProps {
  layout: Settings['timelineLayout']
}

export function TimelineList({ layout, ...listProps }: TimelineListProps): JSX.Element {
  if (layout === 'grid')
    return <PhotoGrid {...listProps} bottomPadding={FLOATING_BUTTON_CLEARANCE} />
  return <PrintList {...listProps} />
}

function PrintList({ photos, header, ...printProps }: PrintListProps): JSX.Element {
  const rows = useMemo(() => createTimelineRows(photos), [photos])
  const listRef = useScrollToNewest<TimelineRow>(photos)
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => `${row.type}:${row.photo.id}`}
      getItemType={row => row.type}
      renderItem={({ item: { type, photo } }) =>
        type === 'heading' ? (
          <MonthHeading takenAt={photo.takenAt} dayOneDate={printProps.dayOneDate} />
        ) : (
          <TimelinePrint photo={photo} {...printProps} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
})
