import type { JSX } from 'react'
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { radii, sizes, spacing } from '@/theme/tokens'

import { AppText, type ThemeColor } from './AppText'
import { Icon, type IconName } from './Icon'
import { ScalingPressable } from './ScalingPressable'

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'onSurface' },
  destructive: { background: 'error', foreground: 'onError' },
  destructiveSecondary: { background: 'surfaceVariant', foreground: 'error' },
  text: { background: null, foreground: 'link' },
  destructiveText: { background: null, foreground: 'error' },
} satisfies Record<string, { background: ThemeColor | null; foreground: ThemeColor }>

/** Replaces a disabled button's fill, because a faded accent color hides its label. */
const DISABLED_COLORS = { background: 'outline', foreground: 'onSurface' } as const

/** iOS scales text past 3 times, at which a sheet's pinned buttons would exceed the screen. */
const DEFAULT_MAX_FONT_SCALE = 2

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  icon?: IconName
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
  maxFontScale?: number
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  maxFontScale = DEFAULT_MAX_FONT_SCALE,
  style,
}: ButtonProps): JSX.Element {
  const theme = useTheme()
  const isFilled = VARIANTS[variant].background !== null
  const { background, foreground } = isFilled && isDisabled ? DISABLED_COLORS : VARIANTS[variant]
  return (
    <ScalingPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => {
        if (!isBusy) onPress()
      }}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: theme[background] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={theme[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalingPressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  filled: {
    minHeight: sizes.control,
    borderRadius: radii.control,
    paddingHorizontal: spacing.lg,
  },
  label: { flexShrink: 1 },
})
