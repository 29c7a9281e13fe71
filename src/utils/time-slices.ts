import type { Steps } from '@/domain/steps'

import { throwIfCancelled, yieldToEventLoop } from './async'

/** A slice ends with the step that passes this time, which keeps the slice under 40 ms. */
const SLICE_DURATION_MS = 20

/** Runs `steps` on the JavaScript thread, and lets touches and rendering run between slices. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  signal: AbortSignal
): Promise<Result> {
  for (;;) {
    await yieldToEventLoop()
    throwIfCancelled(signal)
    const deadline = performance.now() + SLICE_DURATION_MS
    do {
      const step = steps.next()
      if (step.done) return step.value
    } while (performance.now() < deadline)
  }
}

/**
 * Returns a function for a loop of short asynchronous steps, which yields to the event loop once
 * per slice. A phone fires timers with the next frame, so a yield per step costs up to 16 ms each.
 */
export function createThrottledYield(): () => Promise<void> {
  let deadline = performance.now() + SLICE_DURATION_MS
  return async () => {
    if (performance.now() < deadline) return
    await yieldToEventLoop()
    deadline = performance.now() + SLICE_DURATION_MS
  }
}
