import type { SkCanvas } from '@shopify/react-native-skia'

import { drawSvgPath } from '@/rendering/primitives'

import type { KittenPose } from './kitten-pose'
import { getRoomColors, SHADOW_COLOR, WHITE, type RoomColors } from './palettes'
import {
  createCirclePath,
  createEllipsePath,
  drawClipped,
  drawMirrored,
  drawTransformed,
} from './shapes'

const CUSHION_PATH =
  'M-250 -74Q0 -112 250 -74Q306 -30 308 34Q200 84 0 82Q-200 84 -308 34Q-306 -30 -250 -74Z'
const BASKET_FRONT_PATH = 'M-284 -62Q0 30 284 -62Q280 30 230 56Q0 104 -230 56Q-280 30 -284 -62Z'
const LEAF_PATH = 'M0 -70C-48 -100 -42 -170 0 -214C42 -170 48 -100 0 -70Z'
const LEAVES = [
  { rotationDegrees: -16, scaleY: 1.2, color: '#4F9670' },
  { rotationDegrees: 14, scaleY: 1.08, color: '#5FA87B' },
  { rotationDegrees: -42, scaleY: 0.82, color: '#74B987' },
  { rotationDegrees: 40, scaleY: 0.76, color: '#4F9670' },
  { rotationDegrees: -3, scaleY: 0.74, color: '#8CCB95' },
]
const YARN_STRANDS_PATH =
  'M-58 -30Q-10 -30 30 -62M-62 -10Q0 -8 46 -52M-60 10Q10 14 58 -36' +
  'M-34 14Q-28 44 -8 62M-12 10Q-6 38 16 58M10 2Q16 30 36 48M30 -10Q36 16 52 32'

function drawFloorShadow(canvas: SkCanvas, y: number, radiusX: number): void {
  const svgPath = createEllipsePath(0, y, radiusX, radiusX * 0.17)
  drawSvgPath(canvas, svgPath, { color: SHADOW_COLOR, opacity: 0.13 })
}

function drawCushion(canvas: SkCanvas, room: RoomColors): void {
  drawFloorShadow(canvas, 52, 330)
  drawSvgPath(canvas, CUSHION_PATH, { color: room.fabricShade })
  drawTransformed(canvas, { y: -12, scaleY: 0.8 }, () => {
    drawSvgPath(canvas, CUSHION_PATH, { color: room.fabric })
    drawSvgPath(canvas, CUSHION_PATH, { color: room.fabricLight, strokeWidth: 8 })
  })
  drawMirrored(canvas, () => {
    drawSvgPath(canvas, 'M280 12Q250 0 222 2M244 -56Q222 -46 204 -46', {
      color: room.fabricShade,
      strokeWidth: 5,
    })
    drawSvgPath(canvas, createCirclePath(316, 18, 17) + createCirclePath(256, -76, 14), {
      color: '#FFE3A6',
    })
  })
}

function drawRug(canvas: SkCanvas, room: RoomColors): void {
  const ringColors = [room.fabric, WHITE, room.fabricLight, room.fabric, room.fabricLight]
  ringColors.forEach((color, ringIndex) => {
    const radiusX = 420 - ringIndex * 34
    drawSvgPath(canvas, createEllipsePath(0, 0, radiusX, radiusX * 0.26), { color })
  })
}

function drawBoxFront(canvas: SkCanvas): void {
  drawSvgPath(canvas, 'M-236 -80H236L228 62H-228Z', { color: '#D7A46C' })
  drawSvgPath(canvas, 'M-236 -80H236L234 -14H-234Z', { color: '#C48F58' })
  drawSvgPath(canvas, 'M-236 -80H236L258 -26H-258Z', { color: '#EAC08A' })
  drawSvgPath(canvas, 'M-26 -80H26L28 -26H-28Z', { color: '#F8E2BB' })
  drawSvgPath(canvas, 'M160 42V6m-11 11l11 -12 11 12M194 42V6m-11 11l11 -12 11 12', {
    color: '#9C6B3E',
    strokeWidth: 5,
  })
  drawSvgPath(canvas, 'M-170 46C-216 16 -184 -8 -170 12C-156 -8 -124 16 -170 46Z', {
    color: '#E4695A',
  })
}

