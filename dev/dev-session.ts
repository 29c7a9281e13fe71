import { createStore, type StoreApi } from 'zustand'

import type { Services } from '@/services'
import { yieldToEventLoop } from '@/utils/async'

import { FakeBilling } from './billing.fake'
import { injectFaults, NO_FAULTS, type Faults } from './faults'

interface DevViewState {
  isAppMounted: boolean
  isMenuOpen: boolean
}

/** The state that the dev menu and the end-to-end tests control. */
export interface DevSession {
  /** The services that `App` receives, with `faults` applied. */
  services: Services
  billing: FakeBilling
  faults: StoreApi<Faults>
  view: StoreApi<DevViewState>
  /** Unmounts `App`, runs `task` on services without faults, and mounts a new `App`. */
  restartApp<T>(task: (services: Services) => Promise<T>): Promise<T>
}

export function createDevSession(deviceServices: Omit<Services, 'billing'>): DevSession {
  const billing = new FakeBilling()
  const services = { ...deviceServices, billing }
  const faults = createStore(() => NO_FAULTS)
  const view = createStore<DevViewState>(() => ({ isAppMounted: true, isMenuOpen: false }))

  faults.subscribe(({ billingMode }) => {
    billing.mode = billingMode
  })

  return {
    services: injectFaults(services, faults),
    billing,
    faults,
    view,
    async restartApp(task) {
      view.setState({ isAppMounted: false })
      await yieldToEventLoop()
      try {
        return await task(services)
      } finally {
        view.setState({ isAppMounted: true })
      }
    },
  }
}

/** Deletes every record and every file in the document directory. */
export async function clearLibrary({ files, records }: Services): Promise<void> {
  await records.remove((await records.readAll()).map(([key]) => key))
  for (const { name, isDirectory } of files.listDirectory(files.documentDirectoryUri)) {
    const uri = files.documentDirectoryUri + encodeURIComponent(name)
    await (isDirectory ? files.deleteDirectory(`${uri}/`) : files.deleteFile(uri))
  }
}
