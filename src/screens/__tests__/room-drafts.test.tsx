import { screen } from '@testing-library/react-native'

import { createFakeServices } from '../../../dev/services.fake'
import { openCat, pressControl, restartApp, waitUntilSheetCloses } from '../../../testing/app'
import { readStoredRecords, seedCat, seedEntitlement } from '../../../testing/library'
import { openMapTab, openRoom, seedRoom } from '../../../testing/rooms'

let services

beforeEach(() => {
  services = createFakeServices()
})

async function reopenMapTab() {
  await restartApp(services)
  await openCat()
  await pressControl('Map', 'tab')
}

async function startNewDrawing() {
  await seedCat(services)
  await openMapTab(services)
  await pressControl('Draw a room')
  await pressControl('Add cat tree')
}

async function startEditing() {
  await seedRoom(services)
  await openRoom(services)
  await pressControl('Edit room')
  await pressControl('Add food bowl')
}

describe('an unsaved drawing', () => {
  test('of a new room is offered after a restart', async () => {
    await startNewDrawing()
    await reopenMapTab()
    await pressControl('Continue')

    expect(await screen.findByLabelText(/^Floor plan with 1 item/)).toBeOnTheScreen()
  })

  test('of a saved room returns in its editor after a restart', async () => {
    await startEditing()
    await reopenMapTab()
    await pressControl(/^Our home,/)
    await pressControl('Edit room')

    expect(await screen.findByLabelText(/^Floor plan with 2 items/)).toBeOnTheScreen()
  })

  test.each([
    ['saving', ['Save']],
    ['discarding', ['Close', 'Discard']],
    ['undoing every edit', ['Undo']],
  ])('is gone after %s', async (_, controlNames) => {
    await startNewDrawing()
    for (const name of controlNames) await pressControl(name)
    await waitUntilSheetCloses()
    await reopenMapTab()

    expect(screen.queryByText('Unsaved drawing')).toBeNull()
  })
})

describe('with another cat’s room', () => {
  let sourceRoom
  let cat

  beforeEach(async () => {
    sourceRoom = (await seedRoom(services, { cat: { name: 'Mochi' }, logs: [{}] })).room
    cat = (await seedCat(services)).cat
  })

  test('copies the drawing without its logs', async () => {
    await seedEntitlement(services)
    await openMapTab(services)
    await pressControl('Draw a room')
    await pressControl(/^Copy “Our home”, Mochi’s drawing/)
    await pressControl('Save')
    await screen.findByText('No sightings yet')

    expect((await readStoredRecords(services)).rooms).toMatchObject([
      sourceRoom,
      { catId: cat.id, name: 'Our home', shapes: sourceRoom.shapes },
    ])
  })

  test('offers the unlock instead of a copy at the free limit', async () => {
    await openMapTab(services)
    await pressControl('Draw a room')
    await screen.findByRole('button', { name: /^Unlock for/ })

    expect(screen.queryByText('Copy “Our home”')).toBeNull()
  })
})
