import { fireEvent, renderHook, screen } from '@testing-library/react-native'
import { unzipSync } from 'fflate'

import { usePhotoSelection } from '@/components/selection/use-photo-selection'
import { Icon } from '@/components/ui/Icon'
import { getPhotoUri } from '@/storage/photo-files'

import { createFakeServices } from '../../../dev/services.fake'
import { openCat, pressControl, renderApp } from '../../../testing/app'
import { seedCat } from '../../../testing/library'
import {
  countMarkedPixels,
  pressAndGetSharedFile,
  PRINT_WATERMARK_REGION,
} from '../../../testing/viewer'

let services
let photos

beforeEach(async () => {
  services = createFakeServices()
  const photoDates = ['2025-03-02', '2025-03-02', '2025-03-06']
  photos = (await seedCat(services, { photoDates })).photos
})

async function openSelection() {
  await renderApp(services)
  await openCat()
  await pressControl('Select')
}

async function openExportMenuForAll() {
  await openSelection()
  await pressControl('All')
  await pressControl('Export')
}

async function shareZipEntries(controlName) {
  return unzipSync((await pressAndGetSharedFile(services, controlName)).bytes)
}

test('a long press starts a selection with that photo', async () => {
  await renderApp(services)
  await openCat()
  fireEvent(await screen.findByRole('button', { name: /^Day 6,/ }), 'longPress')

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Day 6,/)
})

test.each(['Play', 'Video', 'Book', 'Export', 'Delete'])(
  'disables %s without a selection',
  async name => {
    await openSelection()

    expect(await screen.findByRole('button', { name })).toBeDisabled()
  }
)

test('a second tap deselects a photo', async () => {
  await openSelection()
  await pressControl('All')
  await pressControl(/^Day 6,/, 'checkbox')

  expect(screen.getByText('2 selected')).toBeOnTheScreen()
})

test('None clears the selection', async () => {
  await openSelection()
  await pressControl('All')
  await pressControl('None')

  expect(screen.getByText('Select photos')).toBeOnTheScreen()
})

test('plays the selected photos only', async () => {
  await openSelection()
  await pressControl(/^Day 6,/, 'checkbox')
  await pressControl('Play')

  expect(await screen.findByText('1 photo')).toBeOnTheScreen()
})

test('starts a book from the selected photos', async () => {
  await openSelection()
  await pressControl(/^Day 6,/, 'checkbox')
  await pressControl('Book')

  expect(await screen.findByRole('button', { name: 'Photos, 1 of 3' })).toBeOnTheScreen()
})

test('exports one photo as its print', async () => {
  await openSelection()
  await pressControl(/^Day 6,/, 'checkbox')
  await pressControl('Export')

  expect((await pressAndGetSharedFile(services, /^Share print/)).fileName).toBe('Miso - Day 6.jpg')
})

test('gives prints of the same day distinct names in the zip', async () => {
  await openExportMenuForAll()

  expect(Object.keys(await shareZipEntries(/^Share prints/))).toEqual([
    'Miso - Day 2.jpg',
    'Miso - Day 2 (2).jpg',
    'Miso - Day 6.jpg',
  ])
})

test('watermarks the prints of a free zip', async () => {
  await openExportMenuForAll()

  const print = (await shareZipEntries(/^Share prints/))['Miso - Day 6.jpg']

  expect(countMarkedPixels(print, PRINT_WATERMARK_REGION)).toBeGreaterThan(3000)
})

test('leaves a damaged photo out of the zip, and says so', async () => {
  services.files.setBytes(getPhotoUri(services.files, photos[0].id), new Uint8Array(100))
  await openExportMenuForAll()

  expect(Object.keys(await shareZipEntries(/^Share prints/))).toHaveLength(2)
  expect(await screen.findByText('Left out 1 missing or damaged photo')).toBeOnTheScreen()
})

test('saves the selected originals to the gallery', async () => {
  await openExportMenuForAll()
  await pressControl(/^Save to gallery/)

  expect(await screen.findByText('3 photos saved to your gallery')).toBeOnTheScreen()
  expect(services.gallery.savedImages).toHaveLength(3)
})

test('a stopped save to the gallery has no success tick', async () => {
  let finishSave
  services.gallery.saveImage = () => new Promise(resolve => (finishSave = resolve))
  await openExportMenuForAll()
  await pressControl(/^Save to gallery/)
  await screen.findByText('Saving to your gallery')

  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel' }).at(-1))
  finishSave()

  await screen.findByText('Saving stopped')
  expect(screen.UNSAFE_getByProps({ role: 'alert' }).findByType(Icon).props.name).toBe(
    'information'
  )
})

test('offers a zip of the originals when gallery access is denied', async () => {
  services.gallery.permission = 'denied'
  await openExportMenuForAll()
  await pressControl(/^Save to gallery/)

  expect((await pressAndGetSharedFile(services, 'Share instead')).fileName).toBe(
    'Miso - Photos.zip'
  )
})

test('a deleted photo leaves the selection', () => {
  const { result, rerender } = renderHook(list => usePhotoSelection(list, [photos[0].id]), {
    initialProps: photos,
  })

  rerender(photos.slice(1))

  expect(result.current.selectedPhotos).toEqual([])
})
