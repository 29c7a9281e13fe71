import { clampValue } from './geometry'
import { getCenter, hasOverlap, type Bounds } from './room-bounds'
import { ROOM_CANVAS_SIZE, type Shape } from './schemas'

export const LABEL_FONT_SIZE = 44

const LABEL_HEIGHT = 58
const MAX_LABEL_WIDTH = 480
const LABEL_GAP = 8
/** Scripts and emoji from this code point on are about one em wide. */
const FIRST_WIDE_CODE_POINT = 0x2e80
const NARROW_GLYPH_WIDTH_EM = 0.38

/** Estimates the box of a label. The text shrinks when it needs more. */
export function getLabelSize(label: string): Pick<Bounds, 'w' | 'h'> {
  const widthEm = Array.from(label).reduce(
    (sum, character) =>
      sum + (character.charCodeAt(0) >= FIRST_WIDE_CODE_POINT ? 1 : NARROW_GLYPH_WIDTH_EM),
    NARROW_GLYPH_WIDTH_EM
  )
  return { w: Math.min(widthEm * LABEL_FONT_SIZE, MAX_LABEL_WIDTH), h: LABEL_HEIGHT }
}

/** Lists positions inside an area, or below, above, right and left of any other shape. */
function listLabelCandidates(shape: Shape, label: string): [Bounds, ...Bounds[]] {
  const { w, h } = getLabelSize(label)
  const center = getCenter(shape)
  const createBounds = (x: number, y: number): Bounds => ({
    x: clampValue(x, 0, ROOM_CANVAS_SIZE - w),
    y: clampValue(y, 0, ROOM_CANVAS_SIZE - h),
    w,
    h,
  })
  const centeredX = center.x - w / 2
  const centeredY = center.y - h / 2
  if (shape.kind === 'rect' && shape.w > w && shape.h > h) {
    return [
      createBounds(centeredX, centeredY),
      createBounds(centeredX, shape.y + LABEL_GAP),
      createBounds(centeredX, shape.y + shape.h - h - LABEL_GAP),
    ]
  }
  return [
    createBounds(centeredX, shape.y + shape.h + LABEL_GAP),
    createBounds(centeredX, shape.y - h - LABEL_GAP),
    createBounds(shape.x + shape.w + LABEL_GAP, centeredY),
    createBounds(shape.x - w - LABEL_GAP, centeredY),
  ]
}

/** An area obstructs a label only with its outline. */
function isObstructing(shape: Shape, bounds: Bounds): boolean {
  if (!hasOverlap(shape, bounds)) return false
  const isEnclosed =
    bounds.x >= shape.x &&
    bounds.y >= shape.y &&
    bounds.x + bounds.w <= shape.x + shape.w &&
    bounds.y + bounds.h <= shape.y + shape.h
  return shape.kind === 'stamp' || !isEnclosed
}

/** Returns the first position of `label` that none of `shapes` obstructs, or else the default. */
export function getLabelBounds(shape: Shape, label: string, shapes: readonly Shape[]): Bounds {
  const candidates = listLabelCandidates(shape, label)
  const freeBounds = candidates.find(bounds => !shapes.some(other => isObstructing(other, bounds)))
  return freeBounds ?? candidates[0]
}
