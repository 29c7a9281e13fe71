import { createPicture, type SkPicture } from '@shopify/react-native-skia'
import { useEffect, useEffectEvent, useRef, useState } from 'react'

import type { Size } from '@/domain/geometry'
import { UnreadableVideoPhotoError } from '@/domain/video-errors'
import { FRAMES_PER_SECOND } from '@/domain/video-timeline'
import { useErrorReporter } from '@/hooks/use-async-action'
import type { VideoContent } from '@/rendering/video-frame'
import { createVideoRenderer } from '@/rendering/video-renderer'
import { waitMilliseconds } from '@/utils/async'

import { useVideoSources } from './use-video-sources'

const PREVIEW_SLIDE_SIZE = 720
const FRAME_DURATION_MS = 1000 / FRAMES_PER_SECOND
/** A slow phone drops frames to keep time, but never so many that it skips a photo. */
const MAX_FRAME_STEP = 3

interface PreviewOptions extends Size {
  content: VideoContent
  isPlaying: boolean
  onUnreadablePhoto: (photoId: string) => void
}

/** Plays `content` on a loop. A change of `content` continues from the same part of the video. */
export function usePreviewPicture(options: PreviewOptions): SkPicture | undefined {
  const { content, width, height, isPlaying, onUnreadablePhoto } = options
  const sources = useVideoSources()
  const reportError = useErrorReporter()
  const [picture, setPicture] = useState<SkPicture>()
  const playedFractionRef = useRef(0)

  const handleError = useEffectEvent((error: unknown) => {
    if (error instanceof UnreadableVideoPhotoError) onUnreadablePhoto(error.photoId)
    else reportError(error)
  })

  useEffect(() => {
    const renderer = createVideoRenderer(sources, content, PREVIEW_SLIDE_SIZE)
    const { frameCount } = renderer
    const size = { width, height }

    /** Disposing the renderer ends the loop with a `CancellationError`. */
    async function playFrames(): Promise<void> {
      for (;;) {
        const startMs = performance.now()
        const drawFrame = await renderer.loadFrame(
          Math.floor(playedFractionRef.current * frameCount)
        )
        setPicture(createPicture(canvas => drawFrame(canvas, size), size))
        if (!isPlaying) return
        await waitMilliseconds(Math.max(startMs + FRAME_DURATION_MS - performance.now(), 0))
        const step = Math.min((performance.now() - startMs) / FRAME_DURATION_MS, MAX_FRAME_STEP)
        playedFractionRef.current = (playedFractionRef.current + step / frameCount) % 1
      }
    }

    playFrames().catch(handleError)
    return renderer.dispose
  }, [sources, content, width, height, isPlaying])

  useEffect(() => () => picture?.dispose(), [picture])

  return picture
}
