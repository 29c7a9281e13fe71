import { getPhotoUri } from '@/storage/photo-files'
import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import { createArchive, restoreArchive } from '../../../testing/backup'
import { restartStore, seedCat, seedPhoto, waitForTransactions } from '../../../testing/library'
import { readStateAfterRestart } from '../../../testing/write-faults'

test('a picture stays when the join removes the print that the backup then brings back', async () => {
  // The phone has two Misos with the same picture, and has edited the second print.
  const services = createFakeServices()
  const first = await seedCat(services, { photoDates: ['2025-03-08'] })
  const second = await seedCat(services)
  const [photo] = first.photos
  const bytes = services.files.getBytes(getPhotoUri(services.files, photo.id))
  const copyFields = { catId: second.cat.id, updatedAt: '2025-02-01T12:00:00.000Z' }
  await seedPhoto(services, copyFields, { bytes, width: 64, height: 64 })
  // Another phone has joined the cats, kept the first print, and edited that later.
  const other = createFakeServices()
  other.files.setBytes(getPhotoUri(other.files, photo.id), bytes)
  await writeRecords(other.records, {
    cats: [{ ...second.cat, mergedCatIds: [first.cat.id] }],
    photos: [{ ...photo, catId: second.cat.id, updatedAt: '2025-03-01T12:00:00.000Z' }],
  })
  const context = await restartStore(services)

  await restoreArchive(context, await createArchive(await restartStore(other)))
  await waitForTransactions(context)

  expect((await readStateAfterRestart(services)).photos).toMatchObject([{ id: photo.id }])
})
