import type { Clock } from '@/services/device'
import { formatLogEntry } from '@/services/log-entry'
import type { Logger } from '@/services/logger'

/** Writes no file, so that logging does not count as a write on the fake disk. */
export class FakeLogger implements Logger {
  readonly entries: { operationName: string; error: unknown }[] = []

  constructor(private readonly clock: Clock) {}

  logError(operationName: string, error: unknown): void {
    this.entries.push({ operationName, error })
  }

  async readLog(): Promise<string> {
    const time = this.clock.getCurrentTime()
    return this.entries
      .map(({ operationName, error }) => formatLogEntry(time, operationName, error))
      .join('')
  }
}
