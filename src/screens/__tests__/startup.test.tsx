import { screen } from '@testing-library/react-native'

import { createFakeServices } from '../../../dev/services.fake'
import { openCat, pressControl, renderApp } from '../../../testing/app'
import { listPhotoFileNames, seedCat } from '../../../testing/library'

let services
let photos

beforeEach(async () => {
  services = createFakeServices()
  ;({ photos } = await seedCat(services, { photoDates: ['2025-03-02', '2025-03-03'] }))
})

describe('a corrupt photo record', () => {
  const corruptValue = '{"id":'
  let key

  beforeEach(async () => {
    key = `photo:${photos[0].id}`
    services.records.values.set(key, corruptValue)
    await renderApp(services)
  })

  test('is reported', () => {
    expect(screen.getByText('1 saved item can’t be read')).toBeOnTheScreen()
  })

  test('lets the other records load', () => {
    expect(screen.getByText(/^1 photo · /)).toBeOnTheScreen()
  })

  test('is kept, with its file', () => {
    expect(services.records.values.get(key)).toBe(corruptValue)
    expect(listPhotoFileNames(services)).toHaveLength(2)
  })
})

test('writes nothing after a failed hydration', async () => {
  services.records.isUnreadable = true
  const { writeCount } = services.disk

  await renderApp(services)

  expect(screen.getByText('Can’t open your journal')).toBeOnTheScreen()
  expect(services.disk.writeCount).toBe(writeCount)
})

test('opens the journal when a retry succeeds', async () => {
  services.records.isUnreadable = true
  await renderApp(services)

  services.records.isUnreadable = false
  await pressControl('Try again')

  expect(await screen.findByText('Miso')).toBeOnTheScreen()
})

test('refuses records from a newer version', async () => {
  services.records.values.set('schemaVersion', '3')

  await renderApp(services)

  expect(screen.getByText('Update Purrlapse')).toBeOnTheScreen()
})

test('marks a print whose file is missing', async () => {
  await services.files.deleteFile(services.files.documentDirectoryUri + photos[0].filePath)
  await renderApp(services)
  await openCat()

  expect(await screen.findByText('Photo missing')).toBeOnTheScreen()
})
