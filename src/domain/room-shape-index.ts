import { clampValue, type Point } from './geometry'
import { expandBounds, getCenter, GRID_SIZE, type Bounds } from './room-bounds'
import { isNamedShape, sortShapesByArea } from './room-shapes'
import { ROOM_CANVAS_SIZE, type Shape } from './schemas'

/** Finds the named shape under a point in constant time. */
export interface ShapeIndex {
  /** The stamps and the labeled areas, largest first. */
  shapes: readonly Shape[]
  /** For each grid cell, row by row, the index in `shapes` of the smallest shape over it. */
  cells: Int32Array
}

/** The position of a new log. */
export interface LogTarget extends Point {
  /** It wins over the shape under the point, which can be a smaller one that covers it. */
  shapeId?: string
}

const NO_SHAPE = -1
/** The extra column and row hold the points on the right and bottom edges. */
const COLUMN_COUNT = ROOM_CANVAS_SIZE / GRID_SIZE + 1
/** A thin shape, such as a window, also covers the taps that narrowly miss it. */
const MIN_COVERED_SIZE = 80

export function getCoveredBounds(shape: Shape): Bounds {
  return expandBounds(shape, MIN_COVERED_SIZE)
}

function getCellRange(start: number, length: number): [number, number] {
  return [
    Math.max(Math.floor(start / GRID_SIZE), 0),
    Math.min(Math.ceil((start + length) / GRID_SIZE), COLUMN_COUNT),
  ]
}

function getCellIndex({ x, y }: Point): number {
  return Math.floor(y / GRID_SIZE) * COLUMN_COUNT + Math.floor(x / GRID_SIZE)
}

export function createShapeIndex(allShapes: readonly Shape[]): ShapeIndex {
  const shapes = sortShapesByArea(allShapes.filter(isNamedShape))
  const cells = new Int32Array(COLUMN_COUNT * COLUMN_COUNT).fill(NO_SHAPE)
  shapes.forEach((shape, index) => {
    const { x, y, w, h } = getCoveredBounds(shape)
    const [startColumn, endColumn] = getCellRange(x, w)
    const [startRow, endRow] = getCellRange(y, h)
    for (let row = startRow; row < endRow; row++) {
      cells.fill(index, row * COLUMN_COUNT + startColumn, row * COLUMN_COUNT + endColumn)
    }
  })
  return { shapes, cells }
}

export function findShapeAt({ shapes, cells }: ShapeIndex, point: Point): Shape | undefined {
  return shapes[cells[getCellIndex(point)] ?? NO_SHAPE]
}

export function findTargetShape(index: ShapeIndex, target: LogTarget): Shape | undefined {
  return index.shapes.find(shape => shape.id === target.shapeId) ?? findShapeAt(index, target)
}

/** Returns a point that resolves to `shape`: its center, unless a smaller shape covers that. */
export function getShapePoint(index: ShapeIndex, shape: Shape): Point {
  const center = getCenter(shape)
  const cellIndex = index.cells.indexOf(index.shapes.indexOf(shape))
  const point =
    cellIndex === -1 || findShapeAt(index, center) === shape
      ? center
      : {
          x: (cellIndex % COLUMN_COUNT) * GRID_SIZE,
          y: Math.floor(cellIndex / COLUMN_COUNT) * GRID_SIZE,
        }
  return {
    x: clampValue(point.x, 0, ROOM_CANVAS_SIZE),
    y: clampValue(point.y, 0, ROOM_CANVAS_SIZE),
  }
}
