import type { Page } from '@playwright/test'

import type { AppDriver } from './support/app-driver'
import { getButton } from './support/controls'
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
const LONGEST_NAME = 'Sir Wolfgang Wellington Whiskerworth III'
const LONGEST_TITLE = 'みかん 🐈 Μίσο and the <b>wonderful</b> year of Мурка’s naps!!!!'
const MIXED_SCRIPT_DEDICATION =
  'لأمي مع الحب, לאמא באהבה, ให้แม่ด้วยรัก, 엄마에게, அம்மாவுக்கு, माँ के लिए!'

function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click()
}

async function openBooksTab(app: AppDriver, page: Page, catFields = {}, isUnlocked = false) {
  await app.setTime('2027-01-10T09:41')
  const cat = { name: 'Miso', startDate: '2026-03-01', photos: NINE_DATES, ...catFields }
  const records = await app.seedLibrary({ cats: [cat], isUnlocked })
  await showBooksTab(page, cat.name)
  return records
}

async function showBooksTab(page: Page, catName = 'Miso') {
  await pressButton(page, new RegExp(`^${catName},`))
  await page.getByRole('tab', { name: 'Books' }).click()
}

async function editText(page: Page, label: string, text: string) {
  await pressButton(page, new RegExp(`^${label},`))
  await page.getByRole('textbox', { name: label }).fill(text)
  await pressButton(page, 'Save')
  await expect(page.getByRole('button', { name: `${label}, ${text}` })).toBeVisible()
}

async function exportBook(app: AppDriver, page: Page, outputName?: string) {
  const file = await app.captureDownload(() => pressButton(page, 'Export PDF'), outputName)
  return { ...file, ...inspectPdf(file.path) }
}

test('acceptance 6: the free version previews 4 pages and exports 2', async ({ app, page }) => {
  await openBooksTab(app, page)
  await app.saveScreen('books-empty')
  await pressButton(page, 'Start a book')
  await editText(page, 'Title', 'Miso’s first year')
  await expect(page.getByText('Cover · 1 of 4')).toBeVisible()
  await app.saveScreen('book-builder-free')

  const pdf = await exportBook(app, page, 'book-free.pdf')

  expect(pdf.fileName).toBe('Miso’s first year.pdf')
  expect(pdf.title).toBe('Miso’s first year')
  expect(pdf.pages).toEqual(Array(2).fill({ isA4: true, isBlank: false, hasWatermark: true }))
})

test('acceptance 7: the full version exports 4 pages without a watermark', async ({
  app,
  page,
}) => {
  await openBooksTab(app, page)
  await pressButton(page, 'Start a book')
  await editText(page, 'Title', 'Miso’s first year')
  await pressButton(page, 'Unlock')
  await pressButton(page, 'Unlock for $4.99')
  await pressButton(page, 'Done')
  await pressButton(page, /^Cover photo,/)
  await app.saveScreen('book-cover-choice')
  await page.getByRole('checkbox', { name: /^Day 122,/ }).click()
  await expect(page.getByRole('button', { name: 'Cover photo, Day 122' })).toBeVisible()
  await app.saveScreen('book-builder-unlocked')

  const pdf = await exportBook(app, page, 'book-full.pdf')

  expect(pdf.pages).toEqual(Array(4).fill({ isA4: true, isBlank: false, hasWatermark: false }))
  expect(pdf.minImageDpi).toBeGreaterThanOrEqual(240)
})

test('200 photos make 51 A4 pages, none blank', async ({ app, page }) => {
  test.slow()
  await openBooksTab(app, page, { photos: [], generatedPhotoCount: 260 }, true)
  await pressButton(page, 'Start a book')
  await expect(page.getByText(/spread evenly over your 260/)).toBeVisible()
  await app.saveScreen('book-builder-spread')

  const [pdf] = await Promise.all([
    exportBook(app, page),
    expect(page.getByText(/of 51 pages/)).toBeVisible(),
  ])

  expect(pdf.pages).toEqual(Array(51).fill({ isA4: true, isBlank: false, hasWatermark: false }))
  expect(pdf.bytes.length).toBeLessThanOrEqual(35e6)
})

test('exports a themed book with the longest texts and a closing page', async ({ app, page }) => {
  await openBooksTab(app, page, { name: LONGEST_NAME, photos: NINE_DATES.slice(0, 2) })
  await pressButton(page, 'Start a book')
  await editText(page, 'Title', LONGEST_TITLE)
  await editText(page, 'Dedication', MIXED_SCRIPT_DEDICATION)
  await page.getByRole('radio', { name: 'Mint' }).click()
  await app.saveScreen('book-builder-long-text')
  await page.getByRole('switch', { name: 'Add a closing page' }).click()
  await pressButton(page, 'Closing page')
  await app.saveScreen('book-preview')
  await pressButton(page, 'Close')

  const pdf = await exportBook(app, page, 'book-long-text.pdf')

  expect(pdf.title).toBe(LONGEST_TITLE)
  expect(pdf.pages).toEqual(Array(3).fill({ isA4: true, isBlank: false, hasWatermark: true }))
})

test('lists drafts as covers, and flags one without photos', async ({ app, page }) => {
  const { cats, photos } = await openBooksTab(app, page)
  const createBook = (title: string, bookPhotos: typeof photos, day: number) => ({
    id: crypto.randomUUID(),
    catId: cats[0].id,
    title,
    catName: 'Miso',
    coverPhotoId: bookPhotos.at(-1)?.id ?? null,
    photoIds: bookPhotos.map(photo => photo.id),
    updatedAt: `2027-01-0${day}T12:00:00.000Z`,
  })
  const books = [
    createBook('Miso’s first year', photos, 4),
    createBook('Tiny days', photos.slice(0, 4), 3),
    createBook('Summer', [], 2),
    createBook('Supercalifragilisticexpialidocious', photos.slice(0, 1), 1),
  ]
  await app.seedLibrary({ records: { books } })
  await showBooksTab(page)
  await app.saveScreen('books-list')

  await pressButton(page, 'Summer, No photos')

  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeDisabled()
  await app.saveScreen('book-builder-no-photos')
  await pressButton(page, 'Delete book')
  await app.saveScreen('book-deletion')
})

test('sends a cat without photos to the camera', async ({ app, page }) => {
  await openBooksTab(app, page, { photos: [] })

  await expect(page.getByRole('button', { name: 'Take a photo' })).toBeVisible()
  await app.saveScreen('books-no-photos')
})
