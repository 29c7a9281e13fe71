import { useEffect, useEffectEvent, useState } from 'react'

import { TimeoutError } from '@/domain/errors'
import { useServices } from '@/hooks/use-app-context'
import type { CameraFacing } from '@/services/camera'

/**
 * Android's camera view unbinds every camera when it is destroyed, so the next one must mount in a
 * later native transaction. Commits within one frame can share a transaction.
 */
const REMOUNT_DELAY_MS = 120
const START_TIMEOUT_MS = 10_000

interface SessionState {
  facing: CameraFacing
  /** No preview may be mounted while it is `stopping`. */
  status: 'stopping' | 'starting' | 'ready' | 'failed'
}

interface CameraSession extends SessionState {
  restart: (facing: CameraFacing) => void
  onReady: () => void
  onError: (error: Error) => void
}

interface CameraRoute {
  /** A covered preview stops, because Android never binds its camera again after another one. */
  isFocused: boolean
  /** That route's preview is being destroyed, so this one waits as after a restart. */
  coversOtherCamera: boolean
}

/** Tracks the life cycle of the preview, which reports readiness once for each mount. */
export function useCameraSession({ isFocused, coversOtherCamera }: CameraRoute): CameraSession {
  const { logger } = useServices()
  const [state, setState] = useState<SessionState>({
    facing: 'back',
    status: coversOtherCamera ? 'stopping' : 'starting',
  })
  if (!isFocused && state.status !== 'stopping') setState({ ...state, status: 'stopping' })

  function onError(error: Error): void {
    logger.logError('startCamera', error)
    setState(({ facing }) => ({ facing, status: 'failed' }))
  }

  const onTimeout = useEffectEvent(() =>
    onError(new TimeoutError(`camera start timed out: timeoutMs=${START_TIMEOUT_MS}`))
  )

  useEffect(() => {
    if (state.status !== 'stopping' || !isFocused) return undefined
    const timer = setTimeout(() => setState({ ...state, status: 'starting' }), REMOUNT_DELAY_MS)
    return () => clearTimeout(timer)
  }, [state, isFocused])

  useEffect(() => {
    if (state.status !== 'starting') return undefined
    const timer = setTimeout(() => onTimeout(), START_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [state])

  return {
    ...state,
    restart: facing => setState({ facing, status: 'stopping' }),
    onReady: () =>
      setState(current =>
        current.status === 'starting' ? { ...current, status: 'ready' } : current
      ),
    onError,
  }
}
