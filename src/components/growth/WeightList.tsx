import { FlashList } from '@shopify/flash-list'
import { useMemo, type JSX, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { WEIGHT_SYSTEMS, type WeightEntry } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useWeightSystem } from '@/hooks/use-weight-system'
import { formatWeight, formatWeightTrend } from '@/i18n/entry-captions'
import { formatShortDate } from '@/i18n/formats'
import { strings } from '@/i18n/strings'
import { setViewPreferences } from '@/store/settings-actions'
import { sizes, spacing } from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { ListGroupCell } from '../ui/ListGroupCell'
import { ListRow } from '../ui/ListRow'
import { SegmentedControl } from '../ui/SegmentedControl'

const SYSTEM_OPTIONS = WEIGHT_SYSTEMS.map(system => ({
  value: system,
  label: strings.journal.growth.systemNames[system],
}))

interface WeightRow {
  weight: WeightEntry
  previousWeight: WeightEntry | undefined
  isLatest: boolean
}

interface WeightListProps {
  /** Oldest first; the list shows them newest first. */
  weights: readonly WeightEntry[]
  onEdit: (weight: WeightEntry) => void
  /** Scrolls with the list, above it. */
  children: ReactNode
}

/** Every point of the chart as text. */
export function WeightList({ weights, onEdit, children }: WeightListProps): JSX.Element {
  const context = useAppContext()
  const insets = useSafeAreaInsets()
  const system = useWeightSystem()
  const growthStrings = strings.journal.growth
  const rows = useMemo(
    () =>
      weights
        .map((weight, index) => ({
          weight,
          previousWeight: weights[index - 1],
          isLatest: index === weights.length - 1,
        }))
        .reverse(),
    [weights]
  )

  function renderRow({ weight, previousWeight, isLatest }: WeightRow): JSX.Element {
    return (
      <ListGroupCell isFirst={isLatest} isLast={!previousWeight}>
        <ListRow
          title={formatWeight(weight, system)}
          value={formatShortDate(weight.occurredAt)}
          detail={previousWeight && formatWeightTrend(previousWeight, weight, system)}
          hasChevron={false}
          onPress={() => onEdit(weight)}
        />
      </ListGroupCell>
    )
  }

  const header = (
    <View style={styles.header}>
      {children}
      {weights.length > 0 && (
        <View style={styles.heading}>
          <AppText role="heading" variant="detailStrong">
            {growthStrings.weights}
          </AppText>
          <View style={styles.systems}>
            <SegmentedControl
              label={growthStrings.systemLabel}
              options={SYSTEM_OPTIONS}
              value={system}
              onChange={weightSystem => setViewPreferences(context, { weightSystem })}
            />
          </View>
        </View>
      )}
    </View>
  )

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.weight.id}
      renderItem={({ item }) => renderRow(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  systems: { width: WEIGHT_SYSTEMS.length * sizes.control + 2 * spacing.xs },
})
