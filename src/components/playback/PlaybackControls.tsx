import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { PLAYBACK_SECONDS_OPTIONS } from '@/domain/schemas'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { setViewPreferences } from '@/store/settings-actions'
import { spacing } from '@/theme/tokens'

import type { Playback } from './use-playback'
import { IconButton } from '../ui/IconButton'
import { SegmentedControl } from '../ui/SegmentedControl'

const PLAY_BUTTON_SIZE = 60
/** Each is the name of the button's icon and the key of its label. */
const COMMANDS_BY_STATUS = { playing: 'pause', paused: 'play', ended: 'replay' } as const
const SPEED_OPTIONS = PLAYBACK_SECONDS_OPTIONS.map(value => ({
  value,
  label: strings.playback.formatSeconds(value),
}))

/** The speed and the loop are remembered. */
export function PlaybackControls({ playback }: { playback: Playback }): JSX.Element {
  const context = useAppContext()
  const frameSeconds = useAppState(({ settings }) => settings.playbackSeconds)
  const { state, dispatch } = playback
  const command = COMMANDS_BY_STATUS[state.status]

  function toggleLoop(): void {
    dispatch({ type: 'toggleLoop' })
    setViewPreferences(context, { isPlaybackLooping: !state.isLooping })
  }

  return (
    <View style={styles.controls}>
      <IconButton
        variant="primary"
        size={PLAY_BUTTON_SIZE}
        icon={command}
        label={strings.playback[command]}
        onPress={() => dispatch({ type: command === 'pause' ? 'pause' : 'play' })}
      />
      <View style={styles.speed}>
        <SegmentedControl
          label={strings.playback.speed}
          options={SPEED_OPTIONS}
          value={frameSeconds}
          onChange={playbackSeconds => setViewPreferences(context, { playbackSeconds })}
        />
      </View>
      <IconButton
        variant={state.isLooping ? 'primary' : 'tonal'}
        icon="repeat"
        label={state.isLooping ? strings.playback.disableLoop : strings.playback.enableLoop}
        isDisabled={state.frameCount === 1}
        onPress={toggleLoop}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  speed: { flex: 1 },
})
