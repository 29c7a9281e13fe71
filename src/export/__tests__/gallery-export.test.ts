import { CancellationError, StorageFullError } from '@/domain/errors'
import { getPhotoUri } from '@/storage/photo-files'

import { createFakeServices } from '../../../dev/services.fake'
import { seedCat } from '../../../testing/library'
import { saveOriginalsToGallery } from '../gallery-export'

const SUBJECT = { catName: "O'Malley!", dayOneDate: '2025-03-01' }

let services
let photos
let controller

beforeEach(async () => {
  services = createFakeServices()
  controller = new AbortController()
  const photoDates = ['2025-03-02', '2025-03-03', '2025-03-04']
  photos = (await seedCat(services, { photoDates })).photos
})

/** Calls `onFirstSaved` between the first photo and the second. */
function saveAll(onFirstSaved = jest.fn()) {
  return saveOriginalsToGallery(services, SUBJECT, photos, {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === 1 && onFirstSaved(),
  })
}

test('skips a missing file and saves the rest', async () => {
  await services.files.deleteFile(getPhotoUri(services.files, photos[1].id))

  expect(await saveAll()).toEqual({ savedCount: 2, skippedCount: 1 })
})

test('reports the saved count after a cancellation', async () => {
  const result = await saveAll(() => controller.abort())

  expect(result).toMatchObject({ savedCount: 1, error: expect.any(CancellationError) })
})

test('saves no truncated photo when the disk fills up', async () => {
  const result = await saveAll(() => (services.disk.fault = 'shortWrite'))

  expect(result).toMatchObject({ savedCount: 1, error: expect.any(StorageFullError) })
  expect(services.gallery.savedImages).toHaveLength(1)
})

test('logs the failure that ends the export', async () => {
  await saveAll(() => (services.disk.fault = 'full'))

  expect(await services.logger.readLog()).toContain('saveOriginal\n  StorageFullError')
})

test('logs no cancellation', async () => {
  await saveAll(() => controller.abort())

  expect(services.logger.entries).toEqual([])
})

test('deletes its copy of each saved photo', async () => {
  await saveAll()

  const copyInfos = services.gallery.savedImages.map(({ uri }) => services.files.getInfo(uri))
  expect(copyInfos).toEqual([null, null, null])
})
