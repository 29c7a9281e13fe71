import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createFakeServices } from '../../../dev/services.fake'
import { openCat, pressControl, renderApp, waitUntilSheetCloses } from '../../../testing/app'
import { listPhotoFileNames, readStoredRecords, seedCat, seedPhoto } from '../../../testing/library'

let services
let cat

beforeEach(async () => {
  services = createFakeServices()
  ;({ cat } = await seedCat(services, {
    startDate: null,
    photoDates: ['2025-03-02', '2025-03-06'],
  }))
})

describe('select mode', () => {
  async function selectFirstPhoto() {
    await renderApp(services)
    await openCat()
    await pressControl('Select')
    await pressControl(/^Day 1,/, 'checkbox')
  }

  async function confirmSheet(label) {
    await screen.findByRole('button', { name: 'Cancel' })
    fireEvent.press(screen.getAllByRole('button', { name: label }).at(-1))
    await waitUntilSheetCloses()
  }

  test('says when a deletion renumbers the days', async () => {
    await selectFirstPhoto()

    await pressControl('Delete')

    expect(await screen.findByText(/Day 1 becomes March 6, 2025/)).toBeOnTheScreen()
  })

  test('undoes a deletion', async () => {
    await selectFirstPhoto()
    await pressControl('Delete')
    await confirmSheet('Delete')

    await pressControl('Undo')

    expect(await screen.findByRole('checkbox', { name: /^Day 5,/ })).toBeOnTheScreen()
  })

  test('keeps the photo on screen when the deletion cannot be stored', async () => {
    await selectFirstPhoto()
    await pressControl('Delete')
    services.disk.fault = 'full'

    await confirmSheet('Delete')

    await screen.findByText('Not enough storage')
    expect(screen.getAllByRole('checkbox')).toHaveLength(2)
  })

  test('moves photos to another cat', async () => {
    const other = await seedCat(services, { name: 'Yuzu' })
    await selectFirstPhoto()
    await pressControl('Move')
    await pressControl('Yuzu')

    await confirmSheet('Move')

    await screen.findByText('Photo moved to Yuzu')
    const { photos } = await readStoredRecords(services)
    expect(photos.map(photo => photo.catId)).toEqual([other.cat.id, cat.id])
  })
})

test('deleted photos keep their day numbers when the first photo is among them', async () => {
  for (const date of ['2025-02-01', '2025-02-10']) {
    const takenAt = `${date}T12:00:00.000Z`
    await seedPhoto(services, { catId: cat.id, takenAt, deletedAt: '2025-03-09T12:00:00.000Z' })
  }
  await renderApp(services)
  await pressControl('Settings')

  await pressControl('Recently deleted, 2 photos')

  expect(await screen.findByRole('checkbox', { name: /^Day 10,/ })).toBeOnTheScreen()
})

describe('Recently deleted', () => {
  beforeEach(async () => {
    await seedPhoto(services, { catId: cat.id, deletedAt: '2025-03-09T12:00:00.000Z' })
    await renderApp(services)
    await pressControl('Settings')
    await pressControl('Recently deleted, 1 photo')
  })

  test('says whose photo it is, and how long it stays', async () => {
    expect(await screen.findByRole('checkbox', { name: /Miso · 29 days left$/ })).toBeOnTheScreen()
  })

  test('puts a photo back', async () => {
    await pressControl('All')

    await pressControl('Put back 1')

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen()
    expect(listPhotoFileNames(services)).toHaveLength(3)
  })

  test('deletes a photo now, after a confirmation', async () => {
    await pressControl('All')
    await pressControl('Delete now')

    await pressControl('Delete for good')

    await waitFor(() => expect(listPhotoFileNames(services)).toHaveLength(2))
  })
})

test('deleting a cat waits for the box that names what goes', async () => {
  await renderApp(services)
  await openCat()
  await pressControl('More for Miso')
  await pressControl('Edit Miso')

  await pressControl('Delete Miso')

  await screen.findByRole('checkbox', { name: 'Delete Miso and 2 photos' })
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled()
})
