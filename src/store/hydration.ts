import { createStore } from 'zustand/vanilla'

import { EMPTY_LIBRARY, mergeRecords } from '@/domain/library'
import { DEFAULT_SETTINGS } from '@/domain/schemas'
import { createRenditionCache } from '@/rendering/rendition-cache'
import type { Services } from '@/services'
import { deleteExpiredCacheFiles } from '@/storage/cache-files'
import { finishPhotoReplacements } from '@/storage/photo-files'
import { readRecords } from '@/storage/records'
import { listSnapshotUris, setSnapshotsAside } from '@/storage/snapshots'
import { createSerialQueue, ignoreError } from '@/utils/async'

import type { AppContext, AppState } from './app-context'
import { startDeletion } from './deletions'

/** Loads the stored state. When it rejects, no record has been written and nothing deleted. */
export async function loadAppContext(services: Services): Promise<AppContext> {
  const [{ records, unreadableKeys }, fonts] = await Promise.all([
    readRecords(services.records),
    services.fonts.loadFonts(),
  ])
  // Deleting the last cat removes the snapshots before its marker, so any that remain are of lost
  // records.
  const isDeletingCat = records.pendingDeletions.some(({ catIds }) => catIds.length > 0)
  if (records.cats.length === 0 && !isDeletingCat) {
    await setSnapshotsAside(services.files)
  }
  await finishPhotoReplacements(services.files).catch(ignoreError)
  const context: AppContext = {
    services,
    fonts,
    store: createStore<AppState>(() => ({
      library: mergeRecords(EMPTY_LIBRARY, records),
      settings: records.settings ?? DEFAULT_SETTINGS,
      entitlement: records.entitlement,
      unreadableKeys,
      hasRecoverySnapshot: listSnapshotUris(services.files, 'recovery').length > 0,
      orphanPhotoIds: [],
    })),
    renditions: createRenditionCache(services),
    writeQueue: createSerialQueue(),
    unfinishedDeletions: [],
  }
  // This comes first, because finishing a deletion writes temporary files.
  await deleteExpiredCacheFiles(services).catch(ignoreError)
  for (const deletion of records.pendingDeletions) startDeletion(context, deletion)
  return context
}
