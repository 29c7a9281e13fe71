import { InvalidVideoError } from '@/domain/video-errors'
import type { FileReader } from '@/services/files'
import { streamFile, type FileServices, type WriteChunk } from '@/storage/file-writes'
import { createThrottledYield } from '@/utils/time-slices'

import { countFrames, eraseMetadata, MAX_BOX_HEADER_BYTE_COUNT, parseBoxHeader } from './mp4-boxes'

const CHUNK_BYTE_COUNT = 1_000_000
/** A hardware encoder's rate control can drop a few frames of a complete recording. */
const MIN_FRAME_FRACTION = 0.95

async function copyRange(
  reader: FileReader,
  startOffset: number,
  endOffset: number,
  writeChunk: WriteChunk
): Promise<void> {
  const yieldIfDue = createThrottledYield()
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_BYTE_COUNT) {
    await writeChunk(await reader.readRange(offset, Math.min(CHUNK_BYTE_COUNT, endOffset - offset)))
    await yieldIfDue()
  }
}

async function copyBoxes(
  reader: FileReader,
  expectedFrameCount: number,
  writeChunk: WriteChunk
): Promise<void> {
  let frameCount = 0
  let hasMediaData = false
  let offset = 0
  while (offset < reader.byteCount) {
    const headerBytes = await reader.readRange(offset, MAX_BOX_HEADER_BYTE_COUNT)
    const header = parseBoxHeader(headerBytes, reader.byteCount - offset)
    if (header.type === 'moov') {
      const movie = await reader.readRange(offset, header.byteCount)
      const movieBody = movie.subarray(header.headerByteCount)
      frameCount = countFrames(movieBody)
      eraseMetadata(movieBody)
      await writeChunk(movie)
    } else {
      hasMediaData ||= header.type === 'mdat'
      await copyRange(reader, offset, offset + header.byteCount, writeChunk)
    }
    offset += header.byteCount
  }
  if (!hasMediaData || frameCount < expectedFrameCount * MIN_FRAME_FRACTION) {
    const counts = `frameCount=${frameCount} expectedFrameCount=${expectedFrameCount}`
    throw new InvalidVideoError(`incomplete video: hasMediaData=${hasMediaData} ${counts}`)
  }
}

/**
 * Copies a recording without its metadata; Android's muxer writes the system version there. It
 * rejects with `InvalidVideoError` when the recording is incomplete, and then leaves no copy.
 */
export async function copyVerifiedMp4(
  services: FileServices,
  sourceUri: string,
  destinationUri: string,
  expectedFrameCount: number
): Promise<void> {
  const reader = await services.files.openReader(sourceUri)
  try {
    await streamFile(services, destinationUri, writeChunk =>
      copyBoxes(reader, expectedFrameCount, writeChunk)
    )
  } finally {
    reader.close()
  }
}
