import { createStore } from 'zustand/vanilla'

import { EMPTY_LIBRARY, mergeRecords } from '@/domain/library'
import { DEFAULT_SETTINGS } from '@/domain/schemas'
import { createRenditionCache } from '@/rendering/rendition-cache'
import type { Services } from '@/services'
import { deleteExpiredCacheFiles } from '@/storage/cache-files'
import { readRecords } from '@/storage/records'
import { createSerialQueue, ignoreError } from '@/utils/async'

import type { AppContext, AppState } from './app-context'
import { startDeletion } from './deletions'

/** Loads the stored state. When it rejects, nothing has been written. */
export async function loadAppContext(services: Services): Promise<AppContext> {
  const [{ records, unreadableKeys }, fonts] = await Promise.all([
    readRecords(services.records),
    services.fonts.loadFonts(),
  ])
  const context: AppContext = {
    services,
    fonts,
    store: createStore<AppState>(() => ({
      library: mergeRecords(EMPTY_LIBRARY, records),
      settings: records.settings ?? DEFAULT_SETTINGS,
      entitlement: records.entitlement,
      unreadableKeys,
    })),
    renditions: createRenditionCache(services),
    writeQueue: createSerialQueue(),
    unfinishedDeletions: [],
  }
  for (const deletion of records.pendingDeletions) startDeletion(context, deletion)
  await deleteExpiredCacheFiles(services).catch(ignoreError)
  return context
}
