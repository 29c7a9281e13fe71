import { useDeferredValue, useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import {
  isFilterActive,
  TIMELINE_CATEGORIES,
  type TimelineFilter,
  type TimelineRecords,
} from '@/domain/timeline-filter'
import { getNoMatchMessage } from '@/i18n/filter-captions'
import { strings } from '@/i18n/strings'
import { sizes, spacing } from '@/theme/tokens'

import { CATEGORY_ICONS } from './FilterBar'
import { MonthPicker } from './MonthPicker'
import { SearchField } from './SearchField'
import { useTimelineMonths } from './use-timeline-months'
import { AlertText } from '../ui/AlertText'
import { Button } from '../ui/Button'
import { Chip } from '../ui/Chip'
import { SheetContent } from '../ui/SheetContent'

interface FinderSheetProps {
  records: TimelineRecords
  initialFilter: TimelineFilter
  initialDate: string
  /** Called at each change, so that the timeline behind the sheet follows it. */
  onFilterChange: (filter: TimelineFilter) => void
  onSelectMonth: (startDate: string) => void
  onDone: () => void
}

/** The search, the filters and the month picker, which offers the months that have a match. */
export function FinderSheet(props: FinderSheetProps): JSX.Element {
  const { records, initialFilter, initialDate, onFilterChange, onSelectMonth, onDone } = props
  const finderStrings = strings.timeline.finder
  const [filter, setFilter] = useState(initialFilter)
  const appliedFilter = useDeferredValue(filter)
  const { photos, entries, months } = useTimelineMonths(records, appliedFilter)
  const matchCount = photos.length + entries.length

  function changeFilter(changes: Partial<TimelineFilter>): void {
    const changedFilter = { ...filter, ...changes }
    setFilter(changedFilter)
    onFilterChange(changedFilter)
  }

  return (
    <SheetContent>
      <SearchField
        query={filter.query}
        onChange={query => changeFilter({ query })}
        onSubmit={onDone}
      />
      <View style={styles.chips}>
        {TIMELINE_CATEGORIES.map(category => (
          <Chip
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={finderStrings.categoryNames[category]}
            isChecked={category === filter.category}
            onPress={() => changeFilter({ category })}
          />
        ))}
      </View>
      {matchCount === 0 && (
        <AlertText color="onSurfaceVariant" isCentered style={styles.noMatches}>
          {getNoMatchMessage(appliedFilter)}
        </AlertText>
      )}
      {matchCount > 0 && isFilterActive(appliedFilter) && (
        <Button label={finderStrings.formatShowMatches(matchCount)} onPress={onDone} />
      )}
      <MonthPicker months={months} initialDate={initialDate} onSelect={onSelectMonth} />
    </SheetContent>
  )
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  // As tall as the button that it replaces, so that the search field does not move while typing.
  noMatches: { minHeight: sizes.control, paddingVertical: 6 },
})
