import { strFromU8 } from 'fflate'
import { imageDimensionsFromData } from 'image-dimensions'
import piexif from 'piexifjs'

import { UnreadableImageError } from '@/domain/errors'
import type { Size } from '@/domain/geometry'
import type { FileReader, FileStorage } from '@/services/files'

/** Above a 200 MP phone photo, which the platform's decoder reduces while it reads. */
const MAX_PIXEL_COUNT = 250_000_000
const BLOCK_BYTE_COUNT = 256 * 1024
const JPEG_SIGNATURE = '\xff\xd8'
const JPEG_END_MARKER = '\xff\xd9'
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n'
const PNG_END_MARKER = 'IEND\xae\x42\x60\x82'
const IS_LATIN_1 = true

export interface ImageHeader extends Size {
  /** Such as `jpeg`, `png`, `webp`, `gif` or `heic`. */
  type: string
}

/** An image's header states more pixels than can be decoded safely. */
export class OversizedImageError extends UnreadableImageError {
  override name = 'OversizedImageError'
}

/** Runs `read` with the file open. Rejects with `UnreadableImageError` when it cannot be opened. */
export async function readImageFile<T>(
  files: FileStorage,
  uri: string,
  read: (reader: FileReader) => Promise<T>
): Promise<T> {
  const reader = await files.openReader(uri).catch((cause: unknown) => {
    throw new UnreadableImageError(`image open failed: uri=${uri}`, { cause })
  })
  return read(reader).finally(() => reader.close())
}

/** Reads one character for each byte. */
export async function readText(
  reader: FileReader,
  offset: number,
  byteCount: number
): Promise<string> {
  return strFromU8(await reader.readRange(offset, byteCount), IS_LATIN_1)
}

async function readUint32(
  reader: FileReader,
  offset: number,
  isLittleEndian: boolean
): Promise<number> {
  const bytes = await reader.readRange(offset, 4)
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(0, isLittleEndian)
}

/** Returns the offset after a JPEG's leading metadata segments, or null for another format. */
export async function findJpegDataOffset(reader: FileReader): Promise<number | null> {
  if ((await readText(reader, 0, JPEG_SIGNATURE.length)) !== JPEG_SIGNATURE) return null
  let offset = JPEG_SIGNATURE.length
  while (offset < reader.byteCount) {
    const [prefix, marker = 0, lengthHigh = 0, lengthLow = 0] = await reader.readRange(offset, 4)
    const isMetadata = prefix === 0xff && marker >= 0xe0 && marker <= 0xef
    if (!isMetadata) return offset
    offset += 2 + lengthHigh * 256 + lengthLow
  }
  return reader.byteCount
}

/** A JPEG's metadata can fill megabytes before its size, so it is skipped. */
export async function readHeader(reader: FileReader): Promise<ImageHeader | null> {
  const dataOffset = await findJpegDataOffset(reader)
  const block = await reader.readRange(dataOffset ?? 0, BLOCK_BYTE_COUNT)
  if (dataOffset === null) return imageDimensionsFromData(block) ?? null
  const bytes = new Uint8Array(JPEG_SIGNATURE.length + block.length)
  bytes.set(await reader.readRange(0, JPEG_SIGNATURE.length))
  bytes.set(block, JPEG_SIGNATURE.length)
  return imageDimensionsFromData(bytes) ?? null
}

/** Searches backward to `startOffset`, because phones append data such as a motion clip. */
async function hasEndMarker(
  reader: FileReader,
  marker: string,
  startOffset: number
): Promise<boolean> {
  const lastOffset = Math.max(startOffset, reader.byteCount - marker.length)
  if ((await readText(reader, lastOffset, marker.length)) === marker) return true
  for (let endOffset = reader.byteCount; endOffset > startOffset; endOffset -= BLOCK_BYTE_COUNT) {
    const offset = Math.max(startOffset, endOffset - BLOCK_BYTE_COUNT)
    const text = await readText(reader, offset, endOffset - offset + marker.length)
    if (text.includes(marker)) return true
  }
  return false
}

/** Decoders fill the missing rows of a truncated file with a flat color, and report success. */
async function isComplete(reader: FileReader, { type }: ImageHeader): Promise<boolean> {
  if (type === 'png') return hasEndMarker(reader, PNG_END_MARKER, 0)
  if (type === 'webp') return 8 + (await readUint32(reader, 4, true)) <= reader.byteCount
  // The thumbnail in a JPEG's metadata has an end marker of its own.
  const dataOffset = await findJpegDataOffset(reader)
  return dataOffset === null || hasEndMarker(reader, JPEG_END_MARKER, dataOffset)
}

/**
 * Checks a picked file without decoding it, and rejects with `UnreadableImageError` when it is
 * oversized or truncated. Resolves with null for a format that only the platform's decoder reads.
 */
export function validatePickedImage(files: FileStorage, uri: string): Promise<ImageHeader | null> {
  return readImageFile(files, uri, async reader => {
    const header = await readHeader(reader)
    if (header === null) return null
    const { width, height } = header
    if (width * height > MAX_PIXEL_COUNT) {
      throw new OversizedImageError(`image is too large: width=${width} height=${height}`)
    }
    if (!(await isComplete(reader, header))) {
      throw new UnreadableImageError(`image is truncated: byteCount=${reader.byteCount}`)
    }
    return header
  })
}

/** Returns the EXIF orientation in a PNG's `eXIf` chunk, or 1 without one. */
export function readPngOrientation(files: FileStorage, uri: string): Promise<number> {
  return readImageFile(files, uri, async reader => {
    // A chunk is a 4-byte length, a 4-byte type, the data and a 4-byte checksum.
    let offset = PNG_SIGNATURE.length
    while (offset + 12 <= reader.byteCount) {
      const dataByteCount = await readUint32(reader, offset, false)
      if ((await readText(reader, offset + 4, 4)) === 'eXIf') {
        const data = await readText(reader, offset + 8, Math.min(dataByteCount, BLOCK_BYTE_COUNT))
        const tags = piexif.load(`Exif\0\0${data.replace(/^Exif\0\0/, '')}`)['0th']
        return Number(tags?.[piexif.ImageIFD.Orientation] ?? 1)
      }
      offset += 12 + dataByteCount
    }
    return 1
  })
}
