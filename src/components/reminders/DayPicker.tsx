import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { useLayoutSize } from '@/hooks/use-layout-size'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, radii, sizes } from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { ScalingPressable } from '../ui/ScalingPressable'

export interface DayOption {
  value: number
  text: string
  accessibilityLabel: string
}

interface DayPickerProps {
  label: string
  options: readonly DayOption[]
  value: number
  onChange: (value: number) => void
}

/** A grid of days with seven columns, or four where seven would be too narrow to press. */
export function DayPicker({ label, options, value, onChange }: DayPickerProps): JSX.Element {
  const { primary } = useTheme()
  const { size, onLayout } = useLayoutSize()
  const dayWidth = size.width >= 7 * sizes.touchTarget ? '14.28%' : '25%'
  return (
    <View onLayout={onLayout} style={styles.field}>
      <AppText variant="detailStrong">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => {
          const isSelected = option.value === value
          return (
            <ScalingPressable
              key={option.value}
              role="radio"
              accessibilityHint={label}
              aria-label={option.accessibilityLabel}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.day, { width: dayWidth }, isSelected && { backgroundColor: primary }]}
            >
              <AppText
                variant="detailStrong"
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.text}
              </AppText>
            </ScalingPressable>
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  day: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
})
