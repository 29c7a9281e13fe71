import type { Point } from './geometry'
import { ROOM_CANVAS_SIZE } from './schemas'

const CELL_SIZE = 50
/** The extra column and row hold the points on the right and bottom edges. */
const COLUMN_COUNT = ROOM_CANVAS_SIZE / CELL_SIZE + 1
const CELL_COUNT = COLUMN_COUNT * COLUMN_COUNT
const WINDOW_OFFSETS = [0, 1, 2]
const WINDOW_STARTS = Array.from({ length: COLUMN_COUNT - 2 }, (_, index) => index)

/** The cell indices of each square of 3×3 cells. */
const WINDOWS = WINDOW_STARTS.flatMap(row =>
  WINDOW_STARTS.map(column =>
    WINDOW_OFFSETS.flatMap(y => WINDOW_OFFSETS.map(x => (row + y) * COLUMN_COUNT + column + x))
  )
)

function getCellIndex({ x, y }: Point): number {
  return Math.floor(y / CELL_SIZE) * COLUMN_COUNT + Math.floor(x / CELL_SIZE)
}

/** Returns the window with the most points, or undefined when no point is left. */
function findDensestWindow(pointCounts: Int32Array): number[] | undefined {
  let densestWindow: number[] | undefined
  let maxCount = 0
  for (const window of WINDOWS) {
    const count = window.reduce((sum, cellIndex) => sum + (pointCounts[cellIndex] ?? 0), 0)
    if (count <= maxCount) continue
    maxCount = count
    densestWindow = window
  }
  return densestWindow
}

/**
 * Returns a function that gives the cluster number of each of `points`. The densest window takes
 * its points first, so that no fixed grid line splits a cluster.
 */
export function createFloorClusters(points: readonly Point[]): (point: Point) => number {
  const pointCounts = new Int32Array(CELL_COUNT)
  for (const cellIndex of points.map(getCellIndex)) {
    pointCounts[cellIndex] = (pointCounts[cellIndex] ?? 0) + 1
  }
  const clusterNumbers = new Int32Array(CELL_COUNT)
  let clusterCount = 0
  let window = findDensestWindow(pointCounts)
  while (window) {
    clusterCount += 1
    for (const cellIndex of window.filter(index => pointCounts[index] !== 0)) {
      clusterNumbers[cellIndex] = clusterCount
      pointCounts[cellIndex] = 0
    }
    window = findDensestWindow(pointCounts)
  }
  return point => clusterNumbers[getCellIndex(point)] ?? 0
}
