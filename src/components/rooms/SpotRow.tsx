import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { joinDetails } from '@/i18n/captions'
import { formatNumber } from '@/i18n/formats'
import { strings } from '@/i18n/strings'
import { sizes, spacing } from '@/theme/tokens'

import type { TitledSpot } from './use-ranked-spots'
import { AppText } from '../ui/AppText'
import { IconButton } from '../ui/IconButton'
import { ProgressBar } from '../ui/ProgressBar'
import { ScalingPressable } from '../ui/ScalingPressable'

interface SpotRowProps {
  spot: TitledSpot
  onPress: (spot: TitledSpot) => void
  onAdd: (spot: TitledSpot) => void
}

/** Keeps the bar of a single log visible beside a spot with hundreds. */
const MIN_BAR_FRACTION = 0.03

export function SpotRow({ spot, onPress, onAdd }: SpotRowProps): JSX.Element {
  const { title, logCount, weight, usualPeriod, isRemoved } = spot
  const spotStrings = strings.rooms.spots
  const periodText = usualPeriod && spotStrings.usualPeriods[usualPeriod]
  const label = [title, strings.rooms.formatLogCount(logCount), periodText].filter(Boolean)
  return (
    <View style={styles.row}>
      <ScalingPressable
        aria-label={label.join(', ')}
        onPress={() => onPress(spot)}
        style={styles.summary}
      >
        <View style={styles.titleLine}>
          <AppText style={styles.shrinkable}>{title}</AppText>
          <AppText variant="detail" color="onSurfaceVariant" style={styles.shrinkable}>
            {joinDetails(formatNumber(logCount), periodText)}
          </AppText>
        </View>
        <ProgressBar fraction={Math.max(weight, MIN_BAR_FRACTION)} style={styles.bar} />
      </ScalingPressable>
      <View style={styles.action}>
        {!isRemoved && (
          <IconButton
            variant="tonal"
            icon="plus"
            label={spotStrings.formatAdd(title)}
            onPress={() => onAdd(spot)}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  summary: {
    flex: 1,
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
  bar: { height: 5 },
  action: { width: sizes.touchTarget },
})
