import assert from 'node:assert/strict'
import { test } from 'node:test'

import { checkSkiaCalls } from '../check-skia-calls.mjs'
import { checkWorklets } from '../check-worklets.mjs'
import { loadSources } from '../sources.mjs'

const sources = loadSources(
  ['worklets.ts', 'skia-calls.ts'].map(name => `scripts/release/__tests__/fixtures/${name}`)
)
const removeLocation = message => message.replace(/ location=.*/, '')
const workletMessages = checkWorklets(sources).map(removeLocation)
const skiaMessages = checkSkiaCalls(sources).map(removeLocation)

const PLANTED_WORKLET_FAULTS = {
  'an imported function': 'calls a function that is not a worklet: name=importedFunction',
  'a callback passed by name': 'calls a function that is not a worklet: name=mapCallback',
  'a callback prop': 'calls a function that is not a worklet: name=onDrag',
  'a state setter': 'calls a function that is not a worklet: name=setCount',
  'a default parameter': 'uses a name that it does not capture: name=DEFAULT_STEP',
  'a worklet defined later': 'captures a name before its definition: name=laterWorklet',
}

for (const [description, message] of Object.entries(PLANTED_WORKLET_FAULTS)) {
  test(`the worklet check fails on ${description}`, () => {
    assert.ok(workletMessages.includes(`worklet ${message}`), workletMessages.join('\n'))
  })
}

test('the worklet check accepts worklets, scheduled calls and runOnJS(true) handlers', () => {
  assert.equal(workletMessages.length, Object.keys(PLANTED_WORKLET_FAULTS).length)
})

test('the Skia check fails on the methods that C++ lacks, and on no others', () => {
  assert.deepEqual(
    skiaMessages.filter(message => message.includes('lacks')),
    [
      'native Skia lacks a method: name=SkParagraphBuilder.dispose',
      'native Skia lacks a method: name=SkFont.setEmbeddedBitmaps',
    ]
  )
})

test('the Skia check fails on the arguments that can be undefined, and on no others', () => {
  assert.deepEqual(
    skiaMessages.filter(message => message.includes('undefined')),
    [
      'native Skia can receive undefined: name=paint',
      'native Skia can receive undefined: name=maxLines',
    ]
  )
})
