import { getButton, pressButton } from './support/controls'
import { LONGEST_NAME, seedCat, seedSampleLibrary } from './support/library'
import {
  dragBetween,
  getEditorCanvas,
  getMap,
  getPagePosition,
  openMapTab,
  saveSheet,
} from './support/rooms'
import { expect, test } from './support/test'

const LONGEST_ROOM_NAME = 'Grandmother’s summer house two'
const LONGEST_NOTE = 'Asleep in the sun. '.repeat(7).slice(0, 120)

/** Moves the end of the date range back by more than half of its track. */
function narrowDateRange(page) {
  return dragBetween(page.getByTestId('date-slider'), [970, 500], [400, 500])
}

test('journey: edits a log and finds the habits in the sample room', async ({ app, page }) => {
  await seedSampleLibrary(app)
  await openMapTab(page)
  await app.saveScreen('map-rooms')

  await pressButton(page, /^Our home,/)
  await app.saveScreen('room')

  await page.mouse.click(...(await getPagePosition(getMap(page), [320, 370])), { delay: 700 })
  await app.saveScreen('room-log-sheet')

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Yesterday|^Today|^Jan/ })
    .first()
    .click()
  await expect(page.getByRole('heading', { name: 'Edit sighting' })).toBeVisible()
  const noteField = page.getByRole('textbox', { name: 'Note' })
  await noteField.fill(LONGEST_NOTE)
  await app.saveScreen('room-log-edit-sheet')
  expect(await noteField.evaluate(field => field.scrollHeight - field.clientHeight)).toBe(0)

  await saveSheet(page)
  await page.getByRole('radio', { name: 'Favorite spots' }).click()
  await app.saveScreen('room-spots')

  await pressButton(page, /^Days to show,/)
  await app.saveScreen('room-range-sheet')

  await page.getByRole('checkbox', { name: 'Today' }).click()
  await pressButton(page, 'Log a sighting now: Sofa')
  await expect(getButton(page, /^Sofa, 2 sightings/)).toBeVisible()
  await app.saveScreen('room-spots-logged')

  await pressButton(page, 'Edit room')
  await dragBetween(getEditorCanvas(page), [320, 360], [320, 340])
  await app.saveScreen('room-editor')
})

test.describe('with years of logs and the longest names, the smallest phone', () => {
  test.beforeEach(async ({ app, page }) => {
    const { rooms } = await seedCat(app, { name: LONGEST_NAME, generatedLogCount: 4000 })
    await app.seedLibrary({ records: { rooms: [{ ...rooms[0], name: LONGEST_ROOM_NAME }] } })
    await app.setSmallestLayout()
    await openMapTab(page, LONGEST_NAME)
    await pressButton(page, new RegExp(`^${LONGEST_ROOM_NAME},`))
  })

  test('shows the whole canvas of the editor', async ({ page }) => {
    await pressButton(page, 'Edit room')

    await expect(getEditorCanvas(page)).toBeInViewport({ ratio: 1 })
  })

  test('shows the first log of a date range', async ({ page }) => {
    await narrowDateRange(page)

    await expect(getButton(page, /, \d+:\d\d/).first()).toBeInViewport({ ratio: 1 })
  })

  test('shows the first favorite spot of a date range', async ({ app, page }) => {
    await narrowDateRange(page)

    await page.getByRole('radio', { name: 'Favorite spots' }).click()

    await expect(getButton(page, /, \d+ sightings/).first()).toBeInViewport({ ratio: 1 })
    await app.saveScreen('room-years')
  })
})
