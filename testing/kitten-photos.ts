import { renderJpeg } from '@/rendering/offscreen'

import { drawKitten } from '../dev/kitten/draw-kitten'
import { createKittenPose, getKittenEyePoints } from '../dev/kitten/kitten-pose'

const SIZE = { width: 320, height: 320 }
/** The detector is trained on photos. It is confident about this drawing at every rotation. */
const DETECTABLE_POSE = { ...createKittenPose(3, 1), coat: 'gray', headTiltDegrees: 0 }

/**
 * Returns a frame of the drawn kitten, turned clockwise and scaled about the center, with its left
 * and right eye as fractions in `eyePoints`.
 */
export function createKittenFrame({ rotationDegrees = 0, scale = 1 } = {}) {
  const center = SIZE.width / 2
  const bytes = renderJpeg(SIZE, canvas => {
    canvas.clear(new Float32Array([0.9, 0.85, 0.8, 1]))
    canvas.translate(center, center)
    canvas.rotate(rotationDegrees, 0, 0)
    canvas.scale(scale, scale)
    canvas.translate(-center, -center)
    drawKitten(canvas, SIZE, DETECTABLE_POSE)
  })
  const angle = (rotationDegrees * Math.PI) / 180
  const eyePoints = getKittenEyePoints(SIZE, DETECTABLE_POSE).map(eye => {
    const [x, y] = [eye.x, eye.y].map(value => (value / SIZE.width - 0.5) * scale)
    return {
      x: 0.5 + x * Math.cos(angle) - y * Math.sin(angle),
      y: 0.5 + x * Math.sin(angle) + y * Math.cos(angle),
    }
  })
  return { ...SIZE, bytes, eyePoints }
}
