import type { JSX } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { paperColors } from '@/theme/colors'
import { radii, shadows } from '@/theme/tokens'

/** The square sheet that a room is drawn on. */
export function RoomPaper({ side, ...viewProps }: ViewProps & { side: number }): JSX.Element {
  return (
    <View
      collapsable={false}
      {...viewProps}
      style={[styles.paper, { width: side, height: side }]}
    />
  )
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    borderRadius: radii.card,
    backgroundColor: paperColors.paper,
    boxShadow: shadows.card,
  },
})
