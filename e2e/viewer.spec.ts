import type { Page } from '@playwright/test'

import { getButton, openCat, pressButton } from './support/controls'
import { seedCat, TWELVE_DATES } from './support/library'
import { expect, test } from './support/test'

let photos

async function chooseMenuItem(page: Page, name: string) {
  await pressButton(page, 'More for this photo')
  await pressButton(page, name)
}

async function openViewer(page: Page, dayCaption: string) {
  await openCat(page)
  await pressButton(page, 'Show as grid')
  await pressButton(page, new RegExp(`^${dayCaption},`))
  await page.getByRole('slider', { name: dayCaption }).waitFor()
}

async function swipePager(page: Page, distance: number) {
  await page.mouse.move(195 - distance / 2, 380)
  await page.mouse.down()
  await page.mouse.move(195 + distance / 2, 380, { steps: 12 })
  await page.mouse.up()
}

test.beforeEach(async ({ app }) => {
  photos = (await seedCat(app, { photos: TWELVE_DATES })).photos
})

test('journey: rotates and redates a photo, and saves it to the gallery', async ({ app, page }) => {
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

test('swipes to the next print in the timeline', async ({ page }) => {
  await openViewer(page, 'Day 314')

  await swipePager(page, -280)

  await expect(page.getByText('2 of 12')).toBeVisible()
  await expect(page.getByTestId('pager-page').nth(1)).toBeInViewport({ ratio: 0.99 })
})

test.describe('a photo whose file is missing', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.deleteFile(photos[5].filePath)
    await openViewer(page, 'Day 101')
  })

  test('offers a restore', async ({ app, page }) => {
    await expect(getButton(page, 'Restore from a backup')).toBeVisible()
    await app.saveScreen('viewer-missing')
  })

  test('is replaced by the next print when it is deleted', async ({ app, page }) => {
    await chooseMenuItem(page, 'Delete photo')
    await app.saveScreen('viewer-delete')

    await pressButton(page, 'Delete')

    await expect(page.getByRole('slider', { name: 'Day 87' })).toBeVisible()
    await expect(page.getByTestId('pager-page').nth(1)).toBeInViewport({ ratio: 1 })
  })
})
