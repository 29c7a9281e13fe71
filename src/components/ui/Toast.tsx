import { useEffect, useRef, type JSX } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useLayoutSize } from '@/hooks/use-layout-size'
import type { ToastMessage } from '@/hooks/use-overlays'
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider'
import { MAX_PINNED_FONT_SCALE, motion, radii, shadows, sizes, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { Button } from './Button'
import { Icon } from './Icon'
import { HEADER_HEIGHT } from './ScreenHeader'
import { TOAST_GAP } from './toast-position'
import type { ToastAnchorEntry } from './ToastAnchor'
import { useToastOffset } from './use-toast-offset'

const TONE_ICONS = { success: 'check-circle', info: 'information', error: 'alert-circle' } as const

interface ToastProps {
  toast: ToastMessage
  placement: 'top' | 'belowHeader' | 'bottom'
  /** The views that a toast at the bottom stays above. */
  anchors: readonly ToastAnchorEntry[]
  onHide: () => void
}

export function Toast({ toast, placement, anchors, onHide }: ToastProps): JSX.Element {
  const insets = useSafeAreaInsets()
  const opacity = useSharedValue(0)
  const areaRef = useRef<View>(null)
  const { size, isMeasured, onLayout } = useLayoutSize()
  const offset = useToastOffset(areaRef, isMeasured ? size.height : sizes.control, anchors)
  const position = {
    top: { top: 0 },
    belowHeader: { top: HEADER_HEIGHT + spacing.xs },
    bottom: { bottom: offset },
  }[placement]

  useEffect(() => {
    opacity.set(withTiming(1, { duration: motion.transitionMs }))
    AccessibilityInfo.announceForAccessibility([toast.message, toast.detail].join(' '))
  }, [opacity, toast])

  return (
    <View
      ref={areaRef}
      collapsable={false}
      style={[styles.area, { top: insets.top + TOAST_GAP, bottom: insets.bottom + TOAST_GAP }]}
    >
      <Animated.View
        testID="toast"
        onLayout={onLayout}
        style={[
          toast.action ? styles.interactive : styles.passive,
          styles.container,
          position,
          { opacity },
        ]}
      >
        <ThemeProvider isAlwaysDark>
          <ToastContent toast={toast} onHide={onHide} />
        </ThemeProvider>
      </Animated.View>
    </View>
  )
}

function ToastContent({ toast, onHide }: Pick<ToastProps, 'toast' | 'onHide'>): JSX.Element {
  const { message, detail, tone = 'success', action } = toast
  const { surfaceVariant, onSurfaceVariant } = useTheme()
  return (
    <View
      role="alert"
      style={[styles.toast, { backgroundColor: surfaceVariant, borderColor: onSurfaceVariant }]}
    >
      <Icon name={TONE_ICONS[tone]} size={22} color="link" />
      <View style={styles.text}>
        <AppText variant="detailStrong" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <Button
          variant="text"
          label={action.label}
          maxFontScale={MAX_PINNED_FONT_SCALE}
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
  area: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  container: { position: 'absolute', left: 0, right: 0 },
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
