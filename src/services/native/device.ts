import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { openSettings } from 'expo-linking'
import { getLocales } from 'expo-localization'
import * as SplashScreen from 'expo-splash-screen'
import { AppState, Platform } from 'react-native'

import type { Device } from '../device'
import { createErrorLogger, type Logger } from '../logger'

function keepScreenAwake(logger: Logger): () => void {
  // Each hold has its own tag, so that releasing one leaves the others active.
  const tag = randomUUID()
  activateKeepAwakeAsync(tag).catch(createErrorLogger(logger, 'activateKeepAwake'))
  return () => {
    deactivateKeepAwake(tag).catch(createErrorLogger(logger, 'deactivateKeepAwake'))
  }
}

function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    // iOS reports 'inactive' while a system dialog covers the app, which is still visible.
    if (state === 'active' || state === 'background') listener(state === 'active')
  })
  return () => subscription.remove()
}

function getSystemVersion(): string {
  if (Platform.OS !== 'android') return `${Platform.OS} ${Platform.Version}`
  const { Release, Manufacturer, Model } = Platform.constants
  return `android ${Release} (${Manufacturer} ${Model})`
}

/** Holds the splash screen until `hideSplashScreen`, so call it before the first render. */
export function createDevice(logger: Logger): Device {
  SplashScreen.preventAutoHideAsync().catch(createErrorLogger(logger, 'holdSplashScreen'))
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    systemVersion: getSystemVersion(),
    hasSystemBackup: Platform.OS === 'ios',
    isPoundRegion: getLocales()[0].measurementSystem === 'us',
    createUuid: randomUUID,
    openAppSettings: openSettings,
    hideSplashScreen: SplashScreen.hide,
    keepScreenAwake: () => keepScreenAwake(logger),
    subscribeToForeground,
  }
}
