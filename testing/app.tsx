import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'

import { App } from '@/App'
import { waitMilliseconds } from '@/utils/async'

/** Renders the whole app with its real navigator, and resolves once start-up has finished. */
export async function renderApp(services) {
  // The app runs on real timers, so its updates also arrive between `act` calls.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  services.device.isSplashScreenVisible = true
  render(<App services={services} />)
  await waitFor(() => expect(services.device.isSplashScreenVisible).toBe(false))
  await flushAsyncWork()
}

export async function restartApp(services) {
  screen.unmount()
  services.disk.restart()
  await renderApp(services)
}

/** Lets promises, and timers of up to `durationMs`, run. */
export function flushAsyncWork(durationMs = 0) {
  return act(() => waitMilliseconds(durationMs))
}

/** Presses the control with this accessible name, waiting until it appears and is enabled. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }))
  await flushAsyncWork()
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

/** Enters `YYYY-MM-DD` or `YYYY-MM-DDTHH:MM` in the open date picker. */
export async function pickDate(text) {
  fireEvent.changeText(await screen.findByTestId('date-picker'), text)
}

/** Performs a screen reader's `increment` or `decrement` on a slider thumb. */
export async function adjustSlider(label, actionName, stepCount = 1) {
  for (let step = 0; step < stepCount; step++) {
    const thumb = await screen.findByRole('adjustable', { name: label })
    fireEvent(thumb, 'accessibilityAction', { nativeEvent: { actionName } })
    await flushAsyncWork()
  }
}

/** A failed `toBeNull` prints the element's whole fiber, which blocks each poll for seconds. */
export async function waitUntilSheetCloses() {
  await waitFor(() =>
    expect(
      screen.queryByLabelText('Dismiss', { includeHiddenElements: true })
    ).not.toBeOnTheScreen()
  )
  await flushAsyncWork(100)
}

/** Opens a cat's timeline from the cat list. */
export async function openCat(name = 'Miso') {
  await pressControl(new RegExp(`^${name},`))
  await screen.findByRole('tab', { name: 'Timeline' })
}
