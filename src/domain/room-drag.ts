// The functions of this module are worklets, so each is declared before its callers.
import { clampValue, type Point } from './geometry'
import {
  containsPoint,
  expandBounds,
  getCenter,
  getDistance,
  GRID_SIZE,
  moveBounds,
  snapToGrid,
  type Bounds,
} from './room-bounds'
import { ROOM_CANVAS_SIZE, type Shape } from './schemas'

interface Corner {
  isLeft: boolean
  isTop: boolean
}

export type Drag =
  | { type: 'draw'; start: Point }
  | { type: 'move'; start: Point; shape: Shape }
  | { type: 'resize'; start: Point; shape: Shape; corner: Corner }

const MIN_STAMP_SIZE = 40
/** A shorter drag is a stray tap. */
const MIN_DRAWN_LENGTH = 50
/** A narrower drag draws a single wall instead of an area. */
const MIN_AREA_SIZE = 40
/** The gap between a shape and its selection frame, as a fraction of the touch target. */
const FRAME_PADDING_RATIO = 0.15

export const CORNERS: readonly Corner[] = [
  { isLeft: true, isTop: true },
  { isLeft: false, isTop: true },
  { isLeft: false, isTop: false },
  { isLeft: true, isTop: false },
]

export function getCornerPoint({ x, y, w, h }: Bounds, corner: Corner): Point {
  'worklet'
  return { x: corner.isLeft ? x : x + w, y: corner.isTop ? y : y + h }
}

/** Returns the frame whose corners are the resize handles. It keeps them inside the canvas. */
export function getSelectionFrame(bounds: Bounds, touchSize: number): Bounds {
  'worklet'
  const padding = touchSize * FRAME_PADDING_RATIO
  const { x, y, w, h } = expandBounds(bounds, touchSize - 2 * padding)
  const margin = touchSize / 4
  const left = Math.max(x - padding, margin)
  const top = Math.max(y - padding, margin)
  const right = Math.min(x + w + padding, ROOM_CANVAS_SIZE - margin)
  const bottom = Math.min(y + h + padding, ROOM_CANVAS_SIZE - margin)
  return { x: left, y: top, w: right - left, h: bottom - top }
}

/** The smallest touch target that contains `point` wins, then the nearest, then the newest. */
export function findTouchedShape(
  shapes: readonly Shape[],
  point: Point,
  touchSize: number
): Shape | undefined {
  'worklet'
  const matches = shapes
    .map((shape, index) => ({ shape, index, target: expandBounds(shape, touchSize) }))
    .filter(({ target }) => containsPoint(target, point))
    .map(({ shape, index, target }) => ({
      shape,
      index,
      area: target.w * target.h,
      distance: getDistance(getCenter(shape), point),
    }))
  matches.sort(
    (first, second) =>
      first.area - second.area || first.distance - second.distance || second.index - first.index
  )
  return matches[0]?.shape
}

/** The touch target at a shape's center always moves it, however close its handles are. */
function findTouchedCorner(shape: Shape, point: Point, touchSize: number): Corner | undefined {
  'worklet'
  const frame = getSelectionFrame(shape, touchSize)
  const center = getCenter(frame)
  if (getDistance(center, point) <= touchSize / 2) return undefined
  const corner = { isLeft: point.x < center.x, isTop: point.y < center.y }
  return getDistance(getCornerPoint(frame, corner), point) <= touchSize / 2 ? corner : undefined
}

/** Returns the resize or move that a touch at `start` begins. `touchSize` is in canvas units. */
export function beginShapeDrag(
  shapes: readonly Shape[],
  selectedShape: Shape | undefined,
  start: Point,
  touchSize: number
): Exclude<Drag, { type: 'draw' }> | null {
  'worklet'
  const corner = selectedShape && findTouchedCorner(selectedShape, start, touchSize)
  if (corner) return { type: 'resize', start, shape: selectedShape, corner }
  const shape = findTouchedShape(shapes, start, touchSize)
  return shape ? { type: 'move', start, shape } : null
}

/** Moves one end of the interval from `start` to `end`. Returns its new start and length. */
function resizeInterval(
  [start, end]: [number, number],
  isStartMoved: boolean,
  offset: number,
  minLength: number
): [number, number] {
  'worklet'
  if (isStartMoved) {
    const fixedEnd = clampValue(end, minLength, ROOM_CANVAS_SIZE)
    const movedStart = clampValue(snapToGrid(start + offset), 0, fixedEnd - minLength)
    return [movedStart, fixedEnd - movedStart]
  }
  const fixedStart = Math.min(start, ROOM_CANVAS_SIZE - minLength)
  const movedEnd = clampValue(snapToGrid(end + offset), fixedStart + minLength, ROOM_CANVAS_SIZE)
  return [fixedStart, movedEnd - fixedStart]
}

export function resizeShape(shape: Shape, corner: Corner, offset: Point): Bounds {
  'worklet'
  const minSize = shape.kind === 'stamp' ? MIN_STAMP_SIZE : GRID_SIZE
  const [x, w] = resizeInterval([shape.x, shape.x + shape.w], corner.isLeft, offset.x, minSize)
  const [y, h] = resizeInterval([shape.y, shape.y + shape.h], corner.isTop, offset.y, minSize)
  return { x, y, w, h }
}

/** Returns the start and length of a drawn interval. A short one has the thickness of a wall. */
function getDrawnInterval(from: number, to: number): [number, number] {
  'worklet'
  const start = clampValue(snapToGrid(from), 0, ROOM_CANVAS_SIZE)
  const end = clampValue(snapToGrid(to), 0, ROOM_CANVAS_SIZE)
  const length = Math.abs(end - start)
  if (length >= MIN_AREA_SIZE) return [Math.min(start, end), length]
  return [Math.min(start, ROOM_CANVAS_SIZE - GRID_SIZE), GRID_SIZE]
}

/** Returns the result of `drag` with the finger at `point`, or null while it is too short to draw. */
export function getDragBounds(drag: Drag, point: Point): Bounds | null {
  'worklet'
  const offset = { x: point.x - drag.start.x, y: point.y - drag.start.y }
  if (drag.type === 'move') return moveBounds(drag.shape, offset)
  if (drag.type === 'resize') return resizeShape(drag.shape, drag.corner, offset)
  const [x, w] = getDrawnInterval(drag.start.x, point.x)
  const [y, h] = getDrawnInterval(drag.start.y, point.y)
  return Math.max(w, h) < MIN_DRAWN_LENGTH ? null : { x, y, w, h }
}
