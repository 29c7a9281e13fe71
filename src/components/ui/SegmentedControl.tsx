import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useServices } from '@/hooks/use-app-context'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, radii, shadows, sizes, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { ScalingPressable } from './ScalingPressable'

interface SegmentedControlProps<T> {
  label: string
  options: readonly { value: T; label: string }[]
  value: T
  onChange: (value: T) => void
}

export function SegmentedControl<T>(props: SegmentedControlProps<T>): JSX.Element {
  const { label, options, value, onChange } = props
  const theme = useTheme()
  const { haptics } = useServices()
  // Enlarged labels need widths that follow their lengths.
  const flexBasis = useWindowDimensions().fontScale > 1 ? 'auto' : 0
  const hasSelection = options.some(option => option.value === value)
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { backgroundColor: theme.surfaceVariant }]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value
        return (
          <ScalingPressable
            key={option.label}
            role="radio"
            accessibilityHint={label}
            aria-checked={isSelected}
            onPress={() => {
              haptics.play('selection')
              onChange(option.value)
            }}
            style={[styles.segment, { flexBasis }]}
          >
            {isSelected && (
              <View style={[styles.indicator, { backgroundColor: theme.surfaceSelected }]} />
            )}
            {!hasSelection && index > 0 && (
              <View style={[styles.divider, { backgroundColor: theme.outline }]} />
            )}
            <AppText
              variant="detailStrong"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </ScalingPressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divider: { position: 'absolute', top: spacing.sm, bottom: spacing.sm, left: 0, width: 1 },
  indicator: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radii.control - 3,
    boxShadow: shadows.card,
  },
})
