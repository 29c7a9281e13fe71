import { expect, test } from './support/test'

test.beforeEach(async ({ app, page }) => {
  const photos = ['2026-04-07', '2026-06-30', '2026-12-15']
  await app.setTime('2027-01-10T09:41')
  await app.seedLibrary({ cats: [{ name: 'Miso', startDate: '2026-03-01', photos }] })
  await page.getByRole('button', { name: 'Settings' }).click()
})

test('keeps a bought unlock after a restart', async ({ app, page }) => {
  await app.saveScreen('settings-free')
  await page.getByRole('button', { name: 'Unlock full version' }).click()
  await app.saveScreen('unlock-sheet')
  await page.getByRole('button', { name: 'Unlock for $4.99' }).click()
  await expect(page.getByRole('heading', { name: 'Full version unlocked' })).toBeVisible()
  await app.saveScreen('unlock-sheet-unlocked')

  await app.setFaults({ billingMode: 'offline' })
  await app.reload()
  await page.getByRole('button', { name: 'Settings' }).click()
  await expect(page.getByText('Full version unlocked')).toBeVisible()
  await app.saveScreen('settings-unlocked')
})

test('offers a retry while the store is unreachable', async ({ app, page }) => {
  await app.setFaults({ billingMode: 'offline' })
  await page.getByRole('button', { name: 'Unlock full version' }).click()
  await expect(page.getByText("Can't reach the store, try again")).toBeVisible()
  await app.saveScreen('unlock-sheet-unreachable')

  await app.setFaults({ billingMode: 'slow' })
  await page.getByRole('button', { name: 'Try again' }).click()
  await app.saveScreen('unlock-sheet-loading')
  await expect(page.getByRole('button', { name: 'Unlock for $4.99' })).toBeVisible()
})

for (const [billingMode, message] of [
  ['refuse', 'The store declined the purchase'],
  ['pending', 'Waiting for approval'],
] as const) {
  test(`explains the ${billingMode} outcome`, async ({ app, page }) => {
    await app.setFaults({ billingMode })
    await page.getByRole('button', { name: 'Unlock full version' }).click()
    await page.getByRole('button', { name: 'Unlock for $4.99' }).click()
    await expect(page.getByText(message)).toBeVisible()
    await app.saveScreen(`unlock-sheet-${billingMode}`)
  })
}
