import { expect, test } from './support/test'

const LONG_NAME = 'Sir Reginald Wigglesworth of Wolverhampt'

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true })
}

async function openCamera(app, page, cat) {
  await app.setTime('2027-01-10T09:41')
  await app.seedLibrary({ cats: [{ startDate: '2026-03-01', ...cat }] })
  await page.getByRole('button', { name: new RegExp(`^${cat.name},`) }).click()
  await getButton(page, 'Camera').click()
}

test('zooms as last time, chirps, offers gallery copies and retakes', async ({ app, page }) => {
  const photos = ['2026-12-15', { takenAt: '2027-01-08', cameraZoom: 0.05 }]
  await openCamera(app, page, { name: 'Miso', photos })
  await expect(page.getByText('Zoom as last time')).toBeVisible()
  await app.saveScreen('camera-zoomed')

  const soundResponse = page.waitForResponse(/\.wav/)
  await getButton(page, 'Look here').click()
  expect((await soundResponse).ok()).toBe(true)

  await getButton(page, 'Take photo').click()
  await expect(page.getByText('Copy new photos to your gallery?')).toBeVisible()
  await app.saveScreen('gallery-copy-offer')
  await app.captureDownload(() => getButton(page, 'Copy new photos').click())

  await getButton(page, 'Retake').click()
  await app.captureDownload(() => getButton(page, 'Take photo').click())
  await expect(page.getByText('The first one is in Recently deleted.')).toBeVisible()
  await app.saveScreen('timeline-photo-retaken')
  await expect(page.getByRole('button', { name: /^Day 316,/ })).toHaveCount(1)
})

test('keeps a toast clear of the controls on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openCamera(app, page, { name: LONG_NAME, photos: ['2026-02-20'] })
  await getButton(page, 'Turn on the flashlight').click()
  await app.setFaults({ isDiskFull: true })
  await getButton(page, 'Take photo').click()

  const toast = await page.getByRole('alert').boundingBox()
  const torch = await getButton(page, 'Turn off the flashlight').boundingBox()
  const hint = await page.getByText(/^Line your cat up/).boundingBox()
  expect(toast.y).toBeGreaterThanOrEqual(torch.y + torch.height)
  expect(toast.y + toast.height).toBeLessThanOrEqual(hint.y)
  await app.saveScreen('camera-small-toast')
})
