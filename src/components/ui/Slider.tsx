import { useRef, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler'

import { clampValue } from '@/domain/geometry'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { strings } from '@/i18n/strings'
import { paperColors } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeProvider'
import { radii, sizes } from '@/theme/tokens'

export const SLIDER_THUMB_SIZE = 24

export interface SliderThumb {
  /** An integer from 0 to `maxValue`. */
  value: number
  label: string
  valueText: string
}

interface SliderProps {
  /** One thumb, or two for a range, in ascending order. */
  thumbs: [SliderThumb] | [SliderThumb, SliderThumb]
  maxValue: number
  /** How far one accessibility action moves a thumb. */
  accessibilityStep?: number
  /** Receives the moved thumb's value, or the range's ends in ascending order. */
  onChange: (value: number, upperValue: number) => void
  onChangeEnd?: (value: number, upperValue: number) => void
  testID?: string
}

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: strings.common.accessibilityActions.increase },
  { name: 'decrement', label: strings.common.accessibilityActions.decrease },
]

export function Slider(props: SliderProps): JSX.Element {
  const { thumbs, maxValue, accessibilityStep = 1, onChange, onChangeEnd, testID } = props
  const theme = useTheme()
  const { size, onLayout } = useLayoutSize()
  // The end of the range that does not move during a drag, which lets the thumbs cross.
  const anchorRef = useRef<number | undefined>(undefined)
  // iOS finalizes a tap from the recognizer's reset, when the event has no touch to locate.
  const draggedRangeRef = useRef<[number, number]>([0, 0])
  const initialRangeRef = useRef<[number, number]>([0, 0])
  const [lowerThumb, upperThumb] = thumbs

  const getFraction = (value: number): number => (maxValue === 0 ? 1 : value / maxValue)
  const getExactValue = (x: number): number =>
    ((x - SLIDER_THUMB_SIZE / 2) / (size.width - SLIDER_THUMB_SIZE)) * maxValue

  function getRange(movedValue: number, anchor: number | undefined): [number, number] {
    const value = clampValue(Math.round(movedValue), 0, maxValue)
    return [Math.min(value, anchor ?? value), Math.max(value, anchor ?? value)]
  }

  function updateDrag({ x }: { x: number }): void {
    draggedRangeRef.current = getRange(getExactValue(x), anchorRef.current)
    onChange(...draggedRangeRef.current)
  }

  function beginDrag({ x }: { x: number }): void {
    const isLowerNearer = upperThumb && getExactValue(x) < (lowerThumb.value + upperThumb.value) / 2
    anchorRef.current = upperThumb && (isLowerNearer ? upperThumb.value : lowerThumb.value)
    initialRangeRef.current = [lowerThumb.value, (upperThumb ?? lowerThumb).value]
    updateDrag({ x })
  }

  function endDrag({ state }: { state: State }): void {
    // Android's back swipe starts as a touch, which the system then cancels.
    if (state === State.CANCELLED) {
      draggedRangeRef.current = initialRangeRef.current
      onChange(...draggedRangeRef.current)
    }
    onChangeEnd?.(...draggedRangeRef.current)
  }

  function stepThumb(index: number, value: number, actionName: string): void {
    const step = actionName === 'increment' ? accessibilityStep : -accessibilityStep
    const range = getRange(value + step, thumbs[1 - index]?.value)
    onChange(...range)
    onChangeEnd?.(...range)
  }

  /* eslint-disable react-hooks/refs -- The gesture calls these handlers later, not in render. */
  const pan = Gesture.Pan()
    .withTestId(testID ?? 'slider')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(beginDrag)
    .onUpdate(updateDrag)
    .onFinalize(endDrag)
  /* eslint-enable react-hooks/refs */
  const fill = {
    left: `${upperThumb && maxValue > 0 ? getFraction(lowerThumb.value) * 100 : 0}%`,
    right: `${100 - getFraction((upperThumb ?? lowerThumb).value) * 100}%`,
    backgroundColor: theme.primary,
  } as const

  return (
    <GestureDetector gesture={pan}>
      <View testID={testID} collapsable={false} onLayout={onLayout} style={styles.slider}>
        <View style={[styles.track, { backgroundColor: theme.outline }]}>
          <View style={[styles.fill, fill]} />
          {thumbs.map(({ value, label, valueText }, index) => (
            <View
              key={index}
              accessible
              accessibilityRole="adjustable"
              aria-label={label}
              aria-valuemin={0}
              aria-valuemax={maxValue}
              aria-valuenow={value}
              aria-valuetext={valueText}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={event => stepThumb(index, value, event.nativeEvent.actionName)}
              style={[
                styles.thumb,
                { left: `${getFraction(value) * 100}%`, borderColor: theme.primary },
              ]}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  slider: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SLIDER_THUMB_SIZE / 2,
  },
  track: { height: 4, justifyContent: 'center', borderRadius: radii.pill },
  fill: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.pill },
  thumb: {
    position: 'absolute',
    width: SLIDER_THUMB_SIZE,
    height: SLIDER_THUMB_SIZE,
    marginLeft: -SLIDER_THUMB_SIZE / 2,
    borderWidth: 2,
    borderRadius: radii.pill,
    backgroundColor: paperColors.white,
  },
})
