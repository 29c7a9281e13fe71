import { readFileSync } from 'node:fs'

import { listBundleSources } from './bundle-sources.mjs'
import { checkBundleContents } from './check-bundle-contents.mjs'
import { createNoticesJson, NOTICES_PATH } from './license-notices.mjs'

function checkBundle({ platform, sourcePaths }) {
  console.log(`${platform} bundle: ${sourcePaths.length} modules`)
  return checkBundleContents(sourcePaths).map(violation => `${platform} bundle ${violation}`)
}

function checkLicenseNotices(bundles) {
  return readFileSync(NOTICES_PATH, 'utf8') === createNoticesJson(bundles)
    ? []
    : [`license notices differ from the bundles; run \`npm run licenses\`: path=${NOTICES_PATH}`]
}

/** Exports the release bundles, and returns one message per violation. */
export function checkBundles() {
  const bundles = listBundleSources()
  return [...bundles.flatMap(checkBundle), ...checkLicenseNotices(bundles)]
}
