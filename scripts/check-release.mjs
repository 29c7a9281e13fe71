import { checkBundles } from './release/check-bundles.mjs'
import { checkPermissions } from './release/check-permissions.mjs'

const violations = [...(await checkPermissions()), ...checkBundles()]

if (violations.length > 0) {
  console.error(violations.join('\n'))
  process.exitCode = 1
} else {
  console.log('Release check passed.')
}
