import type { RotationDegrees } from './schemas'

export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

export interface Rect extends Point, Size {}

/** Where an aligned cat's eyes are, as fractions of the square. */
export const EYE_TARGETS: readonly [Point, Point] = [
  { x: 0.405, y: 0.42 },
  { x: 0.595, y: 0.42 },
]

const NEXT_ROTATION = { 0: 90, 90: 180, 180: 270, 270: 0 } as const

export function addQuarterTurn(rotationDegrees: RotationDegrees): RotationDegrees {
  return NEXT_ROTATION[rotationDegrees]
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet'
  return Math.min(Math.max(value, minimum), maximum)
}

export function getMidpoint(first: Point, second: Point): Point {
  'worklet'
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 }
}

/** Returns the largest centered square of an image, in whole pixels. */
export function getCenterSquare({ width, height }: Size): Rect {
  const side = Math.min(width, height)
  return {
    x: Math.floor((width - side) / 2),
    y: Math.floor((height - side) / 2),
    width: side,
    height: side,
  }
}
