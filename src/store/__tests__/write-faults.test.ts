import { getPhotoUri } from '@/storage/photo-files'

import { createSolidFrame } from '../../../dev/camera.fake'
import { createFakeServices } from '../../../dev/services.fake'
import {
  createArchive,
  createTaskOptions,
  restoreArchive,
  startFullLibrary,
} from '../../../testing/backup'
import {
  createBook,
  getStateRecords,
  restartStore,
  waitForTransactions,
} from '../../../testing/library'
import { deleteBook, saveBook } from '../book-actions'
import { addCat, deleteCat, updateCat } from '../cat-actions'
import { deletePhotos } from '../deleted-photo-actions'
import { importPhotos } from '../import-actions'
import { addRoamLog, deleteRoamLog, updateRoamLog } from '../log-actions'
import { addCapturedPhoto, rotatePhoto, updatePhoto } from '../photo-actions'
import { purchaseUnlock } from '../purchase-actions'
import { addRoom, deleteRoom, updateRoom } from '../room-actions'
import { updateSettings } from '../settings-actions'
import { refreshSnapshot } from '../snapshot-actions'

const TIMESTAMP = '2025-03-09T08:00:00.000Z'
const ALIGNMENT = {
  eyePoints: [
    { x: 0.3, y: 0.4 },
    { x: 0.6, y: 0.4 },
  ],
  isScaleMatched: true,
}
const LOG_INPUT = { loggedAt: TIMESTAMP, note: 'On the sofa' }

function createCacheImage({ files }, colorIndex) {
  const { bytes, width, height } = createSolidFrame(colorIndex)
  const uri = `${files.cacheDirectoryUri}source-${colorIndex}.jpg`
  files.setBytes(uri, bytes)
  return { uri, width, height }
}

/** Each operation changes the library as a whole, or not at all. */
const ATOMIC_OPERATIONS = {
  capture: ({ context, cat }) =>
    addCapturedPhoto(context, cat.id, createCacheImage(context.services, 1)),
  'add a cat': ({ context }) => addCat(context, { name: 'Mochi', startDate: null }),
  'edit a cat': ({ context, cat }) =>
    updateCat(context, cat.id, { name: 'Mochi', startDate: null }),
  'delete a cat': ({ context, cat }) => deleteCat(context, cat.id),
  'edit a date': ({ context, photos }) =>
    updatePhoto(context, photos[0], () => ({ takenAt: TIMESTAMP })),
  'rotate a photo': ({ context, photos }) => rotatePhoto(context, photos[0]),
  'align a photo': ({ context, photos }) =>
    updatePhoto(context, photos[0], () => ({ alignment: ALIGNMENT })),
  'delete a cover photo': ({ context, photos }) => deletePhotos(context, [photos[0].id]),
  'add a book': ({ context, newBook }) => saveBook(context, newBook, {}),
  'edit a book': ({ context, book }) => saveBook(context, book, { title: 'Spring' }),
  'delete a book': ({ context, book }) => deleteBook(context, book.id),
  'edit a room': ({ context, room }) => updateRoom(context, room.id, { name: 'Attic', shapes: [] }),
  'delete a room': ({ context, room }) => deleteRoom(context, room.id),
  'add a room': ({ context, cat }) => {
    context.store.setState({ entitlement: { unlocked: true } })
    return addRoom(context, cat.id, { name: 'Attic', shapes: [] })
  },
  'add a log': ({ context, room }) => addRoamLog(context, room.id, { x: 1, y: 2 }, LOG_INPUT),
  'edit a log': ({ context, logs }) => updateRoamLog(context, logs[0], LOG_INPUT),
  'delete a log': ({ context, logs }) => deleteRoamLog(context, logs[0].id),
  'change a setting': ({ context }) => updateSettings(context, { playbackSeconds: 2 }),
  purchase: ({ context }) => purchaseUnlock(context),
}

