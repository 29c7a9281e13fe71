import { clampValue } from './geometry'

/**
 * The camera's zoom runs from 0 to 1, and phones do not expose the magnification at 1. This step
 * about doubles it on an iPhone, where it grows exponentially; on Android it grows linearly.
 */
const ZOOM_PER_DOUBLING = 0.15

/** Returns the zoom after a pinch that multiplies the distance of the fingers by `scaleChange`. */
export function applyCameraPinch(zoom: number, scaleChange: number): number {
  if (!(scaleChange > 0)) return zoom
  return clampValue(zoom + Math.log2(scaleChange) * ZOOM_PER_DOUBLING, 0, 1)
}
