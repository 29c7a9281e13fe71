import { getButton, pressButton } from './support/controls'
import { expect, test } from './support/test'

test('a second tap 230 ms after the opening tap hits nothing', async ({ app, page }) => {
  await page.clock.install()
  await app.open()
  await pressButton(page, 'Add a cat')
  await page.getByRole('textbox', { name: 'Name' }).fill('Miso')
  await getButton(page, 'Cancel').hover()
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000))
  const clickAtPointer = () => page.mouse.down().then(() => page.mouse.up())

  await clickAtPointer()
  await page.getByTestId('sheet-touch-blocker').waitFor({ state: 'attached' })
  await page.clock.runFor(230)
  await clickAtPointer()
  await page.clock.runFor(1000)

  await expect(getButton(page, 'Keep editing')).toBeVisible()
})
