import { createManifest } from '@/domain/backup-manifest'
import { countRecords, listRecords } from '@/domain/library'
import { createErrorLogger } from '@/services/logger'
import { deleteSnapshots, writeSnapshot } from '@/storage/snapshots'
import { yieldToEventLoop } from '@/utils/async'

import { getCurrentTimestamp, type AppContext } from './app-context'
import { runTransaction } from './transactions'

const RETAINED_SNAPSHOT_COUNT = 2
/** A run of edits shares one snapshot, which is written this long after the last of them. */
const IDLE_REFRESH_DELAY_MS = 5000

/**
 * Writes the state as the newest snapshot, in place of the older of the two. Start-up has merged
 * into the state whatever only a snapshot had. Call it inside a transaction.
 */
export async function refreshSnapshot(
  context: AppContext,
  waitBetweenChunks?: () => Promise<void>
): Promise<void> {
  const { services, store } = context
  const { library, settings } = store.getState()
  if (countRecords(library) === 0) return deleteSnapshots(services.files, 0)
  const manifest = createManifest(listRecords(library), settings, getCurrentTimestamp(context))
  await writeSnapshot(services, manifest, waitBetweenChunks)
  await deleteSnapshots(services.files, RETAINED_SNAPSHOT_COUNT)
}

/** Leaves one snapshot of the state and no earlier one, or rejects. Call it inside a transaction. */
export async function replaceSnapshots(context: AppContext): Promise<void> {
  const { files, logger } = context.services
  // The screen shows the change before the snapshot's first chunk is serialized.
  await yieldToEventLoop()
  await refreshSnapshot(context, yieldToEventLoop).catch(async (error: unknown) => {
    logger.logError('replaceSnapshots', error)
    // On a full disk, deleting the older snapshot frees space. The newer one is kept.
    await deleteSnapshots(files, 1)
    await refreshSnapshot(context, yieldToEventLoop)
  })
  await deleteSnapshots(files, 1)
}

/** Refreshes the snapshot after changes, when idle or in the background. Returns the stop function. */
export function startSnapshotRefresh(context: AppContext): () => void {
  const { services, store } = context
  let idleTimer: ReturnType<typeof setTimeout> | undefined
  let isOutdated = true

  function queueRefresh(waitBetweenChunks?: () => Promise<void>): void {
    clearTimeout(idleTimer)
    runTransaction(context, async () => {
      if (!isOutdated) return
      await refreshSnapshot(context, waitBetweenChunks)
      isOutdated = false
    }).catch(createErrorLogger(services.logger, 'refreshSnapshot'))
  }

  const unsubscribeFromState = store.subscribe((state, previous) => {
    if (state.library === previous.library && state.settings === previous.settings) return
    isOutdated = true
    clearTimeout(idleTimer)
    idleTimer = setTimeout(() => queueRefresh(yieldToEventLoop), IDLE_REFRESH_DELAY_MS)
  })
  const unsubscribeFromForeground = services.device.subscribeToForeground(isForeground => {
    // Android suspends timers in the background, so this write does not yield.
    if (!isForeground) queueRefresh()
  })
  return () => {
    clearTimeout(idleTimer)
    unsubscribeFromState()
    unsubscribeFromForeground()
  }
}
