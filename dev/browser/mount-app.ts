import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import type { Services } from '@/services'

import { clearLibrary, createDevSession, type DevSession } from '../dev-session'
import { DevApp } from '../DevApp'
import type { Faults } from '../faults'
import { createBrowserServices, type BrowserServices } from './browser-services'
import { startNamingDialogs } from './dialog-names'
import { seedLibrary, type LibrarySeed, type SeedResult } from './seed-library'
import { loadSampleLibrary } from '../sample/sample-library'

/** What the phone frame and the end-to-end tests reach through `window.purrlapse`. */
export interface BrowserSession extends DevSession {
  /** The stand-ins themselves, without faults. */
  standIns: BrowserServices
  clearLibrary(): Promise<void>
  loadSampleLibrary(): Promise<void>
  /** `imagesBase64` holds the JPEGs to use in rotation. When it is empty, a kitten is drawn. */
  seedLibrary(seed: LibrarySeed, imagesBase64: string[]): Promise<SeedResult>
}

declare global {
  interface Window {
    purrlapse?: BrowserSession
  }
}

const FAULTS_KEY = 'faults'

export async function mountApp(): Promise<void> {
  const standIns = await createBrowserServices()
  const session = createDevSession(standIns)

  // Faults survive a reload, so that they can apply to start-up.
  session.faults.setState(JSON.parse(sessionStorage.getItem(FAULTS_KEY) ?? '{}') as Partial<Faults>)
  session.faults.subscribe(faults => sessionStorage.setItem(FAULTS_KEY, JSON.stringify(faults)))

  document.documentElement.classList.toggle('framed', window.parent !== window)
  const hasMenuButton = !new URLSearchParams(window.location.search).has('hideMenuButton')
  startNamingDialogs()
  registerRootComponent(() => createElement(DevApp, { session, hasMenuButton }))

  function restartApp<T>(task: (services: Services) => Promise<T>): Promise<T> {
    standIns.device.isSplashScreenVisible = true
    return session.restartApp(task)
  }

  window.purrlapse = {
    ...session,
    standIns,
    clearLibrary: () => restartApp(clearLibrary),
    loadSampleLibrary: () => restartApp(loadSampleLibrary),
    seedLibrary: (seed, imagesBase64) =>
      restartApp(() => seedLibrary(standIns, seed, imagesBase64)),
  }
}
