import type { RenditionFile } from './rendition-files'

/** Tracks the size and the order of use of rendition files. It touches no file. */
export interface RenditionIndex {
  markUsed(uri: string, byteCount: number): void
  /** Adds the files of earlier launches, oldest first, as less recently used than any other. */
  addOlderFiles(renditionFiles: readonly RenditionFile[]): void
  removeFile(uri: string): void
  /** Removes the least recently used files until `maxByteCount` holds, and returns their URIs. */
  removeExcessFiles(maxByteCount: number): string[]
}

export function createRenditionIndex(): RenditionIndex {
  // A map iterates in insertion order, which here is least recently used first.
  const byteCounts = new Map<string, number>()
  let totalByteCount = 0

  function removeFile(uri: string): void {
    totalByteCount -= byteCounts.get(uri) ?? 0
    byteCounts.delete(uri)
  }

  function markUsed(uri: string, byteCount: number): void {
    removeFile(uri)
    byteCounts.set(uri, byteCount)
    totalByteCount += byteCount
  }

  return {
    markUsed,
    removeFile,
    addOlderFiles(renditionFiles) {
      const usedFiles = [...byteCounts]
      for (const { uri, byteCount } of renditionFiles) markUsed(uri, byteCount)
      for (const [uri, byteCount] of usedFiles) markUsed(uri, byteCount)
    },
    removeExcessFiles(maxByteCount) {
      const removedUris: string[] = []
      for (const uri of byteCounts.keys()) {
        if (totalByteCount <= maxByteCount) break
        removeFile(uri)
        removedUris.push(uri)
      }
      return removedUris
    },
  }
}
