import { StorageFullError } from '@/domain/errors'
import type { FileStorage } from '@/services/files'
import { ignoreError } from '@/utils/async'

export type WriteChunk = (bytes: Uint8Array) => Promise<void>

/** Deletes a file that is no longer needed. A failure only leaves it behind, so it is ignored. */
export async function discardFile(files: FileStorage, uri: string): Promise<void> {
  await files.deleteFile(uri).catch(ignoreError)
}

/**
 * Writes the chunks that `produceChunks` supplies, and verifies the file's size. On any failure the
 * file is deleted; a failed write rejects with `StorageFullError`.
 */
export async function streamFile(
  files: FileStorage,
  uri: string,
  produceChunks: (writeChunk: WriteChunk) => Promise<void>
): Promise<void> {
  let byteCount = 0
  const throwStorageFull = (cause?: unknown): never => {
    throw new StorageFullError(`write failed: uri=${uri} byteCount=${byteCount}`, { cause })
  }
  try {
    const writer = await files.openWriter(uri).catch(throwStorageFull)
    try {
      await produceChunks(bytes => {
        byteCount += bytes.length
        return writer.write(bytes).catch(throwStorageFull)
      })
    } finally {
      writer.close()
    }
    if (files.getInfo(uri)?.byteCount !== byteCount) throwStorageFull()
  } catch (error) {
    await discardFile(files, uri)
    throw error
  }
}

export function writeFile(files: FileStorage, uri: string, bytes: Uint8Array): Promise<void> {
  return streamFile(files, uri, writeChunk => writeChunk(bytes))
}

async function hasJpegEndMarker(files: FileStorage, uri: string): Promise<boolean> {
  const reader = await files.openReader(uri)
  try {
    const lastBytes = await reader.readRange(Math.max(reader.byteCount - 2, 0), 2)
    return lastBytes[0] === 0xff && lastBytes[1] === 0xd9
  } finally {
    reader.close()
  }
}

/**
 * Moves a newly encoded JPEG to `destinationUri`, which must not exist. Android truncates a JPEG on
 * a full disk without an error, so the end marker is checked first. On failure the source is
 * deleted and the call rejects with `StorageFullError`.
 */
export async function moveJpegFile(
  files: FileStorage,
  sourceUri: string,
  destinationUri: string
): Promise<void> {
  try {
    if (!(await hasJpegEndMarker(files, sourceUri))) {
      throw new Error(`JPEG end marker missing: uri=${sourceUri}`)
    }
    await files.move(sourceUri, destinationUri)
  } catch (cause) {
    await discardFile(files, sourceUri)
    throw new StorageFullError(`move failed: destinationUri=${destinationUri}`, { cause })
  }
}
