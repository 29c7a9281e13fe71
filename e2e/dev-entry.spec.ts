import { getButton, pressButton } from './support/controls'
import { seedCat } from './support/library'
import { expect, test } from './support/test'

const EMPTY_TITLE = 'Add your first cat'

async function openDevMenu(page) {
  await page.goto('/')
  await pressButton(page, 'Dev menu')
}

test('keeps records and photo files across a reload', async ({ app, page }) => {
  const [photo] = (await seedCat(app, { photos: ['2026-04-07'] })).photos

  await app.reload()

  await expect(getButton(page, /^Miso,/)).toBeVisible()
  expect(await app.readFile(photo.filePath)).toHaveLength(photo.byteCount)
})

test('loads the sample library from the dev menu', async ({ page }) => {
  await openDevMenu(page)

  await pressButton(page, 'Load sample library')

  await expect(page.getByText('Miso', { exact: true })).toBeVisible({ timeout: 90_000 })
})

test('clears the library from the dev menu after a confirmation', async ({ app, page }) => {
  await seedCat(app, { photos: ['2026-04-07'] })
  await openDevMenu(page)

  await pressButton(page, 'Clear library')
  await pressButton(page, 'Delete every cat and photo')

  await expect(page.getByText(EMPTY_TITLE)).toBeVisible()
  expect(await app.listFiles()).toEqual([])
})

test('keeps a fault from the dev menu across a reload', async ({ app, page }) => {
  await openDevMenu(page)
  await page.getByRole('switch', { name: 'Camera denied' }).check()
  await app.saveScreen('dev-menu')

  await app.reload()

  const permission = await page.evaluate(() => window.purrlapse.services.camera.getPermission())
  expect(permission).toBe('denied')
})

test('switches the billing mode from the dev menu', async ({ page }) => {
  await openDevMenu(page)

  await pressButton(page, 'refuse')

  const outcome = await page.evaluate(() => window.purrlapse.services.billing.purchase())
  expect(outcome).toEqual({ status: 'refused' })
})

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } })

  test.beforeEach(async ({ page }) => {
    await page.goto('/')
    await page.frameLocator('iframe').getByText(EMPTY_TITLE).waitFor()
  })

  test('shows the app at phone size', async ({ page }) => {
    expect(await page.locator('iframe').boundingBox()).toMatchObject({ width: 390, height: 844 })
  })

  test('opens the dev menu from outside the frame', async ({ page }) => {
    await pressButton(page, 'Dev menu')

    await expect(
      page.frameLocator('iframe').getByRole('switch', { name: 'Disk full' })
    ).toBeVisible()
  })
})
