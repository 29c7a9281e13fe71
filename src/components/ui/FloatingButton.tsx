import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { MAX_BAR_FONT_SCALE, radii, shadows, sizes, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { ScalingPressable } from './ScalingPressable'
import { ToastAnchor } from './ToastAnchor'

/** The bottom padding that lets a list's last item scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + 2 * spacing.lg
const SECONDARY_BUTTON_SIZE = 48

interface FloatingAction {
  icon: IconName
  label: string
  onPress: () => void
}

interface FloatingButtonProps extends FloatingAction {
  isLabelVisible?: boolean
  /** A smaller button beside the main one. */
  secondaryAction?: FloatingAction
}

export function FloatingButton(props: FloatingButtonProps): JSX.Element {
  const { icon, label, onPress, isLabelVisible = false, secondaryAction } = props
  const { primary, surfaceSelected } = useTheme()
  return (
    <ToastAnchor style={styles.row}>
      {secondaryAction && (
        <ScalingPressable
          aria-label={secondaryAction.label}
          onPress={secondaryAction.onPress}
          style={[styles.button, styles.secondary, { backgroundColor: surfaceSelected }]}
        >
          <Icon name={secondaryAction.icon} />
        </ScalingPressable>
      )}
      <ScalingPressable
        aria-label={label}
        onPress={onPress}
        style={[styles.button, isLabelVisible && styles.extended, { backgroundColor: primary }]}
      >
        <Icon name={icon} color="onPrimary" />
        {isLabelVisible && (
          <AppText
            variant="bodyStrong"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {label}
          </AppText>
        )}
      </ScalingPressable>
    </ToastAnchor>
  )
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  button: {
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
  secondary: { height: SECONDARY_BUTTON_SIZE, minWidth: SECONDARY_BUTTON_SIZE },
})
