import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'
import { memo, type JSX } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import { strings } from '@/i18n/strings'
import { paperColors } from '@/theme/colors'
import { radii } from '@/theme/tokens'

export const PAW_DOT_SIZE = 26

interface PawDotProps {
  /** The center, in points from the top left corner of the parent view. */
  x: number
  y: number
  logCount?: number
  size?: number
  testID?: string
}

/** A paw print for one log, or a count for several. It is decorative and takes no touches. */
export const PawDot = memo(function PawDot(props: PawDotProps): JSX.Element {
  const { x, y, logCount = 1, size = PAW_DOT_SIZE, testID } = props
  const frame = { left: x - size / 2, top: y - size / 2, width: size, height: size }
  return (
    <View aria-hidden testID={testID} style={[styles.dot, frame]}>
      {logCount === 1 ? (
        <MaterialDesignIcons name="paw" size={size * 0.58} color={paperColors.ink} />
      ) : (
        <Text allowFontScaling={false} style={[styles.count, logCount > 99 && styles.longCount]}>
          {strings.rooms.view.formatDotCount(logCount)}
        </Text>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: paperColors.white,
    backgroundColor: paperColors.coral,
    pointerEvents: 'none',
  },
  count: { fontSize: 12, fontWeight: '700', color: paperColors.ink },
  longCount: { fontSize: 9 },
})
