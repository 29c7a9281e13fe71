import { getButton } from './support/controls'
import { MISO, seedLibraryNow } from './support/library'
import { expect, test } from './support/test'

test('offers a retry when the records cannot be read', async ({ app, page }) => {
  await app.setFaults({ isRecordReadFailing: true })

  await app.reload()

  await expect(getButton(page, 'Try again')).toBeVisible()
  await app.saveScreen('startup-error')
})

test('asks for an update when the records have a newer schema version', async ({ app, page }) => {
  await app.seedLibrary({ rawRecords: { schemaVersion: '3' } })

  await expect(page.getByRole('heading', { name: 'Update Purrlapse' })).toBeVisible()
  await app.saveScreen('startup-newer-version')
})

test('offers a restore when a record is corrupt', async ({ app, page }) => {
  await seedLibraryNow(app, {
    cats: [{ ...MISO, photos: ['2026-04-07', '2027-01-08'] }],
    rawRecords: { 'photo:corrupt': '{"id":' },
  })

  await expect(page.getByText('1 saved item can’t be read')).toBeVisible()
  await expect(getButton(page, 'Restore')).toBeVisible()
  await app.saveScreen('cat-list-unreadable-records')
})
