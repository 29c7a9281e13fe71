import { expect, test } from './support/test'

const CAT_SEED = { name: 'Miso', startDate: '2026-03-01', photos: ['2026-04-07', '2027-01-08'] }

test.beforeEach(({ app }) => app.setTime('2027-01-10T09:41'))

test('offers a retry when the records cannot be read at start-up', async ({ app, page }) => {
  await app.setFaults({ isRecordReadFailing: true })
  await app.reload()

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible()
  await app.saveScreen('startup-error')
})

test('asks for an update when the records have a newer schema version', async ({ app, page }) => {
  await app.seedLibrary({ rawRecords: { schemaVersion: '3' } })

  await expect(page.getByRole('heading', { name: 'Update Purrlapse' })).toBeVisible()
  await app.saveScreen('startup-newer-version')
})

test('offers a restore when a record is corrupt', async ({ app, page }) => {
  await app.seedLibrary({ cats: [CAT_SEED], rawRecords: { 'photo:corrupt': '{"id":' } })

  await expect(page.getByText('1 saved item can’t be read')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Restore', exact: true })).toBeVisible()
  await app.saveScreen('cat-list-unreadable-records')
})

test('offers a retry when the camera fails to start', async ({ app, page }) => {
  await app.seedLibrary({ cats: [CAT_SEED] })
  await app.setFaults({ isCameraFailing: true })
  await page.getByRole('button', { name: /^Miso,/ }).click()
  await page.getByRole('button', { name: 'Camera' }).click()

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible()
  await app.saveScreen('camera-failed')
})

test('asks before discarding an edited form', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Add a cat' }).click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Miso')
  await page.getByRole('button', { name: 'Cancel' }).click()

  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeVisible()
  await app.saveScreen('discard-confirmation')
})
