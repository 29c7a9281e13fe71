import { getButton, pressButton } from './support/controls'
import { expect, test } from './support/test'

test('shares a problem report from Settings', async ({ app, page }) => {
  await app.open()
  await pressButton(page, 'Settings')
  const reportRow = getButton(page, /^Share a problem report/)
  await reportRow.scrollIntoViewIfNeeded()
  await app.saveScreen('settings-problem-report')

  const report = await app.captureDownload(() => reportRow.click())

  expect(report.bytes.toString()).toMatch(/^appVersion=\d/)
})
