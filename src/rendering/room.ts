import {
  createPicture,
  PathVerb,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPicture,
} from '@shopify/react-native-skia'
import type { OpSet, ResolvedOptions } from 'roughjs/bin/core'

import type { Point, Size } from '@/domain/geometry'
import type { Bounds } from '@/domain/room-bounds'
import { LABEL_FONT_SIZE, layOutLabels } from '@/domain/room-labels'
import { sortShapesByArea, STAMP_SIZES } from '@/domain/room-shapes'
import { ROOM_CANVAS_SIZE, type Shape, type StampType } from '@/domain/schemas'
import { hashString } from '@/domain/string-hash'
import type { FontSet } from '@/services/fonts'
import { paperColors } from '@/theme/colors'
import { roomColors } from '@/theme/room-colors'

import { renderImage } from './offscreen'
import { drawSvgPath, drawWithPaint, type PaintOptions } from './primitives'
import { createSketch } from './room-sketches'
import { drawText, type TextOptions } from './text'

const PATH_VERBS = { move: PathVerb.Move, lineTo: PathVerb.Line, bcurveTo: PathVerb.Cubic }
const GRID_DOT_SPACING = 50
const GRID_COORDINATES = Array.from(
  { length: ROOM_CANVAS_SIZE / GRID_DOT_SPACING - 1 },
  (_, index) => (index + 1) * GRID_DOT_SPACING
)
const GRID_PATH = GRID_COORDINATES.flatMap(x => GRID_COORDINATES.map(y => `M${x} ${y}h0.1`)).join(
  ''
)
const LABEL_STYLE: TextOptions = {
  font: 'handwriting',
  fontSize: LABEL_FONT_SIZE,
  color: paperColors.ink,
  align: 'center',
}
/** Sketched lines extend outside their shape by less than this many canvas units. */
const SKETCH_MARGIN = 20
/** The longer side of a stamp in the palette, in canvas units. It sets the weight of the lines. */
const STAMP_ICON_SIZE = 150

// Shapes are immutable, so each is sketched once, and its pictures are collected with it.
const shapePictures = new WeakMap<Shape, SkPicture>()
const labelPictures = new WeakMap<Shape, SkPicture>()

function getPaintOptions({ type }: OpSet, options: ResolvedOptions): PaintOptions {
  const fillColor = options.fill ?? paperColors.paper
  if (type === 'fillPath') return { color: fillColor }
  if (type === 'fillSketch') return { color: fillColor, strokeWidth: options.fillWeight }
  return { color: options.stroke, strokeWidth: options.strokeWidth }
}

function drawSketch(canvas: SkCanvas, stampType: StampType | null, size: Size, seed: number): void {
  for (const { sets, options } of createSketch(stampType, size, seed)) {
    for (const set of sets.filter(({ ops }) => ops.length > 0)) {
      const path = Skia.Path.MakeFromCmds(set.ops.map(({ op, data }) => [PATH_VERBS[op], ...data]))
      if (!path) throw new Error(`invalid sketch path: stampType=${stampType} seed=${seed}`)
      drawWithPaint(getPaintOptions(set, options), paint => canvas.drawPath(path, paint))
      path.dispose()
    }
  }
}

function getCachedPicture(
  cache: WeakMap<Shape, SkPicture>,
  shape: Shape,
  draw: (canvas: SkCanvas) => void
): SkPicture {
  const side = ROOM_CANVAS_SIZE + 2 * SKETCH_MARGIN
  const picture =
    cache.get(shape) ??
    createPicture(draw, { x: -SKETCH_MARGIN, y: -SKETCH_MARGIN, width: side, height: side })
  cache.set(shape, picture)
  return picture
}

/** The picture has the shape's top left corner at the origin, so its lines survive a move. */
export function getShapePicture(shape: Shape): SkPicture {
  return getCachedPicture(shapePictures, shape, canvas => {
    const isSideways = shape.rotationDegrees % 180 !== 0
    const [width, height] = isSideways ? [shape.h, shape.w] : [shape.w, shape.h]
    canvas.translate(shape.w / 2, shape.h / 2)
    canvas.rotate(shape.rotationDegrees, 0, 0)
    canvas.translate(-width / 2, -height / 2)
    drawSketch(canvas, shape.stampType, { width, height }, hashString(shape.id))
  })
}

function drawPictureAt(canvas: SkCanvas, picture: SkPicture, { x, y }: Point): void {
  canvas.save()
  canvas.translate(x, y)
  canvas.drawPicture(picture)
  canvas.restore()
}

/** Draws the label of `shape`, if `labelLayout`, the result of `layOutLabels`, has it. */
export function drawLabel(
  canvas: SkCanvas,
  fonts: FontSet,
  shape: Shape,
  labelLayout: ReadonlyMap<string, Bounds>
): void {
  const { label } = shape
  const bounds = labelLayout.get(shape.id)
  if (label === null || !bounds) return
  const picture = getCachedPicture(labelPictures, shape, labelCanvas => {
    const { w, h } = bounds
    drawText(labelCanvas, fonts, label, { x: 0, y: 0, width: w, height: h }, LABEL_STYLE)
  })
  drawPictureAt(canvas, picture, bounds)
}

/** Draws a room's layout, without a background, in a square of `side` at the origin. */
export function drawRoom(
  canvas: SkCanvas,
  fonts: FontSet,
  shapes: readonly Shape[],
  side: number,
  omittedShape?: Shape
): void {
  const visibleShapes = sortShapesByArea(shapes).filter(shape => shape !== omittedShape)
  const labelLayout = layOutLabels(shapes)
  canvas.save()
  canvas.scale(side / ROOM_CANVAS_SIZE, side / ROOM_CANVAS_SIZE)
  drawSvgPath(canvas, GRID_PATH, { color: roomColors.grid, strokeWidth: 4 })
  for (const shape of visibleShapes) drawPictureAt(canvas, getShapePicture(shape), shape)
  for (const shape of visibleShapes) drawLabel(canvas, fonts, shape, labelLayout)
  canvas.restore()
}

/** Rasterizes `drawRoom`. The image reports its size to the garbage collector, which frees it. */
export function createRoomImage(
  fonts: FontSet,
  shapes: readonly Shape[],
  pixelSide: number,
  omittedShape?: Shape
): SkImage {
  return renderImage({ width: pixelSide, height: pixelSide }, canvas =>
    drawRoom(canvas, fonts, shapes, pixelSide, omittedShape)
  )
}

/** Draws a stamp with its default proportions, centered in `size`. */
export function drawStampIcon(canvas: SkCanvas, stampType: StampType, size: Size): void {
  const { w, h } = STAMP_SIZES[stampType]
  const scale = size.width / (STAMP_ICON_SIZE + SKETCH_MARGIN)
  const maxHeight = size.height / scale - SKETCH_MARGIN / 2
  const fitScale = Math.min(STAMP_ICON_SIZE / w, maxHeight / h)
  const sketchSize = { width: w * fitScale, height: Math.max(h * fitScale, maxHeight / 3) }
  canvas.save()
  canvas.translate(size.width / 2, size.height / 2)
  canvas.scale(scale, scale)
  canvas.translate(-sketchSize.width / 2, -sketchSize.height / 2)
  drawSketch(canvas, stampType, sketchSize, hashString(stampType))
  canvas.restore()
}
