import { countPhotos, getCatPhotos } from '@/domain/library'
import { listPhotoFileIds } from '@/storage/photo-files'
import { ignoreError } from '@/utils/async'

import type { AppContext } from './app-context'
import { runTransaction } from './transactions'

const STARTUP_SCAN_DELAY_MS = 500
/** Listing more files than this is a visible pause, so that scan waits for the background. */
const MAX_STARTUP_SCAN_PHOTO_COUNT = 1000

/** Updates and returns `orphanPhotoIds`. Call it inside a transaction. */
export function scanOrphanPhotos(context: AppContext): readonly string[] {
  const { library } = context.store.getState()
  const knownIds = new Set([
    ...library.cats.flatMap(cat => getCatPhotos(library, cat.id).map(photo => photo.id)),
    ...context.unfinishedDeletions.flatMap(({ deletion }) => deletion.photoIds),
  ])
  const orphanPhotoIds = listPhotoFileIds(context.services.files).filter(id => !knownIds.has(id))
  context.store.setState({ orphanPhotoIds })
  return orphanPhotoIds
}

/** Scans once, after the first screen has appeared. Returns the stop function. */
export function startOrphanScan(context: AppContext): () => void {
  const { library, unreadableKeys } = context.store.getState()
  const isScanDue =
    unreadableKeys.length > 0 ||
    Object.keys(library.photosByCatId).some(id => !library.cats.some(cat => cat.id === id)) ||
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
    runTransaction(context, async () => scanOrphanPhotos(context)).catch(ignoreError)
  }

  return stopScan
}
