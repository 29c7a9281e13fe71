import { getBookPhotos } from '@/domain/book'
import { getCatPhotos, getDeletedPhotos } from '@/domain/library'
import { getPhotoUri } from '@/storage/photo-files'

import {
  createArchive,
  createTaskOptions,
  restoreArchive,
  startFullLibrary,
} from '../../../testing/backup'
import {
  getStateRecords,
  listPhotoFileNames,
  restartStore,
  waitForTransactions,
} from '../../../testing/library'
import { planBackup } from '../backup-actions'
import { saveBook } from '../book-actions'
import { deletePhotos, purgeOverduePhotos, undeletePhotos } from '../deleted-photo-actions'
import { addPhoto, changePhotoDate, updatePhoto } from '../photo-actions'
import { cropPhoto, toggleFavorite } from '../photo-edit-actions'
import { movePhotos } from '../photo-move-actions'

const DAY_MS = 86_400_000

let library
let context
let services
let photo

beforeEach(async () => {
  library = await startFullLibrary()
  ;({ context, services } = library)
  photo = library.photos[0]
})

function listBookPhotoIds() {
  const catPhotos = getCatPhotos(context.store.getState().library, library.cat.id)
  return getBookPhotos(getStateRecords(context).books[0], catPhotos).photos.map(({ id }) => id)
}

function listTimelineIds(cat) {
  return getCatPhotos(context.store.getState().library, cat.id).map(({ id }) => id)
}

/** Adds the picture of `photo` again, a second later, as an import does. */
function addCopy(catId) {
  services.clock.advanceTime(1000)
  const bytes = services.files.getBytes(getPhotoUri(services.files, photo.id))
  const image = { uri: services.files.writeCacheFile('copy', 'jpg', bytes), width: 64, height: 64 }
  return addPhoto(context, image, { catId, takenAt: photo.takenAt, sourceHash: 'source' })
}

describe('a deleted photo', () => {
  beforeEach(() => deletePhotos(context, [photo.id]))

  test('leaves its book', () => {
    expect(listBookPhotoIds()).toEqual([library.photos[1].id])
  })

  test('is not in a backup', async () => {
    const { parts } = await planBackup(context, createTaskOptions())

    expect(parts[0].files.map(file => file.id)).not.toContain(photo.id)
  })

  test('is in Recently deleted after a restart', async () => {
    const state = (await restartStore(services)).store.getState()

    expect(getDeletedPhotos(state.library)).toMatchObject([{ id: photo.id }])
  })

  test('returns to a book that was edited meanwhile, as its cover', async () => {
    await saveBook(context, library.book, { photoIds: [library.photos[1].id] })

    await undeletePhotos(context, [photo.id])

    expect(getStateRecords(context).books[0].coverPhotoId).toBe(photo.id)
  })

  test('that was imported again is undeleted as one print', async () => {
    const copy = await addCopy(library.cat.id)

    await undeletePhotos(context, [photo.id])

    expect(listTimelineIds(library.cat)).toEqual([copy.id, library.photos[1].id])
  })

  test('never gives way to a copy whose file is missing', async () => {
    const copy = await addCopy(library.cat.id)
    await services.files.deleteFile(getPhotoUri(services.files, copy.id))

    await undeletePhotos(context, [photo.id])

    expect(listTimelineIds(library.cat)).toContain(photo.id)
  })
})

