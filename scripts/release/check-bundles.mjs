import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { runExpo } from './run-expo.mjs'

const PLATFORMS = ['ios', 'android']
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|testing|e2e|bench)\/|^\/src\/.*__tests__\//
/** Also proves that source paths have the form that `FORBIDDEN_SOURCE_PATTERN` expects. */
const REQUIRED_SOURCES = ['/index.ts', '/src/App.tsx', '/src/services/native/billing.ts']

function exportBundles(outputDirectory) {
  const platformArguments = PLATFORMS.flatMap(platform => ['--platform', platform])
  // The Hermes compiler is not published for Linux on Arm.
  const bytecodeArguments = process.arch === 'arm64' ? ['--no-bytecode'] : []
  runExpo([
    'export',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...platformArguments,
    ...bytecodeArguments,
  ])
}

function readSourcePaths(outputDirectory, platform) {
  const bundleDirectory = join(outputDirectory, '_expo', 'static', 'js', platform)
  return readdirSync(bundleDirectory)
    .filter(fileName => fileName.endsWith('.map'))
    .flatMap(fileName => JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources)
}

function checkBundle(outputDirectory, platform) {
  const sourcePaths = readSourcePaths(outputDirectory, platform)
  console.log(`${platform} bundle: ${sourcePaths.length} modules`)
  const forbiddenPaths = sourcePaths.filter(path => FORBIDDEN_SOURCE_PATTERN.test(path))
  const missingPaths = REQUIRED_SOURCES.filter(path => !sourcePaths.includes(path))
  return [
    ...forbiddenPaths.map(path => `${platform} bundle contains development code: path=${path}`),
    ...missingPaths.map(path => `${platform} bundle lacks a required module: path=${path}`),
  ]
}

/** Exports the release bundles to a temporary directory, and returns one message per violation. */
export function checkBundles() {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'purrlapse-release-'))
  try {
    exportBundles(outputDirectory)
    return PLATFORMS.flatMap(platform => checkBundle(outputDirectory, platform))
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true })
  }
}
