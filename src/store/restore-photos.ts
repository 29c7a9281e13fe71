import type { BackupFile } from '@/domain/backup-manifest'
import { listRecords } from '@/domain/library'
import { indexById } from '@/domain/record-lists'
import type { Photo } from '@/domain/schemas'
import type { BackupArchive } from '@/export/backup-reader'
import { discardFile } from '@/storage/file-writes'
import { getPhotoUri, inspectPhotoFile, replacePhotoFile } from '@/storage/photo-files'
import { ignoreError, throwIfCancelled, yieldToEventLoop, type TaskOptions } from '@/utils/async'

import type { AppContext } from './app-context'
import { commitChanges } from './transactions'

/** iOS rewrites all records on each write, and each commit renders the screen, so photos share one. */
const BATCH_SIZE = 100

export interface PhotoRestoreSummary {
  addedCount: number
  existingCount: number
  /** Photos on the phone whose missing or damaged files were replaced. */
  repairedCount: number
  /** The entry names of needed photos that are missing or damaged in the archive. */
  damagedNames: string[]
}

interface PreparedPhoto {
  file: BackupFile
  outcome: 'added' | 'existing' | 'repaired' | 'damaged'
  /** The record to write. */
  record?: Photo
  /** The verified temporary file to move into the library. */
  extractedUri?: string
}

/** Returns a function that decides the outcome for one file, and extracts it if it is needed. */
function createPhotoPreparer(
  context: AppContext,
  archive: BackupArchive,
  signal: AbortSignal
): (file: BackupFile) => Promise<PreparedPhoto> {
  const storedById = indexById(listRecords(context.store.getState().library).photos)
  const archivedById = indexById(archive.manifest.photos)
  return async file => {
    const storedRecord = storedById.get(file.id)
    const record = storedRecord ?? archivedById.get(file.id)
    const storedFile = await inspectPhotoFile(context.services.files, file.id)
    // Without a record, nothing shows that the phone's file is damaged.
    if (storedFile && (!record || record.contentHash === storedFile.contentHash)) {
      return record && !storedRecord
        ? { file, outcome: 'added', record }
        : { file, outcome: 'existing' }
    }
    const isSamePhoto = !record || record.contentHash === file.contentHash
    const extractedUri = isSamePhoto ? await archive.extractFile(file, signal) : null
    if (extractedUri === null) return { file, outcome: 'damaged' }
    // A new record object makes the views of a repaired photo load it again.
    return storedRecord
      ? { file, outcome: 'repaired', record: { ...storedRecord }, extractedUri }
      : { file, outcome: 'added', record, extractedUri }
  }
}

/** Moves files before writing records, so that no record refers to a missing file. */
async function commitBatch(context: AppContext, batch: readonly PreparedPhoto[]): Promise<void> {
  const { files, images } = context.services
  const createdUris: string[] = []
  try {
    for (const { file, outcome, extractedUri } of batch) {
      if (extractedUri === undefined) continue
      const uri = getPhotoUri(files, file.id)
      if (outcome === 'added' && files.getInfo(uri) === null) createdUris.push(uri)
      else await context.renditions.deleteRenditions(file.id)
      await replacePhotoFile(files, extractedUri, file.id)
    }
    // The image library caches by URI, so it would decode a repaired photo from its damaged copy.
    const hasRepairedPhoto = batch.some(({ outcome }) => outcome === 'repaired')
    if (hasRepairedPhoto) await images.clearCache().catch(ignoreError)
    const photos = batch.flatMap(({ record }) => record ?? [])
    if (photos.length > 0) await commitChanges(context, { photos })
  } catch (error) {
    for (const uri of createdUris) await discardFile(files, uri)
    throw error
  }
}

/** Adds and repairs the archive's photos. Call it inside a transaction. */
export async function restorePhotos(
  context: AppContext,
  archive: BackupArchive,
  { signal, onProgress }: TaskOptions
): Promise<PhotoRestoreSummary> {
  const preparePhoto = createPhotoPreparer(context, archive, signal)
  const totalCount = archive.manifest.files.length
  const namesByOutcome: Record<PreparedPhoto['outcome'], string[]> = {
    added: [],
    existing: [],
    repaired: [],
    damaged: [],
  }
  let batch: PreparedPhoto[] = []
  try {
    for (const [index, file] of archive.manifest.files.entries()) {
      throwIfCancelled(signal)
      const photo = await preparePhoto(file)
      namesByOutcome[photo.outcome].push(file.entryName)
      batch.push(photo)
      if (batch.length === BATCH_SIZE || index === totalCount - 1) {
        await commitBatch(context, batch)
        batch = []
      }
      onProgress({ completedCount: index + 1, totalCount })
      await yieldToEventLoop()
    }
  } finally {
    for (const { extractedUri } of batch) {
      if (extractedUri !== undefined) await discardFile(context.services.files, extractedUri)
    }
  }
  return {
    addedCount: namesByOutcome.added.length,
    existingCount: namesByOutcome.existing.length,
    repairedCount: namesByOutcome.repaired.length,
    damagedNames: namesByOutcome.damaged,
  }
}
