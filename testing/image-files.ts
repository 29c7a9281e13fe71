import { ImageFormat } from '@shopify/react-native-skia'
import { crc32 } from 'node:zlib'

import { renderOffscreen } from '@/rendering/offscreen'

/** The byte count of a PNG's signature and its `IHDR` chunk. */
const PNG_HEADER_BYTE_COUNT = 33

/** Pixels that `draw` leaves uncovered are transparent. */
export function renderPng(size, draw) {
  return Buffer.from(renderOffscreen(size, draw, image => image.encodeToBytes(ImageFormat.PNG)))
}

function createPngChunk(type, data) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)])
  chunk.writeUInt32BE(data.length)
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4)
  return chunk
}

export function insertPngChunk(png, type, data) {
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTE_COUNT),
    createPngChunk(type, data),
    png.subarray(PNG_HEADER_BYTE_COUNT),
  ])
}

/** Returns a small PNG whose header states `width` and `height`. */
export function createPngWithStatedSize(width, height) {
  const png = renderPng({ width: 8, height: 8 }, () => undefined)
  png.writeUInt32BE(width, 16)
  png.writeUInt32BE(height, 20)
  return png
}
