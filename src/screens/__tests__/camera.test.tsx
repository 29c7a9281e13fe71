import { act, fireEvent, screen } from '@testing-library/react-native'

import { createSolidFrame } from '../../../dev/camera.fake'
import { DISK_FAULTS } from '../../../dev/disk.fake'
import { createFakeServices } from '../../../dev/services.fake'
import {
  adjustSlider,
  flushAsyncWork,
  openCat,
  pressControl,
  renderApp,
  restartApp,
} from '../../../testing/app'
import { openCamera } from '../../../testing/camera'
import { listPhotoFileNames, readStoredRecords, seedCat } from '../../../testing/library'

let services

beforeEach(() => {
  services = createFakeServices()
})

afterEach(() => {
  jest.useRealTimers()
})

const queryOverlay = () => screen.queryByLabelText('Last photo overlay')
const readPhotos = async () => (await readStoredRecords(services)).photos

describe('overlay', () => {
  test('acceptance 2: the previous photo is overlaid at 40%', async () => {
    await openCamera(services)

    expect(queryOverlay()).toHaveStyle({ opacity: 0.4 })
  })

  test('acceptance 2: is hidden by 0 on the slider', async () => {
    await openCamera(services)

    await adjustSlider('Overlay strength', 'decrement', 4)

    expect(queryOverlay()).toBeNull()
  })

  test('stops at 80%', async () => {
    await openCamera(services)
    await adjustSlider('Overlay strength', 'increment', 5)

    expect(queryOverlay()).toHaveStyle({ opacity: 0.8 })
  })

  test('keeps its opacity after a restart', async () => {
    await openCamera(services)
    await adjustSlider('Overlay strength', 'increment')
    await restartApp(services)
    await openCat()
    await pressControl('Camera')

    expect(queryOverlay()).toHaveStyle({ opacity: 0.5 })
  })

  test('is hidden by the toggle', async () => {
    await openCamera(services)
    await pressControl('Hide overlay')

    expect(queryOverlay()).toBeNull()
  })

  test('is the latest photo by takenAt, not the last one added', async () => {
    await openCamera(services, ['2025-03-08', '2025-03-02'])

    expect(screen.getByText('Line Miso up with the photo from Day 8')).toBeOnTheScreen()
  })

  test('names a photo from before Day 1 in a whole sentence', async () => {
    await openCamera(services, ['2025-02-20'])

    expect(screen.getByText('Line Miso up with the photo from before Day 1')).toBeOnTheScreen()
  })

  test('leaves a 40-character name out of the hint', async () => {
    const name = 'Sir Reginald Wigglesworth of Wolverhampt'
    await seedCat(services, { name, photoDates: ['2025-03-05'] })
    await renderApp(services)
    await openCat(name)
    await pressControl('Camera')

    expect(screen.getByText('Line your cat up with the photo from Day 5')).toBeOnTheScreen()
  })

  test('keeps its opacity for the next visit on a full disk', async () => {
    await openCamera(services)
    services.disk.fault = 'full'
    await adjustSlider('Overlay strength', 'increment')
    await pressControl('Close')
    await pressControl('Camera')

    expect(queryOverlay()).toHaveStyle({ opacity: 0.5 })
  })

  test('is replaced by a hint for the first photo', async () => {
    await openCamera(services, [])

    expect(screen.getByText(/Put Miso’s eyes in the rings/)).toBeOnTheScreen()
    expect(queryOverlay()).toBeNull()
  })

  describe('of a photo from the front camera', () => {
    beforeEach(async () => {
      await openCamera(services, [])
      await pressControl('Switch camera')
      await pressControl('Take photo')
      await pressControl('Camera')
    })

    test('is not mirrored over the back preview', () => {
      expect(queryOverlay()).toHaveStyle({ transform: [{ scaleX: 1 }] })
    })

    test('is mirrored over the mirrored front preview', async () => {
      await pressControl('Switch camera')
      await screen.findByTestId('camera-preview')

      expect(services.camera.activeFacing).toBe('front')
      expect(queryOverlay()).toHaveStyle({ transform: [{ scaleX: -1 }] })
    })
  })
})

