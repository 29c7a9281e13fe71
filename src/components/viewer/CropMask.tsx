import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Size } from '@/domain/geometry'
import { paperColors } from '@/theme/colors'

const THIRD = `${100 / 3}%` as const

/** Dims the stage around a centered square of `side` points, which it divides into thirds. */
export function CropMask({ stageSize, side }: { stageSize: Size; side: number }): JSX.Element {
  const horizontalWidth = (stageSize.width - side) / 2
  const verticalWidth = (stageSize.height - side) / 2
  const borderWidths = {
    borderLeftWidth: horizontalWidth,
    borderRightWidth: horizontalWidth,
    borderTopWidth: verticalWidth,
    borderBottomWidth: verticalWidth,
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim, borderWidths]}>
      <View style={styles.square}>
        <View style={[styles.guides, styles.columnGuides]} />
        <View style={[styles.guides, styles.rowGuides]} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  scrim: { borderColor: 'rgba(13, 17, 23, 0.68)', pointerEvents: 'none' },
  square: { flex: 1, borderWidth: 2, borderColor: paperColors.white },
  guides: { position: 'absolute', borderColor: 'rgba(255, 255, 255, 0.45)' },
  columnGuides: {
    left: THIRD,
    width: THIRD,
    height: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  rowGuides: { top: THIRD, height: THIRD, width: '100%', borderTopWidth: 1, borderBottomWidth: 1 },
})
