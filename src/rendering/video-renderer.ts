import { UnreadableImageError } from '@/domain/errors'
import { UnreadableVideoPhotoError } from '@/domain/video-errors'
import {
  createVideoTimeline,
  getVideoFrame,
  listVisiblePhotoIndexes,
  VIDEO_SIZES,
} from '@/domain/video-timeline'
import type { FontSet } from '@/services/fonts'
import type { DrawFrame } from '@/services/video-recorder'
import { throwIfCancelled } from '@/utils/async'

import type { ImageSources } from './photo-image'
import { drawVideoFrame, type VideoContent } from './video-frame'
import { disposeSlide, loadSlide, type Slide } from './video-slide'

export interface VideoSources extends ImageSources {
  fonts: FontSet
}

export interface VideoRenderer {
  frameCount: number
  /**
   * Its result is valid until the next call. Rejects with `UnreadableVideoPhotoError`, and with
   * `CancellationError` after `dispose`.
   */
  loadFrame: (frameIndex: number) => Promise<DrawFrame>
  dispose: () => void
}

/** A load's failure is a value, because only the frame that shows the slide reports it. */
type SlideResult = { slide: Slide } | { error: unknown }

/**
 * Holds three slides at most: two for a crossfade, and the next one, which loads ahead. Slides load
 * one at a time, so that the source image of that load is the fourth decoded image.
 */
export function createVideoRenderer(
  sources: VideoSources,
  content: VideoContent,
  slideSize: number
): VideoRenderer {
  const { photos, shape, maxSeconds } = content
  const timeline = createVideoTimeline(photos.length, maxSeconds)
  const controller = new AbortController()
  const loadsByIndex = new Map<number, Promise<SlideResult>>()

  async function loadSlideResult(photoIndex: number): Promise<SlideResult> {
    const photo = photos[photoIndex]
    if (!photo) return { error: new RangeError(`photo not found: photoIndex=${photoIndex}`) }
    try {
      return { slide: await loadSlide(sources, photo, slideSize, controller.signal) }
    } catch (error) {
      if (!(error instanceof UnreadableImageError)) return { error }
      sources.logger.logError('loadSlide', error)
      return { error: new UnreadableVideoPhotoError(photo.id) }
    }
  }

  function requestSlide(photoIndex: number): Promise<SlideResult> {
    const load = loadsByIndex.get(photoIndex) ?? loadSlideResult(photoIndex)
    loadsByIndex.set(photoIndex, load)
    return load
  }

  function releaseSlides(retainedIndexes: readonly number[]): void {
    for (const [photoIndex, load] of loadsByIndex) {
      if (retainedIndexes.includes(photoIndex)) continue
      loadsByIndex.delete(photoIndex)
      void load.then(result => 'slide' in result && disposeSlide(result.slide))
    }
  }

  async function loadFrame(frameIndex: number): Promise<DrawFrame> {
    throwIfCancelled(controller.signal)
    const frame = getVideoFrame(timeline, frameIndex)
    const visibleIndexes = listVisiblePhotoIndexes(frame)
    // After the last photo, the closing pair needs the first.
    const nextIndex = (frame.photoIndex + 1) % photos.length
    releaseSlides([...visibleIndexes, nextIndex])
    const visibleSlides = new Map<number, Slide>()
    for (const photoIndex of visibleIndexes) {
      const result = await requestSlide(photoIndex)
      throwIfCancelled(controller.signal)
      if ('error' in result) throw result.error
      visibleSlides.set(photoIndex, result.slide)
    }
    void requestSlide(nextIndex)

    function getSlide(photoIndex: number): Slide {
      const slide = visibleSlides.get(photoIndex)
      if (!slide) throw new RangeError(`slide not loaded: photoIndex=${photoIndex}`)
      return slide
    }

    return (canvas, { width, height }) => {
      canvas.save()
      canvas.scale(width / VIDEO_SIZES[shape].width, height / VIDEO_SIZES[shape].height)
      drawVideoFrame(canvas, { fonts: sources.fonts, content, frame, getSlide })
      canvas.restore()
    }
  }

  return {
    frameCount: timeline.frameCount,
    loadFrame,
    dispose() {
      controller.abort()
      releaseSlides([])
    },
  }
}
