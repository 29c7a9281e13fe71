import { Skia, type SkCanvas } from '@shopify/react-native-skia'

import type { Size } from '@/domain/geometry'
import { drawMascot } from '@/rendering/mascot'

import { getKittenEyePoints, type KittenPose } from './kitten-pose'

/** Fills a frame of `size` with a kitten in its center square. */
export function drawKitten(canvas: SkCanvas, size: Size, pose: KittenPose): void {
  const [leftEye, rightEye] = getKittenEyePoints(size, pose)
  const side = (rightEye.x - leftEye.x) / 0.24
  canvas.drawColor(Skia.Color('#FFE9E3'))
  drawMascot(canvas, {
    x: leftEye.x - side * 0.38,
    y: leftEye.y - side * 0.52,
    width: side,
    height: side,
  })
}
