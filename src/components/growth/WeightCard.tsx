import type { SkCanvas } from '@shopify/react-native-skia'
import { useCallback, type JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { getBirthDate } from '@/domain/day-count'
import type { Cat, WeightEntry } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { useToday } from '@/hooks/use-today'
import { useWeightSystem } from '@/hooks/use-weight-system'
import { formatWeight, formatWeightChange } from '@/i18n/entry-captions'
import { formatRecentDate } from '@/i18n/formats'
import { strings } from '@/i18n/strings'
import { drawWeightChart } from '@/rendering/weight-chart'
import { ENTRY_KIND_ICONS } from '@/theme/entry-icons'
import { useTheme } from '@/theme/ThemeProvider'
import {
  MAX_BAR_FONT_SCALE,
  MAX_HEADING_FONT_SCALE,
  radii,
  shadows,
  spacing,
  typography,
} from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { IconBadge } from '../ui/Icon'
import { SkiaPicture } from '../ui/SkiaPicture'

const CHART_HEIGHT = 190

interface WeightCardProps {
  cat: Cat
  /** Oldest first. */
  weights: readonly WeightEntry[]
  onAdd: () => void
}

function WeightChartView({ cat, weights }: Omit<WeightCardProps, 'onAdd'>): JSX.Element {
  const { fonts } = useAppContext()
  const theme = useTheme()
  const system = useWeightSystem()
  const { fontScale } = useWindowDimensions()
  const { size, isMeasured, onLayout } = useLayoutSize()
  const { width } = size
  const birthDate = getBirthDate(cat)
  const fontSize = (typography.caption.fontSize - 1) * Math.min(fontScale, MAX_BAR_FONT_SCALE)
  const draw = useCallback(
    (canvas: SkCanvas) => {
      const bounds = { x: 0, y: 0, width, height: CHART_HEIGHT }
      const colors = {
        line: theme.link,
        grid: theme.outline,
        label: theme.onSurfaceVariant,
        background: theme.surface,
      }
      drawWeightChart(canvas, fonts, weights, bounds, { system, birthDate, fontSize, colors })
    },
    [birthDate, fontSize, fonts, system, theme, weights, width]
  )
  return (
    <View onLayout={onLayout} style={styles.chart}>
      {isMeasured && <SkiaPicture width={width} height={CHART_HEIGHT} draw={draw} />}
    </View>
  )
}

/** The latest weight, its change and the chart, or an invitation to add the first weight. */
export function WeightCard({ cat, weights, onAdd }: WeightCardProps): JSX.Element {
  const { surface } = useTheme()
  const system = useWeightSystem()
  const today = useToday()
  const growthStrings = strings.journal.growth
  const firstWeight = weights[0]
  const latestWeight = weights.at(-1)
  const previousWeight = weights.at(-2)
  const cardStyle = [styles.card, { backgroundColor: surface }]

  if (!firstWeight || !latestWeight) {
    return (
      <View style={[cardStyle, styles.empty]}>
        <IconBadge name={ENTRY_KIND_ICONS.weight} size={64} />
        <AppText
          role="heading"
          variant="title"
          isCentered
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        >
          {growthStrings.noWeights.title}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {growthStrings.noWeights.formatMessage(cat.name)}
        </AppText>
        <Button icon="plus" label={growthStrings.addWeight} onPress={onAdd} style={styles.add} />
      </View>
    )
  }

  const latestText = formatWeight(latestWeight, system)
  return (
    <View style={cardStyle}>
      <View style={styles.summary}>
        <AppText variant="display" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {latestText}
        </AppText>
        <AppText variant="detail" color="onSurfaceVariant" style={styles.change}>
          {previousWeight
            ? strings.journal.weight.formatChangeSince(
                formatWeightChange(previousWeight, latestWeight, system),
                formatRecentDate(previousWeight.occurredAt, today)
              )
            : growthStrings.formatWeighedOn(formatRecentDate(latestWeight.occurredAt, today))}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={growthStrings.formatChartLabel(formatWeight(firstWeight, system), latestText)}
      >
        <WeightChartView cat={cat} weights={weights} />
      </View>
      {!previousWeight && (
        <AppText variant="detail" color="onSurfaceVariant" isCentered>
          {growthStrings.oneWeightHint}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  empty: { alignItems: 'center', paddingTop: spacing.xl, paddingBottom: spacing.lg },
  add: { alignSelf: 'stretch', marginTop: spacing.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  change: { flexShrink: 1 },
  chart: { height: CHART_HEIGHT, marginLeft: -spacing.sm },
})
