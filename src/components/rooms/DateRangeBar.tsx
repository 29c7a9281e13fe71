import isEqual from 'fast-deep-equal'
import { useMemo, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import {
  clampRange,
  createHistogram,
  openRangeEnds,
  resolveRange,
  type DayRange,
  type HistogramBin,
} from '@/domain/roam-days'
import { getEpochDayDate } from '@/domain/timestamps'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { formatRelativeDay } from '@/i18n/room-captions'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/theme/tokens'

import { DateRangeSheet } from './DateRangeSheet'
import type { LogFilter } from './use-log-filter'
import { AppText } from '../ui/AppText'
import { BottomBar } from '../ui/BottomBar'
import { Icon } from '../ui/Icon'
import { ScalingPressable } from '../ui/ScalingPressable'
import { Slider, SLIDER_THUMB_SIZE } from '../ui/Slider'

interface DateRangeBarProps {
  filter: LogFilter
  today: string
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

export function DateRangeBar({ filter, today }: DateRangeBarProps): JSX.Element {
  const { logs, filteredLogs, span, setRange } = filter
  const { range: rangeStrings, formatLogCount } = strings.rooms
  const { showSheet } = useOverlays()
  const bins = useMemo(() => createHistogram(logs, span), [logs, span])
  const maxValue = span.endDay - span.startDay
  const range = resolveRange(filter.range, span)
  const sliderRange = clampRange(range, span)
  const startText = formatRelativeDay(getEpochDayDate(range.startDay), today)
  const endText = formatRelativeDay(getEpochDayDate(range.endDay), today)
  const rangeText =
    range.startDay === range.endDay ? endText : rangeStrings.formatRange(startText, endText)

  const chooseRange = useAsyncAction(async () => {
    const chosenRange = await showSheet<DayRange>(close => (
      <DateRangeSheet range={filter.range} span={span} onSelect={close} />
    ))
    if (chosenRange) setRange(chosenRange)
  })

  function moveThumbs(lowerValue: number, upperValue: number): void {
    const newRange = { startDay: span.startDay + lowerValue, endDay: span.startDay + upperValue }
    // The slider reports every finger movement, most of them within one day.
    if (!isEqual(newRange, sliderRange)) setRange(openRangeEnds(newRange, span))
  }

  return (
    <BottomBar style={styles.bottomBar}>
      <View style={styles.summary}>
        <ScalingPressable
          aria-label={rangeStrings.formatButton(rangeText)}
          onPress={() => chooseRange.run()}
          style={styles.rangeButton}
        >
          <AppText
            variant="detailStrong"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.shrinkable}
          >
            {rangeText}
          </AppText>
          <Icon name="chevron-down" size={20} />
        </ScalingPressable>
        <AppText
          variant="detail"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.shrinkable, styles.count]}
        >
          {filteredLogs.length === logs.length
            ? formatLogCount(logs.length)
            : rangeStrings.formatFilteredCount(filteredLogs.length, logs.length)}
        </AppText>
      </View>
      <Histogram bins={bins} range={range} />
      <Slider
        testID="date-slider"
        thumbs={[
          {
            value: sliderRange.startDay - span.startDay,
            label: rangeStrings.start,
            valueText: startText,
          },
          {
            value: sliderRange.endDay - span.startDay,
            label: rangeStrings.end,
            valueText: endText,
          },
        ]}
        maxValue={maxValue}
        accessibilityStep={Math.ceil((maxValue + 1) / bins.length)}
        onChange={moveThumbs}
      />
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  bottomBar: { paddingTop: spacing.xs },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  rangeButton: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  shrinkable: { flexShrink: 1 },
  count: { textAlign: 'right' },
  histogram: {
    height: HISTOGRAM_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'none',
    // The bars stand on the track, inside the slider's touch target.
    marginBottom: -spacing.lg,
  },
  bar: { borderRadius: 2 },
})
