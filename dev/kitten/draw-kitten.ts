import type { SkCanvas } from '@shopify/react-native-skia'

import { getCenterSquare, type Rect, type Size } from '@/domain/geometry'

import { drawBody } from './draw-body'
import { drawHead } from './draw-head'
import { drawPlant, drawSeatBack, drawSeatFront, drawYarn } from './draw-props'
import { drawRoom } from './draw-room'
import { interpolateGrowth, SCENE_SIZE, type KittenPose } from './kitten-pose'
import { getRoomColors } from './palettes'
import { drawTransformed, type Transform } from './shapes'

function createPlacement(x: number, y: number, scale: number): Transform {
  return { x, y, scaleX: scale, scaleY: scale }
}

/**
 * Draws everything but the head, with x = 0 in the middle of the scene. The eyes stay on the
 * guides at every age, so growth lengthens the body and shrinks the props around it.
 */
function drawScene(canvas: SkCanvas, bounds: Rect, pose: KittenPose): void {
  const pawY = interpolateGrowth(pose, 750, 930)
  const horizonY = pawY - 125
  const propScale = interpolateGrowth(pose, 1.1, 0.85)
  const seatTransform = createPlacement(0, pawY, interpolateGrowth(pose, 0.96, 1.02))
  const bodyTransform = {
    y: pawY,
    scaleX: interpolateGrowth(pose, 0.8, 1.1),
    scaleY: interpolateGrowth(pose, 0.62, 1.05),
  }
  const yarnTransform = createPlacement(-350, interpolateGrowth(pose, 860, 925), propScale)

  drawRoom(canvas, bounds, horizonY, pose)
  if (pose.backdrop === 'bunting' || pose.backdrop === 'shelf') {
    drawTransformed(canvas, createPlacement(-385, horizonY + 30, propScale), () =>
      drawPlant(canvas)
    )
  }
  drawTransformed(canvas, seatTransform, () => drawSeatBack(canvas, pose))
  drawTransformed(canvas, bodyTransform, () => drawBody(canvas, pose))
  drawTransformed(canvas, seatTransform, () => drawSeatFront(canvas, pose))
  drawTransformed(canvas, yarnTransform, () => drawYarn(canvas, getRoomColors(pose)))
}

/** Fills a frame of `size` pixels with a room, and draws the kitten in its center square. */
export function drawKitten(canvas: SkCanvas, size: Size, pose: KittenPose): void {
  const square = getCenterSquare(size)
  const pixelsPerUnit = square.width / SCENE_SIZE
  // A margin of one pixel keeps antialiased edges outside the frame.
  const width = (size.width + 2) / pixelsPerUnit
  const height = (size.height + 2) / pixelsPerUnit
  const bounds = { x: -width / 2, y: (SCENE_SIZE - height) / 2, width, height }
  const headTransform = {
    ...createPlacement(pose.headOrigin.x, pose.headOrigin.y, pose.headScale),
    rotationDegrees: pose.headTiltDegrees,
  }

  drawTransformed(canvas, createPlacement(square.x, square.y, pixelsPerUnit), () => {
    drawTransformed(canvas, { x: SCENE_SIZE / 2, scaleX: pose.tailDirection }, () =>
      drawScene(canvas, bounds, pose)
    )
    drawTransformed(canvas, headTransform, () => drawHead(canvas, pose))
  })
}
