import type { AccessibilityActionEvent, ViewProps } from 'react-native'
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point, Size } from '@/domain/geometry'
import { applyPan, applyPinch, NO_ZOOM, type Zoom, type ZoomLimits } from '@/domain/zoom'
import { strings } from '@/i18n/strings'
import { motion } from '@/theme/tokens'

const DOUBLE_TAP_SCALE = 3
/** In points, from the first tap to the second. A drag is excluded by the competing pan gesture. */
export const MAX_DOUBLE_TAP_DISTANCE = 40
/** Android's double tap timeout. The library's native default is 200 ms. */
export const MAX_DOUBLE_TAP_DELAY_MS = 300
/** One screen reader action scales by this factor, or moves by this fraction of the view. */
const ACTION_SCALE_FACTOR = 1.5
const ACTION_PAN_FRACTION = 0.2
/** The content moves against the direction in which the user looks. */
const PAN_DIRECTIONS: Record<string, Point> = {
  showLeft: { x: 1, y: 0 },
  showRight: { x: -1, y: 0 },
  showTop: { x: 0, y: 1 },
  showBottom: { x: 0, y: -1 },
}
const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: strings.common.accessibilityActions.zoomIn },
  { name: 'decrement', label: strings.common.accessibilityActions.zoomOut },
  ...Object.entries(strings.viewer.zoom.panActions).map(([name, label]) => ({ name, label })),
]

interface ZoomGestureOptions {
  initialZoom: Zoom
  limits: ZoomLimits
  /** The area that receives touches. The view of `limits` is centered in it. */
  stageSize: Size
  /** Called at the end of each gesture that is not cancelled. */
  onZoomChange: (zoom: Zoom) => void
}

interface ZoomGesture {
  zoom: SharedValue<Zoom>
  gesture: ComposedGesture
  accessibilityProps: ViewProps
}

/** Drag, pinch and double tap on the UI thread, and the same as screen reader actions. */
export function useZoomGesture(options: ZoomGestureOptions): ZoomGesture {
  const { initialZoom, limits, stageSize, onZoomChange } = options
  const { viewSize } = limits
  const zoom = useSharedValue(initialZoom)
  const committedZoom = useSharedValue(initialZoom)
  const viewLeft = (stageSize.width - viewSize.width) / 2
  const viewTop = (stageSize.height - viewSize.height) / 2

  const commitZoom = (nextZoom: Zoom): void => {
    'worklet'
    committedZoom.set(nextZoom)
    scheduleOnRN(onZoomChange, nextZoom)
  }

  const endGesture = (_event: unknown, isCompleted: boolean): void => {
    'worklet'
    // Android's back swipe starts as a touch, which the system then cancels.
    if (isCompleted) commitZoom(zoom.get())
    else zoom.set(committedZoom.get())
  }

  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(applyPan(zoom.get(), { x: changeX, y: changeY }, limits))
    })
    .onEnd(endGesture)

  const pinch = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - viewLeft, y: focalY - viewTop }
      zoom.set(applyPinch(zoom.get(), scaleChange, focus, limits))
    })
    .onEnd(endGesture)

  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .onStart(({ x, y }) => {
      const focus = { x: x - viewLeft, y: y - viewTop }
      const nextZoom =
        zoom.get().scale > 1 ? NO_ZOOM : applyPinch(zoom.get(), DOUBLE_TAP_SCALE, focus, limits)
      zoom.set(withTiming({ ...nextZoom }, { duration: motion.transitionMs }))
      commitZoom(nextZoom)
    })

  function performAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const { width, height } = viewSize
    const direction = PAN_DIRECTIONS[actionName]
    const distance = width * ACTION_PAN_FRACTION
    const factor = actionName === 'increment' ? ACTION_SCALE_FACTOR : 1 / ACTION_SCALE_FACTOR
    const nextZoom = direction
      ? applyPan(zoom.get(), { x: direction.x * distance, y: direction.y * distance }, limits)
      : applyPinch(zoom.get(), factor, { x: width / 2, y: height / 2 }, limits)
    zoom.set(nextZoom)
    committedZoom.set(nextZoom)
    onZoomChange(nextZoom)
  }

  return {
    zoom,
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch)),
    accessibilityProps: {
      accessible: true,
      accessibilityRole: 'adjustable',
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: performAction,
    },
  }
}
