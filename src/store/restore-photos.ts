import type { BackupFile } from '@/domain/backup-manifest'
import { setDeletedAt } from '@/domain/deleted-photos'
import { clampValue } from '@/domain/geometry'
import { countRecords, listRecords, listRecordsOfType, putRecords } from '@/domain/library'
import { filterByIds, indexById } from '@/domain/record-lists'
import { mergeRecords } from '@/domain/record-merge'
import { EMPTY_RECORD_SET } from '@/domain/record-types'
import type { Photo } from '@/domain/schemas'
import type { BackupArchive } from '@/export/backup-reader'
import { createErrorLogger } from '@/services/logger'
import { discardFile } from '@/storage/file-writes'
import { getPhotoUri, inspectPhotoFile, replacePhotoFile } from '@/storage/photo-files'
import { throwIfCancelled, type TaskOptions } from '@/utils/async'
import { createThrottledYield } from '@/utils/time-slices'

import type { AppContext } from './app-context'
import { finishDeletions, listDeletedIds } from './deletions'
import { commitRecordSet } from './merge-actions'

/** A commit costs in proportion to the library, so the photos that share one grow with it. */
const STORED_RECORDS_PER_BATCH_PHOTO = 50
const MAX_BATCH_SIZE = 100

export interface PhotoRestoreResult {
  /** Photos on the phone whose missing or damaged files were replaced. */
  repairedPhotoCount: number
  /** Added files that have no record in the archive, and so wait as unsorted photos. */
  addedOrphanCount: number
  /** The entry names of needed photos that are missing or damaged in the archive. */
  damagedNames: string[]
  conflictCount: number
}

type FileOutcome = 'intact' | 'added' | 'repaired' | 'damaged'

/** Puts `file` into the photo directory, unless an intact copy is there. */
async function restoreFile(
  context: AppContext,
  archive: BackupArchive,
  { file, storedPhoto }: { file: BackupFile; storedPhoto: Photo | undefined },
  signal: AbortSignal
): Promise<FileOutcome> {
  const { services } = context
  const hasRealRecord = storedPhoto !== undefined && !storedPhoto.isPlaceholder
  const expectedHash = hasRealRecord ? storedPhoto.contentHash : file.contentHash
  const storedFile = await inspectPhotoFile(services, file.id)
  if (storedFile?.contentHash === expectedHash) return 'intact'
  const uri = expectedHash === file.contentHash ? await archive.extractFile(file, signal) : null
  if (uri === null) return 'damaged'
  try {
    await replacePhotoFile(services.files, uri, file.id)
  } finally {
    await discardFile(services, uri)
  }
  return storedPhoto || storedFile ? 'repaired' : 'added'
}

/** Makes the views of repaired photos load them again. */
async function reloadPhotos(context: AppContext, photoIds: readonly string[]): Promise<void> {
  if (photoIds.length === 0) return
  const { images, logger } = context.services
  for (const id of photoIds) await context.renditions.deleteRenditions(id)
  // The image library caches by URI, so it would decode a repaired photo from its damaged copy.
  await images.clearCache().catch(createErrorLogger(logger, 'clearCache'))
  context.store.setState(({ library }) => {
    const photos = filterByIds(listRecordsOfType(library, 'photos'), photoIds)
    return { library: putRecords(library, { photos: photos.map(photo => ({ ...photo })) }) }
  })
}

/** Merges `photos`, taking them out of Recently deleted. Resolves with the conflict count. */
async function commitPhotos(
  context: AppContext,
  photos: readonly Photo[],
  archivedPhotosById: ReadonlyMap<string, Photo>
): Promise<number> {
  const stored = listRecords(context.store.getState().library)
  const { records, conflictCount } = mergeRecords(stored, { ...EMPTY_RECORD_SET, photos })
  const ids = new Set(photos.map(photo => photo.id))
  const mergedPhotos = records.photos.map(photo =>
    ids.has(photo.id) ? setDeletedAt(photo, null) : photo
  )
  await commitRecordSet(
    context,
    { ...records, photos: mergedPhotos },
    (first, second) => archivedPhotosById.has(first.id) && archivedPhotosById.has(second.id)
  )
  return conflictCount
}

/**
 * Adds, updates and repairs the archive's photos, each file before its record. Progress counts the
 * photos that are committed. Call it inside a transaction.
 */
export async function restorePhotos(
  context: AppContext,
  archive: BackupArchive,
  { signal, onProgress }: TaskOptions
): Promise<PhotoRestoreResult> {
  const { services, store } = context
  const { files, photos } = archive.manifest
  const storedPhotosById = indexById(listRecordsOfType(store.getState().library, 'photos'))
  const archivedPhotosById = indexById(photos)
  const result: PhotoRestoreResult = {
    repairedPhotoCount: 0,
    addedOrphanCount: 0,
    damagedNames: [],
    conflictCount: 0,
  }
  const yieldIfDue = createThrottledYield()

  async function restoreBatch(batch: readonly BackupFile[]): Promise<void> {
    // An earlier step can remove a photo as a duplicate, and its marker would delete it again.
    const deletedIds = listDeletedIds(context, 'photos')
    if (batch.some(file => deletedIds.has(file.id))) await finishDeletions(context)
    const idsByOutcome: Record<FileOutcome, string[]> = {
      intact: [],
      added: [],
      repaired: [],
      damaged: [],
    }
    try {
      for (const file of batch) {
        await yieldIfDue()
        throwIfCancelled(signal)
        const storedPhoto = storedPhotosById.get(file.id)
        const outcome = await restoreFile(context, archive, { file, storedPhoto }, signal)
        idsByOutcome[outcome].push(file.id)
        if (outcome === 'damaged') result.damagedNames.push(file.entryName)
      }
      const { intact, added, repaired } = idsByOutcome
      const batchPhotos = [...intact, ...added, ...repaired].flatMap(
        id => archivedPhotosById.get(id) ?? []
      )
      result.conflictCount += await commitPhotos(context, batchPhotos, archivedPhotosById)
      result.repairedPhotoCount += repaired.length
      result.addedOrphanCount += added.filter(id => !archivedPhotosById.has(id)).length
    } catch (error) {
      for (const id of idsByOutcome.added)
        await discardFile(services, getPhotoUri(services.files, id))
      throw error
    } finally {
      await reloadPhotos(context, idsByOutcome.repaired)
    }
  }

  let completedCount = 0
  while (completedCount < files.length) {
    const recordCount = countRecords(store.getState().library)
    const batchSize = Math.ceil(recordCount / STORED_RECORDS_PER_BATCH_PHOTO)
    const batch = files.slice(
      completedCount,
      completedCount + clampValue(batchSize, 1, MAX_BATCH_SIZE)
    )
    await restoreBatch(batch)
    completedCount += batch.length
    onProgress({ completedCount, totalCount: files.length })
  }
  return result
}
