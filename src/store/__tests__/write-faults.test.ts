import { RECORD_TYPES } from '@/domain/record-types'
import { getPhotoUri } from '@/storage/photo-files'

import { createSolidFrame } from '../../../dev/camera.fake'
import {
  createArchive,
  createTaskOptions,
  restoreArchive,
  startFullLibrary,
} from '../../../testing/backup'
import { createEntry } from '../../../testing/entries'
import { createBook, createId, seedPhoto, restartStore } from '../../../testing/library'
import { FAULTS, runWithEachFault } from '../../../testing/write-faults'
import { dismissAlignmentPrompt, saveAlignment } from '../alignment-actions'
import { alignPhotos, dequeuePhotos, setAutoAlignmentEnabled } from '../auto-alignment-actions'
import { deleteBook, saveBook } from '../book-actions'
import { saveCapture } from '../capture-actions'
import { addCat, deleteCat, updateCat } from '../cat-actions'
import {
  deletePhotos,
  purgeDeletedPhotos,
  purgeOverduePhotos,
  undeletePhotos,
} from '../deleted-photo-actions'
import { addEntry, deleteEntry, undeleteEntry, updateEntry } from '../entry-actions'
import { importPhotos } from '../import-actions'
import { addRoamLog, deleteRoamLog, repeatRoamLog, updateRoamLog } from '../log-actions'
import { assignOrphanPhotos, deleteOrphanFiles, loadOrphanPhotos } from '../orphan-actions'
import { addCapturedPhoto, changePhotoDate, rotatePhoto } from '../photo-actions'
import { changePhotoCaption, cropPhoto, toggleFavorite } from '../photo-edit-actions'
import { movePhotos } from '../photo-move-actions'
import { purchaseUnlock, restorePurchases } from '../purchase-actions'
import { markReminderOffered } from '../reminder-actions'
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
const FRAMING = { crop: { center: { x: 0.5, y: 0.5 }, zoom: 2 }, rotationDegrees: 90 }
const NOTE_CONTENT = { kind: 'note', occurredAt: TIMESTAMP, note: 'Slept in the sink' }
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
  'mark a reminder as offered': ({ context, cat }) => markReminderOffered(context, cat.id),
  'delete a cat': ({ context, cat }) => deleteCat(context, cat.id),
  'edit a date': ({ context, photos }) => changePhotoDate(context, photos[0], '2025-03-09'),
  'edit a caption': ({ context, photos }) => changePhotoCaption(context, photos[0], 'First nap'),
  'toggle a favorite': ({ context, photos }) => toggleFavorite(context, photos[0]),
  'crop a photo': ({ context, photos }) => cropPhoto(context, photos[0], FRAMING),
  'rotate a photo': ({ context, photos }) => rotatePhoto(context, photos[0]),
  'align a photo': ({ context, photos }) =>
    saveAlignment(context, photos[0], { alignment: ALIGNMENT, rotationDegrees: 90 }),
  'turn automatic alignment off': ({ context }) => setAutoAlignmentEnabled(context, false),
  'dismiss the alignment prompt': ({ context, cat, photos }) =>
    dismissAlignmentPrompt(context, cat.id, photos),
  'delete a cover photo': ({ context, photos }) => deletePhotos(context, [photos[0].id]),
  'put a photo back': ({ context, deletedPhoto }) => undeletePhotos(context, [deletedPhoto.id]),
  'purge a photo': ({ context, deletedPhoto }) => purgeDeletedPhotos(context, [deletedPhoto.id]),
  'find a photo overdue': ({ context }) => purgeOverduePhotos(context),
  'move a photo': ({ context, cat, otherPhoto }) => movePhotos(context, [otherPhoto.id], cat.id),
  'sort a photo without a record': async ({ context, cat }) => {
    const { photos } = await loadOrphanPhotos(context, createTaskOptions())
    await assignOrphanPhotos(context, photos, cat.id)
  },
  'add an entry': ({ context, cat }) => addEntry(context, cat.id, NOTE_CONTENT),
  'edit an entry': ({ context, entry }) =>
    updateEntry(context, entry, { ...NOTE_CONTENT, note: 'Woke up' }),
  'delete an entry': ({ context, entry }) => deleteEntry(context, entry.id),
  'undelete an entry': ({ context, deletedEntry }) => undeleteEntry(context, deletedEntry),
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
  'repeat a log': ({ context, logs }) => repeatRoamLog(context, logs[0]),
  'edit a log': ({ context, logs }) => updateRoamLog(context, logs[0], LOG_INPUT),
  'delete a log': ({ context, logs }) => deleteRoamLog(context, logs[0].id),
  'change a setting': ({ context }) => updateSettings(context, { playbackSeconds: 2 }),
  'restore purchases': ({ context }) => {
    context.services.billing.addOwnedPurchase()
    return restorePurchases(context)
  },
  purchase: ({ context }) => purchaseUnlock(context),
}

