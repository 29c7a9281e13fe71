import type { SkCanvas } from '@shopify/react-native-skia'

import { drawSvgPath } from '@/rendering/primitives'

import { drawFurOutline, drawFurTexture } from './draw-fur'
import { interpolateGrowth, type KittenPose } from './kitten-pose'
import { COAT_COLORS, getRoomColors, SHADOW_COLOR, WHITE, type CoatColors } from './palettes'
import {
  createCirclePath,
  createEllipsePath,
  createSymmetricPath,
  drawClipped,
  drawGradient,
  drawMirrored,
  drawTransformed,
  type VerticalGradient,
} from './shapes'

const MIN_COLLAR_GROWTH = 0.45

const TAIL_PATH =
  'M0 22C120 34 176 -40 160 -136C152 -186 138 -214 160 -250C186 -294 136 -326 104 -292' +
  'C58 -240 84 -184 92 -130C100 -72 70 -40 0 -44Z'
const TAIL_STRIPES_PATH =
  'M52 -56Q62 -10 88 24L116 8Q82 -20 52 -56Z' +
  'M84 -84Q116 -52 156 -40L166 -72Q122 -68 84 -84Z' +
  'M86 -136Q126 -120 168 -124L162 -156Q126 -138 86 -136Z' +
  'M74 -190Q112 -182 154 -194V-222Q116 -198 74 -190Z'
const HAUNCH_PATH = 'M60 -232C150 -240 204 -156 198 -80C195 -28 166 -8 120 -8H40Z'
const HAUNCH_STRIPES_PATH =
  'M176 -196Q146 -190 128 -164Q158 -174 190 -168Z' +
  'M200 -146Q164 -144 140 -116Q172 -124 206 -116Z' +
  'M206 -92Q176 -92 154 -70Q180 -74 204 -64Z'
const HIND_PAW_PATH = 'M100 -14C98 -56 160 -62 190 -46C218 -30 212 2 180 2H122Q100 2 100 -14Z'
const FRONT_LEG_PATH =
  'M126 -210C120 -150 98 -104 94 -50C114 -28 110 10 56 10C6 10 0 -24 15 -50C14 -90 10 -130 6 -180'
const FRONT_LEG_STRIPES_PATH =
  'M126 -192Q92 -190 68 -170Q94 -174 120 -168Z' +
  'M114 -148Q80 -148 52 -130Q82 -132 108 -126Z' +
  'M104 -108Q80 -108 60 -96Q80 -94 100 -90Z'
const SHOULDER_STRIPES_PATH =
  'M136 -316Q108 -308 92 -286Q116 -294 144 -290Z' + 'M148 -262Q114 -258 92 -232Q120 -240 148 -234Z'
// prettier-ignore
const TORSO_PATH = createSymmetricPath([
  [0, -430], [100, -430], [106, -356], [116, -326], [134, -304], [128, -302], [124, -302],
  [140, -256], [128, -205], [116, -100], [96, -12], [50, -12], [0, -12],
])
// prettier-ignore
const BIB_PATH = createSymmetricPath([
  [0, -400], [70, -400], [82, -340], [92, -296], [86, -256], [78, -262], [72, -272],
  [72, -232], [56, -202], [50, -212], [46, -222], [42, -186], [26, -162], [22, -172], [19, -180],
  [14, -150], [0, -132],
])

function drawFurShape(
  canvas: SkCanvas,
  coat: CoatColors,
  shape: { svgPath: string; stripesPath: string; gradient: VerticalGradient }
): void {
  drawFurOutline(canvas, shape.svgPath, coat)
  drawGradient(canvas, shape.svgPath, shape.gradient)
  drawClipped(canvas, shape.svgPath, () =>
    drawSvgPath(canvas, shape.stripesPath, { color: coat.stripe, opacity: 0.8 })
  )
}

function drawTail(canvas: SkCanvas, pose: KittenPose): void {
  const coat = COAT_COLORS[pose.coat]
  const isInsideSeat = pose.seat === 'box' || pose.seat === 'basket'
  const transform = {
    ...(isInsideSeat ? { x: 126, y: -112 } : { x: 160, y: -48 }),
    rotationDegrees: pose.headTiltDegrees + interpolateGrowth(pose, 8, 0),
    scaleX: interpolateGrowth(pose, 0.95, 1),
    scaleY: interpolateGrowth(pose, 0.7, isInsideSeat ? 0.9 : 1.1),
  }
  const colors = [coat.cream, coat.base, coat.base, coat.base, coat.shade]
  drawTransformed(canvas, transform, () =>
    drawFurShape(canvas, coat, {
      svgPath: TAIL_PATH,
      stripesPath: TAIL_STRIPES_PATH,
      gradient: { startY: -280, endY: 20, colors },
    })
  )
}

