import { useEffect, useRef, type RefObject } from 'react'
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native'

import { spacing } from '@/theme/tokens'

/** Shows the field's outline and one line of its message under the input. */
const INPUT_CLEARANCE = spacing.xxl

interface ScrollViewRefs {
  ref: RefObject<ScrollView | null>
  innerViewRef: RefObject<View>
}

/**
 * Returns props for a scroll view that the keyboard shrinks to `viewportHeight`, and scrolls the
 * focused input back into view. iOS would leave it below the scroll view's bottom edge.
 */
export function useFocusedInputScroll(viewportHeight: number): ScrollViewRefs {
  const scrollRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)

  useEffect(() => {
    function scrollToFocusedInput(): void {
      if (!contentRef.current) return
      // Despite its type, the result is null when no input has focus.
      const input = TextInput.State.currentlyFocusedInput()
      input?.measureLayout(contentRef.current, (_x, top, _width, height) => {
        const offset = top + height + INPUT_CLEARANCE - viewportHeight
        if (offset > 0) scrollRef.current?.scrollTo({ y: offset })
      })
    }

    // The layout changes before `keyboardDidShow` on iOS, and after it on Android.
    if (Keyboard.isVisible()) scrollToFocusedInput()
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput)
    return () => subscription.remove()
  }, [viewportHeight])

  // The type of `innerViewRef` omits the null of an unmounted view.
  return { ref: scrollRef, innerViewRef: contentRef as RefObject<View> }
}
