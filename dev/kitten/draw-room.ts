import type { SkCanvas } from '@shopify/react-native-skia'

import type { Rect } from '@/domain/geometry'
import { drawRoundedRect, drawSvgPath } from '@/rendering/primitives'

import type { KittenPose } from './kitten-pose'
import { getRoomColors, SHADOW_COLOR, WHITE, type RoomColors } from './palettes'
import {
  createCirclePath,
  createEllipsePath,
  drawClipped,
  drawGradient,
  drawTransformed,
} from './shapes'

const WALLPAPER_PERIOD = 100
const FLOORBOARD_HEIGHT = 74
const YELLOW = '#FFD580'
const WOOD_COLOR = '#C99868'

const WINDOW_PATH = 'M-440 500V210A150 150 0 0 1 -140 210V500Z'
const CURTAIN_PATH =
  'M-490 30H-350C-350 170 -390 290 -446 360C-420 430 -416 500 -420 560Q-456 574 -490 560Z'
const CLOUD_PATH = 'M-330 290a26 26 0 0 1 8 -50a36 36 0 0 1 68 -8a29 29 0 0 1 10 58Z'
const MOON_PATH = 'M-268 108a46 46 0 1 0 48 62a38 38 0 0 1 -48 -62Z'
const STAR_PATH = 'M0 -12Q2 -2 12 0Q2 2 0 12Q-2 2 -12 0Q-2 -2 0 -12Z'
const STAR_POINTS = [
  { x: -346, y: 170 },
  { x: -324, y: 262 },
  { x: -250, y: 236 },
  { x: -196, y: 140 },
  { x: -372, y: 372 },
  { x: -322, y: 420 },
]
const FISH_PATH = 'M-36 0Q-8 -32 22 -5L40 -19V19L22 5Q-8 32 -36 0Z'

function drawWallAndFloor(
  canvas: SkCanvas,
  bounds: Rect,
  horizonY: number,
  room: RoomColors
): void {
  const { x, y, width, height } = bounds
  const drawBand = (top: number, bandHeight: number, color: string): void =>
    drawRoundedRect(canvas, { x, y: top, width, height: bandHeight }, 0, { color })

  drawBand(y, height, room.wall)
  const firstStripeX = Math.floor(x / WALLPAPER_PERIOD) * WALLPAPER_PERIOD
  for (let stripeX = firstStripeX; stripeX < x + width; stripeX += WALLPAPER_PERIOD) {
    const stripe = { x: stripeX + WALLPAPER_PERIOD / 4, y, width: WALLPAPER_PERIOD / 2, height }
    drawRoundedRect(canvas, stripe, 0, { color: room.wallpaper })
  }
  drawBand(horizonY - 40, 40, WHITE)
  drawBand(horizonY - 30, 3, '#EFE5D8')
  drawBand(horizonY, y + height - horizonY, room.floor)
  for (let lineY = horizonY; lineY < y + height; lineY += FLOORBOARD_HEIGHT) {
    drawBand(lineY, 4, room.floorLine)
  }
}

function drawDaySky(canvas: SkCanvas): void {
  drawGradient(canvas, WINDOW_PATH, { startY: 60, endY: 460, colors: ['#93D0F2', '#F0FAF6'] })
  drawSvgPath(canvas, createCirclePath(-232, 150, 54), { color: '#FFF3C2', opacity: 0.5 })
  drawSvgPath(canvas, createCirclePath(-232, 150, 36), { color: '#FFE58F' })
  drawSvgPath(canvas, CLOUD_PATH, { color: WHITE })
  drawClipped(canvas, WINDOW_PATH, () => {
    drawSvgPath(canvas, createEllipsePath(-230, 500, 150, 110), { color: '#B9DFA8' })
    drawSvgPath(canvas, createEllipsePath(-390, 510, 140, 90), { color: '#93CB93' })
  })
}

function drawNightSky(canvas: SkCanvas): void {
  drawGradient(canvas, WINDOW_PATH, { startY: 60, endY: 500, colors: ['#303A78', '#8C7BBE'] })
  drawSvgPath(canvas, MOON_PATH, { color: '#FFEDB0' })
  for (const point of STAR_POINTS) {
    drawTransformed(canvas, point, () => drawSvgPath(canvas, STAR_PATH, { color: '#FFF6D6' }))
  }
}

