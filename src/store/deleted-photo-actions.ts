import {
  getDeletionTime,
  isPurgeDue,
  setDeletedAt,
  updateOverdueDates,
} from '@/domain/deleted-photos'
import { getDeletedPhotos, listRecords, listRecordsOfType } from '@/domain/library'
import { filterByIds } from '@/domain/record-lists'
import { listRecordKeys } from '@/domain/record-types'
import type { Photo } from '@/domain/schemas'
import { createCalendarDate } from '@/domain/timestamps'
import { createErrorLogger } from '@/services/logger'

import { getCurrentTimestamp, type AppContext } from './app-context'
import { commitDeletion } from './deletions'
import { commitRecordSet } from './merge-actions'
import { commitChanges, retryWithoutRenditions, runTransaction } from './transactions'

/** Moves photos to Recently deleted. Their books keep their ids, and so regain them later. */
export function deletePhotos(context: AppContext, photoIds: readonly string[]): Promise<void> {
  return runTransaction(context, ({ library }) => {
    const allPhotos = listRecordsOfType(library, 'photos')
    const deletedAt = getDeletionTime(allPhotos, getCurrentTimestamp(context))
    const photos = filterByIds(allPhotos, photoIds).map(photo => setDeletedAt(photo, deletedAt))
    return retryWithoutRenditions(context, () => commitChanges(context, { photos }))
  })
}

export function undeletePhotos(context: AppContext, photoIds: readonly string[]): Promise<void> {
  return runTransaction(context, ({ library }) => {
    const deletedPhotos = getDeletedPhotos(library)
    const deletionTimesById = new Map(deletedPhotos.map(photo => [photo.id, photo.deletedAt]))
    const isOlderThanDeletion = (photo: Photo, other: Photo): boolean => {
      const deletedAt = deletionTimesById.get(other.id)
      return !deletedAt || Date.parse(photo.updatedAt) < Date.parse(deletedAt)
    }
    const ids = new Set(photoIds)
    const records = listRecords(library)
    const photos = records.photos.map(photo =>
      ids.has(photo.id) ? setDeletedAt(photo, null) : photo
    )
    return commitRecordSet(
      context,
      { ...records, photos },
      (first, second) => isOlderThanDeletion(first, second) && isOlderThanDeletion(second, first)
    )
  })
}

/** Permanently deletes photos that are in Recently deleted. */
export function purgeDeletedPhotos(
  context: AppContext,
  photoIds: readonly string[]
): Promise<void> {
  return runTransaction(context, ({ library }) => {
    const photos = filterByIds(getDeletedPhotos(library), photoIds)
    return commitDeletion(context, listRecordKeys({ photos }))
  })
}

/** Records which deleted photos are overdue today, and purges those that have been so for long. */
export function purgeOverduePhotos(context: AppContext): Promise<void> {
  return runTransaction(context, async ({ library }) => {
    const today = createCalendarDate(context.services.clock.getCurrentTime())
    const changedPhotos = getDeletedPhotos(library).flatMap(photo => {
      const updatedPhoto = updateOverdueDates(photo, today)
      return updatedPhoto === photo ? [] : [updatedPhoto]
    })
    const retainedPhotos = changedPhotos.filter(photo => !isPurgeDue(photo))
    const purgedKeys = listRecordKeys({ photos: changedPhotos.filter(isPurgeDue) })
    if (purgedKeys.length > 0) await commitDeletion(context, purgedKeys)
    if (retainedPhotos.length > 0) await commitChanges(context, { photos: retainedPhotos })
  })
}

/** Checks now, and on each return to the foreground. Returns the stop function. */
export function startOverduePurge(context: AppContext): () => void {
  const { device, logger } = context.services
  const runPurge = (): void => {
    purgeOverduePhotos(context).catch(createErrorLogger(logger, 'purgeOverduePhotos'))
  }
  runPurge()
  return device.subscribeToForeground(isForeground => {
    if (isForeground) runPurge()
  })
}
