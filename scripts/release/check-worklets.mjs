import ts from 'typescript'

import { compileWorklets } from './compile-worklets.mjs'
import { findNodes, formatLocation } from './sources.mjs'

const UI_RUNTIME_GLOBALS = new Set([
  ...['undefined', 'NaN', 'Infinity', 'isNaN', 'isFinite', 'parseInt', 'parseFloat'],
  ...['Array', 'Boolean', 'Date', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'],
  ...['Error', 'RangeError', 'TypeError', 'Symbol', 'Promise', 'RegExp'],
  ...['ArrayBuffer', 'DataView', 'Float32Array', 'Int32Array', 'Uint8Array'],
  ...['console', 'performance', 'requestAnimationFrame', 'global', 'globalThis'],
])
/** The language's built-ins, and the packages whose functions run on the UI runtime. */
const UI_LIBRARY_PATTERN =
  /\/node_modules\/(typescript|react-native-(reanimated|worklets|gesture-handler)|@shopify\/react-native-skia)\//
/** Their function arguments run on the JavaScript thread. */
const SCHEDULER_NAMES = ['scheduleOnRN', 'runOnJS']

function isWithin(node, isMatch) {
  return ts.findAncestor(node, isMatch) !== undefined
}

function isRunOnJsCall(node) {
  if (!ts.isCallExpression(node) || node.expression.name?.text !== 'runOnJS') return false
  return node.arguments[0]?.kind === ts.SyntaxKind.TrueKeyword
}

/** Lists the arguments of every call in the chain `a.b(…).c(…)` that contains `call`. */
function listChainArguments(call) {
  let link = call
  while (ts.isPropertyAccessExpression(link.parent)) link = link.parent.parent
  const chainArguments = []
  for (; link && ts.isCallExpression(link); link = link.expression.expression) {
    chainArguments.push(...link.arguments)
  }
  return chainArguments
}

function getFunctionDefinition(checker, expression) {
  const type = checker.getTypeAtLocation(expression).getNonNullableType()
  return type.getCallSignatures()[0]?.declaration
}

function listJavaScriptThreadHandlers(checker, file) {
  return findNodes(file, isRunOnJsCall)
    .flatMap(listChainArguments)
    .flatMap(argument => getFunctionDefinition(checker, argument) ?? [])
}

/** Lists what `worklet` calls, and what it passes by name to a function such as `map`. */
function listCallees(worklet) {
  return findNodes(worklet, ts.isCallOrNewExpression)
    .filter(call => !SCHEDULER_NAMES.includes(call.expression.getText()))
    .flatMap(call => [call.expression, ...(call.arguments ?? []).filter(ts.isIdentifier)])
}

function getDeclaration(checker, node) {
  const symbol = ts.isShorthandPropertyAssignment(node.parent)
    ? checker.getShorthandAssignmentValueSymbol(node.parent)
    : checker.getSymbolAtLocation(node)
  return symbol?.valueDeclaration
}

function checkCalls(checker, worklet, workletNodes) {
  const isInWorklet = node => node && isWithin(node, ancestor => workletNodes.has(ancestor))
  return listCallees(worklet)
    .filter(callee => {
      const definition = getFunctionDefinition(checker, callee)
      if (!definition || UI_LIBRARY_PATTERN.test(definition.getSourceFile().fileName)) return false
      // A worklet's own parameter is checked where it is passed.
      return !isInWorklet(definition) && !isInWorklet(getDeclaration(checker, callee))
    })
    .map(callee => ['calls a function that is not a worklet', callee.getText(), callee])
}

/** A worklet copies its closure where it is defined, and worklet functions are not hoisted. */
function checkCaptureOrder(checker, worklet, workletNodes) {
  const getScope = node => ts.findAncestor(node.parent, ts.isFunctionLike) ?? node.getSourceFile()
  return findNodes(worklet, ts.isIdentifier)
    .filter(identifier => {
      const declaration = getDeclaration(checker, identifier)
      if (!declaration || getScope(declaration) !== getScope(worklet)) return false
      const isVariable = ts.isVariableDeclaration(declaration) || ts.isBindingElement(declaration)
      return (isVariable || workletNodes.has(declaration)) && declaration.pos >= worklet.end
    })
    .map(identifier => ['captures a name before its definition', identifier.text, identifier])
}

function checkUnboundNames({ node, unboundNames }) {
  return unboundNames
    .filter(name => !UI_RUNTIME_GLOBALS.has(name))
    .map(name => ['uses a name that it does not capture', name, node])
}

/** Returns one message per call or name that would throw on the UI thread of a release build. */
export function checkWorklets({ checker, files }) {
  const worklets = files.flatMap(compileWorklets)
  const workletNodes = new Set(worklets.map(({ node }) => node))
  const exemptNodes = new Set(files.flatMap(file => listJavaScriptThreadHandlers(checker, file)))
  const uiWorklets = worklets.filter(
    ({ node }) => !isWithin(node, ancestor => exemptNodes.has(ancestor))
  )
  const messages = [
    ...uiWorklets.flatMap(({ node }) => checkCalls(checker, node, workletNodes)),
    ...uiWorklets.flatMap(checkUnboundNames),
    // A handler on the JavaScript thread copies its closure too.
    ...worklets.flatMap(({ node }) => checkCaptureOrder(checker, node, workletNodes)),
  ].map(([fault, name, node]) => `worklet ${fault}: name=${name} location=${formatLocation(node)}`)
  return [...new Set(messages)]
}
