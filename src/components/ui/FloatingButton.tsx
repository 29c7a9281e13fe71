import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, radii, shadows, sizes, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { ScalingPressable } from './ScalingPressable'

/** The bottom padding that lets a list's last item scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + 2 * spacing.lg

interface FloatingButtonProps {
  icon: IconName
  label: string
  onPress: () => void
  isLabelVisible?: boolean
}

export function FloatingButton({
  icon,
  label,
  onPress,
  isLabelVisible = false,
}: FloatingButtonProps): JSX.Element {
  const { primary } = useTheme()
  return (
    <ScalingPressable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isLabelVisible && styles.extended, { backgroundColor: primary }]}
    >
      <Icon name={icon} color="onPrimary" />
      {isLabelVisible && (
        <AppText variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </AppText>
      )}
    </ScalingPressable>
  )
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    height: sizes.floatingButton,
    minWidth: sizes.floatingButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  extended: { paddingLeft: spacing.lg + 2, paddingRight: spacing.xl - 2 },
})
