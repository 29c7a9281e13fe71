import { fireEvent, screen } from '@testing-library/react-native'

import { DOUBLE_TAP_DELAY_MS } from '@/components/rooms/use-press-delay'

import { createFakeServices } from '../../../dev/services.fake'
import { flushAsyncWork, pressControl, typeText, waitUntilSheetCloses } from '../../../testing/app'
import { readStoredRecords, seedCat, seedEntitlement } from '../../../testing/library'
import { dragOnCanvas, listDotPoints, openMapTab, openRoom, seedRoom } from '../../../testing/rooms'
import { createShape } from '../../../testing/shapes'

const SOFA_CENTER = { x: 250, y: 170 }

let services

beforeEach(() => {
  services = createFakeServices()
})

async function openNewRoom() {
  await seedCat(services)
  await openMapTab(services)
  await pressControl('Draw a room')
}

async function openExistingRoom(seed = undefined) {
  const records = await seedRoom(services, seed)
  await openRoom(services)
  await pressControl('Edit room')
  return records
}

async function saveRoom() {
  await pressControl('Save')
  await screen.findByText('Tap where you saw Miso')
  return (await readStoredRecords(services)).rooms[0]
}

async function submitPrompt(label, text) {
  const input = (await screen.findAllByLabelText(label)).at(-1)
  fireEvent.changeText(input, text)
  fireEvent(input, 'submitEditing')
  await waitUntilSheetCloses()
}

test('draws an area on the grid', async () => {
  await openNewRoom()
  await dragOnCanvas({ x: 103, y: 98 }, { x: 596, y: 404 })

  expect((await saveRoom()).shapes).toMatchObject([
    { kind: 'rect', x: 100, y: 100, w: 500, h: 300 },
  ])
})

test('draws nothing for a stray tap', async () => {
  await openNewRoom()
  await dragOnCanvas({ x: 100, y: 100 }, { x: 120, y: 115 })

  expect(screen.getByLabelText(/^Floor plan with 0 items/)).toBeOnTheScreen()
})

test('places a stamp with a haptic and without a drag', async () => {
  await openNewRoom()
  await pressControl('Add litter box')

  expect(services.haptics.playedEffects.at(-1)).toBe('impact')
  expect((await saveRoom()).shapes).toMatchObject([{ stampType: 'litter' }])
})

test('rewrites no log when its furniture moves', async () => {
  const { logs } = await openExistingRoom({ logs: [SOFA_CENTER] })
  await dragOnCanvas(SOFA_CENTER, { x: 450, y: 570 })

  expect((await saveRoom()).shapes).toMatchObject([{ x: 300, y: 500 }])
  expect((await readStoredRecords(services)).logs).toEqual(logs)
})

test('keeps a log on its sofa when another item takes the sofa’s position', async () => {
  const litter = createShape({ stampType: 'litter', x: 700, y: 700, w: 120, h: 120 })
  await openExistingRoom({ shapes: [createShape(), litter], logs: [SOFA_CENTER] })
  await dragOnCanvas(SOFA_CENTER, { x: 450, y: 570 })
  await dragOnCanvas({ x: 760, y: 760 }, SOFA_CENTER)
  await saveRoom()

  expect(screen.getByRole('button', { name: /^Sofa, 12:00/ })).toBeOnTheScreen()
  expect(await listDotPoints()).toEqual([{ x: 450, y: 570 }])
})

test('keeps the name and the last position of a log whose furniture is deleted', async () => {
  await openExistingRoom({ logs: [SOFA_CENTER] })
  await dragOnCanvas(SOFA_CENTER, { x: 450, y: 570 })
  await saveRoom()
  await flushAsyncWork(DOUBLE_TAP_DELAY_MS)
  await pressControl('Edit room')
  await dragOnCanvas({ x: 450, y: 570 })
  await pressControl('Delete selected item')
  await saveRoom()

  expect(screen.getByRole('button', { name: /^Sofa, 12:00/ })).toBeOnTheScreen()
  expect(await listDotPoints()).toEqual([{ x: 450, y: 570 }])
})

test('asks before an empty room uses the free slot', async () => {
  await openNewRoom()
  await pressControl('Save')
  await pressControl('Keep drawing')
  await waitUntilSheetCloses()

  expect((await readStoredRecords(services)).rooms).toEqual([])
})

test('saves an empty room after a confirmation', async () => {
  await openNewRoom()
  await pressControl('Save')
  await pressControl('Save empty room')

  expect(await screen.findByText('Tap where you saw Miso')).toBeOnTheScreen()
})

test('saves an empty room at once in the full version', async () => {
  await seedEntitlement(services)
  await openNewRoom()

  expect((await saveRoom()).shapes).toEqual([])
})

test('undoes a whole drag in one step', async () => {
  const { room } = await openExistingRoom()
  await dragOnCanvas(SOFA_CENTER, { x: 300, y: 300 }, { x: 400, y: 400 }, { x: 500, y: 500 })
  await pressControl('Undo')

  expect((await saveRoom()).shapes).toEqual(room.shapes)
})

test('labels the selected shape', async () => {
  await openExistingRoom()
  await dragOnCanvas(SOFA_CENTER)
  await pressControl('Label')
  await screen.findByPlaceholderText('Sunny window, nap corner…')
  await submitPrompt('Label', ' nap corner ')

  expect((await saveRoom()).shapes).toMatchObject([{ label: 'nap corner' }])
})

test('deletes the selected shape', async () => {
  await openExistingRoom()
  await dragOnCanvas(SOFA_CENTER)
  await pressControl('Delete selected item')

  expect((await saveRoom()).shapes).toEqual([])
})

test('moves a shape with screen reader actions', async () => {
  await openExistingRoom()
  for (const actionName of ['selectNext', 'moveRight']) {
    const canvas = await screen.findByLabelText(/^Floor plan/)
    fireEvent(canvas, 'accessibilityAction', { nativeEvent: { actionName } })
  }

  expect((await saveRoom()).shapes).toMatchObject([{ x: 150, y: 100 }])
})

test('renames the room', async () => {
  await openExistingRoom()
  await pressControl('Rename Our home')
  await submitPrompt('Room name', 'Attic')

  expect((await saveRoom()).name).toBe('Attic')
})

test('refuses a room name of 31 characters', async () => {
  await openExistingRoom()
  await pressControl('Rename Our home')
  await typeText('Room name', 'a'.repeat(31))

  expect(screen.getByText('Use 30 characters or fewer.')).toBeOnTheScreen()
})

test('refuses shape 301 with a message', async () => {
  await openExistingRoom({ shapes: Array.from({ length: 300 }, () => createShape()) })
  await pressControl('Add bed')

  expect(screen.getByText('A room holds up to 300 items')).toBeOnTheScreen()
  expect((await saveRoom()).shapes).toHaveLength(300)
})

test('asks before discarding unsaved shapes', async () => {
  await openNewRoom()
  await pressControl('Add bed')
  await pressControl('Close')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

test('keeps the drawing when saving fails', async () => {
  await openNewRoom()
  await pressControl('Add bed')
  services.disk.fault = 'full'
  await pressControl('Save')

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen()
  expect(screen.getByLabelText('Floor plan with 1 item, Bed selected')).toBeOnTheScreen()
})
