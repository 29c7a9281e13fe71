import * as ExpoHaptics from 'expo-haptics'

import { yieldToEventLoop } from '@/utils/async'

import { createHaptics } from '../haptics'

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
])('plays %s with %s and logs its failure', async (effect, functionName) => {
  ExpoHaptics[functionName].mockRejectedValue(new Error('haptics are unavailable'))
  const logger = { logError: jest.fn() }
  createHaptics(logger).play(effect)
  await yieldToEventLoop()
  expect(ExpoHaptics[functionName]).toHaveBeenCalledTimes(1)
  expect(logger.logError).toHaveBeenCalledWith('playHaptics', expect.any(Error))
})
