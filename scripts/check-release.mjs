import { checkBundles } from './release/check-bundles.mjs'
import { checkConfig, readGeneratedConfig } from './release/check-config.mjs'
import { checkPatches, readPatchConfig } from './release/check-patches.mjs'
import { checkSkiaCalls } from './release/check-skia-calls.mjs'
import { checkWorklets } from './release/check-worklets.mjs'
import { loadSources } from './release/sources.mjs'

const sources = loadSources(['index.ts'])
const violations = [
  ...checkConfig(await readGeneratedConfig()),
  ...checkPatches(readPatchConfig()),
  ...checkWorklets(sources),
  ...checkSkiaCalls(sources),
  ...checkBundles(),
]

if (violations.length > 0) {
  console.error(violations.join('\n'))
  process.exitCode = 1
} else {
  console.log('Release check passed.')
}
