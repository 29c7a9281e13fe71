import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useRef, useState, type Ref } from 'react'

import { RecordingInterruptedError } from '@/domain/video-errors'
import { createVideoFile, type VideoFile, type VideoProgress } from '@/export/video-file'
import { useServices } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import type { VideoContent } from '@/rendering/video-frame'
import type { RecorderHandle } from '@/services/video-recorder'
import { discardFile } from '@/storage/file-writes'

import { useVideoSources } from './use-video-sources'

export interface RecordingCallbacks {
  onFinish: (file: VideoFile) => void
  onError: (error: unknown) => void
}

interface VideoRecording {
  /** Attach it to the recorder's view. */
  recorderRef: Ref<RecorderHandle>
  progress: VideoProgress
}

/** Records `content` from the mount on. Unmounting, the background and a blur cancel it. */
export function useVideoRecording(
  content: VideoContent,
  { onFinish, onError }: RecordingCallbacks
): VideoRecording {
  const services = useServices()
  const navigation = useNavigation()
  const sources = useVideoSources()
  const { suspendToasts } = useOverlays()
  const recorderRef = useRef<RecorderHandle>(null)
  const [progress, setProgress] = useState<VideoProgress>({
    phase: 'preparing',
    completedCount: 0,
    totalCount: content.photos.length,
  })
  const reportFile = useEffectEvent(onFinish)
  const reportError = useEffectEvent((error: unknown) => {
    services.logger.logError('recordVideo', error)
    onError(error)
  })

  useEffect(() => services.device.keepScreenAwake(), [services])
  // Android would record a toast that lies over the canvas.
  useEffect(suspendToasts, [suspendToasts])

  useEffect(() => {
    const recorder = recorderRef.current
    if (!recorder) throw new Error('recorder view not mounted: recorderRef.current=null')
    const controller = new AbortController()
    const { signal } = controller
    const interruptRecording = (reason: 'background' | 'blur'): void => {
      controller.abort()
      reportError(new RecordingInterruptedError(`recording interrupted: reason=${reason}`))
    }
    const unsubscribeFromForeground = services.device.subscribeToForeground(isForeground => {
      if (!isForeground) interruptRecording('background')
    })
    // A pressed reminder opens a route above this one, and iOS would record blank frames.
    const unsubscribeFromBlur = navigation.addListener('blur', () => interruptRecording('blur'))
    createVideoFile({ services, sources, recorder }, content, { signal, onProgress: setProgress })
      .then(file => (signal.aborted ? discardFile(services, file.uri) : reportFile(file)))
      .catch((error: unknown) => {
        if (!signal.aborted) reportError(error)
      })
    return () => {
      unsubscribeFromForeground()
      unsubscribeFromBlur()
      controller.abort()
    }
  }, [services, navigation, sources, content])

  return { recorderRef, progress }
}
