import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { getBookPhotos } from '@/domain/book'
import { getPhotoUri } from '@/storage/photo-files'
import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import {
  adjustSlider,
  flushAsyncWork,
  openCat,
  pickDate,
  pressControl,
  waitUntilSheetCloses,
} from '../../../testing/app'
import {
  createBook,
  getStateRecords,
  listPhotoFileNames,
  restartStore,
  seedCat,
  seedPhoto,
} from '../../../testing/library'
import { decodePixels } from '../../../testing/pixels'
import {
  chooseViewerMenuItem,
  countMarkedPixels,
  openViewer,
  pressAndGetSharedFile,
  PRINT_WATERMARK_REGION,
  readStoredPhoto,
} from '../../../testing/viewer'

const START_MARKER_LENGTH = 2

let services

beforeEach(() => {
  services = createFakeServices()
})

function getPager(name) {
  return screen.findByRole('adjustable', { name })
}

async function swipePager(translationX, velocityX = 0) {
  const event = { translationX, velocityX }
  act(() => fireGestureHandler(getByGestureTestId('pager'), [event, event, event]))
  await flushAsyncWork()
}

async function confirmDeletion() {
  await chooseViewerMenuItem('Delete photo')
  await pressControl('Delete')
  await screen.findByText('Photo deleted')
}

describe('with photos on days 2, 4 and 6, open at day 4', () => {
  let photos

  beforeEach(async () => {
    const photoDates = ['2025-03-02', '2025-03-04', '2025-03-06']
    photos = (await seedCat(services, { photoDates })).photos
    await openViewer(services, 'Day 4')
  })

  test.each([
    ['a long drag to the left', -500, 0, '3 of 3'],
    ['a short flick to the right', 40, 2000, '1 of 3'],
    ['a short drag', -40, 0, '2 of 3'],
  ])('%s (%i points, %i points/s) ends at %s', async (_, translationX, velocityX, position) => {
    await swipePager(translationX, velocityX)

    expect(screen.getByText(position)).toBeOnTheScreen()
  })

  test('stops at the earliest photo', async () => {
    await swipePager(-500)
    await swipePager(-500)

    expect(screen.getByText('3 of 3')).toBeOnTheScreen()
  })

  test('pages with an accessibility action', async () => {
    await adjustSlider('Day 4, March 4, 2025', 'decrement')

    expect(await getPager('Day 6, March 6, 2025')).toBeOnTheScreen()
  })

  test('acceptance 8: a shared print has the watermark until the unlock', async () => {
    const freePrint = await pressAndGetSharedFile(services, 'Share print')
    await pressControl('Back')
    await pressControl('Back')
    await pressControl('Settings')
    await pressControl('Unlock full version')
    await pressControl('Unlock for $4.99')
    await screen.findByRole('heading', { name: 'Full version unlocked' })
    screen.unmount()
    await openViewer(services, 'Day 4')
    const fullPrint = await pressAndGetSharedFile(services, 'Share print')

    expect(countMarkedPixels(freePrint.bytes, PRINT_WATERMARK_REGION)).toBeGreaterThan(3000)
    expect(countMarkedPixels(fullPrint.bytes, PRINT_WATERMARK_REGION)).toBe(0)
  })

  test('shares a JPEG of at least 1,600 px, named for the cat and the day', async () => {
    const print = await pressAndGetSharedFile(services, 'Share print')

    expect(print).toMatchObject({ fileName: 'Miso - Day 4.jpg', mimeType: 'image/jpeg' })
    expect(decodePixels(print.bytes).width).toBeGreaterThanOrEqual(1600)
  })

  test('shares once after a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Share print' })
    fireEvent.press(button)
    fireEvent.press(button)
    await screen.findByRole('button', { name: 'Share print', busy: false })
    await flushAsyncWork(100)

    expect(services.sharing.sharedFiles).toHaveLength(1)
  })

  test('shares nothing when the disk is full', async () => {
    services.disk.fault = 'shortWrite'
    await pressControl('Share print')

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen()
    expect(services.sharing.sharedFiles).toEqual([])
  })

  test('saves the stored image data to the gallery, without a watermark', async () => {
    await chooseViewerMenuItem('Save to gallery')
    await screen.findByText('Saved to your gallery')

    const storedBytes = services.files.getBytes(getPhotoUri(services.files, photos[1].id))
    const savedJpeg = Buffer.from(services.gallery.savedImages[0].bytes)
    expect(savedJpeg.includes(Buffer.from(storedBytes).subarray(START_MARKER_LENGTH))).toBe(true)
  })

  test('offers to share the original when gallery access is denied', async () => {
    services.gallery.permission = 'denied'
    await chooseViewerMenuItem('Save to gallery')
    await screen.findByText('No access to your gallery')

    const original = await pressAndGetSharedFile(services, 'Share instead')

    expect(decodePixels(original.bytes).width).toBe(photos[1].width)
  })

  test('refuses a future date', async () => {
    await pressControl('Edit date')
    await pickDate('2025-03-11')

    expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled()
  })

  test('rotates by a quarter turn', async () => {
    await pressControl('Rotate')

    await waitFor(async () =>
      expect((await readStoredPhoto(services, photos[1])).rotationDegrees).toBe(90)
    )
  })

  test('opens the alignment screen with the current photo', async () => {
    await pressControl('Line up')

    expect(await screen.findByRole('heading', { name: /^Line up/ })).toBeOnTheScreen()
  })

  test('keeps the photo when the deletion is cancelled', async () => {
    await chooseViewerMenuItem('Delete photo')
    await pressControl('Cancel')
    await waitUntilSheetCloses()

    expect(listPhotoFileNames(services)).toHaveLength(3)
  })

  test('shows the next photo after a deletion', async () => {
    await confirmDeletion()

    expect(await getPager('Day 2, March 2, 2025')).toHaveAccessibilityValue({ text: '2 of 2' })
  })
})

