import { getButton, pressButton } from './support/controls'
import { expect, test } from './support/test'

test.beforeEach(async ({ app, page }) => {
  await app.open()
  await pressButton(page, 'Settings')
})

test('shares a problem report', async ({ app, page }) => {
  const reportRow = getButton(page, /^Share a problem report/)
  await reportRow.scrollIntoViewIfNeeded()
  await app.saveScreen('settings-problem-report')

  const report = await app.captureDownload(() => reportRow.click())

  expect(report.bytes.toString()).toMatch(/^appVersion=\d/)
})

test('shows the notice of a library under Licenses', async ({ app, page }) => {
  await pressButton(page, 'Licenses')
  await app.saveScreen('licenses')

  await getButton(page, /, MIT$/)
    .first()
    .click()

  await expect(page.getByRole('dialog').getByText(/Permission is hereby granted/)).toBeVisible()
  await app.saveScreen('licenses-notice')
})
