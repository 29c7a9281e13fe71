import { Platform } from 'react-native'

import { createDeviceServices } from '../device-services'

jest.mock('@react-native-async-storage/async-storage', () => ({}))
jest.mock('expo-audio', () => ({}))
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }))
jest.mock('expo-media-library', () => {
  throw new Error('device-services imported expo-media-library, which throws in Expo Go')
})
jest.mock('expo-iap', () => {
  throw new Error('device-services imported expo-iap, which Expo Go lacks')
})

function createServicesOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform)
  return createDeviceServices()
}

it('selects the iOS variants', () => {
  expect(createServicesOn('ios')).toMatchObject({
    datePicker: { isInline: true },
    device: { hasSystemBackup: true },
    directoryPicker: null,
  })
})

it('selects the Android variants', () => {
  expect(createServicesOn('android')).toMatchObject({
    datePicker: { isInline: false },
    device: { hasSystemBackup: false },
    directoryPicker: { pickDirectory: expect.any(Function) },
  })
})
