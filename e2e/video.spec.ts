import { createVideoTimeline, getVideoFrame } from '@/domain/video-timeline'
import { getPrintLayout } from '@/rendering/print-layout'
import { VIDEO_LAYOUTS } from '@/rendering/video-layout'

import { chooseCatMenuItem, getButton, pressButton } from './support/controls'
import { createGrowthPhotos, LONGEST_NAME, seedCat } from './support/library'
import { listPhotoPaths } from './support/photos'
import { expect, test } from './support/test'
import { getFrameDistance, probeVideo, readFrames, renderAlignedPhoto } from './support/video'

/** Without `PHOTO_DIRECTORY`, this many drawn kittens fill 15 seconds. */
const DRAWN_PHOTO_COUNT = 16
const RECORDING_TIMEOUT_MS = 600_000
const SAMPLE_SIZE = { width: 32, height: 32 }

async function seedGrowth(app, name) {
  const photoPaths = listPhotoPaths()
  const photos = createGrowthPhotos(photoPaths.length || DRAWN_PHOTO_COUNT, 12, photoPaths).map(
    (photo, index) => ({ ...photo, isFavorite: index % 8 === 0 })
  )
  return (await seedCat(app, { name, startDateType: 'birth', photos })).photos
}

async function openPausedVideo(page, catName) {
  await chooseCatMenuItem(page, /^Growth video/, catName)
  await pressButton(page, 'Pause the preview')
}

function readPhotoFrames(filePath) {
  const { print } = VIDEO_LAYOUTS.story.prints
  const { photo } = getPrintLayout(print.width)
  return readFrames(filePath, { ...photo, x: print.x + photo.x, y: print.y + photo.y }, SAMPLE_SIZE)
}

/** The played part of the progress bar is darker than the rest, and grows by 2 px each frame. */
function listRepeatedFrameIndexes(filePath, frameCount) {
  const { progressBar } = VIDEO_LAYOUTS.story.prints
  const rows = readFrames(filePath, progressBar, { width: progressBar.width, height: 1 })
  const playedWidths = rows.slice(0, frameCount).map(row => row.findLastIndex(value => value < 176))
  return [...playedWidths.keys()].filter(
    index => index > 2 && playedWidths[index] <= playedWidths[index - 1]
  )
}

test('journey: exports a 15 s Story of the lined-up photos', async ({ app, page }) => {
  test.slow()
  const photos = await seedGrowth(app, 'Miso')
  await openPausedVideo(page, 'Miso')
  await app.saveScreen('video')

  await pressButton(page, 'Make video')
  await page.getByText('Your video is ready').waitFor({ timeout: RECORDING_TIMEOUT_MS })
  await pressButton(page, 'Pause the preview')
  await app.saveScreen('video-ready')

  const video = await app.captureDownload(() => pressButton(page, 'Share'), 'growth.mp4')

  await test.step('is an H.264 file of the right size and length, without metadata', () => {
    const { streams, format } = probeVideo(video.path)
    expect(video.fileName).toBe('Miso growing up.mp4')
    expect(video.bytes.length).toBeLessThan(25_000_000)
    expect(Number(format.duration)).toBeCloseTo(15, 1)
    expect(streams).toMatchObject([
      { codec_name: 'h264', width: 1080, height: 1920, avg_frame_rate: '30/1', nb_frames: '450' },
    ])
    expect(JSON.stringify(format.tags)).not.toMatch(/location|make|model|android/i)
  })

  const frames = readPhotoFrames(video.path)

  await test.step('has no blank frame', () => {
    const contrasts = frames.map(frame => Math.max(...frame) - Math.min(...frame))
    expect(Math.min(...contrasts)).toBeGreaterThan(40)
  })

  await test.step('repeats no frame of the photo sequence', () => {
    expect(listRepeatedFrameIndexes(video.path, 390)).toEqual([])
  })

  await test.step('shows each photo in its own frames, oldest first', async () => {
    const references = await Promise.all(
      photos.map(photo => renderAlignedPhoto(page, photo, SAMPLE_SIZE.width))
    )
    const timeline = createVideoTimeline(photos.length, 15)
    const wrongFrameIndexes = [...frames.keys()].filter(frameIndex => {
      const { photoIndex, photoOpacity, closingOpacity } = getVideoFrame(timeline, frameIndex)
      if (photoOpacity < 1 || closingOpacity > 0) return false
      const distances = references.map(image => getFrameDistance(frames[frameIndex], image))
      return distances[photoIndex] > Math.min(...distances)
    })
    expect(wrongFrameIndexes).toEqual([])
  })
})

test('cancels a square video of the longest name without leaving a file', async ({ app, page }) => {
  await seedGrowth(app, LONGEST_NAME)
  await openPausedVideo(page, LONGEST_NAME)
  for (const name of ['Full frame', 'Square', '30 s']) {
    await page.getByRole('radio', { name }).click()
  }
  await app.saveScreen('video-square')
  await pressButton(page, 'Make video')
  await page.getByText(/of \d+ frames/).waitFor()

  await pressButton(page, 'Cancel')

  await expect(getButton(page, 'Make video')).toBeEnabled()
  await expect
    .poll(async () => (await app.listFiles('cache')).filter(name => name.endsWith('.mp4')))
    .toEqual([])
})

test('says that the background interrupted a recording', async ({ app, page }) => {
  await seedGrowth(app, 'Miso')
  await openPausedVideo(page, 'Miso')
  await pressButton(page, 'Make video')
  await page.getByText(/of \d+ frames/).waitFor()

  await app.setForeground(false)

  await expect(page.getByText('The video was interrupted')).toBeVisible()
  await app.saveScreen('video-interrupted')
})
