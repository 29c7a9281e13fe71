import { useEffect, useReducer, useRef, type Dispatch } from 'react'

import {
  createPlaybackState,
  getFrameDeadlineMs,
  isTargetDisplayed,
  reducePlayback,
  type PlaybackAction,
  type PlaybackState,
} from '@/domain/playback'
import { useServices } from '@/hooks/use-app-context'

export interface Playback {
  state: PlaybackState
  dispatch: Dispatch<PlaybackAction>
}

/** Ends each frame at its deadline. `performance.now` is monotonic, unlike the wall clock. */
function useFrameTimer({ state, dispatch }: Playback, frameDurationMs: number): void {
  const isRunning = state.status === 'playing' && state.scrubIndex === null
  const displayedLayerKey = isTargetDisplayed(state) ? state.currentLayer?.key : undefined
  const previousDeadlineRef = useRef<number>(null)

  useEffect(() => {
    if (!isRunning) previousDeadlineRef.current = null
    if (!isRunning || displayedLayerKey === undefined) return undefined
    const nowMs = performance.now()
    const deadlineMs = getFrameDeadlineMs(previousDeadlineRef.current, nowMs, frameDurationMs)
    const timer = setTimeout(() => {
      previousDeadlineRef.current = deadlineMs
      dispatch({ type: 'endFrame' })
    }, deadlineMs - nowMs)
    return () => clearTimeout(timer)
  }, [dispatch, displayedLayerKey, frameDurationMs, isRunning])
}

/** Plays with the screen awake. `frameCount` and `isLooping` are read only on mount. */
export function usePlayback(
  frameCount: number,
  frameDurationMs: number,
  isLooping = false
): Playback {
  const { device } = useServices()
  const [state, dispatch] = useReducer(reducePlayback, undefined, () =>
    createPlaybackState(frameCount, isLooping)
  )
  const isPlaying = state.status === 'playing'

  useFrameTimer({ state, dispatch }, frameDurationMs)
  useEffect(() => (isPlaying ? device.keepScreenAwake() : undefined), [device, isPlaying])
  useEffect(
    () =>
      device.subscribeToForeground(isForeground => {
        if (!isForeground) dispatch({ type: 'pause' })
      }),
    [device]
  )

  return { state, dispatch }
}
