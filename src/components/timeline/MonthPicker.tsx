import { useMemo, useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { groupByKey } from '@/domain/record-lists'
import type { TimelineMonth } from '@/domain/timeline-rows'
import { deviceCalendar } from '@/i18n/calendar'
import { formatMonth, formatShortMonthName, formatYear } from '@/i18n/formats'
import { strings } from '@/i18n/strings'
import { THUMBNAIL_SIZE } from '@/rendering/rendition-files'
import { getEntryIcon } from '@/theme/entry-icons'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens'

import { PhotoImage } from '../photos/PhotoImage'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { ScalingPressable } from '../ui/ScalingPressable'

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }

interface MonthCellProps {
  startDate: string
  /** Undefined for a month without a record. */
  month: TimelineMonth | undefined
  onPress: () => void
}

function MonthCell({ startDate, month, onPress }: MonthCellProps): JSX.Element {
  const theme = useTheme()
  const photo = month?.photos.at(-1)
  const entry = month?.entries.at(-1)
  const backgroundColor = month ? theme.primaryContainer : theme.surfaceVariant
  const content = (
    <>
      <View style={[styles.picture, { backgroundColor }]}>
        {photo && (
          <PhotoImage photo={photo} size={THUMBNAIL_SIZE} style={StyleSheet.absoluteFill} />
        )}
        {!photo && entry && <Icon name={getEntryIcon(entry)} color="link" />}
      </View>
      <AppText
        variant={month ? 'captionStrong' : 'caption'}
        color={month ? 'onSurface' : 'onSurfaceVariant'}
        isCentered
        {...TEXT_PROPS}
      >
        {formatShortMonthName(startDate)}
      </AppText>
    </>
  )
  if (!month) {
    return (
      <View aria-hidden style={styles.cell}>
        {content}
      </View>
    )
  }
  return (
    <ScalingPressable
      aria-label={strings.timeline.finder.formatGoTo(formatMonth(startDate))}
      onPress={onPress}
      style={styles.cell}
    >
      {content}
    </ScalingPressable>
  )
}

interface YearPickerProps {
  years: readonly string[]
  selectedYear: string
  onSelect: (year: string) => void
}

/** The years wrap instead of scrolling, so that each is one tap away. */
function YearPicker({ years, selectedYear, onSelect }: YearPickerProps): JSX.Element {
  const { primaryContainer } = useTheme()
  return (
    <View role="radiogroup" aria-label={strings.timeline.finder.year} style={styles.years}>
      {years.map(year => (
        <ScalingPressable
          key={year}
          role="radio"
          accessibilityHint={strings.timeline.finder.year}
          aria-checked={year === selectedYear}
          onPress={() => onSelect(year)}
          style={styles.year}
        >
          <View
            style={[
              styles.yearPill,
              year === selectedYear && { backgroundColor: primaryContainer },
            ]}
          >
            <AppText
              variant="detailStrong"
              color={year === selectedYear ? 'onSurface' : 'onSurfaceVariant'}
              {...TEXT_PROPS}
            >
              {year}
            </AppText>
          </View>
        </ScalingPressable>
      ))}
    </View>
  )
}

interface MonthPickerProps {
  /** Newest first. */
  months: readonly TimelineMonth[]
  /** A day in the year to show at first. */
  initialDate: string
  onSelect: (startDate: string) => void
}

export function MonthPicker(props: MonthPickerProps): JSX.Element {
  const { months, initialDate, onSelect } = props
  const [chosenYear, setChosenYear] = useState(() => formatYear(initialDate))
  const monthsByYear = useMemo(
    () => groupByKey(months, month => formatYear(month.startDate)),
    [months]
  )
  // A filter can leave the chosen year empty.
  const yearMonths = monthsByYear.get(chosenYear) ?? months
  const shownDate = yearMonths[0]?.startDate ?? initialDate
  const shownYear = formatYear(shownDate)

  return (
    <View>
      <YearPicker
        years={months.length > 0 ? [...monthsByYear.keys()] : [shownYear]}
        selectedYear={shownYear}
        onSelect={setChosenYear}
      />
      <View style={styles.months}>
        {deviceCalendar.listMonthStarts(shownDate).map(startDate => (
          <MonthCell
            key={startDate}
            startDate={startDate}
            month={yearMonths.find(month => month.startDate === startDate)}
            onPress={() => onSelect(startDate)}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  years: { flexDirection: 'row', flexWrap: 'wrap' },
  year: { height: sizes.touchTarget, justifyContent: 'center' },
  yearPill: { paddingHorizontal: spacing.md - 2, paddingVertical: 6, borderRadius: radii.control },
  months: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '25%', gap: spacing.xs, padding: spacing.xs },
  picture: {
    aspectRatio: 1.2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
})
