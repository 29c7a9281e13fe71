import { FlashList } from '@shopify/flash-list'
import { useMemo, type JSX, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { Cat, Photo, Settings } from '@/domain/schemas'
import { createTimelineRows, type TimelineRow } from '@/domain/timeline-rows'

import { MonthHeading } from './MonthHeading'
import type { PhotoPressHandlers } from './photo-press-props'
import { PhotoGrid } from './PhotoGrid'
import { TimelinePrint } from './TimelinePrint'
import { useScrollToNewest } from './use-scroll-to-newest'
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton'

interface PrintListProps extends PhotoPressHandlers {
  cat: Cat
  /** Oldest first. */
  photos: readonly Photo[]
  dayOneDate: string
  header?: ReactElement | null
}

interface TimelineListProps extends PrintListProps {
  layout: Settings['timelineLayout']
}

export function TimelineList({ layout, cat, ...listProps }: TimelineListProps): JSX.Element {
  if (layout === 'grid')
    return <PhotoGrid {...listProps} bottomPadding={FLOATING_BUTTON_CLEARANCE} />
  return <PrintList cat={cat} {...listProps} />
}

function PrintList({ cat, photos, header, ...printProps }: PrintListProps): JSX.Element {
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
          <MonthHeading cat={cat} takenAt={photo.takenAt} dayOneDate={printProps.dayOneDate} />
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
