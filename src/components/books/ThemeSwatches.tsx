import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { BOOK_THEMES, type BookTheme } from '@/domain/schemas'
import { useServices } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { BOOK_COLORS } from '@/theme/book-themes'
import { paperColors } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeProvider'
import { radii, sizes, spacing } from '@/theme/tokens'

import { ScalingPressable } from '../ui/ScalingPressable'

interface ThemeSwatchesProps {
  value: BookTheme
  onChange: (theme: BookTheme) => void
}

export function ThemeSwatches({ value, onChange }: ThemeSwatchesProps): JSX.Element {
  const { onSurface } = useTheme()
  const { haptics } = useServices()
  const { theme: label, themeNames } = strings.books.builder
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {BOOK_THEMES.map(theme => (
        <ScalingPressable
          key={theme}
          role="radio"
          accessibilityHint={label}
          aria-label={themeNames[theme]}
          aria-checked={theme === value}
          onPress={() => {
            haptics.play('selection')
            onChange(theme)
          }}
          style={[styles.ring, theme === value && { borderColor: onSurface }]}
        >
          <View
            style={[
              styles.swatch,
              { backgroundColor: theme === 'white' ? paperColors.white : BOOK_COLORS[theme].tint },
            ]}
          />
        </ScalingPressable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  swatch: { flex: 1, borderWidth: 1, borderColor: '#00000030', borderRadius: radii.pill },
})
