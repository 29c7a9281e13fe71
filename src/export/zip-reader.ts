import { Inflate, ZipPassThrough } from 'fflate'

import { InvalidBackupError } from '@/domain/errors'
import type { FileReader } from '@/services/files'

// Field offsets follow sections 4.3 and 4.5.3 of PKWARE's APPNOTE.TXT. All values are little-endian.
const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 }
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 }
const END_RECORD = { signature: 0x06054b50, byteCount: 22 }
const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 }
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 }
const ZIP64_EXTRA_FIELD_ID = 1
const ZIP64_PLACEHOLDER = 0xffffffff
const MAX_COMMENT_BYTE_COUNT = 0xffff
const ENCRYPTION_FLAG = 1
const STORE_METHOD = 0
const DEFLATE_METHOD = 8

const MAX_DIRECTORY_BYTE_COUNT = 32_000_000
/** DEFLATE expands about 1,000 times at most, which bounds the output of one step. */
const INFLATION_STEP_BYTE_COUNT = 16_384

export interface ZipEntry {
  /** Decoded as UTF-8, in NFC, with `/` between directories. */
  name: string
  isEncrypted: boolean
  method: number
  crc: number
  byteCount: number
  compressedByteCount: number
  headerOffset: number
}

interface ByteRange {
  offset: number
  byteCount: number
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
}

async function readRange(
  reader: FileReader,
  { offset, byteCount }: ByteRange
): Promise<Uint8Array> {
  if (offset + byteCount > reader.byteCount) {
    throw new InvalidBackupError('damaged', `range exceeds file: offset=${offset}`)
  }
  return reader.readRange(offset, byteCount)
}

/** Returns null unless a record of this type starts at `offset`. */
async function readRecord(
  reader: FileReader,
  offset: number,
  { signature, byteCount }: typeof END_RECORD
): Promise<DataView | null> {
  if (offset < 0 || offset + byteCount > reader.byteCount) return null
  const view = createView(await reader.readRange(offset, byteCount))
  return view.getUint32(0, true) === signature ? view : null
}

async function findDirectoryRange(reader: FileReader): Promise<ByteRange> {
  const tailByteCount = Math.min(reader.byteCount, END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT)
  const tailOffset = reader.byteCount - tailByteCount
  const tail = createView(await readRange(reader, { offset: tailOffset, byteCount: tailByteCount }))
  let index = tailByteCount - END_RECORD.byteCount
  while (index >= 0 && tail.getUint32(index, true) !== END_RECORD.signature) index -= 1
  if (index < 0) {
    const reason = (await readRecord(reader, 0, LOCAL_HEADER)) ? 'truncated' : 'notZip'
    throw new InvalidBackupError(reason, `end record not found: byteCount=${reader.byteCount}`)
  }

  const locatorOffset = tailOffset + index - ZIP64_LOCATOR.byteCount
  const locator = await readRecord(reader, locatorOffset, ZIP64_LOCATOR)
  const zip64End = locator && (await readRecord(reader, getUint64(locator, 8), ZIP64_END_RECORD))
  return zip64End
    ? { byteCount: getUint64(zip64End, 40), offset: getUint64(zip64End, 48) }
    : { byteCount: tail.getUint32(index + 12, true), offset: tail.getUint32(index + 16, true) }
}

/** Replaces each placeholder in `entry` with the next value of the ZIP64 extra field. */
function applyZip64Field(entry: ZipEntry, extraFields: DataView): ZipEntry {
  let offset = 0
  while (offset + 4 <= extraFields.byteLength) {
    if (extraFields.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) break
    offset += 4 + extraFields.getUint16(offset + 2, true)
  }
  const result = { ...entry }
  let valueOffset = offset + 4
  for (const key of ['byteCount', 'compressedByteCount', 'headerOffset'] as const) {
    if (entry[key] !== ZIP64_PLACEHOLDER) continue
    result[key] = getUint64(extraFields, valueOffset)
    valueOffset += 8
  }
  return result
}

export function normalizeEntryName(name: string): string {
  return name.normalize('NFC').replaceAll('\\', '/')
}

