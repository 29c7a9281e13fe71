import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { MIN_VIDEO_PHOTO_COUNT } from '@/domain/video-timeline'
import { useAppState } from '@/hooks/use-app-context'
import type { ErrorMessage } from '@/i18n/error-messages'
import { strings } from '@/i18n/strings'
import { formatVideoNote, formatVideoSummary } from '@/i18n/video-captions'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { useGifSharing } from './use-gif-sharing'
import type { VideoDraft } from './use-video-draft'
import { VideoOptions } from './VideoOptions'
import { VideoPanel } from './VideoPanel'
import { VideoPreview } from './VideoPreview'
import { MascotPrints } from '../cats/MascotPrints'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Icon } from '../ui/Icon'
import { HeaderTextButton, ScreenHeader } from '../ui/ScreenHeader'

interface VideoEditorProps {
  draft: VideoDraft
  /** Why the last recording failed. */
  failure: ErrorMessage | null
  /** Null on a phone that has no recorder. */
  onRecord: (() => void) | null
  onDismissFailure: () => void
}

function TooFewPhotosNotice({ hasMissingPhotos }: { hasMissingPhotos: boolean }): JSX.Element {
  const { title, filterMessage, missingMessage } = strings.video.tooFewPhotos
  return (
    <View style={styles.notice}>
      <Icon name="image-multiple-outline" size={40} color="link" />
      <AppText variant="title" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </AppText>
      <AppText
        variant="detail"
        color="onSurfaceVariant"
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {hasMissingPhotos ? missingMessage : filterMessage}
      </AppText>
    </View>
  )
}

export function VideoEditor(props: VideoEditorProps): JSX.Element {
  const { draft, failure, onRecord, onDismissFailure } = props
  const { content, filteredPhotos, missingCount } = draft
  const { cat, dayOneDate } = content
  const navigation = useNavigation()
  const frameDurationMs = useAppState(state => state.settings.playbackSeconds) * 1000
  const gifSharing = useGifSharing()
  const isRecordable = content.photos.length >= MIN_VIDEO_PHOTO_COUNT

  function shareGif(): void {
    gifSharing.run({ catName: cat.name, photos: filteredPhotos, dayOneDate, frameDurationMs })
  }

  const isGifDisabled = gifSharing.isRunning || filteredPhotos.length === 0
  const gifButton = (
    <HeaderTextButton label={strings.video.gif} isDisabled={isGifDisabled} onPress={shareGif} />
  )

  if (draft.catPhotoCount < MIN_VIDEO_PHOTO_COUNT) {
    const { title, formatCatMessage, takePhoto } = strings.video.tooFewPhotos
    const openCamera = (): void => navigation.navigate('Camera', { catId: cat.id })
    return (
      <>
        <ScreenHeader leading="close" title={strings.video.title} trailing={gifButton} />
        <EmptyState
          illustration={<MascotPrints />}
          title={title}
          message={formatCatMessage(cat.name)}
          action={{ label: takePhoto, icon: 'camera', onPress: openCamera }}
        />
      </>
    )
  }

  if (onRecord === null) {
    return (
      <>
        <ScreenHeader leading="close" title={strings.video.title} />
        <EmptyState
          illustration={<MascotPrints />}
          {...strings.video.unsupported}
          action={{ label: strings.playback.gif.share, icon: 'file-gif-box', onPress: shareGif }}
        />
      </>
    )
  }

  return (
    <>
      <ScreenHeader
        leading="close"
        title={strings.video.title}
        subtitle={isRecordable ? formatVideoSummary(content) : null}
        trailing={gifButton}
      />
      <VideoPanel
        banner={
          failure && (
            <Banner
              icon="alert-circle-outline"
              isAnnounced
              title={failure.message}
              message={failure.detail}
              onDismiss={onDismissFailure}
            />
          )
        }
        stage={
          isRecordable ? (
            <VideoPreview
              content={content}
              isSuspended={gifSharing.isRunning}
              onUnreadablePhoto={draft.omitPhoto}
            />
          ) : (
            <TooFewPhotosNotice hasMissingPhotos={missingCount > 0} />
          )
        }
        note={isRecordable ? formatVideoNote(content, filteredPhotos.length, missingCount) : null}
        actions={
          <Button
            icon="movie-open-outline"
            label={strings.video.make}
            maxFontScale={MAX_BAR_FONT_SCALE}
            isDisabled={!isRecordable || gifSharing.isRunning}
            onPress={onRecord}
          />
        }
      >
        <VideoOptions draft={draft} />
      </VideoPanel>
    </>
  )
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
})
