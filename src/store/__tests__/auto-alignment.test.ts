import { waitFor } from '@testing-library/react-native'

import { CancellationError, StorageFullError } from '@/domain/errors'
import { getPhotoUri } from '@/storage/photo-files'

import { createSolidFrame } from '../../../dev/camera.fake'
import { createFakeServices } from '../../../dev/services.fake'
import { createKittenFrame } from '../../../testing/kitten-photos'
import { readStoredRecords, restartStore, seedCat, seedPhoto } from '../../../testing/library'
import { saveAlignment } from '../alignment-actions'
import {
  alignPhotos,
  setAutoAlignmentEnabled,
  startCaptureCorrection,
  startQueuedAlignment,
} from '../auto-alignment-actions'
import { deletePhotos } from '../deleted-photo-actions'
import { movePhotos } from '../photo-move-actions'

const NO_ALIGNMENT = { alignment: null, rotationDegrees: 0 }

let services
let context
let cat
let photos

async function seedKittens(fieldList, frame = createKittenFrame()) {
  services = createFakeServices()
  cat = (await seedCat(services)).cat
  photos = []
  for (const fields of fieldList) {
    photos.push(await seedPhoto(services, { catId: cat.id, ...fields }, frame))
  }
  context = await restartStore(services)
}

function alignAll(options = {}) {
  const selection = { catId: cat.id, photoIds: photos.map(photo => photo.id) }
  const signal = new AbortController().signal
  return alignPhotos(context, selection, { signal, onProgress: jest.fn(), ...options })
}

async function readPhotos() {
  await context.detectionQueue.add(async () => undefined)
  return (await readStoredRecords(services)).photos
}

async function readStatuses() {
  return (await readPhotos()).map(photo => photo.alignmentStatus)
}

/** Runs `action` when the detector asks for a photo's pixels. */
function interceptDetection(action) {
  const resizeToFit = services.images.resizeToFit.bind(services.images)
  services.images.resizeToFit = async (...args) => {
    const image = await resizeToFit(...args)
    await action()
    return image
  }
}

test('stores the detected eyes, and the rotation that makes a sideways face upright', async () => {
  const frame = createKittenFrame({ rotationDegrees: 90 })
  await seedKittens([{}], frame)

  await alignAll()

  const eyePoints = frame.eyePoints.map(({ x, y }) => ({
    x: expect.closeTo(x, 1),
    y: expect.closeTo(y, 1),
  }))
  expect(await readPhotos()).toMatchObject([{ rotationDegrees: 270, alignment: { eyePoints } }])
})

test('does not raise updatedAt', async () => {
  await seedKittens([{}])

  await alignAll()

  expect((await readPhotos())[0].updatedAt).toBe(photos[0].updatedAt)
})

test('skips a photo whose alignment the owner removed', async () => {
  await seedKittens([{ alignmentStatus: 'manual' }])

  await alignAll()

  expect(await readPhotos()).toEqual(photos)
})

test('keeps what the owner saves during the detection', async () => {
  await seedKittens([{}])
  interceptDetection(() => saveAlignment(context, photos[0], NO_ALIGNMENT))

  await alignAll()

  expect(await readPhotos()).toMatchObject([{ alignment: null, alignmentStatus: 'manual' }])
})

test('continues after a photo whose file is missing', async () => {
  await seedKittens([{}, {}])
  await services.files.deleteFile(getPhotoUri(services.files, photos[0].id))

  await alignAll()

  expect(await readStatuses()).toEqual(['unsure', 'automatic'])
})

test('aligns a photo whose missing file has been restored', async () => {
  await seedKittens([{}])
  const uri = getPhotoUri(services.files, photos[0].id)
  await services.files.move(uri, `${uri}.moved`)
  await alignAll()
  await services.files.move(`${uri}.moved`, uri)

  await alignAll()

  expect(await readStatuses()).toEqual(['automatic'])
})

test('does not repeat a detection that was unsure', async () => {
  await seedKittens([{}], createSolidFrame(1))
  await alignAll()

  await alignAll()

  expect(services.images.conversionCount).toBe(1)
})

