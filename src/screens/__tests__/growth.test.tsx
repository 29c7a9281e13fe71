import { screen } from '@testing-library/react-native'

import { createFakeServices } from '../../../dev/services.fake'
import { openCat, pressControl, restartApp, typeText } from '../../../testing/app'
import { listButtonNames, openJournal, saveSheet } from '../../../testing/journal'

const WEIGHTS = [
  { kind: 'weight', date: '2025-03-02', weightGrams: 3700, inputUnit: 'kg' },
  { kind: 'weight', date: '2025-03-09', weightGrams: 4100, inputUnit: 'kg' },
]

let services

beforeEach(() => {
  services = createFakeServices()
})

async function openGrowth(seed = {}) {
  await openJournal(services, { photos: [{ date: '2025-03-02' }], ...seed })
  await pressControl('Growth')
}

test('shows the first weight with its date once it is added', async () => {
  await openGrowth()
  await pressControl('Add a weight')
  await typeText('Kilograms', '4.1')
  await saveSheet()

  expect(screen.getByText('on Mar 10')).toBeOnTheScreen()
})

test('shows the change of the latest weight', async () => {
  await openGrowth({ entries: WEIGHTS })

  expect(screen.getByText('up 400 g since Mar 2')).toBeOnTheScreen()
})

test('describes the chart to a screen reader', async () => {
  await openGrowth({ entries: WEIGHTS })

  expect(screen.getByLabelText(/^Weight chart, from 3.7 kg to 4.1 kg/)).toBeOnTheScreen()
})

test('lists the weights newest first', async () => {
  await openGrowth({ entries: WEIGHTS })

  expect(listButtonNames(/ kg,/)).toEqual([
    '4.1 kg, up 400 g in 7 days, Mar 9, 2025',
    '3.7 kg, Mar 2, 2025',
  ])
})

test('keeps a change to pounds after a restart', async () => {
  await openGrowth({ entries: WEIGHTS })
  await pressControl('lb', 'radio')
  await restartApp(services)
  await openCat()

  expect(await screen.findByRole('button', { name: /^9 lb 0.6 oz,/ })).toBeOnTheScreen()
})

test('adds a suggested first to the list', async () => {
  await openGrowth()
  await pressControl('First bath')
  await saveSheet()

  expect(screen.getByRole('button', { name: 'First bath, Day 10' })).toBeOnTheScreen()
})

test('opens Then and now from the interval between the first and the latest photo', async () => {
  await openGrowth({ photos: [{ date: '2018-05-20' }, { date: '2025-03-02' }] })
  await pressControl('Then and now, 6 years 9 months apart')

  expect(await screen.findByRole('heading', { name: 'Then and now' })).toBeOnTheScreen()
})
