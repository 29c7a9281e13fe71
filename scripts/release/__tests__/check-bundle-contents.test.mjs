import assert from 'node:assert/strict'
import { test } from 'node:test'

import { checkBundleContents } from '../check-bundle-contents.mjs'

const RELEASE_PATHS = [
  '__prelude__',
  '/index.ts',
  '/src/App.tsx',
  '/src/services/native/billing.ts',
  '/assets/sounds/trill.wav',
  '/node_modules/zod/index.js',
]

test('accepts the sources of a release', () => {
  assert.deepEqual(checkBundleContents(RELEASE_PATHS), [])
})

for (const path of [
  '/dev/billing.fake.ts',
  '/src/store/__tests__/photos.test.ts',
  '/src/domain/sample-cats.json',
  '/assets/sample-cat.jpg',
]) {
  test(`reports ${path}`, () => {
    assert.deepEqual(checkBundleContents([...RELEASE_PATHS, path]), [
      `contains development code or data: path=${path}`,
    ])
  })
}

test('reports a package of the dev workspace', () => {
  assert.deepEqual(checkBundleContents([...RELEASE_PATHS, '/node_modules/mediabunny/index.js']), [
    'contains a development package: name=mediabunny',
  ])
})

test('reports a missing entry point', () => {
  assert.deepEqual(checkBundleContents(RELEASE_PATHS.filter(path => path !== '/index.ts')), [
    'lacks a required module: path=/index.ts',
  ])
})
