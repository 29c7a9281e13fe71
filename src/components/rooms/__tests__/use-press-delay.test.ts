import { renderHook } from '@testing-library/react-native'

import { DOUBLE_TAP_DELAY_MS, usePressDelay } from '../use-press-delay'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test.each([
  [undefined, 0, 1],
  ['saved', DOUBLE_TAP_DELAY_MS - 1, 0],
  ['saved', DOUBLE_TAP_DELAY_MS, 1],
])('with the trigger %s, a press after %d ms makes %d calls', (trigger, delayMs, callCount) => {
  const onPress = jest.fn()
  const { result } = renderHook(() => usePressDelay(trigger, onPress))
  jest.advanceTimersByTime(delayMs)

  result.current()

  expect(onPress).toHaveBeenCalledTimes(callCount)
})
