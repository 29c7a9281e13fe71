import { InvalidBackupError, UnreadableRecordsError } from '@/domain/errors'

import { getErrorCode } from './error-code'

const MAX_CAUSE_DEPTH = 4
const MAX_FRAME_COUNT = 8

const ERROR_NAME_PATTERN = /^[A-Za-z]{0,60}(Error|Exception)$/
/** Matches `ENOSPC`, `ERR_WRITE_IMAGE`, `PIXEL_COPY_FAILED`, `writer_failed` and `user-cancelled`. */
const ERROR_CODE_PATTERN =
  /^(E[A-Z0-9_]{2,60}|[A-Z]{2,20}(_[A-Z]{2,20}){1,4}|[a-z]{2,20}([-_][a-z]{2,20}){1,4})$/
/** Captures a frame's function name and `line:column`, and skips the bundle's path. */
const FRAME_PATTERN = /^\s+at (?:([\w$.]{1,60}) )?.*:(\d+:\d+)\)?$/

/** A message is only matched against these. The entry gets the key, never the matched text. */
const MESSAGE_CATEGORIES = {
  diskFull: /ENOSPC|SQLITE_FULL|no space left|enough space|out of space|disk is full/i,
  fileMissing: /ENOENT|FileNotFound|no such file|does ?n.t exist/i,
  fileExists: /EEXIST|already exists/i,
  permissionDenied: /EACCES|EPERM|SecurityException|permission/i,
  outOfMemory: /OutOfMemory|out of memory|failed to allocate/i,
  nativeModuleMissing: /cannot find native module|TurboModuleRegistry/i,
  objectReleased: /already released|disposed object/i,
  decodingFailed: /decod(e|ing)/i,
  notCallable: /is not a function/,
  nullAccess: /of (undefined|null)/,
  notWorklet: /non-worklet|remote function/i,
}

/** A stack starts with the message, whose lines could imitate frames. */
function formatFrames({ message, stack }: Error): string[] {
  if (typeof stack !== 'string') return []
  const messageIndex = message === '' ? 0 : stack.indexOf(': ') + 2
  if (!stack.startsWith(message, messageIndex)) return []
  return stack
    .slice(messageIndex + message.length)
    .split('\n')
    .flatMap(line => {
      const match = FRAME_PATTERN.exec(line)
      return match ? [`    at ${match[1] ?? 'anonymous'} (${match[2]})`] : []
    })
    .slice(0, MAX_FRAME_COUNT)
}

function formatSummary(error: Error): string {
  const code = getErrorCode(error) ?? ''
  const categories = Object.entries(MESSAGE_CATEGORIES)
    .filter(([, pattern]) => pattern.test(error.message))
    .map(([category]) => `category=${category}`)
  return [
    ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error',
    ...(ERROR_CODE_PATTERN.test(code) ? [`code=${code}`] : []),
    ...(error instanceof InvalidBackupError ? [`reason=${error.reason}`] : []),
    ...(error instanceof UnreadableRecordsError
      ? [`recordType=${error.recordType}`, `recordCount=${error.recordCount}`]
      : []),
    ...categories,
  ].join(' ')
}

/** `instanceof` rejects the plain objects that some native modules report. */
function isErrorLike(value: unknown): value is Error {
  const hasMessage = typeof value === 'object' && value !== null && 'message' in value
  return hasMessage && typeof value.message === 'string'
}

function formatError(error: unknown, depth: number): string[] {
  if (!isErrorLike(error)) return [`  thrown value: type=${typeof error}`]
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH
  return [
    `  ${depth > 0 ? 'caused by ' : ''}${formatSummary(error)}`,
    ...formatFrames(error),
    ...(hasCause ? formatError(error.cause, depth + 1) : []),
  ]
}

/**
 * Returns ASCII lines that describe `error` by its class, code, category and stack. No message is
 * copied: native messages contain file names, and zod's contain the input.
 */
export function formatLogEntry(time: Date, operationName: string, error: unknown): string {
  return [`${time.toISOString()} ${operationName}`, ...formatError(error, 0), ''].join('\n')
}
