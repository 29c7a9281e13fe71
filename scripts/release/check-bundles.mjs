import { readFileSync } from 'node:fs'

import { listBundleSources } from './bundle-sources.mjs'
import { createNoticesJson, NOTICES_PATH } from './license-notices.mjs'

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|testing|e2e|bench)\/|^\/src\/.*__tests__\//
/** Also proves that source paths have the form that `FORBIDDEN_SOURCE_PATTERN` expects. */
const REQUIRED_SOURCES = ['/index.ts', '/src/App.tsx', '/src/services/native/billing.ts']

function checkBundle({ platform, sourcePaths }) {
  console.log(`${platform} bundle: ${sourcePaths.length} modules`)
  const forbiddenPaths = sourcePaths.filter(path => FORBIDDEN_SOURCE_PATTERN.test(path))
  const missingPaths = REQUIRED_SOURCES.filter(path => !sourcePaths.includes(path))
  return [
    ...forbiddenPaths.map(path => `${platform} bundle contains development code: path=${path}`),
    ...missingPaths.map(path => `${platform} bundle lacks a required module: path=${path}`),
  ]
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
