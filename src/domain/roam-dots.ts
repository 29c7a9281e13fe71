import type { Point } from './geometry'
import { getDistance } from './room-bounds'
import { ROOM_CANVAS_SIZE, type RoamLog } from './schemas'

/** One or more logs, shown at the position of the newest. */
interface LogDot extends Point {
  logCount: number
  logGroups: RoamLog[][]
}

type LogGroup = [RoamLog, ...RoamLog[]]

/** Groups `logs`, newest first, by grid cells so small that all the dots of a cell overlap. */
function groupLogsByCell(logs: readonly RoamLog[], diameter: number): LogGroup[] {
  const cellSize = diameter / Math.SQRT2
  const columnCount = Math.floor(ROOM_CANVAS_SIZE / cellSize) + 1
  const groupsByCell = new Array<LogGroup | undefined>(columnCount * columnCount)
  const groups: LogGroup[] = []
  // This runs for every log on each slider step. Without a JIT, an iterator and `Math.floor`
  // would take most of its time, so it uses an index and truncates with `| 0`.
  for (let index = logs.length - 1; index >= 0; index--) {
    const log = logs[index] as RoamLog
    const cellIndex = ((log.y / cellSize) | 0) * columnCount + ((log.x / cellSize) | 0)
    const group = groupsByCell[cellIndex]
    if (group) {
      group.push(log)
    } else {
      const newGroup: LogGroup = [log]
      groupsByCell[cellIndex] = newGroup
      groups.push(newGroup)
    }
  }
  return groups
}

/** Merges `logs`, given oldest first, into dots at least `diameter` canvas units apart. */
export function createLogDots(logs: readonly RoamLog[], diameter: number): LogDot[] {
  const dots: LogDot[] = []
  const squaredDiameter = diameter * diameter
  for (const group of groupLogsByCell(logs, diameter)) {
    const { x, y } = group[0]
    const overlappingDot = dots.find(
      dot => (dot.x - x) * (dot.x - x) + (dot.y - y) * (dot.y - y) < squaredDiameter
    )
    if (overlappingDot) {
      overlappingDot.logCount += group.length
      overlappingDot.logGroups.push(group)
    } else {
      dots.push({ x, y, logCount: group.length, logGroups: [group] })
    }
  }
  return dots
}

/** Returns the logs of each dot within `maxDistance` of `point`, newest first. */
export function listLogsNear(
  logs: readonly RoamLog[],
  point: Point,
  diameter: number,
  maxDistance: number
): RoamLog[] {
  const dots = createLogDots(logs, diameter).filter(dot => getDistance(dot, point) <= maxDistance)
  const nearbyLogs = new Set(dots.flatMap(dot => dot.logGroups.flat()))
  return logs.filter(log => nearbyLogs.has(log)).reverse()
}
