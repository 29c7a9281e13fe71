import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'

import { applyZoom, getViewportPosition, type Viewport } from '@/domain/alignment-viewport'
import type { Point } from '@/domain/geometry'
import type { Zoom } from '@/domain/zoom'
import { paperColors } from '@/theme/colors'
import { radii, shadows, spacing } from '@/theme/tokens'

import { ViewportImage } from './ViewportImage'
import { Icon } from '../ui/Icon'

const DIAMETER = 104
const MARGIN = spacing.md
const MAGNIFICATION = 3
/** Keeps the magnifier this much closer than a zoomed photo. */
const MIN_RELATIVE_MAGNIFICATION = 1.5
/** The magnifier moves to the left corner when the finger is this near the top right one. */
const CORNER_CLEARANCE = DIAMETER + MARGIN + spacing.xxxl

interface MagnifierProps {
  imageUri: string
  viewport: Viewport
  zoom: SharedValue<Zoom>
  /** The point under the crosshair. */
  eyePoint: SharedValue<Point>
  opacity: SharedValue<number>
}

export function Magnifier(props: MagnifierProps): JSX.Element {
  const { imageUri, viewport, zoom, eyePoint, opacity } = props
  const { width, height } = viewport.size
  const frameStyle = useAnimatedStyle(() => {
    const { x, y } = getViewportPosition(applyZoom(viewport, zoom.get()), eyePoint.get())
    const isCornerOccluded = x > width - CORNER_CLEARANCE && y < CORNER_CLEARANCE
    return {
      opacity: opacity.get(),
      transform: [{ translateX: isCornerOccluded ? MARGIN : width - DIAMETER - MARGIN }],
    }
  })
  const contentStyle = useAnimatedStyle(() => {
    const { x, y } = getViewportPosition(viewport, eyePoint.get())
    const scale = Math.max(MAGNIFICATION, zoom.get().scale * MIN_RELATIVE_MAGNIFICATION)
    return {
      transform: [
        { translateX: (DIAMETER - width) / 2 - (x - width / 2) * scale },
        { translateY: (DIAMETER - height) / 2 - (y - height / 2) * scale },
        { scale },
      ],
    }
  })
  return (
    <Animated.View aria-hidden style={[styles.frame, frameStyle]}>
      <View style={styles.lens}>
        <Animated.View style={[viewport.size, contentStyle]}>
          <ViewportImage imageUri={imageUri} viewport={viewport} />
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
