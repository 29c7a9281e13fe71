import { createPicture, SkiaPictureView, type SkPicture } from '@shopify/react-native-skia'
import { memo, useEffect, useImperativeHandle, useRef, useState, type JSX } from 'react'
import { RecordingView, useViewRecorder } from 'react-native-view-recorder'
import { runOnUIAsync } from 'react-native-worklets'

import { FrameSizeRejectedError } from '@/domain/video-errors'
import { throwIfCancelled, waitMilliseconds } from '@/utils/async'

import { getErrorCode } from '../error-code'
import type { DrawFrame, RecorderViewProps, RecordingRequest } from '../video-recorder'

/** Android creates a new canvas's surface some frames after the mount; before that it is blank. */
const SURFACE_CREATION_MS = 300
/** Android's code for every failure to configure the encoder. */
const ENCODER_SETUP_ERROR_CODE = 'START_SESSION_ERROR'

interface ShownFrame {
  picture: SkPicture
  onCommit: () => void
}

/**
 * Skia signals no presentation. It draws on the UI thread, whose tasks run in order, so the draw
 * precedes this worklet however busy that thread is. The window then needs two frames.
 */
async function waitForPresentation(): Promise<void> {
  await runOnUIAsync(() => {
    'worklet'
  })
  await new Promise(requestAnimationFrame)
  await new Promise(requestAnimationFrame)
}

/**
 * `SkiaPictureView` redraws on every render, and ignores a picture that arrives during a redraw.
 * Without `memo`, a progress update could therefore make the recording repeat the previous frame.
 */
export const RecorderView = memo(function RecorderView(props: RecorderViewProps): JSX.Element {
  const { ref, width, height } = props
  const recorder = useViewRecorder()
  const [frame, setFrame] = useState<ShownFrame | null>(null)

  // A recording can start before the view is measured.
  const sizeRef = useRef({ width, height })

  useEffect(() => {
    sizeRef.current = { width, height }
  }, [width, height])

  useEffect(() => {
    frame?.onCommit()
    return () => frame?.picture.dispose()
  }, [frame])

  function showFrame(drawFrame: DrawFrame): Promise<void> {
    const size = sizeRef.current
    const picture = createPicture(canvas => drawFrame(canvas, size), size)
    return new Promise(onCommit => setFrame({ picture, onCommit }))
  }

  async function recordVideo(request: RecordingRequest): Promise<void> {
    const { frameSize, signal } = request
    // An unmounted view commits nothing, and Android runs no animation frame in the background.
    const cancellation = new Promise(resolve => signal.addEventListener('abort', resolve))
    await waitMilliseconds(SURFACE_CREATION_MS)
    try {
      await recorder.record({
        ...frameSize,
        output: decodeURIComponent(request.outputUri.slice('file://'.length)),
        codec: 'h264',
        fps: request.framesPerSecond,
        bitrate: request.bitsPerSecond,
        totalFrames: request.frameCount,
        signal,
        async onFrame({ frameIndex }) {
          const drawFrame = await request.loadFrame(frameIndex)
          await Promise.race([showFrame(drawFrame).then(waitForPresentation), cancellation])
          // The library checks `signal` only between frames, and would capture this one.
          throwIfCancelled(signal)
        },
      })
    } catch (cause) {
      if (getErrorCode(cause) !== ENCODER_SETUP_ERROR_CODE) throw cause
      const description = `width=${frameSize.width} height=${frameSize.height}`
      throw new FrameSizeRejectedError(`encoder setup failed: ${description}`, { cause })
    }
  }

  useImperativeHandle(ref, () => ({ recordVideo }))

  return (
    <RecordingView sessionId={recorder.sessionId} style={{ width, height }}>
      <SkiaPictureView picture={frame?.picture} style={{ width, height }} />
    </RecordingView>
  )
})
