import configPlugins from 'expo/config-plugins.js'
import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { runAndroidAutolinking, runExpo } from './run-expo.mjs'

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // Declared by expo-image.
  'android.permission.CAMERA',
  'android.permission.INTERNET', // A development build loads its bundle from a server.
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

async function listAndroidPermissions(appManifest) {
  const blockedNames = listPermissionAttributes(appManifest)
    .filter(attributes => attributes['tools:node'] === 'remove')
    .map(attributes => attributes['android:name'])
  const declaredNames = [appManifest, ...(await readLibraryManifests())]
    .flatMap(listPermissionAttributes)
    .map(attributes => attributes['android:name'])
  return [...new Set(declaredNames)].filter(name => !blockedNames.includes(name))
}

function compareNames(description, actualNames, expectedNames) {
  console.log(`${description}s: ${actualNames.join(', ')}`)
  const unexpectedNames = actualNames.filter(name => !expectedNames.includes(name))
  const missingNames = expectedNames.filter(name => !actualNames.includes(name))
  return [
    ...unexpectedNames.map(name => `unexpected ${description}: name=${name}`),
    ...missingNames.map(name => `missing ${description}: name=${name}`),
  ]
}

/** Runs the config plugins without writing files, and resolves with one message per violation. */
export async function checkPermissions() {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))
  const { android, ios } = config._internal.modResults
  const androidPermissions = await listAndroidPermissions(android.manifest)
  const iosUsageKeys = Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription'))
  return [
    ...compareNames('Android permission', androidPermissions, EXPECTED_ANDROID_PERMISSIONS),
    ...compareNames('iOS usage description', iosUsageKeys, EXPECTED_IOS_USAGE_KEYS),
  ]
}
