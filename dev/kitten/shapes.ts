import {
  ClipOp,
  interpolateColors,
  Skia,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia'

import { drawWithPaint } from '@/rendering/primitives'

const BAND_COUNT = 28
/** No path reaches this far from its origin. */
const MAX_EXTENT = 600

export type Coordinate = readonly [x: number, y: number]

export interface Transform {
  x?: number
  y?: number
  rotationDegrees?: number
  scaleX?: number
  scaleY?: number
}

export interface VerticalGradient {
  startY: number
  endY: number
  colors: string[]
}

export function createEllipsePath(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `A${radiusX} ${radiusY} 0 0 0`
  return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`
}

export function createCirclePath(x: number, y: number, radius: number): string {
  return createEllipsePath(x, y, radius, radius)
}

/**
 * Mirrors `rightHalf` about x = 0 into a closed path. `rightHalf` starts and ends on that axis,
 * and alternates anchor points with quadratic control points.
 */
export function createSymmetricPath(rightHalf: readonly Coordinate[]): string {
  const leftHalf = rightHalf.map(([x, y]) => [-x, y]).reverse()
  const [start, ...remainingPoints] = [...rightHalf, ...leftHalf.slice(1)].map(point =>
    point.join(' ')
  )
  return `M${start}Q${remainingPoints.join(' ')}Z`
}

/** Calls `draw` with the canvas translated, then rotated, then scaled. */
export function drawTransformed(canvas: SkCanvas, transform: Transform, draw: () => void): void {
  const { x = 0, y = 0, rotationDegrees = 0, scaleX = 1, scaleY = 1 } = transform
  canvas.save()
  canvas.translate(x, y)
  canvas.rotate(rotationDegrees, 0, 0)
  canvas.scale(scaleX, scaleY)
  draw()
  canvas.restore()
}

/** Calls `draw` twice: with `direction` 1, then mirrored about x = 0 with `direction` -1. */
export function drawMirrored(canvas: SkCanvas, draw: (direction: number) => void): void {
  for (const direction of [1, -1]) {
    drawTransformed(canvas, { scaleX: direction }, () => draw(direction))
  }
}

/** Calls `draw` with the canvas clipped to `svgPath`. */
export function drawClipped(canvas: SkCanvas, svgPath: string, draw: () => void): void {
  const path = Skia.Path.MakeFromSVGString(svgPath)
  if (!path) throw new Error(`invalid SVG path: svgPath=${svgPath}`)
  canvas.save()
  canvas.clipPath(path, ClipOp.Intersect, true)
  draw()
  canvas.restore()
  path.dispose()
}

/**
 * Fills `svgPath` with horizontal bands of interpolated color. Skia's gradient shaders throw under
 * Jest, where CanvasKit rejects color arrays that were created in the test's realm.
 */
export function drawGradient(canvas: SkCanvas, svgPath: string, gradient: VerticalGradient): void {
  const { startY, endY } = gradient
  const colors = gradient.colors.map(color => Skia.Color(color))
  const stops = colors.map((_, index) => index / (colors.length - 1))
  const bandHeight = (endY - startY) / BAND_COUNT
  const drawBands = (paint: SkPaint): void => {
    // Antialiasing would leave a seam between bands.
    paint.setAntiAlias(false)
    for (let index = 0; index <= BAND_COUNT; index++) {
      const top = index === 0 ? -MAX_EXTENT : startY + index * bandHeight
      const bottom = index === BAND_COUNT ? MAX_EXTENT : startY + (index + 1) * bandHeight
      paint.setColor(Float32Array.from(interpolateColors(index / BAND_COUNT, stops, colors)))
      canvas.drawRect(
        { x: -MAX_EXTENT, y: top, width: 2 * MAX_EXTENT, height: bottom - top },
        paint
      )
    }
  }
  drawClipped(canvas, svgPath, () => drawWithPaint({ color: 'black' }, drawBands))
}
