import { useState } from 'react'
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native'

import type { Size } from '@/domain/geometry'

interface LayoutSize {
  size: Size
  isMeasured: boolean
  onLayout: (event: LayoutChangeEvent) => void
}

/**
 * Measures the view that gets `onLayout`. Until then it estimates the window's width, and its
 * height less `reservedHeight`, so that the first frame is already close.
 */
export function useLayoutSize(reservedHeight: number = 0): LayoutSize {
  const { width, height } = useWindowDimensions()
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null)
  return {
    size: measuredSize ?? { width, height: Math.max(height - reservedHeight, 0) },
    isMeasured: measuredSize !== null,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen that another one covers can report an empty layout.
      if (layout.width > 0) setMeasuredSize({ width: layout.width, height: layout.height })
    },
  }
}
