import { useIsFocused } from '@react-navigation/native'
import { useEffect, type JSX } from 'react'

import type { Photo } from '@/domain/schemas'
import { useAppState } from '@/hooks/use-app-context'

import { PlaybackControls } from './PlaybackControls'
import { PlaybackScrubber } from './PlaybackScrubber'
import { PlaybackStage } from './PlaybackStage'
import { usePlayback } from './use-playback'

interface PlayerProps {
  /** At least one, oldest first. Remount the player when their count changes. */
  photos: readonly Photo[]
  dayOneDate: string
}

export function Player({ photos, dayOneDate }: PlayerProps): JSX.Element {
  const { playbackSeconds, isPlaybackLooping } = useAppState(state => state.settings)
  const frameDurationMs = playbackSeconds * 1000
  const playback = usePlayback(photos.length, frameDurationMs, isPlaybackLooping)
  const { dispatch } = playback
  const isFocused = useIsFocused()
  const sequenceProps = { playback, photos, dayOneDate }

  useEffect(() => {
    if (!isFocused) dispatch({ type: 'pause' })
  }, [dispatch, isFocused])

  return (
    <>
      <PlaybackStage {...sequenceProps} frameDurationMs={frameDurationMs} />
      {photos.length > 1 && <PlaybackScrubber {...sequenceProps} />}
      <PlaybackControls playback={playback} />
    </>
  )
}
