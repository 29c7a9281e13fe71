import { strFromU8, strToU8 } from 'fflate'

import { InvalidBackupError } from '@/domain/errors'
import { getPhotoUri } from '@/storage/photo-files'
import { writeRecords } from '@/storage/records'
import { listSnapshotUris } from '@/storage/snapshots'
import { ignoreError } from '@/utils/async'

import {
  createArchive,
  createTaskOptions,
  cycleForeground,
  readLibraryContents,
  restoreArchive,
  startFullLibrary,
} from '../../../testing/backup'
import {
  createBook,
  createId,
  createLog,
  createRoom,
  getStateRecords,
  restartStore,
  seedPhoto,
  waitForTransactions,
} from '../../../testing/library'
import { addCat, deleteCat } from '../cat-actions'
import { assignOrphanPhotos, loadOrphanPhotos } from '../orphan-actions'
import { deletePhoto } from '../photo-actions'
import { discardRecovery, recoverRecords } from '../recovery-actions'
import { updateSettings } from '../settings-actions'
import { refreshSnapshot, startSnapshotRefresh } from '../snapshot-actions'
import { commitChanges } from '../transactions'

/** Starts a full library that has both snapshots. */
async function startLibraryWithSnapshots() {
  const library = await startFullLibrary()
  await refreshSnapshot(library.context)
  await refreshSnapshot(library.context)
  return library
}

function resetRecords(services) {
  services.records.values.clear()
  return restartStore(services)
}

function readAllSnapshots({ files }) {
  const uris = ['current', 'recovery'].flatMap(kind => listSnapshotUris(files, kind))
  return uris.map(uri => strFromU8(files.getBytes(uri))).join()
}

describe('refreshing', () => {
  test('each move to the background replaces the older of two snapshots', async () => {
    const { context, services } = await startFullLibrary()
    startSnapshotRefresh(context)

    for (const overlayOpacity of [0.1, 0.2, 0.3]) {
      await updateSettings(context, { overlayOpacity })
      await cycleForeground(context)
    }

    expect(readAllSnapshots(services).match(/(?<="overlayOpacity":)[\d.]+/g)).toEqual([
      '0.3',
      '0.2',
    ])
  })

  test('an unchanged library is not written again', async () => {
    const { context, services } = await startFullLibrary()
    startSnapshotRefresh(context)
    await cycleForeground(context)
    const { writeCount } = services.disk

    await cycleForeground(context)

    expect(services.disk.writeCount).toBe(writeCount)
  })

  test('a failed write leaves both snapshots', async () => {
    const { context, services } = await startLibraryWithSnapshots()
    const expected = readAllSnapshots(services)
    services.disk.fault = 'shortWrite'

    await refreshSnapshot(context).catch(ignoreError)

    expect(readAllSnapshots(services)).toBe(expected)
  })
})

describe('after the records are lost', () => {
  test('recovery brings back a library that spans several chunks', async () => {
    const { services, room } = await startFullLibrary()
    const logs = Array.from({ length: 1001 }, () => createLog({ roomId: room.id }))
    await writeRecords(services.records, { logs })
    const original = await restartStore(services)
    await refreshSnapshot(original)

    await recoverRecords(await resetRecords(services))

    expect(await readLibraryContents(await restartStore(services))).toEqual(
      await readLibraryContents(original)
    )
  })

  test('new snapshots do not overwrite the one that was set aside', async () => {
    const { services } = await startLibraryWithSnapshots()
    const context = await resetRecords(services)
    await addCat(context, { name: 'Newcomer', startDate: null })
    for (let count = 0; count < 3; count++) await refreshSnapshot(context)
    const restarted = await restartStore(services)

    await recoverRecords(restarted)

    expect(getStateRecords(restarted).cats.map(cat => cat.name)).toEqual([
      'Miso',
      'Zoë',
      'Newcomer',
    ])
  })

  test('the older snapshot stands in for a damaged newer one', async () => {
    const { services } = await startLibraryWithSnapshots()
    services.files.setBytes(listSnapshotUris(services.files, 'current')[0], strToU8('{"form'))
    const context = await resetRecords(services)

    await recoverRecords(context)

    expect(getStateRecords(context).photos).toHaveLength(3)
  })

  test('damaged snapshots stay until the user discards them', async () => {
    const { services } = await startLibraryWithSnapshots()
    for (const uri of listSnapshotUris(services.files, 'current')) {
      services.files.setBytes(uri, new Uint8Array())
    }

    await expect(recoverRecords(await resetRecords(services))).rejects.toThrow(InvalidBackupError)

    expect((await restartStore(services)).store.getState().hasRecoverySnapshot).toBe(true)
  })

  test('a photo whose file is gone is counted and gets no record', async () => {
    const { services, otherPhoto, photos } = await startLibraryWithSnapshots()
    await services.files.deleteFile(getPhotoUri(services.files, otherPhoto.id))
    const context = await resetRecords(services)

    expect(await recoverRecords(context)).toEqual({ missingPhotoCount: 1 })
    expect(getStateRecords(context).photos).toEqual(photos)
  })

  test('a photo taken after the snapshot becomes an orphan', async () => {
    const { services, cat } = await startLibraryWithSnapshots()
    const photo = await seedPhoto(services, { catId: cat.id })
    const context = await resetRecords(services)

    await recoverRecords(context)

    expect(context.store.getState().orphanPhotoIds).toEqual([photo.id])
  })

  test('discarding keeps every photo file as an orphan', async () => {
    const { services } = await startLibraryWithSnapshots()
    const context = await resetRecords(services)

    await discardRecovery(context)

    expect(context.store.getState().orphanPhotoIds).toHaveLength(3)
  })
})

