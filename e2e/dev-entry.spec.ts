import { expect, test } from './support/test'

const MISO = { name: 'Miso', startDate: '2025-03-01', photos: ['2025-03-10'] }
const EMPTY_TITLE = 'Add your first cat'

async function openDevMenu(page) {
  await page.goto('/')
  await page.getByRole('button', { name: 'Dev menu' }).click()
}

test('starts empty', async ({ app, page }) => {
  await app.open()
  await expect(page.getByText(EMPTY_TITLE)).toBeVisible()
})

test('keeps records and photo files across a reload', async ({ app, page }) => {
  const [photo] = (await app.seedLibrary({ cats: [MISO] })).photos
  await app.reload()
  await expect(page.getByText('Miso', { exact: true })).toBeVisible()
  expect(await app.readFile(photo.filePath)).toHaveLength(photo.byteCount)
})

test('loads the sample library from the dev menu', async ({ page }) => {
  await openDevMenu(page)
  await page.getByRole('button', { name: 'Load sample library' }).click()
  await expect(page.getByText('Miso', { exact: true })).toBeVisible({ timeout: 90_000 })
})

test('clears the library from the dev menu after a confirmation', async ({ app, page }) => {
  await app.seedLibrary({ cats: [MISO] })
  await openDevMenu(page)
  await page.getByRole('button', { name: 'Clear library' }).click()
  await page.getByRole('button', { name: 'Delete every cat and photo' }).click()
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
  await page.getByRole('button', { name: 'refuse' }).click()
  const outcome = await page.evaluate(() => window.purrlapse.services.billing.purchase())
  expect(outcome).toEqual({ status: 'refused' })
})

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } })

  test.beforeEach(async ({ page }) => {
    await page.goto('/')
    await expect(page.frameLocator('iframe').getByText(EMPTY_TITLE)).toBeVisible()
  })

  test('shows the app at phone size', async ({ page }) => {
    expect(await page.locator('iframe').boundingBox()).toMatchObject({ width: 390, height: 844 })
  })

  test('opens the dev menu from outside the frame', async ({ page }) => {
    await page.getByRole('button', { name: 'Dev menu' }).click()
    await expect(
      page.frameLocator('iframe').getByRole('switch', { name: 'Disk full' })
    ).toBeVisible()
  })
})
