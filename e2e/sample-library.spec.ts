import { getButton, pressButton } from './support/controls'
import { seedSampleLibrary } from './support/library'
import { expect, test } from './support/test'

test('journey: shows the sample library on each main screen', async ({ app, page }) => {
  await seedSampleLibrary(app)
  await app.saveScreen('sample-cats')

  await pressButton(page, /^Miso, Day 316, 12 photos/)
  await app.saveScreen('sample-timeline')

  await pressButton(page, 'Camera')
  await app.saveScreen('sample-camera')

  await pressButton(page, 'Close')
  await page.getByRole('tab', { name: 'Map' }).click()
  await pressButton(page, /^Our home/)
  await app.saveScreen('sample-room')

  await pressButton(page, 'Back')
  await page.getByRole('tab', { name: 'Books' }).click()
  await pressButton(page, /^Miso’s first year/)
  await expect(getButton(page, 'Export PDF')).toBeEnabled()
  await app.saveScreen('sample-book')
})
