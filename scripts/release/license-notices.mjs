import { scanDependencies } from '@callstack/licenses/node'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { PROJECT_DIRECTORY } from './run-expo.mjs'

export const NOTICES_PATH = join(PROJECT_DIRECTORY, 'assets', 'license-notices.json')

const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/
/** Their builds inline their dependencies, which the source maps therefore do not name. */
const PREBUNDLED_PACKAGE_NAMES = ['jszip', 'roughjs']
/** Shipped works whose license differs from that of the package that contains them. */
const EMBEDDED_WORKS = [
  { name: 'Caveat', license: 'OFL-1.1', path: '@expo-google-fonts/caveat/LICENSE_FONT' },
  { name: 'Inter', license: 'OFL-1.1', path: '@expo-google-fonts/inter/LICENSE_FONT' },
  { name: 'Skia', license: 'BSD-3-Clause', path: 'canvaskit-wasm/LICENSE' },
]

function readProjectFile(...segments) {
  return readFileSync(join(PROJECT_DIRECTORY, ...segments), 'utf8')
}

/** Returns the production dependencies of the package in `directory`, by `name@version`. */
function scanPackages(directory, includeTransitiveDependencies) {
  return scanDependencies(join(PROJECT_DIRECTORY, directory, 'package.json'), () => ({
    includeTransitiveDependencies,
    includeDevDependencies: false,
    includeOptionalDependencies: false,
  }))
}

/** The direct dependencies, and the transitive ones in the bundles, which omits build tools. */
function listShippedPackages(sourcePaths) {
  const productionPackages = scanPackages('.', true)
  const bundledDirectories = new Set(
    sourcePaths.flatMap(path => PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0] ?? [])
  )
  const bundledPackages = [...bundledDirectories].map(directory => {
    const { name, version } = JSON.parse(readProjectFile(directory, 'package.json'))
    const bundledPackage = productionPackages[`${name}@${version}`]
    if (!bundledPackage) throw new Error(`not a production dependency: directory=${directory}`)
    return bundledPackage
  })
  return [
    ...Object.values(scanPackages('.', false)),
    ...bundledPackages,
    ...PREBUNDLED_PACKAGE_NAMES.flatMap(name =>
      Object.values(scanPackages(join('node_modules', name), true))
    ),
  ]
}

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps on a narrow screen. */
function unwrapLines(text) {
  return text
    .replace(/^\/\/ ?|^[-=]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .join('\n\n')
}

/** The scanner reads only `LICENSE` and `LICENSE.md`; this also finds names such as `LICENSE.txt`. */
function readLicenseFile(packageName) {
  const fileName = readdirSync(join(PROJECT_DIRECTORY, 'node_modules', packageName)).find(name =>
    /^licen[cs]e/i.test(name)
  )
  return fileName && readProjectFile('node_modules', packageName, fileName)
}

function createNotice({ name, type, content, author, url }) {
  if (!type) throw new Error(`package declares no license: name=${name}`)
  // Some packages publish no license file.
  const text =
    content ??
    readLicenseFile(name) ??
    [`License: ${type}`, author, url].filter(Boolean).join('\n\n')
  return { name, license: type, text: unwrapLines(text) }
}

/** Returns the content of `NOTICES_PATH` for the bundles of `listBundleSources`. */
export function createNoticesJson(bundles) {
  const notices = [
    ...listShippedPackages(bundles.flatMap(bundle => bundle.sourcePaths)).map(createNotice),
    ...EMBEDDED_WORKS.map(({ name, license, path }) =>
      createNotice({ name, type: license, content: readProjectFile('node_modules', path) })
    ),
  ].sort((a, b) => a.name.localeCompare(b.name, 'en') || a.text.localeCompare(b.text, 'en'))
  // Many packages share a text, which is stored once.
  const groupsByText = new Map()
  for (const { name, license, text } of notices) {
    const group = groupsByText.get(text) ?? { names: [], license, text }
    if (!group.names.includes(name)) group.names.push(name)
    groupsByText.set(text, group)
  }
  return `${JSON.stringify([...groupsByText.values()], null, 2)}\n`
}
