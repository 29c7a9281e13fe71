import { getButton, openCat, pressButton } from './support/controls'
import { FIVE_DATES, seedCat } from './support/library'
import { expect, test } from './support/test'

/** The sticky copy of a month's heading follows the one in the list. */
function getMonthHeading(page, monthName) {
  return getButton(page, new RegExp(`^${monthName}`)).last()
}

test.describe('with five photos', () => {
  test.beforeEach(({ app }) => seedCat(app, { photos: FIVE_DATES }))

  test('starts with the latest print', async ({ app, page }) => {
    await openCat(page)

    await expect(getButton(page, 'Day 314, January 8, 2027')).toBeInViewport()
    await app.saveScreen('timeline')
  })

  test('has the earliest print in the grid', async ({ app, page }) => {
    await openCat(page)

    await pressButton(page, 'Show as grid')

    await expect(getButton(page, 'Day 38, April 7, 2026')).toBeAttached()
    await app.saveScreen('timeline-grid')
  })
})

test.describe('with a grid of 1,000 photos', () => {
  test.beforeEach(async ({ app, page }) => {
    const birthFields = { startDate: '2024-01-01', startDateType: 'birth' }
    await seedCat(app, { ...birthFields, generatedPhotoCount: 1000 })
    await openCat(page)
    await pressButton(page, 'Show as grid')
  })

  test('journey: reaches any month in three taps', async ({ app, page }) => {
    await getMonthHeading(page, 'January 2027').click()
    await page.getByRole('radio', { name: '2025' }).click()
    await app.saveScreen('journal-finder')

    await pressButton(page, 'Go to April 2025')
    await expect(getButton(page, /April 30, 2025/)).toBeInViewport()
    await app.saveScreen('journal-grid')
  })

  test('keeps a month’s heading in view while its prints scroll', async ({ page }) => {
    await getMonthHeading(page, 'January 2027').click()
    await page.getByRole('radio', { name: '2025' }).click()
    await pressButton(page, 'Go to April 2025')
    await getButton(page, /April 30, 2025/).hover()

    await page.mouse.wheel(0, 600)

    await expect(getButton(page, /April 30, 2025/)).not.toBeInViewport()
    await expect(getMonthHeading(page, 'April 2025')).toBeInViewport()
  })
})
