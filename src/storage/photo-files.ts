import { StorageFullError } from '@/domain/errors'
import { getPhotoFilePath, type Photo } from '@/domain/schemas'
import type { FileStorage } from '@/services/files'

import { discardFile, moveJpegFile } from './file-writes'

export type StoredPhotoFile = Pick<Photo, 'filePath' | 'byteCount' | 'contentHash'>

export function getPhotoUri(files: FileStorage, photoId: string): string {
  return files.documentDirectoryUri + getPhotoFilePath(photoId)
}

/**
 * Verifies the JPEG at `sourceUri` and moves it into the document directory. On failure neither
 * file remains, and the call rejects with `StorageFullError`.
 */
export async function storePhotoFile(
  files: FileStorage,
  sourceUri: string,
  photoId: string
): Promise<StoredPhotoFile> {
  const uri = getPhotoUri(files, photoId)
  const byteCount = files.getInfo(sourceUri)?.byteCount ?? 0
  await moveJpegFile(files, sourceUri, uri)
  const contentHash = await files.getHash(uri).catch(() => null)
  if (contentHash === null || files.getInfo(uri)?.byteCount !== byteCount) {
    await discardFile(files, uri)
    throw new StorageFullError(`verification failed: uri=${uri} byteCount=${byteCount}`)
  }
  return { filePath: getPhotoFilePath(photoId), byteCount, contentHash }
}
