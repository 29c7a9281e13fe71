import { useIsFocused } from '@react-navigation/native'
import { SkiaPictureView } from '@shopify/react-native-skia'
import { useEffect, useState, type JSX } from 'react'
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native'

import type { Size } from '@/domain/geometry'
import { useServices } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { VIDEO_BACKGROUND_COLOR, type VideoContent } from '@/rendering/video-frame'
import { paperColors } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeProvider'
import { radii, spacing } from '@/theme/tokens'

import { usePreviewPicture } from './use-preview-picture'
import { VideoStage } from './VideoStage'
import { Icon } from '../ui/Icon'

interface VideoPreviewProps {
  /** Has at least two photos. */
  content: VideoContent
  /** Holds the current frame, while other work needs the JavaScript thread. */
  isSuspended: boolean
  onUnreadablePhoto: (photoId: string) => void
}

function useIsForeground(): boolean {
  const { device } = useServices()
  const [isForeground, setIsForeground] = useState(true)
  useEffect(() => device.subscribeToForeground(setIsForeground), [device])
  return isForeground
}

function PreviewPlayer({ isSuspended, ...props }: VideoPreviewProps & Size): JSX.Element {
  const { primary } = useTheme()
  const [isPaused, setIsPaused] = useState(false)
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const isPlaying = isFocused && isForeground && !isPaused && !isSuspended
  const picture = usePreviewPicture({ ...props, isPlaying })
  const size = { width: props.width, height: props.height }
  // Only this layout has text in its bottom left corner.
  const isSquareFullFrame = props.content.shape === 'square' && props.content.style === 'fullFrame'
  const badgePosition = isSquareFullFrame ? { top: spacing.xs } : { bottom: spacing.xs }

  return (
    <Pressable
      role="button"
      aria-label={strings.video.preview[isPaused ? 'play' : 'pause']}
      aria-busy={!picture}
      onPress={() => setIsPaused(!isPaused)}
      style={[styles.player, size]}
    >
      <View style={styles.canvas}>
        <SkiaPictureView testID="video-preview" picture={picture} style={size} />
      </View>
      {!picture && <ActivityIndicator aria-hidden color={paperColors.ink} />}
      {isPaused && (
        <View style={[styles.playBadge, badgePosition, { backgroundColor: primary }]}>
          <Icon name="play" size={16} color="onPrimary" />
        </View>
      )}
    </Pressable>
  )
}

/** Plays the frames that the export records. A tap pauses it. */
export function VideoPreview(props: VideoPreviewProps): JSX.Element {
  return (
    <VideoStage shape={props.content.shape}>
      {size => <PreviewPlayer {...props} {...size} />}
    </VideoStage>
  )
}

const styles = StyleSheet.create({
  player: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: VIDEO_BACKGROUND_COLOR,
  },
  canvas: { position: 'absolute', pointerEvents: 'none' },
  playBadge: {
    position: 'absolute',
    left: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
})
