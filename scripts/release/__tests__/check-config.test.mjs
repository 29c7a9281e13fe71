import assert from 'node:assert/strict'
import { test } from 'node:test'

import { checkConfig, readGeneratedConfig } from '../check-config.mjs'

const generatedConfig = await readGeneratedConfig()

const PLANTED_FAULTS = {
  'missing iOS scene manifest: key=UIApplicationSceneManifest': config => {
    delete config.infoPlist.UIApplicationSceneManifest
  },
  'unexpected iOS entitlement: name=aps-environment': config => {
    config.entitlements['aps-environment'] = 'development'
  },
  'unexpected iOS background mode: name=audio': config => {
    config.infoPlist.UIBackgroundModes = ['audio']
  },
  'unexpected iOS usage description: name=NSMicrophoneUsageDescription': config => {
    config.infoPlist.NSMicrophoneUsageDescription = 'Planted'
  },
  'unexpected Android permission: name=android.permission.RECORD_AUDIO': config => {
    config.androidPermissions.push('android.permission.RECORD_AUDIO')
  },
  'unexpected Android service: name=PushService': config => {
    config.androidServices.push('PushService')
  },
}

test('accepts the generated config', () => {
  assert.deepEqual(checkConfig(generatedConfig), [])
})

for (const [expectedMessage, plantFault] of Object.entries(PLANTED_FAULTS)) {
  test(`reports ${expectedMessage}`, () => {
    const config = structuredClone(generatedConfig)
    plantFault(config)
    assert.deepEqual(checkConfig(config), [expectedMessage])
  })
}
