import type { JSX, ReactNode } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTheme } from '@/theme/ThemeProvider'
import { spacing } from '@/theme/tokens'

import { ToastAnchor } from './ToastAnchor'

interface BottomBarProps extends Pick<ViewProps, 'role' | 'style'> {
  children: ReactNode
}

/** A raised bar that extends under the home indicator. */
export function BottomBar({ role, style, children }: BottomBarProps): JSX.Element {
  const { surface, outline } = useTheme()
  const insets = useSafeAreaInsets()
  const paddingBottom = Math.max(insets.bottom, spacing.sm)
  return (
    <ToastAnchor
      role={role}
      style={[styles.bar, { backgroundColor: surface, borderColor: outline, paddingBottom }, style]}
    >
      {children}
    </ToastAnchor>
  )
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
})
