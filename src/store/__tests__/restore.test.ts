import { InsufficientSpaceError } from '@/domain/errors'
import { getPhotoUri } from '@/storage/photo-files'
import { deleteSnapshots } from '@/storage/snapshots'

import {
  createArchive,
  createTaskOptions,
  readLibraryContents,
  restoreArchive,
  rewriteArchive,
  startEmptyLibrary,
  startFullLibrary,
} from '../../../testing/backup'
import {
  getStateRecords,
  listPhotoFileNames,
  restartStore,
  waitForTransactions,
} from '../../../testing/library'
import { planBackup } from '../backup-actions'
import { updateCat } from '../cat-actions'
import { deletePhotos, purgeDeletedPhotos } from '../deleted-photo-actions'
import { changePhotoDate, rotatePhoto } from '../photo-actions'
import { requireRestoreSpace } from '../restore-actions'
import { updateSettings } from '../settings-actions'
import { commitChanges } from '../transactions'

const LATER_TIME = '2025-02-01T12:00:00.000Z'
const DAMAGED_BYTES = Uint8Array.of(0xff, 0xd8, 1)

let library
let archive

beforeEach(async () => {
  library = await startFullLibrary()
  archive = await createArchive(library.context)
})

describe('merging', () => {
  test('later edits on the phone win over the backup', async () => {
    await updateCat(library.context, library.cat.id, { name: 'Mochi', startDate: null })
    await rotatePhoto(library.context, library.photos[0])
    const expected = await readLibraryContents(library.context)

    await restoreArchive(library.context, archive)

    expect(await readLibraryContents(library.context)).toEqual(expected)
  })

  test('a newer backup brings the other phone’s edits', async () => {
    const target = await startEmptyLibrary()
    await restoreArchive(target, archive)
    await updateCat(library.context, library.cat.id, { name: 'Mochi', startDate: null })
    await changePhotoDate(library.context, library.photos[0], '2025-03-04')

    await restoreArchive(target, await createArchive(library.context))

    expect(await readLibraryContents(target)).toEqual(await readLibraryContents(library.context))
  })

  test.each([
    ['first', archives => archives.reverse()],
    ['last', archives => archives],
  ])('the later room and book win when they are restored %s', async (_, orderArchives) => {
    const rooms = [{ ...library.room, name: 'Loft', updatedAt: LATER_TIME }]
    const books = [{ ...library.book, title: 'Big days', updatedAt: LATER_TIME }]
    await commitChanges(library.context, { rooms, books })
    const archives = orderArchives([archive, await createArchive(library.context)])
    const target = await startEmptyLibrary()

    for (const bytes of archives) await restoreArchive(target, bytes)

    expect(getStateRecords(target)).toMatchObject({ rooms, books })
  })

  test('a restored photo returns to the book and the cover that lost it', async () => {
    await deletePhotos(library.context, [library.book.coverPhotoId])

    await restoreArchive(library.context, archive)

    expect(getStateRecords(library.context).books).toEqual([library.book])
  })

  test('an unfinished deletion does not remove the restored photo at the next start', async () => {
    const { context, services, photos } = library
    const expected = await readLibraryContents(context)
    await deletePhotos(context, [photos[0].id])
    services.disk.stopAtWrite(3)
    await purgeDeletedPhotos(context, [photos[0].id])
    await waitForTransactions(context)
    services.disk.restart()

    await restoreArchive(context, archive)

    expect(await readLibraryContents(await restartStore(services))).toEqual(expected)
  })

  test('unreadable records are repaired', async () => {
    const { services, cat, photos } = library
    await deleteSnapshots(services.files, 0)
    for (const key of [`cat:${cat.id}`, `photo:${photos[0].id}`, 'settings']) {
      services.records.values.set(key, '{')
    }

    await restoreArchive(await restartStore(services), archive)

    expect((await restartStore(services)).store.getState().unreadableKeys).toEqual([])
  })

  test('preferences reach a new phone', async () => {
    await updateSettings(library.context, { overlayOpacity: 0.7 })
    const target = await startEmptyLibrary()

    await restoreArchive(target, await createArchive(library.context))

    expect(target.store.getState().settings.overlayOpacity).toBe(0.7)
  })

  test('changed preferences on the phone win', async () => {
    await updateSettings(library.context, { overlayOpacity: 0.7 })

    await restoreArchive(library.context, archive)

    expect(library.context.store.getState().settings.overlayOpacity).toBe(0.7)
  })
})

describe('photo files', () => {
  test('missing and damaged files are replaced', async () => {
    const { context, services, photos } = library
    const expected = await readLibraryContents(context)
    await services.files.deleteFile(getPhotoUri(services.files, photos[0].id))
    services.files.setBytes(getPhotoUri(services.files, photos[1].id), DAMAGED_BYTES)

    const summary = await restoreArchive(context, archive)

    expect(summary.repairedPhotoCount).toBe(2)
    expect(await readLibraryContents(context)).toEqual(expected)
  })

  test('repairing a photo clears the image cache', async () => {
    const { context, services, photos } = library
    services.files.setBytes(getPhotoUri(services.files, photos[0].id), DAMAGED_BYTES)
    services.images.clearCacheCount = 0

    await restoreArchive(context, archive)

    expect(services.images.clearCacheCount).toBe(1)
  })

  test('a photo with the wrong hash is named, and the others are restored', async () => {
    const name = 'Miso/2025-03-02 Day 2.jpg'
    const bytes = rewriteArchive(archive, entries => ({
      ...entries,
      [name]: entries[name].slice().reverse(),
    }))
    const target = await startEmptyLibrary()

    const summary = await restoreArchive(target, bytes)

    expect(summary).toMatchObject({ addedCounts: { photos: 2 }, damagedNames: [name] })
    expect(listPhotoFileNames(target.services)).toHaveLength(2)
  })

  test('only the files that the phone lacks need free space', async () => {
    const { context, services } = library
    const [manifest] = (await planBackup(context, createTaskOptions())).parts
    const target = await startEmptyLibrary()
    services.disk.freeByteCount = target.services.disk.freeByteCount = 20_000_000

    expect(() => requireRestoreSpace(services.files, manifest)).not.toThrow()
    expect(() => requireRestoreSpace(target.services.files, manifest)).toThrow(
      InsufficientSpaceError
    )
  })
})
