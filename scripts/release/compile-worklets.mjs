import babel from '@babel/core'
import ts from 'typescript'

import { PROJECT_DIRECTORY } from './run-expo.mjs'
import { findNodes } from './sources.mjs'

/** A worklet has the directive, or is passed to a function of one of these packages. */
const WORKLET_SOURCE_PATTERN = /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/

function compileForRelease({ fileName, text }) {
  return babel.transformSync(text, {
    filename: fileName,
    cwd: PROJECT_DIRECTORY,
    envName: 'production',
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
    ast: true,
    code: false,
  }).ast
}

/** The UI runtime evaluates `code` alone, so a name that it does not bind must be a global. */
function listUnboundNames(code) {
  let names = []
  babel.traverse(babel.parseSync(`(${code})`, { configFile: false }), {
    Program({ scope }) {
      names = Object.keys(scope.globals)
    },
  })
  return names
}

/** Babel keeps the body's position, except for the block that it adds to a concise arrow. */
function findSourceFunction(functionNodes, { body: compiledBody }) {
  const { start, end } = compiledBody.loc ?? compiledBody.body[0].argument.loc
  return functionNodes.findLast(
    ({ body }) => body.getStart() <= start.index && end.index <= body.end
  )
}

/**
 * Lists the functions of `file` that the release build turns into worklets, each with its
 * TypeScript `node` and the `unboundNames` of its UI-thread code.
 */
export function compileWorklets(file) {
  if (!WORKLET_SOURCE_PATTERN.test(file.text)) return []
  const functionNodes = findNodes(file, node => ts.isFunctionLike(node) && node.body !== undefined)
  const worklets = []
  babel.traverse(compileForRelease(file), {
    // The plugin emits `worklet.__initData = initData`, where `initData` is `{ code: '…' }`.
    AssignmentExpression({ node: { left, right }, scope }) {
      if (left.property?.name !== '__initData') return
      const compiledFunction = scope.getBinding(left.object.name).path.node.init
      const initData = scope.getProgramParent().getBinding(right.name).path.node.init
      const code = initData.properties.find(({ key }) => key.name === 'code').value.value
      const node = findSourceFunction(functionNodes, compiledFunction)
      worklets.push({ node, unboundNames: listUnboundNames(code) })
    },
  })
  return worklets
}
