import assert from 'node:assert/strict'
import { test } from 'node:test'

import { checkPatches, readPatchConfig } from '../check-patches.mjs'

test('accepts the patches of the project', () => {
  assert.deepEqual(checkPatches(readPatchConfig()), [])
})

test('reports a patch that a prebuilt library would replace', () => {
  const patches = ['+++ b/node_modules/expo-sharing/android/src/main/SharingModule.kt']

  assert.deepEqual(checkPatches({ patches, buildFromSource: [] }), [
    'patched package is missing from buildFromSource: name=expo-sharing',
  ])
})