/** Each operation adds photos one by one, so any subset of its records is a valid result. */
const INCREMENTAL_OPERATIONS = {
  import: async ({ context, cat }) => {
    const sources = [1, 2].map(index => ({
      uri: createCacheImage(context.services, index).uri,
      name: `${index}.jpg`,
      takenAt: TIMESTAMP,
      sourceHash: `hash-${index}`,
    }))
    await importPhotos(context, cat.id, sources, createTaskOptions())
  },
  restore: ({ context }) => restoreArchive(context, otherArchive),
}

const FAULTS = {
  fails: (disk, writeNumber) => disk.failWrite(writeNumber),
  'stops the app': (disk, writeNumber) => disk.stopAtWrite(writeNumber),
}

let fixture
let otherArchive

beforeAll(async () => {
  fixture = await startFullLibrary()
  fixture.newBook = createBook(fixture.photos)
  await refreshSnapshot(fixture.context)
  otherArchive = await createArchive((await startFullLibrary()).context)
})

/** Returns a device with the fixture's records and files, which generates the same ids each time. */
async function copyFixture() {
  const services = createFakeServices()
  const source = fixture.services
  for (const [key, value] of source.records.values) services.records.values.set(key, value)
  for (const path of source.files.listFiles(source.files.documentDirectoryUri)) {
    const uri = source.files.documentDirectoryUri + path
    services.files.setBytes(uri, source.files.getBytes(uri))
  }
  let idCount = 0
  services.device.createUuid = () =>
    `ffffffff-0000-4000-8000-${String(++idCount).padStart(12, '0')}`
  return { ...fixture, services, context: await restartStore(services) }
}

/** Restarts the app, checks that each photo record has its intact file, and returns the state. */
async function readStateAfterRestart(services) {
  const context = await restartStore(services)
  const { settings, entitlement, unreadableKeys } = context.store.getState()
  const records = getStateRecords(context)
  for (const photo of records.photos) {
    expect(await services.files.getHash(getPhotoUri(services.files, photo.id))).toBe(
      photo.contentHash
    )
  }
  expect(unreadableKeys).toEqual([])
  return { ...records, settings, entitlement }
}

async function runOperation(operation, scheduleFault = () => undefined) {
  const device = await copyFixture()
  const { disk } = device.services
  const initialWriteCount = disk.writeCount
  scheduleFault(disk)
  const isResolved = await operation(device).then(
    () => true,
    () => false
  )
  await waitForTransactions(device.context)
  const writeCount = disk.writeCount - initialWriteCount
  return { isResolved, writeCount, state: await readStateAfterRestart(device.services) }
}

/** Runs `operation` once for each of its writes, with the fault at that write. */
async function runWithEachFault(operation, scheduleFault) {
  const { state: oldState } = await runOperation(async () => undefined)
  const { state: newState, writeCount } = await runOperation(operation)
  expect(newState).not.toEqual(oldState)
  const results = []
  for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) {
    results.push(await runOperation(operation, disk => scheduleFault(disk, writeNumber)))
  }
  return { oldState, newState, results }
}

function listAllRecords({ cats, photos, rooms, logs, books }) {
  return [...cats, ...photos, ...rooms, ...logs, ...books]
}

describe.each(Object.entries(FAULTS))('when each write in turn %s', (_, scheduleFault) => {
  test.each(Object.entries(ATOMIC_OPERATIONS))(
    '%s leaves the new state if it resolved, and the old state otherwise',
    async (_, operation) => {
      const { oldState, newState, results } = await runWithEachFault(operation, scheduleFault)

      for (const { isResolved, state } of results) {
        expect(state).toEqual(isResolved ? newState : oldState)
      }
    }
  )

  test.each(Object.entries(INCREMENTAL_OPERATIONS))(
    '%s keeps every old record, and adds only whole new ones',
    async (_, operation) => {
      const { oldState, newState, results } = await runWithEachFault(operation, scheduleFault)

      for (const { state } of results) {
        expect(listAllRecords(state)).toEqual(expect.arrayContaining(listAllRecords(oldState)))
        expect(listAllRecords(newState)).toEqual(expect.arrayContaining(listAllRecords(state)))
      }
    }
  )
})
