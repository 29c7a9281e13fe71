import type { SkCanvas } from '@shopify/react-native-skia'
import type { ComponentType, Ref } from 'react'

import type { Size } from '@/domain/geometry'

/** Draws one frame of a video, scaled to fill `size`. */
export type DrawFrame = (canvas: SkCanvas, size: Size) => void

export interface RecordingRequest {
  /** Its directory must exist. */
  outputUri: string
  frameSize: Size
  frameCount: number
  framesPerSecond: number
  bitsPerSecond: number
  /** Called for each frame in order. Its result is valid until the next call. */
  loadFrame: (frameIndex: number) => Promise<DrawFrame>
  signal: AbortSignal
}

export interface RecorderHandle {
  /**
   * Writes an H.264 MP4 file, and rejects with `FrameSizeRejectedError` when the encoder refuses
   * `frameSize`. On a full disk it can resolve with a truncated file, so verify the result.
   */
  recordVideo(request: RecordingRequest): Promise<void>
}

export interface RecorderViewProps extends Size {
  ref: Ref<RecorderHandle>
}

export interface VideoRecorder {
  /**
   * Shows each frame as it is recorded. Android captures the window's pixels, so the view must be
   * as large as possible, inside the window, uncovered, unclipped and untransformed.
   */
  View: ComponentType<RecorderViewProps>
}
