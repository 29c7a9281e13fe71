import { PDFDocument } from '@cantoo/pdf-lib'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { getPhotoUri } from '@/storage/photo-files'
import { writeRecords } from '@/storage/records'
import { deletePhotos } from '@/store/deleted-photo-actions'
import { updatePhoto } from '@/store/photo-actions'

import { createFakeServices } from '../../../dev/services.fake'
import {
  openCat,
  pressControl,
  renderApp,
  restartApp,
  typeText,
  waitUntilSheetCloses,
} from '../../../testing/app'
import {
  NINE_DATES,
  openBooksTab,
  openStoredBook,
  readBooks,
  seedBook,
  startBook,
} from '../../../testing/books'
import {
  createId,
  createPhoto,
  readStoredRecords,
  restartStore,
  seedCat,
  seedEntitlement,
  waitForTransactions,
} from '../../../testing/library'

const FREE_NOTICE = 'The free version exports only the cover and page 1.'

let services

beforeEach(() => {
  services = createFakeServices()
})

async function submitText(label, text) {
  await pressControl(new RegExp(`^${label},`))
  await typeText(label, text)
  await pressControl('Save')
}

async function exportBook() {
  await pressControl('Export PDF')
  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1), { timeout: 50_000 })
  return PDFDocument.load(services.sharing.sharedFiles[0].bytes)
}

test('acceptance 6: the free version previews 4 pages, with a notice', async () => {
  await seedBook(services, NINE_DATES)

  await openStoredBook(services)

  expect(screen.getByText('Cover · 1 of 4')).toBeOnTheScreen()
  expect(screen.getByText(FREE_NOTICE)).toBeOnTheScreen()
})

test('acceptance 6: the free version exports 2 pages', async () => {
  await seedBook(services, NINE_DATES)
  await openStoredBook(services)

  expect((await exportBook()).getPageCount()).toBe(2)
})

test('acceptance 7: the full version exports 4 A4 pages', async () => {
  await seedEntitlement(services)
  await seedBook(services, NINE_DATES)
  await openStoredBook(services)

  const pdf = await exportBook()

  expect(pdf.getPages().map(page => page.getSize())).toEqual(
    Array(4).fill({ width: 595, height: 842 })
  )
})

test('says after a free export that it omitted pages', async () => {
  await startBook(services, NINE_DATES)

  await exportBook()

  expect(await screen.findByText('That PDF has the cover and page 1')).toBeOnTheScreen()
})

test('counts the pages during an export', async () => {
  services.printer.mode = 'hang'
  await startBook(services, ['2025-03-01'])

  await pressControl('Export PDF')

  expect(await screen.findByText(/^\d of 2 pages/)).toBeOnTheScreen()
})

test('shows no free notice for four photos', async () => {
  await startBook(services, NINE_DATES.slice(0, 4))

  expect(screen.queryByText(FREE_NOTICE)).toBeNull()
})

test('opens the print dialog once on a double tap', async () => {
  await startBook(services, ['2025-03-01'])
  const button = screen.getByRole('button', { name: 'Print' })

  fireEvent.press(button)
  fireEvent.press(button)

  await waitFor(() => expect(services.printer.printedFiles).toHaveLength(1), { timeout: 50_000 })
  expect(services.printer.renderedHtml).toHaveLength(1)
})

