import { expect, test } from './support/test'

const NOW = '2027-01-10T09:41'
const PHOTO_DATES = ['2026-04-07', '2026-04-14', '2026-06-09', '2026-12-15', '2027-01-08']

test('adds a cat, lines up two photos and finds both after a restart', async ({ app, page }) => {
  await app.setTime('2026-03-10T09:41')
  await expect(page.getByRole('heading', { name: 'Add your first cat' })).toBeVisible()
  await app.saveScreen('cat-list-empty')

  await page.getByRole('button', { name: 'Add a cat' }).click()
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByText('Give your cat a name.')).toBeVisible()
  await app.saveScreen('cat-form-error')
  await page.getByRole('textbox', { name: 'Name' }).fill('Miso')
  await page.getByRole('button', { name: /Birth or adoption date/ }).click()
  await page.getByLabel('Choose a date', { exact: true }).fill('2026-03-01')
  await page.getByRole('button', { name: 'Done' }).click()
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('heading', { name: 'Take the first photo' })).toBeVisible()
  await app.saveScreen('timeline-empty')

  await app.setCameraFrame(4)
  await page.getByRole('button', { name: 'Open the camera' }).click()
  await app.saveScreen('camera-first-photo')
  await page.getByRole('button', { name: 'Take photo' }).click()
  await expect(page.getByRole('button', { name: 'Day 10, March 10, 2026' })).toBeVisible()

  await app.setTime('2026-03-24T09:41')
  await app.setCameraFrame(5)
  await page.getByRole('button', { name: 'Camera' }).click()
  await expect(page.getByRole('img', { name: 'Last photo overlay' })).toHaveCSS('opacity', '0.4')
  await app.saveScreen('camera-overlay')
  await page.getByRole('button', { name: 'Take photo' }).dblclick()
  await expect(page.getByText('Photo saved')).toBeVisible()
  await app.saveScreen('timeline-photo-saved')

  await app.reload()
  await page.getByRole('button', { name: /^Miso, Day 24, 2 photos/ }).click()
  await expect(page.getByRole('button', { name: 'Day 24, March 24, 2026' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Day 10, March 10, 2026' })).toBeVisible()
})

test.describe('with a cat and photos', () => {
  test.beforeEach(async ({ app }) => {
    await app.setTime(NOW)
    await app.seedLibrary({
      cats: [
        { name: 'Miso', startDate: '2026-03-01', photos: PHOTO_DATES },
        { name: 'Sir Reginald Wigglesworth of Wolverhamp🐈' },
      ],
    })
  })

  test('shows the timeline as a list and as a grid', async ({ app, page }) => {
    await app.saveScreen('cat-list')
    await page.getByRole('button', { name: /^Miso,/ }).click()
    await app.saveScreen('timeline')
    await page.getByRole('button', { name: 'Show as grid' }).click()
    await expect(page.getByRole('button', { name: 'Day 38, April 7, 2026' })).toBeAttached()
    await app.saveScreen('timeline-grid')
  })

  test('hides the overlay when its slider is dragged to 0', async ({ page }) => {
    await page.getByRole('button', { name: /^Miso,/ }).click()
    await page.getByRole('button', { name: 'Camera' }).click()
    await page.getByRole('slider', { name: 'Overlay strength' }).hover()
    await page.mouse.down()
    await page.mouse.move(10, 600, { steps: 8 })
    await page.mouse.up()

    await expect(page.getByText('0%', { exact: true })).toBeVisible()
    await expect(page.getByRole('img', { name: 'Last photo overlay' })).toBeHidden()
  })

  test('explains a denied camera', async ({ app, page }) => {
    await app.setFaults({ isCameraDenied: true })
    await page.getByRole('button', { name: /^Miso,/ }).click()
    await page.getByRole('button', { name: 'Camera' }).click()
    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible()
    await app.saveScreen('camera-denied')
  })

  test('reports a full disk at the shutter', async ({ app, page }) => {
    await page.getByRole('button', { name: /^Miso,/ }).click()
    await page.getByRole('button', { name: 'Camera' }).click()
    await app.setFaults({ isDiskFull: true })
    await page.getByRole('button', { name: 'Take photo' }).click()
    await expect(page.getByText('Not enough storage')).toBeVisible()
    await app.saveScreen('camera-disk-full')
  })

  test('deletes a cat after confirmation', async ({ app, page }) => {
    await page.getByRole('button', { name: /^Miso,/ }).click()
    await page.getByRole('button', { name: 'More for Miso' }).click()
    await app.saveScreen('cat-menu')
    await page.getByRole('button', { name: 'Edit Miso' }).click()
    await app.saveScreen('cat-form-edit')
    await page.getByRole('button', { name: 'Delete Miso' }).click()
    await page.getByRole('checkbox', { name: 'Delete Miso and 5 photos' }).click()
    await app.saveScreen('cat-delete')
    await page.getByRole('button', { name: 'Delete', exact: true }).click()

    await expect(page.getByText('Miso was deleted')).toBeVisible()
    await expect(page.getByRole('button', { name: /^Miso,/ })).toBeHidden()
  })
})
