import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { openSettings } from 'expo-linking'
import * as SplashScreen from 'expo-splash-screen'
import { AppState, Platform } from 'react-native'

import { ignoreError } from '@/utils/async'

import type { Device } from '../device'

function keepScreenAwake(): () => void {
  // Each hold has its own tag, so that releasing one leaves the others active.
  const tag = randomUUID()
  activateKeepAwakeAsync(tag).catch(ignoreError)
  return () => {
    deactivateKeepAwake(tag).catch(ignoreError)
  }
}

function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    // iOS reports 'inactive' while a system dialog covers the app, which is still visible.
    if (state === 'active' || state === 'background') listener(state === 'active')
  })
  return () => subscription.remove()
}

/** Holds the splash screen until `hideSplashScreen`, so call it before the first render. */
export function createDevice(): Device {
  SplashScreen.preventAutoHideAsync().catch(ignoreError)
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    hasSystemBackup: Platform.OS === 'ios',
    createUuid: randomUUID,
    openAppSettings: openSettings,
    hideSplashScreen: SplashScreen.hide,
    keepScreenAwake,
    subscribeToForeground,
  }
}
