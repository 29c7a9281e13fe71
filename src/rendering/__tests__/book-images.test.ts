import { createFakeServices } from '../../../dev/services.fake'
import { restartStore, seedCat } from '../../../testing/library'
import { loadPageImages } from '../book-images'
import { THUMBNAIL_SIZE } from '../rendition-files'

const { signal } = new AbortController()

test('loads the stored photo when its rendition is damaged', async () => {
  const services = createFakeServices()
  const [photo] = (await seedCat(services, { photoDates: ['2025-03-02'] })).photos
  const { renditions } = await restartStore(services)
  const renditionUri = await renditions.loadRendition(photo, THUMBNAIL_SIZE, signal)
  services.files.setBytes(renditionUri, new Uint8Array())
  const page = { kind: 'cover', prints: [{ photo }] }

  const images = await loadPageImages({ ...services, renditions }, page, 200, signal)

  expect(images.has(photo.id)).toBe(true)
})
