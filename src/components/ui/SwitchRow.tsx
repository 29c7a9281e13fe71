import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'

import { useServices } from '@/hooks/use-app-context'
import { paperColors } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeProvider'
import { motion, radii } from '@/theme/tokens'

import { ListRow, type ListRowProps } from './ListRow'
import { ScalingPressable } from './ScalingPressable'

const TRACK_WIDTH = 51
const TRACK_PADDING = 2
const THUMB_SIZE = 27
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** A `ListGroup` row that is a switch as a whole. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): JSX.Element {
  const { haptics } = useServices()
  const { primary, switchTrack } = useTheme()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, motion.spring) }],
  }))
  const track = (
    <View style={[styles.track, { backgroundColor: isOn ? primary : switchTrack }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  )
  return (
    <ScalingPressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.detail}
      aria-checked={isOn}
      onPress={() => {
        haptics.play('selection')
        onChange(!isOn)
      }}
    >
      <ListRow {...rowProps} trailing={track} />
    </ScalingPressable>
  )
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: paperColors.white,
  },
})
