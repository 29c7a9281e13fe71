import type { JSX, ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import { motion } from '@/theme/tokens'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)
const DISABLED_OPACITY = 0.4

interface ScalingPressableProps extends Omit<PressableProps, 'children' | 'style'> {
  children?: ReactNode
  style?: StyleProp<ViewStyle>
}

/** The base of every control. It shrinks and fades while pressed; reduced motion only fades. */
export function ScalingPressable({ style, ...props }: ScalingPressableProps): JSX.Element {
  const pressProgress = useSharedValue(0)
  const scaleChange = useReducedMotion() ? 0 : 0.03
  const baseOpacity = props.disabled ? DISABLED_OPACITY : 1
  const pressStyle = useAnimatedStyle(() => ({
    opacity: baseOpacity * (1 - 0.2 * pressProgress.get()),
    transform: [{ scale: 1 - scaleChange * pressProgress.get() }],
  }))
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withTiming(1, { duration: motion.pressMs }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: motion.pressMs }))}
      {...props}
      style={[style, pressStyle]}
    />
  )
}
