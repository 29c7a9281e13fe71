import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { Image } from 'expo-image'

import { getPhotoUri } from '@/storage/photo-files'
import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import { openCat, pressControl, renderApp, restartApp } from '../../../testing/app'
import { createId, createPhoto, seedCat, seedPhoto } from '../../../testing/library'
import { CatListScreen } from '../CatListScreen'

/** Days 9, 2 and 5, so that creation order differs from date order. */
const PHOTO_DATES = ['2025-03-09', '2025-03-02', '2025-03-05']
/** React's asynchronous `act` settles through these. */
const FAKE_TIMER_OPTIONS = { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }
const DECODE_FAILURE = { error: 'decoding failed' }

let services
let cat
let photos

beforeEach(async () => {
  services = createFakeServices()
  const seeded = await seedCat(services, { photoDates: PHOTO_DATES })
  cat = seeded.cat
  photos = seeded.photos
})

afterEach(() => jest.useRealTimers())

async function openTimeline() {
  await renderApp(services)
  await openCat()
}

function listImages() {
  return screen
    .queryAllByTestId('playback-layer', { includeHiddenElements: true })
    .flatMap(layer => within(layer).UNSAFE_queryAllByType(Image))
}

function runTimers(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs))
}

/** Runs the pending loads without advancing time, and fires `eventName` on each image view. */
async function loadImages(eventName = 'display', event = undefined) {
  for (let round = 0; round < 3; round++) {
    await runTimers(0)
    listImages().forEach(image => fireEvent(image, eventName, event))
  }
}

async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
    await runTimers(Math.min(500, durationMs - elapsedMs))
    await loadImages()
  }
}

function pressNow(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
}

/** Switches to fake timers, and displays the first frame. */
async function startPlayback() {
  jest.useFakeTimers(FAKE_TIMER_OPTIONS)
  pressNow('Play')
  await loadImages()
}

function navigateToPlayback(photoIds) {
  const { navigation } = screen.UNSAFE_getByType(CatListScreen).props
  act(() => navigation.navigate('Playback', { catId: cat.id, photoIds }))
}

async function startSelectionPlayback(photoIds) {
  jest.useFakeTimers(FAKE_TIMER_OPTIONS)
  navigateToPlayback(photoIds)
  await loadImages()
}

function getDisplayedDay() {
  return screen.getByRole('img', { name: /^Day/ }).props['aria-label'].split(',')[0]
}

function hasEnded() {
  return screen.queryByRole('button', { name: 'Play again' }) !== null
}

async function addPhotosWithoutFiles(photoCount) {
  const fields = { catId: cat.id, takenAt: '2025-03-10T12:00:00.000Z' }
  const addedPhotos = Array.from({ length: photoCount }, () => createPhoto(fields))
  await writeRecords(services.records, { photos: addedPhotos })
}

