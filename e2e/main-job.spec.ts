import { getButton, pressButton } from './support/controls'
import { expect, test } from './support/test'

test('journey: adds a cat, takes two photos and finds both after a restart', async ({
  app,
  page,
}) => {
  await app.setTime('2026-03-10T09:41')
  await expect(page.getByRole('heading', { name: 'Add your first cat' })).toBeVisible()
  await app.saveScreen('cat-list-empty')

  await pressButton(page, 'Add a cat')
  await pressButton(page, 'Save')
  await expect(page.getByText('Give your cat a name.')).toBeVisible()
  await app.saveScreen('cat-form-error')

  await page.getByRole('textbox', { name: 'Name' }).fill('Miso')
  await pressButton(page, /Birth or adoption date/)
  await page.getByLabel('Choose a date', { exact: true }).fill('2026-03-01')
  await pressButton(page, 'Done')
  await pressButton(page, 'Save')
  await expect(page.getByRole('heading', { name: 'Take the first photo' })).toBeVisible()
  await app.saveScreen('timeline-empty')

  await app.setCameraFrame(4)
  await pressButton(page, 'Open the camera')
  await app.saveScreen('camera-first-photo')

  await pressButton(page, 'Take photo')
  await expect(getButton(page, 'Day 10, March 10, 2026')).toBeVisible()

  await app.setTime('2026-03-24T09:41')
  await app.setCameraFrame(5)
  await pressButton(page, 'Camera')
  await expect(page.getByRole('img', { name: 'Last photo overlay' })).toHaveCSS('opacity', '0.4')
  await app.saveScreen('camera-overlay')

  await getButton(page, 'Take photo').dblclick()
  await expect(page.getByText('Photo saved')).toBeVisible()
  await app.saveScreen('timeline-photo-saved')

  await app.reload()
  await pressButton(page, /^Miso, Day 24, 2 photos/)
  await expect(getButton(page, 'Day 24, March 24, 2026')).toBeVisible()
  await expect(getButton(page, 'Day 10, March 10, 2026')).toBeVisible()
})
