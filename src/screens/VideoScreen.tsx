import { useState, type JSX } from 'react'

import { Screen } from '@/components/ui/Screen'
import { useVideoDraft } from '@/components/video/use-video-draft'
import { VideoEditor } from '@/components/video/VideoEditor'
import { VideoRecording } from '@/components/video/VideoRecording'
import { VideoResult } from '@/components/video/VideoResult'
import type { VideoFile } from '@/export/video-file'
import { useServices } from '@/hooks/use-app-context'
import type { ErrorMessage } from '@/i18n/error-messages'
import { getRecordingErrorMessage } from '@/i18n/video-captions'
import type { RootScreenProps } from '@/navigation/types'
import type { VideoContent } from '@/rendering/video-frame'
import type { VideoRecorder } from '@/services/video-recorder'

type VideoStep =
  | { name: 'editing'; failure: ErrorMessage | null }
  /** `content` is fixed, because the photos can change while they are recorded. */
  | { name: 'recording'; recorder: VideoRecorder; content: VideoContent }
  | { name: 'ready'; file: VideoFile; missingCount: number }

export function VideoScreen({ route }: RootScreenProps<'Video'>): JSX.Element {
  const { haptics, videoRecorder: recorder } = useServices()
  const draft = useVideoDraft(route.params.catId, route.params.photoIds)
  const [step, setStep] = useState<VideoStep>({ name: 'editing', failure: null })
  const showEditor = (): void => setStep({ name: 'editing', failure: null })

  function showResult(file: VideoFile, requestedContent: VideoContent): void {
    const skippedCount = requestedContent.photos.length - file.content.photos.length
    haptics.play('success')
    setStep({ name: 'ready', file, missingCount: draft.missingCount + skippedCount })
  }

  return (
    <Screen>
      {step.name === 'editing' && (
        <VideoEditor
          draft={draft}
          failure={step.failure}
          onRecord={
            recorder && (() => setStep({ name: 'recording', recorder, content: draft.content }))
          }
          onDismissFailure={showEditor}
        />
      )}
      {step.name === 'recording' && (
        <VideoRecording
          recorder={step.recorder}
          content={step.content}
          onFinish={file => showResult(file, step.content)}
          onError={error => setStep({ name: 'editing', failure: getRecordingErrorMessage(error) })}
          onCancel={showEditor}
        />
      )}
      {step.name === 'ready' && (
        <VideoResult
          file={step.file}
          missingCount={step.missingCount}
          onUnreadablePhoto={draft.omitPhoto}
          onChange={showEditor}
        />
      )}
    </Screen>
  )
}