describe('playback', () => {
  test('acceptance 5: three photos play oldest first and last 3 s at speed 1', async () => {
    await openTimeline()
    await startPlayback()

    const samples = []
    for (const durationMs of [999, 1, 999, 1, 999, 1]) {
      await advanceTime(durationMs)
      samples.push(hasEnded() ? 'ended' : getDisplayedDay())
    }

    expect(samples).toEqual(['Day 2', 'Day 5', 'Day 5', 'Day 9', 'Day 9', 'ended'])
  })

  test('replays from the first photo', async () => {
    await openTimeline()
    await startPlayback()
    await advanceTime(3000)

    pressNow('Play again')

    expect(getDisplayedDay()).toBe('Day 2')
  })

  test('starts over when the loop is on', async () => {
    await openTimeline()
    await startPlayback()

    pressNow('Turn loop on')
    await advanceTime(4000)

    expect(getDisplayedDay()).toBe('Day 5')
  })

  test('stays on its photo while paused', async () => {
    await openTimeline()
    await startPlayback()

    pressNow('Pause')
    await advanceTime(1500)

    expect(getDisplayedDay()).toBe('Day 2')
  })

  test('shows the photo that the slider selects', async () => {
    await openTimeline()
    await startPlayback()

    fireEvent(screen.getByRole('adjustable', { name: 'Photo' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    })

    expect(getDisplayedDay()).toBe('Day 5')
  })

  test('plays a single photo for one frame', async () => {
    await openTimeline()
    await startSelectionPlayback([photos[0].id])

    await advanceTime(1000)

    expect([getDisplayedDay(), hasEnded()]).toEqual(['Day 9', true])
  })

  test('a selection leaves out a photo that is no longer stored', async () => {
    await openTimeline()
    await startSelectionPlayback([photos[0].id, createId(), photos[2].id])

    const firstDay = getDisplayedDay()
    await advanceTime(1000)

    expect([firstDay, getDisplayedDay()]).toEqual(['Day 5', 'Day 9'])
    expect(screen.getByText('2 photos')).toBeOnTheScreen()
  })

  test('leads back to the timeline when no selected photo remains', async () => {
    await openTimeline()
    await startSelectionPlayback([createId()])

    pressNow('Back to the timeline')

    expect(screen.getByRole('tab', { name: 'Timeline' })).toBeOnTheScreen()
  })

  test('plays past a photo whose file is missing', async () => {
    await services.files.deleteFile(getPhotoUri(services.files, photos[2].id))
    await openTimeline()
    await startPlayback()

    await advanceTime(2000)

    expect(getDisplayedDay()).toBe('Day 9')
  })

  test('plays past an image that the view cannot decode', async () => {
    await openTimeline()
    jest.useFakeTimers(FAKE_TIMER_OPTIONS)
    pressNow('Play')
    await loadImages('error', DECODE_FAILURE)
    // The rendition is rebuilt once before the photo counts as unreadable.
    await loadImages('error', DECODE_FAILURE)

    await runTimers(1000)

    expect(getDisplayedDay()).toBe('Day 5')
  })

  test('holds four images of 3,000', async () => {
    await addPhotosWithoutFiles(2997)
    await renderApp(services)
    await startSelectionPlayback(undefined)

    await advanceTime(5000)

    expect(screen.getAllByTestId('playback-layer', { includeHiddenElements: true })).toHaveLength(4)
  })

  test('keeps the screen awake until the end', async () => {
    await openTimeline()
    await startPlayback()
    const countWhilePlaying = services.device.keepAwakeCount

    await advanceTime(3000)

    expect([countWhilePlaying, services.device.keepAwakeCount]).toEqual([1, 0])
  })

  test('lets the screen sleep after closing', async () => {
    await openTimeline()
    await startPlayback()

    pressNow('Close')

    expect(services.device.keepAwakeCount).toBe(0)
  })

  test('pauses in the background', async () => {
    await openTimeline()
    await startPlayback()

    act(() => services.device.setForeground(false))
    await advanceTime(1500)

    expect(getDisplayedDay()).toBe('Day 2')
  })

  test('plays only the favorites on request', async () => {
    await seedPhoto(services, {
      catId: cat.id,
      isFavorite: true,
      takenAt: '2025-03-07T12:00:00.000Z',
    })
    await openTimeline()
    await startPlayback()

    pressNow('Favorites only', 'checkbox')
    await loadImages()
    await advanceTime(1000)

    expect([getDisplayedDay(), hasEnded()]).toEqual(['Day 7', true])
  })

  test('remembers the loop after a restart', async () => {
    await openTimeline()
    await pressControl('Play')
    await pressControl('Turn loop on')

    await restartApp(services)
    await openCat()
    await startPlayback()
    await advanceTime(4000)

    expect(getDisplayedDay()).toBe('Day 5')
  })

  test('remembers the speed after a restart', async () => {
    await openTimeline()
    await pressControl('Play')
    await pressControl('0.5 s', 'radio')

    await restartApp(services)
    await openCat()
    await startPlayback()
    await advanceTime(1500)

    expect(hasEnded()).toBe(true)
  })
})
