import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { DEFAULT_SETTINGS } from '@/domain/schemas'
import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import { pressControl } from '../../../testing/app'
import { readStoredRecords } from '../../../testing/library'
import {
  createPickedPhoto,
  finishImport,
  openReview,
  openTimeline,
  pickPhotosForReview,
} from '../../../testing/photo-import'
import { createBlankPng } from '../../../testing/png-chunks'

const DATE = '2025:03:01'
const ALIGNMENT_RESULT_HEADING = { name: 'Not lined up yet' }

let services

beforeEach(() => {
  services = createFakeServices()
})

function createDatedPhotos(count) {
  return Array.from({ length: count }, (_, index) => createPickedPhoto(index, DATE))
}

function createUnreadablePhoto(fileName) {
  return { bytes: new Uint8Array(64), fileName }
}

function listImportCacheFiles() {
  const { files } = services
  return files.listFiles(files.cacheDirectoryUri).filter(path => !path.startsWith('renditions/'))
}

const readPhotos = async () => (await readStoredRecords(services)).photos

describe('review', () => {
  test('leaves out a row that is unticked', async () => {
    await openReview(services, [createPickedPhoto(0, DATE), createPickedPhoto(1, '2025:03:02')])

    await pressControl('Include IMG_0.jpg', 'checkbox')
    await finishImport()

    expect(await readPhotos()).toMatchObject([{ takenAt: expect.stringMatching(/^2025-03-02/) }])
  })

  test('asks no date for a row that is left out', async () => {
    await openReview(services, [createPickedPhoto(0, null), createPickedPhoto(1, DATE)])

    await pressControl('Include IMG_0.jpg', 'checkbox')
    await pressControl('Import 1 photo')

    expect(await screen.findByRole('heading', ALIGNMENT_RESULT_HEADING)).toBeOnTheScreen()
  })

  test('marks a file that is picked twice in one batch', async () => {
    await openReview(services, [createPickedPhoto(0, DATE), createPickedPhoto(0, DATE)])

    expect(screen.getByText('Picked twice, imported once')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Import 1 photo' })).toBeOnTheScreen()
  })

  test('marks a file that the cat already has', async () => {
    await openReview(services, createDatedPhotos(1))
    await finishImport()

    await pickPhotosForReview(services, createDatedPhotos(1))

    expect(screen.getByText('Already in the timeline')).toBeOnTheScreen()
  })

  test('names an unreadable file', async () => {
    await openReview(services, [createUnreadablePhoto('damaged.heic')])

    expect(screen.getByText('damaged.heic')).toBeOnTheScreen()
  })

  test('says that a 30,000 px square image is too large', async () => {
    await openReview(services, [{ bytes: createBlankPng(30_000) }])

    expect(screen.getByText('Too large to open: over 250 megapixels')).toBeOnTheScreen()
  })
})

describe('after the import', () => {
  test('shows the result of the automatic alignment after one tap', async () => {
    await openReview(services, createDatedPhotos(2))

    await pressControl('Import 2 photos')

    expect(await screen.findByRole('heading', ALIGNMENT_RESULT_HEADING)).toBeOnTheScreen()
  })

  test('offers manual alignment when automatic alignment is off', async () => {
    const settings = { ...DEFAULT_SETTINGS, isAutoAlignmentEnabled: false }
    await writeRecords(services.records, { settings })
    await openReview(services, createDatedPhotos(2))

    await pressControl('Import 2 photos')
    await pressControl('Line up now')

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen()
  })

  test('lists three of forty unreadable files, and counts the rest', async () => {
    const files = Array.from({ length: 40 }, (_, index) => createUnreadablePhoto(`${index}.heic`))
    await openReview(services, [...createDatedPhotos(1), ...files])

    await pressControl('Import 1 photo')

    expect(await screen.findByText('Couldn’t read 40 files')).toBeOnTheScreen()
    expect(screen.getByText('and 37 more')).toBeOnTheScreen()
  })

  test.each([[['Cancel']], [['Import 1 photo', 'Done']]])(
    'deletes the picked files after %j',
    async controlNames => {
      await openReview(services, createDatedPhotos(1))

      for (const name of controlNames) await pressControl(name)

      await waitFor(() => expect(services.images.clearCacheCount).toBeGreaterThan(0))
      await waitFor(() => expect(listImportCacheFiles()).toEqual([]))
    }
  )
})

describe('when the disk fills up at the third of five photos', () => {
  beforeEach(async () => {
    await openReview(services, createDatedPhotos(5))
    const { images } = services
    const resizeToFit = images.resizeToFit.bind(images)
    let conversionCount = 0
    images.resizeToFit = (uri, maxSize) => {
      if (maxSize === 2732 && ++conversionCount === 3) services.disk.fault = 'full'
      return resizeToFit(uri, maxSize)
    }
    await pressControl('Import 5 photos')
    await screen.findByText('Not enough storage')
  })

  test('says how many were imported', () => {
    expect(screen.getByText(/^2 of 5 photos imported\./)).toBeOnTheScreen()
  })

  test('aligns all five once the rest are imported', async () => {
    services.disk.fault = null

    await pressControl('Import 3 photos')

    expect(await screen.findByText('5 need your help')).toBeOnTheScreen()
  })
})

test('says how many were imported when the import is cancelled', async () => {
  await openReview(services, createDatedPhotos(3))
  const { images } = services
  const resizeToFit = images.resizeToFit.bind(images)
  let finishConversion
  const conversion = new Promise(resolve => (finishConversion = resolve))
  images.resizeToFit = (uri, maxSize) => conversion.then(() => resizeToFit(uri, maxSize))
  await pressControl('Import 3 photos')
  await screen.findByText('Importing your photos')

  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel' }).at(-1))
  finishConversion()

  expect(await screen.findByText('1 of 3 photos imported.')).toBeOnTheScreen()
})

test('explains a failure of the picker', async () => {
  await openTimeline(services)
  services.photoPicker.queuedResults.push(new Error('item unavailable'))

  await pressControl('Import photos')

  expect(await screen.findByText('Those photos couldn’t be opened')).toBeOnTheScreen()
})

test('imports from the screen of a denied camera', async () => {
  services.camera.permission = 'denied'
  services.photoPicker.queuedResults.push(createDatedPhotos(1))
  await openTimeline(services)

  await pressControl('Open the camera')
  await pressControl('Import photos instead')
  await finishImport()

  expect(await screen.findByRole('button', { name: 'Day 60, March 1, 2025' })).toBeOnTheScreen()
})