test('starts a book from the photos of select mode, oldest first', async () => {
  await seedCat(services, { photoDates: NINE_DATES.slice(0, 3) })
  await renderApp(services)
  await openCat()
  await pressControl('Select')
  await pressControl(/^Day 3,/, 'checkbox')
  await pressControl(/^Day 2,/, 'checkbox')

  await pressControl('Book')

  expect(await screen.findByRole('button', { name: 'Photos, 2 of 3' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Cover photo, Day 2' })).toBeOnTheScreen()
})

test('says in the Unlock sheet how many pages the book has', async () => {
  await seedBook(services, NINE_DATES, { hasClosingPage: true })
  await openStoredBook(services)

  await pressControl('Unlock')

  expect(
    await screen.findByText('This book has 5 pages; the free version exports 2')
  ).toBeOnTheScreen()
})

test('does not keep an untouched draft', async () => {
  await startBook(services, ['2025-03-01'])

  await pressControl('Back')

  expect(await readBooks(services)).toEqual([])
})

test('keeps a draft that was exported', async () => {
  await startBook(services, ['2025-03-01'])

  await exportBook()

  expect(await readBooks(services)).toMatchObject([{ title: 'Miso' }])
})

test('lists an edited draft after a restart', async () => {
  await startBook(services, NINE_DATES)
  await submitText('Title', 'Spring')
  await screen.findByRole('button', { name: 'Title, Spring' })

  await restartApp(services)
  await openCat()
  await pressControl('Books', 'tab')

  expect(screen.getByRole('button', { name: 'Spring, 9 photos · 4 pages' })).toBeOnTheScreen()
})

test('keeps the typed title when saving fails', async () => {
  await startBook(services, ['2025-03-01'])
  services.disk.fault = 'rejectedRecordWrite'

  await submitText('Title', 'Spring')

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen()
  expect(await screen.findByDisplayValue('Spring')).toBeOnTheScreen()
})

test('keeps the ids of unrestored photos when the name changes', async () => {
  const photoIds = [createId()]
  await seedBook(services, ['2025-03-01'], { photoIds, coverPhotoId: photoIds[0] })
  await openStoredBook(services)

  await submitText('Name on cover', 'Mimi')

  await screen.findByRole('button', { name: 'Name on cover, Mimi' })
  expect(await readBooks(services)).toMatchObject([{ photoIds, coverPhotoId: photoIds[0] }])
})

test('saves a preset choice', async () => {
  const { photos } = await startBook(services, NINE_DATES)

  await pressControl(/^Photos,/)
  await pressControl('One a week')
  await pressControl('Done')

  await screen.findByRole('button', { name: 'Photos, 2 of 9' })
  expect(await readBooks(services)).toMatchObject([{ photoIds: [photos[0].id, photos[7].id] }])
})

test('asks before discarding a photo choice', async () => {
  await startBook(services, NINE_DATES)
  await pressControl(/^Photos,/)
  await pressControl('None')

  await pressControl('Cancel')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

test('starts with an even spread of more than 200 photos, and says so', async () => {
  const { cat } = await seedCat(services)
  const photos = Array.from({ length: 201 }, () => createPhoto({ catId: cat.id }))
  await writeRecords(services.records, { photos })
  await openBooksTab(services)

  await pressControl('Start a book')

  expect(screen.getByText(/up to 200 photos.*spread evenly over your 201/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Photos, 200 of 201' })).toBeOnTheScreen()
})

describe('a book without photos', () => {
  beforeEach(async () => {
    await seedBook(services, ['2025-03-01'], { photoIds: [], coverPhotoId: null })
    await openBooksTab(services)
    await pressControl('Tiny days, No photos')
  })

  test('cannot be exported', () => {
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled()
  })

  test('can be exported once it has some', async () => {
    await pressControl('Choose photos')
    await pressControl('All')
    await pressControl('Done')

    expect(await screen.findByRole('button', { name: 'Export PDF' })).toBeEnabled()
  })
})

test('deletes a book but not its photos', async () => {
  await seedBook(services, ['2025-03-01'])
  await openStoredBook(services)

  await pressControl('Delete book')
  await pressControl('Delete')
  await waitUntilSheetCloses()

  expect(await screen.findByText('Make a growth book')).toBeOnTheScreen()
  expect(await readStoredRecords(services)).toMatchObject({ books: [], photos: [{}] })
})

test('explains a printer failure', async () => {
  await startBook(services, ['2025-03-01'])
  services.printer.mode = 'fail'

  await pressControl('Print')

  expect(await screen.findByText('The PDF couldn’t be made')).toBeOnTheScreen()
})

test('names the photo whose file is missing', async () => {
  const { photos } = await seedBook(services, ['2025-03-01', '2025-03-02'])
  await services.files.deleteFile(getPhotoUri(services.files, photos[1].id))
  await openStoredBook(services)

  await pressControl('Export PDF')

  expect(await screen.findByText(/missing or damaged: Day 2, March 2, 2025/)).toBeOnTheScreen()
})

test('a book follows a change of date', async () => {
  const { photos } = await seedBook(services, ['2025-03-01', '2025-03-02'], { coverPhotoId: null })
  const takenAt = '2025-12-31T12:00:00.000Z'
  await updatePhoto(await restartStore(services), photos[0], () => ({ takenAt }))

  await openStoredBook(services)

  expect(screen.getByRole('button', { name: 'Cover photo, Day 2' })).toBeOnTheScreen()
})

test('a deleted cover photo leaves the book, and the cover falls back', async () => {
  const { photos } = await seedBook(services, ['2025-03-01', '2025-03-02', '2025-03-03'])
  const context = await restartStore(services)
  await deletePhotos(context, [photos[0].id])
  await waitForTransactions(context)

  await openStoredBook(services)

  expect(screen.getByRole('button', { name: 'Photos, 2 of 2' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Cover photo, Day 2' })).toBeOnTheScreen()
})
