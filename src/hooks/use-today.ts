import { useCallback, useSyncExternalStore } from 'react'

import { createCalendarDate } from '@/domain/timestamps'

import { useServices } from './use-app-context'

/** Polling also notices a changed clock or time zone, which a timer for midnight would miss. */
const POLL_INTERVAL_MS = 30_000

/** Returns today's `YYYY-MM-DD` date, and renders again when it changes. */
export function useToday(): string {
  const { clock, device } = useServices()
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, POLL_INTERVAL_MS)
      const unsubscribe = device.subscribeToForeground(onChange)
      return () => {
        clearInterval(timer)
        unsubscribe()
      }
    },
    [device]
  )
  return useSyncExternalStore(subscribe, () => createCalendarDate(clock.getCurrentTime()))
}
