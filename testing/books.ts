import { getBookPhotos } from '@/domain/book'
import { writeRecords } from '@/storage/records'

import { openCat, pressControl, renderApp } from './app'
import { createBook, createCat, createPhoto, readStoredRecords, seedCat } from './library'

export const NINE_DATES = Array.from({ length: 9 }, (_, index) => `2025-03-0${index + 1}`)

/** Returns records without files, at noon UTC on each `YYYY-MM-DD` of `dates`. */
export function createPhotosOn(dates, fields = {}) {
  return dates.map(date => createPhoto({ takenAt: `${date}T12:00:00.000Z`, ...fields }))
}

/** Returns the content of a free book of `photos`, whose cat was born on 1 March 2025. */
export function createBookContent(photos, fields = {}) {
  const book = createBook(photos)
  return {
    ...book,
    ...getBookPhotos(book, photos),
    cat: createCat({ startDateType: 'birth' }),
    dayOneDate: '2025-03-01',
    entries: [],
    weightSystem: 'metric',
    isUnlocked: false,
    ...fields,
  }
}

export async function seedBook(services, photoDates, bookFields = {}) {
  const { cat, photos } = await seedCat(services, { photoDates })
  const book = createBook(photos, { catId: cat.id, ...bookFields })
  await writeRecords(services.records, { books: [book] })
  return { book, photos }
}

export async function openBooksTab(services) {
  await renderApp(services)
  await openCat()
  await pressControl('Books', 'tab')
}

export async function openStoredBook(services) {
  await openBooksTab(services)
  await pressControl(/^Tiny days,/)
}

export async function startBook(services, photoDates) {
  const records = await seedCat(services, { photoDates })
  await openBooksTab(services)
  await pressControl('Start a book')
  return records
}

export async function readBooks(services) {
  return (await readStoredRecords(services)).books
}
