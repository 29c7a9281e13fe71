import { StorageFullError } from '@/domain/errors'
import type { Size } from '@/domain/geometry'
import { FrameSizeRejectedError, InvalidVideoError } from '@/domain/video-errors'
import { FRAMES_PER_SECOND } from '@/domain/video-timeline'
import type { FileStorage } from '@/services/files'
import type { RecorderHandle, RecordingRequest } from '@/services/video-recorder'
import { writeFile, type FileServices } from '@/storage/file-writes'
import { throwIfCancelled } from '@/utils/async'

export const MAX_VIDEO_BYTE_COUNT = 25_000_000

/** Leaves a margin for an encoder that exceeds its bitrate. */
const TARGET_BYTE_COUNT = 18_000_000
const MAX_BITS_PER_SECOND = 8_000_000
/** The recording, its verified copy, and a margin. */
const REQUIRED_FREE_BYTE_COUNT = 2.4 * MAX_VIDEO_BYTE_COUNT
/** Gives 720×1280 and 720×720, whose sides are multiples of 16, as some encoders require. */
const REDUCED_WIDTH = 720

export type RecordingJob = Omit<RecordingRequest, 'framesPerSecond' | 'bitsPerSecond'>

export interface Recording {
  frameSize: Size
  byteCount: number
}

/** Refuses beforehand, because a recorder reports a full disk late and without its cause. */
export function requireRecordingSpace(files: FileStorage): void {
  const freeByteCount = files.getFreeByteCount()
  if (freeByteCount < REQUIRED_FREE_BYTE_COUNT) {
    throw new StorageFullError(`insufficient space for a video: freeByteCount=${freeByteCount}`)
  }
}

async function recordOnce(
  services: FileServices,
  recorder: RecorderHandle,
  request: RecordingRequest
): Promise<Recording> {
  throwIfCancelled(request.signal)
  requireRecordingSpace(services.files)
  // This creates the directory, which the recorder does not.
  await writeFile(services, request.outputUri, new Uint8Array())
  await recorder.recordVideo(request)
  const byteCount = services.files.getInfo(request.outputUri)?.byteCount ?? 0
  return { frameSize: request.frameSize, byteCount }
}

async function recordAtAcceptedSize(
  services: FileServices,
  recorder: RecorderHandle,
  request: RecordingRequest
): Promise<Recording> {
  try {
    return await recordOnce(services, recorder, request)
  } catch (error) {
    if (!(error instanceof FrameSizeRejectedError)) throw error
    services.logger.logError('recordFullSizeVideo', error)
    const { width, height } = request.frameSize
    const frameSize = { width: REDUCED_WIDTH, height: (height * REDUCED_WIDTH) / width }
    return recordOnce(services, recorder, { ...request, frameSize })
  }
}

/**
 * Records `job`, again at 720 px when the encoder rejects its size, and again at a lower bitrate
 * when the file exceeds `MAX_VIDEO_BYTE_COUNT`. The caller deletes `job.outputUri`.
 */
export async function recordWithinLimits(
  services: FileServices,
  recorder: RecorderHandle,
  job: RecordingJob
): Promise<Recording> {
  const durationSeconds = job.frameCount / FRAMES_PER_SECOND
  const bitsPerSecond = Math.min(
    Math.round((TARGET_BYTE_COUNT * 8) / durationSeconds),
    MAX_BITS_PER_SECOND
  )
  const request = { ...job, framesPerSecond: FRAMES_PER_SECOND, bitsPerSecond }
  const recording = await recordAtAcceptedSize(services, recorder, request)
  if (recording.byteCount <= MAX_VIDEO_BYTE_COUNT) return recording

  const smallerRecording = await recordOnce(services, recorder, {
    ...request,
    frameSize: recording.frameSize,
    bitsPerSecond: Math.round((bitsPerSecond * TARGET_BYTE_COUNT) / recording.byteCount),
  })
  if (smallerRecording.byteCount <= MAX_VIDEO_BYTE_COUNT) return smallerRecording
  throw new InvalidVideoError(`video too large: byteCount=${smallerRecording.byteCount}`)
}