test('follows a photo that moves to another cat during the resumed task', async () => {
  await seedKittens([{ alignmentStatus: 'queued' }])
  const otherCat = (await seedCat(services, { name: 'Tofu' })).cat
  context = await restartStore(services)
  interceptDetection(() => movePhotos(context, [photos[0].id], otherCat.id))

  startQueuedAlignment(context)

  const expectedFields = { catId: otherCat.id, alignmentStatus: 'automatic' }
  await waitFor(async () => expect(await readPhotos()).toMatchObject([expectedFields]))
})

test('does not undelete a photo that is deleted during the detection', async () => {
  await seedKittens([{}])
  interceptDetection(() => deletePhotos(context, [photos[0].id]))

  await alignAll()

  expect(await readPhotos()).toMatchObject([{ deletedAt: expect.any(String) }])
})

test.each(['full', 'truncatedJpeg'])('leaves a photo queued on disk fault %s', async fault => {
  await seedKittens([{}])
  const fillDisk = () => void (services.disk.fault = fault)

  await expect(alignAll({ onProgress: fillDisk })).rejects.toThrow(StorageFullError)

  expect(await readStatuses()).toEqual(['queued'])
})

test('stops within the photo during which it is cancelled', async () => {
  await seedKittens([{}])
  const controller = new AbortController()
  interceptDetection(() => controller.abort())

  await expect(alignAll({ signal: controller.signal })).rejects.toThrow(CancellationError)

  expect((await readPhotos())[0].alignment).toBeNull()
})

test('resumes only the queued photos at launch', async () => {
  await seedKittens([{}, { alignmentStatus: 'queued' }])

  startQueuedAlignment(context)

  await waitFor(async () => expect(await readStatuses()).toEqual(['none', 'automatic']))
})

test('finishes after the app stops at any write of a run', async () => {
  await seedKittens([{}])
  const initialWriteCount = services.disk.writeCount
  await alignAll()
  const writeCount = services.disk.writeCount - initialWriteCount

  for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) {
    await seedKittens([{}])
    services.disk.stopAtWrite(writeNumber)
    await Promise.allSettled([alignAll()])
    context = await restartStore(services)
    await alignAll()

    expect(await readStatuses()).toEqual(['automatic'])
  }
})

test('detects each photo once when a task joins the resumed one', async () => {
  await seedKittens([{ alignmentStatus: 'queued' }, { alignmentStatus: 'queued' }])

  startQueuedAlignment(context)
  await alignAll()

  expect(services.images.conversionCount).toBe(2)
})

test('stops the resumed task when it is turned off', async () => {
  await seedKittens([{ alignmentStatus: 'queued' }, { alignmentStatus: 'queued' }])
  interceptDetection(() => setAutoAlignmentEnabled(context, false))

  startQueuedAlignment(context)

  expect(await readStatuses()).toEqual(['none', 'none'])
})

test('empties the queue when it is turned off', async () => {
  await seedKittens([{ alignmentStatus: 'queued' }])

  await setAutoAlignmentEnabled(context, false)

  expect(await readStatuses()).toEqual(['none'])
})

describe('a capture', () => {
  const createTiltedFrame = () => createKittenFrame({ rotationDegrees: 4 })

  test('is corrected in its record only', async () => {
    await seedKittens([{}], createTiltedFrame())

    startCaptureCorrection(context, photos[0])

    expect(await readStatuses()).toEqual(['automatic'])
    const hash = await services.files.getHash(getPhotoUri(services.files, photos[0].id))
    expect(hash).toBe(photos[0].contentHash)
  })

  test('stays as framed when it needs a large correction', async () => {
    await seedKittens([{}], createKittenFrame({ rotationDegrees: 90 }))

    startCaptureCorrection(context, photos[0])

    expect(await readPhotos()).toEqual(photos)
  })

  test('stays as framed when automatic alignment is off', async () => {
    await seedKittens([{}], createTiltedFrame())
    await setAutoAlignmentEnabled(context, false)

    startCaptureCorrection(context, photos[0])

    expect(await readPhotos()).toEqual(photos)
  })

  test('keeps what the owner saves during the detection', async () => {
    await seedKittens([{}], createTiltedFrame())
    interceptDetection(() => saveAlignment(context, photos[0], NO_ALIGNMENT))

    startCaptureCorrection(context, photos[0])

    expect(await readStatuses()).toEqual(['manual'])
  })
})
