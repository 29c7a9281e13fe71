import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'

import type { Viewport } from '@/domain/alignment-viewport'
import type { Point } from '@/domain/geometry'
import { paperColors } from '@/theme/colors'
import { radii, shadows, spacing } from '@/theme/tokens'

import { ViewportImage } from './ViewportImage'
import { Icon } from '../ui/Icon'

const DIAMETER = 104
const MARGIN = spacing.md
const ZOOM = 3
/** The magnifier moves to the left corner when the finger is this near the top right one. */
const CORNER_CLEARANCE = DIAMETER + MARGIN + spacing.xxxl

interface MagnifierProps {
  imageUri: string
  viewport: Viewport
  /** The viewport position under the crosshair. */
  position: SharedValue<Point>
  opacity: SharedValue<number>
}

export function Magnifier({ imageUri, viewport, position, opacity }: MagnifierProps): JSX.Element {
  const { width, height } = viewport.size
  const frameStyle = useAnimatedStyle(() => {
    const { x, y } = position.get()
    const isCornerTaken = x > width - CORNER_CLEARANCE && y < CORNER_CLEARANCE
    return {
      opacity: opacity.get(),
      transform: [{ translateX: isCornerTaken ? MARGIN : width - DIAMETER - MARGIN }],
    }
  })
  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: DIAMETER / 2 - position.get().x * ZOOM },
      { translateY: DIAMETER / 2 - position.get().y * ZOOM },
    ],
  }))
  const contentSize = { width: width * ZOOM, height: height * ZOOM }
  return (
    <Animated.View aria-hidden style={[styles.frame, frameStyle]}>
      <View style={styles.lens}>
        <Animated.View style={[contentSize, contentStyle]}>
          <ViewportImage imageUri={imageUri} viewport={viewport} zoom={ZOOM} />
        </Animated.View>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.rim]}>
        <Icon name="plus" color="primary" />
      </View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: MARGIN,
    left: 0,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  lens: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
  rim: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: paperColors.white,
  },
})