function drawWindowFrame(canvas: SkCanvas, room: RoomColors): void {
  drawSvgPath(canvas, WINDOW_PATH, { color: WHITE, strokeWidth: 20 })
  drawSvgPath(canvas, 'M-290 60V500M-440 320H-140', { color: WHITE, strokeWidth: 10 })
  drawSvgPath(canvas, 'M-456 522H-124', { color: SHADOW_COLOR, strokeWidth: 20, opacity: 0.1 })
  drawSvgPath(canvas, 'M-462 508H-118', { color: WHITE, strokeWidth: 24 })
  drawSvgPath(canvas, CURTAIN_PATH, { color: room.fabricLight })
  drawSvgPath(
    canvas,
    'M-396 40Q-400 220 -460 346M-446 40Q-446 200 -474 340M-464 384Q-450 460 -454 550',
    {
      color: room.fabric,
      strokeWidth: 6,
    }
  )
  drawSvgPath(canvas, 'M-488 366L-448 360', { color: YELLOW, strokeWidth: 16 })
  drawSvgPath(canvas, 'M-496 30H-110', { color: WOOD_COLOR, strokeWidth: 12 })
  drawSvgPath(canvas, createCirclePath(-106, 30, 13), { color: WOOD_COLOR })
}

function drawPicture(canvas: SkCanvas, y: number, room: RoomColors): void {
  const frame = { x: -72, y: -62, width: 144, height: 124 }
  drawTransformed(canvas, { x: 376, y, rotationDegrees: 4 }, () => {
    drawRoundedRect(canvas, { ...frame, y: -54 }, 10, { color: SHADOW_COLOR, opacity: 0.1 })
    drawRoundedRect(canvas, frame, 10, { color: WOOD_COLOR })
    drawRoundedRect(canvas, { x: -61, y: -51, width: 122, height: 102 }, 3, { color: WHITE })
    drawSvgPath(canvas, FISH_PATH, { color: room.accent })
    drawSvgPath(canvas, createCirclePath(-19, -3, 3.5), { color: WHITE })
  })
}

/** The cord is a repeating parabola, so that it spans a frame of any width. */
function drawBunting(canvas: SkCanvas, bounds: Rect, room: RoomColors): void {
  const colors = [room.fabric, YELLOW, room.accent, WHITE, room.fabricLight]
  const spanWidth = 560
  const spanCount = Math.ceil(bounds.width / 2 / spanWidth)
  for (let spanIndex = -spanCount; spanIndex < spanCount; spanIndex++) {
    const centerX = (spanIndex + 0.5) * spanWidth
    colors.forEach((color, flagIndex) => {
      const offset = (flagIndex - 2) / 2.7
      const transform = {
        x: centerX + (offset * spanWidth) / 2,
        y: 90 - 70 * offset ** 2,
        rotationDegrees: -27 * offset,
      }
      drawTransformed(canvas, transform, () =>
        drawSvgPath(canvas, 'M-40 0H40L5 76Q0 84 -5 76Z', { color })
      )
    })
    const cordPath = `M${centerX - spanWidth / 2} 20q${spanWidth / 2} 140 ${spanWidth} 0`
    drawSvgPath(canvas, cordPath, { color: WOOD_COLOR, strokeWidth: 5 })
  }
}

function drawShelf(canvas: SkCanvas, room: RoomColors): void {
  const books = [
    { x: -456, height: 128, color: room.accent },
    { x: -418, height: 108, color: YELLOW },
    { x: -380, height: 138, color: room.fabric },
    { x: -342, height: 98, color: room.accentShade },
  ]
  const shelfY = 230
  for (const { x, height, color } of books) {
    drawRoundedRect(canvas, { x, y: shelfY - height, width: 35, height }, 5, { color })
    drawSvgPath(canvas, `M${x + 8} ${shelfY - height + 20}h19m0 12h-19`, {
      color: WHITE,
      strokeWidth: 4,
      opacity: 0.75,
    })
  }
  drawSvgPath(canvas, 'M-440 240v32l30 -32M-290 240v32l-30 -32', {
    color: '#B07F52',
    strokeWidth: 8,
  })
  drawSvgPath(canvas, 'M-472 236H-260', { color: WOOD_COLOR, strokeWidth: 18 })
}

/** Fills `bounds` with the wall and floor. x = 0 is the middle of the scene. */
export function drawRoom(canvas: SkCanvas, bounds: Rect, horizonY: number, pose: KittenPose): void {
  const room = getRoomColors(pose)
  drawWallAndFloor(canvas, bounds, horizonY, room)
  switch (pose.backdrop) {
    case 'window':
      drawDaySky(canvas)
      drawWindowFrame(canvas, room)
      break
    case 'night':
      drawNightSky(canvas)
      drawWindowFrame(canvas, room)
      break
    case 'bunting':
      drawBunting(canvas, bounds, room)
      break
    case 'shelf':
      drawShelf(canvas, room)
      break
  }
  drawPicture(canvas, pose.backdrop === 'bunting' ? 310 : 190, room)
}
