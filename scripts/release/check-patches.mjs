import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { PROJECT_DIRECTORY } from './run-expo.mjs'

/** Captures the name of each package whose Android source a patch changes. */
const ANDROID_FILE_PATTERN = /^\+\+\+ b\/node_modules\/((?:@[^/]+\/)?[^/]+)\/android\//gm

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'))
}

function hasPrebuiltAndroidLibrary(packageName) {
  const configPath = join(PROJECT_DIRECTORY, 'node_modules', packageName, 'expo-module.config.json')
  return existsSync(configPath) && readJson(configPath).android?.publication !== undefined
}

export function readPatchConfig() {
  const patchDirectory = join(PROJECT_DIRECTORY, 'patches')
  const { expo } = readJson(join(PROJECT_DIRECTORY, 'package.json'))
  return {
    patches: readdirSync(patchDirectory).map(name =>
      readFileSync(join(patchDirectory, name), 'utf8')
    ),
    buildFromSource: expo.autolinking.android.buildFromSource,
  }
}

/** Gradle links an Expo module's prebuilt library, without its patch, unless told otherwise. */
export function checkPatches({ patches, buildFromSource }) {
  const packageNames = patches.flatMap(patch =>
    [...patch.matchAll(ANDROID_FILE_PATTERN)].map(match => match[1])
  )
  return [...new Set(packageNames)]
    .filter(name => hasPrebuiltAndroidLibrary(name) && !buildFromSource.includes(name))
    .map(name => `patched package is missing from buildFromSource: name=${name}`)
}
