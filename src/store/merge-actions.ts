import { listRecords } from '@/domain/library'
import { removeDuplicatePhotos, type DuplicateRules } from '@/domain/photo-duplicates'
import { diffRecords, listChangedRecords } from '@/domain/record-merge'
import { listRecordKeys, type RecordSet } from '@/domain/record-types'
import { getPhotoUri } from '@/storage/photo-files'

import type { AppContext } from './app-context'
import { commitDeletion } from './deletions'
import { commitChanges } from './transactions'

/**
 * Makes `records` the library, with one print of each picture that arrives in a timeline, and
 * writes only the difference. Call it inside a transaction.
 */
export async function commitRecordSet(
  context: AppContext,
  records: RecordSet,
  areKeptTogether: DuplicateRules['areKeptTogether'] = () => false
): Promise<void> {
  const { files } = context.services
  const previous = listRecords(context.store.getState().library)
  const next = removeDuplicatePhotos(previous, records, {
    hasIntactFile: photo =>
      files.getInfo(getPhotoUri(files, photo.id))?.byteCount === photo.byteCount,
    areKeptTogether,
  })
  const difference = diffRecords(previous, next)
  const changes = listChangedRecords(difference)
  // A duplicate that was never stored has a file to remove too.
  const duplicates = diffRecords(records, next).removed
  const removedKeys = [...new Set([difference.removed, duplicates].flatMap(listRecordKeys))]
  if (removedKeys.length > 0) await commitDeletion(context, removedKeys, changes)
  else if (listRecordKeys(changes).length > 0) await commitChanges(context, changes)
}
