import { screen } from '@testing-library/react-native'

import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import { adjustSlider, pressControl, typeText } from '../../../testing/app'
import { NINE_DATES, openStoredBook, readBooks, seedBook } from '../../../testing/books'

let services

beforeEach(() => {
  services = createFakeServices()
})

async function submitDedication(text) {
  await pressControl(/^Dedication,/)
  await typeText('Dedication', text)
  await pressControl('Save')
}

test('opens a book that was saved without a theme in white', async () => {
  const { book } = await seedBook(services, ['2025-03-01'])
  await writeRecords(services.records, { books: [{ ...book, theme: undefined }] })

  await openStoredBook(services)

  expect(screen.getByRole('radio', { name: 'White' })).toBeChecked()
})

test('saves the theme', async () => {
  await seedBook(services, ['2025-03-01'])
  await openStoredBook(services)

  await pressControl('Mint', 'radio')

  await screen.findByRole('radio', { name: 'Mint', checked: true })
  expect(await readBooks(services)).toMatchObject([{ theme: 'mint' }])
})

test('saves a dedication', async () => {
  await seedBook(services, ['2025-03-01'])
  await openStoredBook(services)

  await submitDedication(' For Mom ')

  await screen.findByRole('button', { name: 'Dedication, For Mom' })
  expect(await readBooks(services)).toMatchObject([{ dedication: 'For Mom' }])
})

test('removes a dedication that is cleared', async () => {
  await seedBook(services, ['2025-03-01'], { dedication: 'For Mom' })
  await openStoredBook(services)

  await submitDedication('')

  await screen.findByRole('button', { name: 'Dedication, None' })
  expect(await readBooks(services)).toMatchObject([{ dedication: null }])
})

test('turns to the closing page when it is added', async () => {
  await seedBook(services, NINE_DATES)
  await openStoredBook(services)

  await pressControl('Add a closing page', 'switch')

  expect(await screen.findByText('Closing page · 5 of 5')).toBeOnTheScreen()
})

test('turns back to the last page when the closing page is removed', async () => {
  await seedBook(services, NINE_DATES)
  await openStoredBook(services)
  await pressControl('Add a closing page', 'switch')
  await screen.findByText('Closing page · 5 of 5')

  await pressControl('Add a closing page', 'switch')

  expect(await screen.findByText('Page 3 · 4 of 4')).toBeOnTheScreen()
})

test('lets a screen reader turn the pages of the full-screen preview', async () => {
  await seedBook(services, NINE_DATES)
  await openStoredBook(services)
  await pressControl('Page 1')

  await adjustSlider('Page 1', 'increment')

  expect(await screen.findByText('Page 2 · 3 of 4')).toBeOnTheScreen()
})

test('hides the toast of a failed dedication when the retry succeeds', async () => {
  await seedBook(services, ['2025-03-01'])
  await openStoredBook(services)
  services.disk.fault = 'rejectedRecordWrite'
  await submitDedication('For Mom')
  await screen.findByText('Not enough storage')
  await screen.findByDisplayValue('For Mom')
  services.disk.fault = null

  await pressControl('Save')

  await screen.findByRole('button', { name: 'Dedication, For Mom' })
  expect(screen.queryByText('Not enough storage')).not.toBeOnTheScreen()
})
