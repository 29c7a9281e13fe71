import { clampValue, type Point, type Size } from './geometry'

// These functions run on the UI thread. Positions are in points from the view's top left corner.

/** Scales centered content about the view's center, and then moves it by (x, y). */
export interface Zoom extends Point {
  scale: number
}

export interface ZoomLimits {
  viewSize: Size
  /** The displayed size of the content at scale 1. */
  contentSize: Size
  maxScale: number
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 }

function clampOffset(offset: number, contentLength: number, viewLength: number): number {
  'worklet'
  const maxOffset = (contentLength - viewLength) / 2
  return maxOffset > 0 ? clampValue(offset, -maxOffset, maxOffset) : 0
}

/** Moves the content by `change`, but no edge of it into the view. */
export function applyPan(zoom: Zoom, change: Point, { viewSize, contentSize }: ZoomLimits): Zoom {
  'worklet'
  const { scale } = zoom
  return {
    scale,
    x: clampOffset(zoom.x + change.x, contentSize.width * scale, viewSize.width),
    y: clampOffset(zoom.y + change.y, contentSize.height * scale, viewSize.height),
  }
}

/** Multiplies the scale by `scaleChange`, keeping the content under `focus` in position. */
export function applyPinch(
  zoom: Zoom,
  scaleChange: number,
  focus: Point,
  limits: ZoomLimits
): Zoom {
  'worklet'
  const scale = clampValue(zoom.scale * scaleChange, 1, limits.maxScale)
  const growth = scale / zoom.scale - 1
  const change = {
    x: (zoom.x + limits.viewSize.width / 2 - focus.x) * growth,
    y: (zoom.y + limits.viewSize.height / 2 - focus.y) * growth,
  }
  return applyPan({ ...zoom, scale }, change, limits)
}
