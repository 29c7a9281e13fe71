import rough from 'roughjs'
import type { Drawable, Options } from 'roughjs/bin/core'

import type { Size } from '@/domain/geometry'
import { GRID_SIZE } from '@/domain/room-bounds'
import type { StampType } from '@/domain/schemas'
import { paperColors } from '@/theme/colors'
import { roomColors } from '@/theme/room-colors'

/** Two points, as fractions of the shape's width and height. */
type Extent = [left: number, top: number, right: number, bottom: number]

type SketchPart =
  | { form: 'rectangle' | 'ellipse' | 'line' | 'quarterArc'; extent: Extent; style?: Options }
  | { form: 'leaf'; angle: number; style: Options }

const FULL_EXTENT: Extent = [0, 0, 1, 1]
const LEAF_COUNT = 7

const generator = rough.generator({
  options: {
    stroke: paperColors.ink,
    strokeWidth: 4,
    roughness: 1.1,
    bowing: 0.7,
    fillWeight: 2.6,
    hachureGap: 12,
    disableMultiStrokeFill: true,
  },
})

const WALL_STYLE: Options = { strokeWidth: 6, roughness: 1.3, bowing: 0.5 }
const THIN_STYLE: Options = { strokeWidth: 2.6 }
// The `dots` fill style ignores the seed, so granules are very short dashes.
const GRANULE_STYLE: Options = {
  ...THIN_STYLE,
  fill: roomColors.granule,
  fillStyle: 'dashed',
  fillWeight: 4.5,
  hachureGap: 14,
  dashOffset: 1,
  dashGap: 13,
}

function createSolidStyle(fill: string): Options {
  return { fill, fillStyle: 'solid' }
}

const PAPER_STYLE = createSolidStyle(paperColors.paper)
const CUSHION_STYLE = createSolidStyle(roomColors.lightPink)
const FLAP_STYLE: Options = { ...createSolidStyle(roomColors.lightWood), strokeWidth: 3 }
const KIBBLE_STYLE: Options = {
  ...GRANULE_STYLE,
  fill: roomColors.kibble,
  fillWeight: 7,
  hachureGap: 11,
  dashGap: 10,
}

/** Each stamp seen from above, unrotated, back to front. */
const STAMP_PARTS: Record<StampType, SketchPart[]> = {
  bed: [
    { form: 'rectangle', extent: FULL_EXTENT, style: PAPER_STYLE },
    { form: 'rectangle', extent: [0.1, 0.07, 0.45, 0.23] },
    { form: 'rectangle', extent: [0.55, 0.07, 0.9, 0.23] },
    { form: 'rectangle', extent: [0, 0.3, 1, 1], style: { fill: roomColors.blue } },
  ],
  sofa: [
    { form: 'rectangle', extent: FULL_EXTENT, style: { fill: roomColors.pink } },
    { form: 'rectangle', extent: [0.11, 0.32, 0.5, 1], style: CUSHION_STYLE },
    { form: 'rectangle', extent: [0.5, 0.32, 0.89, 1], style: CUSHION_STYLE },
  ],
  table: [
    { form: 'ellipse', extent: FULL_EXTENT, style: { fill: roomColors.wood } },
    { form: 'ellipse', extent: [0.39, 0.36, 0.61, 0.64], style: PAPER_STYLE },
  ],
  litter: [
    { form: 'rectangle', extent: FULL_EXTENT, style: PAPER_STYLE },
    { form: 'rectangle', extent: [0.14, 0.14, 0.86, 0.86], style: GRANULE_STYLE },
  ],
  window: [
    { form: 'rectangle', extent: FULL_EXTENT, style: createSolidStyle(roomColors.lightBlue) },
    { form: 'line', extent: [0, 0.5, 1, 0.5], style: THIN_STYLE },
    { form: 'line', extent: [0.5, 0, 0.5, 1], style: THIN_STYLE },
  ],
  door: [
    { form: 'line', extent: [0, 0, 0, 1], style: WALL_STYLE },
    { form: 'quarterArc', extent: FULL_EXTENT, style: THIN_STYLE },
  ],
  plant: Array.from({ length: LEAF_COUNT }, (_, index) => ({
    form: 'leaf',
    angle: (2 * Math.PI * index) / LEAF_COUNT,
    style: { ...createSolidStyle(roomColors.green), strokeWidth: 3, roughness: 0.6 },
  })),
  shelf: [
    { form: 'rectangle', extent: FULL_EXTENT, style: { fill: roomColors.wood } },
    { form: 'line', extent: [0.25, 0, 0.25, 1] },
    { form: 'line', extent: [0.5, 0, 0.5, 1] },
    { form: 'line', extent: [0.75, 0, 0.75, 1] },
  ],
  catTree: [
    { form: 'rectangle', extent: [0.2, 0.15, 0.36, 0.88], style: { fill: roomColors.wood } },
    { form: 'rectangle', extent: [0.66, 0.5, 0.82, 0.88], style: { fill: roomColors.wood } },
    { form: 'rectangle', extent: [0, 0.88, 1, 1], style: FLAP_STYLE },
    { form: 'ellipse', extent: [0, 0, 0.6, 0.22], style: CUSHION_STYLE },
    { form: 'ellipse', extent: [0.46, 0.38, 1, 0.58], style: CUSHION_STYLE },
  ],
  foodBowl: [
    { form: 'ellipse', extent: FULL_EXTENT, style: createSolidStyle(roomColors.lightBlue) },
    { form: 'ellipse', extent: [0.17, 0.17, 0.83, 0.83], style: FLAP_STYLE },
    {
      form: 'ellipse',
      extent: [0.24, 0.24, 0.76, 0.76],
      style: { ...KIBBLE_STYLE, stroke: 'none' },
    },
  ],
  cardboardBox: [
    { form: 'rectangle', extent: [0.18, 0, 0.82, 0.2], style: FLAP_STYLE },
    { form: 'rectangle', extent: [0.18, 0.8, 0.82, 1], style: FLAP_STYLE },
    { form: 'rectangle', extent: [0, 0.2, 0.18, 0.8], style: FLAP_STYLE },
    { form: 'rectangle', extent: [0.82, 0.2, 1, 0.8], style: FLAP_STYLE },
    { form: 'rectangle', extent: [0.18, 0.2, 0.82, 0.8], style: { fill: roomColors.kibble } },
  ],
}

