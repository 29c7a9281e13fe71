import * as ExpoHaptics from 'expo-haptics'

import { yieldToEventLoop } from '@/utils/async'

import { haptics } from '../haptics'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}))

it.each([
  ['selection', 'selectionAsync'],
  ['impact', 'impactAsync'],
  ['success', 'notificationAsync'],
])('plays %s with %s and leaves no rejection unhandled', async (effect, functionName) => {
  ExpoHaptics[functionName].mockRejectedValue(new Error('haptics are unavailable'))
  haptics.play(effect)
  await yieldToEventLoop()
  expect(ExpoHaptics[functionName]).toHaveBeenCalledTimes(1)
})
