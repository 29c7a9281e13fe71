import { screen } from '@testing-library/react-native'

import { createFakeServices } from '../../../dev/services.fake'
import { openCat, pickDate, pressControl, renderApp, typeText } from '../../../testing/app'
import { readStoredRecords, seedCat } from '../../../testing/library'

let services

beforeEach(() => {
  services = createFakeServices()
})

async function openEditForm(fields) {
  const { cat } = await seedCat(services, fields)
  await renderApp(services)
  await openCat(cat.name)
  await pressControl(`More for ${cat.name}`)
  await pressControl(`Edit ${cat.name}`)
}

async function chooseDate(fieldName, date) {
  await pressControl(fieldName)
  await pickDate(date)
  await pressControl('Done')
}

async function saveCat() {
  await pressControl('Save')
  return (await readStoredRecords(services)).cats[0]
}

test('shows the age once Day 1 is known to be the birth', async () => {
  await openEditForm({ startDate: '2025-01-06' })
  await pressControl('Born', 'radio')
  await saveCat()

  expect(await screen.findByText('Day 64 · 9 weeks old')).toBeOnTheScreen()
})

test('counts the age from the birthday, and the days from the homecoming', async () => {
  await openEditForm()
  await pressControl('Came home', 'radio')
  await chooseDate(/^Birthday/, '2025-01-06')
  await saveCat()

  expect(await screen.findByText('Day 10 · 9 weeks old')).toBeOnTheScreen()
})

test('leaves the type of Day 1 unknown until the owner chooses one', async () => {
  await openEditForm()
  await typeText('Name', 'Mochi')

  expect(await saveCat()).toMatchObject({ name: 'Mochi', startDateType: null })
})

test('drops the birthday when Day 1 becomes the birth', async () => {
  await openEditForm({ startDateType: 'adoption', birthDate: '2025-01-06' })
  await pressControl('Born', 'radio')

  expect(await saveCat()).toMatchObject({ startDateType: 'birth', birthDate: null })
})

test('saves although the hidden birthday field holds an invalid date', async () => {
  await openEditForm({ startDate: null })
  await pressControl('Came home', 'radio')
  await chooseDate(/^Birthday/, '2025-03-11')
  await pressControl('Born', 'radio')
  await typeText('Name', 'Mochi')

  expect(await saveCat()).toMatchObject({ name: 'Mochi', birthDate: null })
})

test.each([
  ['a birthday after the homecoming', /^Birthday/, '2025-03-05', /on or before the day/],
  ['a birthday in the future', /^Birthday/, '2025-03-11', /today or an earlier day/],
  ['a start date in the year 26', /^Birth or adoption/, '0026-03-01', /in 1950 or later/],
])('refuses %s at the field', async (_, fieldName, date, message) => {
  await openEditForm({ startDateType: 'adoption' })
  await chooseDate(fieldName, date)

  expect(await saveCat()).toMatchObject({ startDate: '2025-03-01', birthDate: null })
  expect(screen.getByText(message)).toBeOnTheScreen()
})

test('refuses a name of one zero-width space at the field', async () => {
  await openEditForm()
  await typeText('Name', '\u200B')

  expect((await saveCat()).name).toBe('Miso')
  expect(screen.getByText('Give your cat a name.')).toBeOnTheScreen()
})

test('renames a cat dated today in Tokyo after a flight to Los Angeles', async () => {
  setTimeZone('America/Los_Angeles')
  services.clock.setTime(new Date('2025-06-30T20:00:00-07:00'))
  await openEditForm({ startDate: '2025-07-01' })
  await typeText('Name', 'Mochi')

  expect((await saveCat()).name).toBe('Mochi')
})

test('edits a cat that is stored with an invisible name and the year 26', async () => {
  await openEditForm({ name: '\u200B', startDate: '0026-03-01' })
  await pressControl('Born', 'radio')

  expect((await saveCat()).startDateType).toBe('birth')
})
