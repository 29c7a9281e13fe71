import { CancellationError } from '@/domain/errors'

import { createThrottledYield, runInSlices } from '../time-slices'

const STEP_DURATION_MS = 15

let nowMs

beforeEach(() => {
  nowMs = 0
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs)
})

afterEach(() => jest.restoreAllMocks())

function* runSteps(stepCount, onStep) {
  for (let index = 0; index < stepCount; index++) {
    nowMs += STEP_DURATION_MS
    onStep()
    yield
  }
  return 'result'
}

test('resolves with the result of the last step', async () => {
  expect(await runInSlices(runSteps(9, jest.fn()), new AbortController().signal)).toBe('result')
})

test('lets a timer run within 40 ms of any step', async () => {
  const delays = []
  function measureTimerDelay() {
    const stepStartMs = nowMs - STEP_DURATION_MS
    setTimeout(() => delays.push(nowMs - stepStartMs), 0)
  }

  await runInSlices(runSteps(10, measureTimerDelay), new AbortController().signal)

  expect(delays).toHaveLength(10)
  expect(Math.max(...delays)).toBeLessThanOrEqual(40)
})

test('rejects at the end of the slice in which it is cancelled', async () => {
  const controller = new AbortController()
  const steps = runSteps(Infinity, () => controller.abort())

  await expect(runInSlices(steps, controller.signal)).rejects.toThrow(CancellationError)
})

describe('createThrottledYield', () => {
  /** Returns the time of each yield in a loop of `stepCount` steps. */
  async function listYieldTimes(stepCount) {
    const yieldTimes = []
    jest.spyOn(globalThis, 'setTimeout').mockImplementation(callback => {
      yieldTimes.push(nowMs)
      callback()
    })
    const yieldIfDue = createThrottledYield()
    for (let index = 0; index < stepCount; index++) {
      nowMs += STEP_DURATION_MS
      await yieldIfDue()
    }
    return yieldTimes
  }

  it('does not yield within the first slice', async () => {
    expect(await listYieldTimes(1)).toEqual([])
  })

  it('yields once at the end of each slice', async () => {
    expect(await listYieldTimes(6)).toEqual([30, 60, 90])
  })
})
