import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import ts from 'typescript'

import { PROJECT_DIRECTORY } from './run-expo.mjs'
import { findNodes, formatLocation } from './sources.mjs'

const HEADER_DIRECTORY = join(PROJECT_DIRECTORY, 'node_modules/@shopify/react-native-skia/cpp/api')
const SKIA_TYPES_PATTERN = /\/react-native-skia\/.*\/skia\/types\//
const COMMENT_PATTERN = /\/\/.*|\/\*[^]*?\*\//g
const EXPORT_PATTERN = /(?:JSI_EXPORT_FUNC\(\s*\w+,|installFunction\()\s*"?(\w+)/g

/** `SkCanvas` is `JsiSkCanvas.h`, and `ImageFactory` is `JsiSkImageFactory.h`. */
function listExportedMethods(typeName) {
  const className = typeName === 'Skia' ? 'JsiSkApi' : `JsiSk${typeName.replace(/^Sk/, '')}`
  const headerPath = join(HEADER_DIRECTORY, `${className}.h`)
  if (!existsSync(headerPath)) return []
  const header = readFileSync(headerPath, 'utf8').replace(COMMENT_PATTERN, '')
  return [...header.matchAll(EXPORT_PATTERN)].map(match => match[1])
}

function isSkiaSymbol(symbol) {
  const declaration = symbol?.declarations?.[0]
  return declaration !== undefined && SKIA_TYPES_PATTERN.test(declaration.getSourceFile().fileName)
}

function checkMemberAccess(checker, access) {
  const member = checker.getSymbolAtLocation(access.name)
  if (!isSkiaSymbol(member)) return []
  if (checker.getTypeOfSymbol(member).getCallSignatures().length === 0) return []
  // An inherited method, such as `dispose`, must be exported by the receiver's own class.
  const receiverType = checker.getTypeAtLocation(access.expression).getNonNullableType()
  const receiver = [receiverType.aliasSymbol, receiverType.getSymbol()].find(isSkiaSymbol)
  const typeName = receiver?.name ?? member.declarations[0].parent.name.text
  if (listExportedMethods(typeName).includes(member.name)) return []
  const location = formatLocation(access.name)
  return [`native Skia lacks a method: name=${typeName}.${member.name} location=${location}`]
}

function canBeUndefined(type) {
  const types = type.isUnion() ? type.types : [type]
  return types.some(({ flags }) => flags & ts.TypeFlags.Undefined)
}

/** The C++ counts arguments and tests that a key exists, and then throws on an undefined value. */
function checkUndefinedArguments(checker, call) {
  if (!ts.isPropertyAccessExpression(call.expression)) return []
  if (!isSkiaSymbol(checker.getSymbolAtLocation(call.expression.name))) return []
  return call.arguments
    .flatMap(argument =>
      ts.isObjectLiteralExpression(argument)
        ? argument.properties.filter(property => !ts.isSpreadAssignment(property))
        : [argument]
    )
    .filter(node => canBeUndefined(checker.getTypeAtLocation(node)))
    .map(
      node =>
        `native Skia can receive undefined: name=${(node.name ?? node).getText()} ` +
        `location=${formatLocation(node)}`
    )
}

/** Returns one message per call that Skia's types and CanvasKit accept, and its C++ does not. */
export function checkSkiaCalls({ checker, files }) {
  return files.flatMap(file => [
    ...findNodes(file, ts.isPropertyAccessExpression).flatMap(access =>
      checkMemberAccess(checker, access)
    ),
    ...findNodes(file, ts.isCallExpression).flatMap(call => checkUndefinedArguments(checker, call)),
  ])
}
