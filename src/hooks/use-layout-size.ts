import { useState } from 'react'
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native'

import type { Size } from '@/domain/geometry'

interface LayoutSize {
  size: Size
  isMeasured: boolean
  onLayout: (event: LayoutChangeEvent) => void
}

/** Measures the view that gets `onLayout`. Until then, `size` is the window's. */
export function useLayoutSize(): LayoutSize {
  const { width, height } = useWindowDimensions()
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null)
  return {
    size: measuredSize ?? { width, height },
    isMeasured: measuredSize !== null,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen that another one covers can report an empty layout.
      if (layout.width > 0) setMeasuredSize({ width: layout.width, height: layout.height })
    },
  }
}
