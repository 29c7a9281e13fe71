import { chooseCatMenuItem, getButton, pressButton } from './support/controls'
import { seedCat } from './support/library'
import { expect, test } from './support/test'

const PHOTO_DATES = ['2026-04-07', '2026-06-09', '2026-06-30', '2026-12-15', '2027-01-08']

test('journey: replaces a photo and shares the comparison', async ({ app, page }) => {
  await seedCat(app, { photos: PHOTO_DATES })
  await chooseCatMenuItem(page, /^Then and now/)
  await expect(page.getByText('9 months apart')).toBeVisible()
  await app.saveScreen('comparison')

  await pressButton(page, /^Then, Day 38/)
  await app.saveScreen('comparison-chooser')

  await page.getByRole('checkbox', { name: /^Day 122/ }).click()
  await page.getByRole('radio', { name: 'Square' }).click()
  await app.saveScreen('comparison-square')

  const image = await app.captureDownload(() => pressButton(page, 'Share'), 'then-and-now.jpg')
  expect(image.fileName).toBe('Miso - Then and now.jpg')
})

test('disables Share while a photo is missing', async ({ app, page }) => {
  const { photos } = await seedCat(app, { photos: PHOTO_DATES })
  await app.deleteFile(photos[0].filePath)

  await chooseCatMenuItem(page, /^Then and now/)

  await expect(getButton(page, 'Share')).toBeDisabled()
  await app.saveScreen('comparison-missing')
})

test('asks for a second photo', async ({ app, page }) => {
  await seedCat(app, { photos: ['2026-04-07'] })

  await chooseCatMenuItem(page, /^Then and now/)

  await expect(page.getByRole('heading', { name: 'It takes two photos' })).toBeVisible()
  await app.saveScreen('comparison-empty')
})
