import { createLogAnchor } from '@/domain/log-anchors'
import { preferencesSchema } from '@/domain/schemas'
import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import { createArchive, restoreArchive, startEmptyLibrary } from '../../../testing/backup'
import { createEntry } from '../../../testing/entries'
import {
  createBook,
  createId,
  createLog,
  createRoom,
  getStateRecords,
  restartStore,
  seedCat,
  seedPhoto,
} from '../../../testing/library'
import { createShape } from '../../../testing/shapes'
import { updateSettings } from '../settings-actions'
import { refreshSnapshot } from '../snapshot-actions'

const EYE_POINTS = [
  { x: 0.3, y: 0.4 },
  { x: 0.6, y: 0.4 },
]
const PREFERENCES = {
  overlayOpacity: 0.2,
  playbackSeconds: 2,
  isPlaybackLooping: true,
  videoStyle: 'fullFrame',
  videoShape: 'square',
  videoSeconds: 30,
  videoPhotoFilter: 'weekly',
  isScaleMatched: false,
  timelineLayout: 'grid',
  weightSystem: 'imperial',
  isAutoAlignmentEnabled: false,
  isGalleryCopyEnabled: true,
}

/** Stores records whose optional fields differ from their defaults, and returns them. */
async function seedFilledRecords(services) {
  const { cat } = await seedCat(services, {
    startDateType: 'adoption',
    birthDate: '2025-01-02',
    reminder: { frequency: 'weekly', hour: 18, minute: 30, weekday: 2, dayOfMonth: 5 },
    mergedCatIds: [createId()],
  })
  const catId = cat.id
  const photo = await seedPhoto(services, {
    catId,
    sourceHash: 'source',
    cameraZoom: 0.25,
    rotationDegrees: 90,
    alignment: { eyePoints: EYE_POINTS, isScaleMatched: false, previousRotationDegrees: 180 },
    suggestedEyePoints: EYE_POINTS,
    crop: { center: { x: 0.4, y: 0.6 }, zoom: 2 },
    caption: 'First nap',
    isFavorite: true,
  })
  const shape = createShape({ stampType: 'catTree', label: 'Tower' })
  const room = createRoom({ catId, shapes: [shape], removedShapes: [createShape()] })
  const bookFields = { theme: 'mint', dedication: 'For Gran', hasClosingPage: true }
  const otherRecords = {
    entries: [
      createEntry({ catId }),
      createEntry({ catId, kind: 'weight', inputUnit: 'lbOz', note: 'At the vet' }),
      createEntry({ catId, kind: 'milestone', milestoneType: 'custom', title: 'First snow' }),
    ],
    rooms: [room],
    logs: [createLog({ roomId: room.id, anchor: createLogAnchor(shape, { x: 150, y: 150 }) })],
    books: [createBook([photo], bookFields)],
  }
  await writeRecords(services.records, otherRecords)
  return { cats: [cat], photos: [photo], ...otherRecords }
}

async function restoreOnNewPhone(source) {
  const target = await startEmptyLibrary()
  await restoreArchive(target, await createArchive(source))
  return restartStore(target.services)
}

async function repairAfterReset(source) {
  await refreshSnapshot(source)
  source.services.records.values.clear()
  await restartStore(source.services)
  return restartStore(source.services)
}

describe.each([
  ['a backup and a restore', restoreOnNewPhone],
  ['a reset and a repair', repairAfterReset],
])('%s', (_, transferLibrary) => {
  let expectedRecords
  let context

  beforeAll(async () => {
    const services = createFakeServices()
    expectedRecords = await seedFilledRecords(services)
    const source = await restartStore(services)
    await updateSettings(source, PREFERENCES)
    context = await transferLibrary(source)
  })

  test('keep every field of every record', () => {
    expect(getStateRecords(context)).toEqual(expectedRecords)
  })

  test('keep every preference', () => {
    expect(preferencesSchema.parse(context.store.getState().settings)).toEqual(PREFERENCES)
  })
})
