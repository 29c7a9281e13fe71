import { getButton } from './support/controls'
import { expect, test } from './support/test'

test('a second tap 230 ms after the opening tap hits nothing', async ({ app, page }) => {
  await page.clock.install()
  await app.open()
  await getButton(page, 'Add a cat').click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Miso')
  await getButton(page, 'Cancel').hover()
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000))
  const tapInPlace = () => page.mouse.down().then(() => page.mouse.up())

  await tapInPlace()
  await expect(page.getByTestId('sheet-touch-blocker')).toBeAttached()
  await page.clock.runFor(230)
  await tapInPlace()
  await page.clock.runFor(1000)

  await expect(getButton(page, 'Keep editing')).toBeVisible()
})
