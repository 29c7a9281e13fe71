import { useState } from 'react'
import type { ScrollViewProps } from 'react-native'

import { useLayoutSize } from './use-layout-size'

/** Absorbs the rounding of the two heights. */
const TOLERANCE = 1

interface ScrollOverflow {
  isOverflowing: boolean
  viewportHeight: number
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>
}

/** Tells whether the content of the scroll view that gets `scrollProps` is taller than it. */
export function useScrollOverflow(): ScrollOverflow {
  const { size, onLayout } = useLayoutSize()
  const [contentHeight, setContentHeight] = useState(0)
  return {
    isOverflowing: contentHeight > size.height + TOLERANCE,
    viewportHeight: size.height,
    scrollProps: { onLayout, onContentSizeChange: (_width, height) => setContentHeight(height) },
  }
}
