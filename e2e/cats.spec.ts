import { getButton } from './support/controls'
import { expect, test } from './support/test'

const SUNDAYS = { frequency: 'weekly', hour: 10, minute: 0, weekday: 0, dayOfMonth: 1 } as const

test('offers a reminder after the first photo, and opens the camera from it', async ({
  app,
  page,
}) => {
  await app.seedLibrary({ cats: [{ name: 'Yuzu' }] })
  await app.saveScreen('cat-list-no-photo')
  await getButton(page, 'Take a photo of Yuzu').click()
  await getButton(page, 'Take photo').click()
  await expect(getButton(page, 'Remind me weekly')).toBeVisible()
  await app.saveScreen('reminder-offer')

  await getButton(page, 'Remind me weekly').click()
  await getButton(page, 'Change').click()
  await page.getByRole('radio', { name: 'Came home' }).click()
  await app.saveScreen('cat-form-reminder')
  await getButton(page, /Skipped if you already took one/).click()
  await getButton(page, /^Time,/).scrollIntoViewIfNeeded()
  await app.saveScreen('cat-form-schedule')
  await getButton(page, 'Save').click()
  await getButton(page, 'Back').click()
  await app.saveScreen('cat-list-one-photo')

  await page.evaluate(() => window.purrlapse.view.setState({ isMenuOpen: true }))
  await getButton(page, 'Open from a cold start').click()
  await getButton(page, /^Time for a photo of Yuzu/)
    .first()
    .click()

  await expect(getButton(page, 'Take photo')).toBeVisible()
})

test('shows a due photo, a memory, and then a birthday', async ({ app, page }) => {
  await app.setTime('2027-01-10T12:00')
  await app.seedLibrary({
    cats: [
      {
        name: 'Miso',
        startDate: '2026-03-02',
        startDateType: 'birth',
        photos: ['2026-04-08', '2026-06-10', '2027-01-08'],
      },
      {
        name: 'Yuzu',
        startDate: '2026-11-05',
        reminder: SUNDAYS,
        photos: ['2026-11-07', '2026-12-04', '2027-01-01'],
      },
    ],
  })
  await getButton(page, 'Allow notifications').click()
  await expect(getButton(page, 'Photo due for Yuzu')).toBeVisible()
  await expect(getButton(page, /^7 months ago today/)).toBeVisible()
  await app.saveScreen('cat-list-memory')

  await app.setTime('2027-02-27T12:00')
  await app.setForeground(true)
  await getButton(page, 'Make a book').scrollIntoViewIfNeeded()

  await expect(page.getByText('Miso turns 1 in 3 days')).toBeVisible()
  await app.saveScreen('cat-list-birthday')
})
