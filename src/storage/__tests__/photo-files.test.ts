import { createFakeServices } from '../../../dev/services.fake'
import { seedCat } from '../../../testing/library'
import { inspectPhotoFile } from '../photo-files'

test('logs why a photo file cannot be hashed', async () => {
  const services = createFakeServices()
  const [photo] = (await seedCat(services, { photoDates: ['2025-03-02'] })).photos
  const error = new Error('hash failed')
  jest.spyOn(services.files, 'getHash').mockRejectedValue(error)

  await inspectPhotoFile(services, photo.id)

  expect(services.logger.entries).toEqual([{ operationName: 'hashPhotoFile', error }])
})
