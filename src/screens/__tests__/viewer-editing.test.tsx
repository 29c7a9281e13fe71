import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createFakeServices } from '../../../dev/services.fake'
import { flushAsyncWork, pickDate, pressControl, waitUntilSheetCloses } from '../../../testing/app'
import { seedCat, seedPhoto } from '../../../testing/library'
import {
  countMarkedPixels,
  openViewer,
  pressAndGetSharedFile,
  readStoredPhoto,
} from '../../../testing/viewer'

/** The right half of the line under a shared print's date. */
const CAPTION_REGION = { left: 0.5, top: 0.855, right: 0.9, bottom: 0.9 }

let services, photo

async function openPhoto(fields = {}) {
  const { cat } = await seedCat(services)
  photo = await seedPhoto(services, { catId: cat.id, ...fields })
  await openViewer(services, 'Day 5')
}

async function saveCaption(text) {
  await pressControl('Caption')
  await screen.findByRole('button', { name: 'Save' })
  fireEvent.changeText(screen.getByPlaceholderText('Discovered the top of the fridge'), text)
  await pressControl('Save')
}

function expectStoredFields(fields) {
  return waitFor(async () => expect(await readStoredPhoto(services, photo)).toMatchObject(fields))
}

beforeEach(() => {
  services = createFakeServices()
})

describe('a caption', () => {
  test('is stored without the spaces around it', async () => {
    await openPhoto()
    await saveCaption('  First purr 🐾 ')

    await expectStoredFields({ caption: 'First purr 🐾' })
  })

  test('loses pasted line breaks', async () => {
    await openPhoto()
    await saveCaption('First\r\n\r\npurr')

    await expectStoredFields({ caption: 'First purr' })
  })

  test('is removed by blank text', async () => {
    await openPhoto({ caption: 'First purr' })
    await saveCaption(' ')

    await expectStoredFields({ caption: null })
  })

  test('of 61 characters stays in its field', async () => {
    await openPhoto()
    await saveCaption('a'.repeat(61))

    expect(screen.getByText('61/60')).toBeOnTheScreen()
    await expectStoredFields({ caption: null })
  })

  test('that a full disk refused is offered again', async () => {
    await openPhoto()
    services.disk.fault = 'full'
    await saveCaption('First purr')
    await screen.findByText('Not enough storage')
    await pressControl('Caption')

    expect(await screen.findByDisplayValue('First purr')).toBeOnTheScreen()
  })

  test('is read out with the print', async () => {
    await openPhoto({ caption: 'First purr' })

    expect(screen.getByRole('adjustable')).toHaveAccessibleName('Day 5, March 5, 2025, First purr')
  })

  test('is on the shared print', async () => {
    await openPhoto({ caption: 'Discovered the top of the fridge' })

    const print = await pressAndGetSharedFile(services, 'Share print')

    expect(countMarkedPixels(print.bytes, CAPTION_REGION)).toBeGreaterThan(3000)
  })
})

describe('the heart', () => {
  test.each([true, false])('sets isFavorite to %s', async isFavorite => {
    await openPhoto({ isFavorite: !isFavorite })
    await pressControl('Favorite', 'switch')

    await expectStoredFields({ isFavorite })
  })

  test('puts a badge on the print in the timeline', async () => {
    await openPhoto()
    await pressControl('Favorite', 'switch')
    await pressControl('Back')

    const print = await screen.findByRole('button', { name: 'Day 5, March 5, 2025, Favorite' })
    expect(print.findAllByProps({ testID: 'favorite-badge' })).not.toEqual([])
  })
})

describe('Edit date', () => {
  test('has Save as its only confirming button', async () => {
    await openPhoto()
    await pressControl('Edit date')
    await pickDate('2025-03-03')

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull()
  })

  test('keeps a picked day after a tap outside', async () => {
    await openPhoto()
    await pressControl('Edit date')
    await pickDate('2025-03-03')
    fireEvent.press(screen.getByLabelText('Dismiss', { includeHiddenElements: true }))
    await flushAsyncWork()

    expect(await screen.findByText(/^Save your changes/)).toBeOnTheScreen()
  })

  test('cannot save a day in the year 26', async () => {
    await openPhoto()
    await pressControl('Edit date')
    await pickDate('0026-03-03')

    expect(screen.getByText('Choose a day in 1950 or later.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
  })

  test("refuses a day in 1926 from Android's dialog", async () => {
    services.datePicker.isInline = false
    await openPhoto()
    await pressControl('Edit date')
    await pickDate('1926-03-03')

    expect(await screen.findByText('Choose a day in 1950 or later.')).toBeOnTheScreen()
    await expectStoredFields({ takenAt: photo.takenAt })
  })

  test("saves with the OK of Android's dialog", async () => {
    services.datePicker.isInline = false
    await openPhoto()
    await pressControl('Edit date')
    await pickDate('2025-03-03')
    await waitUntilSheetCloses()

    await expectStoredFields({ takenAt: expect.stringMatching(/^2025-03-03/) })
  })
})