test('a swipe to the left from the top print shows the next one in the timeline', async () => {
  await seedCat(services, { photoDates: ['2025-03-02', '2025-03-04', '2025-03-06'] })
  await openViewer(services, 'Day 6')
  await swipePager(-500)

  expect(await getPager('Day 4, March 4, 2025')).toHaveAccessibilityValue({ text: '2 of 3' })
})

test('mounts three prints of a longer timeline', async () => {
  const photoDates = [2, 3, 4, 5, 6, 7, 8].map(day => `2025-03-0${day}`)
  await seedCat(services, { photoDates })
  await openViewer(services, 'Day 8')
  await swipePager(-500)
  await swipePager(-500)

  expect(screen.getAllByTestId('pager-page')).toHaveLength(3)
})

test('returns to the empty timeline after deleting the only photo', async () => {
  await seedCat(services, { photoDates: ['2025-03-02'] })
  await openViewer(services, 'Day 2')
  await confirmDeletion()

  expect(await screen.findByRole('heading', { name: 'Take the first photo' })).toBeOnTheScreen()
})

test('rotates an aligned photo by a half turn', async () => {
  const { cat } = await seedCat(services)
  const eyePoints = [0.4, 0.6].map(x => ({ x, y: 0.4 }))
  const alignment = { eyePoints, isScaleMatched: true }
  const photo = await seedPhoto(services, { catId: cat.id, alignment })
  await openViewer(services, 'Day 5')
  await pressControl('Rotate')

  await waitFor(async () =>
    expect((await readStoredPhoto(services, photo)).rotationDegrees).toBe(180)
  )
})

test('offers a restore instead of exports for a missing file', async () => {
  const { photos } = await seedCat(services, { photoDates: ['2025-03-02'] })
  await services.files.deleteFile(getPhotoUri(services.files, photos[0].id))
  await openViewer(services, 'Day 2')

  expect(screen.getByRole('button', { name: 'Restore from a backup' })).toBeEnabled()
  expect(screen.getByRole('button', { name: 'Crop' })).toBeDisabled()
})

describe('a date changes from 1 January to 31 December', () => {
  let editedPhoto

  beforeEach(async () => {
    const seed = { startDate: '2024-01-01', photoDates: ['2024-01-01', '2024-06-01'] }
    editedPhoto = (await seedCat(services, seed)).photos[0]
    await openViewer(services, 'Day 1')
    await pressControl('Edit date')
    await pickDate('2024-12-31')
    await pressControl('Save')
    await screen.findByText('Date changed')
  })

  test('the viewer stays on the photo', async () => {
    const pager = await getPager('Day 366, December 31, 2024')

    expect(pager).toHaveAccessibilityValue({ text: '1 of 2' })
  })

  test('the timeline order and captions follow', async () => {
    await pressControl('Back')
    // The list reuses its rows, so only a newly mounted one has them in display order.
    await pressControl('Back')
    await openCat()

    const [firstPrint, secondPrint] = await screen.findAllByRole('button', { name: /^Day \d+,/ })
    expect(firstPrint).toHaveAccessibleName('Day 366, December 31, 2024')
    expect(secondPrint).toHaveAccessibleName('Day 153, June 1, 2024')
  })

  test('the overlay follows', async () => {
    await pressControl('Back')
    await pressControl('Camera')

    expect(await screen.findByText('Line Miso up with the photo from Day 366')).toBeOnTheScreen()
  })

  test('the file is unchanged', async () => {
    const hash = await services.files.getHash(getPhotoUri(services.files, editedPhoto.id))

    expect(hash).toBe(editedPhoto.contentHash)
  })
})

test('deleting a cover photo in the viewer makes the cover fall back', async () => {
  const { photos } = await seedCat(services, { photoDates: ['2025-03-02', '2025-03-04'] })
  await writeRecords(services.records, { books: [createBook(photos)] })
  await openViewer(services, 'Day 2')
  await confirmDeletion()
  await screen.findByText('Photo deleted')

  const records = getStateRecords(await restartStore(services))
  expect(getBookPhotos(records.books[0], records.photos).coverPhoto).toEqual(photos[1])
})
