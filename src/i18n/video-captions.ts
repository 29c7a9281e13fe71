import { StorageFullError, UnreadableImageError } from '@/domain/errors'
import { FrameSizeRejectedError, RecordingInterruptedError } from '@/domain/video-errors'
import { createVideoTimeline, FRAMES_PER_SECOND } from '@/domain/video-timeline'

import { joinDetails } from './captions'
import { getErrorMessage, type ErrorMessage } from './error-messages'
import { strings } from './strings'

interface VideoExtent {
  photos: readonly unknown[]
  maxSeconds: number
}

function getDurationSeconds({ photos, maxSeconds }: VideoExtent): number {
  return createVideoTimeline(photos.length, maxSeconds).frameCount / FRAMES_PER_SECOND
}

/** Formats "40 photos · 15 seconds". */
export function formatVideoSummary(extent: VideoExtent): string {
  return joinDetails(
    strings.common.formatPhotoCount(extent.photos.length),
    strings.video.formatDuration(getDurationSeconds(extent))
  )
}

/** Says how the video differs from what was chosen, and returns null when it does not. */
export function formatVideoNote(
  extent: VideoExtent,
  chosenCount: number,
  missingCount: number
): string | null {
  const { notes } = strings.video
  const fittingCount = extent.photos.length + missingCount
  const seconds = getDurationSeconds(extent)
  const sentences: string[] = []
  if (fittingCount < chosenCount) sentences.push(notes.formatSampled(fittingCount, chosenCount))
  if (missingCount > 0) sentences.push(notes.formatMissing(missingCount))
  if (seconds < extent.maxSeconds) {
    sentences.push(notes.formatShortened(extent.photos.length, seconds))
  }
  return sentences.length > 0 ? sentences.join(' ') : null
}

export function getRecordingErrorMessage(error: unknown): ErrorMessage {
  if (error instanceof RecordingInterruptedError) return strings.video.errors.interrupted
  if (error instanceof FrameSizeRejectedError) return strings.video.errors.sizeRejected
  const hasCommonCause = error instanceof StorageFullError || error instanceof UnreadableImageError
  return hasCommonCause ? getErrorMessage(error) : strings.video.errors.failed
}
