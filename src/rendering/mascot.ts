import type { SkCanvas } from '@shopify/react-native-skia'

import type { Rect } from '@/domain/geometry'
import { lightTheme, paperColors } from '@/theme/colors'

import { drawSvgPath } from './primitives'

const VIEW_BOX_SIZE = 100
const OUTLINE_COLOR = lightTheme.onSurface
const HEAD_PATH = 'M22 46 18 14 41 27Q50 24 59 27L82 14 78 46Q86 78 50 82 14 78 22 46Z'
const NOSE_PATH = 'M46.5 60h7L50 64.5Z'

const LAYERS: { svgPath: string; color: string; strokeWidth?: number }[] = [
  { svgPath: HEAD_PATH, color: paperColors.tape },
  { svgPath: HEAD_PATH, color: OUTLINE_COLOR, strokeWidth: 3.4 },
  { svgPath: 'M26 25 27.5 37 35 30ZM74 25 72.5 37 65 30Z', color: paperColors.coral },
  { svgPath: 'M38 52h0.01M62 52h0.01', color: OUTLINE_COLOR, strokeWidth: 8 },
  { svgPath: NOSE_PATH, color: paperColors.coral },
  { svgPath: NOSE_PATH, color: paperColors.coral, strokeWidth: 2 },
  {
    svgPath: 'M42 68q4 4 8-2 4 6 8 2M27 61 11 58M28 67 13 71M73 61 89 58M72 67 87 71',
    color: OUTLINE_COLOR,
    strokeWidth: 2.4,
  },
]

/** Draws the mascot's face in the square `bounds`. */
export function drawMascot(canvas: SkCanvas, bounds: Rect): void {
  canvas.save()
  canvas.translate(bounds.x, bounds.y)
  canvas.scale(bounds.width / VIEW_BOX_SIZE, bounds.height / VIEW_BOX_SIZE)
  for (const { svgPath, color, strokeWidth } of LAYERS) {
    drawSvgPath(canvas, svgPath, { color, strokeWidth })
  }
  canvas.restore()
}
