import isEqual from 'fast-deep-equal'
import { useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import {
  createExactRange,
  getPresetRange,
  RANGE_PRESETS,
  resolveRange,
  type DayRange,
} from '@/domain/roam-days'
import { createCalendarDate, getEpochDayDate, getWallClockDate } from '@/domain/timestamps'
import { useToday } from '@/hooks/use-today'
import { formatShortDate } from '@/i18n/formats'
import { strings } from '@/i18n/strings'
import { spacing } from '@/theme/tokens'

import { Button } from '../ui/Button'
import { Chip } from '../ui/Chip'
import { DateField } from '../ui/DateField'
import { SheetContent } from '../ui/SheetContent'

interface DateRangeSheetProps {
  range: DayRange
  span: DayRange
  onSelect: (range: DayRange) => void
}

/** Offers presets and exact dates, because the slider skips days over a long history. */
export function DateRangeSheet({ range, span, onSelect }: DateRangeSheetProps): JSX.Element {
  const today = useToday()
  const rangeStrings = strings.rooms.range
  const { startDay, endDay } = resolveRange(range, span)
  const [startDate, setStartDate] = useState(getEpochDayDate(startDay))
  const [endDate, setEndDate] = useState(getEpochDayDate(endDay))

  function renderDateField(
    label: string,
    date: string,
    onChange: (date: string) => void
  ): JSX.Element {
    return (
      <DateField
        mode="date"
        label={label}
        icon="calendar-outline"
        value={getWallClockDate(date)}
        valueText={formatShortDate(date)}
        onChange={value => onChange(createCalendarDate(value))}
      />
    )
  }

  return (
    <SheetContent
      title={rangeStrings.title}
      actions={
        <Button
          label={rangeStrings.apply}
          onPress={() => onSelect(createExactRange(startDate, endDate, today))}
        />
      }
    >
      <View style={styles.presets}>
        {RANGE_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={rangeStrings.presets[preset]}
            isChecked={isEqual(range, getPresetRange(preset, today))}
            onPress={() => onSelect(getPresetRange(preset, today))}
          />
        ))}
      </View>
      {renderDateField(rangeStrings.start, startDate, setStartDate)}
      {renderDateField(rangeStrings.end, endDate, setEndDate)}
    </SheetContent>
  )
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})
