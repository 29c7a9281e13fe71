// The functions of this module are worklets, so each is declared before its callers.
import { clampValue, type Point } from './geometry'
import { ROOM_CANVAS_SIZE, type Shape } from './schemas'

/** An axis-aligned box in canvas units. For a shape, it applies after rotation. */
export type Bounds = Pick<Shape, 'x' | 'y' | 'w' | 'h'>

export const GRID_SIZE = 10

export function snapToGrid(value: number): number {
  'worklet'
  return Math.round(value / GRID_SIZE) * GRID_SIZE
}

export function getCenter({ x, y, w, h }: Bounds): Point {
  'worklet'
  return { x: x + w / 2, y: y + h / 2 }
}

export function getDistance(first: Point, second: Point): number {
  'worklet'
  return Math.hypot(first.x - second.x, first.y - second.y)
}

export function containsPoint({ x, y, w, h }: Bounds, point: Point): boolean {
  'worklet'
  return point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h
}

/** Returns the distance from `point` to the nearest edge of `bounds`, negative inside them. */
export function getEdgeDistance({ x, y, w, h }: Bounds, point: Point): number {
  'worklet'
  return Math.max(x - point.x, point.x - x - w, y - point.y, point.y - y - h)
}

export function hasOverlap(first: Bounds, second: Bounds): boolean {
  'worklet'
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  )
}

/** Grows `bounds` around its center until both sides are at least `minSize`. */
export function expandBounds(bounds: Bounds, minSize: number): Bounds {
  'worklet'
  const center = getCenter(bounds)
  const w = Math.max(bounds.w, minSize)
  const h = Math.max(bounds.h, minSize)
  return { x: center.x - w / 2, y: center.y - h / 2, w, h }
}

/** Translates `bounds` by `offset`, to the nearest grid position inside the canvas. */
export function moveBounds({ x, y, w, h }: Bounds, offset: Point): Bounds {
  'worklet'
  return {
    x: clampValue(snapToGrid(x + offset.x), 0, ROOM_CANVAS_SIZE - w),
    y: clampValue(snapToGrid(y + offset.y), 0, ROOM_CANVAS_SIZE - h),
    w,
    h,
  }
}

export function centerBounds({ w, h }: Pick<Bounds, 'w' | 'h'>, center: Point): Bounds {
  'worklet'
  return moveBounds({ x: -w / 2, y: -h / 2, w, h }, center)
}

export const CANVAS_BOUNDS: Bounds = { x: 0, y: 0, w: ROOM_CANVAS_SIZE, h: ROOM_CANVAS_SIZE }
