import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createFakeServices } from '../../../dev/services.fake'
import { pickDate, pressControl, typeText, waitUntilSheetCloses } from '../../../testing/app'
import {
  listButtonNames,
  openJournal,
  readStoredEntries,
  saveSheet,
} from '../../../testing/journal'

const NOTE = { date: '2025-03-05', note: 'Slept in the sink' }

let services

beforeEach(() => {
  services = createFakeServices()
})

async function openAddSheet(kindName, seed = {}) {
  await openJournal(services, seed)
  await pressControl('Add to the journal')
  await pressControl(kindName)
  await screen.findByRole('button', { name: 'Save' })
}

async function openEditSheet(entry, namePattern) {
  await openJournal(services, { entries: [entry] })
  await pressControl(namePattern)
}

function findSlip(name) {
  return screen.findByRole('button', { name })
}

describe('a note', () => {
  test('appears as a slip dated today', async () => {
    await openAddSheet('Note')
    await typeText('Note', ' Ate a moth ')
    await saveSheet()

    expect(await findSlip('Ate a moth, Day 10 · Mar 10')).toBeOnTheScreen()
  })

  test('takes an earlier date', async () => {
    await openAddSheet('Note')
    await typeText('Note', 'Ate a moth')
    await pressControl('Date, Today')
    await pickDate('2025-03-03')
    await saveSheet()

    expect(await findSlip('Ate a moth, Day 3 · Mar 3')).toBeOnTheScreen()
  })

  test.each([
    ['blank', '  ', '2025-03-10', 'Write a few words first.'],
    ['over 500 characters', 'a'.repeat(501), '2025-03-10', 'Use 500 characters or fewer.'],
    ['in the future', 'Ate a moth', '2025-03-11', 'Choose today or an earlier day.'],
    ['in the year 26', 'Ate a moth', '0026-03-10', 'Choose a day in 1950 or later.'],
  ])('is refused when it is %s', async (_, text, date, expectedMessage) => {
    await openAddSheet('Note')
    await typeText('Note', text)
    await pressControl('Date, Today')
    await pickDate(date)
    await pressControl('Save')

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(await readStoredEntries(services)).toEqual([])
  })

  test('is stored once after a double tap', async () => {
    await openAddSheet('Note')
    await typeText('Note', 'Ate a moth')
    const saveButton = screen.getByRole('button', { name: 'Save' })
    await pressControl('Save')
    fireEvent.press(saveButton)
    await waitUntilSheetCloses()

    expect(await readStoredEntries(services)).toHaveLength(1)
  })

  test('stays in the form when the disk is full', async () => {
    await openAddSheet('Note')
    await typeText('Note', 'Ate a moth')
    services.disk.fault = 'full'
    await pressControl('Save')

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen()
    expect(screen.getByDisplayValue('Ate a moth')).toBeOnTheScreen()
  })

  test('stays in the form after a tap outside the sheet', async () => {
    await openAddSheet('Note')
    await typeText('Note', 'Ate a moth')
    fireEvent.press(screen.getByLabelText('Dismiss', { includeHiddenElements: true }))

    expect(await screen.findByText(/^Save your changes/)).toBeOnTheScreen()
  })

  test('is shown after it is added in the grid', async () => {
    await openJournal(services, { photos: [{ date: '2025-03-02' }] })
    await pressControl('Show as grid')
    await pressControl('Add to the journal')
    await pressControl('Note')
    await screen.findByRole('button', { name: 'Save' })
    await typeText('Note', 'Ate a moth')
    await saveSheet()

    expect(await findSlip(/^Ate a moth/)).toBeOnTheScreen()
  })

  test('has no day number while the cat has no Day 1', async () => {
    await openJournal(services, { startDate: null, entries: [NOTE] })

    expect(await findSlip('Slept in the sink, Mar 5')).toBeOnTheScreen()
  })

  test('can be edited although its date is after today', async () => {
    await openEditSheet({ ...NOTE, date: '2025-03-11' }, /^Slept in the sink/)
    await typeText('Note', 'Slept in the bath')
    await saveSheet()

    expect(await findSlip('Slept in the bath, Day 11 · Mar 11')).toBeOnTheScreen()
  })

  test('leaves storage when it is deleted', async () => {
    await openEditSheet(NOTE, /^Slept in the sink/)
    await saveSheet('Delete')

    await waitFor(async () => expect(await readStoredEntries(services)).toEqual([]))
  })

  test('returns with Undo', async () => {
    await openEditSheet(NOTE, /^Slept in the sink/)
    const expectedEntries = await readStoredEntries(services)
    await saveSheet('Delete')
    await pressControl('Undo')
    await findSlip(/^Slept in the sink/)

    expect(await readStoredEntries(services)).toEqual(expectedEntries)
  })
})

