import type { Size } from './geometry'
import type { Preferences } from './schemas'

export const FRAMES_PER_SECOND = 30
export const MIN_VIDEO_PHOTO_COUNT = 2
export const CLOSING_FRAME_COUNT = 2 * FRAMES_PER_SECOND

export type VideoStyle = Preferences['videoStyle']
export type VideoShape = Preferences['videoShape']

export const VIDEO_SIZES: Record<VideoShape, Size> = {
  story: { width: 1080, height: 1920 },
  square: { width: 1080, height: 1080 },
}

const MIN_FRAMES_PER_PHOTO = 3
/** With few photos, this makes the video shorter than the chosen length. */
const MAX_FRAMES_PER_PHOTO = FRAMES_PER_SECOND
const MAX_FADE_FRAME_COUNT = 12
const CLOSING_FADE_FRAME_COUNT = 8

export interface VideoTimeline {
  photoCount: number
  /** Includes the closing frames. */
  frameCount: number
}

export interface VideoFrame {
  photoIndex: number
  /** Below 1, the photo is fading in over the one before it. */
  photoOpacity: number
  /** The photo whose day and age are shown: the more visible of the two. */
  captionIndex: number
  /** The part of the photo sequence that has played, from 0 to 1. */
  progress: number
  /** The opacity of the closing pair, which covers the last photo. */
  closingOpacity: number
}

function getMaxSequenceFrameCount(maxSeconds: number): number {
  return maxSeconds * FRAMES_PER_SECOND - CLOSING_FRAME_COUNT
}

export function getMaxPhotoCount(maxSeconds: number): number {
  return Math.floor(getMaxSequenceFrameCount(maxSeconds) / MIN_FRAMES_PER_PHOTO)
}

/** `photoCount` must not exceed `getMaxPhotoCount(maxSeconds)`. */
export function createVideoTimeline(photoCount: number, maxSeconds: number): VideoTimeline {
  const sequenceFrameCount = Math.min(
    photoCount * MAX_FRAMES_PER_PHOTO,
    getMaxSequenceFrameCount(maxSeconds)
  )
  return { photoCount, frameCount: sequenceFrameCount + CLOSING_FRAME_COUNT }
}

/** No frame of a fade is fully transparent, because it would repeat the frame before it. */
function getFadeOpacity(frameOffset: number, fadeFrameCount: number): number {
  return Math.min((frameOffset + 1) / (fadeFrameCount + 1), 1)
}

export function getVideoFrame(timeline: VideoTimeline, frameIndex: number): VideoFrame {
  const { photoCount, frameCount } = timeline
  const sequenceFrameCount = frameCount - CLOSING_FRAME_COUNT
  if (frameIndex >= sequenceFrameCount) {
    return {
      photoIndex: photoCount - 1,
      photoOpacity: 1,
      captionIndex: photoCount - 1,
      progress: 1,
      closingOpacity: getFadeOpacity(frameIndex - sequenceFrameCount, CLOSING_FADE_FRAME_COUNT),
    }
  }
  const photoIndex = Math.floor((frameIndex * photoCount) / sequenceFrameCount)
  const firstFrameIndex = Math.ceil((photoIndex * sequenceFrameCount) / photoCount)
  const framesPerPhoto = Math.floor(sequenceFrameCount / photoCount)
  const fadeFrameCount = Math.min(Math.ceil(framesPerPhoto / 2), MAX_FADE_FRAME_COUNT)
  const photoOpacity =
    photoIndex === 0 ? 1 : getFadeOpacity(frameIndex - firstFrameIndex, fadeFrameCount)
  return {
    photoIndex,
    photoOpacity,
    captionIndex: photoOpacity >= 0.5 ? photoIndex : photoIndex - 1,
    progress: (frameIndex + 1) / sequenceFrameCount,
    closingOpacity: 0,
  }
}

/** Lists the indexes of the one or two photos that `frame` shows. */
export function listVisiblePhotoIndexes(frame: VideoFrame): number[] {
  const { photoIndex, photoOpacity, closingOpacity } = frame
  if (closingOpacity > 0) return [0, photoIndex]
  return photoOpacity < 1 ? [photoIndex - 1, photoIndex] : [photoIndex]
}
