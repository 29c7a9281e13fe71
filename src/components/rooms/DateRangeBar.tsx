import { useMemo, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import {
  createHistogram,
  getEpochDayDate,
  type DayRange,
  type HistogramBin,
} from '@/domain/roam-days'
import type { RoamLog } from '@/domain/schemas'
import { formatRelativeDay } from '@/i18n/room-captions'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { BottomBar } from '../ui/BottomBar'
import { Slider, SLIDER_THUMB_SIZE } from '../ui/Slider'

interface DateRangeBarProps {
  /** Every log of the room, sorted by `sortLogsByDay`. */
  logs: readonly RoamLog[]
  filteredCount: number
  span: DayRange
  /** Inside `span`. */
  range: DayRange
  today: string
  onChange: (range: DayRange) => void
}

const HISTOGRAM_HEIGHT = 24
const EMPTY_BAR_HEIGHT = 2
const MIN_BAR_HEIGHT = 5
const MAX_BAR_WIDTH = 12
/** The width that all bars share, which leaves gaps between them on the narrowest phone. */
const TOTAL_BAR_WIDTH = 220

/** Spreads the bars so that the first and the last are centered on the ends of the track. */
function Histogram({ bins, range }: { bins: HistogramBin[]; range: DayRange }): JSX.Element {
  const theme = useTheme()
  const maxCount = Math.max(...bins.map(bin => bin.logCount))
  const width = Math.min(MAX_BAR_WIDTH, TOTAL_BAR_WIDTH / bins.length)
  const layout = {
    paddingHorizontal: (SLIDER_THUMB_SIZE - width) / 2,
    justifyContent: bins.length === 1 ? 'flex-end' : 'space-between',
  } as const
  return (
    <View aria-hidden style={[styles.histogram, layout]}>
      {bins.map(({ startDay, endDay, logCount }, index) => {
        const isInRange = endDay >= range.startDay && startDay <= range.endDay
        const height =
          logCount === 0
            ? EMPTY_BAR_HEIGHT
            : Math.max(MIN_BAR_HEIGHT, (HISTOGRAM_HEIGHT * logCount) / maxCount)
        const color = isInRange
          ? { backgroundColor: theme.primary, opacity: 0.55 }
          : { backgroundColor: theme.outline }
        return <View key={index} style={[styles.bar, { width, height }, color]} />
      })}
    </View>
  )
}

export function DateRangeBar(props: DateRangeBarProps): JSX.Element {
  const { logs, filteredCount, span, range, today, onChange } = props
  const { view, formatLogCount } = strings.rooms
  const bins = useMemo(() => createHistogram(logs, span), [logs, span])
  const maxValue = span.endDay - span.startDay
  const startText = formatRelativeDay(getEpochDayDate(range.startDay), today)
  const endText = formatRelativeDay(getEpochDayDate(range.endDay), today)
  return (
    <BottomBar>
      <View style={styles.summary}>
        <AppText variant="detailStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {range.startDay === range.endDay ? endText : view.formatRange(startText, endText)}
        </AppText>
        <AppText
          variant="detail"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {filteredCount === logs.length
            ? formatLogCount(logs.length)
            : view.formatFilteredCount(filteredCount, logs.length)}
        </AppText>
      </View>
      <Histogram bins={bins} range={range} />
      <Slider
        testID="date-slider"
        thumbs={[
          { value: range.startDay - span.startDay, label: view.rangeStart, valueText: startText },
          { value: range.endDay - span.startDay, label: view.rangeEnd, valueText: endText },
        ]}
        maxValue={maxValue}
        accessibilityStep={Math.ceil((maxValue + 1) / bins.length)}
        onChange={(lower, upper) =>
          onChange({ startDay: span.startDay + lower, endDay: span.startDay + upper })
        }
      />
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  histogram: {
    height: HISTOGRAM_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: spacing.sm,
    // The bars stand on the track, inside the slider's touch target.
    marginBottom: -spacing.lg,
  },
  bar: { borderRadius: 2 },
})
