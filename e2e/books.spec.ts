import type { Page } from '@playwright/test'

import type { AppDriver } from './support/app-driver'
import { getButton, openCat, pressButton } from './support/controls'
import { LONGEST_NAME, MISO, seedCat, seedLibraryNow } from './support/library'
import { inspectPdf } from './support/pdf'
import { expect, test } from './support/test'

const NINE_DATES = [
  '2026-04-07',
  '2026-04-14',
  '2026-04-28',
  '2026-05-12',
  '2026-06-30',
  '2026-08-09',
  '2026-10-01',
  '2026-11-20',
  '2027-01-08',
]
const TITLE = 'Miso’s first year'
const LONG_TEXT_BOOK = {
  title: 'みかん 🐈 Μίσο and the <b>wonderful</b> year of Мурка’s naps!!!!',
  dedication: 'لأمي مع الحب, לאמא באהבה, ให้แม่ด้วยรัก, 엄마에게, அம்மாவுக்கு, माँ के लिए!',
  theme: 'mint',
  photoCount: 2,
}
const FREE_PAGE = { isA4: true, isBlank: false, hasWatermark: true }
const UNLOCKED_PAGE = { ...FREE_PAGE, hasWatermark: false }

async function openBooksTab(page: Page, catName = 'Miso') {
  await openCat(page, catName)
  await page.getByRole('tab', { name: 'Books' }).click()
}

/** Seeds a cat with nine photos. Each book takes the first `photoCount` of them. */
async function seedBooks(app: AppDriver, bookSeeds, catName = 'Miso') {
  const { cats, photos } = await seedCat(app, { name: catName, photos: NINE_DATES })
  const books = bookSeeds.map(({ photoCount, ...fields }, index) => {
    const photoIds = photos.slice(0, photoCount).map(photo => photo.id)
    return {
      id: crypto.randomUUID(),
      catId: cats[0].id,
      catName,
      coverPhotoId: photoIds.at(-1) ?? null,
      photoIds,
      updatedAt: `2027-01-0${bookSeeds.length - index}T12:00:00.000Z`,
      ...fields,
    }
  })
  await app.seedLibrary({ records: { books } })
}

async function openSeededBook(app: AppDriver, page: Page, bookSeed, catName = 'Miso') {
  await seedBooks(app, [bookSeed], catName)
  await openBooksTab(page, catName)
  await page.getByRole('button', { name: `${bookSeed.title},` }).click()
}

async function exportBook(app: AppDriver, page: Page, outputName?: string) {
  const file = await app.captureDownload(() => pressButton(page, 'Export PDF'), outputName)
  return { ...file, ...inspectPdf(file.path) }
}

test('journey: acceptance 7: an unlock exports 4 pages, unwatermarked', async ({ app, page }) => {
  await seedCat(app, { photos: NINE_DATES })
  await openBooksTab(page)
  await app.saveScreen('books-empty')

  await pressButton(page, 'Start a book')
  await pressButton(page, /^Title,/)
  await page.getByRole('textbox', { name: 'Title' }).fill(TITLE)
  await pressButton(page, 'Save')
  await expect(getButton(page, `Title, ${TITLE}`)).toBeVisible()
  await expect(page.getByText('Cover · 1 of 4')).toBeVisible()
  await app.saveScreen('book-builder-free')

  await pressButton(page, 'Unlock')
  await pressButton(page, 'Unlock for $4.99')
  await pressButton(page, 'Done')
  await pressButton(page, /^Cover photo,/)
  await app.saveScreen('book-cover-choice')

  await page.getByRole('checkbox', { name: /^Day 122,/ }).click()
  await expect(getButton(page, 'Cover photo, Day 122')).toBeVisible()
  await app.saveScreen('book-builder-unlocked')

  const pdf = await exportBook(app, page, 'book-full.pdf')
  expect(pdf).toMatchObject({ fileName: `${TITLE}.pdf`, title: TITLE })
  expect(pdf.pages).toEqual(Array(4).fill(UNLOCKED_PAGE))
  expect(pdf.minImageDpi).toBeGreaterThanOrEqual(240)
})

test('acceptance 6: the free version exports 2 watermarked pages', async ({ app, page }) => {
  await openSeededBook(app, page, { title: TITLE, photoCount: 9 })

  const pdf = await exportBook(app, page, 'book-free.pdf')

  expect(pdf.pages).toEqual(Array(2).fill(FREE_PAGE))
})

test.describe('with 260 photos', () => {
  test.beforeEach(async ({ app, page }) => {
    await seedLibraryNow(app, { cats: [{ ...MISO, generatedPhotoCount: 260 }], isUnlocked: true })
    await openBooksTab(page)
  })

  test('says that a new book takes an even spread', async ({ app, page }) => {
    await pressButton(page, 'Start a book')

    await expect(page.getByText(/spread evenly over your 260/)).toBeVisible()
    await app.saveScreen('book-builder-spread')
  })

  test('exports 51 A4 pages, none blank, in at most 35 MB', async ({ app, page }) => {
    test.slow()
    await pressButton(page, 'Start a book')

    const pdf = await exportBook(app, page)

    expect(pdf.pages).toEqual(Array(51).fill(UNLOCKED_PAGE))
    expect(pdf.bytes.length).toBeLessThanOrEqual(35e6)
  })
})

test('exports a themed book with the longest texts and a closing page', async ({ app, page }) => {
  await openSeededBook(app, page, { ...LONG_TEXT_BOOK, hasClosingPage: true }, LONGEST_NAME)
  await app.saveScreen('book-builder-long-text')

  const pdf = await exportBook(app, page, 'book-long-text.pdf')

  expect(pdf.title).toBe(LONG_TEXT_BOOK.title)
  expect(pdf.pages).toEqual(Array(3).fill(FREE_PAGE))
})

test('opens the closing page in the full-screen preview', async ({ app, page }) => {
  await openSeededBook(app, page, LONG_TEXT_BOOK, LONGEST_NAME)
  await page.getByRole('switch', { name: 'Add a closing page' }).click()

  await pressButton(page, 'Closing page')

  await expect(getButton(page, 'Close')).toBeVisible()
  await app.saveScreen('book-preview')
})

test('lists drafts as covers, and flags one without photos', async ({ app, page }) => {
  await seedBooks(app, [
    { title: TITLE, photoCount: 9 },
    { title: 'Tiny days', photoCount: 4 },
    { title: 'Summer', photoCount: 0 },
    { title: 'Supercalifragilisticexpialidocious', photoCount: 1 },
  ])

  await openBooksTab(page)

  await expect(getButton(page, 'Summer, No photos')).toBeVisible()
  await app.saveScreen('books-list')
})

test('disables the export of a book without photos', async ({ app, page }) => {
  await openSeededBook(app, page, { title: 'Summer', photoCount: 0 })

  await expect(getButton(page, 'Export PDF')).toBeDisabled()
  await app.saveScreen('book-builder-no-photos')
})

test('asks before deleting a book', async ({ app, page }) => {
  await openSeededBook(app, page, { title: 'Summer', photoCount: 0 })

  await pressButton(page, 'Delete book')

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Delete' })).toBeVisible()
  await app.saveScreen('book-deletion')
})

test('offers the camera to a cat without photos', async ({ app, page }) => {
  await seedCat(app)

  await openBooksTab(page)

  await expect(getButton(page, 'Take a photo')).toBeVisible()
  await app.saveScreen('books-no-photos')
})
