import { getButton, openCat, pressButton } from './support/controls'
import { FIVE_DATES, MISO, seedLibraryNow } from './support/library'
import { expect, test } from './support/test'

const SUNDAYS = { frequency: 'weekly', hour: 10, minute: 0, weekday: 0, dayOfMonth: 1 } as const

test('journey: opens a cat’s form from the list, and deletes the cat', async ({ app, page }) => {
  await seedLibraryNow(app, {
    cats: [{ ...MISO, photos: FIVE_DATES }, { name: 'Sir Reginald Wigglesworth of Wolverhamp🐈' }],
  })
  await app.saveScreen('cat-list')

  await openCat(page)
  await pressButton(page, 'More for Miso')
  await app.saveScreen('cat-menu')

  await pressButton(page, 'Edit Miso')
  await app.saveScreen('cat-form-edit')

  await pressButton(page, 'Delete Miso')
  await page.getByRole('checkbox', { name: 'Delete Miso and 5 photos' }).click()
  await app.saveScreen('cat-delete')

  await pressButton(page, 'Delete')
  await expect(page.getByText('Miso was deleted')).toBeVisible()
  await expect(getButton(page, /^Miso,/)).toBeHidden()
})

test('asks before discarding an edited form', async ({ app, page }) => {
  await app.open()
  await pressButton(page, 'Add a cat')
  await page.getByRole('textbox', { name: 'Name' }).fill('Miso')

  await pressButton(page, 'Cancel')

  await expect(getButton(page, 'Keep editing')).toBeVisible()
  await app.saveScreen('discard-confirmation')
})

test.describe('the cat list of two kittens', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open()
    await page.evaluate(() => window.purrlapse.standIns.notifications.requestPermission())
    await seedLibraryNow(app, {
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
  })

  test('shows a memory from the same day of an earlier month', async ({ app, page }) => {
    await expect(getButton(page, /^7 months ago today/)).toBeVisible()
    await app.saveScreen('cat-list-memory')
  })

  test('announces a birthday when the app returns three days before it', async ({ app, page }) => {
    await app.setTime('2027-02-27T12:00')

    await app.setForeground(true)

    await expect(page.getByText('Miso turns 1 in 3 days')).toBeVisible()
    await getButton(page, 'Make a book').scrollIntoViewIfNeeded()
    await app.saveScreen('cat-list-birthday')
  })
})
