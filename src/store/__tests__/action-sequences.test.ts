import fc from 'fast-check'

import { listRecordKeys } from '@/domain/record-types'

import { createSolidFrame } from '../../../dev/camera.fake'
import {
  createArchive,
  readLibraryContents,
  restoreArchive,
  startEmptyLibrary,
} from '../../../testing/backup'
import {
  createBook,
  getStateRecords,
  restartStore,
  seedEntitlement,
  waitForTransactions,
} from '../../../testing/library'
import { deleteBook, saveBook } from '../book-actions'
import { addCat, deleteCat, updateCat } from '../cat-actions'
import { deletePhotos, purgeDeletedPhotos, undeletePhotos } from '../deleted-photo-actions'
import { addRoamLog, deleteRoamLog } from '../log-actions'
import { addCapturedPhoto, updatePhoto } from '../photo-actions'
import { movePhotos } from '../photo-move-actions'
import { addRoom, deleteRoom } from '../room-actions'
import { refreshSnapshot } from '../snapshot-actions'

const DAY_MS = 86_400_000

/** Makes each capture a picture of its own, which no merge treats as a duplicate. */
let frameCount = 0

/** The model is plain lists. Removing a record from it removes whatever refers to that record. */
function removeFromModel(model, id) {
  for (const [name, records] of Object.entries(model)) {
    model[name] = records.filter(record => record.id !== id)
  }
  const children = Object.values(model)
    .flat()
    .filter(record => record.catId === id || record.roomId === id)
  for (const child of children) removeFromModel(model, child.id)
}

function createDeletion(collectionName, deleteRecord) {
  return {
    collectionName,
    async apply({ context, model }, { id }) {
      await deleteRecord(context, id)
      removeFromModel(model, id)
    },
  }
}

