import type { Rect } from '@/domain/geometry'
import { hashString } from '@/domain/string-hash'

/** Height of a print divided by its width. */
export const PRINT_ASPECT_RATIO = 1.18

const BORDER_FRACTION = 0.055
const MAX_TILT_DEGREES = 1.5

/** A print's geometry, with its top left corner at the origin. */
export interface PrintLayout {
  frame: Rect
  photo: Rect
  captionBand: Rect
  cornerRadius: number
  /** How far the shadow and the tape extend past the frame. */
  overflow: number
}

export function getPrintLayout(width: number): PrintLayout {
  const height = width * PRINT_ASPECT_RATIO
  const border = width * BORDER_FRACTION
  const photoSize = width - 2 * border
  const bandTop = border + photoSize
  return {
    frame: { x: 0, y: 0, width, height },
    photo: { x: border, y: border, width: photoSize, height: photoSize },
    captionBand: { x: border, y: bandTop, width: photoSize, height: height - bandTop },
    cornerRadius: width * 0.012,
    overflow: width * 0.08,
  }
}

/** Returns a stable tilt within ±1.5° for a record id. */
export function getPrintTiltDegrees(id: string): number {
  const fraction = (hashString(id) % 1001) / 1000
  return (fraction * 2 - 1) * MAX_TILT_DEGREES
}