function drawHindLeg(canvas: SkCanvas, coat: CoatColors): void {
  drawFurShape(canvas, coat, {
    svgPath: HAUNCH_PATH,
    stripesPath: HAUNCH_STRIPES_PATH,
    gradient: { startY: -200, endY: -30, colors: [coat.base, coat.shade] },
  })
  drawFurOutline(canvas, HIND_PAW_PATH, coat)
  drawGradient(canvas, HIND_PAW_PATH, { startY: -60, endY: -20, colors: [coat.light, coat.cream] })
  drawSvgPath(canvas, 'M160 -20q6 9 4 21M184 -24q7 10 4 23', {
    color: coat.outline,
    strokeWidth: 3,
  })
}

function drawFrontLeg(canvas: SkCanvas, coat: CoatColors): void {
  drawFurShape(canvas, coat, {
    svgPath: FRONT_LEG_PATH,
    stripesPath: FRONT_LEG_STRIPES_PATH,
    gradient: { startY: -200, endY: -46, colors: [coat.base, coat.base, coat.light, coat.cream] },
  })
  drawSvgPath(canvas, 'M40 -16q-4 12 0 24M72 -16q4 12 0 24', {
    color: coat.outline,
    strokeWidth: 3,
  })
}

function drawTorso(canvas: SkCanvas, pose: KittenPose): void {
  const coat = COAT_COLORS[pose.coat]
  drawFurOutline(canvas, TORSO_PATH, coat)
  drawGradient(canvas, TORSO_PATH, { startY: -170, endY: -40, colors: [coat.base, coat.stripe] })
  drawMirrored(canvas, () => drawFrontLeg(canvas, coat))
  drawClipped(canvas, TORSO_PATH, () => {
    drawFurTexture(canvas, { x: -130, y: -360, width: 260, height: 240 }, coat)
    drawMirrored(canvas, () =>
      drawSvgPath(canvas, SHOULDER_STRIPES_PATH, { color: coat.stripe, opacity: 0.8 })
    )
    drawSvgPath(canvas, BIB_PATH, { color: coat.cream })
    drawSvgPath(canvas, 'M-34 -262q2 18 10 28M32 -256q-2 16 -10 26M0 -226q-3 16 0 30', {
      color: coat.light,
      strokeWidth: 3.5,
    })
    drawSvgPath(canvas, createEllipsePath(0, -372, 150, interpolateGrowth(pose, 122, 76)), {
      color: coat.outline,
      opacity: 0.16,
    })
  })
}

function drawCollar(canvas: SkCanvas, pose: KittenPose): void {
  const { accent, accentShade } = getRoomColors(pose)
  const collarPath = 'M-104 -350Q0 -256 104 -350'
  const bellPath = createCirclePath(0, -278, 19)
  drawSvgPath(canvas, collarPath, { color: accentShade, strokeWidth: 22 })
  drawSvgPath(canvas, collarPath, { color: accent, strokeWidth: 15 })
  drawGradient(canvas, bellPath, { startY: -297, endY: -259, colors: ['#FFE79A', '#EDAA35'] })
  drawSvgPath(canvas, `${bellPath}M0 -273V-260`, { color: '#B57A22', strokeWidth: 3 })
  drawSvgPath(canvas, createCirclePath(-6, -285, 4), { color: WHITE })
}

/** Draws in body units: the origin is between the front paws, and the neck is at y = -400. */
export function drawBody(canvas: SkCanvas, pose: KittenPose): void {
  const coat = COAT_COLORS[pose.coat]
  drawSvgPath(canvas, createEllipsePath(0, -4, 226, 28), {
    color: SHADOW_COLOR,
    opacity: 0.18,
  })
  drawTail(canvas, pose)
  drawMirrored(canvas, () => drawHindLeg(canvas, coat))
  drawTorso(canvas, pose)
  if (pose.growth >= MIN_COLLAR_GROWTH) drawCollar(canvas, pose)
}
