import { expect, test } from './support/test'

test('shows the sample library on each main screen', async ({ app, page }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).first().click()
  await app.setTime('2027-01-10T09:41')
  await app.loadSampleLibrary()
  await app.saveScreen('sample-cats')

  await pressButton(/^Miso, Day 316, 12 photos/)
  await app.saveScreen('sample-timeline')
  await pressButton('Camera')
  await app.saveScreen('sample-camera')
  await pressButton('Close')

  await page.getByRole('tab', { name: 'Map' }).click()
  await pressButton(/^Our home/)
  await app.saveScreen('sample-room')
  await pressButton('Back')

  await page.getByRole('tab', { name: 'Books' }).click()
  await pressButton(/^Miso’s first year/)
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeEnabled()
  await app.saveScreen('sample-book')
})
