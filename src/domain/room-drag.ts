// The functions of this module are worklets, so each is declared before its callers.
import { clampValue, type Point } from './geometry'
import { GRID_SIZE, moveBounds, snapToGrid, type Bounds } from './room-bounds'
import type { Corner, Drag } from './room-hit-testing'
import { ROOM_CANVAS_SIZE, type Shape } from './schemas'

const MIN_STAMP_SIZE = 40
/** A shorter drag is an accidental tap. */
const MIN_DRAWN_LENGTH = 50
/** A narrower drag draws a single wall instead of an area. */
const MIN_AREA_SIZE = 40
/** A single wall becomes an area only when a resize moves sideways by this much. */
const MAX_WALL_DRIFT = 100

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

/** Drops the sideways drift from the `offset` of a drag that lengthens a single wall. */
function removeWallDrift({ w, h }: Bounds, offset: Point): Point {
  'worklet'
  if (h <= GRID_SIZE && w > h && Math.abs(offset.y) < MAX_WALL_DRIFT) return { x: offset.x, y: 0 }
  if (w <= GRID_SIZE && h > w && Math.abs(offset.x) < MAX_WALL_DRIFT) return { x: 0, y: offset.y }
  return offset
}

export function resizeShape(shape: Shape, corner: Corner, dragOffset: Point): Bounds {
  'worklet'
  const offset = removeWallDrift(shape, dragOffset)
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
