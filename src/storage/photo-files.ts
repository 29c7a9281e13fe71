import { imageDimensionsFromData } from 'image-dimensions'

import { isOversizedImage } from '@/domain/backup-manifest'
import { StorageFullError } from '@/domain/errors'
import type { Size } from '@/domain/geometry'
import { getPhotoFilePath, PHOTO_DIRECTORY_NAME, type Photo } from '@/domain/schemas'
import type { FileStorage } from '@/services/files'
import { createErrorLogger } from '@/services/logger'

import { discardFile, moveJpegFile, type FileServices } from './file-writes'

export type StoredPhotoFile = Pick<Photo, 'filePath' | 'byteCount' | 'contentHash'>

const PHOTO_FILE_NAME_PATTERN = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.jpg$/i

export function getPhotoUri(files: FileStorage, photoId: string): string {
  return files.documentDirectoryUri + getPhotoFilePath(photoId)
}

/** Holds a verified file from before its damaged predecessor is deleted until it is moved. */
function getReplacementDirectoryUri(files: FileStorage): string {
  return `${files.documentDirectoryUri}replacements/`
}

function getReplacementUri(files: FileStorage, photoId: string): string {
  return `${getReplacementDirectoryUri(files)}${photoId}.jpg`
}

function listPhotoIds(files: FileStorage, directoryUri: string): string[] {
  return files
    .listDirectory(directoryUri)
    .flatMap(({ name }) => PHOTO_FILE_NAME_PATTERN.exec(name)?.[1] ?? [])
}

/** Blocks JavaScript in proportion to the number of photos, so keep it out of start-up. */
export function listPhotoFileIds(files: FileStorage): string[] {
  return listPhotoIds(files, `${files.documentDirectoryUri}${PHOTO_DIRECTORY_NAME}/`)
}

/** Resolves with null when the photo's file is missing or unreadable. */
export async function inspectPhotoFile(
  { files, logger }: FileServices,
  photoId: string
): Promise<Pick<Photo, 'byteCount' | 'contentHash'> | null> {
  const uri = getPhotoUri(files, photoId)
  const info = files.getInfo(uri)
  if (!info) return null
  const contentHash = await files.getHash(uri).catch(createErrorLogger(logger, 'hashPhotoFile'))
  return contentHash ? { byteCount: info.byteCount, contentHash } : null
}

/** Reads the size from the header. Returns null unless it is an image that is safe to decode. */
export function readPhotoSize(bytes: Uint8Array): Size | null {
  const size = imageDimensionsFromData(bytes)
  if (!size || size.width * size.height === 0 || isOversizedImage(size)) return null
  return { width: size.width, height: size.height }
}

/**
 * Verifies the JPEG at `sourceUri` and moves it into the document directory. On failure neither
 * file remains, and the call rejects with `StorageFullError`.
 */
export async function storePhotoFile(
  services: FileServices,
  sourceUri: string,
  photoId: string
): Promise<StoredPhotoFile> {
  const { files } = services
  const uri = getPhotoUri(files, photoId)
  const byteCount = files.getInfo(sourceUri)?.byteCount ?? 0
  await moveJpegFile(services, sourceUri, uri)
  const file = await inspectPhotoFile(services, photoId)
  if (file?.byteCount !== byteCount) {
    await discardFile(services, uri)
    throw new StorageFullError(`verification failed: uri=${uri} byteCount=${byteCount}`)
  }
  return { filePath: getPhotoFilePath(photoId), ...file }
}

async function finishReplacement(files: FileStorage, photoId: string): Promise<void> {
  const uri = getPhotoUri(files, photoId)
  await files.deleteFile(uri)
  await files.move(getReplacementUri(files, photoId), uri)
}

/** Completes the replacements that a failure or the end of the process interrupted. */
export async function finishPhotoReplacements(files: FileStorage): Promise<void> {
  for (const photoId of listPhotoIds(files, getReplacementDirectoryUri(files))) {
    await finishReplacement(files, photoId)
  }
}

/**
 * Moves the verified file at `sourceUri` to a photo's URI. An existing file is deleted only once
 * its replacement is in the document directory. Rejects with `StorageFullError`.
 */
export async function replacePhotoFile(
  files: FileStorage,
  sourceUri: string,
  photoId: string
): Promise<void> {
  const uri = getPhotoUri(files, photoId)
  try {
    if (files.getInfo(uri) === null) return await files.move(sourceUri, uri)
    await files.move(sourceUri, getReplacementUri(files, photoId))
    await finishReplacement(files, photoId)
  } catch (cause) {
    throw new StorageFullError(`replacement failed: uri=${uri}`, { cause })
  }
}

export async function deletePhotoFile(files: FileStorage, photoId: string): Promise<void> {
  await files.deleteFile(getReplacementUri(files, photoId))
  await files.deleteFile(getPhotoUri(files, photoId))
}
