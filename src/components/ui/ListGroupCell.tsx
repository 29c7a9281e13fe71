import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { radii, spacing } from '@/theme/tokens'

interface ListGroupCellProps {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** Makes the rows of a virtualized list look like a `ListGroup` within the screen's margins. */
export function ListGroupCell({ isFirst, isLast, children }: ListGroupCellProps): JSX.Element {
  const { surface, outline } = useTheme()
  const colors = { backgroundColor: surface, borderColor: outline }
  return (
    <View style={[styles.cell, colors, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  cell: { marginHorizontal: spacing.lg, borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
})
