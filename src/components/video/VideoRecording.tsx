import { usePreventRemove } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { VideoProgress } from '@/export/video-file'
import { joinDetails } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import type { VideoContent } from '@/rendering/video-frame'
import type { VideoRecorder } from '@/services/video-recorder'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { useVideoRecording, type RecordingCallbacks } from './use-video-recording'
import { VideoStage } from './VideoStage'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { ProgressBar } from '../ui/ProgressBar'

/** The part of the bar that preparing the photos takes. */
const PREPARATION_FRACTION = 0.15

interface VideoRecordingProps extends RecordingCallbacks {
  recorder: VideoRecorder
  content: VideoContent
  onCancel: () => void
}

function getCompletedFraction({ phase, completedCount, totalCount }: VideoProgress): number {
  const phaseFraction = completedCount / totalCount
  return phase === 'preparing'
    ? PREPARATION_FRACTION * phaseFraction
    : PREPARATION_FRACTION + (1 - PREPARATION_FRACTION) * phaseFraction
}

function formatProgress({ phase, completedCount, totalCount }: VideoProgress): string {
  const { formatCounts, units } = strings.progress
  return formatCounts(completedCount, totalCount, phase === 'preparing' ? units.photo : units.frame)
}

/** The canvas takes all the room that the progress leaves, and nothing moves while it records. */
export function VideoRecording(props: VideoRecordingProps): JSX.Element {
  const { recorder, content, onCancel, ...callbacks } = props
  const { recorderRef, progress } = useVideoRecording(content, callbacks)
  const { title, hint } = strings.video.recording
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }

  usePreventRemove(true, onCancel)

  return (
    <>
      <VideoStage shape={content.shape}>
        {size => <recorder.View ref={recorderRef} {...size} />}
      </VideoStage>
      <View style={styles.panel}>
        <ProgressBar label={title} fraction={getCompletedFraction(progress)} />
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText role="heading" variant="bodyStrong" {...textProps}>
              {title}
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant" {...textProps}>
              {joinDetails(hint, formatProgress(progress))}
            </AppText>
          </View>
          <Button
            variant="text"
            label={strings.common.cancel}
            maxFontScale={MAX_BAR_FONT_SCALE}
            onPress={onCancel}
          />
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
})
