import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { PROJECT_DIRECTORY } from './run-expo.mjs'

const APP_CODE_PATTERN = /^\/index\.ts$|^\/src\/(?!(.*\/)?__tests__\/).*\.tsx?$/
/** Every bundled file of the project that is not code, so that no sample data goes unnoticed. */
const EXPECTED_DATA_PATTERNS = [
  /^\/assets\/(license-notices\.json|mascot\.png)$/,
  /^\/assets\/sounds\/\w+\.wav$/,
  /^\/src\/domain\/eye-detection\/model\.json$/,
]
/** Also proves that source paths have the form that the patterns expect. */
const REQUIRED_PATHS = ['/index.ts', '/src/App.tsx', '/src/services/native/billing.ts']
const PACKAGE_NAME_PATTERN = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)\//

function listDevelopmentPackageNames() {
  const [app, devWorkspace] = ['package.json', 'dev/package.json'].map(path =>
    JSON.parse(readFileSync(join(PROJECT_DIRECTORY, path), 'utf8'))
  )
  return Object.keys({
    ...app.devDependencies,
    ...devWorkspace.dependencies,
    ...devWorkspace.devDependencies,
  })
}

/** Metro's own modules have no leading slash. */
function isUnexpectedProjectFile(path) {
  if (!path.startsWith('/') || PACKAGE_NAME_PATTERN.test(path)) return false
  return ![APP_CODE_PATTERN, ...EXPECTED_DATA_PATTERNS].some(pattern => pattern.test(path))
}

/** Returns one message per violation among the `sourcePaths` of a bundle's source map. */
export function checkBundleContents(sourcePaths) {
  const packageNames = new Set(sourcePaths.map(path => PACKAGE_NAME_PATTERN.exec(path)?.[1]))
  const unexpectedPaths = sourcePaths.filter(isUnexpectedProjectFile)
  const developmentNames = listDevelopmentPackageNames().filter(name => packageNames.has(name))
  const missingPaths = REQUIRED_PATHS.filter(path => !sourcePaths.includes(path))
  return [
    ...unexpectedPaths.map(path => `contains development code or data: path=${path}`),
    ...developmentNames.map(name => `contains a development package: name=${name}`),
    ...missingPaths.map(path => `lacks a required module: path=${path}`),
  ]
}
