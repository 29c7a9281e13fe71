import { useRef, useState } from 'react'

import { CancellationError } from '@/domain/errors'
import { getErrorMessage } from '@/i18n/error-messages'

import { useServices } from './use-app-context'
import { useOverlays } from './use-overlays'

export interface AsyncAction<Arguments extends unknown[]> {
  run: (...args: Arguments) => void
  isRunning: boolean
}

/** Returns a rejection handler that logs an error and shows a toast, unless it is a cancellation. */
export function useErrorReporter(): (error: unknown) => void {
  const { logger } = useServices()
  const { showToast } = useOverlays()
  return error => {
    if (error instanceof CancellationError) return
    logger.logError('runUserAction', error)
    showToast({ ...getErrorMessage(error), tone: 'error' })
  }
}

/** Adapts `action` to a press handler that ignores presses while it runs and reports failure. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>
): AsyncAction<Arguments> {
  const reportError = useErrorReporter()
  const { hideErrorToast } = useOverlays()
  const [isRunning, setIsRunning] = useState(false)
  // A second press can arrive before the state above has rendered.
  const isRunningRef = useRef(false)
  const hasFailedRef = useRef(false)

  function run(...args: Arguments): void {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsRunning(true)
    // The previous failure's toast would outlast a successful retry.
    if (hasFailedRef.current) hideErrorToast()
    hasFailedRef.current = false
    action(...args)
      .catch((error: unknown) => {
        hasFailedRef.current = true
        reportError(error)
      })
      .finally(() => {
        isRunningRef.current = false
        setIsRunning(false)
      })
  }

  return { run, isRunning }
}
