import { use, useLayoutEffect, type JSX, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useScrollHandlers } from 'react-native-actions-sheet'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { SheetStateContext } from './sheet-context'

/** Longer than any screen, so that the blocking gesture fails only when the touch ends. */
const UNREACHABLE_DISTANCE = 100_000

/**
 * Leaves vertical drags to `children`, such as a list or a picker wheel. The enclosing sheet's pan
 * gesture would take them after 5 points, even with `gestureEnabled` off.
 */
export function SheetSwipeBlocker({ children }: { children: ReactNode }): JSX.Element {
  const { lockSwipe } = use(SheetStateContext)
  const { simultaneousHandlers: sheetPanRefs } = useScrollHandlers()
  const blockingGesture = Gesture.Pan()
    .minDistance(UNREACHABLE_DISTANCE)
    .blocksExternalGesture(...sheetPanRefs)

  // A swipe would scroll every view registered by `useScrollHandlers`, and this one cannot scroll.
  useLayoutEffect(() => lockSwipe(), [lockSwipe])

  return (
    <GestureDetector gesture={blockingGesture}>
      <View style={styles.container}>{children}</View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
})
