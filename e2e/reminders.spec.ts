import { getButton, pressButton } from './support/controls'
import { seedCat } from './support/library'
import { expect, test } from './support/test'

test('journey: sets a reminder after a photo, and opens the camera from it', async ({
  app,
  page,
}) => {
  await seedCat(app, { name: 'Yuzu', startDate: null })
  await app.saveScreen('cat-list-no-photo')

  await pressButton(page, 'Take a photo of Yuzu')
  await pressButton(page, 'Take photo')
  await expect(getButton(page, 'Remind me weekly')).toBeVisible()
  await app.saveScreen('reminder-offer')

  await pressButton(page, 'Remind me weekly')
  await pressButton(page, 'Change')
  await page.getByRole('radio', { name: 'Came home' }).click()
  await app.saveScreen('cat-form-reminder')

  await pressButton(page, /Skipped if you already took one/)
  await getButton(page, /^Time,/).scrollIntoViewIfNeeded()
  await app.saveScreen('cat-form-schedule')

  await pressButton(page, 'Save')
  await pressButton(page, 'Back')
  await app.saveScreen('cat-list-one-photo')

  await page.evaluate(() => window.purrlapse.view.setState({ isMenuOpen: true }))
  await pressButton(page, 'Open from a cold start')
  await getButton(page, /^Time for a photo of Yuzu/)
    .first()
    .click()
  await expect(getButton(page, 'Take photo')).toBeVisible()
})
