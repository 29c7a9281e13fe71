import { getButton, openCat, pressButton } from './support/controls'
import { FIVE_DATES, seedCat } from './support/library'
import { expect, test } from './support/test'

test('journey: deletes every photo, and puts them back after a restart', async ({ app, page }) => {
  await seedCat(app, { photos: FIVE_DATES })
  await openCat(page)
  await pressButton(page, 'Select')
  await pressButton(page, 'All')
  await app.saveScreen('selection-all')

  await pressButton(page, 'Delete')
  await app.saveScreen('selection-delete')

  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()
  await expect(getButton(page, 'Undo')).toBeVisible()

  await app.reload()
  await pressButton(page, 'Settings')
  await pressButton(page, /^Recently deleted/)
  await page.getByRole('checkbox').first().click()
  await app.saveScreen('recently-deleted')

  await pressButton(page, 'All')
  await pressButton(page, 'Put back 5')
  await expect(page.getByText('Nothing here')).toBeVisible()
  await app.saveScreen('recently-deleted-empty')
})
