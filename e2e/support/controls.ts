import type { Page } from '@playwright/test'

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click()
}

/** Opens a cat's timeline from the cat list. */
export function openCat(page: Page, catName = 'Miso') {
  return pressButton(page, new RegExp(`^${catName},`))
}

/** Opens a cat's timeline from the cat list, and presses `itemName` in its menu. */
export async function chooseCatMenuItem(page: Page, itemName: string | RegExp, catName = 'Miso') {
  await openCat(page, catName)
  await pressButton(page, `More for ${catName}`)
  await pressButton(page, itemName)
}

/** Moves two fingers apart around `center`, from `startDistance` points to `scale` times that. */
export async function pinchOut(page: Page, center, startDistance: number, scale: number) {
  const stepCount = 12
  const devTools = await page.context().newCDPSession(page)
  const dispatchTouches = (type, offsets) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: center.x + offset, y: center.y })),
    })
  const startOffset = startDistance / 2
  await dispatchTouches('touchStart', [-startOffset])
  await dispatchTouches('touchStart', [-startOffset, startOffset])
  for (let step = 1; step <= stepCount; step++) {
    const offset = startOffset * (1 + ((scale - 1) * step) / stepCount)
    await dispatchTouches('touchMove', [-offset, offset])
  }
  await dispatchTouches('touchEnd', [])
}
