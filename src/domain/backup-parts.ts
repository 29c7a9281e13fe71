import { StorageFullError } from './errors'

const MAX_PART_BYTE_COUNT = 2_000_000_000
/** Keeps a part's manifest and entry count well within their limits. */
const MAX_PART_FILE_COUNT = 20_000
/** Saving more parts than this, one by one, is not a practical backup. */
export const MAX_PART_COUNT = 100
/** An upper bound for one photo's record and zip headers, with the longest name. */
const FILE_OVERHEAD_BYTE_COUNT = 2500

export interface PartConstraints {
  freeByteCount: number
  /** The size of the records that every part repeats. */
  sharedByteCount: number
}

export function sumByteCounts(files: readonly { byteCount: number }[]): number {
  return files.reduce((sum, file) => sum + file.byteCount, 0)
}

/**
 * Splits `files`, in order, into at least one part of at most 2 GB and half the free space.
 * Throws `StorageFullError` when the free space is too small for that.
 */
export function splitIntoParts<T extends { byteCount: number }>(
  files: readonly T[],
  { freeByteCount, sharedByteCount }: PartConstraints
): T[][] {
  const capacity = Math.min(MAX_PART_BYTE_COUNT, freeByteCount / 2) - sharedByteCount
  const getByteCount = (file: T): number => file.byteCount + FILE_OVERHEAD_BYTE_COUNT
  let part: T[] = []
  let partByteCount = 0
  const parts = [part]
  for (const file of files) {
    if (partByteCount + getByteCount(file) > capacity || part.length === MAX_PART_FILE_COUNT) {
      part = []
      partByteCount = 0
      parts.push(part)
    }
    part.push(file)
    partByteCount += getByteCount(file)
  }
  const hasOversizedFile = files.some(file => getByteCount(file) > capacity)
  if (capacity < 0 || hasOversizedFile || parts.length > MAX_PART_COUNT) {
    throw new StorageFullError(
      `backup does not fit: freeByteCount=${freeByteCount} partCount=${parts.length}`
    )
  }
  return parts
}
