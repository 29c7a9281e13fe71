import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { TimelineFilter } from '@/domain/timeline-filter'
import { formatFilter } from '@/i18n/filter-captions'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { ScalingPressable } from '../ui/ScalingPressable'

export const CATEGORY_ICONS = {
  all: undefined,
  favorites: 'heart-outline',
  milestones: 'star-four-points-outline',
} as const

interface FilterBarProps {
  filter: TimelineFilter
  matchCount: number
  onEdit: () => void
  onClear: () => void
}

/** Says what an active filter shows, so that no photo seems to be missing. */
export function FilterBar({ filter, matchCount, onEdit, onClear }: FilterBarProps): JSX.Element {
  const { primaryContainer } = useTheme()
  const finderStrings = strings.timeline.finder
  const description = formatFilter(filter)
  const countText = finderStrings.formatMatchCount(matchCount)
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }
  return (
    <View style={[styles.bar, { backgroundColor: primaryContainer }]}>
      <ScalingPressable
        aria-label={`${description}, ${countText}`}
        onPress={onEdit}
        style={styles.summary}
      >
        <Icon name={CATEGORY_ICONS[filter.category] ?? 'magnify'} size={20} color="link" />
        <AppText variant="detailStrong" {...textProps} style={styles.description}>
          {description}
        </AppText>
        <AppText variant="detail" color="onSurfaceVariant" {...textProps}>
          {countText}
        </AppText>
      </ScalingPressable>
      <IconButton icon="close" label={finderStrings.clearFilter} onPress={onClear} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    borderRadius: radii.control,
  },
  summary: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  description: { flex: 1 },
})
