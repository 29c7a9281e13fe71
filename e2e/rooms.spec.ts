import { getButton, pressButton } from './support/controls'
import { readStoredRecords, seedCat } from './support/library'
import { dragBetween, getEditorCanvas, openMapTab, saveSheet, tapMap } from './support/rooms'
import { expect, test } from './support/test'

test('journey: draws a room, logs, filters, and keeps it after a restart', async ({
  app,
  page,
}) => {
  await seedCat(app)
  await openMapTab(page)
  await app.saveScreen('map-empty')

  await pressButton(page, 'Draw a room')
  await app.saveScreen('room-editor-empty')

  const canvas = getEditorCanvas(page)
  await dragBetween(canvas, [100, 100], [900, 900])
  await dragBetween(canvas, [700, 100], [710, 600])
  await pressButton(page, 'Add sofa')
  await dragBetween(canvas, [500, 500], [300, 300])
  await dragBetween(canvas, [470, 390], [570, 430])
  await pressButton(page, 'Label')
  await page.getByRole('textbox', { name: 'Label' }).fill('nap corner')
  await saveSheet(page)
  await pressButton(page, 'Add bed')
  await pressButton(page, 'Rotate')
  await app.saveScreen('room-editor-drawn')

  await app.reload()
  await openMapTab(page)
  await app.saveScreen('map-unsaved-drawing')

  await pressButton(page, 'Continue')
  await getButton(page, 'Save').dblclick({ delay: 80 })
  await expect(page.getByText('Tap where you saw Miso')).toBeVisible()
  await app.saveScreen('room-no-logs')

  await tapMap(page, [300, 300])
  await saveSheet(page)
  await tapMap(page, [800, 800])
  await pressButton(page, /^Time,/)
  await page.getByLabel('Choose a date').fill('2027-01-07T18:30')
  await saveSheet(page)
  await expect(page.getByTestId('log-dot')).toHaveCount(2)

  await dragBetween(page.getByTestId('date-slider'), [30, 500], [650, 500])
  await expect(page.getByTestId('log-dot')).toHaveCount(1)

  await app.reload()
  await openMapTab(page)
  await pressButton(page, /^Our home, Last seen: nap corner/)
  await expect(page.getByTestId('log-dot')).toHaveCount(2)
  const [room] = await readStoredRecords(app, 'room:')
  expect(room.shapes).toMatchObject([
    { kind: 'rect', x: 100, y: 100, w: 800, h: 800 },
    { kind: 'rect', x: 700, y: 100, w: 10, h: 500 },
    { stampType: 'sofa', x: 150, y: 230, w: 400, h: 180, label: 'nap corner' },
    { stampType: 'bed', rotationDegrees: 90 },
  ])
})
