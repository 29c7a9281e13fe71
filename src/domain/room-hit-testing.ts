// The functions of this module are worklets, so each is declared before its callers.
import type { Point } from './geometry'
import {
  containsPoint,
  expandBounds,
  getCenter,
  getDistance,
  getEdgeDistance,
  type Bounds,
} from './room-bounds'
import { isFurniture } from './room-shapes'
import { ROOM_CANVAS_SIZE, type Shape } from './schemas'

export interface Corner {
  isLeft: boolean
  isTop: boolean
}

export type Drag =
  | { type: 'draw'; start: Point }
  | { type: 'move'; start: Point; shape: Shape }
  | { type: 'resize'; start: Point; shape: Shape; corner: Corner }

/** The gap between a shape and its selection frame, as a fraction of the touch target. */
const FRAME_PADDING_RATIO = 0.15
/** The radius of a visible handle, as a fraction of the touch target. */
const HANDLE_RADIUS_RATIO = 0.2
/** How far a wall's touch target reaches onto the floor, as a fraction of the touch target. */
const WALL_INNER_MARGIN_RATIO = 0.25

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
function findSmallestTarget(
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

/** Furniture can be dragged anywhere on it, and an area only by its walls. */
function findDraggedShape(
  shapes: readonly Shape[],
  point: Point,
  touchSize: number
): Shape | undefined {
  'worklet'
  const furniture = shapes.filter(shape => isFurniture(shape))
  const touchedAreas = shapes.filter(shape => {
    const distance = getEdgeDistance(shape, point)
    const isOnWall = distance >= -touchSize * WALL_INNER_MARGIN_RATIO && distance <= touchSize / 2
    return !isFurniture(shape) && isOnWall
  })
  touchedAreas.sort((first, second) => first.w * first.h - second.w * second.h)
  return findSmallestTarget(furniture, point, touchSize) ?? touchedAreas[0]
}

/** A touch on bare floor selects the area around it, although it drags nothing. */
export function findTouchedShape(
  shapes: readonly Shape[],
  point: Point,
  touchSize: number
): Shape | undefined {
  'worklet'
  return findDraggedShape(shapes, point, touchSize) ?? findSmallestTarget(shapes, point, touchSize)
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

/** Returns the furniture that takes a touch from `handle`, which keeps only its visible dot. */
function findShapeUnderHandle(
  otherShapes: readonly Shape[],
  handle: Point,
  point: Point,
  touchSize: number
): Shape | undefined {
  'worklet'
  const furniture = otherShapes.filter(shape => isFurniture(shape))
  const shape = findSmallestTarget(furniture, point, touchSize / 2)
  if (!shape) return undefined
  const radius = Math.min(touchSize * HANDLE_RADIUS_RATIO, getDistance(getCenter(shape), point))
  return getDistance(handle, point) < radius ? undefined : shape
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
  if (!corner) {
    const shape = findDraggedShape(shapes, start, touchSize)
    return shape ? { type: 'move', start, shape } : null
  }
  const handle = getCornerPoint(getSelectionFrame(selectedShape, touchSize), corner)
  const otherShapes = shapes.filter(shape => shape.id !== selectedShape.id)
  const otherShape = findShapeUnderHandle(otherShapes, handle, start, touchSize)
  return otherShape
    ? { type: 'move', start, shape: otherShape }
    : { type: 'resize', start, shape: selectedShape, corner }
}
