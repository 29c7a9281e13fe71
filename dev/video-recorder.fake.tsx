import { useImperativeHandle, type JSX } from 'react'
import { View } from 'react-native'

import { FrameSizeRejectedError } from '@/domain/video-errors'
import type {
  RecorderHandle,
  RecorderViewProps,
  RecordingRequest,
  VideoRecorder,
} from '@/services/video-recorder'
import { throwIfCancelled, waitMilliseconds } from '@/utils/async'

import type { FakeFileStorage } from './files.fake'
import { createMp4Bytes } from './mp4.fake'

const POLL_INTERVAL_MS = 10
const TRUNCATED_BYTE_COUNT = 40

export class FakeVideoRecorder implements VideoRecorder, RecorderHandle {
  /** `truncate` resolves without a whole file, as Android does when finalization fails. */
  mode: 'ok' | 'fail' | 'truncate' = 'ok'
  /** The encoder rejects wider frames. */
  maxWidth = 1080
  /** The file's size as a multiple of what the requested bitrate gives. */
  bitrateRatio = 0.001
  /** While true, a recording waits before its first frame, with a partial file on the disk. */
  isHeld = false
  readonly requests: RecordingRequest[] = []

  constructor(private readonly files: FakeFileStorage) {}

  readonly View = ({ ref, width, height }: RecorderViewProps): JSX.Element => {
    // eslint-disable-next-line react-hooks/rules-of-hooks -- This property is a function component.
    useImperativeHandle(ref, () => this)
    return <View testID="recorder-view" style={{ width, height }} />
  }

  async recordVideo(request: RecordingRequest): Promise<void> {
    const { outputUri, frameSize, frameCount, framesPerSecond, bitsPerSecond, signal } = request
    this.requests.push(request)
    if (!this.files.getInfo(outputUri)) throw new Error(`no directory: outputUri=${outputUri}`)
    if (frameSize.width > this.maxWidth) {
      throw new FrameSizeRejectedError(`encoder setup failed: width=${frameSize.width}`)
    }
    const mediaByteCount = ((bitsPerSecond / 8) * frameCount * this.bitrateRatio) / framesPerSecond
    const bytes = createMp4Bytes(frameCount, Math.round(mediaByteCount))
    this.files.setBytes(outputUri, bytes.subarray(0, -TRUNCATED_BYTE_COUNT))
    while (this.isHeld && !signal.aborted) await waitMilliseconds(POLL_INTERVAL_MS)
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      throwIfCancelled(signal)
      await request.loadFrame(frameIndex)
    }
    if (this.mode === 'fail') throw new Error('recording failed: mode=fail')
    if (this.mode === 'ok') this.files.setBytes(outputUri, bytes)
  }
}
