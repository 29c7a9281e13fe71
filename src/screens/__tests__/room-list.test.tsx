import { screen } from '@testing-library/react-native'

import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import { openCat, pressControl, renderApp, restartApp } from '../../../testing/app'
import {
  createBook,
  createLog,
  createRoom,
  listPhotoFileNames,
  readStoredRecords,
  seedCat,
  seedEntitlement,
} from '../../../testing/library'
import { openMapTab, openRoom, seedRoom } from '../../../testing/rooms'

let services

beforeEach(() => {
  services = createFakeServices()
})

async function seedFullCat(name) {
  const { cat, photos } = await seedCat(services, { name, photoDates: ['2025-03-02'] })
  const room = createRoom({ catId: cat.id })
  const records = {
    rooms: [room],
    logs: [createLog({ roomId: room.id })],
    books: [createBook(photos)],
  }
  await writeRecords(services.records, records)
  return { cats: [cat], photos, ...records }
}

async function deleteMiso() {
  await renderApp(services)
  await openCat()
  await pressControl('More for Miso')
  await pressControl('Edit Miso')
  await pressControl('Delete Miso')
  await pressControl(/^Delete Miso/, 'checkbox')
  await pressControl('Delete')
  await screen.findByText('Miso was deleted')
}

test('shows the empty state for a cat without a room', async () => {
  await seedCat(services)
  await openMapTab(services)

  expect(screen.getByText('Draw your home')).toBeOnTheScreen()
})

test('names the last log on the room’s card', async () => {
  await seedRoom(services, { logs: [{ x: 200, y: 200, loggedAt: '2025-03-09T08:15:00Z' }] })
  await openMapTab(services)

  expect(screen.getByText(/^Last seen: Sofa · Yesterday, 8:15/)).toBeOnTheScreen()
})

test('acceptance 9: "+" opens the Unlock sheet at the free limit and creates no room', async () => {
  const { room } = await seedRoom(services)
  await openMapTab(services)
  await pressControl('Add a room')

  expect(await screen.findByRole('button', { name: /^Unlock for/ })).toBeOnTheScreen()
  expect(screen.queryByLabelText(/^Floor plan/)).toBeNull()
  expect((await readStoredRecords(services)).rooms).toEqual([room])
})

test('counts another cat’s room toward the free limit', async () => {
  await seedRoom(services, { cat: { name: 'Mochi' } })
  await seedCat(services)
  await openMapTab(services)
  await pressControl('Draw a room')

  expect(await screen.findByRole('button', { name: /^Unlock for/ })).toBeOnTheScreen()
})

test('continues into the editor after a purchase', async () => {
  await seedRoom(services)
  await openMapTab(services)
  await pressControl('Add a room')
  await pressControl(/^Unlock for/)
  await pressControl('Done')

  expect(await screen.findByText('Room 2')).toBeOnTheScreen()
})

test('opens the editor for a second room when unlocked', async () => {
  await seedRoom(services)
  await seedEntitlement(services)
  await openMapTab(services)
  await pressControl('Add a room')

  expect(await screen.findByText('Room 2')).toBeOnTheScreen()
})

test('deletes a room with its logs after a confirmation', async () => {
  await seedRoom(services, { logs: [{}, {}] })
  await openRoom(services)
  await pressControl('Edit room')
  await pressControl('Delete room')
  await pressControl('Delete the drawing and 2 sightings', 'checkbox')
  await pressControl('Delete')

  expect(await screen.findByText('Draw your home')).toBeOnTheScreen()
  expect(await readStoredRecords(services)).toMatchObject({ rooms: [], logs: [] })
})

test('acceptance 12: deleting the only cat removes all its files and records', async () => {
  await seedFullCat('Miso')
  await deleteMiso()

  expect(await screen.findByText('Add your first cat')).toBeOnTheScreen()
  expect(listPhotoFileNames(services)).toEqual([])
  expect(await readStoredRecords(services)).toMatchObject({
    cats: [],
    photos: [],
    rooms: [],
    logs: [],
    books: [],
  })
})

test('acceptance 12: deleting a cat leaves another cat’s files and records', async () => {
  await seedFullCat('Miso')
  const otherRecords = await seedFullCat('Mochi')
  await deleteMiso()
  await restartApp(services)

  expect(await readStoredRecords(services)).toMatchObject(otherRecords)
  expect(listPhotoFileNames(services)).toEqual([`${otherRecords.photos[0].id}.jpg`])
})
