import { test as baseTest, expect, type Browser } from '@playwright/test'

import { AppDriver } from './app-driver'

export { expect }

const POINTS_PER_INCH = 72

/** Prints at the page size that expo-print gets, and returns the PDF in base64. */
async function printHtml(browser: Browser, html: string): Promise<string> {
  const page = await browser.newPage()
  try {
    await page.setContent(html)
    const pdf = await page.pdf({
      width: `${595 / POINTS_PER_INCH}in`,
      height: `${842 / POINTS_PER_INCH}in`,
    })
    return pdf.toString('base64')
  } finally {
    await page.close()
  }
}

export const test = baseTest.extend<{ app: AppDriver; errors: string[] }>({
  baseURL: process.env.E2E_BASE_URL,

  /** Console errors, page errors and outside requests. Any entry left at the end fails the test. */
  errors: [
    async ({ context, baseURL }, provide) => {
      const errors: string[] = []
      context.on('console', message => {
        if (message.type() === 'error') errors.push(`console error: ${message.text()}`)
      })
      context.on('weberror', webError => errors.push(`page error: ${webError.error().stack}`))
      context.on('request', request => {
        const { origin, protocol } = new URL(request.url())
        if (origin !== baseURL && protocol !== 'data:') {
          errors.push(`outside request: ${request.url()}`)
        }
      })
      await provide(errors)
      expect(errors).toEqual([])
    },
    { auto: true },
  ],

  app: async ({ browser, page }, provide) => {
    await page.exposeFunction('printHtmlInChromium', (html: string) => printHtml(browser, html))
    const devTools = await page.context().newCDPSession(page)
    const app = new AppDriver(page, devTools)
    await provide(app)
  },
})
