import { useMemo } from 'react'

import {
  filterTimeline,
  isFilterActive,
  type TimelineFilter,
  type TimelineRecords,
} from '@/domain/timeline-filter'
import { groupByMonth, type TimelineMonth } from '@/domain/timeline-rows'
import { useAppState } from '@/hooks/use-app-context'
import { deviceCalendar } from '@/i18n/calendar'
import { getEntrySearchText } from '@/i18n/entry-captions'

interface TimelineMonths extends TimelineRecords {
  /** Newest first. */
  months: TimelineMonth[]
}

/** Returns what the timeline shows. The grid has entries only as matches, or without any photo. */
export function useTimelineMonths(
  { photos, entries }: TimelineRecords,
  filter: TimelineFilter
): TimelineMonths {
  const isGrid = useAppState(state => state.settings.timelineLayout === 'grid')
  return useMemo(() => {
    const hasEntries = !isGrid || isFilterActive(filter) || photos.length === 0
    const candidates = { photos, entries: hasEntries ? entries : [] }
    const records = filterTimeline(candidates, filter, getEntrySearchText)
    return { ...records, months: groupByMonth(records, deviceCalendar) }
  }, [entries, filter, isGrid, photos])
}
