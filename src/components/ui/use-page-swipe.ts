import { useLayoutEffect, useRef } from 'react'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { clampValue } from '@/domain/geometry'
import { motion } from '@/theme/tokens'

const ACTIVATION_DISTANCE = 10
/** A release counts as if the finger had kept its velocity for this long. */
const PROJECTION_SECONDS = 0.25
/** The fraction of a drag past the first or last page that moves the page. */
const OVERSCROLL_FACTOR = 0.3
const PAGE_SPRING = { ...motion.spring, overshootClamping: true }

interface PageSwipeOptions {
  index: number
  pageCount: number
  pageWidth: number
  /** The most pages that one swipe moves. */
  maxStepCount: number
  onIndexChange: (index: number) => void
}

interface PageSwipe {
  gesture: PanGesture
  /** The fractional index of the page at the center. */
  position: SharedValue<number>
}

/** Moves the pages on the UI thread. */
export function usePageSwipe(options: PageSwipeOptions): PageSwipe {
  const { index, pageCount, pageWidth, maxStepCount, onIndexChange } = options
  const position = useSharedValue(index)
  const dragStartPosition = useSharedValue(index)
  // Ahead of `index` from a release until the next render.
  const targetIndex = useSharedValue(index)
  const lastPageCount = useRef(pageCount)

  useLayoutEffect(() => {
    if (targetIndex.get() === index && lastPageCount.current === pageCount) return
    // A step from a button slides. A jump, or a page added or removed, does not.
    const isStep = lastPageCount.current === pageCount && Math.abs(targetIndex.get() - index) === 1
    lastPageCount.current = pageCount
    targetIndex.set(index)
    position.set(isStep ? withSpring(index, PAGE_SPRING) : index)
  }, [index, pageCount, position, targetIndex])

  const gesture = Gesture.Pan()
    .withTestId('pager')
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      dragStartPosition.set(position.get())
    })
    .onUpdate(({ translationX }) => {
      const dragPosition = dragStartPosition.get() - translationX / pageWidth
      const boundedPosition = clampValue(dragPosition, 0, pageCount - 1)
      position.set(boundedPosition + (dragPosition - boundedPosition) * OVERSCROLL_FACTOR)
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedDistance = isCompleted ? translationX + velocityX * PROJECTION_SECONDS : 0
      const step = clampValue(
        Math.round(-projectedDistance / pageWidth),
        -maxStepCount,
        maxStepCount
      )
      const nextIndex = clampValue(targetIndex.get() + step, 0, pageCount - 1)
      targetIndex.set(nextIndex)
      position.set(withSpring(nextIndex, { ...PAGE_SPRING, velocity: -velocityX / pageWidth }))
      scheduleOnRN(onIndexChange, nextIndex)
    })

  return { gesture, position }
}
