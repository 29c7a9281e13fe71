import { getBookPhotos } from '@/domain/book'
import { getPhotoUri } from '@/storage/photo-files'

import {
  createArchive,
  createArchives,
  ONE_PHOTO_FREE_BYTE_COUNT,
  restoreArchive,
  startEmptyLibrary,
  startFullLibrary,
} from '../../../testing/backup'
import { getStateRecords, restartStore, seedCat } from '../../../testing/library'
import { saveBook } from '../book-actions'

const DAY_MS = 86_400_000

let library
let target

beforeEach(async () => {
  library = await startFullLibrary()
  target = await startEmptyLibrary()
  target.services.clock.advanceTime(5 * DAY_MS)
})

function createThreeParts() {
  library.services.disk.freeByteCount = ONE_PHOTO_FREE_BYTE_COUNT
  return createArchives(library.context)
}

function getLastBackupAt(context) {
  return context.store.getState().settings.lastBackupAt
}

test('the summary names the parts that are missing, across a restart', async () => {
  const parts = await createThreeParts()
  await restoreArchive(target, parts[2])

  const summary = await restoreArchive(await restartStore(target.services), parts[0])

  expect(summary.missingPartNumbers).toEqual([2])
})

test('a book that is edited between parts gains the photos of the later parts', async () => {
  const [firstPart, ...otherParts] = await createThreeParts()
  await restoreArchive(target, firstPart)
  await saveBook(target, library.book, { photoIds: [], coverPhotoId: null })

  for (const part of otherParts) await restoreArchive(target, part)

  const { books, photos } = getStateRecords(target)
  expect(getBookPhotos(books[0], photos).photos).toEqual([library.photos[1]])
})

describe('the last backup', () => {
  test('of a new phone is the restored backup', async () => {
    await restoreArchive(target, await createArchive(library.context))

    expect(Date.parse(getLastBackupAt(target))).toBe(
      library.services.clock.getCurrentTime().getTime()
    )
  })

  test('is not set while a part is missing', async () => {
    await restoreArchive(target, (await createThreeParts())[0])

    expect(getLastBackupAt(target)).toBeNull()
  })

  test('is not set by a backup that left out a missing photo', async () => {
    const { context, services, otherPhoto } = library
    await services.files.deleteFile(getPhotoUri(services.files, otherPhoto.id))

    await restoreArchive(context, await createArchive(context))

    expect(getLastBackupAt(context)).toBeNull()
  })

  test('is not set by a backup that lacks one of the phone’s cats', async () => {
    await seedCat(target.services, { name: 'Yuzu', photoDates: ['2025-01-01'] })
    const context = await restartStore(target.services)

    await restoreArchive(context, await createArchive(library.context))

    expect(getLastBackupAt(context)).toBeNull()
  })
})
