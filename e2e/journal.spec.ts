import { expect, test } from './support/test'

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first()
}

test('adds a weight, and shows it in the timeline and in Growth', async ({ app, page }) => {
  await app.setTime('2027-01-10T09:41')
  await app.loadSampleLibrary()
  await getButton(page, /^Miso,/).click()

  await getButton(page, 'Add to the journal').click()
  await getButton(page, 'A first').click()
  await expect(getButton(page, 'First bath')).toBeVisible()
  await app.saveScreen('journal-first')
  await page.getByRole('radio', { name: 'Weight' }).click()
  await page.getByLabel('Kilograms').fill('4,25')
  await app.saveScreen('journal-weight')
  await getButton(page, 'Save').click()
  await expect(getButton(page, /^4.25 kg, Day 316/)).toBeInViewport()
  await app.saveScreen('journal-timeline')

  await getButton(page, 'Growth').click()
  await expect(page.getByText('up 150 g since Jan 8')).toBeVisible()
  await app.saveScreen('journal-growth')
})

test('reaches any month in three taps, and keeps its heading at the top', async ({ app, page }) => {
  await app.setTime('2027-01-10T09:41')
  const cat = { name: 'Miso', startDate: '2024-01-01', startDateType: 'birth' }
  await app.seedLibrary({ cats: [{ ...cat, generatedPhotoCount: 1000 }] })
  await getButton(page, /^Miso,/).click()
  await getButton(page, 'Show as grid').click()

  await page
    .getByRole('button', { name: /^January 2027/ })
    .last()
    .click()
  await page.getByRole('radio', { name: '2025' }).click()
  await app.saveScreen('journal-finder')
  await getButton(page, 'Go to April 2025').click()
  await expect(getButton(page, /April 30, 2025/)).toBeInViewport()
  await app.saveScreen('journal-grid')

  await getButton(page, /April 30, 2025/).hover()
  await page.mouse.wheel(0, 600)
  await expect(getButton(page, /April 30, 2025/)).not.toBeInViewport()
  await expect(page.getByRole('button', { name: /^April 2025/ }).last()).toBeInViewport()
})
