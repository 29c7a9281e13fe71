import { rotateVector, type AlignmentTransform } from './alignment'
import type { Point, Size } from './geometry'

/** Each function gives a point's distance inside one edge of the unit square. */
const EDGE_DISTANCES: readonly ((point: Point) => number)[] = [
  ({ x }) => x,
  ({ x }) => 1 - x,
  ({ y }) => y,
  ({ y }) => 1 - y,
]

function listEdges(polygon: readonly Point[]): [Point, Point][] {
  return polygon.map((start, index) => [start, polygon[(index + 1) % polygon.length] ?? start])
}

/** Keeps the part of a convex polygon where `getDistance` is not negative. */
function clipPolygon(polygon: readonly Point[], getDistance: (point: Point) => number): Point[] {
  return listEdges(polygon).flatMap(([start, end]) => {
    const startDistance = getDistance(start)
    const endDistance = getDistance(end)
    const points = startDistance >= 0 ? [start] : []
    if (startDistance * endDistance >= 0) return points
    const fraction = startDistance / (startDistance - endDistance)
    const x = start.x + (end.x - start.x) * fraction
    const y = start.y + (end.y - start.y) * fraction
    return [...points, { x, y }]
  })
}

function getArea(polygon: readonly Point[]): number {
  const terms = listEdges(polygon).map(([start, end]) => start.x * end.y - end.x * start.y)
  return Math.abs(terms.reduce((sum, term) => sum + term, 0)) / 2
}

/** Returns the part of the unit square that the transformed image leaves empty, from 0 to 1. */
export function getUncoveredFraction(transform: AlignmentTransform, imageSize: Size): number {
  const { source, target, scale, rotationDegrees } = transform
  const { width, height } = imageSize
  const corners = [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ].map(corner => {
    const offset = rotateVector({ x: corner.x - source.x, y: corner.y - source.y }, rotationDegrees)
    return { x: target.x + offset.x * scale, y: target.y + offset.y * scale }
  })
  return 1 - getArea(EDGE_DISTANCES.reduce(clipPolygon, corners))
}
