import { StorageFullError, UnreadableImageError } from '@/domain/errors'
import { getDistinctTakenAt } from '@/domain/import-dates'
import {
  getImportedHashes,
  MAX_IMPORT_COUNT,
  type ImportSource,
  type Inspection,
} from '@/domain/import-review'
import { getCatPhotos, listRecordsOfType } from '@/domain/library'
import type { Photo } from '@/domain/schemas'
import { convertPickedImage } from '@/rendering/import-conversion'
import { createErrorLogger } from '@/services/logger'
import type { PickedPhoto } from '@/services/pickers'
import { moveToTemporaryDirectory } from '@/storage/cache-files'
import { discardFile } from '@/storage/file-writes'
import { findCopiedPhoto } from '@/storage/photo-copies'
import { OversizedImageError } from '@/storage/picked-images'
import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '@/utils/async'

import type { AppContext } from './app-context'
import { addPhoto } from './photo-actions'

const MAX_IMPORT_SIZE = 2732
const REVIEW_THUMBNAIL_SIZE = 320

export interface ImportResult {
  photos: Photo[]
  unreadableNames: string[]
  /** The cancellation or failure that ended the import early, or null. */
  stopReason: unknown
}

/** Opens the system picker. The copies carry GPS tags, so pass them to `discardImportFiles`. */
export async function pickPhotos(context: AppContext): Promise<PickedPhoto[]> {
  const pickedPhotos = await context.services.photoPicker.pickPhotos(MAX_IMPORT_COUNT)
  return Promise.all(
    pickedPhotos.map(async photo => ({
      ...photo,
      uri: await moveToTemporaryDirectory(context.services, photo.uri),
    }))
  )
}

async function createThumbnail(context: AppContext, uri: string): Promise<string | null> {
  try {
    const thumbnail = await convertPickedImage(context.services, uri, REVIEW_THUMBNAIL_SIZE)
    return await moveToTemporaryDirectory(context.services, thumbnail.uri)
  } catch (error) {
    if (!(error instanceof StorageFullError)) throw error
    context.services.logger.logError('createThumbnail', error)
    return null
  }
}

/** An exported copy of a stored photo differs from it in metadata only, so it gets its hash. */
async function getSourceHash({ services, store }: AppContext, uri: string): Promise<string> {
  const photos = listRecordsOfType(store.getState().library, 'photos')
  const copiedPhoto = await findCopiedPhoto(services.files, uri, photos)
  return copiedPhoto?.contentHash ?? services.files.getHash(uri)
}

/** Decodes a thumbnail of a picked file, and hashes the file. It never rejects. */
export async function inspectPickedFile(context: AppContext, uri: string): Promise<Inspection> {
  try {
    const thumbnailUri = await createThumbnail(context, uri)
    return { isReadable: true, sourceHash: await getSourceHash(context, uri), thumbnailUri }
  } catch (error) {
    context.services.logger.logError('inspectPickedFile', error)
    const reason = error instanceof OversizedImageError ? 'oversized' : 'unreadable'
    return { isReadable: false, reason }
  }
}

/** Deletes picked files and their thumbnails, and the image library's copies of them. */
export async function discardImportFiles(
  { services }: AppContext,
  uris: readonly string[]
): Promise<void> {
  for (const uri of uris) await discardFile(services, uri)
  await services.images.clearCache().catch(createErrorLogger(services.logger, 'clearCache'))
}

/**
 * Saves `sources` in order, skipping files that the cat already has. It never rejects: the
 * photos that were saved before a cancellation or a failure stay, and are in the result.
 */
export async function importPhotos(
  context: AppContext,
  catId: string,
  sources: readonly ImportSource[],
  { signal, onProgress }: TaskOptions
): Promise<ImportResult> {
  const getPhotos = (): readonly Photo[] => getCatPhotos(context.store.getState().library, catId)
  const importedHashes = getImportedHashes(getPhotos())
  const result: ImportResult = { photos: [], unreadableNames: [], stopReason: null }
  for (const [index, { uri, name, takenAt, sourceHash }] of sources.entries()) {
    if (importedHashes.has(sourceHash)) continue
    onProgress({ completedCount: index, totalCount: sources.length })
    await yieldToEventLoop()
    try {
      throwIfCancelled(signal)
      const image = await convertPickedImage(context.services, uri, MAX_IMPORT_SIZE)
      const details = { catId, takenAt: getDistinctTakenAt(takenAt, getPhotos()), sourceHash }
      result.photos.push(await addPhoto(context, image, details))
      importedHashes.add(sourceHash)
    } catch (error) {
      if (!(error instanceof UnreadableImageError)) return { ...result, stopReason: error }
      context.services.logger.logError('importPhoto', error)
      result.unreadableNames.push(name)
    }
  }
  return result
}
