import { registerRootComponent } from 'expo'

import { PhoneFrame } from './PhoneFrame'

/** Defined by `public/canvaskit.js`. */
declare const CanvasKitInit: () => Promise<unknown>

const MAX_PHONE_WINDOW_WIDTH = 600

/** Shows the app, or in a wide window a phone frame that loads this page again. */
export async function startInBrowser(): Promise<void> {
  if (window.innerWidth > MAX_PHONE_WINDOW_WIDTH) {
    registerRootComponent(PhoneFrame)
    return
  }
  // Skia reads this global when it is imported, so the app is imported afterwards.
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() })
  const { mountApp } = await import('./mount-app')
  await mountApp()
}
