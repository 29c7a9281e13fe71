import { useEffect, useState } from 'react'

import type { Services } from '@/services'
import type { AppContext } from '@/store/app-context'
import { loadAppContext } from '@/store/hydration'
import { startPurchaseReconciliation } from '@/store/purchase-actions'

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
    return startup.status === 'ready' ? startPurchaseReconciliation(startup.context) : undefined
  }, [services, startup])

  return startup
}
