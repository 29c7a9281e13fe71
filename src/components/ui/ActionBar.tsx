import type { JSX, ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { spacing } from '@/theme/tokens'

import { ToastAnchor } from './ToastAnchor'

interface ActionBarProps {
  direction?: 'row' | 'column'
  /** Set it while the content above overflows, to mark the edge that clips it. */
  hasDivider?: boolean
  children: ReactNode
}

/** The controls at the bottom of a screen. Toasts stay above them. */
export function ActionBar(props: ActionBarProps): JSX.Element {
  const { direction = 'column', hasDivider = false, children } = props
  const { outline } = useTheme()
  const borderColor = hasDivider ? outline : 'transparent'
  return (
    <ToastAnchor style={[styles.bar, styles[direction], { borderColor }]}>{children}</ToastAnchor>
  )
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.sm },
})
