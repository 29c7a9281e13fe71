import { randomUUID } from 'expo-crypto'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { getLocales } from 'expo-localization'
import * as SplashScreen from 'expo-splash-screen'
import { AppState } from 'react-native'

import { createDevice } from '../device'

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }))
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}))
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ measurementSystem: null }]) }))
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}))

const logger = { logError: jest.fn() }

beforeEach(() => jest.clearAllMocks())

it('holds the splash screen on creation', () => {
  createDevice(logger)
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1)
  expect(SplashScreen.hide).not.toHaveBeenCalled()
})

it('hides the splash screen on request', () => {
  createDevice(logger).hideSplashScreen()
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1)
})

it('releases one keep-awake hold without the other', () => {
  randomUUID.mockReturnValueOnce('tag-1').mockReturnValueOnce('tag-2')
  const device = createDevice(logger)
  const releaseFirstHold = device.keepScreenAwake()
  device.keepScreenAwake()
  releaseFirstHold()
  expect(activateKeepAwakeAsync.mock.calls).toEqual([['tag-1'], ['tag-2']])
  expect(deactivateKeepAwake.mock.calls).toEqual([['tag-1']])
})

it.each([
  ['active', [[true]]],
  ['background', [[false]]],
  ['inactive', []],
])('reports the app state %s as %j', (state, expectedCalls) => {
  const listener = jest.fn()
  createDevice(logger).subscribeToForeground(listener)
  const [, emitChange] = AppState.addEventListener.mock.lastCall
  emitChange(state)
  expect(listener.mock.calls).toEqual(expectedCalls)
})

it('removes the app state listener on unsubscribe', () => {
  createDevice(logger).subscribeToForeground(jest.fn())()
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1)
})

it.each([
  ['us', true],
  ['uk', false],
  ['metric', false],
  [null, false],
])('reads the measurement system %s as isPoundRegion=%s', (measurementSystem, expectedValue) => {
  getLocales.mockReturnValueOnce([{ measurementSystem }])
  expect(createDevice(logger).isPoundRegion).toBe(expectedValue)
})