describe('permission and start-up', () => {
  test('acceptance 3: a denied permission shows the explanation and the settings button', async () => {
    services.camera.permission = 'denied'
    await openCamera(services)
    await pressControl('Open settings')

    expect(screen.getByText('The camera is turned off')).toBeOnTheScreen()
    expect(services.device.openSettingsCount).toBe(1)
  })

  test('starts the camera after the first prompt is accepted', async () => {
    services.camera.permission = 'undetermined'
    await openCamera(services)

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen()
  })

  test('starts the camera on return from Settings with the permission granted', async () => {
    services.camera.permission = 'denied'
    await openCamera(services)

    services.camera.permission = 'granted'
    await act(async () => services.device.setForeground(true))

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen()
  })

  test('retries a camera that failed to start', async () => {
    services.camera.startMode = 'fail'
    await openCamera(services)
    await screen.findByText('The camera didn’t start')

    services.camera.startMode = 'ok'
    await pressControl('Try again')

    expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeVisible()
  })

  test('disables the shutter until the camera is ready', async () => {
    services.camera.startMode = 'hang'
    await openCamera(services)

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled()
  })
})

describe('capture', () => {
  test('acceptance 4: a photo on 10 March reads "Day 10" for a start date of 1 March', async () => {
    await openCamera(services, [])
    await pressControl('Take photo')

    expect(await screen.findByRole('button', { name: 'Day 10, March 10, 2025' })).toBeOnTheScreen()
  })

  test('saves one photo for a double tap', async () => {
    await openCamera(services, [])
    const shutter = screen.getByRole('button', { name: 'Take photo' })

    fireEvent.press(shutter)
    fireEvent.press(shutter)
    await screen.findByText('Photo saved')

    expect(await readPhotos()).toHaveLength(1)
  })

  test('plays a haptic', async () => {
    await openCamera(services)
    await pressControl('Take photo')

    expect(services.haptics.playedEffects).toEqual(['impact'])
  })

  describe('when Close is pressed during a capture', () => {
    let deliverFrame

    beforeEach(async () => {
      services.camera.createFrame = () => new Promise(resolve => (deliverFrame = resolve))
      await openCamera(services, [])
      await pressControl('Take photo')
      await pressControl('Close')
    })

    test('stays open', () => {
      expect(screen.getByTestId('camera-preview')).toBeOnTheScreen()
    })

    test('saves the photo', async () => {
      deliverFrame(createSolidFrame(0))

      expect(await screen.findByRole('button', { name: /^Day 10/ })).toBeOnTheScreen()
    })
  })

  test('offers Rotate for a frame that is wider than high', async () => {
    services.camera.createFrame = () => createSolidFrame(0, { width: 64, height: 48 })
    await openCamera(services, [])
    await pressControl('Take photo')
    await pressControl('Rotate')

    expect(await readPhotos()).toMatchObject([{ rotationDegrees: 90 }])
  })

  test('does not offer Rotate for an upright frame', async () => {
    await openCamera(services, [])
    await pressControl('Take photo')
    await screen.findByText('Photo saved')

    expect(screen.queryByRole('button', { name: 'Rotate' })).toBeNull()
  })

  test.each(DISK_FAULTS)('reports %s as "Not enough storage" and keeps nothing', async fault => {
    await openCamera(services, [])
    services.disk.fault = fault
    await pressControl('Take photo')

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen()
    expect(await readPhotos()).toEqual([])
    expect(listPhotoFileNames(services)).toEqual([])
    expect(services.files.listFiles(services.files.cacheDirectoryUri)).toEqual([])
  })

  test('reports a capture that never settles', async () => {
    services.camera.captureMode = 'hang'
    await openCamera(services)
    await flushAsyncWork(50)
    jest.useFakeTimers()

    fireEvent.press(screen.getByRole('button', { name: 'Take photo' }))
    await act(() => jest.advanceTimersByTimeAsync(15_000))

    expect(screen.getByText('The photo wasn’t taken')).toBeOnTheScreen()
  })
})