describe('the automatic purge', () => {
  /** Opens the app on each of these days, counted from now, and says whether the file remains. */
  async function isKeptAfterLaunches(dayOffsets) {
    const startTime = services.clock.getCurrentTime().getTime()
    for (const dayOffset of dayOffsets) {
      services.clock.setTime(new Date(startTime + dayOffset * DAY_MS))
      await purgeOverduePhotos(await restartStore(services))
    }
    await restartStore(services)
    return listPhotoFileNames(services).includes(`${photo.id}.jpg`)
  }

  test.each([
    ['keeps a photo for 30 days', [28, 29, 30], true],
    ['removes a photo that is overdue on three days', [31, 32, 33], false],
    ['counts each day once', [31, 31, 31, 32], true],
    ['forgets the days of a clock that was set forward and back', [400, 401, 2, 31], true],
  ])('%s', async (_, dayOffsets, expected) => {
    await deletePhotos(context, [photo.id])

    expect(await isKeptAfterLaunches(dayOffsets)).toBe(expected)
  })

  test('keeps a photo that was deleted while the clock was years behind', async () => {
    await addCopy(library.otherCat.id)
    services.clock.advanceTime(-9000 * DAY_MS)
    await deletePhotos(context, [photo.id])

    expect(await isKeptAfterLaunches([9001, 9002, 9003])).toBe(true)
  })
})

describe('a restore', () => {
  let archive

  beforeEach(async () => {
    archive = await createArchive(context)
  })

  test('brings a photo back from Recently deleted with its later edits', async () => {
    await updatePhoto(context, photo, () => ({ caption: 'Later' }))
    await deletePhotos(context, [photo.id])

    await restoreArchive(context, archive)

    expect(getStateRecords(context).photos).toContainEqual(
      expect.objectContaining({ caption: 'Later' })
    )
  })

  describe('of a photo that was deleted and imported again', () => {
    let copy

    beforeEach(async () => {
      await deletePhotos(context, [photo.id])
      copy = await addCopy(library.cat.id)
      await restoreArchive(context, archive)
    })

    test('leaves one print', () => {
      expect(listTimelineIds(library.cat)).toEqual([copy.id, library.photos[1].id])
    })

    test('gives the book that print', () => {
      expect(listBookPhotoIds()).toEqual([copy.id, library.photos[1].id])
    })

    test('changes nothing the second time', async () => {
      const expected = getStateRecords(context)

      await restoreArchive(context, archive)

      expect(getStateRecords(context)).toEqual(expected)
    })

    test('leaves no unused file the second time', async () => {
      await restoreArchive(context, archive)
      await waitForTransactions(context)

      expect(listPhotoFileNames(services)).toHaveLength(3)
    })
  })
})

describe('a moved photo', () => {
  test('is in the other cat’s timeline', async () => {
    await movePhotos(context, [photo.id], library.otherCat.id)

    expect(listTimelineIds(library.otherCat)).toEqual([library.otherPhoto.id, photo.id])
  })

  test('stays out of the first cat’s book when it moves back', async () => {
    await movePhotos(context, [photo.id], library.otherCat.id)
    await movePhotos(context, [photo.id], library.cat.id)

    expect(listBookPhotoIds()).toEqual([library.photos[1].id])
  })

  test('that the other cat has too leaves one print', async () => {
    await addCopy(library.otherCat.id)

    await movePhotos(context, [photo.id], library.otherCat.id)

    expect(listTimelineIds(library.otherCat)).toHaveLength(2)
  })

  test('keeps the date that the owner gave the other cat’s print', async () => {
    const copy = await addCopy(library.otherCat.id)
    await changePhotoDate(context, copy, '2025-01-15')
    services.clock.advanceTime(1000)

    await movePhotos(context, [photo.id], library.otherCat.id)

    const [oldestPhoto] = getCatPhotos(context.store.getState().library, library.otherCat.id)
    expect(oldestPhoto.takenAt).toMatch(/^2025-01-15/)
  })

  test('that was edited later keeps the crop of the other cat’s print', async () => {
    const framing = { crop: { center: { x: 0.5, y: 0.5 }, zoom: 2 }, rotationDegrees: 90 }
    await cropPhoto(context, await addCopy(library.otherCat.id), framing)
    services.clock.advanceTime(1000)
    await toggleFavorite(context, photo)

    await movePhotos(context, [photo.id], library.otherCat.id)

    expect(getStateRecords(context).photos.find(({ id }) => id === photo.id)).toMatchObject(framing)
  })
})
