import JSZip from 'jszip'

import { openCat, pressButton } from './support/controls'
import { seedCat, TWELVE_DATES } from './support/library'
import { expect, test } from './support/test'

test('journey: selects three photos, and exports a zip of their prints', async ({ app, page }) => {
  await seedCat(app, { photos: TWELVE_DATES })
  await openCat(page)
  await pressButton(page, 'Select')
  await app.saveScreen('selection-empty')

  for (const dayNumber of [314, 248, 122]) {
    await page.getByRole('checkbox', { name: `Day ${dayNumber},` }).click()
  }
  await app.saveScreen('selection')

  await pressButton(page, 'Export')
  await app.saveScreen('selection-export')

  const archive = await app.captureDownload(() => pressButton(page, /^Share prints/), 'prints.zip')
  const { files } = await JSZip.loadAsync(archive.bytes, { checkCRC32: true })
  expect(Object.keys(files)).toEqual([122, 248, 314].map(day => `Miso - Day ${day}.jpg`))
})

test('refuses a zip of more than 1,000 prints', async ({ app, page }) => {
  await seedCat(app, { startDate: null, generatedPhotoCount: 1001 })
  await openCat(page)
  await pressButton(page, 'Select')
  await pressButton(page, 'All')
  await pressButton(page, 'Export')

  await pressButton(page, /^Share prints/)

  await expect(page.getByText('Select up to 1,000 photos.')).toBeVisible()
})
