import { chooseCatMenuItem, getButton, pinchOut, pressButton } from './support/controls'
import { readStoredPhotos, seedCat } from './support/library'
import { listPhotoPaths } from './support/photos'
import { expect, test } from './support/test'

const PHOTO_DATES = ['04-07', '04-14', '04-21', '04-28', '05-12', '06-30', '08-17']
const SUGGESTED_EYE_POINTS = [
  { x: 0.15, y: 0.85 },
  { x: 0.3, y: 0.85 },
]
const TAPPED_EYE_POINTS = [
  { x: 0.41, y: 0.35 },
  { x: 0.59, y: 0.35 },
]

/** Converts fractions of `box` to page coordinates. */
function getPagePoint(box, { x, y }) {
  return { x: box.x + x * box.width, y: box.y + y * box.height }
}

test('journey: zooms into a photo that needs help, and places its eyes', async ({ app, page }) => {
  test.slow()
  const unsureFields = { alignmentStatus: 'unsure', suggestedEyePoints: SUGGESTED_EYE_POINTS }
  const photos = PHOTO_DATES.map((date, index) => ({
    takenAt: `2026-${date}`,
    ...(index < 2 && unsureFields),
  }))
  await seedCat(app, { photos }, listPhotoPaths().slice(10, 17))
  await chooseCatMenuItem(page, /^Line up,/)
  const unsurePrint = getButton(page, /^Place the eyes: Day 38/)
  await unsurePrint.waitFor({ timeout: 120_000 })
  await app.saveScreen('alignment-result')

  await unsurePrint.click()
  await page.getByText('Check the rings').waitFor()
  await app.saveScreen('alignment-suggested')

  const image = page
    .getByRole('img', { name: /^Day 38/ })
    .last()
    .locator('img')
  const fittedBox = await image.boundingBox()
  await pinchOut(page, getPagePoint(fittedBox, { x: 0.5, y: 0.35 }), 80, 3)
  await expect
    .poll(async () => (await image.boundingBox()).width)
    .toBeGreaterThan(1.5 * fittedBox.width)

  const zoomedBox = await image.boundingBox()
  for (const [index, hint] of ['Now the other eye', 'Check the print'].entries()) {
    const { x, y } = getPagePoint(zoomedBox, TAPPED_EYE_POINTS[index])
    await page.mouse.click(x, y)
    await page.getByText(hint).waitFor()
  }
  await app.saveScreen('alignment-zoomed')

  await pressButton(page, 'Save and next')
  await getButton(page, 'Previous photo').waitFor()
  await app.saveScreen('alignment-second-photo')
  const [{ alignment }] = await readStoredPhotos(app)
  expect(alignment.eyePoints).toEqual(
    TAPPED_EYE_POINTS.map(({ x, y }) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) }))
  )
})