/** Atomic operations on one more photo, which is stored with the fields that the first function returns. */
const SEEDED_OPERATIONS = {
  'align a queued photo': [
    () => ({ alignmentStatus: 'queued' }),
    ({ context, cat, photo }) =>
      alignPhotos(context, { catId: cat.id, photoIds: [photo.id] }, createTaskOptions()),
  ],
  'dequeue a photo': [
    () => ({ alignmentStatus: 'queued' }),
    ({ context, cat, photo }) => dequeuePhotos(context, { catId: cat.id, photoIds: [photo.id] }),
  ],
  'move a photo onto its duplicate': [
    ({ otherPhoto }) => ({ sourceHash: otherPhoto.contentHash }),
    ({ context, otherCat, photo }) => movePhotos(context, [photo.id], otherCat.id),
  ],
  'delete an unsorted photo': [
    () => ({ catId: createId() }),
    ({ context, photo }) => deleteOrphanFiles(context, [photo.id]),
  ],
  'purge a photo on its third overdue day': [
    () => ({ deletedAt: '2025-01-05T08:00:00.000Z', overdueDates: ['2025-03-08', '2025-03-09'] }),
    ({ context }) => purgeOverduePhotos(context),
  ],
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

let fixture
let otherArchive

beforeAll(async () => {
  fixture = await startFullLibrary()
  fixture.entry = await addEntry(fixture.context, fixture.cat.id, NOTE_CONTENT)
  fixture.deletedEntry = createEntry({ catId: fixture.cat.id })
  fixture.newBook = createBook(fixture.photos)
  const { services, cat } = fixture
  fixture.deletedPhoto = await seedPhoto(services, {
    catId: cat.id,
    deletedAt: '2025-01-05T08:00:00.000Z',
  })
  services.files.setBytes(getPhotoUri(services.files, createId()), createSolidFrame(3).bytes)
  await refreshSnapshot(await restartStore(services))
  otherArchive = await createArchive((await startFullLibrary()).context)
})

function listAllRecords(state) {
  return RECORD_TYPES.flatMap(type => state[type])
}

function countLivePhotos({ photos }) {
  return photos.filter(photo => photo.deletedAt === null).length
}

describe.each(Object.entries(FAULTS))('when each write in turn %s', (_, scheduleFault) => {
  test.each(Object.entries(ATOMIC_OPERATIONS))(
    '%s leaves the new state if it resolved, and the old state otherwise',
    async (_, operation) => {
      const { oldState, newState, results } = await runWithEachFault(
        fixture,
        operation,
        scheduleFault
      )

      for (const { isResolved, state } of results) {
        expect(state).toEqual(isResolved ? newState : oldState)
      }
    }
  )

  test.each(Object.entries(SEEDED_OPERATIONS))(
    '%s leaves the new state if it resolved, and the old state otherwise',
    async (_, [getPhotoFields, operation]) => {
      const library = await startFullLibrary()
      const photo = await seedPhoto(library.services, {
        catId: library.cat.id,
        ...getPhotoFields(library),
      })

      const { oldState, newState, results } = await runWithEachFault(
        { ...library, photo },
        operation,
        scheduleFault
      )

      for (const { isResolved, state } of results) {
        expect(state).toEqual(isResolved ? newState : oldState)
      }
    }
  )

  test.each(Object.entries(INCREMENTAL_OPERATIONS))(
    '%s keeps every old record, and adds only whole new ones',
    async (_, operation) => {
      const { oldState, newState, results } = await runWithEachFault(
        fixture,
        operation,
        scheduleFault
      )

      for (const { state } of results) {
        expect(listAllRecords(state)).toEqual(expect.arrayContaining(listAllRecords(oldState)))
        expect(listAllRecords(newState)).toEqual(expect.arrayContaining(listAllRecords(state)))
      }
    }
  )

  test('a retake never leaves the timeline without one of the two photos', async () => {
    const retake = ({ context, cat, photos }) =>
      saveCapture(context, createCacheImage(context.services, 1), {
        catId: cat.id,
        cameraZoom: 0,
        retakenPhotoId: photos[0].id,
      })

    const { oldState, results } = await runWithEachFault(fixture, retake, scheduleFault)

    for (const { state } of results) {
      expect(countLivePhotos(state)).toBeGreaterThanOrEqual(countLivePhotos(oldState))
    }
  })
})
