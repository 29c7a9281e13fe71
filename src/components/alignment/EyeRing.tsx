import type { JSX } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'

import {
  applyEyeDrag,
  applyZoom,
  getViewportPosition,
  type Viewport,
} from '@/domain/alignment-viewport'
import type { Point } from '@/domain/geometry'
import type { Zoom } from '@/domain/zoom'
import { strings } from '@/i18n/strings'
import { paperColors } from '@/theme/colors'
import { radii } from '@/theme/tokens'

import type { AlignmentDraft } from './use-alignment-draft'

const DIAMETER = 32
/** In points. */
const MOVE_DISTANCE = 4
const MOVE_ACTIONS = [
  { name: 'moveLeft', label: strings.alignment.moves.left, offset: { x: -MOVE_DISTANCE, y: 0 } },
  { name: 'moveRight', label: strings.alignment.moves.right, offset: { x: MOVE_DISTANCE, y: 0 } },
  { name: 'moveUp', label: strings.alignment.moves.up, offset: { x: 0, y: -MOVE_DISTANCE } },
  { name: 'moveDown', label: strings.alignment.moves.down, offset: { x: 0, y: MOVE_DISTANCE } },
]

interface EyeRingProps {
  pointIndex: number
  viewport: Viewport
  zoom: SharedValue<Zoom>
  draft: AlignmentDraft
}

/** Marks one eye point. It stays mounted without one, so that it appears with the touch. */
export function EyeRing({ pointIndex, viewport, zoom, draft }: EyeRingProps): JSX.Element {
  const { eyePoints, liveEyePoints, setEyePoints } = draft
  const eyePoint = eyePoints[pointIndex]
  const ringStyle = useAnimatedStyle(() => {
    const livePoint = liveEyePoints.get()[pointIndex]
    const zoomedViewport = applyZoom(viewport, zoom.get())
    const { x, y } = livePoint ? getViewportPosition(zoomedViewport, livePoint) : { x: 0, y: 0 }
    return { opacity: livePoint ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] }
  })

  function formatLabel(point: Point): string {
    const { x, y } = getViewportPosition(viewport, point)
    const { width, height } = viewport.size
    return strings.alignment.formatRingLabel(pointIndex + 1, x / width, y / height)
  }

  function offsetEyePoint(actionName: string): void {
    const offset = MOVE_ACTIONS.find(action => action.name === actionName)?.offset
    if (!eyePoint || !offset) return
    const zoomedViewport = applyZoom(viewport, zoom.get())
    const position = getViewportPosition(zoomedViewport, eyePoint)
    const points = applyEyeDrag(zoomedViewport, { eyePoints, pointIndex, offset }, position)
    setEyePoints(points)
    AccessibilityInfo.announceForAccessibility(formatLabel(points[pointIndex] ?? eyePoint))
  }

  return (
    <Animated.View
      accessible
      role="img"
      aria-hidden={!eyePoint}
      aria-label={eyePoint && formatLabel(eyePoint)}
      accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={event => offsetEyePoint(event.nativeEvent.actionName)}
      style={[styles.ring, ringStyle]}
    >
      <View style={styles.innerRing} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    left: -DIAMETER / 2,
    top: -DIAMETER / 2,
    width: DIAMETER,
    height: DIAMETER,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: paperColors.white,
    boxShadow: '0 0 3px rgba(0, 0, 0, 0.5)',
  },
  innerRing: { flex: 1, borderWidth: 3, borderRadius: radii.pill, borderColor: paperColors.coral },
})
