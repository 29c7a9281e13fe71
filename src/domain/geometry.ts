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

const QUARTER_TURNS = [0, 90, 180, 270] as const

export function addQuarterTurn(rotationDegrees: RotationDegrees): RotationDegrees {
  return roundToQuarterTurn(rotationDegrees + 90)
}

export function roundToQuarterTurn(degrees: number): RotationDegrees {
  return QUARTER_TURNS.at(Math.round(degrees / 90) % QUARTER_TURNS.length) ?? 0
}

export function getRotatedSize({ width, height }: Size, rotationDegrees: number): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width }
}

/** Scales an image down, in whole pixels, until its longer side is at most `maxSize`. */
export function getReducedSize({ width, height }: Size, maxSize: number): Size {
  const scale = Math.min(1, maxSize / Math.max(width, height))
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  }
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
