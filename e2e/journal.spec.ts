import { getButton, openCat, pressButton } from './support/controls'
import { seedSampleLibrary } from './support/library'
import { expect, test } from './support/test'

test('journey: adds a weight, and shows it in the timeline and Growth', async ({ app, page }) => {
  await seedSampleLibrary(app)
  await openCat(page)
  await pressButton(page, 'Add to the journal')
  await pressButton(page, 'A first')
  await expect(getButton(page, 'First bath')).toBeVisible()
  await app.saveScreen('journal-first')

  await page.getByRole('radio', { name: 'Weight' }).click()
  await page.getByLabel('Kilograms').fill('4,25')
  await app.saveScreen('journal-weight')

  await pressButton(page, 'Save')
  await expect(getButton(page, /^4.25 kg, Day 316/)).toBeInViewport()
  await app.saveScreen('journal-timeline')

  await pressButton(page, 'Growth')
  await expect(page.getByText('up 150 g since Jan 8')).toBeVisible()
  await app.saveScreen('journal-growth')
})
