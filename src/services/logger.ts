/** Keeps a trace of failures on the phone, for the problem report. */
export interface Logger {
  /**
   * Never throws. `operationName` is a string literal such as `'refreshSnapshot'`, which ESLint
   * enforces. `error` may hold the user's data, because its message is never stored.
   */
  logError(operationName: string, error: unknown): void
  /** Resolves with the entries, oldest first, once pending writes have settled. Never rejects. */
  readLog(): Promise<string>
}

/** Returns the rejection handler for best-effort work, such as cleanup after another failure. */
export function createErrorLogger(logger: Logger, operationName: string): (error: unknown) => void {
  return error => logger.logError(operationName, error)
}
