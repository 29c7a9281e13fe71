import { join, relative } from 'node:path'
import ts from 'typescript'

import { PROJECT_DIRECTORY } from './run-expo.mjs'

/** Returns a type checker, and the project's files that `entryPaths` import directly or not. */
export function loadSources(entryPaths) {
  const { config } = ts.readConfigFile(join(PROJECT_DIRECTORY, 'tsconfig.json'), ts.sys.readFile)
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, PROJECT_DIRECTORY)
  const rootNames = entryPaths.map(path => join(PROJECT_DIRECTORY, path))
  const program = ts.createProgram(rootNames, options)
  const files = program
    .getSourceFiles()
    .filter(({ fileName }) => /\.tsx?$/.test(fileName) && !fileName.includes('/node_modules/'))
  return { checker: program.getTypeChecker(), files }
}

/** Lists the nodes under `root` for which `isMatch` is true, in source order. */
export function findNodes(root, isMatch) {
  const matches = []
  root.forEachChild(function visitNode(node) {
    if (isMatch(node)) matches.push(node)
    node.forEachChild(visitNode)
  })
  return matches
}

/** Returns `path:line`. */
export function formatLocation(node) {
  const file = node.getSourceFile()
  const { line } = file.getLineAndCharacterOfPosition(node.getStart())
  return `${relative(PROJECT_DIRECTORY, file.fileName)}:${line + 1}`
}
