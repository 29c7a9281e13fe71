import { useEffect, useRef, type JSX } from 'react'

import { VIDEO_SIZES } from '@/domain/video-timeline'
import type { VideoFile } from '@/export/video-file'
import { useServices } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { formatVideoSummary } from '@/i18n/video-captions'
import { discardFile } from '@/storage/file-writes'
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens'

import { VideoPanel } from './VideoPanel'
import { VideoPreview } from './VideoPreview'
import { Button } from '../ui/Button'
import { ScreenHeader } from '../ui/ScreenHeader'
import { useGalleryFallback } from '../viewer/use-gallery-fallback'

interface VideoResultProps {
  file: VideoFile
  /** The number of photos that `file` omits because they are unreadable. */
  missingCount: number
  onUnreadablePhoto: (photoId: string) => void
  onChange: () => void
}

function formatResultNote({ content, frameSize }: VideoFile, missingCount: number): string | null {
  const { notes } = strings.video
  const sentences: string[] = []
  if (missingCount > 0) sentences.push(notes.formatMissing(missingCount))
  if (frameSize.width < VIDEO_SIZES[content.shape].width) sentences.push(notes.reducedSize)
  return sentences.length > 0 ? sentences.join(' ') : null
}

/** Deletes `uri` on unmount, unless the returned function was called to retain it for a recipient. */
function useFileRetention(uri: string): () => void {
  const services = useServices()
  const isRetainedRef = useRef(false)
  useEffect(
    () => () => {
      if (!isRetainedRef.current) void discardFile(services, uri)
    },
    [services, uri]
  )
  return () => {
    isRetainedRef.current = true
  }
}

export function VideoResult(props: VideoResultProps): JSX.Element {
  const { file, missingCount, onUnreadablePhoto, onChange } = props
  const { gallery, sharing } = useServices()
  const { showToast } = useOverlays()
  const offerFallback = useGalleryFallback()
  const readyStrings = strings.video.ready
  const retainFile = useFileRetention(file.uri)

  function shareFile(): Promise<void> {
    retainFile()
    return sharing.shareFile(file.uri, 'video/mp4')
  }

  const videoSharing = useAsyncAction(shareFile)
  const gallerySaving = useAsyncAction(async () => {
    // The save can outlast this screen.
    retainFile()
    if (await gallery.requestPermission()) {
      await gallery.saveVideo(file.uri)
      showToast({ message: readyStrings.saved })
    } else {
      await offerFallback(shareFile)
    }
  })

  return (
    <>
      <ScreenHeader
        leading="close"
        title={readyStrings.title}
        subtitle={formatVideoSummary(file.content)}
      />
      <VideoPanel
        stage={
          <VideoPreview
            content={file.content}
            isSuspended={videoSharing.isRunning}
            onUnreadablePhoto={onUnreadablePhoto}
          />
        }
        note={formatResultNote(file, missingCount)}
        actions={
          <>
            <Button
              icon="export-variant"
              label={strings.common.share}
              maxFontScale={MAX_BAR_FONT_SCALE}
              onPress={videoSharing.run}
            />
            <Button
              variant="secondary"
              icon="download"
              label={readyStrings.save}
              maxFontScale={MAX_BAR_FONT_SCALE}
              isBusy={gallerySaving.isRunning}
              onPress={gallerySaving.run}
            />
            <Button
              variant="text"
              label={readyStrings.change}
              maxFontScale={MAX_BAR_FONT_SCALE}
              onPress={onChange}
            />
          </>
        }
      />
    </>
  )
}