/** Throws `RangeError` when a header passes the end of `directory`. */
function parseDirectory(directory: Uint8Array): ZipEntry[] {
  const view = createView(directory)
  const decoder = new TextDecoder()
  const entries: ZipEntry[] = []
  let offset = 0
  while (offset < directory.length) {
    if (view.getUint32(offset, true) !== DIRECTORY_HEADER.signature) {
      throw new Error(`directory header not found: offset=${offset}`)
    }
    const nameOffset = offset + DIRECTORY_HEADER.byteCount
    const extraOffset = nameOffset + view.getUint16(offset + 28, true)
    const commentOffset = extraOffset + view.getUint16(offset + 30, true)
    const entry = {
      name: normalizeEntryName(decoder.decode(directory.subarray(nameOffset, extraOffset))),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTION_FLAG) !== 0,
      method: view.getUint16(offset + 10, true),
      crc: view.getUint32(offset + 16, true),
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    }
    entries.push(applyZip64Field(entry, createView(directory.subarray(extraOffset, commentOffset))))
    offset = commentOffset + view.getUint16(offset + 32, true)
  }
  return entries
}

/** Reads the central directory. Rejects with `InvalidBackupError`. */
export async function readZipEntries(reader: FileReader): Promise<ZipEntry[]> {
  const range = await findDirectoryRange(reader)
  if (range.byteCount > Math.min(MAX_DIRECTORY_BYTE_COUNT, reader.byteCount)) {
    throw new InvalidBackupError('damaged', `directoryByteCount=${range.byteCount}`)
  }
  const directory = await readRange(reader, range)
  try {
    return parseDirectory(directory)
  } catch (cause) {
    throw new InvalidBackupError('damaged', `directoryOffset=${range.offset}`, { cause })
  }
}

/** Throws `InvalidBackupError` when `entry` is encrypted, or neither stored nor deflated. */
export function requireSupportedEntry({ name, isEncrypted, method }: ZipEntry): void {
  if (isEncrypted) throw new InvalidBackupError('encrypted', `name=${name}`)
  if (method !== STORE_METHOD && method !== DEFLATE_METHOD) {
    throw new InvalidBackupError('unsupportedCompression', `name=${name} method=${method}`)
  }
}

/** Stops as soon as the output passes `byteCount`, whatever the compressed data expands to. */
async function inflateRange(
  reader: FileReader,
  range: ByteRange,
  byteCount: number
): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteCount)
  let inflatedByteCount = 0
  const inflater = new Inflate(chunk => {
    // `set` throws when the chunk does not fit.
    bytes.set(chunk, inflatedByteCount)
    inflatedByteCount += chunk.length
  })
  const endOffset = range.offset + range.byteCount
  for (let offset = range.offset; offset < endOffset; offset += INFLATION_STEP_BYTE_COUNT) {
    const stepByteCount = Math.min(INFLATION_STEP_BYTE_COUNT, endOffset - offset)
    const step = await readRange(reader, { offset, byteCount: stepByteCount })
    try {
      inflater.push(step, offset + stepByteCount === endOffset)
    } catch (cause) {
      throw new InvalidBackupError('damaged', `inflation failed: offset=${offset}`, { cause })
    }
  }
  return bytes
}

/**
 * Allocates `entry.byteCount` bytes, so the caller checks that first. It does not verify the
 * contents. Rejects with `InvalidBackupError` when the entry's structure is invalid.
 */
export async function readZipEntry(reader: FileReader, entry: ZipEntry): Promise<Uint8Array> {
  requireSupportedEntry(entry)
  const header = await readRecord(reader, entry.headerOffset, LOCAL_HEADER)
  if (!header) throw new InvalidBackupError('damaged', `header not found: name=${entry.name}`)
  const variableByteCount = header.getUint16(26, true) + header.getUint16(28, true)
  const offset = entry.headerOffset + LOCAL_HEADER.byteCount + variableByteCount
  return entry.method === STORE_METHOD
    ? readRange(reader, { offset, byteCount: entry.byteCount })
    : inflateRange(reader, { offset, byteCount: entry.compressedByteCount }, entry.byteCount)
}

/** fflate exposes its CRC-32 only as a property of a zip input stream. */
export function computeCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('')
  stream.ondata = () => undefined
  stream.push(bytes, true)
  return stream.crc >>> 0
}
