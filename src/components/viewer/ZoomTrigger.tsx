import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { clampValue } from '@/domain/geometry'
import { motion } from '@/theme/tokens'

import { MAX_DOUBLE_TAP_DELAY_MS, MAX_DOUBLE_TAP_DISTANCE } from './use-zoom-gesture'

/** A smaller pinch springs back. */
const MIN_OPENING_SCALE = 1.15
const MAX_PREVIEW_SCALE = 3

interface ZoomTriggerProps {
  isEnabled: boolean
  /** Receives the scale of a pinch, or 1 after a double tap. */
  onZoom: (scale: number) => void
  children: ReactNode
}

/** Detects a pinch, which its child follows until release, and a double tap. */
export function ZoomTrigger({ isEnabled, onZoom, children }: ZoomTriggerProps): JSX.Element {
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  const pinch = Gesture.Pinch()
    .withTestId('print-pinch')
    .enabled(isEnabled)
    .onUpdate(event => scale.set(clampValue(event.scale, 1, MAX_PREVIEW_SCALE)))
    .onEnd((_, isCompleted) => {
      if (isCompleted && scale.get() >= MIN_OPENING_SCALE) scheduleOnRN(onZoom, scale.get())
      scale.set(withSpring(1, motion.spring))
    })

  const doubleTap = Gesture.Tap()
    .withTestId('print-double-tap')
    .enabled(isEnabled)
    .numberOfTaps(2)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .onStart(() => scheduleOnRN(onZoom, 1))

  // The detector's own view does not scale, or it would change the pinch that it measures.
  return (
    <GestureDetector gesture={Gesture.Race(pinch, doubleTap)}>
      <View collapsable={false} style={styles.trigger}>
        <Animated.View style={scaleStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  trigger: { overflow: 'hidden' },
})
