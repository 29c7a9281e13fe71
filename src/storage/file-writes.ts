import { StorageFullError } from '@/domain/errors'
import type { Services } from '@/services'
import type { FileStorage } from '@/services/files'
import { createErrorLogger } from '@/services/logger'

export type FileServices = Pick<Services, 'files' | 'logger'>
export type WriteChunk = (bytes: Uint8Array) => Promise<void>

/** Deletes a file that is no longer needed. A failure only leaves it behind, so it is logged. */
export async function discardFile({ files, logger }: FileServices, uri: string): Promise<void> {
  await files.deleteFile(uri).catch(createErrorLogger(logger, 'discardFile'))
}

/**
 * Writes the chunks that `produceChunks` supplies, and verifies the file's size. On any failure the
 * file is deleted; a failed write rejects with `StorageFullError`.
 */
export async function streamFile(
  services: FileServices,
  uri: string,
  produceChunks: (writeChunk: WriteChunk) => Promise<void>
): Promise<void> {
  const { files } = services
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
    await discardFile(services, uri)
    throw error
  }
}

export function writeFile(services: FileServices, uri: string, bytes: Uint8Array): Promise<void> {
  return streamFile(services, uri, writeChunk => writeChunk(bytes))
}

/** Android truncates a newly encoded JPEG on a full disk without an error. */
export async function hasJpegEndMarker(files: FileStorage, uri: string): Promise<boolean> {
  const reader = await files.openReader(uri)
  try {
    const lastBytes = await reader.readRange(Math.max(reader.byteCount - 2, 0), 2)
    return lastBytes[0] === 0xff && lastBytes[1] === 0xd9
  } finally {
    reader.close()
  }
}

/**
 * Moves a newly encoded JPEG to `destinationUri`, which must not exist, after checking its end
 * marker. On failure the source is deleted and the call rejects with `StorageFullError`.
 */
export async function moveJpegFile(
  services: FileServices,
  sourceUri: string,
  destinationUri: string
): Promise<void> {
  const { files } = services
  try {
    if (!(await hasJpegEndMarker(files, sourceUri))) {
      throw new Error(`JPEG end marker missing: uri=${sourceUri}`)
    }
    await files.move(sourceUri, destinationUri)
  } catch (cause) {
    await discardFile(services, sourceUri)
    throw new StorageFullError(`move failed: destinationUri=${destinationUri}`, { cause })
  }
}
