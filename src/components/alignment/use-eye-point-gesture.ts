import { Gesture, State, type ComposedGesture } from 'react-native-gesture-handler'
import { useSharedValue, withDelay, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import {
  applyEyeDrag,
  applyEyeTap,
  applyZoom,
  createEyeDrag,
  getZoomLimits,
  type EyeDrag,
  type Viewport,
} from '@/domain/alignment-viewport'
import type { Point } from '@/domain/geometry'
import { applyPan, applyPinch, type Zoom } from '@/domain/zoom'
import { useServices } from '@/hooks/use-app-context'
import { motion } from '@/theme/tokens'

import type { AlignmentDraft } from './use-alignment-draft'

/** The magnifier stays this long after a touch, so that a quick tap can be checked too. */
const MAGNIFIER_HIDE_DELAY_MS = 600
/** In points. */
const MAX_TAP_DISTANCE = 3
/** A longer touch is a small drag, or a look through the magnifier. */
const MAX_TAP_DURATION_MS = 350

interface ActiveTouch {
  drag: EyeDrag
  /** Restored when the touch is cancelled, or is the first finger of a pinch. */
  previousPoints: readonly Point[]
  startPosition: Point
  startTimeMs: number
  hasMoved: boolean
}

interface EyePointGesture {
  gesture: ComposedGesture
  magnifiedPoint: SharedValue<Point>
  magnifierOpacity: SharedValue<number>
}

function startTouch(
  drag: EyeDrag,
  previousPoints: readonly Point[],
  startPosition: Point
): ActiveTouch {
  'worklet'
  return { drag, previousPoints, startPosition, startTimeMs: Date.now(), hasMoved: false }
}

function isTap({ hasMoved, startTimeMs }: ActiveTouch): boolean {
  'worklet'
  return !hasMoved && Date.now() - startTimeMs <= MAX_TAP_DURATION_MS
}

/** One finger places or drags an eye point; two fingers zoom and pan. It runs on the UI thread. */
export function useEyePointGesture(
  viewport: Viewport,
  zoom: SharedValue<Zoom>,
  draft: AlignmentDraft
): EyePointGesture {
  const { liveEyePoints, commitEyePoints } = draft
  const { haptics } = useServices()
  const isSuggested = draft.status === 'suggested'
  const zoomLimits = getZoomLimits(viewport)
  const activeTouch = useSharedValue<ActiveTouch | null>(null)
  const magnifiedPoint = useSharedValue<Point>({ x: 0, y: 0 })
  const magnifierOpacity = useSharedValue(0)

  const finishDrag = (points: readonly Point[]): void => {
    haptics.play('selection')
    commitEyePoints(points)
  }

  const showPoints = (points: readonly Point[], { pointIndex }: EyeDrag): void => {
    'worklet'
    const draggedPoint = points[pointIndex]
    liveEyePoints.set(points)
    if (draggedPoint) magnifiedPoint.set(draggedPoint)
  }

  const cancelDrag = (): void => {
    'worklet'
    const touch = activeTouch.get()
    if (touch === null) return
    activeTouch.set(null)
    liveEyePoints.set(touch.previousPoints)
    magnifierOpacity.set(0)
  }

  const pan = Gesture.Pan()
    .withTestId('eye-point-editor')
    .minDistance(0)
    .averageTouches(true)
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) cancelDrag()
    })
    .onBegin(({ x, y, numberOfPointers }) => {
      const zoomedViewport = applyZoom(viewport, zoom.get())
      const previousPoints = liveEyePoints.get()
      const startPosition = { x, y }
      const drag = createEyeDrag(zoomedViewport, previousPoints, startPosition, isSuggested)
      if (drag === null || numberOfPointers > 1) return
      activeTouch.set(startTouch(drag, previousPoints, startPosition))
      showPoints(applyEyeDrag(zoomedViewport, drag, startPosition), drag)
      magnifierOpacity.set(withTiming(1, { duration: motion.pressMs }))
    })
    .onChange(({ x, y, changeX, changeY }) => {
      const touch = activeTouch.get()
      if (touch === null) {
        zoom.set(applyPan(zoom.get(), { x: changeX, y: changeY }, zoomLimits))
        return
      }
      const distance = Math.hypot(x - touch.startPosition.x, y - touch.startPosition.y)
      if (distance > MAX_TAP_DISTANCE) activeTouch.set({ ...touch, hasMoved: true })
      showPoints(applyEyeDrag(applyZoom(viewport, zoom.get()), touch.drag, { x, y }), touch.drag)
    })
    .onFinalize(({ state }) => {
      // Android's back swipe starts as a touch, which the system then cancels.
      if (state === State.CANCELLED) cancelDrag()
      const touch = activeTouch.get()
      if (touch === null) return
      const { drag, startPosition } = touch
      if (isTap(touch)) {
        showPoints(applyEyeTap(applyZoom(viewport, zoom.get()), drag, startPosition), drag)
      }
      activeTouch.set(null)
      const fadeOut = withTiming(0, { duration: motion.transitionMs })
      magnifierOpacity.set(withDelay(MAGNIFIER_HIDE_DELAY_MS, fadeOut))
      scheduleOnRN(finishDrag, liveEyePoints.get())
    })

  const pinch = Gesture.Pinch()
    .withTestId('eye-point-zoom')
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(applyPinch(zoom.get(), scaleChange, { x: focalX, y: focalY }, zoomLimits))
    })

  return { gesture: Gesture.Simultaneous(pan, pinch), magnifiedPoint, magnifierOpacity }
}
