import { fireEvent, screen } from '@testing-library/react-native'

import { createFakeServices } from '../../../dev/services.fake'
import {
  adjustSlider,
  flushAsyncWork,
  pickDate,
  pressControl,
  typeText,
  waitUntilSheetCloses,
} from '../../../testing/app'
import { readStoredRecords } from '../../../testing/library'
import { countDots, logAtPoint, openRoom, seedRoom, tapMap } from '../../../testing/rooms'
import { createShape } from '../../../testing/shapes'

const SOFA_POINT = { x: 200, y: 200 }
const FLOOR_POINT = { x: 800, y: 800 }
const EARLIER_LOG = { x: 500, y: 500, loggedAt: '2025-03-08T12:00:00Z', note: 'Earlier' }
const LATER_LOG = { ...SOFA_POINT, loggedAt: '2025-03-09T12:00:00Z', note: 'Later' }

let services

beforeEach(() => {
  services = createFakeServices()
})

async function openRoomWithLogs(...logs) {
  const records = await seedRoom(services, { logs })
  await openRoom(services)
  return records.logs
}

async function saveSheet() {
  await pressControl(/^Save/)
  await waitUntilSheetCloses()
}

async function readLogs() {
  return (await readStoredRecords(services)).logs
}

test('logs the current time in two taps', async () => {
  await openRoomWithLogs()
  await tapMap(SOFA_POINT)
  await saveSheet()

  expect(await readLogs()).toMatchObject([
    { ...SOFA_POINT, note: null, loggedAt: expect.stringMatching(/^2025-03-10T12:00:00/) },
  ])
})

test('adds a log for each tap on one point, and keeps the earlier note', async () => {
  await openRoomWithLogs(LATER_LOG)
  await logAtPoint(SOFA_POINT)
  await tapMap(SOFA_POINT)
  await typeText('Note', 'Again')
  await saveSheet()

  expect((await readLogs()).map(log => log.note).sort()).toEqual(['Again', 'Later', null])
})

test('logs a window at the tapped point beside a paw on the sofa', async () => {
  const shapes = [createShape(), createShape({ stampType: 'window', y: 40, w: 240, h: 40 })]
  await seedRoom(services, { shapes, logs: [{ x: 200, y: 115 }] })
  await openRoom(services)
  await logAtPoint({ x: 200, y: 70 })

  expect((await readLogs())[1]).toMatchObject({ x: 200, y: 70, anchor: { stampType: 'window' } })
})

test('opens one sheet for a double tap', async () => {
  await openRoomWithLogs()
  await tapMap(SOFA_POINT)
  await logAtPoint(SOFA_POINT)

  expect(screen.queryByText('Spotted Miso')).toBeNull()
})

test('shows no date slider in a room without logs', async () => {
  await openRoomWithLogs()

  expect(screen.getByText('No sightings yet')).toBeOnTheScreen()
  expect(screen.queryByTestId('date-slider')).toBeNull()
})

test('acceptance 10: the slider hides the dots of an excluded date', async () => {
  await openRoomWithLogs(EARLIER_LOG, LATER_LOG)
  await logAtPoint(FLOOR_POINT)
  await adjustSlider('From', 'increment')

  expect(countDots()).toBe(2)
  expect(screen.queryByText('Earlier')).toBeNull()
  expect(screen.getByText('Later')).toBeOnTheScreen()
})

test('widens the date range to show a new log', async () => {
  await openRoomWithLogs(EARLIER_LOG)
  await adjustSlider('To', 'decrement', 2)
  await logAtPoint(FLOOR_POINT)

  expect(countDots()).toBe(2)
})

test('offers all days when the range has no log', async () => {
  await openRoomWithLogs(EARLIER_LOG)
  await adjustSlider('From', 'increment')
  await pressControl('Show all days')

  expect(countDots()).toBe(1)
})

test('ignores a tap outside the canvas', async () => {
  await openRoomWithLogs()
  await tapMap({ x: 1020, y: 500 })

  expect(screen.queryByText('Spotted Miso')).toBeNull()
})

