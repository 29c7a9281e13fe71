import { act, screen } from '@testing-library/react-native'
import { Keyboard } from 'react-native'

import { createFakeServices } from '../../../dev/services.fake'
import {
  openCat,
  pickDate,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../../../testing/app'
import { readStoredRecords, seedCat } from '../../../testing/library'

let services

beforeEach(() => {
  services = createFakeServices()
})

async function openNewCatForm() {
  await renderApp(services)
  await pressControl('Add a cat')
}

test('acceptance 1: the first run shows the empty cat list', async () => {
  await renderApp(services)

  expect(screen.getByText('Add your first cat')).toBeOnTheScreen()
})

test('opens the empty timeline after saving a cat', async () => {
  await openNewCatForm()
  await typeText('Name', 'Miso')
  await pressControl('Save')

  expect(await screen.findByText('Take the first photo')).toBeOnTheScreen()
})

test.each(['みかん', 'قطة', '🐈 Señor <b>Fluff</b>'])('lists %s after a restart', async name => {
  await openNewCatForm()
  await typeText('Name', ` ${name} `)
  await pressControl('Save')
  await screen.findByText('Take the first photo')

  await restartApp(services)

  expect(screen.getByText(name)).toBeOnTheScreen()
})

test.each([
  ['a blank name', '   ', 'Give your cat a name.'],
  ['a name of 41 characters', 'a'.repeat(41), 'Use 40 characters or fewer.'],
])('refuses %s at the field', async (_, name, message) => {
  await openNewCatForm()
  await typeText('Name', name)
  await pressControl('Save')

  expect(screen.getByText(message)).toBeOnTheScreen()
  expect((await readStoredRecords(services)).cats).toEqual([])
})

test('refuses a future start date at the field', async () => {
  await openNewCatForm()
  await typeText('Name', 'Miso')
  await pressControl(/Birth or adoption date/)
  await pickDate('2025-03-11')
  await pressControl('Save')

  expect(screen.getByText('Choose today or an earlier day.')).toBeOnTheScreen()
  expect((await readStoredRecords(services)).cats).toEqual([])
})

test('takes today as the start date when the inline picker is confirmed untouched', async () => {
  await openNewCatForm()
  await pressControl(/Birth or adoption date/)
  await pressControl('Done')

  expect(screen.getByText('March 10, 2025')).toBeOnTheScreen()
})

test('keeps the typed name when saving fails', async () => {
  await openNewCatForm()
  await typeText('Name', 'Miso')
  services.disk.fault = 'full'
  await pressControl('Save')

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Miso')
})

test('hides the toast of a failed save when the retry succeeds', async () => {
  await openNewCatForm()
  await typeText('Name', 'Miso')
  services.disk.fault = 'full'
  await pressControl('Save')
  await screen.findByText('Not enough storage')
  services.disk.fault = null

  await pressControl('Save')

  await screen.findByText('Take the first photo')
  expect(screen.queryByText('Not enough storage')).not.toBeOnTheScreen()
})

test('dismisses the keyboard, which would cover the toast of a failed save', async () => {
  await openNewCatForm()
  await typeText('Name', 'Miso')
  services.disk.fault = 'full'
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')

  await pressControl('Save')

  expect(dismissKeyboard).toHaveBeenCalledTimes(1)
})

test('asks before discarding a typed name', async () => {
  await openNewCatForm()
  await typeText('Name', 'Miso')
  await pressControl('Cancel')
  await pressControl('Discard')

  expect(await screen.findByText('Add your first cat')).toBeOnTheScreen()
})

test('shows a changed name on the timeline', async () => {
  await seedCat(services)
  await renderApp(services)
  await openCat()
  await pressControl('More for Miso')
  await pressControl('Edit Miso')
  await typeText('Name', 'Mochi')
  await pressControl('Save')

  expect(await screen.findByRole('heading', { name: 'Mochi' })).toBeOnTheScreen()
})

test('shows today’s day number and the last photo on the card', async () => {
  await seedCat(services, { photoDates: ['2025-03-02', '2025-03-08'] })
  await renderApp(services)

  expect(screen.getByLabelText('Miso, Day 10, 2 photos · last one 2 days ago')).toBeOnTheScreen()
})

test('shows no day number without a start date or a photo', async () => {
  await seedCat(services, { startDate: null })
  await renderApp(services)

  expect(screen.getByLabelText('Miso, No photos yet')).toBeOnTheScreen()
})

test('advances the day number when the app returns after midnight', async () => {
  await seedCat(services)
  await renderApp(services)

  services.clock.setTime(new Date(2025, 2, 11, 0, 1))
  await act(async () => services.device.setForeground(true))

  expect(screen.getByText('Day 11')).toBeOnTheScreen()
})
