import type { SkCanvas } from '@shopify/react-native-skia'

import { drawSvgPath } from '@/rendering/primitives'

import { EYE_OFFSET, interpolateGrowth, type KittenPose } from './kitten-pose'
import { COAT_COLORS, PINK, WHITE } from './palettes'
import {
  createCirclePath,
  createEllipsePath,
  drawClipped,
  drawGradient,
  drawMirrored,
  drawTransformed,
} from './shapes'

const PUPIL_COLOR = '#241A26'
const MOUTH_COLOR = '#7A4038'
/** Every kitten is born with blue eyes. */
const KITTEN_IRIS_COLORS = ['#27477F', '#5596D2', '#B5E6F7']
const MAX_BLUE_IRIS_GROWTH = 0.2

const NOSE_PATH = 'M-19 -8Q0 -15 19 -8Q25 -4 19 3L6 14Q0 18 -6 14L-19 3Q-25 -4 -19 -8Z'
const LIPS_PATH = 'M0 16V25M-42 30C-32 48 -6 46 0 25C6 46 32 48 42 30'
const OPEN_MOUTH_PATH = 'M-25 41Q-6 42 0 26Q6 42 25 41C24 86 -24 86 -25 41Z'
const ROUND_MOUTH_PATH = 'M-13 40Q-4 36 0 26Q4 36 13 40C16 64 -16 64 -13 40Z'
const TONGUE_PATH = 'M-16 41Q-4 38 0 27Q4 38 16 41C20 76 -20 76 -16 41Z'
const WHISKERS_PATH =
  'M0 0Q90 -30 180 -22Q90 -24 0 3Z' +
  'M4 14Q96 2 184 26Q96 8 4 17Z' +
  'M0 28Q84 32 158 72Q82 38 0 31Z'

/** Draws the right eye about its center. `direction` keeps mirrored highlights on one side. */
function drawEye(canvas: SkCanvas, pose: KittenPose, direction: number): void {
  const coat = COAT_COLORS[pose.coat]
  const radiusX = interpolateGrowth(pose, 52, 46)
  const radiusY = interpolateGrowth(pose, 55, 37)
  const slant = interpolateGrowth(pose, 0, 13)
  const innerCorner = `${-radiusX} ${slant}`
  const outerCorner = `${radiusX} ${-slant}`
  const upperLid = `M${innerCorner}C${-radiusX} ${-radiusY * 1.33} ${radiusX - slant * 2} ${-radiusY * 1.33} ${outerCorner}`
  const eyePath = `${upperLid}C${radiusX} ${radiusY * 1.33} ${slant * 2 - radiusX} ${radiusY * 1.25} ${innerCorner}Z`
  const irisColors = pose.growth < MAX_BLUE_IRIS_GROWTH ? KITTEN_IRIS_COLORS : coat.adultIris
  const pupilPath = createEllipsePath(-3, -2, interpolateGrowth(pose, 39, 22), radiusY * 0.76)
  const highlightPath =
    createCirclePath(-radiusY * 0.38 * direction, -radiusY * 0.42, radiusY * 0.27) +
    createCirclePath(radiusY * 0.36 * direction, radiusY * 0.34, radiusY * 0.11)

  drawSvgPath(canvas, eyePath, { color: coat.cream, strokeWidth: 18, opacity: 0.6 })
  drawGradient(canvas, eyePath, { startY: -radiusY, endY: radiusY, colors: irisColors })
  drawSvgPath(canvas, pupilPath, { color: PUPIL_COLOR })
  drawSvgPath(canvas, eyePath, { color: PUPIL_COLOR, strokeWidth: 4 })
  drawSvgPath(canvas, `${upperLid}l${slant * 0.7} ${-slant * 0.2}`, {
    color: PUPIL_COLOR,
    strokeWidth: 7,
  })
  drawSvgPath(canvas, highlightPath, { color: WHITE })
}

/** Draws about the center of the nose. */
function drawMouth(canvas: SkCanvas, expression: KittenPose['expression']): void {
  if (expression === 'meow') {
    drawSvgPath(canvas, OPEN_MOUTH_PATH, { color: MOUTH_COLOR })
    drawClipped(canvas, OPEN_MOUTH_PATH, () =>
      drawSvgPath(canvas, createEllipsePath(0, 69, 20, 17), { color: PINK })
    )
    drawSvgPath(canvas, OPEN_MOUTH_PATH, { color: MOUTH_COLOR, strokeWidth: 3 })
  }
  if (expression === 'tongue') {
    drawSvgPath(canvas, TONGUE_PATH, { color: PINK })
    drawSvgPath(canvas, `${TONGUE_PATH}M0 42V54`, { color: '#D9666F', strokeWidth: 2.5 })
  }
  if (expression === 'curious') drawSvgPath(canvas, ROUND_MOUTH_PATH, { color: MOUTH_COLOR })
  drawSvgPath(canvas, LIPS_PATH, { color: MOUTH_COLOR, strokeWidth: 4.5 })
}

function drawWhiskers(canvas: SkCanvas, pose: KittenPose): void {
  const { outline } = COAT_COLORS[pose.coat]
  const transform = { x: 84, y: 22, scaleX: interpolateGrowth(pose, 1.05, 1.25) }
  drawSvgPath(canvas, 'M50 12h0.1M64 18h0.1M54 25h0.1', {
    color: outline,
    strokeWidth: 4,
    opacity: 0.35,
  })
  drawTransformed(canvas, transform, () => {
    drawSvgPath(canvas, WHISKERS_PATH, { color: outline, strokeWidth: 2, opacity: 0.3 })
    drawSvgPath(canvas, WHISKERS_PATH, { color: WHITE })
  })
}

/** Draws the eyes, nose, mouth and whiskers in head units. */
export function drawFace(canvas: SkCanvas, pose: KittenPose): void {
  const noseScale = interpolateGrowth(pose, 0.9, 1.1)
  const noseTransform = { y: interpolateGrowth(pose, 52, 72), scaleX: noseScale, scaleY: noseScale }
  drawMirrored(canvas, direction =>
    drawTransformed(canvas, { x: EYE_OFFSET }, () => drawEye(canvas, pose, direction))
  )
  drawTransformed(canvas, noseTransform, () => {
    drawMouth(canvas, pose.expression)
    drawGradient(canvas, NOSE_PATH, { startY: -12, endY: 16, colors: ['#FBA5A6', '#E56F7B'] })
    drawSvgPath(canvas, 'M-10 -5Q-4 -8 3 -7', { color: WHITE, strokeWidth: 3.5, opacity: 0.7 })
    drawMirrored(canvas, () => drawWhiskers(canvas, pose))
  })
}
