import fc from 'fast-check'
import { strFromU8, unzipSync } from 'fflate'

import { getPhotoUri } from '@/storage/photo-files'
import { writeRecords } from '@/storage/records'
import { deleteSnapshots } from '@/storage/snapshots'

import { createFakeServices } from '../../../dev/services.fake'
import {
  createArchive,
  createArchives,
  createTaskOptions,
  ONE_PHOTO_FREE_BYTE_COUNT,
  readLibraryContents,
  restoreArchive,
  startEmptyLibrary,
  startFullLibrary,
} from '../../../testing/backup'
import {
  createBook,
  createLog,
  createRoom,
  getStateRecords,
  restartStore,
  seedCat,
  seedEntitlement,
} from '../../../testing/library'
import { planBackup } from '../backup-actions'

async function listEntryNames(services) {
  return Object.keys(unzipSync(await createArchive(await restartStore(services))))
}

test('restoring twice onto a wiped phone gives an equal library', async () => {
  const { context } = await startFullLibrary()
  const archive = await createArchive(context)
  const target = await startEmptyLibrary()

  await restoreArchive(target, archive)
  await restoreArchive(target, archive)

  expect(await readLibraryContents(await restartStore(target.services))).toEqual(
    await readLibraryContents(context)
  )
})

test('entry names give the cat and the date of each photo', async () => {
  const { services } = await startFullLibrary()

  expect(await listEntryNames(services)).toEqual([
    'manifest.json',
    'Miso/2025-03-02 Day 2.jpg',
    'Miso/2025-03-10 Day 10.jpg',
    'Zoë/2025-02-20 Before day 1.jpg',
  ])
})

test('entry names are safe and unique on Windows and macOS', async () => {
  const services = createFakeServices()
  await seedCat(services, { name: '../Miso?', photoDates: ['2025-03-01', '2025-03-01'] })
  await seedCat(services, { name: 'MISO', photoDates: ['2025-03-01'] })
  await seedCat(services, { name: 'manifest.json', photoDates: ['2025-03-01'] })

  expect(await listEntryNames(services)).toEqual([
    'manifest.json',
    'Miso/2025-03-01 Day 1.jpg',
    'Miso/2025-03-01 Day 1 (2).jpg',
    'MISO (2)/2025-03-01 Day 1.jpg',
    'manifest.json (2)/2025-03-01 Day 1.jpg',
  ])
})

test('the manifest does not hold the entitlement', async () => {
  const { services } = await startFullLibrary()
  await seedEntitlement(services)

  const entries = unzipSync(await createArchive(await restartStore(services)))

  expect(strFromU8(entries['manifest.json'])).not.toMatch(/entitlement|unlocked|transactionId/)
})

test('missing and damaged photo files are named and skipped', async () => {
  const { context, services, photos, otherPhoto } = await startFullLibrary()
  await services.files.deleteFile(getPhotoUri(services.files, photos[0].id))
  services.files.setBytes(getPhotoUri(services.files, photos[1].id), Uint8Array.of(1))

  const { skippedNames, parts } = await planBackup(context, createTaskOptions())

  expect(skippedNames).toEqual(['Miso/2025-03-02 Day 2.jpg', 'Miso/2025-03-10 Day 10.jpg'])
  expect(parts[0].photos).toEqual([otherPhoto])
})

test.each([
  ['an unreadable record', ({ otherPhoto }) => `photo:${otherPhoto.id}`],
  ['an unreadable cat', ({ otherCat }) => `cat:${otherCat.id}`],
])('a photo with %s is backed up, and restored as an orphan', async (_, getKey) => {
  const library = await startFullLibrary()
  await deleteSnapshots(library.services.files, 0)
  library.services.records.values.set(getKey(library), '{')
  const target = await startEmptyLibrary()

  await restoreArchive(target, await createArchive(await restartStore(library.services)))

  expect(target.store.getState().orphanPhotoIds).toEqual([library.otherPhoto.id])
})

test('a new backup removes the archives of earlier ones', async () => {
  const { context, services } = await startFullLibrary()

  await createArchive(context)
  await createArchive(context)

  expect(services.files.listFiles(`${services.files.cacheDirectoryUri}exports/`)).toHaveLength(1)
})

test('parts restore in any order', async () => {
  const { context, services } = await startFullLibrary()
  services.disk.freeByteCount = ONE_PHOTO_FREE_BYTE_COUNT
  const [first, second, third] = await createArchives(context)
  const target = await startEmptyLibrary()

  for (const archive of [third, first, second]) await restoreArchive(target, archive)

  expect(await readLibraryContents(target)).toEqual(await readLibraryContents(context))
})

test('one part restores by itself, and its book keeps the photos still to come', async () => {
  const { context, services, photos, book } = await startFullLibrary()
  services.disk.freeByteCount = ONE_PHOTO_FREE_BYTE_COUNT
  const target = await startEmptyLibrary()

  await restoreArchive(target, (await createArchives(context))[1])

  expect(getStateRecords(target)).toMatchObject({ photos: [photos[1]], books: [book] })
})

test('any library survives backup and restore', async () => {
  const texts = fc
    .string({ unit: 'binary', minLength: 1, maxLength: 30 })
    .filter(text => text.trim())
  const dates = fc.constantFrom('1975-06-01', '2025-03-01', '2025-03-02')
  const catSeeds = fc.record({
    name: fc.oneof(texts, fc.constantFrom('Miso', 'miso', 'CON', '..', '__MACOSX', 'a\\b')),
    startDate: fc.option(dates),
    photoDates: fc.array(dates, { maxLength: 3 }),
    notes: fc.array(texts, { maxLength: 2 }),
  })
  await fc.assert(
    fc.asyncProperty(fc.array(catSeeds, { maxLength: 3 }), async seeds => {
      const services = createFakeServices()
      for (const { notes, ...fields } of seeds) {
        const { cat, photos } = await seedCat(services, fields)
        const room = createRoom({ catId: cat.id })
        await writeRecords(services.records, {
          rooms: [room],
          logs: notes.map(note => createLog({ roomId: room.id, note })),
          books: [createBook(photos, { catId: cat.id, title: cat.name })],
        })
      }
      const source = await restartStore(services)
      const target = await startEmptyLibrary()

      await restoreArchive(target, await createArchive(source))

      expect(await readLibraryContents(target)).toEqual(await readLibraryContents(source))
    }),
    { numRuns: 25 }
  )
})
