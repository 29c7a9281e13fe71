import { crc32, deflateSync } from 'node:zlib'

const PNG_SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1')
/** The byte count of a PNG's signature and its `IHDR` chunk. */
const PNG_HEADER_BYTE_COUNT = 33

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

/** Returns a valid black square at one bit a pixel, which is 110 KB when `side` is 30,000. */
export function createBlankPng(side) {
  const header = Buffer.alloc(13)
  header.writeUInt32BE(side, 0)
  header.writeUInt32BE(side, 4)
  header.writeUInt8(1, 8)
  // Each row starts with a filter byte.
  const rows = Buffer.alloc(side * (1 + Math.ceil(side / 8)))
  return Buffer.concat([
    PNG_SIGNATURE,
    createPngChunk('IHDR', header),
    createPngChunk('IDAT', deflateSync(rows)),
    createPngChunk('IEND', Buffer.alloc(0)),
  ])
}
