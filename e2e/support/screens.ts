import { AxeBuilder } from '@axe-core/playwright'
import { expect, type CDPSession, type Page } from '@playwright/test'
import path from 'node:path'

import { PHONE_CONTEXT_OPTIONS } from './chromium'
import { scaleText, waitUntilSettled } from './page-scripts'

export const OUTPUT_DIRECTORY = path.join(__dirname, '../output')

const DEFAULT_LAYOUT = { ...PHONE_CONTEXT_OPTIONS.viewport, insets: { top: 47, bottom: 34 } }
export const SMALLEST_LAYOUT = { width: 320, height: 568, insets: { top: 20, bottom: 0 } }
const VARIANT_LAYOUTS = [
  SMALLEST_LAYOUT,
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
]

/** Sets the viewport size and the safe-area insets. */
export async function setPhoneLayout(page: Page, devTools: CDPSession, layout = DEFAULT_LAYOUT) {
  await page.setViewportSize({ width: layout.width, height: layout.height })
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: layout.insets })
}

/** Resizes twice, because an open sheet is positioned with the previous viewport height. */
async function resizePhone(page: Page, devTools: CDPSession, layout: typeof DEFAULT_LAYOUT) {
  await setPhoneLayout(page, devTools, { ...layout, width: layout.width + 1 })
  await page.evaluate(waitUntilSettled)
  await setPhoneLayout(page, devTools, layout)
}

async function saveScreenshot(page: Page, fileName: string) {
  await page.evaluate(waitUntilSettled)
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'screens', `${fileName}.png`) })
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`))
}

async function checkAccessibility(page: Page, description: string) {
  let violations = await listSeriousViolations(page)
  // A toast that fades out during the scan has low contrast, so a finding must repeat.
  if (violations.length > 0) {
    await page.evaluate(waitUntilSettled)
    violations = await listSeriousViolations(page)
  }
  expect.soft(violations, `axe violations: ${description}`).toEqual([])
}

async function saveVariants(page: Page, devTools: CDPSession, name: string) {
  for (const layout of VARIANT_LAYOUTS) {
    await resizePhone(page, devTools, layout)
    await saveScreenshot(page, `${name}-${layout.width}x${layout.height}`)
  }
  await resizePhone(page, devTools, DEFAULT_LAYOUT)
  await page.evaluate(waitUntilSettled)
  const restoreText = await page.evaluateHandle(scaleText, 2)
  await saveScreenshot(page, `${name}-large-text`)
  await restoreText.evaluate(restore => restore())
}

/** Takes the two main screenshots first, so that a transient state is still visible in both. */
export async function saveScreen(page: Page, devTools: CDPSession, name: string) {
  await saveScreenshot(page, `${name}-light`)
  await page.emulateMedia({ colorScheme: 'dark' })
  await saveScreenshot(page, `${name}-dark`)
  await checkAccessibility(page, `${name}-dark`)
  await page.emulateMedia({ colorScheme: 'light' })
  await page.evaluate(waitUntilSettled)
  await checkAccessibility(page, `${name}-light`)
  if (process.env.SCREEN_VARIANTS === '1') await saveVariants(page, devTools, name)
}
