import {
  BlurStyle,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
  type SkRect,
} from '@shopify/react-native-skia'

import type { Rect } from '@/domain/geometry'

export interface PaintOptions {
  color: string
  opacity?: number
  /** Strokes with round caps and joins. Without it the shape is filled. */
  strokeWidth?: number
  blurSigma?: number
}

/** Calls `draw` with a paint, and disposes the paint afterwards. */
export function drawWithPaint(options: PaintOptions, draw: (paint: SkPaint) => void): void {
  const paint = Skia.Paint()
  paint.setColor(Skia.Color(options.color))
  if (options.opacity !== undefined) paint.setAlphaf(options.opacity)
  if (options.strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke)
    paint.setStrokeWidth(options.strokeWidth)
    paint.setStrokeCap(StrokeCap.Round)
    paint.setStrokeJoin(StrokeJoin.Round)
  }
  if (options.blurSigma !== undefined) {
    // Despite its type, a mask filter has no `dispose` on iOS and Android.
    paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, options.blurSigma, true))
  }
  draw(paint)
  paint.dispose()
}

export function createSkiaRect({ x, y, width, height }: Rect): SkRect {
  return Skia.XYWHRect(x, y, width, height)
}

export function drawRoundedRect(
  canvas: SkCanvas,
  rect: Rect,
  radius: number,
  options: PaintOptions
): void {
  const roundedRect = Skia.RRectXY(createSkiaRect(rect), radius, radius)
  drawWithPaint(options, paint => canvas.drawRRect(roundedRect, paint))
}

export function drawSvgPath(canvas: SkCanvas, svgPath: string, options: PaintOptions): void {
  const path = Skia.Path.MakeFromSVGString(svgPath)
  if (!path) throw new Error(`invalid SVG path: svgPath=${svgPath}`)
  drawWithPaint(options, paint => canvas.drawPath(path, paint))
  path.dispose()
}
