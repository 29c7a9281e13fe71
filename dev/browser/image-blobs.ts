import { renderJpeg } from '@/rendering/offscreen'

import { drawKitten } from '../kitten/draw-kitten'
import { createKittenPose } from '../kitten/kitten-pose'

const FRAME_SIZE = { width: 1080, height: 1440 }

/** Returns a JPEG camera frame of the drawn kitten. `growth` is 0 to 1. */
export function createKittenBlob(seed: number, growth: number): Blob {
  const pose = createKittenPose(seed, growth)
  const bytes = renderJpeg(FRAME_SIZE, canvas => drawKitten(canvas, FRAME_SIZE, pose))
  return new Blob([bytes as Uint8Array<ArrayBuffer>])
}

export async function decodeBase64(base64: string): Promise<Blob> {
  const response = await fetch(`data:application/octet-stream;base64,${base64}`)
  return response.blob()
}
