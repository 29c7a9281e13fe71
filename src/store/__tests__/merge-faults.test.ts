import { getCats } from '@/domain/library'
import { getPhotoUri } from '@/storage/photo-files'
import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import {
  createArchive,
  readLibraryContents,
  restoreArchive,
  startFullLibrary,
} from '../../../testing/backup'
import { createRoom, restartStore, seedCat, seedPhoto } from '../../../testing/library'
import {
  FAULTS,
  readStateAfterRestart,
  runWithEachFault,
  startWithFault,
} from '../../../testing/write-faults'

let source
let archive
let phone

/** The phone has its own Miso, with a room, a photo of its own and one that the backup has too. */
beforeAll(async () => {
  source = await startFullLibrary()
  archive = await createArchive(source.context)
  const services = createFakeServices()
  const { cat } = await seedCat(services, { photoDates: ['2025-03-08'] })
  const bytes = source.services.files.getBytes(
    getPhotoUri(source.services.files, source.photos[0].id)
  )
  await seedPhoto(services, { catId: cat.id }, { bytes, width: 64, height: 64 })
  await writeRecords(services.records, { rooms: [createRoom({ catId: cat.id })] })
  await restartStore(services)
  phone = { services }
})

function restoreAndJoin({ context }) {
  const cats = getCats(context.store.getState().library)
  const pairs = cats.length === 1 ? [{ storedCat: cats[0], incomingCat: source.cat }] : []
  return restoreArchive(context, archive, undefined, pairs)
}

function listVisiblePictures({ cats, photos }) {
  return photos
    .filter(photo => cats.some(cat => cat.id === photo.catId))
    .map(photo => photo.contentHash)
}

describe.each(Object.entries(FAULTS))('when each write in turn %s', (_, scheduleFault) => {
  describe('during a restore that joins two cats', () => {
    let runs

    beforeAll(async () => {
      runs = await runWithEachFault(phone, restoreAndJoin, scheduleFault)
    })

    test('every picture of the phone stays in a timeline', () => {
      for (const { state } of runs.results) {
        expect(listVisiblePictures(state)).toEqual(
          expect.arrayContaining(listVisiblePictures(runs.oldState))
        )
      }
    })

    test('a second restore completes the join', async () => {
      for (const { device } of runs.results) {
        await restoreAndJoin({ context: await restartStore(device.services) })

        const { cats, rooms } = await readStateAfterRestart(device.services)

        expect({ cats, rooms }).toEqual({ cats: runs.newState.cats, rooms: runs.newState.rooms })
      }
    })
  })

  test('during a repair, the next launch has the whole library', async () => {
    const { context, services } = await startFullLibrary()
    const expected = await readLibraryContents(context)
    services.records.values.clear()
    const initialWriteCount = services.disk.writeCount
    await restartStore(services)
    const writeCount = services.disk.writeCount - initialWriteCount

    for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) {
      services.records.values.clear()
      await startWithFault(services, scheduleFault, writeNumber)

      expect(await readLibraryContents(await restartStore(services))).toEqual(expected)
    }
  })
})
