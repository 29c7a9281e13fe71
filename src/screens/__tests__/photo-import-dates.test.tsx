import { screen } from '@testing-library/react-native'
import { createHash } from 'node:crypto'

import { createFakeServices } from '../../../dev/services.fake'
import { pressControl } from '../../../testing/app'
import { getStateRecords, readStoredRecords, restartStore } from '../../../testing/library'
import {
  chooseDate,
  createPickedPhoto,
  finishImport,
  openReview,
} from '../../../testing/photo-import'

let services

beforeEach(() => {
  services = createFakeServices()
})

function createPickedPhotos(exifDates) {
  return exifDates.map((exifDate, index) => createPickedPhoto(index, exifDate))
}

async function readTakenAts() {
  return (await readStoredRecords(services)).photos.map(photo => photo.takenAt)
}

test('asks for a missing date, and imports the photo with it', async () => {
  await openReview(services, createPickedPhotos([null]))

  await chooseDate(/^No date found/, '2025-01-15')
  await finishImport()

  expect(await screen.findByRole('button', { name: 'Day 15, January 15, 2025' })).toBeOnTheScreen()
})

test('dates missing, zeroed, future and early dates with one action', async () => {
  await openReview(services, createPickedPhotos([null, '0000:00:00', '2031:01:01', '2000:01:01']))

  await chooseDate('Date them all', '2025-01-15')

  expect(screen.getAllByText('Day 15')).toHaveLength(4)
})

test('keeps photos that were dated together in the order in which they were shown', async () => {
  // Descending ids make a tie between timestamps sort in reverse.
  let idNumber = 999_999_999_999
  services.device.createUuid = () => `00000000-0000-4000-8000-${idNumber--}`
  const pickedPhotos = createPickedPhotos([null, '2031:01:01', null, '2000:01:01', null])
  await openReview(services, pickedPhotos)

  await chooseDate('Date them all', '2025-01-15')
  await finishImport()

  const { photos } = getStateRecords(await restartStore(services))
  expect(photos.map(photo => photo.sourceHash)).toEqual(
    pickedPhotos.map(({ bytes }) => createHash('md5').update(bytes).digest('hex'))
  )
})

test('asks before leaving out an undated photo', async () => {
  await openReview(services, createPickedPhotos(['2025:03:01', null]))

  await pressControl('Import 1 photo')

  expect(await screen.findByText('1 photo still needs a date')).toBeOnTheScreen()
})

test('stores a date that the user changed', async () => {
  await openReview(services, createPickedPhotos(['2025:03:01']))

  await chooseDate(/^March 1, 2025/, '2025-02-10')
  await finishImport()

  expect(await readTakenAts()).toEqual([expect.stringMatching(/^2025-02-10T10:00/)])
})

test('counts days from the earliest import when the cat has no start date', async () => {
  await openReview(services, createPickedPhotos(['2025:02:01', '2025:03:10']), {
    startDate: null,
    photoDates: ['2025-03-01'],
  })

  expect(screen.getByRole('button', { name: /^February 1, 2025, Day 1,/ })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^March 10, 2025, Day 38,/ })).toBeOnTheScreen()
})

test.each([
  [{ fileName: 'IMG-20250412-WA0007.jpg' }, 'Suggested from the file name'],
  [{ exifModifiedDateTime: '2025:04:12 09:00:00' }, 'Suggested from when it was last edited'],
])('suggests the date of %j, with its source', async (fields, suggestion) => {
  await openReview(services, [createPickedPhoto(0, null, fields)])

  const name = new RegExp(`^April 12, 2025, Day 102, ${suggestion}`)
  expect(screen.getByRole('button', { name })).toBeOnTheScreen()
})

test('imports a suggested date without a question', async () => {
  await openReview(services, [createPickedPhoto(0, null, { fileName: 'IMG-20250412-WA0007.jpg' })])

  await finishImport()

  expect(await readTakenAts()).toEqual([expect.stringMatching(/^2025-04-12/)])
})

test('asks about a date from a camera whose clock was reset', async () => {
  await openReview(services, createPickedPhotos(['2000:01:01', '2025:03:01']))

  expect(screen.getByText('Really January 1, 2000?')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Import 1 photo' })).toBeOnTheScreen()
})

test('imports an early date that the user keeps', async () => {
  await openReview(services, createPickedPhotos(['2022:06:01']))

  await pressControl('Keep the date')
  await finishImport()

  expect(await readTakenAts()).toEqual([expect.stringMatching(/^2022-06-01T10:00/)])
})
