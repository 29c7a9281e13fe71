import { InvalidVideoError } from '@/domain/video-errors'

/** A header has a 32-bit size and a type, and after a size of 1, a 64-bit size. */
export const MAX_BOX_HEADER_BYTE_COUNT = 16

const SHORT_HEADER_BYTE_COUNT = 8
/** These hold the location, the device's model and its system version. */
const METADATA_BOX_TYPES = ['udta', 'meta']
const SAMPLE_SIZE_BOX_PATH = ['trak', 'mdia', 'minf', 'stbl', 'stsz']
/** In an `stsz` box, the count follows the version, the flags and the default sample size. */
const SAMPLE_COUNT_OFFSET = 8

export interface BoxHeader {
  type: string
  headerByteCount: number
  /** Includes the header. */
  byteCount: number
}

/** `bytes` and `body` are views of the parent's bytes. */
interface Box {
  type: string
  bytes: Uint8Array
  body: Uint8Array
}

function readUint32(bytes: Uint8Array, offset: number): number {
  if (offset + 4 > bytes.length) {
    throw new InvalidVideoError(`truncated box: offset=${offset} byteCount=${bytes.length}`)
  }
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(offset)
}

/** Parses the box at the start of `bytes`, and throws unless it fits in `availableByteCount`. */
export function parseBoxHeader(bytes: Uint8Array, availableByteCount: number): BoxHeader {
  const shortSize = readUint32(bytes, 0)
  const isLong = shortSize === 1
  const headerByteCount = isLong ? MAX_BOX_HEADER_BYTE_COUNT : SHORT_HEADER_BYTE_COUNT
  const byteCount = isLong ? readUint32(bytes, 8) * 2 ** 32 + readUint32(bytes, 12) : shortSize
  if (byteCount < headerByteCount || byteCount > availableByteCount) {
    const description = `byteCount=${byteCount} availableByteCount=${availableByteCount}`
    throw new InvalidVideoError(`invalid box size: ${description}`)
  }
  return { type: String.fromCharCode(...bytes.subarray(4, 8)), headerByteCount, byteCount }
}

function listBoxes(bytes: Uint8Array): Box[] {
  const boxes: Box[] = []
  let remainingBytes = bytes
  while (remainingBytes.length > 0) {
    const header = parseBoxHeader(remainingBytes, remainingBytes.length)
    const boxBytes = remainingBytes.subarray(0, header.byteCount)
    const body = boxBytes.subarray(header.headerByteCount)
    boxes.push({ type: header.type, bytes: boxBytes, body })
    remainingBytes = remainingBytes.subarray(header.byteCount)
  }
  return boxes
}

/** Returns the number of frames in the first track of the body of a `moov` box. */
export function countFrames(movieBody: Uint8Array): number {
  let body = movieBody
  for (const type of SAMPLE_SIZE_BOX_PATH) {
    const box = listBoxes(body).find(candidate => candidate.type === type)
    if (!box) throw new InvalidVideoError(`box not found: type=${type}`)
    body = box.body
  }
  return readUint32(body, SAMPLE_COUNT_OFFSET)
}

/**
 * Turns each metadata box of a `moov` box into an empty `free` box, in place. No size changes, so
 * the frames' offsets stay valid.
 */
export function eraseMetadata(bytes: Uint8Array): void {
  for (const box of listBoxes(bytes)) {
    if (box.type === 'trak') eraseMetadata(box.body)
    if (!METADATA_BOX_TYPES.includes(box.type)) continue
    box.bytes.set(new TextEncoder().encode('free'), 4)
    box.body.fill(0)
  }
}
