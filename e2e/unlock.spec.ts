import { getButton, pressButton } from './support/controls'
import { seedCat } from './support/library'
import { expect, test } from './support/test'

const BUY_BUTTON_NAME = 'Unlock for $4.99'

function openUnlockSheet(page) {
  return pressButton(page, /^Unlock full version/)
}

test.beforeEach(async ({ app, page }) => {
  await seedCat(app, { photos: ['2026-04-07', '2026-06-30', '2026-12-15'] })
  await pressButton(page, 'Settings')
})

test('journey: buys the unlock, and keeps it offline after a restart', async ({ app, page }) => {
  await app.saveScreen('settings-free')

  await openUnlockSheet(page)
  await app.saveScreen('unlock-sheet')

  await pressButton(page, BUY_BUTTON_NAME)
  await expect(page.getByRole('heading', { name: 'Full version unlocked' })).toBeVisible()
  await app.saveScreen('unlock-sheet-unlocked')

  await app.setFaults({ billingMode: 'offline' })
  await app.reload()
  await pressButton(page, 'Settings')
  await expect(page.getByText('Full version unlocked')).toBeVisible()
  await app.saveScreen('settings-unlocked')
})

test('shows both store buttons without scrolling on the smallest phone', async ({ app, page }) => {
  await app.setSmallestLayout()

  await openUnlockSheet(page)

  const sheet = page.getByRole('dialog')
  for (const name of [BUY_BUTTON_NAME, 'Restore purchase']) {
    await expect(sheet.getByRole('button', { name })).toBeInViewport({ ratio: 1 })
  }
})

test('says that the price is loading', async ({ app, page }) => {
  await page.evaluate(() => {
    window.purrlapse.billing.getProduct = () => new Promise(() => {})
  })

  await openUnlockSheet(page)

  await expect(getButton(page, 'Getting the price…')).toBeVisible()
  await app.saveScreen('unlock-sheet-loading')
})

test('says that the store is unreachable', async ({ app, page }) => {
  await app.setFaults({ billingMode: 'offline' })

  await openUnlockSheet(page)

  await expect(page.getByText("Can't reach the store, try again")).toBeVisible()
  await app.saveScreen('unlock-sheet-unreachable')
})

for (const [billingMode, message] of [
  ['refuse', 'The store declined the purchase'],
  ['pending', 'Waiting for approval'],
] as const) {
  test(`explains the ${billingMode} outcome`, async ({ app, page }) => {
    await app.setFaults({ billingMode })
    await openUnlockSheet(page)

    await pressButton(page, BUY_BUTTON_NAME)

    await expect(page.getByText(message)).toBeVisible()
    await app.saveScreen(`unlock-sheet-${billingMode}`)
  })
}
