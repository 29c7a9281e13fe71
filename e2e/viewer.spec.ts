import type { Page } from '@playwright/test'
import JSZip from 'jszip'

import { getButton } from './support/controls'
import { expect, test } from './support/test'

const PHOTO_DATES = [
  ...['2026-04-07', '2026-04-14', '2026-04-28', '2026-05-12', '2026-05-26', '2026-06-09'],
  ...['2026-06-30', '2026-08-11', '2026-09-22', '2026-11-03', '2026-12-15', '2027-01-08'],
]

let photos

function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).last().click()
}

async function chooseMenuItem(page: Page, name: string) {
  await pressButton(page, 'More for this photo')
  await pressButton(page, name)
}

async function openViewer(page: Page, dayCaption: string) {
  await pressButton(page, 'Show as grid')
  await pressButton(page, new RegExp(`^${dayCaption},`))
  await expect(page.getByRole('slider', { name: dayCaption })).toBeVisible()
}

async function swipePager(page: Page, distance: number) {
  await page.mouse.move(195 - distance / 2, 380)
  await page.mouse.down()
  await page.mouse.move(195 + distance / 2, 380, { steps: 12 })
  await page.mouse.up()
}

async function selectPhotos(page: Page, dayCaptions: string[]) {
  for (const caption of dayCaptions) {
    await page.getByRole('checkbox', { name: `${caption},` }).click()
  }
}

test.beforeEach(async ({ app, page }) => {
  await app.setTime('2027-01-10T09:41')
  const cats = [{ name: 'Miso', startDate: '2026-03-01', photos: PHOTO_DATES }]
  photos = (await app.seedLibrary({ cats })).photos
  await pressButton(page, /^Miso,/)
})

test('swipes to the next print in the timeline', async ({ page }) => {
  await openViewer(page, 'Day 314')

  await swipePager(page, -280)

  await expect(page.getByText('2 of 12')).toBeVisible()
  await expect(page.getByTestId('pager-page').nth(1)).toBeInViewport({ ratio: 0.99 })
})

test('saves a rotated original with its edited date', async ({ app, page }) => {
  await openViewer(page, 'Day 314')
  await pressButton(page, 'Rotate')
  await pressButton(page, 'Edit date')
  await page.getByLabel('Choose a date', { exact: true }).fill('2026-03-10')
  await app.saveScreen('viewer-edit-date')
  await pressButton(page, 'Save')
  await expect(page.getByText('12 of 12')).toBeVisible()
  await expect(page.getByTestId('pager-page').last()).toBeInViewport({ ratio: 1 })

  const saveToGallery = () => chooseMenuItem(page, 'Save to gallery')
  const original = await app.captureDownload(saveToGallery, 'gallery-original.jpg')
  await app.saveScreen('viewer-saved')

  expect(original.bytes.includes('2026:03:10 12:00:00')).toBe(true)
})

test('explains a missing file, and deletes its photo', async ({ app, page }) => {
  await app.deleteFile(photos[5].filePath)
  await openViewer(page, 'Day 101')
  await expect(page.getByRole('button', { name: 'Restore from a backup' })).toBeVisible()
  await app.saveScreen('viewer-missing')

  await chooseMenuItem(page, 'Delete photo')
  await app.saveScreen('viewer-delete')
  await pressButton(page, 'Delete')

  await expect(page.getByRole('slider', { name: 'Day 87' })).toBeVisible()
  await expect(page.getByTestId('pager-page').nth(1)).toBeInViewport({ ratio: 1 })
})

test('exports a selection as a zip of prints', async ({ app, page }) => {
  await pressButton(page, 'Select')
  await app.saveScreen('selection-empty')
  await selectPhotos(page, ['Day 314', 'Day 248', 'Day 122'])
  await app.saveScreen('selection')
  await pressButton(page, 'Export')
  await app.saveScreen('selection-export')

  const archive = await app.captureDownload(() => pressButton(page, /^Share prints/), 'prints.zip')

  const { files } = await JSZip.loadAsync(archive.bytes, { checkCRC32: true })
  expect(Object.keys(files)).toEqual([122, 248, 314].map(day => `Miso - Day ${day}.jpg`))
})

test('refuses a zip of more than 1,000 prints', async ({ app, page }) => {
  await app.seedLibrary({ cats: [{ name: 'Tofu', generatedPhotoCount: 1001 }] })
  await pressButton(page, /^Tofu,/)
  await pressButton(page, 'Select')
  await pressButton(page, 'All')
  await pressButton(page, 'Export')
  await pressButton(page, /^Share prints/)

  await expect(page.getByText('Select up to 1,000 photos.')).toBeVisible()
})
