import { useIsFocused } from '@react-navigation/native'
import { useEffect, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { strings } from '@/i18n/strings'
import { sizes, spacing } from '@/theme/tokens'

import { PlaybackStage } from '../playback/PlaybackStage'
import { usePlayback } from '../playback/use-playback'
import { IconButton } from '../ui/IconButton'

const FRAME_DURATION_MS = 500

interface ResultPlayerProps {
  /** At least one, oldest first. Remount the player when their count changes. */
  photos: readonly Photo[]
  dayOneDate: string
}

/** Plays `photos` at once, and whenever its screen regains focus. */
export function ResultPlayer({ photos, dayOneDate }: ResultPlayerProps): JSX.Element {
  const playback = usePlayback(photos.length, FRAME_DURATION_MS)
  const { state, dispatch } = playback
  const isFocused = useIsFocused()
  const control = state.status === 'playing' ? 'pause' : 'play'

  useEffect(() => dispatch({ type: isFocused ? 'play' : 'pause' }), [dispatch, isFocused])

  return (
    <View style={styles.player}>
      <PlaybackStage
        playback={playback}
        photos={photos}
        dayOneDate={dayOneDate}
        frameDurationMs={FRAME_DURATION_MS}
        isStacked
      />
      {photos.length > 1 && (
        <View style={styles.control}>
          <IconButton
            icon={control}
            label={strings.playback[control]}
            variant="tonal"
            onPress={() => dispatch({ type: control })}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // The padding leaves room for the control, and for the corners of the stack.
  player: {
    flex: 1,
    paddingHorizontal: sizes.touchTarget + spacing.md,
    paddingVertical: spacing.xs,
  },
  control: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
})