test('saves one log for two presses of Save', async () => {
  await openRoomWithLogs()
  await tapMap(SOFA_POINT)
  const saveButton = await screen.findByRole('button', { name: 'Save new sighting' })
  fireEvent.press(saveButton)
  await flushAsyncWork()
  fireEvent.press(saveButton)
  await waitUntilSheetCloses()

  expect(await readLogs()).toHaveLength(1)
})

test.each([
  ['a future time', '2025-03-10T12:01', 'Choose now or an earlier time.'],
  ['a time in the year 26', '0026-03-10T12:00', 'Choose a day in 1950 or later.'],
])('refuses %s', async (_, time, expectedMessage) => {
  await openRoomWithLogs()
  await tapMap(SOFA_POINT)
  await pressControl(/^Time,/)
  await pickDate(time)
  await pressControl(/^Save/)

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  expect(await readLogs()).toEqual([])
})

test('stores no note for a zero-width space', async () => {
  await openRoomWithLogs()
  await tapMap(SOFA_POINT)
  await typeText('Note', '\u200B')
  await pressControl(/^Save/)
  await waitUntilSheetCloses()

  expect(await readLogs()).toMatchObject([{ note: null }])
})

test('refuses a note of 121 characters', async () => {
  await openRoomWithLogs()
  await tapMap(SOFA_POINT)
  await typeText('Note', 'a'.repeat(121))
  await pressControl(/^Save/)

  expect(screen.getByText('Use 120 characters or fewer.')).toBeOnTheScreen()
  expect(await readLogs()).toEqual([])
})

test('keeps the typed note when saving fails', async () => {
  await openRoomWithLogs()
  await tapMap(SOFA_POINT)
  await typeText('Note', 'Asleep')
  services.disk.fault = 'full'
  await pressControl(/^Save/)

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen()
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Asleep')
})

test('keeps the timestamp and its offset when only the note changes', async () => {
  const [log] = await openRoomWithLogs({ ...SOFA_POINT, loggedAt: '2025-03-09T08:00:12.345+13:00' })
  await pressControl(/^Sofa,/)
  await typeText('Note', 'Asleep')
  await saveSheet()

  expect(await readLogs()).toMatchObject([{ loggedAt: log.loggedAt, note: 'Asleep' }])
})

test('deletes a log from its dot', async () => {
  await openRoomWithLogs(LATER_LOG)
  await tapMap(SOFA_POINT)
  await pressControl(/^Yesterday, 12:00/)
  await pressControl('Delete sighting')
  await pressControl('Delete')
  await screen.findByText('Sighting deleted')

  expect(countDots()).toBe(0)
})

test('logs again at the position of a listed log', async () => {
  await openRoomWithLogs(LATER_LOG)
  await pressControl(/^Sofa,/)
  await pressControl('Log here again')
  await screen.findByText('Now')
  await saveSheet()

  expect(await readLogs()).toMatchObject([SOFA_POINT, SOFA_POINT])
})

test('lists the earlier logs of a merged dot under the new one', async () => {
  await openRoomWithLogs(LATER_LOG, { ...EARLIER_LOG, x: 205, y: 205 })
  await tapMap(SOFA_POINT)

  expect(await screen.findByLabelText(/^Yesterday, 12:00.*, Later$/)).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Mar 8, 12:00.*, Earlier$/)).toBeOnTheScreen()
})

test('titles the sheet of an earlier log "Edit sighting"', async () => {
  await openRoomWithLogs(LATER_LOG)
  await tapMap(SOFA_POINT)
  await pressControl(/^Yesterday, 12:00/)

  expect(await screen.findByRole('heading', { name: 'Edit sighting' })).toBeOnTheScreen()
})

test('logs at a shape chosen from the list, even under another one', async () => {
  await seedRoom(services, { shapes: [createShape(), createShape({ stampType: 'table' })] })
  await openRoom(services)
  await pressControl('Choose a spot from a list')
  await pressControl('Sofa')
  await saveSheet()

  expect(await readLogs()).toMatchObject([{ anchor: { stampType: 'sofa' } }])
})
