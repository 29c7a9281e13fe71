import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { formatPhotoDay } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import type { Playback } from './use-playback'
import { AppText } from '../ui/AppText'
import { Slider } from '../ui/Slider'

/** A screen reader crosses any number of photos in at most this many steps. */
const MAX_ACCESSIBILITY_STEP_COUNT = 50

interface PlaybackScrubberProps {
  playback: Playback
  photos: readonly Photo[]
  dayOneDate: string
}

export function PlaybackScrubber(props: PlaybackScrubberProps): JSX.Element {
  const { playback, photos, dayOneDate } = props
  const { state, dispatch } = playback
  const value = state.scrubIndex ?? state.targetIndex
  const maxValue = photos.length - 1
  const formatDay = (index: number): string =>
    formatPhotoDay(dayOneDate, photos[index]?.takenAt ?? dayOneDate)
  const valueText = strings.playback.formatPosition(formatDay(value), value + 1, photos.length)
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }

  return (
    <View style={styles.scrubber}>
      <Slider
        testID="playback-slider"
        thumbs={[{ value, label: strings.playback.position, valueText }]}
        maxValue={maxValue}
        accessibilityStep={Math.ceil(maxValue / MAX_ACCESSIBILITY_STEP_COUNT)}
        onChange={index => dispatch({ type: 'scrub', index })}
        onChangeEnd={index => dispatch({ type: 'seek', index })}
      />
      <View style={styles.labels}>
        <AppText variant="caption" color="onSurfaceVariant" {...textProps}>
          {formatDay(0)}
        </AppText>
        {state.scrubIndex !== null && (
          <AppText variant="captionStrong" {...textProps}>
            {formatDay(value)}
          </AppText>
        )}
        <AppText variant="caption" color="onSurfaceVariant" {...textProps}>
          {formatDay(maxValue)}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  scrubber: { paddingHorizontal: spacing.lg },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
})
