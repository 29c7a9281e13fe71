import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { getPhotoUri } from '@/storage/photo-files'
import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import { flushAsyncWork, openCat, pressControl, renderApp, restartApp } from '../../../testing/app'
import { readStoredRecords, seedCat } from '../../../testing/library'

const PHOTO_LABEL = /^Day \d+,/

let services
let photos

beforeEach(async () => {
  services = createFakeServices()
  photos = (await seedCat(services, { photoDates: ['2025-03-02', '2025-03-03'] })).photos
  await renderApp(services)
})

/** Lays the square photo out at 400 x 400 points. */
async function openAlignment() {
  await openCat()
  await pressControl('More for Miso')
  await pressControl(/^Line up,/)
  await layOutPhoto()
}

async function layOutPhoto() {
  const photo = await screen.findByRole('img', { name: PHOTO_LABEL })
  fireEvent(photo, 'layout', { nativeEvent: { layout: { width: 400, height: 400 } } })
  await flushAsyncWork(20)
}

async function touchPhoto(...positions) {
  act(() => fireGestureHandler(getByGestureTestId('eye-point-editor'), positions))
  await flushAsyncWork(20)
}

async function tapEyes() {
  await touchPhoto({ x: 100, y: 200 })
  await touchPhoto({ x: 300, y: 200 })
}

async function saveFirstPhoto() {
  await pressControl('Save and next')
  await screen.findByText('2 of 2')
  return (await readStoredRecords(services)).photos.find(photo => photo.id === photos[0].id)
}

async function performAction(name, actionName) {
  const element = await screen.findByRole('img', { name })
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } })
  await flushAsyncWork()
}

test('saves two taps as fractions of the oldest photo', async () => {
  await openAlignment()

  await tapEyes()

  expect((await saveFirstPhoto()).alignment).toEqual({
    eyePoints: [
      { x: 0.25, y: 0.5 },
      { x: 0.75, y: 0.5 },
    ],
    isScaleMatched: true,
  })
})

test('leaves the stored file unchanged', async () => {
  await openAlignment()
  await tapEyes()

  await saveFirstPhoto()

  const hash = await services.files.getHash(getPhotoUri(services.files, photos[0].id))
  expect(hash).toBe(photos[0].contentHash)
})

test('moves a point by the distance of a drag', async () => {
  await openAlignment()
  await tapEyes()

  await touchPhoto({ x: 310, y: 200 }, { x: 310, y: 220 }, { x: 310, y: 240 })

  expect((await saveFirstPhoto()).alignment.eyePoints[1]).toEqual({ x: 0.75, y: 0.6 })
})

test('stores the points of a rotated photo before rotation', async () => {
  await openAlignment()
  await pressControl('Rotate')
  await flushAsyncWork(20)

  await tapEyes()

  const { alignment, rotationDegrees } = await saveFirstPhoto()
  expect(rotationDegrees).toBe(90)
  expect(alignment.eyePoints[0]).toEqual({ x: expect.closeTo(0.5), y: expect.closeTo(0.75) })
})

test('refuses points that are too close together', async () => {
  await openAlignment()

  await touchPhoto({ x: 100, y: 200 })
  await touchPhoto({ x: 103, y: 200 })

  expect(await screen.findByText('Too close together')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Save and next' })).toBeDisabled()
})

test('clears the points on Reset', async () => {
  await openAlignment()
  await tapEyes()

  await pressControl('Reset')

  expect(screen.queryByRole('img', { name: /^Eye ring/ })).toBeNull()
})

test('counts only the saved photos after a skip', async () => {
  await openAlignment()
  await pressControl('Skip')
  await layOutPhoto()

  await tapEyes()
  await pressControl('Save')

  expect(await screen.findByText('1 photo lined up')).toBeOnTheScreen()
})

test('remembers Match face size after a restart', async () => {
  await openAlignment()
  await pressControl('Match face size', 'checkbox')
  await waitFor(async () => expect((await readStoredRecords(services)).settings).not.toBeNull())

  await restartApp(services)
  await openAlignment()

  expect(screen.getByRole('checkbox', { name: 'Match face size' })).not.toBeChecked()
})

test('lets a screen reader place and nudge the points', async () => {
  await openAlignment()

  await performAction(PHOTO_LABEL, 'activate')
  await performAction(/^Eye ring 1/, 'moveLeft')

  expect((await saveFirstPhoto()).alignment.eyePoints).toEqual([
    { x: expect.closeTo(0.395, 4), y: expect.closeTo(0.42, 4) },
    { x: expect.closeTo(0.595, 4), y: expect.closeTo(0.42, 4) },
  ])
})

test('keeps the points when saving fails', async () => {
  await openAlignment()
  await tapEyes()
  services.disk.fault = 'full'

  await pressControl('Save and next')

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen()
  expect(screen.getAllByRole('img', { name: /^Eye ring/ })).toHaveLength(2)
})

test('asks before discarding unsaved points', async () => {
  await openAlignment()
  await tapEyes()

  await pressControl('Close')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

describe('with an aligned photo opened from the viewer', () => {
  beforeEach(async () => {
    const eyePoints = [0.25, 0.75].map(x => ({ x, y: 0.5 }))
    const alignment = { eyePoints, isScaleMatched: false }
    await writeRecords(services.records, { photos: [{ ...photos[1], alignment }] })
    await restartApp(services)
    await openCat()
    await pressControl(/^Day 3,/)
    await pressControl('Line up')
    await layOutPhoto()
  })

  test('shows the stored points', () => {
    expect(screen.getByRole('img', { name: 'Eye ring 2, 75% across, 50% down' })).toBeOnTheScreen()
  })

  test('shows the stored scale option instead of the default', () => {
    expect(screen.getByRole('checkbox', { name: 'Match face size' })).not.toBeChecked()
  })

  test('removes the alignment after Reset', async () => {
    await pressControl('Reset')
    await pressControl('Remove line-up')

    await screen.findByText('Line-up removed')
    const storedPhotos = (await readStoredRecords(services)).photos
    expect(storedPhotos.map(photo => photo.alignment)).toEqual([null, null])
  })
})
