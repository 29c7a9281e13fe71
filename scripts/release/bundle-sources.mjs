import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { runExpo } from './run-expo.mjs'

const PLATFORMS = ['ios', 'android']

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

/** Exports the release bundles to a temporary directory, and lists each one's source paths. */
export function listBundleSources() {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'purrlapse-release-'))
  try {
    exportBundles(outputDirectory)
    return PLATFORMS.map(platform => ({
      platform,
      sourcePaths: readSourcePaths(outputDirectory, platform),
    }))
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true })
  }
}
