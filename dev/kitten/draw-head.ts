import type { SkCanvas } from '@shopify/react-native-skia'

import { drawSvgPath } from '@/rendering/primitives'

import { drawFace } from './draw-face'
import { drawFurOutline, drawFurTexture } from './draw-fur'
import { interpolateGrowth, type KittenPose } from './kitten-pose'
import { COAT_COLORS, PINK } from './palettes'
import {
  createEllipsePath,
  createSymmetricPath,
  drawClipped,
  drawGradient,
  drawMirrored,
  drawTransformed,
  type Coordinate,
} from './shapes'

/** The right half of the head, from crown to chin: kitten x and y, then adult x and y. */
// prettier-ignore
const HEAD_POINTS = [
  [0, -196, 0, -162], [125, -196, 108, -164], [180, -118, 160, -104],
  [212, -70, 184, -66], [218, -8, 190, -14],
  [226, 16, 202, 18], [244, 30, 226, 40], [236, 40, 214, 46], [223, 41, 200, 45],
  [228, 60, 204, 66], [241, 73, 216, 84], [226, 82, 198, 88], [210, 79, 180, 82],
  [208, 98, 178, 102], [214, 113, 182, 120], [196, 118, 162, 120], [180, 112, 146, 112],
  [128, 164, 84, 176], [0, 166, 0, 180],
] as const

const EAR_PATH = 'M-78 40C-72 -40 -42 -112 -10 -142Q2 -152 13 -140C50 -100 80 -30 72 50Z'
const INNER_EAR_PATH = 'M-46 30C-44 -30 -24 -82 -5 -106Q2 -113 8 -105C34 -72 52 -20 48 36Z'
const EAR_TUFT_PATH =
  'M-52 20Q-46 -30 -14 -58Q-26 -34 -26 -22Q-12 -40 12 -44Q-6 -28 -8 -14Q8 -24 28 -20Q10 -10 6 20Z'
const CROWN_TUFT_PATH =
  'M-38 8Q-40 -12 -28 -24Q-24 -12 -14 -8Q-12 -28 6 -38Q4 -20 12 -8Q22 -20 38 -20Q30 -8 34 8'
const FOREHEAD_STRIPES_PATH =
  'M0 -200H15Q17 -130 0 -78Z' +
  'M36 -200H68Q66 -140 40 -96Q44 -150 36 -200Z' +
  'M92 -190L122 -178Q112 -142 88 -120Q98 -156 92 -190Z'
const CHEEK_STRIPES_PATH =
  'M230 -62Q188 -56 158 -30Q194 -38 234 -32Z' +
  'M240 -8Q196 -12 160 8Q200 8 244 22Z' +
  'M240 44Q206 34 176 42Q206 52 234 68Z'
// prettier-ignore
const MUZZLE_PATH = createSymmetricPath([
  [0, -62], [12, -58], [20, -14], [30, 36], [78, 58], [140, 84], [150, 130], [120, 200], [0, 200],
])

function createHeadPath(pose: KittenPose): string {
  return createSymmetricPath(
    HEAD_POINTS.map(([kittenX, kittenY, adultX, adultY]): Coordinate => [
      interpolateGrowth(pose, kittenX, adultX),
      interpolateGrowth(pose, kittenY, adultY),
    ])
  )
}

function drawEar(canvas: SkCanvas, pose: KittenPose, direction: number): void {
  const coat = COAT_COLORS[pose.coat]
  const isLowered = pose.expression === 'curious' && direction === pose.tailDirection
  const transform = {
    x: interpolateGrowth(pose, 134, 112),
    y: interpolateGrowth(pose, -136, -118),
    rotationDegrees: interpolateGrowth(pose, 34, 21) + (isLowered ? 12 : 0),
    scaleX: interpolateGrowth(pose, 0.92, 0.96),
    scaleY: interpolateGrowth(pose, 0.8, 1.22),
  }
  drawTransformed(canvas, transform, () => {
    drawFurOutline(canvas, EAR_PATH, coat)
    drawGradient(canvas, EAR_PATH, { startY: -150, endY: 0, colors: [coat.shade, coat.base] })
    drawGradient(canvas, INNER_EAR_PATH, { startY: -110, endY: 10, colors: ['#FFC6C0', '#EE8A8C'] })
    drawSvgPath(canvas, EAR_TUFT_PATH, { color: coat.cream })
  })
}

function drawMarkings(canvas: SkCanvas, pose: KittenPose): void {
  const coat = COAT_COLORS[pose.coat]
  const scale = interpolateGrowth(pose, 1, 0.88)
  drawSvgPath(canvas, MUZZLE_PATH, { color: coat.cream, blurSigma: 5 })
  drawMirrored(canvas, () => {
    drawTransformed(canvas, { scaleX: scale, scaleY: scale }, () => {
      drawSvgPath(canvas, FOREHEAD_STRIPES_PATH + CHEEK_STRIPES_PATH, {
        color: coat.stripe,
        opacity: interpolateGrowth(pose, 0.7, 0.9),
      })
      drawSvgPath(canvas, createEllipsePath(146, 78, 36, 22), {
        color: PINK,
        opacity: interpolateGrowth(pose, 0.75, 0.4),
        blurSigma: 9,
      })
    })
  })
}

/** Draws in head units, whose origin is the midpoint of the eyes. */
export function drawHead(canvas: SkCanvas, pose: KittenPose): void {
  const coat = COAT_COLORS[pose.coat]
  const headPath = createHeadPath(pose)
  const crownY = interpolateGrowth(pose, -194, -160)
  const tuftScale = interpolateGrowth(pose, 1, 0.4)

  drawMirrored(canvas, direction => drawEar(canvas, pose, direction))
  drawFurOutline(canvas, headPath, coat)
  drawTransformed(canvas, { y: crownY, scaleY: tuftScale }, () => {
    drawFurOutline(canvas, CROWN_TUFT_PATH, coat)
    drawSvgPath(canvas, CROWN_TUFT_PATH, { color: coat.base })
  })
  drawGradient(canvas, headPath, {
    startY: crownY,
    endY: 140,
    colors: [coat.base, coat.base, coat.light, coat.base],
  })
  drawClipped(canvas, headPath, () => {
    drawFurTexture(canvas, { x: -220, y: -190, width: 440, height: 280 }, coat)
    drawMarkings(canvas, pose)
    drawSvgPath(canvas, headPath, { color: coat.shade, strokeWidth: 22, opacity: 0.2 })
  })
  drawFace(canvas, pose)
}
