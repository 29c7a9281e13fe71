import { startTransition, useState } from 'react'

import type { Settings } from '@/domain/schemas'
import {
  EMPTY_TIMELINE_FILTER,
  isFilterActive,
  type TimelineFilter,
  type TimelineRecords,
} from '@/domain/timeline-filter'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { setViewPreferences } from '@/store/settings-actions'

import { FinderSheet } from './FinderSheet'
import type { ScrollRequest } from './TimelineList'

interface TimelineView {
  filter: TimelineFilter
  layout: Settings['timelineLayout']
  scrollRequest: ScrollRequest | null
  toggleLayout: () => void
  clearFilter: () => void
  /** Opens the sheet at the year of `date`. */
  openFinder: (date: string) => void
  /** Scrolls to an entry, after leaving the filter and the grid, which could hide it. */
  revealEntry: (entryId: string) => void
}

/** Holds what the timeline shows and where it is scrolled to. */
export function useTimelineView(records: TimelineRecords): TimelineView {
  const context = useAppContext()
  const { showSheet } = useOverlays()
  const layout = useAppState(state => state.settings.timelineLayout)
  const [filter, setFilter] = useState(EMPTY_TIMELINE_FILTER)
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest | null>(null)

  function applyFilter(changedFilter: TimelineFilter): void {
    setFilter(changedFilter)
    setScrollRequest({ rowKey: null })
  }

  function toggleLayout(): void {
    setViewPreferences(context, { timelineLayout: layout === 'list' ? 'grid' : 'list' })
    setScrollRequest({ rowKey: null })
  }

  function clearFilter(): void {
    if (isFilterActive(filter)) applyFilter(EMPTY_TIMELINE_FILTER)
  }

  function revealEntry(entryId: string): void {
    if (layout === 'grid') setViewPreferences(context, { timelineLayout: 'list' })
    setFilter(EMPTY_TIMELINE_FILTER)
    setScrollRequest({ rowKey: entryId })
  }

  const finder = useAsyncAction((date: string) =>
    showSheet(close => (
      <FinderSheet
        records={records}
        initialFilter={filter}
        initialDate={date}
        onFilterChange={changedFilter => startTransition(() => applyFilter(changedFilter))}
        onSelectMonth={startDate => {
          setScrollRequest({ rowKey: startDate })
          close()
        }}
        onDone={() => close()}
      />
    ))
  )

  const openFinder = finder.run
  return { filter, layout, scrollRequest, toggleLayout, clearFilter, openFinder, revealEntry }
}
