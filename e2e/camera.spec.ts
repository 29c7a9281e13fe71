import { getButton, openCat, pressButton } from './support/controls'
import { FIVE_DATES, LONGEST_NAME, seedCat } from './support/library'
import { expect, test } from './support/test'

async function openCamera(page, catName = 'Miso') {
  await openCat(page, catName)
  await pressButton(page, 'Camera')
}

test('journey: zooms as last time, copies to the gallery and retakes', async ({ app, page }) => {
  await seedCat(app, { photos: ['2026-12-15', { takenAt: '2027-01-08', cameraZoom: 0.05 }] })
  await openCamera(page)
  await expect(page.getByText('Zoom as last time')).toBeVisible()
  await app.saveScreen('camera-zoomed')

  await pressButton(page, 'Take photo')
  await expect(page.getByText('Copy new photos to your gallery?')).toBeVisible()
  await app.saveScreen('gallery-copy-offer')

  await app.captureDownload(() => pressButton(page, 'Copy new photos'))
  await pressButton(page, 'Retake')
  await app.captureDownload(() => pressButton(page, 'Take photo'))
  await expect(page.getByText('The first one is in Recently deleted.')).toBeVisible()
  await app.saveScreen('timeline-photo-retaken')
  await expect(getButton(page, /^Day 316,/)).toHaveCount(1)
})

test('keeps a toast clear of the controls on a small phone', async ({ app, page }) => {
  await seedCat(app, { name: LONGEST_NAME, photos: ['2026-02-20'] })
  await app.setSmallestLayout()
  await openCamera(page, LONGEST_NAME)
  await pressButton(page, 'Turn on the flashlight')
  await app.setFaults({ isDiskFull: true })

  await pressButton(page, 'Take photo')

  const toast = await page.getByRole('alert').boundingBox()
  const torch = await getButton(page, 'Turn off the flashlight').boundingBox()
  const hint = await page.getByText(/^Line your cat up/).boundingBox()
  expect(toast.y).toBeGreaterThanOrEqual(torch.y + torch.height)
  expect(toast.y + toast.height).toBeLessThanOrEqual(hint.y)
  await app.saveScreen('camera-small-toast')
})

test.describe('with earlier photos', () => {
  test.beforeEach(({ app }) => seedCat(app, { photos: FIVE_DATES }))

  test('loads a bundled sound on Look here', async ({ page }) => {
    await openCamera(page)
    const soundResponse = page.waitForResponse(/\.wav/)

    await pressButton(page, 'Look here')

    expect((await soundResponse).ok()).toBe(true)
  })

  test('hides the overlay when its slider is dragged to 0', async ({ page }) => {
    await openCamera(page)

    await page.getByRole('slider', { name: 'Overlay strength' }).hover()
    await page.mouse.down()
    await page.mouse.move(10, 600, { steps: 8 })
    await page.mouse.up()

    await expect(page.getByText('0%', { exact: true })).toBeVisible()
    await expect(page.getByRole('img', { name: 'Last photo overlay' })).toBeHidden()
  })

  test('offers the system settings when the camera is denied', async ({ app, page }) => {
    await app.setFaults({ isCameraDenied: true })

    await openCamera(page)

    await expect(getButton(page, 'Open settings')).toBeVisible()
    await app.saveScreen('camera-denied')
  })

  test('offers a retry when the camera fails to start', async ({ app, page }) => {
    await app.setFaults({ isCameraFailing: true })

    await openCamera(page)

    await expect(getButton(page, 'Try again')).toBeVisible()
    await app.saveScreen('camera-failed')
  })

  test('reports a full disk at the shutter', async ({ app, page }) => {
    await openCamera(page)
    await app.setFaults({ isDiskFull: true })

    await pressButton(page, 'Take photo')

    await expect(page.getByText('Not enough storage')).toBeVisible()
    await app.saveScreen('camera-disk-full')
  })
})
