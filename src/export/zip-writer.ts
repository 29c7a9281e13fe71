import JSZip from 'jszip'

import { ZipLimitError } from '@/domain/errors'
import { streamFile, type FileServices } from '@/storage/file-writes'
import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '@/utils/async'

/** jszip writes no ZIP64 records, and silently corrupts an archive that needs them. */
export const MAX_ZIP_ENTRY_COUNT = 0xfffe
const MAX_ZIP_BYTE_COUNT = 0xfffffffe

export interface ZipEntrySource {
  /** Has a file extension, separates directories with `/`, and is unique in the archive. */
  name: string
  /** A timestamp whose written time becomes the file's modification time. Defaults to now. */
  modifiedAt?: string
  /** Called once, after the previous entry is written. */
  loadBytes: () => Promise<Uint8Array>
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0))
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

type EncodeEntry = (name: string, bytes: Uint8Array) => Promise<Uint8Array>

/**
 * Adds each entry to jszip as a pending promise, and returns the function that supplies them in
 * order. It resolves with the entry's part of the archive; the last part includes the directory.
 */
function createEntryEncoder(entries: readonly ZipEntrySource[]): EncodeEntry {
  const zip = new JSZip()
  const resolversByName = new Map<string, (bytes: Uint8Array) => void>()
  for (const { name, modifiedAt } of entries) {
    if (resolversByName.has(name)) throw new Error(`duplicate zip entry: name=${name}`)
    const content = new Promise<Uint8Array>(resolve => resolversByName.set(name, resolve))
    // jszip writes the UTC fields of `date`, and extractors read them as local time.
    const date = modifiedAt
      ? new Date(`${modifiedAt.slice(0, 'YYYY-MM-DDTHH:MM'.length)}Z`)
      : undefined
    zip.file(name, content, { binary: true, createFolders: false, date })
  }

  const chunks: Uint8Array[] = []
  let pendingOutput: { resolve: () => void; reject: (error: Error) => void } | undefined
  zip
    .generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles: false })
    .on('data', chunk => {
      chunks.push(chunk)
      pendingOutput?.resolve()
    })
    .on('error', error => pendingOutput?.reject(error))
    .resume()

  return async (name, bytes) => {
    // Without `streamFiles`, jszip emits all chunks of an entry in one synchronous run.
    await new Promise<void>((resolve, reject) => {
      pendingOutput = { resolve, reject }
      resolversByName.get(name)?.(bytes)
    })
    // Both hold the entry's promise, and with it the bytes.
    resolversByName.delete(name)
    zip.remove(name)
    return concatenateChunks(chunks.splice(0))
  }
}

/**
 * Writes an uncompressed archive to `uri`, holding one entry in memory at a time. Progress counts
 * entries. Rejects with `ZipLimitError` past 65,534 entries or 4 GiB; no failure leaves a file.
 */
export async function writeZipFile(
  services: FileServices,
  uri: string,
  entries: readonly ZipEntrySource[],
  { signal, onProgress }: TaskOptions
): Promise<void> {
  const totalCount = entries.length
  if (totalCount === 0 || totalCount > MAX_ZIP_ENTRY_COUNT) {
    throw new ZipLimitError(`entryCount=${totalCount} is outside 1..${MAX_ZIP_ENTRY_COUNT}`)
  }
  const encodeEntry = createEntryEncoder(entries)
  await streamFile(services, uri, async writeChunk => {
    let byteCount = 0
    onProgress({ completedCount: 0, totalCount })
    for (const [index, { name, loadBytes }] of entries.entries()) {
      // The wait for the next frame overlaps the read.
      const [bytes] = await Promise.all([loadBytes(), yieldToEventLoop()])
      throwIfCancelled(signal)
      const encodedBytes = await encodeEntry(name, bytes)
      byteCount += encodedBytes.length
      if (byteCount > MAX_ZIP_BYTE_COUNT) {
        throw new ZipLimitError(`byteCount=${byteCount} exceeds ${MAX_ZIP_BYTE_COUNT}`)
      }
      await writeChunk(encodedBytes)
      onProgress({ completedCount: index + 1, totalCount })
    }
    throwIfCancelled(signal)
  })
}
