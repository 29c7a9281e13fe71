import { addQuarterTurn, type Point } from './geometry'
import {
  CANVAS_BOUNDS,
  centerBounds,
  getCenter,
  getDistance,
  getEdgeDistance,
  hasOverlap,
  type Bounds,
} from './room-bounds'
import type { Shape, StampType } from './schemas'

export const MAX_SHAPE_COUNT = 300

export const STAMP_SIZES: Record<StampType, Pick<Bounds, 'w' | 'h'>> = {
  bed: { w: 200, h: 260 },
  sofa: { w: 300, h: 140 },
  table: { w: 180, h: 140 },
  litter: { w: 120, h: 120 },
  window: { w: 240, h: 40 },
  door: { w: 120, h: 120 },
  plant: { w: 100, h: 100 },
  shelf: { w: 240, h: 80 },
  catTree: { w: 140, h: 160 },
  foodBowl: { w: 80, h: 80 },
  cardboardBox: { w: 140, h: 120 },
}

/** A drawn rectangle of up to this area is an object, such as a rug, and a larger one is a floor. */
const MAX_FURNITURE_AREA = 250 * 250

/** A spot on the floor is named after a stamp within this many canvas units. */
const MAX_NEARBY_DISTANCE = 100

const CANVAS_CENTER = getCenter(CANVAS_BOUNDS)
const PLACEMENT_COORDINATES = [500, 350, 650, 200, 800]
/** The candidate centers of a new stamp, nearest to the canvas center first. */
const PLACEMENT_POINTS: Point[] = PLACEMENT_COORDINATES.flatMap(x =>
  PLACEMENT_COORDINATES.map(y => ({ x, y }))
).sort((first, second) => getDistance(first, CANVAS_CENTER) - getDistance(second, CANVAS_CENTER))

/** True for a stamp, a single wall or a small rectangle. */
export function isFurniture({ kind, w, h }: Shape): boolean {
  'worklet'
  return kind === 'stamp' || w * h <= MAX_FURNITURE_AREA
}

/** True for a stamp or a labeled rectangle, which a log can refer to. */
export function isNamedShape({ stampType, label }: Shape): boolean {
  return stampType !== null || label !== null
}

export function createRectShape(id: string, bounds: Bounds): Shape {
  return { id, kind: 'rect', stampType: null, ...bounds, rotationDegrees: 0, label: null }
}

/** Positions the stamp where it overlaps no other stamp, or else at the canvas center. */
export function createStampShape(
  id: string,
  stampType: StampType,
  shapes: readonly Shape[]
): Shape {
  const size = STAMP_SIZES[stampType]
  const stamps = shapes.filter(shape => shape.kind === 'stamp')
  const freePoint = PLACEMENT_POINTS.find(point => {
    const candidate = centerBounds(size, point)
    return !stamps.some(stamp => hasOverlap(stamp, candidate))
  })
  const bounds = centerBounds(size, freePoint ?? CANVAS_CENTER)
  return { id, kind: 'stamp', stampType, ...bounds, rotationDegrees: 0, label: null }
}

/**
 * Turns a shape clockwise around the center of `origin`, which is the shape before a run of turns.
 * A shift that keeps one turn inside the canvas therefore does not carry over to the next.
 */
export function rotateShape(shape: Shape, origin: Shape): Shape {
  const rotationDegrees = addQuarterTurn(shape.rotationDegrees)
  if ((rotationDegrees - origin.rotationDegrees) % 180 === 0) return { ...origin, rotationDegrees }
  // A center between grid lines rounds up and down in turn, so that repeated turns do not drift.
  const roundingBias = rotationDegrees % 180 === 0 ? -1 : 1
  const { x, y } = getCenter(origin)
  const center = { x: x + roundingBias, y: y + roundingBias }
  return { ...shape, ...centerBounds({ w: shape.h, h: shape.w }, center), rotationDegrees }
}

export function findNearbyStamp(shapes: readonly Shape[], point: Point): Shape | undefined {
  return shapes
    .filter(shape => shape.kind === 'stamp' && getEdgeDistance(shape, point) <= MAX_NEARBY_DISTANCE)
    .sort((first, second) => getEdgeDistance(first, point) - getEdgeDistance(second, point))[0]
}

/** Sorts the largest shape first, which is the drawing order: no shape hides a smaller one. */
export function sortShapesByArea(shapes: readonly Shape[]): Shape[] {
  return [...shapes].sort((first, second) => second.w * second.h - first.w * first.h)
}
