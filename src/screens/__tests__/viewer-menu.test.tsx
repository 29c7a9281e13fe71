import { screen } from '@testing-library/react-native'

import { createFakeServices } from '../../../dev/services.fake'
import { pressControl } from '../../../testing/app'
import { seedCat } from '../../../testing/library'
import { chooseViewerMenuItem, openViewer, readStoredPhoto } from '../../../testing/viewer'

let services, photos

beforeEach(async () => {
  services = createFakeServices()
  photos = (await seedCat(services, { photoDates: ['2025-03-02', '2025-03-04'] })).photos
})

test('Undo brings a deleted photo back into the viewer', async () => {
  await openViewer(services, 'Day 4')
  await chooseViewerMenuItem('Delete photo')
  await pressControl('Delete')
  await screen.findByText('1 of 1')

  await pressControl('Undo')

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen()
})

test('Move gives the photo to the chosen cat', async () => {
  const { cat } = await seedCat(services, { name: 'Tofu' })
  await openViewer(services, 'Day 4')

  await chooseViewerMenuItem('Move to another cat')
  await pressControl('Tofu')
  await pressControl('Move')
  await screen.findByText('Photo moved to Tofu')

  expect((await readStoredPhoto(services, photos[1])).catId).toBe(cat.id)
})

test('Move is absent with only one cat', async () => {
  await openViewer(services, 'Day 4')

  await pressControl('More for this photo')
  await screen.findByRole('button', { name: 'Delete photo' })

  expect(screen.queryByRole('button', { name: 'Move to another cat' })).toBeNull()
})
