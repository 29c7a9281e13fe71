import type { Locator, Page } from '@playwright/test'

import { getButton } from './support/controls'
import { expect, test } from './support/test'

type Position = [x: number, y: number]

const getEditorCanvas = (page: Page) => page.getByRole('img', { name: /^Floor plan/ })
const getMap = (page: Page) => page.getByRole('img', { name: /^Map of/ })

/** Converts thousandths of the element's box, which are canvas units, to page coordinates. */
async function getPagePosition(element: Locator, [x, y]: Position): Promise<Position> {
  const box = await element.boundingBox()
  return [box.x + (box.width * x) / 1000, box.y + (box.height * y) / 1000]
}

/** `hover` waits until the element is stable and no sheet covers it. */
async function dragBetween(element: Locator, start: Position, end: Position) {
  const { mouse } = element.page()
  await element.hover()
  await mouse.move(...(await getPagePosition(element, start)))
  await mouse.down()
  await mouse.move(...(await getPagePosition(element, end)), { steps: 6 })
  await mouse.up()
}

/** The map ignores taps until the previous sheet has closed, so the tap is retried. */
async function tapMap(page: Page, position: Position) {
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await getMap(page).hover()
  await expect(async () => {
    await page.mouse.click(...(await getPagePosition(getMap(page), position)))
    await expect(page.getByRole('dialog').first()).toBeAttached({ timeout: 5000 })
  }).toPass()
}

async function openMapTab(page: Page) {
  await getButton(page, /^Miso,/).click()
  await page.getByRole('tab', { name: 'Map' }).click()
}

async function saveSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: /^Save/ }).click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
}

test.beforeEach(async ({ app, page }) => {
  await app.setTime('2027-01-10T09:41')
  await expect(page.getByText('Add your first cat')).toBeVisible()
})

test('draws a room, logs, filters, and keeps it all after a restart', async ({ app, page }) => {
  await app.seedLibrary({ cats: [{ name: 'Miso' }] })
  await openMapTab(page)
  await app.saveScreen('map-empty')
  await getButton(page, 'Draw a room').click()
  await app.saveScreen('room-editor-empty')

  const canvas = getEditorCanvas(page)
  await dragBetween(canvas, [100, 100], [900, 900])
  await dragBetween(canvas, [700, 100], [710, 600])
  await getButton(page, 'Add sofa').click()
  await dragBetween(canvas, [500, 500], [300, 300])
  await dragBetween(canvas, [470, 390], [570, 430])
  await getButton(page, 'Label').click()
  await page.getByRole('textbox', { name: 'Label' }).fill('nap corner')
  await saveSheet(page)
  await getButton(page, 'Add bed').click()
  await getButton(page, 'Rotate').click()
  await app.saveScreen('room-editor-drawn')

  await app.reload()
  await openMapTab(page)
  await app.saveScreen('map-unsaved-drawing')
  await getButton(page, 'Continue').click()
  await getButton(page, 'Save').dblclick({ delay: 80 })
  await expect(page.getByText('Tap where you saw Miso')).toBeVisible()
  await app.saveScreen('room-no-logs')

  await tapMap(page, [300, 300])
  await saveSheet(page)
  await tapMap(page, [800, 800])
  await getButton(page, /^Time,/).click()
  await page.getByLabel('Choose a date').fill('2027-01-07T18:30')
  await saveSheet(page)
  await expect(page.getByTestId('log-dot')).toHaveCount(2)
  await dragBetween(page.getByTestId('date-slider'), [30, 500], [650, 500])
  await expect(page.getByTestId('log-dot')).toHaveCount(1)

  await app.reload()
  await openMapTab(page)
  await getButton(page, /^Our home, Last seen: nap corner/).click()
  await expect(page.getByTestId('log-dot')).toHaveCount(2)
  const records = Object.entries(await app.readRecords())
  const [, roomJson] = records.find(([key]) => key.startsWith('room:'))
  expect(JSON.parse(roomJson).shapes).toMatchObject([
    { kind: 'rect', x: 100, y: 100, w: 800, h: 800 },
    { kind: 'rect', x: 700, y: 100, w: 10, h: 500 },
    { stampType: 'sofa', x: 150, y: 230, w: 400, h: 180, label: 'nap corner' },
    { stampType: 'bed', rotationDegrees: 90 },
  ])
})

test('finds the habits in the sample room', async ({ app, page }) => {
  await app.loadSampleLibrary()
  await openMapTab(page)
  await app.saveScreen('map-rooms')
  await getButton(page, /^Our home,/).click()
  await app.saveScreen('room')

  await page.mouse.click(...(await getPagePosition(getMap(page), [320, 370])), { delay: 700 })
  await app.saveScreen('room-log-sheet')
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Yesterday|^Today|^Jan/ })
    .first()
    .click()
  await expect(page.getByRole('heading', { name: 'Edit sighting' })).toBeVisible()
  const note = page.getByRole('textbox', { name: 'Note' })
  await note.fill('Asleep in the sun. '.repeat(7).slice(0, 120))
  await app.saveScreen('room-log-edit-sheet')
  expect(await note.evaluate(field => field.scrollHeight - field.clientHeight)).toBe(0)
  await saveSheet(page)

  await page.getByRole('radio', { name: 'Favorite spots' }).click()
  await app.saveScreen('room-spots')
  await getButton(page, /^Days to show,/).click()
  await app.saveScreen('room-range-sheet')
  await page.getByRole('checkbox', { name: 'Today' }).click()
  await getButton(page, 'Log a sighting now: Sofa').click()
  await expect(getButton(page, /^Sofa, 2 sightings/)).toBeVisible()

  await getButton(page, 'Edit room').click()
  await dragBetween(getEditorCanvas(page), [320, 360], [320, 340])
  await app.saveScreen('room-editor')
})

test('fits years of logs and the longest names on the smallest phone', async ({ app, page }) => {
  const name = 'Miso, Duchess of the Windowsill the Third'.slice(0, 40)
  await app.seedLibrary({ cats: [{ name, generatedLogCount: 4000 }] })
  await app.setSmallestLayout()
  await openMapTab(page)
  await getButton(page, /^Our home,/).click()
  await getButton(page, 'Edit room').click()
  await getButton(page, 'Rename Our home').click()
  await page.getByRole('textbox', { name: 'Room name' }).fill('Grandmother’s summer house two')
  await saveSheet(page)
  await expect(getEditorCanvas(page)).toBeInViewport({ ratio: 1 })
  await getButton(page, 'Save').click()
  await dragBetween(page.getByTestId('date-slider'), [970, 500], [400, 500])
  await expect(getButton(page, /, \d+:\d\d/).first()).toBeInViewport({ ratio: 1 })
  await page.getByRole('radio', { name: 'Favorite spots' }).click()
  await expect(getButton(page, /, \d+ sightings/).first()).toBeInViewport({ ratio: 1 })
  await app.saveScreen('room-years')
})
