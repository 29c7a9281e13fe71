import { createLogAnchor } from './log-anchors'
import { groupByKey } from './record-lists'
import { createShapeIndex, findShapeAt } from './room-shape-index'
import { roomSchema, type LogAnchor } from './schemas'

const layoutSchema = roomSchema.pick({ id: true, shapes: true })

interface RawLog {
  roomId: string
  x: number
  y: number
}

/** A schema would build an error for each invalid log, of which a damaged backup can have many. */
function isRawLog(value: unknown): value is RawLog {
  const { roomId, x, y } = (value ?? {}) as Record<string, unknown>
  return typeof roomId === 'string' && typeof x === 'number' && typeof y === 'number'
}

/**
 * Returns the anchor of each version 1 log in `logs`, from the shape that is under it in `rooms`.
 * Both lists are unvalidated JSON. A damaged log, or a log of a damaged room, has no entry.
 */
export function createVersion1Anchors(
  logs: unknown,
  rooms: unknown
): ReadonlyMap<unknown, LogAnchor | null> {
  const anchorsByLog = new Map<unknown, LogAnchor | null>()
  if (!Array.isArray(logs) || !Array.isArray(rooms)) return anchorsByLog
  const logsByRoomId = groupByKey(logs.filter(isRawLog), log => log.roomId)
  for (const room of rooms) {
    const layout = layoutSchema.safeParse(room).data
    const roomLogs = layout && logsByRoomId.get(layout.id)
    if (!layout || !roomLogs) continue
    logsByRoomId.delete(layout.id)
    const shapeIndex = createShapeIndex(layout.shapes)
    for (const log of roomLogs) {
      anchorsByLog.set(log, createLogAnchor(findShapeAt(shapeIndex, log), log))
    }
  }
  return anchorsByLog
}
