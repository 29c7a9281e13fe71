import { useEffect, type JSX } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { ToastMessage } from '@/hooks/use-overlays'
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider'
import { motion, radii, shadows, sizes, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { Button } from './Button'
import { Icon } from './Icon'

/** Clears a tab bar with a floating button above it, and a screen's bottom buttons. */
const BOTTOM_OFFSET = 152
/** Clears a header with a subtitle, at its largest text size. */
const HEADER_OFFSET = 68

const TONE_ICONS = { success: 'check-circle', info: 'information', error: 'alert-circle' } as const

interface ToastProps {
  toast: ToastMessage
  placement: 'top' | 'belowHeader' | 'bottom'
  onHide: () => void
}

export function Toast({ toast, placement, onHide }: ToastProps): JSX.Element {
  const insets = useSafeAreaInsets()
  const opacity = useSharedValue(0)
  const offset = {
    top: { top: insets.top + spacing.sm },
    belowHeader: { top: insets.top + HEADER_OFFSET },
    bottom: { bottom: insets.bottom + BOTTOM_OFFSET },
  }[placement]

  useEffect(() => {
    opacity.set(withTiming(1, { duration: motion.transitionMs }))
    AccessibilityInfo.announceForAccessibility([toast.message, toast.detail].join(' '))
  }, [opacity, toast])

  return (
    <Animated.View
      style={[
        toast.action ? styles.interactive : styles.passive,
        styles.container,
        offset,
        { opacity },
      ]}
    >
      <ThemeProvider isAlwaysDark>
        <ToastContent toast={toast} onHide={onHide} />
      </ThemeProvider>
    </Animated.View>
  )
}

function ToastContent({ toast, onHide }: Omit<ToastProps, 'placement'>): JSX.Element {
  const { message, detail, tone = 'success', action } = toast
  const { surfaceVariant, onSurfaceVariant } = useTheme()
  return (
    <View
      role="alert"
      style={[styles.toast, { backgroundColor: surfaceVariant, borderColor: onSurfaceVariant }]}
    >
      <Icon name={TONE_ICONS[tone]} size={22} color="link" />
      <View style={styles.text}>
        <AppText variant="detailStrong">{message}</AppText>
        {detail !== undefined && <AppText variant="detail">{detail}</AppText>}
      </View>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            onHide()
            action.onPress()
          }}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  interactive: { pointerEvents: 'auto' },
  passive: { pointerEvents: 'none' },
  toast: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
})