describe('deletions', () => {
  test.each([null, 'rejectedWrite'])('leave no snapshot with the photo (fault=%s)', async fault => {
    const { context, services, photos } = await startLibraryWithSnapshots()
    services.disk.fault = fault

    await deletePhoto(context, photos[0].id)
    await waitForTransactions(context)

    expect(readAllSnapshots(services)).not.toContain(photos[0].id)
  })

  test('reach a snapshot that was set aside', async () => {
    const { context: original, services, cat, otherCat } = await startLibraryWithSnapshots()
    const archive = await createArchive(original)
    const context = await resetRecords(services)
    await restoreArchive(context, archive)
    await deleteCat(context, cat.id)

    await recoverRecords(context)

    expect(getStateRecords(context)).toMatchObject({ cats: [otherCat], logs: [], books: [] })
  })

  test('of a cat reach the rooms and books that only a set-aside snapshot has', async () => {
    const { context: original, services, otherCat, otherPhoto } = await startFullLibrary()
    const archive = await createArchive(original)
    const room = createRoom({ catId: otherCat.id })
    await commitChanges(original, { rooms: [room], books: [createBook([otherPhoto])] })
    await refreshSnapshot(original)
    const context = await resetRecords(services)
    await restoreArchive(context, archive)
    await deleteCat(context, otherCat.id)

    await recoverRecords(context)

    const { rooms, books } = getStateRecords(context)
    expect([...rooms, ...books].filter(({ catId }) => catId === otherCat.id)).toEqual([])
  })

  test('of a photo that are unfinished when the cats are lost keep the snapshot', async () => {
    const { services, cat, photos, otherCat } = await startLibraryWithSnapshots()
    const targets = { catIds: [], photoIds: [photos[0].id], roomIds: [], logIds: [], bookIds: [] }
    services.records.values.clear()
    await writeRecords(services.records, { pendingDeletions: [{ id: createId(), ...targets }] })
    const context = await restartStore(services)

    await recoverRecords(context)

    expect(getStateRecords(context).cats).toEqual([cat, otherCat])
  })

  test('of the last cat leave nothing to recover', async () => {
    const { context, services, cat, otherCat } = await startLibraryWithSnapshots()

    await deleteCat(context, cat.id)
    await deleteCat(context, otherCat.id)
    await waitForTransactions(context)

    expect((await restartStore(services)).store.getState().hasRecoverySnapshot).toBe(false)
  })

  test('that stop at any write leave the snapshots matching the library', async () => {
    let wasStopped = true
    for (let writeNumber = 1; wasStopped; writeNumber++) {
      const { context, services, otherCat } = await startLibraryWithSnapshots()
      services.disk.stopAtWrite(writeNumber)
      await deleteCat(context, otherCat.id).catch(ignoreError)
      await waitForTransactions(context)
      wasStopped = services.disk.isStopped

      const { cats } = getStateRecords(await restartStore(services))

      expect(readAllSnapshots(services).includes(otherCat.id)).toBe(cats.length === 2)
    }
  })
})

describe('orphans', () => {
  async function assignAllOrphans(services, catId) {
    const context = await restartStore(services)
    const { photos } = await loadOrphanPhotos(context, createTaskOptions())
    await assignOrphanPhotos(context, photos, catId)
    return getStateRecords(context).photos
  }

  test('a photo whose cat is gone moves to the chosen cat with its date', async () => {
    const { services, cat, photos, otherCat, otherPhoto } = await startFullLibrary()
    services.records.values.delete(`cat:${otherCat.id}`)

    expect(await assignAllOrphans(services, cat.id)).toEqual([
      { ...otherPhoto, catId: cat.id },
      ...photos,
    ])
  })

  test('a file without a record gets one with its size, hash and modification date', async () => {
    const { services, otherCat, otherPhoto } = await startFullLibrary()
    services.records.values.delete(`photo:${otherPhoto.id}`)
    const timestamp = expect.stringMatching(/^2025-03-10T12:00/)

    expect(await assignAllOrphans(services, otherCat.id)).toContainEqual({
      ...otherPhoto,
      takenAt: timestamp,
      createdAt: timestamp,
    })
  })
})
