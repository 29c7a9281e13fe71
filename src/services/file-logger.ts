import { createSerialQueue } from '@/utils/async'

import type { Clock } from './device'
import type { FileStorage } from './files'
import { formatLogEntry } from './log-entry'
import type { Logger } from './logger'

const LOG_FILE_NAME = 'errors.log'
const MAX_LOG_BYTE_COUNT = 200_000

/** Drops the oldest entries. Only the first line of an entry is not indented. */
function trimLog(log: string): string {
  if (log.length <= MAX_LOG_BYTE_COUNT) return log
  const tail = log.slice(-MAX_LOG_BYTE_COUNT)
  return tail.slice(tail.search(/\n\S/) + 1)
}

/** Keeps the log in memory too, so that a report made on a full disk has the latest entries. */
export function createFileLogger(files: FileStorage, clock: Clock): Logger {
  const logUri = files.documentDirectoryUri + LOG_FILE_NAME
  const queue = createSerialQueue()
  let log: string | null = null
  let pendingEntries = ''

  async function readStoredLog(): Promise<string> {
    return files.getInfo(logUri) ? new TextDecoder().decode(await files.readBytes(logUri)) : ''
  }

  async function writeStoredLog(text: string): Promise<void> {
    const writer = await files.openWriter(logUri)
    await writer.write(new TextEncoder().encode(text)).finally(() => writer.close())
  }

  async function loadLog(): Promise<string> {
    return (
      log ??
      readStoredLog().catch((error: unknown) =>
        formatLogEntry(clock.getCurrentTime(), 'readStoredLog', error)
      )
    )
  }

  /** It writes only after an `await`, so a synchronous burst of entries costs one write. */
  async function flushEntries(): Promise<string> {
    log = await loadLog()
    if (pendingEntries === '') return log
    log = trimLog(log + pendingEntries)
    pendingEntries = ''
    try {
      await writeStoredLog(log)
    } catch (error) {
      log = trimLog(log + formatLogEntry(clock.getCurrentTime(), 'writeStoredLog', error))
    }
    return log
  }

  return {
    logError(operationName, error) {
      pendingEntries += formatLogEntry(clock.getCurrentTime(), operationName, error)
      void queue.add(flushEntries)
    },
    readLog: () => queue.add(flushEntries),
  }
}
