import fc from 'fast-check'

import { VIDEO_SECONDS_OPTIONS } from '../schemas'
import {
  CLOSING_FRAME_COUNT,
  createVideoTimeline,
  getMaxPhotoCount,
  getVideoFrame,
} from '../video-timeline'

const timelineArbitrary = fc
  .constantFrom(...VIDEO_SECONDS_OPTIONS)
  .chain(maxSeconds =>
    fc
      .integer({ min: 2, max: getMaxPhotoCount(maxSeconds) })
      .map(photoCount => createVideoTimeline(photoCount, maxSeconds))
  )

function listFrames(timeline) {
  return Array.from({ length: timeline.frameCount }, (_, index) => getVideoFrame(timeline, index))
}

function listSequenceFrames(timeline) {
  return listFrames(timeline).slice(0, -CLOSING_FRAME_COUNT)
}

test.each([
  [8, 60],
  [15, 130],
  [30, 280],
])('%i seconds hold %i photos', (seconds, photoCount) => {
  expect(getMaxPhotoCount(seconds)).toBe(photoCount)
})

test.each([
  { photoCount: 40, maxSeconds: 15, frameCount: 450 },
  { photoCount: 60, maxSeconds: 8, frameCount: 240 },
  { photoCount: 2, maxSeconds: 30, frameCount: 120 },
  { photoCount: 12, maxSeconds: 15, frameCount: 420 },
])('$photoCount photos in $maxSeconds s take $frameCount frames', example => {
  const timeline = createVideoTimeline(example.photoCount, example.maxSeconds)

  expect(timeline.frameCount).toBe(example.frameCount)
})

test('shows every photo in order, for 3 to 30 frames', () => {
  fc.assert(
    fc.property(timelineArbitrary, timeline => {
      const indexes = listSequenceFrames(timeline).map(frame => frame.photoIndex)
      const frameCounts = Array.from(
        { length: timeline.photoCount },
        (_, index) => indexes.lastIndexOf(index) - indexes.indexOf(index) + 1
      )

      expect(indexes).toEqual([...indexes].sort((first, second) => first - second))
      expect(frameCounts.filter(count => count < 3 || count > 30)).toEqual([])
    })
  )
})

test('fades each later photo in, and completes the fade before the next photo', () => {
  fc.assert(
    fc.property(timelineArbitrary, timeline => {
      const frames = listSequenceFrames(timeline)
      const opacitiesAtChanges = frames.flatMap((frame, index) =>
        index > 0 && frame.photoIndex !== frames[index - 1].photoIndex
          ? [{ before: frames[index - 1].photoOpacity, after: frame.photoOpacity }]
          : []
      )

      return opacitiesAtChanges.every(({ before, after }) => before === 1 && after > 0 && after < 1)
    })
  )
})

test('starts on the whole first photo', () => {
  expect(getVideoFrame(createVideoTimeline(40, 15), 0)).toMatchObject({
    photoIndex: 0,
    photoOpacity: 1,
    closingOpacity: 0,
  })
})

test('captions the more visible photo of a crossfade', () => {
  const frames = listFrames(createVideoTimeline(60, 8)).slice(3, 6)

  expect(frames.map(({ photoOpacity, captionIndex }) => [photoOpacity, captionIndex])).toEqual([
    [1 / 3, 0],
    [2 / 3, 1],
    [1, 1],
  ])
})

test('ends on two seconds of the closing pair', () => {
  fc.assert(
    fc.property(timelineArbitrary, timeline => {
      const firstClosingIndex = listFrames(timeline).findIndex(frame => frame.closingOpacity > 0)

      expect(timeline.frameCount - firstClosingIndex).toBe(60)
    })
  )
})
