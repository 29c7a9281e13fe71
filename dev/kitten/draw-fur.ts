import type { SkCanvas } from '@shopify/react-native-skia'

import type { Rect } from '@/domain/geometry'
import { drawSvgPath } from '@/rendering/primitives'

import type { CoatColors } from './palettes'
import { createSeededRandom } from './seeded-random'

const AREA_PER_HAIR = 2200

/** The fill that follows covers the inner half of this stroke. */
export function drawFurOutline(canvas: SkCanvas, svgPath: string, coat: CoatColors): void {
  drawSvgPath(canvas, svgPath, { color: coat.outline, strokeWidth: 8 })
}

/** Scatters short light and dark hairs over `bounds`. They point away from x = 0. */
export function drawFurTexture(canvas: SkCanvas, bounds: Rect, coat: CoatColors): void {
  const getRandomValue = createSeededRandom(bounds.width)
  const hairCount = Math.round((bounds.width * bounds.height) / AREA_PER_HAIR)
  const createHairPath = (): string => {
    const x = getRandomValue(bounds.x, bounds.x + bounds.width)
    const y = getRandomValue(bounds.y, bounds.y + bounds.height)
    const slant = x / 16
    const length = getRandomValue(12, 22)
    return `M${x} ${y}h3l${slant} ${length}Z`
  }
  for (const color of [coat.cream, coat.stripe]) {
    const svgPath = Array.from({ length: hairCount }, createHairPath).join('')
    drawSvgPath(canvas, svgPath, { color, opacity: 0.34 })
  }
}
