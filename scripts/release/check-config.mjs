import configPlugins from 'expo/config-plugins.js'
import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { runAndroidAutolinking, runExpo } from './run-expo.mjs'

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // Declared by expo-image.
  'android.permission.CAMERA',
  'android.permission.INTERNET', // A development build loads its bundle from a server.
  'android.permission.MODIFY_AUDIO_SETTINGS', // Declared by expo-audio.
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED', // Restores the reminders after a restart.
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE', // Saves to the gallery on Android 12 and older.
  'com.android.vending.BILLING',
]

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription', // expo-dev-client removes it from a release build.
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
]

const EXPECTED_ANDROID_SERVICES = [
  'com.google.android.gms.metadata.ModuleDependencies', // Disabled; requests the photo picker.
]
const EXPECTED_IOS_ENTITLEMENTS = []
const EXPECTED_IOS_BACKGROUND_MODES = []

function listServiceAttributes({ manifest }) {
  const services = manifest.application?.[0]?.service ?? []
  return services.map(element => element.$)
}

function listPermissionAttributes({ manifest }) {
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap(elementName => manifest[elementName] ?? [])
    .map(element => element.$)
}

/** Reads the manifests that Gradle merges from the linked libraries into a release build. */
function readLibraryManifests() {
  const expoProjects = runAndroidAutolinking('resolve').modules.flatMap(({ projects }) => projects)
  const reactNativeProjects = Object.values(
    runAndroidAutolinking('react-native-config').dependencies
  ).flatMap(dependency => dependency.platforms.android ?? [])
  const manifestPaths = [...expoProjects, ...reactNativeProjects]
    .flatMap(({ sourceDir }) =>
      ['main', 'release'].map(sourceSet => join(sourceDir, 'src', sourceSet, 'AndroidManifest.xml'))
    )
    .filter(existsSync)
  return Promise.all(manifestPaths.map(path => configPlugins.XML.readXMLAsync({ path })))
}

/** Lists the names that remain once the app's `tools:node="remove"` entries are applied. */
function listMergedNames(manifests, listAttributes) {
  const elements = manifests.flatMap(listAttributes)
  const removedNames = elements
    .filter(attributes => attributes['tools:node'] === 'remove')
    .map(attributes => attributes['android:name'])
  // A library's manifest can name a class relative to its package.
  const isRemoved = name =>
    removedNames.some(removed => (name.startsWith('.') ? removed.endsWith(name) : removed === name))
  const names = new Set(elements.map(attributes => attributes['android:name']))
  return [...names].filter(name => !isRemoved(name))
}

/** Runs the config plugins without writing files. */
export async function readGeneratedConfig() {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))
  const { android, ios } = config._internal.modResults
  const manifests = [android.manifest, ...(await readLibraryManifests())]
  return {
    androidPermissions: listMergedNames(manifests, listPermissionAttributes),
    androidServices: listMergedNames(manifests, listServiceAttributes),
    entitlements: ios.entitlements,
    infoPlist: ios.infoPlist,
  }
}

function compareNames(description, actualNames, expectedNames) {
  const unexpectedNames = actualNames.filter(name => !expectedNames.includes(name))
  const missingNames = expectedNames.filter(name => !actualNames.includes(name))
  return [
    ...unexpectedNames.map(name => `unexpected ${description}: name=${name}`),
    ...missingNames.map(name => `missing ${description}: name=${name}`),
  ]
}

/** Returns one message per violation in the result of `readGeneratedConfig`. */
export function checkConfig({ androidPermissions, androidServices, entitlements, infoPlist }) {
  const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))
  const backgroundModes = infoPlist.UIBackgroundModes ?? []
  const hasSceneManifest = infoPlist.UIApplicationSceneManifest?.UISceneConfigurations !== undefined
  return [
    ...compareNames('Android permission', androidPermissions, EXPECTED_ANDROID_PERMISSIONS),
    ...compareNames('Android service', androidServices, EXPECTED_ANDROID_SERVICES),
    ...compareNames('iOS usage description', usageKeys, EXPECTED_IOS_USAGE_KEYS),
    ...compareNames('iOS entitlement', Object.keys(entitlements), EXPECTED_IOS_ENTITLEMENTS),
    ...compareNames('iOS background mode', backgroundModes, EXPECTED_IOS_BACKGROUND_MODES),
    ...(hasSceneManifest ? [] : ['missing iOS scene manifest: key=UIApplicationSceneManifest']),
  ]
}
