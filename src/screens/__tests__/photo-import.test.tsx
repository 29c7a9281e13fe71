import { screen, waitFor } from '@testing-library/react-native'

import { createSolidFrame } from '../../../dev/camera.fake'
import { createFakeServices } from '../../../dev/services.fake'
import {
  openCat,
  pickDate,
  pressControl,
  renderApp,
  waitUntilSheetCloses,
} from '../../../testing/app'
import { readStoredRecords, seedCat } from '../../../testing/library'

let services

beforeEach(() => {
  services = createFakeServices()
  services.clock.setTime(new Date(2025, 5, 1, 12))
})

/** `exifDate` is `YYYY:MM:DD` or null. Equal values of `colorIndex` give equal files. */
function createPickedPhoto(colorIndex, exifDate) {
  const { bytes } = createSolidFrame(colorIndex)
  return {
    bytes,
    fileName: `IMG_${colorIndex}.jpg`,
    exifDateTime: exifDate && `${exifDate} 10:00:00`,
  }
}

async function openTimeline(catFields = {}) {
  await seedCat(services, { startDate: '2025-01-01', ...catFields })
  await renderApp(services)
  await openCat()
}

async function openReview(pickedPhotos, catFields = {}) {
  await openTimeline(catFields)
  services.photoPicker.queuedResults.push(pickedPhotos)
  await pressControl(catFields.photoDates ? 'Import' : 'Import photos')
  await screen.findByRole('heading', { name: 'Import photos' })
  await waitFor(() => expect(screen.queryByText(/^Checking photos/)).toBeNull())
}

async function chooseDate(controlName, date) {
  await pressControl(controlName)
  await pickDate(date)
  await pressControl('Save')
  await waitUntilSheetCloses()
}

function listImportCacheFiles() {
  const { files } = services
  return files.listFiles(files.cacheDirectoryUri).filter(path => !path.startsWith('renditions/'))
}

test('reported case 15: asks for a missing date and lists the photos in date order', async () => {
  const dates = ['2025:03:01', '2025:01:01', '2025:02:01', null]
  await openReview(dates.map((date, index) => createPickedPhoto(index, date)))

  await chooseDate(/^No date found/, '2025-01-15')
  await pressControl('Import 4 photos')
  await pressControl('Not now')
  await pressControl('Show as grid')

  await screen.findByRole('button', { name: 'Show as list' })
  expect(
    screen.getAllByRole('button', { name: /^Day / }).map(print => print.props.accessibilityLabel)
  ).toEqual([
    'Day 60, March 1, 2025',
    'Day 32, February 1, 2025',
    'Day 15, January 15, 2025',
    'Day 1, January 1, 2025',
  ])
})

test('dates missing, zeroed and future dates with one action', async () => {
  const dates = [null, '0000:00:00', '2031:01:01']
  await openReview(dates.map((date, index) => createPickedPhoto(index, date)))

  await chooseDate('Date them all', '2025-01-15')

  expect(screen.getAllByText('Day 15')).toHaveLength(3)
})

test('asks before leaving out an undated photo', async () => {
  await openReview([createPickedPhoto(0, '2025:03:01'), createPickedPhoto(1, null)])

  await pressControl('Import 1 photo')

  expect(await screen.findByText('1 photo still needs a date')).toBeOnTheScreen()
})

test('stores a date that the user changed', async () => {
  await openReview([createPickedPhoto(0, '2025:03:01')])

  await chooseDate(/^March 1, 2025/, '2025-02-10')
  await pressControl('Import 1 photo')

  await screen.findByText('1 photo imported')
  expect((await readStoredRecords(services)).photos[0].takenAt).toMatch(/^2025-02-10T10:00/)
})

test('counts days from the earliest import when the cat has no start date', async () => {
  await openReview([createPickedPhoto(0, '2025:02:01'), createPickedPhoto(1, '2025:03:10')], {
    startDate: null,
    photoDates: ['2025-03-01'],
  })

  expect(screen.getByRole('button', { name: /^February 1, 2025, Day 1,/ })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^March 10, 2025, Day 38,/ })).toBeOnTheScreen()
})

test('marks a file that is picked twice in one batch', async () => {
  await openReview([createPickedPhoto(0, '2025:03:01'), createPickedPhoto(0, '2025:03:01')])

  expect(screen.getByText('Picked twice, imported once')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Import 1 photo' })).toBeOnTheScreen()
})

test('marks a file that the cat already has', async () => {
  await openReview([createPickedPhoto(0, '2025:03:01')])
  await pressControl('Import 1 photo')
  await pressControl('Not now')

  services.photoPicker.queuedResults.push([createPickedPhoto(0, '2025:03:01')])
  await pressControl('Import')

  expect(await screen.findByText('Already in the timeline')).toBeOnTheScreen()
})

test('names an unreadable file', async () => {
  await openReview([{ bytes: new Uint8Array(64), fileName: 'damaged.heic' }])

  expect(screen.getByText('damaged.heic')).toBeOnTheScreen()
})

test('opens Line up when the user accepts the offer', async () => {
  await openReview([createPickedPhoto(0, '2025:03:01'), createPickedPhoto(1, '2025:03:02')])

  await pressControl('Import 2 photos')
  await pressControl('Line up now')

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen()
})

test('stays on the review when the disk is full', async () => {
  await openReview([createPickedPhoto(0, '2025:03:01')])
  services.disk.fault = 'full'

  await pressControl('Import 1 photo')

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Import 1 photo' })).toBeOnTheScreen()
})

test.each([[['Cancel']], [['Import 1 photo', 'Not now']], [['Import 1 photo', 'Line up now']]])(
  'deletes the picked files after %j',
  async controlNames => {
    await openReview([createPickedPhoto(0, '2025:03:01')])

    for (const name of controlNames) await pressControl(name)

    await waitFor(() => expect(services.images.clearCacheCount).toBe(1))
    await waitFor(() => expect(listImportCacheFiles()).toEqual([]))
  }
)

test('explains a failure of the picker', async () => {
  await openTimeline()
  services.photoPicker.queuedResults.push(new Error('item unavailable'))

  await pressControl('Import photos')

  expect(await screen.findByText('Those photos couldn’t be opened')).toBeOnTheScreen()
})

test('imports from the screen of a denied camera', async () => {
  services.camera.permission = 'denied'
  services.photoPicker.queuedResults.push([createPickedPhoto(0, '2025:03:01')])
  await openTimeline()

  await pressControl('Open the camera')
  await pressControl('Import photos instead')
  await pressControl('Import 1 photo')
  await pressControl('Not now')

  expect(await screen.findByRole('button', { name: 'Line up 1 imported photo' })).toBeOnTheScreen()
})
