import { getPhotoUri } from '@/storage/photo-files'
import { deleteSnapshots } from '@/storage/snapshots'

import {
  createArchive,
  createTaskOptions,
  restoreArchive,
  startFullLibrary,
} from '../../../testing/backup'
import { getStateRecords, restartStore } from '../../../testing/library'
import { createPngHeader } from '../../../testing/png-header'
import { assignOrphanPhotos, loadOrphanPhotos } from '../orphan-actions'
import { updatePhoto } from '../photo-actions'

let library

beforeEach(async () => {
  library = await startFullLibrary()
  await deleteSnapshots(library.services.files, 0)
})

async function assignAllOrphans(lostKey, catId) {
  library.services.records.values.delete(lostKey)
  const context = await restartStore(library.services)
  const { photos } = await loadOrphanPhotos(context, createTaskOptions())
  await assignOrphanPhotos(context, photos, catId)
  return context
}

function findOtherPhoto(context) {
  return getStateRecords(context).photos.find(photo => photo.id === library.otherPhoto.id)
}

test('a photo whose cat is gone moves to the chosen cat with its date', async () => {
  const { cat, otherCat, otherPhoto } = library

  const context = await assignAllOrphans(`cat:${otherCat.id}`, cat.id)

  expect(findOtherPhoto(context)).toMatchObject({ catId: cat.id, takenAt: otherPhoto.takenAt })
})

test('a file without a record gets one with its size, hash and modification date', async () => {
  const { otherCat, otherPhoto } = library
  const { width, height, contentHash } = otherPhoto

  const context = await assignAllOrphans(`photo:${otherPhoto.id}`, otherCat.id)

  const takenAt = expect.stringMatching(/^2025-03-10T12:00/)
  expect(findOtherPhoto(context)).toMatchObject({ width, height, contentHash, takenAt })
})

test('a backup’s record replaces the made-up one, and gains its caption', async () => {
  const { cat, otherPhoto } = library
  const archive = await createArchive(library.context)
  const context = await assignAllOrphans(`photo:${otherPhoto.id}`, cat.id)
  await updatePhoto(context, findOtherPhoto(context), () => ({ caption: 'Found again' }))

  await restoreArchive(context, archive)

  expect(findOtherPhoto(context)).toEqual({ ...otherPhoto, caption: 'Found again' })
})

test('a 30,000 px square image is unreadable', async () => {
  const { services, otherPhoto } = library
  services.records.values.delete(`photo:${otherPhoto.id}`)
  services.files.setBytes(
    getPhotoUri(services.files, otherPhoto.id),
    createPngHeader(30_000, 30_000)
  )

  const orphans = await loadOrphanPhotos(await restartStore(services), createTaskOptions())

  expect(orphans).toEqual({ photos: [], unreadableIds: [otherPhoto.id] })
})
