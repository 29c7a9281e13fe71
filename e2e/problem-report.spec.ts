import { getButton } from './support/controls'
import { expect, test } from './support/test'

test('shares a problem report from Settings', async ({ app, page }) => {
  await app.open()
  await getButton(page, 'Settings').click()
  const row = page.getByRole('button', { name: /^Share a problem report/ })
  await row.scrollIntoViewIfNeeded()
  await app.saveScreen('settings-problem-report')

  const report = await app.captureDownload(() => row.click())

  expect(report.bytes.toString()).toMatch(/^appVersion=\d/)
})
