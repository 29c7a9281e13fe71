import type { JSX } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { radii } from '@/theme/tokens'

interface ProgressBarProps extends Pick<ViewProps, 'style'> {
  /** From 0 to 1. */
  fraction: number
  /** Without it the bar is decorative, for a figure that text beside it gives. */
  label?: string
}

export function ProgressBar({ fraction, label, style }: ProgressBarProps): JSX.Element {
  const theme = useTheme()
  const percent = Math.round(fraction * 100)
  const accessibilityProps: ViewProps =
    label === undefined
      ? { 'aria-hidden': true }
      : {
          accessible: true,
          role: 'progressbar',
          'aria-label': label,
          'aria-valuemin': 0,
          'aria-valuemax': 100,
          'aria-valuenow': percent,
        }
  return (
    <View
      {...accessibilityProps}
      style={[styles.track, { backgroundColor: theme.surfaceVariant }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: theme.primary }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
})
