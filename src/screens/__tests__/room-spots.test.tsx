import { fireEvent, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { createFakeServices } from '../../../dev/services.fake'
import { flushAsyncWork, pickDate, pressControl, waitUntilSheetCloses } from '../../../testing/app'
import { readStoredRecords } from '../../../testing/library'
import { countDots, logAtPoint, openRoom, seedRoom } from '../../../testing/rooms'

const SOFA_LOG = { x: 200, y: 200, loggedAt: '2025-03-09T19:00:00Z' }
const FLOOR_LOGS = [780, 800, 810, 820].map(x => ({ x, y: 800, loggedAt: '2025-02-20T08:00:00Z' }))

let services

beforeEach(async () => {
  services = createFakeServices()
  await seedRoom(services, { logs: [...FLOOR_LOGS, SOFA_LOG] })
  await openRoom(services)
})

const showSpots = () => pressControl('Favorite spots', 'radio')
const readLogs = async () => (await readStoredRecords(services)).logs

function listSpotLabels() {
  return screen.getAllByLabelText(/, \d+ sighting/).map(row => row.props.accessibilityLabel)
}

async function choosePreset(name) {
  await pressControl(/^Days to show,/)
  await pressControl(name, 'checkbox')
  await waitUntilSheetCloses()
}

async function chooseDates(datesByLabel) {
  await pressControl(/^Days to show,/)
  for (const [label, date] of Object.entries(datesByLabel)) {
    await pressControl(new RegExp(`^${label},`))
    await pickDate(date)
    await pressControl(new RegExp(`^${label},`))
  }
  await pressControl('Show these days')
  await waitUntilSheetCloses()
}

test('ranks a floor spot with four logs above a sofa with one', async () => {
  await showSpots()

  expect(listSpotLabels()).toEqual(['Floor, 4 sightings, mostly mornings', 'Sofa, 1 sighting'])
})

test('ranks only the logs of the date range', async () => {
  await showSpots()
  await choosePreset('7 days')

  expect(listSpotLabels()).toEqual(['Sofa, 1 sighting'])
})

test('logs at a spot in one tap', async () => {
  await showSpots()
  await pressControl('Log a sighting now: Sofa')

  expect((await readLogs()).at(-1)).toMatchObject({
    anchor: { stampType: 'sofa' },
    loggedAt: expect.stringMatching(/^2025-03-10T12:00/),
  })
})

test('logs once for a double tap on a spot’s button', async () => {
  await showSpots()
  const button = screen.getByLabelText('Log a sighting now: Sofa')
  fireEvent.press(button)
  await flushAsyncWork()
  fireEvent.press(button)
  await flushAsyncWork()

  expect(await readLogs()).toHaveLength(6)
})

test('undoes a one-tap log, and the range that it widened', async () => {
  await chooseDates({ To: '2025-03-01' })
  await showSpots()
  await pressControl('Log a sighting now: Floor')
  await pressControl('Undo')

  expect(await screen.findByText('4 of 5 sightings')).toBeOnTheScreen()
  expect(screen.getByText('Feb 20 – Mar 1')).toBeOnTheScreen()
})

test('shows the Undo toast at the top, clear of the spot rows', async () => {
  await showSpots()
  await pressControl('Log a sighting now: Sofa')

  const { top } = StyleSheet.flatten((await screen.findByTestId('toast')).props.style)
  expect(top).toBeGreaterThan(0)
})

test('filters by exact dates', async () => {
  await chooseDates({ From: '2025-02-21', To: '2025-03-09' })

  expect(screen.getByText('1 of 5 sightings')).toBeOnTheScreen()
})

test('shows no log for dates before the first one', async () => {
  await chooseDates({ From: '2025-01-01', To: '2025-01-31' })

  expect(countDots()).toBe(0)
})

test('keeps the chosen range after a log inside it', async () => {
  await choosePreset('7 days')
  await logAtPoint({ x: 500, y: 500 })

  expect(screen.getByText('Mar 4 – Today')).toBeOnTheScreen()
})
