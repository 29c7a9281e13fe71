import type { Locator, Page } from '@playwright/test'

import { openCat } from './controls'
import { expect } from './test'

type Position = [x: number, y: number]

export function getEditorCanvas(page: Page) {
  return page.getByRole('img', { name: /^Floor plan/ })
}

export function getMap(page: Page) {
  return page.getByRole('img', { name: /^Map of/ })
}

/** Converts thousandths of the element's box, which are canvas units, to page coordinates. */
export async function getPagePosition(element: Locator, [x, y]: Position): Promise<Position> {
  const box = await element.boundingBox()
  return [box.x + (box.width * x) / 1000, box.y + (box.height * y) / 1000]
}

/** `hover` waits until the element is stable and no sheet covers it. */
export async function dragBetween(element: Locator, start: Position, end: Position) {
  const { mouse } = element.page()
  await element.hover()
  await mouse.move(...(await getPagePosition(element, start)))
  await mouse.down()
  await mouse.move(...(await getPagePosition(element, end)), { steps: 6 })
  await mouse.up()
}

/** The map ignores taps until the previous sheet has closed, so the tap is retried. */
export async function tapMap(page: Page, position: Position) {
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await getMap(page).hover()
  await expect(async () => {
    await page.mouse.click(...(await getPagePosition(getMap(page), position)))
    await expect(page.getByRole('dialog').first()).toBeAttached({ timeout: 5000 })
  }).toPass()
}

export async function openMapTab(page: Page, catName = 'Miso') {
  await openCat(page, catName)
  await page.getByRole('tab', { name: 'Map' }).click()
}

export async function saveSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: /^Save/ }).click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
}
