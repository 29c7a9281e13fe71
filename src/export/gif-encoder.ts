import { GIFEncoder } from 'gifenc'

import type { Size } from '@/domain/geometry'
import { paperColors } from '@/theme/colors'

import { createIndexedImage } from './gif-palette'

export const GIF_FRAME_SIZE: Size = { width: 480, height: 558 }
export const MAX_GIF_FRAME_COUNT = 120
export const MAX_GIF_BYTE_COUNT = 20_000_000
export const GIF_TRAILER = Uint8Array.of(0x3b)

const FLAT_COLORS = [paperColors.exportBackground, paperColors.paper] as const

export interface GifFrameOptions {
  /** The first frame also carries the file's header and loop count. */
  isFirst: boolean
  durationMs: number
  maxByteCount: number
}

function encodeWithColorCount(
  pixels: Int32Array,
  { isFirst, durationMs }: GifFrameOptions,
  maxColorCount: number
): Uint8Array {
  const { width, height } = GIF_FRAME_SIZE
  const { palette, indexes } = createIndexedImage(pixels, width, {
    maxColorCount,
    flatColors: FLAT_COLORS,
  })
  const encoder = GIFEncoder({ auto: false })
  if (isFirst) encoder.writeHeader()
  encoder.writeFrame(indexes, width, height, {
    palette,
    delay: durationMs,
    first: isFirst,
    repeat: 0,
  })
  return encoder.bytes()
}

/**
 * Encodes the opaque RGBA `pixels` of one frame. A frame above `maxByteCount` is encoded again with
 * fewer colors; at 16 colors even noise fits the share of one frame in `MAX_GIF_FRAME_COUNT`.
 */
export function encodeGifFrame(pixels: Int32Array, options: GifFrameOptions): Uint8Array {
  for (const colorCount of [256, 64]) {
    const bytes = encodeWithColorCount(pixels, options, colorCount)
    if (bytes.length <= options.maxByteCount) return bytes
  }
  return encodeWithColorCount(pixels, options, 16)
}
