import { screen } from '@testing-library/react-native'

import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import { openCat, pressControl, renderApp, waitUntilSheetCloses } from '../../../testing/app'
import {
  NINE_DATES,
  openBooksTab,
  openStoredBook,
  readBooks,
  seedBook,
  startBook,
} from '../../../testing/books'
import { createBook, createId, createPhoto, seedCat } from '../../../testing/library'

let services

beforeEach(() => {
  services = createFakeServices()
})

async function startBookFromSelection() {
  const records = await seedCat(services, { photoDates: NINE_DATES.slice(0, 3) })
  await renderApp(services)
  await openCat()
  await pressControl('Select')
  await pressControl(/^Day 2,/, 'checkbox')
  await pressControl('Book')
  await screen.findByRole('button', { name: 'Delete book' })
  return records
}

test('keeps an unedited book that was started from select mode', async () => {
  const { photos } = await startBookFromSelection()

  await pressControl('Back')

  expect(await readBooks(services)).toMatchObject([{ photoIds: [photos[1].id] }])
})

test('keeps one book when the same selection starts it twice', async () => {
  await startBookFromSelection()
  await pressControl('Back')

  await pressControl('Book')

  await screen.findByRole('button', { name: 'Delete book' })
  expect(await readBooks(services)).toHaveLength(1)
})

test('keeps a new book whose photos are confirmed unchanged', async () => {
  await startBook(services, ['2025-03-01'])
  await pressControl(/^Photos,/)

  await pressControl('Done')

  await screen.findByRole('button', { name: 'Delete book' })
  expect(await readBooks(services)).toHaveLength(1)
})

test('chooses the favorites', async () => {
  const { photos } = await seedBook(services, NINE_DATES.slice(0, 3))
  await writeRecords(services.records, { photos: [{ ...photos[1], isFavorite: true }] })
  await openStoredBook(services)
  await pressControl(/^Photos,/)

  await pressControl('Favorites')
  await pressControl('Done')

  await screen.findByRole('button', { name: 'Photos, 1 of 3' })
  expect(await readBooks(services)).toMatchObject([{ photoIds: [photos[1].id] }])
})

test('saves the choice of the photo that stands in for an absent cover', async () => {
  const { book, photos } = await seedBook(services, NINE_DATES.slice(0, 2))
  const coverPhotoId = createId()
  const photoIds = [...book.photoIds, coverPhotoId]
  await writeRecords(services.records, { books: [{ ...book, coverPhotoId, photoIds }] })
  await openStoredBook(services)

  await pressControl('Cover photo, Day 1')
  await pressControl(/^Day 1,/, 'checkbox')
  await waitUntilSheetCloses()

  expect(await readBooks(services)).toMatchObject([{ coverPhotoId: photos[0].id }])
})

describe('a book that names 205 present photos', () => {
  beforeEach(async () => {
    const { cat } = await seedCat(services)
    const photos = Array.from({ length: 205 }, () => createPhoto({ catId: cat.id }))
    await writeRecords(services.records, { photos, books: [createBook(photos)] })
    await openBooksTab(services)
    await pressControl('Tiny days, 200 photos · 51 pages')
  })

  test('says that it shows an even spread', async () => {
    expect(await screen.findByText(/spread evenly over your 205/)).toBeOnTheScreen()
  })

  test('accepts no photo choice over the limit', async () => {
    await pressControl(/^Photos,/)

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled()
  })

  test('saves an even spread on request', async () => {
    await pressControl(/^Photos,/)

    await pressControl('Spread 200 evenly')
    await pressControl('Done')

    await screen.findByRole('button', { name: 'Photos, 200 of 205' })
    expect((await readBooks(services))[0].photoIds).toHaveLength(200)
  })
})

test('leaves later photos out of the first-year book of the birthday card', async () => {
  const photoDates = ['2023-06-02', '2024-03-13', '2024-03-14']
  await seedCat(services, { startDate: '2023-03-13', startDateType: 'birth', photoDates })
  await renderApp(services)

  await pressControl('Make a book')

  expect(await screen.findByRole('button', { name: 'Photos, 2 of 3' })).toBeOnTheScreen()
})
