import { setDeletedAt } from '@/domain/deleted-photos'
import { listRecords, listRecordsOfType, putRecords } from '@/domain/library'
import { indexById, mergeSorted } from '@/domain/record-lists'
import { getRecordKey } from '@/domain/record-types'
import { getPhotoFilePath, photoSchema, type Photo } from '@/domain/schemas'
import { createTimestamp } from '@/domain/timestamps'
import type { FileServices } from '@/storage/file-writes'
import { getPhotoUri, inspectPhotoFile, readPhotoSize } from '@/storage/photo-files'
import { throwIfCancelled, type TaskOptions } from '@/utils/async'
import { createThrottledYield } from '@/utils/time-slices'

import { applyEdits, type AppContext } from './app-context'
import { requireCat } from './cat-actions'
import { commitDeletion } from './deletions'
import { commitRecordSet } from './merge-actions'
import { scanOrphanPhotos } from './orphan-scan'
import { runTransaction } from './transactions'

/** The `catId` of a record that is not stored yet. */
const NIL_UUID = '00000000-0000-0000-0000-000000000000'

export interface OrphanPhotos {
  /** Oldest first. */
  photos: readonly Photo[]
  /** Files that are not images. */
  unreadableIds: string[]
}

/** Builds a record dated by the file's modification time. Resolves with null if it is unreadable. */
async function createRecordFromFile(services: FileServices, id: string): Promise<Photo | null> {
  const { files } = services
  const uri = getPhotoUri(files, id)
  const info = files.getInfo(uri)
  const file = await inspectPhotoFile(services, id)
  const size = file && readPhotoSize(await files.readBytes(uri))
  if (!info || !file || !size) return null
  const timestamp = createTimestamp(new Date(info.modifiedAt))
  return photoSchema.parse({
    id,
    updatedAt: timestamp,
    catId: NIL_UUID,
    filePath: getPhotoFilePath(id),
    takenAt: timestamp,
    ...size,
    ...file,
    isPlaceholder: true,
    createdAt: timestamp,
  })
}

/** Returns a record for each orphan: its own where it has one. It writes nothing. */
export async function loadOrphanPhotos(
  context: AppContext,
  { signal, onProgress }: TaskOptions
): Promise<OrphanPhotos> {
  const ids = await runTransaction(context, async () => scanOrphanPhotos(context))
  const storedById = indexById(listRecordsOfType(context.store.getState().library, 'photos'))
  const photos: Photo[] = []
  const unreadableIds: string[] = []
  const yieldIfDue = createThrottledYield()
  for (const [index, id] of ids.entries()) {
    const photo = storedById.get(id) ?? (await createRecordFromFile(context.services, id))
    if (photo) photos.push(photo)
    else unreadableIds.push(id)
    onProgress({ completedCount: index + 1, totalCount: ids.length })
    await yieldIfDue()
    throwIfCancelled(signal)
  }
  return { photos: mergeSorted([], photos, photo => photo.takenAt), unreadableIds }
}

export function assignOrphanPhotos(
  context: AppContext,
  orphans: readonly Photo[],
  catId: string
): Promise<void> {
  return runTransaction(context, async ({ library }) => {
    requireCat(library, catId)
    const photos = orphans.map(photo => applyEdits(context, setDeletedAt(photo, null), { catId }))
    const ids = new Set(photos.map(photo => photo.id))
    await commitRecordSet(
      context,
      listRecords(putRecords(library, { photos })),
      (first, second) => ids.has(first.id) && ids.has(second.id)
    )
    scanOrphanPhotos(context)
  })
}

export function deleteOrphanFiles(context: AppContext, photoIds: string[]): Promise<void> {
  return runTransaction(context, async () => {
    await commitDeletion(
      context,
      photoIds.map(id => getRecordKey('photos', id))
    )
    scanOrphanPhotos(context)
  })
}
