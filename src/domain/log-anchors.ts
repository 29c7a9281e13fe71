import { clampValue, type Point } from './geometry'
import { indexById } from './record-lists'
import { getCoveredBounds } from './room-shape-index'
import { isFurniture } from './room-shapes'
import {
  ROOM_CANVAS_SIZE,
  type LogAnchor,
  type RoamLog,
  type Room,
  type RotationDegrees,
  type Shape,
} from './schemas'

/** A room's current and removed shapes by id. */
export type ShapesById = ReadonlyMap<string, Shape>

/** An offset is in thousandths of its shape's sides. */
const OFFSET_SCALE = 1000

/** Turns `offset` clockwise around the center of its shape. */
function rotateOffset({ x, y }: Point, degrees: RotationDegrees): Point {
  if (degrees === 90) return { x: OFFSET_SCALE - y, y: x }
  if (degrees === 180) return { x: OFFSET_SCALE - x, y: OFFSET_SCALE - y }
  if (degrees === 270) return { x: y, y: OFFSET_SCALE - x }
  return { x, y }
}

const INVERSE_ROTATION = { 0: 0, 90: 270, 180: 180, 270: 90 } as const

/** Returns the anchor of a log at `point` on `shape`, or null for the bare floor. */
export function createLogAnchor(shape: Shape | undefined, point: Point): LogAnchor | null {
  if (!shape) return null
  const { x, y, w, h } = getCoveredBounds(shape)
  const rotatedOffset = {
    x: Math.round(((point.x - x) / w) * OFFSET_SCALE),
    y: Math.round(((point.y - y) / h) * OFFSET_SCALE),
  }
  const offset = rotateOffset(rotatedOffset, INVERSE_ROTATION[shape.rotationDegrees])
  return { shapeId: shape.id, ...offset, stampType: shape.stampType, label: shape.label }
}

export function indexRoomShapes({ shapes, removedShapes }: Room): ShapesById {
  return indexById([...removedShapes, ...shapes])
}

/** Returns the furniture that `log` moves with. A log in a large area stays on the floor. */
export function getLogFurniture(shapesById: ShapesById, { anchor }: RoamLog): Shape | undefined {
  const shape = anchor ? shapesById.get(anchor.shapeId) : undefined
  return shape && isFurniture(shape) ? shape : undefined
}

function getAnchorPoint(shape: Shape, anchor: LogAnchor): Point {
  const { x, y, w, h } = getCoveredBounds(shape)
  const offset = rotateOffset(anchor, shape.rotationDegrees)
  return {
    x: clampValue(Math.round(x + (offset.x * w) / OFFSET_SCALE), 0, ROOM_CANVAS_SIZE),
    y: clampValue(Math.round(y + (offset.y * h) / OFFSET_SCALE), 0, ROOM_CANVAS_SIZE),
  }
}

/** Returns `log` with the `x` and `y` at which the map shows it. The result is never stored. */
export function resolveLogPosition(shapesById: ShapesById, log: RoamLog): RoamLog {
  const furniture = getLogFurniture(shapesById, log)
  if (!furniture || !log.anchor) return log
  const { x, y } = getAnchorPoint(furniture, log.anchor)
  return x === log.x && y === log.y ? log : { ...log, x, y }
}

/** Returns the shapes of `room` that are not among `nextShapes`, but that `logs` refer to. */
export function listRemovedShapes(
  room: Room,
  nextShapes: readonly Shape[],
  logs: readonly RoamLog[]
): Shape[] {
  const nextIds = new Set(nextShapes.map(shape => shape.id))
  const anchorIds = new Set(logs.map(log => log.anchor?.shapeId))
  return [...room.removedShapes, ...room.shapes].filter(
    ({ id }) => !nextIds.has(id) && anchorIds.has(id)
  )
}
