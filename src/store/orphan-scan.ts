import { countPhotos, getCats, listRecordsOfType, type Library } from '@/domain/library'
import { createErrorLogger } from '@/services/logger'
import { listPhotoFileIds } from '@/storage/photo-files'

import type { AppContext } from './app-context'
import { listDeletedIds } from './deletions'
import { runTransaction } from './transactions'

const STARTUP_SCAN_DELAY_MS = 500
/** Listing more files than this is a visible pause, so that scan waits for the background. */
const MAX_STARTUP_SCAN_PHOTO_COUNT = 1000

function listPhotoIdsWithCat(library: Library): string[] {
  const catIds = new Set(getCats(library).map(cat => cat.id))
  return listRecordsOfType(library, 'photos')
    .filter(photo => catIds.has(photo.catId))
    .map(photo => photo.id)
}

/** Updates and returns `orphanPhotoIds`. Call it inside a transaction. */
export function scanOrphanPhotos(context: AppContext): readonly string[] {
  const { library } = context.store.getState()
  const knownIds = new Set([...listPhotoIdsWithCat(library), ...listDeletedIds(context, 'photos')])
  const orphanPhotoIds = listPhotoFileIds(context.services.files).filter(id => !knownIds.has(id))
  context.store.setState({ orphanPhotoIds })
  return orphanPhotoIds
}

/** Scans once, after the first screen has appeared. Returns the stop function. */
export function startOrphanScan(context: AppContext): () => void {
  const { library, unreadableKeys, repairedCounts } = context.store.getState()
  const isScanDue =
    unreadableKeys.length > 0 ||
    repairedCounts !== null ||
    countPhotos(library) <= MAX_STARTUP_SCAN_PHOTO_COUNT
  const timer = isScanDue ? setTimeout(runScan, STARTUP_SCAN_DELAY_MS) : undefined
  const unsubscribe = context.services.device.subscribeToForeground(isForeground => {
    if (!isForeground) runScan()
  })

  function stopScan(): void {
    clearTimeout(timer)
    unsubscribe()
  }

  function runScan(): void {
    stopScan()
    runTransaction(context, async () => scanOrphanPhotos(context)).catch(
      createErrorLogger(context.services.logger, 'scanOrphanPhotos')
    )
  }

  return stopScan
}
