import { useState, type JSX } from 'react'

import type { Photo, Settings } from '@/domain/schemas'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useErrorReporter } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { updateSettings } from '@/store/settings-actions'

import { PlaybackControls } from './PlaybackControls'
import { PlaybackScrubber } from './PlaybackScrubber'
import { PlaybackStage } from './PlaybackStage'
import { useGifSharing } from './use-gif-sharing'
import { usePlayback } from './use-playback'
import { IconButton } from '../ui/IconButton'
import { ScreenHeader } from '../ui/ScreenHeader'

interface PlayerProps {
  catName: string
  /** At least one, oldest first. Remount the player when their count changes. */
  photos: readonly Photo[]
  dayOneDate: string
}

export function Player({ catName, photos, dayOneDate }: PlayerProps): JSX.Element {
  const context = useAppContext()
  const reportError = useErrorReporter()
  // Local state, so that the speed changes even when the setting cannot be written.
  const [frameSeconds, setFrameSeconds] = useState(
    useAppState(state => state.settings.playbackSeconds)
  )
  const frameDurationMs = frameSeconds * 1000
  const playback = usePlayback(photos.length, frameDurationMs)
  const gifSharing = useGifSharing()
  const sequenceProps = { playback, photos, dayOneDate }

  function changeFrameSeconds(playbackSeconds: Settings['playbackSeconds']): void {
    setFrameSeconds(playbackSeconds)
    updateSettings(context, { playbackSeconds }).catch(reportError)
  }

  function shareGif(): void {
    playback.dispatch({ type: 'pause' })
    gifSharing.run({ catName, photos, dayOneDate, frameDurationMs })
  }

  return (
    <>
      <ScreenHeader
        leading="close"
        title={strings.playback.formatTitle(catName)}
        subtitle={strings.common.formatPhotoCount(photos.length)}
        trailing={
          <IconButton
            icon="export-variant"
            label={strings.playback.gif.share}
            isDisabled={gifSharing.isRunning}
            onPress={shareGif}
          />
        }
      />
      <PlaybackStage {...sequenceProps} frameDurationMs={frameDurationMs} />
      {photos.length > 1 && <PlaybackScrubber {...sequenceProps} />}
      <PlaybackControls
        playback={playback}
        frameSeconds={frameSeconds}
        onChangeFrameSeconds={changeFrameSeconds}
      />
    </>
  )
}
