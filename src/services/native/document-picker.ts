import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { copyAsync } from 'expo-file-system/legacy'

import { InsufficientSpaceError } from '@/domain/errors'
import { throwIfCancelled, waitMilliseconds, type TaskOptions } from '@/utils/async'

import { createErrorLogger, type Logger } from '../logger'
import type { DocumentPicker } from '../pickers'

const PROGRESS_INTERVAL_MS = 100

/** Copies off the main thread. A `FileHandle` cannot read a pipe, which cloud drives supply. */
async function copyContent(sourceUri: string, destination: File): Promise<void> {
  await new File(sourceUri).copy(destination)
  // From a pipe, `copy` succeeds with an empty file. The legacy call reads it as a stream.
  if (destination.exists && destination.size === 0) {
    await copyAsync({ from: sourceUri, to: destination.uri })
  }
}

export function createDocumentPicker(logger: Logger): DocumentPicker {
  async function copyWithProgress(
    { uri, size: totalCount = 0 }: DocumentPickerAsset,
    destination: File,
    { signal, onProgress }: TaskOptions
  ): Promise<void> {
    const missingByteCount = totalCount - Paths.availableDiskSpace
    if (missingByteCount > 0) throw new InsufficientSpaceError(missingByteCount)

    const completion = copyContent(uri, destination).then(() => true)
    const deleteCopy = (): void => {
      if (destination.exists) destination.delete()
    }
    try {
      while (!(await Promise.race([completion, waitMilliseconds(PROGRESS_INTERVAL_MS)]))) {
        throwIfCancelled(signal)
        onProgress({ completedCount: destination.size, totalCount })
      }
    } catch (error) {
      // A native copy cannot be stopped, so its file is deleted once it ends.
      completion.finally(deleteCopy).catch(createErrorLogger(logger, 'copyDocument'))
      throw error
    }
  }

  return {
    async pickDocument() {
      // No `type` filter: document providers label a zip archive with several MIME types. The
      // library's own copy would block Android's main thread, and be a second one on iOS.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0]
      if (!asset) return null
      return {
        async saveCopy(destinationUri, options) {
          const destination = new File(destinationUri)
          destination.parentDirectory.create({ intermediates: true, idempotent: true })
          // iOS has already copied the document, to a directory that it does not empty promptly.
          if (asset.uri.startsWith('file:')) await new File(asset.uri).move(destination)
          else await copyWithProgress(asset, destination, options)
        },
      }
    },
  }
}
