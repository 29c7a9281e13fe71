import { spacing } from '@/theme/tokens'

/** The distance between a toast and an anchor. */
export const TOAST_GAP = spacing.sm

/** A view's edges, measured down from the top of the window. */
export interface VerticalBounds {
  top: number
  bottom: number
}

/**
 * Returns how far a toast moves up from the bottom of `area` to overlap none of `anchors`. It stops
 * at the top of `area`.
 */
export function getToastOffset(
  area: VerticalBounds,
  toastHeight: number,
  anchors: readonly VerticalBounds[]
): number {
  let toastBottom = area.bottom
  const lowestFirst = anchors.slice().sort((a, b) => b.bottom - a.bottom)
  for (const anchor of lowestFirst) {
    if (anchor.bottom > toastBottom - toastHeight) {
      toastBottom = Math.min(toastBottom, anchor.top - TOAST_GAP)
    }
  }
  return area.bottom - Math.max(toastBottom, area.top + toastHeight)
}
