import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

const APPLICATION_ID = 'app.purrlapse'
/** Each store upload needs a higher value. */
const BUILD_NUMBER = 3

const LIGHT_BACKGROUND_COLOR = '#FFF9F0'
const DARK_BACKGROUND_COLOR = '#0D1117'
const ICON_BACKGROUND_COLOR = '#FF715B'

const CAMERA_USAGE = 'Purrlapse uses the camera to take photos of your cat.'
const SAVE_PHOTOS_USAGE = 'Purrlapse adds the photos and videos that you choose to your library.'
/** Never requested, but the App Store requires the text of any app that links the Photos API. */
const READ_PHOTOS_USAGE = 'Purrlapse opens only the photos that you choose to import.'

/** From ShortcutBadger, which expo-notifications links. The app sets no badge. */
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

const config: ExpoConfig = {
  name: 'Purrlapse',
  slug: 'purrlapse',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    // By default the device backup includes the photos but not their records.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // Auto Backup stops at 25 MB, after which it would restore an outdated library.
    allowBackup: false,
    softwareKeyboardLayoutMode: 'resize',
    // The project template and library manifests declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      ...LAUNCHER_BADGE_PERMISSIONS,
    ],
  },
  plugins: [
    // iOS 27 stops an app that has no scene manifest at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    // `cameraPermission: false` would block the camera for the whole app.
    ['expo-image-picker', { photosPermission: READ_PHOTOS_USAGE, microphonePermission: false }],
    [
      'expo-media-library',
      {
        photosPermission: READ_PHOTOS_USAGE,
        savePhotosPermission: SAVE_PHOTOS_USAGE,
        granularPermissions: [],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    'expo-iap',
    'expo-localization',
    './plugins/without-push-notifications',
    ['expo-notifications', { icon: './assets/monochrome-icon.png', color: ICON_BACKGROUND_COLOR }],
    ['./plugins/with-async-storage-size', { maxSizeMegabytes: 256 }],
  ],
}

export default config
