import type { Page } from '@playwright/test'

import type { AppDriver } from './support/app-driver'
import { expect, test } from './support/test'

const PHOTO_DATES = ['2026-04-07', '2026-06-09', '2026-06-30', '2026-12-15', '2027-01-08']

async function seedCat(app: AppDriver, photos: string[]) {
  await app.setTime('2027-01-10T09:41')
  return app.seedLibrary({ cats: [{ name: 'Miso', startDate: '2026-03-01', photos }] })
}

async function openComparison(page: Page) {
  await page.getByRole('button', { name: /^Miso,/ }).click()
  await page.getByRole('button', { name: 'More for Miso' }).click()
  await page.getByRole('button', { name: 'Then and now' }).click()
}

test('replaces a photo and shares the comparison', async ({ app, page }) => {
  await seedCat(app, PHOTO_DATES)
  await openComparison(page)
  await expect(page.getByText('9 months apart')).toBeVisible()
  await app.saveScreen('comparison')

  await page.getByRole('button', { name: /^Then, Day 38/ }).click()
  await app.saveScreen('comparison-chooser')
  await page.getByRole('checkbox', { name: /^Day 122/ }).click()
  await page.getByRole('radio', { name: 'Square' }).click()
  await app.saveScreen('comparison-square')
  const share = () => page.getByRole('button', { name: 'Share' }).click()
  const image = await app.captureDownload(share, 'then-and-now.jpg')

  expect(image.fileName).toBe('Miso - Then and now.jpg')
})

test('explains a missing photo', async ({ app, page }) => {
  const { photos } = await seedCat(app, PHOTO_DATES)
  await app.deleteFile(photos[0].filePath)
  await openComparison(page)

  await expect(page.getByRole('button', { name: 'Share' })).toBeDisabled()
  await app.saveScreen('comparison-missing')
})

test('asks for a second photo', async ({ app, page }) => {
  await seedCat(app, ['2026-04-07'])
  await openComparison(page)

  await expect(page.getByRole('heading', { name: 'It takes two photos' })).toBeVisible()
  await app.saveScreen('comparison-empty')
})
