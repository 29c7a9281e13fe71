import type { Logger } from '../logger'

interface RejectionTrackerOptions {
  allRejections: boolean
  onUnhandled: (id: number, error: unknown) => void
}

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: RejectionTrackerOptions): void
}

/** Logs uncaught exceptions, and unhandled rejections, which a release build does not track. */
export function logUncaughtErrors(logger: Logger): void {
  const defaultHandler = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logger.logError('uncaughtException', error)
    // The default handler ends the process on a fatal error, so the entry is written first.
    void logger.readLog().then(() => defaultHandler(error, isFatal))
  })

  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => logger.logError('unhandledRejection', error),
  })
}