/** `apply` gets one record of `collectionName`, and a number to vary its input with. */
const ACTIONS = {
  addCat: {
    async apply({ context, model }, _, value) {
      const { id } = await addCat(context, { name: `Cat ${value}`, startDate: null })
      model.cats.push({ id, name: `Cat ${value}` })
    },
  },
  renameCat: {
    collectionName: 'cats',
    async apply({ context }, cat, value) {
      cat.name = `Renamed ${value}`
      await updateCat(context, cat.id, { name: cat.name, startDate: null })
    },
  },
  capturePhoto: {
    collectionName: 'cats',
    async apply({ context, model }, cat) {
      const { files, clock } = context.services
      const { bytes, ...size } = createSolidFrame(++frameCount, {
        width: 8 + (frameCount % 50),
        height: 8 + (frameCount % 50),
      })
      const frame = { ...size, uri: files.writeCacheFile('capture', 'jpg', bytes) }
      const { id } = await addCapturedPhoto(context, cat.id, frame)
      model.photos.push({ id, catId: cat.id, takenAt: clock.getCurrentTime().toISOString() })
    },
  },
  changeDate: {
    collectionName: 'photos',
    async apply({ context }, photo, value) {
      photo.takenAt = new Date(value * DAY_MS).toISOString()
      await updatePhoto(context, photo, () => ({ takenAt: photo.takenAt }))
    },
  },
  addBook: {
    collectionName: 'photos',
    async apply({ context, model }, { catId }) {
      const book = createBook(model.photos.filter(photo => photo.catId === catId))
      await saveBook(context, book, {})
      model.books.push({ id: book.id, catId, photoIds: book.photoIds })
    },
  },
  addRoom: {
    collectionName: 'cats',
    async apply({ context, model }, cat) {
      const { id } = await addRoom(context, cat.id, { name: 'Home', shapes: [] })
      model.rooms.push({ id, catId: cat.id })
    },
  },
  addLog: {
    collectionName: 'rooms',
    async apply({ context, model }, room, value) {
      const loggedAt = new Date(value * DAY_MS).toISOString()
      await addRoamLog(context, room.id, { x: value, y: 0 }, { loggedAt, note: '' })
      const knownIds = model.logs.map(log => log.id)
      const { id } = getStateRecords(context).logs.find(log => !knownIds.includes(log.id))
      model.logs.push({ id, roomId: room.id, x: value })
    },
  },
  deleteAndPutBack: {
    collectionName: 'photos',
    async apply(system, { id }) {
      await deletePhotos(system.context, [id])
      system.context = await restartStore(system.context.services)
      await undeletePhotos(system.context, [id])
    },
  },
  movePhoto: {
    collectionName: 'photos',
    async apply({ context, model }, photo, value) {
      photo.catId = model.cats[value % model.cats.length].id
      await movePhotos(context, [photo.id], photo.catId)
      for (const book of model.books.filter(({ catId }) => catId !== photo.catId)) {
        book.photoIds = book.photoIds.filter(id => id !== photo.id)
      }
    },
  },
  deleteCat: createDeletion('cats', deleteCat),
  deletePhoto: createDeletion('photos', async (context, id) => {
    await deletePhotos(context, [id])
    await purgeDeletedPhotos(context, [id])
  }),
  deleteBook: createDeletion('books', deleteBook),
  deleteRoom: createDeletion('rooms', deleteRoom),
  deleteLog: createDeletion('logs', deleteRoamLog),
  moveClock: {
    apply: ({ context }, _, value) => context.services.clock.advanceTime((value - 50) * DAY_MS),
  },
  purgeCache: { apply: ({ context }) => context.services.files.purgeCache() },
  restart: {
    async apply(system) {
      system.context = await restartStore(system.context.services)
    },
  },
  resetStorage: {
    async apply(system) {
      const { services } = system.context
      await refreshSnapshot(system.context)
      services.records.values.clear()
      await seedEntitlement(services)
      system.context = await restartStore(services)
    },
  },
  resetStorageWhileRunning: {
    async apply(system, _, value) {
      system.context.services.records.values.clear()
      await ACTIONS.addCat.apply(system, null, value)
      system.context = await restartStore(system.context.services)
    },
  },
  damageRecord: {
    collectionName: 'cats',
    async apply(system, _, value) {
      const { services } = system.context
      await refreshSnapshot(system.context)
      const keys = listRecordKeys(getStateRecords(system.context))
      services.records.values.set(keys[value % keys.length], '{')
      system.context = await restartStore(services)
    },
  },
  renameOnOtherPhone: {
    collectionName: 'cats',
    async apply({ context, model }, cat, value) {
      const otherPhone = await startUnlockedLibrary()
      await restoreArchive(otherPhone, await createArchive(context))
      await ACTIONS.renameCat.apply({ context: otherPhone, model }, cat, value)
      await restoreArchive(context, await createArchive(otherPhone))
    },
  },
  moveToNewPhone: {
    collectionName: 'cats',
    async apply(system) {
      const archive = await createArchive(system.context)
      system.context = await startUnlockedLibrary()
      await restoreArchive(system.context, archive)
    },
  },
}

const actionName = fc.oneof(
  fc.constantFrom(...Object.keys(ACTIONS)),
  fc.constantFrom('addCat', 'capturePhoto', 'addRoom', 'addLog', 'addBook', 'restart')
)
const sequence = fc.array(fc.tuple(actionName, fc.nat(99)), { minLength: 20, maxLength: 50 })

async function startUnlockedLibrary() {
  const { services } = await startEmptyLibrary()
  await seedEntitlement(services)
  return restartStore(services)
}

function sortById(records) {
  return [...records].sort((first, second) => first.id.localeCompare(second.id))
}

async function expectModelState({ context, model }) {
  const { hashesByName, ...records } = await readLibraryContents(context)
  const expectedRecords = Object.entries(model).map(([name, list]) => [name, sortById(list)])
  expect(records).toMatchObject(Object.fromEntries(expectedRecords))
  expect(hashesByName).toEqual(
    Object.fromEntries(records.photos.map(photo => [`${photo.id}.jpg`, photo.contentHash]))
  )
}

test('the library matches a simple model after every step of a random sequence', async () => {
  await fc.assert(
    fc.asyncProperty(sequence, async steps => {
      const model = { cats: [], photos: [], rooms: [], logs: [], books: [] }
      const system = { model, context: await startUnlockedLibrary() }
      for (const [name, value] of steps) {
        const { collectionName, apply } = ACTIONS[name]
        const candidates = model[collectionName] ?? [null]
        if (candidates.length === 0) continue

        await apply(system, candidates[value % candidates.length], value)
        await waitForTransactions(system.context)

        await expectModelState(system)
      }
    }),
    { numRuns: 40 }
  )
})
