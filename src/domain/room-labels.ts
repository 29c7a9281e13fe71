import { clampValue } from './geometry'
import { getCenter, hasOverlap, type Bounds } from './room-bounds'
import { ROOM_CANVAS_SIZE, type Shape } from './schemas'

export const LABEL_FONT_SIZE = 44

const LABEL_HEIGHT = 58
const MAX_LABEL_WIDTH = 480
const LABEL_GAP = 8
/** The rows by which a label may shift, in this order, to clear other labels. */
const ROW_SHIFTS = [0, 1, -1, 2, -2]
/** Scripts and emoji from this code point on are about one em wide. */
const FIRST_WIDE_CODE_POINT = 0x2e80
const NARROW_GLYPH_WIDTH_EM = 0.38

/** Estimates the box of a label. The text shrinks when it needs more. */
function getLabelSize(label: string): Pick<Bounds, 'w' | 'h'> {
  const widthEm = Array.from(label).reduce(
    (sum, character) =>
      sum + (character.charCodeAt(0) >= FIRST_WIDE_CODE_POINT ? 1 : NARROW_GLYPH_WIDTH_EM),
    NARROW_GLYPH_WIDTH_EM
  )
  return { w: Math.min(widthEm * LABEL_FONT_SIZE, MAX_LABEL_WIDTH), h: LABEL_HEIGHT }
}

/** Lists positions inside an area, or below, above, right and left of any other shape. */
function listLabelCandidates(shape: Shape, label: string): Bounds[] {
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

/** Prefers a position clear of `shapes`, and accepts none that overlaps `otherLabels`. */
function findLabelBounds(
  candidates: readonly Bounds[],
  shapes: readonly Shape[],
  otherLabels: readonly Bounds[]
): Bounds | undefined {
  const isFree = (bounds: Bounds): boolean => !otherLabels.some(other => hasOverlap(other, bounds))
  const clearBounds = candidates.find(
    bounds => isFree(bounds) && !shapes.some(shape => isObstructing(shape, bounds))
  )
  if (clearBounds) return clearBounds
  return ROW_SHIFTS.flatMap(rowCount =>
    candidates.map(bounds => ({
      ...bounds,
      y: clampValue(bounds.y + rowCount * LABEL_HEIGHT, 0, ROOM_CANVAS_SIZE - LABEL_HEIGHT),
    }))
  ).find(isFree)
}

/** Returns the bounds of the labels by shape id. One with no free position nearby is left out. */
export function layOutLabels(shapes: readonly Shape[]): ReadonlyMap<string, Bounds> {
  const boundsById = new Map<string, Bounds>()
  for (const shape of shapes) {
    if (shape.label === null) continue
    const candidates = listLabelCandidates(shape, shape.label)
    const bounds = findLabelBounds(candidates, shapes, [...boundsById.values()])
    if (bounds) boundsById.set(shape.id, bounds)
  }
  return boundsById
}
