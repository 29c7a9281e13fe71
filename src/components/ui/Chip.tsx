import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { ScalingPressable } from './ScalingPressable'

interface ChipProps {
  label: string
  icon?: IconName
  /** Without it the chip is a plain label. */
  onPress?: () => void
  /** Makes the chip a checkbox. */
  isChecked?: boolean
  isDisabled?: boolean
}

export function Chip({ label, icon, onPress, isChecked, isDisabled }: ChipProps): JSX.Element {
  const theme = useTheme()
  const foreground = isChecked ? 'background' : 'onSurface'
  const backgroundColor = isChecked ? theme.onSurface : theme.surface
  const borderColor = isChecked ? theme.onSurface : theme.outline
  const visibleIcon = isChecked ? 'check' : icon
  const pill = (
    <View style={[styles.pill, { backgroundColor, borderColor }]}>
      {visibleIcon && <Icon name={visibleIcon} size={18} color={foreground} />}
      <AppText
        variant="detailStrong"
        color={foreground}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  )
  if (!onPress) return <View style={styles.touchTarget}>{pill}</View>
  return (
    <ScalingPressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.touchTarget}
    >
      {pill}
    </ScalingPressable>
  )
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm - 1,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
})