describe('a weight', () => {
  test('shows its change from the previous one', async () => {
    const entries = [{ kind: 'weight', date: '2025-03-03', weightGrams: 1250 }]
    await openAddSheet('Weight', { entries })
    await pressControl('kg', 'radio')
    await typeText('Kilograms', '1,6')
    await saveSheet()

    expect(await findSlip('1.6 kg, Day 10 · Mar 10 · up 350 g in 7 days')).toBeOnTheScreen()
  })

  test('of 850 kilograms is saved as grams once the owner agrees', async () => {
    await openAddSheet('Weight')
    await typeText('Kilograms', '850')
    await pressControl('Save')
    await screen.findByText(/Did you mean 850 g\?/)
    await saveSheet('Save as 850 g')

    expect(await readStoredEntries(services)).toMatchObject([{ weightGrams: 850 }])
  })

  test('out of range gets a message', async () => {
    await openAddSheet('Weight')
    await typeText('Kilograms', '25')
    await pressControl('Save')

    expect(screen.getByText('Enter a weight between 30 g and 20 kg.')).toBeOnTheScreen()
  })

  test('is asked in pounds and ounces in a region that uses them', async () => {
    services.device.isPoundRegion = true
    await openAddSheet('Weight')
    await typeText('Pounds', '9')
    await typeText('Ounces', '4')
    await saveSheet()

    expect(await findSlip(/^9 lb 4 oz,/)).toBeOnTheScreen()
  })

  test('that is typed in pounds reads back in pounds in a metric region', async () => {
    await openAddSheet('Weight')
    await pressControl('lb', 'radio')
    await typeText('Pounds', '9.25')
    await saveSheet()

    expect(await findSlip(/^9.25 lb,/)).toBeOnTheScreen()
  })

  test('opens for editing as it was typed, although it is shown in kilograms', async () => {
    const entry = { kind: 'weight', date: '2025-03-05', weightGrams: 4195.7294225, inputUnit: 'lb' }
    await openEditSheet(entry, /^4.2 kg/)

    expect(await screen.findByLabelText('Pounds')).toHaveDisplayValue('9.25')
  })
})

describe('a milestone', () => {
  test('is chosen from the suggestions', async () => {
    await openAddSheet('A first')
    await pressControl('First purr')
    await typeText('Note', 'So loud')
    await saveSheet()

    expect(await findSlip('First purr, Day 10 · Mar 10 · So loud')).toBeOnTheScreen()
  })

  test('takes the name that the owner gives it', async () => {
    await openAddSheet('A first')
    await pressControl('Other')
    await typeText('Name of this first', 'First snow')
    await saveSheet()

    expect(await findSlip(/^First snow,/)).toBeOnTheScreen()
  })

  test('is not suggested a second time', async () => {
    await openAddSheet('A first', { entries: [{ kind: 'milestone', date: '2025-03-02' }] })

    expect(listButtonNames(/^(Came home|First purr)$/)).not.toContain('First purr')
  })

  test('is refused until one is chosen', async () => {
    await openAddSheet('A first')
    await pressControl('Save')

    expect(screen.getByText(/^Choose a first/)).toBeOnTheScreen()
  })
})
