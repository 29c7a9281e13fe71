import { act, screen, waitFor } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { MAX_DETECTION_SIZE } from '@/domain/eye-detection/detect-eyes'

import { createSolidFrame } from '../../../dev/camera.fake'
import { createFakeServices } from '../../../dev/services.fake'
import { adjustSlider, flushAsyncWork, pressControl } from '../../../testing/app'
import { openCamera } from '../../../testing/camera'
import { createKittenFrame } from '../../../testing/kitten-photos'
import { readStoredRecords } from '../../../testing/library'

let services

beforeEach(() => {
  services = createFakeServices()
})

const readPhotos = async () => (await readStoredRecords(services)).photos

async function pinchViewfinder(scale) {
  await flushAsyncWork()
  await act(async () =>
    fireGestureHandler(getByGestureTestId('camera-pinch'), [{ scale: 1 }, { scale: 1 }, { scale }])
  )
}

async function switchCamera() {
  await pressControl('Switch camera')
  await screen.findByTestId('camera-preview')
}

describe('zoom', () => {
  beforeEach(() => openCamera(services, []))

  test('follows a pinch', async () => {
    await pinchViewfinder(2)

    expect(services.camera.zoom).toBeCloseTo(0.15)
  })

  test.each([
    [0.5, 0],
    [1000, 1],
  ])('stops after a pinch by %d at %d', async (scale, expectedZoom) => {
    await pinchViewfinder(scale)

    expect(services.camera.zoom).toBe(expectedZoom)
  })

  test('follows a screen reader', async () => {
    await adjustSlider('Zoom', 'increment')

    expect(services.camera.zoom).toBeGreaterThan(0)
  })

  test('starts from the zoom of the overlay photo', async () => {
    await pinchViewfinder(4)
    await pressControl('Take photo')
    await pressControl('Camera')

    expect(await screen.findByText('Zoom as last time')).toBeOnTheScreen()
    expect(services.camera.zoom).toBeCloseTo(0.3)
  })

  test('is reset by its button', async () => {
    await pinchViewfinder(2)

    await pressControl('Zoomed in, zoom out')

    expect(services.camera.zoom).toBe(0)
  })

  test('of the back camera does not apply to the front camera', async () => {
    await pinchViewfinder(2)

    await switchCamera()

    expect(services.camera.zoom).toBe(0)
  })

  test('of the front camera is not stored', async () => {
    await switchCamera()
    await pinchViewfinder(2)
    await pressControl('Take photo')
    await screen.findByText('Photo saved')

    expect(await readPhotos()).toMatchObject([{ cameraZoom: 0 }])
  })
})

describe('torch', () => {
  beforeEach(async () => {
    await openCamera(services)
    await pressControl('Turn on the flashlight')
  })

  test('turns on', () => {
    expect(services.camera.isTorchOn).toBe(true)
  })

  test('turns off', async () => {
    await pressControl('Turn off the flashlight')

    expect(services.camera.isTorchOn).toBe(false)
  })

  test('is not offered for the front camera', async () => {
    await switchCamera()

    expect(screen.queryByRole('button', { name: /flashlight/ })).toBeNull()
  })
})

describe('Look here', () => {
  beforeEach(() => openCamera(services))

  test('plays another sound on each of four presses', async () => {
    for (let pressCount = 0; pressCount < 4; pressCount++) await pressControl('Look here')

    expect(new Set(services.sounds.playedSounds).size).toBe(4)
  })

  test('reports a sound that cannot be played', async () => {
    services.sounds.mode = 'fail'

    await pressControl('Look here')

    expect(await screen.findByText('The sound couldn’t be played')).toBeOnTheScreen()
  })
})

describe('Retake', () => {
  let firstPhoto

  beforeEach(async () => {
    await openCamera(services, ['2025-03-05'])
    await pressControl('Take photo')
    await screen.findByText('Photo saved')
    firstPhoto = (await readPhotos()).find(photo => photo.takenAt.startsWith('2025-03-10'))
    await pressControl('Retake')
  })

  const readDeletedIds = async () =>
    (await readPhotos()).filter(photo => photo.deletedAt !== null).map(photo => photo.id)

  test('overlays the photo before the retaken one', () => {
    expect(screen.getByText('Line Miso up with the photo from Day 5')).toBeOnTheScreen()
  })

  test('moves the first photo to Recently deleted once its replacement is saved', async () => {
    await pressControl('Take photo')
    await screen.findByText('The first one is in Recently deleted.')

    expect(await readDeletedIds()).toEqual([firstPhoto.id])
    expect(await readPhotos()).toHaveLength(3)
  })

  test('keeps the first photo when the camera is closed', async () => {
    await pressControl('Close')

    expect(await readDeletedIds()).toEqual([])
  })

  test('keeps the first photo when its replacement cannot be saved', async () => {
    services.disk.fault = 'truncatedJpeg'
    await pressControl('Take photo')
    await screen.findByText('Not enough storage')

    expect(await readDeletedIds()).toEqual([])
  })
})

test('removes the toast of the previous photo when the camera opens', async () => {
  await openCamera(services)
  await pressControl('Take photo')
  await screen.findByText('Photo saved')

  await pressControl('Camera')

  expect(screen.queryByText('Photo saved')).toBeNull()
})

test('corrects the alignment of a capture', async () => {
  services.camera.createFrame = () => createKittenFrame({ rotationDegrees: 4 })
  await openCamera(services, [])

  await pressControl('Take photo')

  await waitFor(async () =>
    expect(await readPhotos()).toMatchObject([{ alignmentStatus: 'automatic' }])
  )
})

test('tries the correction again once Rotate has turned a sideways capture', async () => {
  services.camera.createFrame = () => createSolidFrame(0, { width: 64, height: 48 })
  const resizeToFit = jest.spyOn(services.images, 'resizeToFit')
  const countDetections = () =>
    resizeToFit.mock.calls.filter(([, maxSize]) => maxSize === 2 * MAX_DETECTION_SIZE).length
  await openCamera(services, [])
  await pressControl('Take photo')

  await pressControl('Rotate')

  await waitFor(() => expect(countDetections()).toBe(2))
})
