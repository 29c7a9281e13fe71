import { Skia, type SkColorFilter } from '@shopify/react-native-skia'
import { unzlibSync } from 'fflate'

type Vector = [number, number, number]

const APP2_MARKER = 0xffe2
const START_OF_SCAN_MARKER = 0xffda
/** The marker, the length, `ICC_PROFILE\0`, and the segment's index and count. */
const ICC_SEGMENT_HEADER_BYTE_COUNT = 18
const ICC_TAG_TABLE_OFFSET = 128
const ICC_TAG_BYTE_COUNT = 12
const PRIMARY_TAG_NAMES = ['rXYZ', 'gXYZ', 'bXYZ']
const PNG_SIGNATURE_BYTE_COUNT = 8
/** A chunk's length, type and checksum. */
const PNG_CHUNK_OVERHEAD_BYTE_COUNT = 12
/** Bounds what an `iCCP` chunk inflates to. A profile of primaries needs less than 10 KB. */
const MAX_PNG_PROFILE_BYTE_COUNT = 32 * 1024

/** From ICC's connection space, XYZ under D50, to linear sRGB. */
const XYZ_TO_SRGB_ROWS: Vector[] = [
  [3.1338561, -1.6168667, -0.4906146],
  [-0.9787684, 1.9161415, 0.033454],
  [0.0719453, -0.2289914, 1.4052427],
]
/** sRGB profiles of different makers differ from the identity by less than this. */
const IDENTITY_TOLERANCE = 0.01

export interface WideGamutImage {
  /** The file without its profile, so that no decoder converts its pixels. */
  untaggedBytes: Uint8Array
  /** Converts linear RGB to linear sRGB, by rows. */
  matrix: number[][]
}

function readText(view: DataView, offset: number, length: number): string {
  return String.fromCharCode(...Array.from({ length }, (_, index) => view.getUint8(offset + index)))
}

/** Returns the offset of the segment that holds the start of the profile, or null. */
function findProfileSegment(view: DataView): number | null {
  let offset = 2
  while (offset + ICC_SEGMENT_HEADER_BYTE_COUNT < view.byteLength) {
    const marker = view.getUint16(offset)
    if (marker < 0xff00 || marker === START_OF_SCAN_MARKER) break
    if (marker === APP2_MARKER && readText(view, offset + 4, 11) === 'ICC_PROFILE') return offset
    offset += 2 + view.getUint16(offset + 2)
  }
  return null
}

/** Returns the offset of the `iCCP` chunk, or null. It precedes the pixel data. */
function findProfileChunk(view: DataView): number | null {
  let offset = PNG_SIGNATURE_BYTE_COUNT
  while (offset + PNG_CHUNK_OVERHEAD_BYTE_COUNT <= view.byteLength) {
    const type = readText(view, offset + 4, 4)
    if (type === 'iCCP') return offset
    if (type === 'IDAT') break
    offset += PNG_CHUNK_OVERHEAD_BYTE_COUNT + view.getUint32(offset)
  }
  return null
}

/** Returns null when `profile` lacks the tag, as a gray or CMYK profile does, or is truncated. */
function readPrimary(profile: DataView, tagName: string): Vector | null {
  const tagsOffset = ICC_TAG_TABLE_OFFSET + 4
  if (profile.byteLength < tagsOffset) return null
  const tagsByteCount = profile.getUint32(ICC_TAG_TABLE_OFFSET) * ICC_TAG_BYTE_COUNT
  if (tagsOffset + tagsByteCount > profile.byteLength) return null
  for (let offset = tagsOffset; offset < tagsOffset + tagsByteCount; offset += ICC_TAG_BYTE_COUNT) {
    if (readText(profile, offset, 4) !== tagName) continue
    // Three 16.16 fixed-point numbers follow the 8 bytes that name the tag's type.
    const valueOffset = profile.getUint32(offset + 4) + 8
    if (valueOffset + 12 > profile.byteLength) return null
    const readValue = (index: number): number => profile.getInt32(valueOffset + index * 4) / 65536
    return [readValue(0), readValue(1), readValue(2)]
  }
  return null
}

function isIdentity(matrix: number[][]): boolean {
  return matrix.every((row, rowIndex) =>
    row.every((value, index) => Math.abs(value - (index === rowIndex ? 1 : 0)) < IDENTITY_TOLERANCE)
  )
}

/** Returns null unless the profile has other primaries than sRGB. */
function readSrgbMatrix(profileBytes: Uint8Array): number[][] | null {
  const profile = new DataView(
    profileBytes.buffer,
    profileBytes.byteOffset,
    profileBytes.byteLength
  )
  const primaries = PRIMARY_TAG_NAMES.map(tagName => readPrimary(profile, tagName))
  if (!primaries.every(primary => primary !== null)) return null

  const matrix = XYZ_TO_SRGB_ROWS.map(([x, y, z]) =>
    primaries.map(primary => x * primary[0] + y * primary[1] + z * primary[2])
  )
  return isIdentity(matrix) ? null : matrix
}

/** Returns null unless `bytes` is a JPEG whose profile has other primaries than sRGB. */
export function parseWideGamutJpeg(bytes: Uint8Array): WideGamutImage | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  const segmentOffset = findProfileSegment(view)
  if (segmentOffset === null) return null
  const segmentEnd = segmentOffset + 2 + view.getUint16(segmentOffset + 2)
  const profileBytes = bytes.subarray(segmentOffset + ICC_SEGMENT_HEADER_BYTE_COUNT, segmentEnd)
  const matrix = readSrgbMatrix(profileBytes)
  if (matrix === null) return null
  // A decoder skips a segment whose identifier is blank.
  const untaggedBytes = new Uint8Array(bytes).fill(0, segmentOffset + 4, segmentOffset + 15)
  return { untaggedBytes, matrix }
}

/**
 * Returns null unless the profile of the PNG `bytes` has other primaries than sRGB, as that of a
 * phone's screenshot does. Throws when the profile cannot be inflated.
 */
export function parseWideGamutPng(bytes: Uint8Array): WideGamutImage | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  const chunkOffset = findProfileChunk(view)
  if (chunkOffset === null) return null
  const dataByteCount = view.getUint32(chunkOffset)
  if (dataByteCount > MAX_PNG_PROFILE_BYTE_COUNT) return null
  const data = bytes.subarray(chunkOffset + 8, chunkOffset + 8 + dataByteCount)
  // The profile follows its null-terminated name and the byte that names the compression method.
  const matrix = readSrgbMatrix(unzlibSync(data.subarray(data.indexOf(0) + 2)))
  if (matrix === null) return null

  const chunkByteCount = PNG_CHUNK_OVERHEAD_BYTE_COUNT + dataByteCount
  const untaggedBytes = new Uint8Array(bytes.length - chunkByteCount)
  untaggedBytes.set(bytes.subarray(0, chunkOffset))
  untaggedBytes.set(bytes.subarray(chunkOffset + chunkByteCount), chunkOffset)
  return { untaggedBytes, matrix }
}

/** Assumes sRGB's transfer curve, which Display P3 shares and Adobe RGB approximates. */
export function createSrgbFilter(matrix: number[][]): SkColorFilter {
  const { ColorFilter } = Skia
  const matrixFilter = ColorFilter.MakeMatrix([
    ...matrix.flatMap(row => [...row, 0, 0]),
    ...[0, 0, 0, 1, 0],
  ])
  return ColorFilter.MakeCompose(
    ColorFilter.MakeLinearToSRGBGamma(),
    ColorFilter.MakeCompose(matrixFilter, ColorFilter.MakeSRGBToLinearGamma())
  )
}
