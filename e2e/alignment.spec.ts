import { listPhotoPaths } from './support/photos'
import { expect, test } from './support/test'

const PHOTO_DATES = ['04-07', '04-14', '04-21', '04-28', '05-12', '06-30', '08-17']
const SUGGESTED_EYE_POINTS = [
  { x: 0.15, y: 0.85 },
  { x: 0.3, y: 0.85 },
]

/** Moves two fingers apart around `center`. */
async function pinchOut(page, center) {
  const devTools = await page.context().newCDPSession(page)
  const dispatchTouches = (type, offsets) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: center.x + offset, y: center.y })),
    })
  await dispatchTouches('touchStart', [-40])
  await dispatchTouches('touchStart', [-40, 40])
  for (let offset = 50; offset <= 120; offset += 10) {
    await dispatchTouches('touchMove', [-offset, offset])
  }
  await dispatchTouches('touchEnd', [])
}

test('zooms into a photo that needs help, and places its eyes by hand', async ({ app, page }) => {
  test.slow()
  const unsureFields = { alignmentStatus: 'unsure', suggestedEyePoints: SUGGESTED_EYE_POINTS }
  const photos = PHOTO_DATES.map((date, index) => ({
    takenAt: `2026-${date}`,
    ...(index < 2 && unsureFields),
  }))
  await app.setTime('2027-01-10T09:41')
  const cats = [{ name: 'Miso', startDate: '2026-03-01', photos }]
  const [photo] = (await app.seedLibrary({ cats }, listPhotoPaths().slice(10, 17))).photos
  await page.getByRole('button', { name: /^Miso,/ }).click()
  await page.getByRole('button', { name: 'More for Miso' }).click()
  await page.getByRole('button', { name: /^Line up,/ }).click()
  const unsurePrint = page.getByRole('button', { name: /^Place the eyes: Day 38/ })
  await unsurePrint.waitFor({ timeout: 120_000 })
  await app.saveScreen('alignment-result')
  await unsurePrint.click()
  await page.getByText('Check the rings').waitFor()
  await app.saveScreen('alignment-suggested')
  const image = page
    .getByRole('img', { name: /^Day 38/ })
    .last()
    .locator('img')
  const getPosition = (box, { x, y }) => ({ x: box.x + x * box.width, y: box.y + y * box.height })
  const eyePoints = [0.41, 0.59].map(x => ({ x, y: 0.35 }))
  const fittedBox = await image.boundingBox()

  await pinchOut(page, getPosition(fittedBox, { x: 0.5, y: 0.35 }))
  await expect
    .poll(async () => (await image.boundingBox()).width)
    .toBeGreaterThan(1.5 * fittedBox.width)
  const zoomedBox = await image.boundingBox()
  for (const [index, hint] of ['Now the other eye', 'Check the print'].entries()) {
    const { x, y } = getPosition(zoomedBox, eyePoints[index])
    await page.mouse.click(x, y)
    await page.getByText(hint).waitFor()
  }
  await app.saveScreen('alignment-zoomed')
  await page.getByRole('button', { name: 'Save and next' }).click()

  await page.getByRole('button', { name: 'Previous photo' }).waitFor()
  await app.saveScreen('alignment-second-photo')
  const { alignment } = JSON.parse((await app.readRecords())[`photo:${photo.id}`])
  expect(alignment.eyePoints).toEqual(
    eyePoints.map(({ x, y }) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) }))
  )
})