/** Returns the SVG path of a leaf from the center of `size` to its edge. */
function getLeafPath({ width, height }: Size, angle: number): string {
  const formatPoint = (radius: number, angleOffset: number): string => {
    const x = (width / 2) * (1 + radius * Math.sin(angle + angleOffset))
    const y = (height / 2) * (1 - radius * Math.cos(angle + angleOffset))
    return `${x.toFixed(1)} ${y.toFixed(1)}`
  }
  const base = formatPoint(0, 0)
  return `M${base} Q${formatPoint(0.85, -0.58)} ${formatPoint(1, 0)} Q${formatPoint(0.85, 0.58)} ${base}`
}

function sketchPart(part: SketchPart, size: Size, seed: number): Drawable {
  const options = { ...part.style, seed }
  if (part.form === 'leaf') return generator.path(getLeafPath(size, part.angle), options)
  const [left, top, right, bottom] = part.extent
  const x = left * size.width
  const y = top * size.height
  const width = (right - left) * size.width
  const height = (bottom - top) * size.height
  switch (part.form) {
    case 'rectangle':
      return generator.rectangle(x, y, width, height, options)
    case 'ellipse':
      return generator.ellipse(x + width / 2, y + height / 2, width, height, options)
    case 'line':
      return generator.line(x, y, x + width, y + height, options)
    case 'quarterArc':
      return generator.arc(x, y + height, 2 * width, 2 * height, -Math.PI / 2, 0, false, options)
  }
}

/** A rectangle that is one grid step thick is a single wall. */
function getWallPart({ width, height }: Size): SketchPart {
  if (height <= GRID_SIZE) return { form: 'line', extent: [0, 0.5, 1, 0.5], style: WALL_STYLE }
  if (width <= GRID_SIZE) return { form: 'line', extent: [0.5, 0, 0.5, 1], style: WALL_STYLE }
  return { form: 'rectangle', extent: FULL_EXTENT, style: WALL_STYLE }
}

/** Sketches a stamp, or walls for null, at the origin. A positive `seed` makes it repeatable. */
export function createSketch(stampType: StampType | null, size: Size, seed: number): Drawable[] {
  const parts = stampType === null ? [getWallPart(size)] : STAMP_PARTS[stampType]
  return parts.map((part, index) => sketchPart(part, size, seed + index))
}