function drawBasketFront(canvas: SkCanvas): void {
  drawSvgPath(canvas, BASKET_FRONT_PATH, { color: '#CB9659' })
  drawClipped(canvas, BASKET_FRONT_PATH, () => {
    for (let rowIndex = 0; rowIndex < 6; rowIndex++) {
      const strands = Array.from({ length: 12 }, (_, columnIndex) => {
        const x = (columnIndex - 6 + (rowIndex % 2) / 2) * 52
        return `M${x - 15} ${rowIndex * 21 + 4 - (x - 15) ** 2 / 1750}l30 ${-x / 29}`
      })
      drawSvgPath(canvas, strands.join(''), { color: '#E9BF84', strokeWidth: 15 })
    }
  })
}

/** Draws the part of the seat behind the kitten. The origin is between the front paws. */
export function drawSeatBack(canvas: SkCanvas, pose: KittenPose): void {
  const room = getRoomColors(pose)
  switch (pose.seat) {
    case 'cushion':
      drawCushion(canvas, room)
      break
    case 'rug':
      drawRug(canvas, room)
      break
    case 'box':
      drawFloorShadow(canvas, 44, 300)
      drawSvgPath(canvas, 'M-236 -78L-200 -136H200L236 -78Z', { color: '#A6743F' })
      drawMirrored(canvas, () =>
        drawSvgPath(canvas, 'M236 -80L200 -136L272 -172L326 -112Z', { color: '#EAC08A' })
      )
      break
    case 'basket':
      drawFloorShadow(canvas, 50, 310)
      drawSvgPath(canvas, createEllipsePath(0, -62, 276, 52), { color: room.fabricShade })
      drawSvgPath(canvas, 'M-280 -62Q-260 -124 0 -124Q260 -124 280 -62', {
        color: room.fabric,
        strokeWidth: 34,
      })
      break
  }
}

/** Draws the part of the seat in front of the kitten, about the same origin as `drawSeatBack`. */
export function drawSeatFront(canvas: SkCanvas, pose: KittenPose): void {
  if (pose.seat === 'box') drawBoxFront(canvas)
  if (pose.seat === 'basket') {
    drawBasketFront(canvas)
    drawSvgPath(canvas, 'M-280 -62Q0 26 280 -62', {
      color: getRoomColors(pose).fabricLight,
      strokeWidth: 36,
    })
  }
}

/** The origin is the bottom of the pot. */
export function drawPlant(canvas: SkCanvas): void {
  drawFloorShadow(canvas, 0, 72)
  for (const { color, ...transform } of LEAVES) {
    drawTransformed(canvas, { y: -90, ...transform }, () => {
      drawSvgPath(canvas, LEAF_PATH, { color })
      drawSvgPath(canvas, 'M0 0V-176', { color: '#3F7F5F', strokeWidth: 4 })
    })
  }
  drawSvgPath(canvas, 'M-56 -92H56L44 -8Q42 2 32 2H-32Q-42 2 -44 -8Z', { color: '#DE8A6A' })
  drawSvgPath(canvas, 'M-48 -44l16 -12 16 12 16 -12 16 12 16 -12 16 12', {
    color: '#FCE3D0',
    strokeWidth: 5,
  })
  drawSvgPath(canvas, 'M-52 -92H52', { color: '#EBA283', strokeWidth: 24 })
}

/** The origin is the center of the ball. */
export function drawYarn(canvas: SkCanvas, room: RoomColors): void {
  const ballPath = createCirclePath(0, 0, 58)
  drawFloorShadow(canvas, 56, 64)
  drawSvgPath(canvas, 'M30 46C90 84 150 36 128 30S112 88 230 66', {
    color: room.accent,
    strokeWidth: 6,
  })
  drawSvgPath(canvas, ballPath, { color: room.accent })
  drawClipped(canvas, ballPath, () => {
    drawSvgPath(canvas, YARN_STRANDS_PATH, { color: room.accentShade, strokeWidth: 4.5 })
    drawSvgPath(canvas, createCirclePath(-20, -26, 26), {
      color: WHITE,
      opacity: 0.3,
      blurSigma: 12,
    })
  })
}
