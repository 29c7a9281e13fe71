import { createStore } from 'zustand/vanilla'

import { UnreadableRecordsError } from '@/domain/errors'
import {
  countRecords,
  EMPTY_LIBRARY,
  listRecords,
  putRecords,
  removeRecords,
} from '@/domain/library'
import { groupByKey } from '@/domain/record-lists'
import { diffRecords, listChangedRecords } from '@/domain/record-merge'
import {
  countByType,
  listRecordKeys,
  selectWithDescendants,
  sumCounts,
  type RecordSet,
} from '@/domain/record-types'
import { DEFAULT_SETTINGS } from '@/domain/schemas'
import { createRenditionCache } from '@/rendering/rendition-cache'
import type { Services } from '@/services'
import { createErrorLogger } from '@/services/logger'
import { deleteExpiredCacheFiles } from '@/storage/cache-files'
import { finishPhotoReplacements } from '@/storage/photo-files'
import { getKeyPrefix, type ParsedRecords } from '@/storage/record-format'
import { readRecords } from '@/storage/records'
import { createSerialQueue, yieldToEventLoop } from '@/utils/async'

import type { AppContext, AppState, UnfinishedDeletion } from './app-context'
import { finishDeletions } from './deletions'
import { mergeSnapshots } from './repair'
import { refreshSnapshot } from './snapshot-actions'
import { commitChanges, runTransaction } from './transactions'

interface LoadedState {
  state: AppState
  unfinishedDeletions: UnfinishedDeletion[]
  /** The records that differ from those in storage, or null after a healthy launch. */
  repairedRecords: RecordSet | null
}

/** Returns the state that `records` give once the stored deletion markers are applied. */
function createState(stored: ParsedRecords, records: RecordSet): LoadedState {
  const { deletions, settings, entitlement } = stored.records
  const unfinishedDeletions = deletions.map(deletion => ({
    deletion,
    records: selectWithDescendants(records, deletion.keys),
  }))
  const state = {
    library: unfinishedDeletions
      .map(unfinished => unfinished.records)
      .reduce(removeRecords, putRecords(EMPTY_LIBRARY, records)),
    settings: settings ?? DEFAULT_SETTINGS,
    entitlement,
    unreadableKeys: stored.unreadableKeys,
    repairedCounts: null,
    orphanPhotoIds: [],
    notificationPermission: null,
  }
  return { state, unfinishedDeletions, repairedRecords: null }
}

/** Reads the snapshots only when storage is reset, unmigrated, damaged or short of records. */
async function loadState(services: Services): Promise<LoadedState> {
  const stored = await readRecords(services.records)
  for (const [keyPrefix, keys] of groupByKey(stored.unreadableKeys, getKeyPrefix)) {
    services.logger.logError('parseRecords', new UnreadableRecordsError(keyPrefix, keys.length))
  }
  const loaded = createState(stored, stored.records)
  const isHealthy =
    stored.isCurrentVersion &&
    stored.unreadableKeys.length === 0 &&
    countRecords(loaded.state.library) >= stored.records.recordCount
  if (isHealthy) return loaded

  const merged = await mergeSnapshots(services, stored.records)
  const { state, unfinishedDeletions } = createState(stored, merged.records)
  const difference = diffRecords(listRecords(loaded.state.library), listRecords(state.library))
  const repairedKeys = new Set(['settings', ...listRecordKeys(difference.added)])
  const repairedCounts = countByType(difference.added)
  return {
    state: {
      ...state,
      settings: merged.settings ?? DEFAULT_SETTINGS,
      unreadableKeys: stored.unreadableKeys.filter(key => !repairedKeys.has(key)),
      repairedCounts: sumCounts(repairedCounts) > 0 ? repairedCounts : null,
    },
    unfinishedDeletions,
    repairedRecords: listChangedRecords(difference),
  }
}

/** Stores a repair or a migration. After a failure, the next launch repeats it. */
async function storeRepair(context: AppContext, repairedRecords: RecordSet): Promise<void> {
  await commitChanges(context, { ...repairedRecords, settings: {} })
  await refreshSnapshot(context, yieldToEventLoop)
}

/** Loads the stored state. When it rejects, no record has been written and nothing deleted. */
export async function loadAppContext(services: Services): Promise<AppContext> {
  const { files, logger } = services
  const [{ state, unfinishedDeletions, repairedRecords }, fonts] = await Promise.all([
    loadState(services),
    services.fonts.loadFonts(),
  ])
  await finishPhotoReplacements(files).catch(createErrorLogger(logger, 'finishPhotoReplacements'))
  // This precedes the transactions below, which write temporary files.
  await deleteExpiredCacheFiles(services).catch(
    createErrorLogger(logger, 'deleteExpiredCacheFiles')
  )
  const context: AppContext = {
    services,
    fonts,
    store: createStore<AppState>(() => state),
    renditions: createRenditionCache(services),
    writeQueue: createSerialQueue(),
    detectionQueue: createSerialQueue(),
    unfinishedDeletions,
  }
  runTransaction(context, () => finishDeletions(context)).catch(
    createErrorLogger(logger, 'finishDeletions')
  )
  if (repairedRecords) {
    runTransaction(context, () => storeRepair(context, repairedRecords)).catch(
      createErrorLogger(logger, 'storeRepair')
    )
  }
  return context
}
