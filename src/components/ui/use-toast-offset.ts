import { useEffect, useState, type RefObject } from 'react'
import type { View } from 'react-native'

import { getToastOffset, type VerticalBounds } from './toast-position'
import type { ToastAnchorEntry } from './ToastAnchor'

function measureBounds(view: View): Promise<VerticalBounds> {
  return new Promise(resolve =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height }))
  )
}

/** Returns the toast's distance from the bottom of the view in `areaRef`. */
export function useToastOffset(
  areaRef: RefObject<View | null>,
  toastHeight: number,
  anchors: readonly ToastAnchorEntry[]
): number {
  const [bounds, setBounds] = useState<VerticalBounds[]>([])

  useEffect(() => {
    if (!areaRef.current) return undefined
    let isCurrent = true
    const views = [areaRef.current, ...anchors.map(anchor => anchor.view)]
    void Promise.all(views.map(measureBounds)).then(measuredBounds => {
      if (isCurrent) setBounds(measuredBounds)
    })
    return () => {
      isCurrent = false
    }
  }, [anchors, areaRef])

  const [areaBounds, ...anchorBounds] = bounds
  return areaBounds ? getToastOffset(areaBounds, toastHeight, anchorBounds) : 0
}
