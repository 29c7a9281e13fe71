import { useEffect, useState } from 'react'

import type { Services } from '@/services'
import type { AppContext } from '@/store/app-context'
import { startQueuedAlignment } from '@/store/auto-alignment-actions'
import { startOverduePurge } from '@/store/deleted-photo-actions'
import { loadAppContext } from '@/store/hydration'
import { startOrphanScan } from '@/store/orphan-scan'
import { startPurchaseReconciliation } from '@/store/purchase-actions'
import { startReminderSync } from '@/store/reminder-actions'
import { startSnapshotRefresh } from '@/store/snapshot-actions'

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; context: AppContext }
  | { status: 'failed'; error: unknown; retry: () => void }

/** Loads the stored state behind the splash screen, then starts the background work. */
export function useStartup(services: Services): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' })

  useEffect(() => {
    if (startup.status !== 'loading') return
    const retry = (): void => setStartup({ status: 'loading' })
    loadAppContext(services).then(
      context => setStartup({ status: 'ready', context }),
      (error: unknown) => setStartup({ status: 'failed', error, retry })
    )
  }, [services, startup])

  useEffect(() => {
    if (startup.status !== 'loading') services.device.hideSplashScreen()
    if (startup.status !== 'ready') return undefined
    const stopFunctions = [
      startPurchaseReconciliation(startup.context),
      startSnapshotRefresh(startup.context),
      startReminderSync(startup.context),
      startOrphanScan(startup.context),
      startOverduePurge(startup.context),
      startQueuedAlignment(startup.context),
    ]
    return () => stopFunctions.forEach(stop => stop())
  }, [services, startup])

  return startup
}
