import { fireEvent, screen } from '@testing-library/react-native'

import { getPhotoUri } from '@/storage/photo-files'
import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import {
  layOutPhoto,
  openAlignment,
  saveFirstPhoto,
  seedManualAlignment,
  tapEyes,
} from '../../../testing/alignment'
import { openCat, pressControl, renderApp, restartApp } from '../../../testing/app'
import { readStoredRecords } from '../../../testing/library'

let services
let photos

beforeEach(async () => {
  services = createFakeServices()
  photos = await seedManualAlignment(services)
  await renderApp(services)
})

test('saves two taps as fractions of the oldest photo', async () => {
  await openAlignment()

  await tapEyes()

  expect((await saveFirstPhoto(services)).alignment).toEqual({
    eyePoints: [
      { x: 0.25, y: 0.5 },
      { x: 0.75, y: 0.5 },
    ],
    isScaleMatched: true,
    previousRotationDegrees: 0,
  })
})

test('leaves the stored file unchanged', async () => {
  await openAlignment()
  await tapEyes()

  await saveFirstPhoto(services)

  const hash = await services.files.getHash(getPhotoUri(services.files, photos[0].id))
  expect(hash).toBe(photos[0].contentHash)
})

test('stores the points of a rotated photo before rotation', async () => {
  await openAlignment()
  await pressControl('Rotate')
  await layOutPhoto()

  await tapEyes()

  const { alignment, rotationDegrees } = await saveFirstPhoto(services)
  expect(rotationDegrees).toBe(90)
  expect(alignment.eyePoints[0]).toEqual({ x: expect.closeTo(0.5), y: expect.closeTo(0.75) })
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

test('skips one photo on a double tap', async () => {
  await openAlignment()

  fireEvent.press(screen.getByRole('button', { name: 'Skip' }))
  fireEvent.press(screen.getByRole('button', { name: 'Skip' }))

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen()
})

test('goes back to the previous photo, with its saved points', async () => {
  await openAlignment()
  await tapEyes()
  await saveFirstPhoto(services)

  await pressControl('Previous photo')

  await screen.findByText('1 of 2')
  expect(screen.getAllByRole('img', { name: /^Eye ring/ })).toHaveLength(2)
})

test('counts a photo that is saved twice once', async () => {
  await openAlignment()
  await tapEyes()
  await saveFirstPhoto(services)
  await pressControl('Previous photo')
  await saveFirstPhoto(services)

  await pressControl('Skip')

  expect(await screen.findByText('1 photo lined up')).toBeOnTheScreen()
})

test('remembers a saved Match face size after a restart', async () => {
  await openAlignment()
  await pressControl('Match face size', 'checkbox')
  await tapEyes()
  await saveFirstPhoto(services)

  await restartApp(services)
  await openAlignment()

  expect(screen.getByRole('checkbox', { name: 'Match face size' })).not.toBeChecked()
})

test('discards Match face size with the points', async () => {
  await openAlignment()
  await pressControl('Match face size', 'checkbox')
  await tapEyes()

  await pressControl('Close')
  await pressControl('Discard')

  await pressControl('More for Miso')
  await pressControl(/^Line up,/)
  expect(await screen.findByRole('checkbox', { name: 'Match face size' })).toBeChecked()
})

test('undoes the rotation made with an alignment when that is removed', async () => {
  await openAlignment()
  await pressControl('Rotate')
  await tapEyes()
  await saveFirstPhoto(services)
  await pressControl('Previous photo')

  await pressControl('Reset')
  await pressControl('Remove line-up')

  await screen.findByText('2 of 2')
  const [photo] = (await readStoredRecords(services)).photos
  expect(photo).toMatchObject({ alignment: null, rotationDegrees: 0, alignmentStatus: 'manual' })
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
