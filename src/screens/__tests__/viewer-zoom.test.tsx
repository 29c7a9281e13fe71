import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { getPhotoUri } from '@/storage/photo-files'

import { createSolidFrame } from '../../../dev/camera.fake'
import { createFakeServices } from '../../../dev/services.fake'
import { adjustSlider, flushAsyncWork, pressControl } from '../../../testing/app'
import { seedCat, seedPhoto } from '../../../testing/library'
import { openViewer, performGesture, readStoredPhoto } from '../../../testing/viewer'

const CROP_LABEL = 'Part of the photo on the print'
const ALIGNMENT = { eyePoints: [0.4, 0.5].map(x => ({ x, y: 0.4 })), isScaleMatched: true }

let services, photo

async function openPhoto(fields = {}) {
  services = createFakeServices()
  const { cat } = await seedCat(services)
  const frame = createSolidFrame(1, { width: 128, height: 64 })
  photo = await seedPhoto(services, { catId: cat.id, ...fields }, frame)
  await openViewer(services, 'Day 5')
}

async function openCrop(fields) {
  await openPhoto(fields)
  await pressControl('Crop')
  await screen.findByRole('adjustable', { name: CROP_LABEL })
}

async function saveCrop() {
  await pressControl('Save')
  await waitFor(() => expect(screen.queryByRole('heading', { name: 'Crop' })).not.toBeOnTheScreen())
  return readStoredPhoto(services, photo)
}

function performCancelledDrag() {
  act(() =>
    fireGestureHandler(getByGestureTestId('zoom-pan'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: -40 },
      { state: State.CANCELLED, translationX: -40 },
    ])
  )
}

const findWholePhoto = () => screen.findByRole('adjustable', { name: 'Whole photo' })

describe('zoom', () => {
  beforeEach(() => openPhoto())

  test('a double tap on the print opens the stored photo', async () => {
    await performGesture('print-double-tap')

    const uri = services.files.getImageUri(getPhotoUri(services.files, photo.id))
    expect((await findWholePhoto()).findAll(({ props }) => props.source?.uri === uri)).not.toEqual(
      []
    )
  })

  test('a pinch on the print opens it at the scale of the pinch', async () => {
    await performGesture('print-pinch', { scale: 2 })

    expect(await findWholePhoto()).toHaveAccessibilityValue({ text: 'Zoom 200%' })
  })

  test('a slight pinch opens nothing', async () => {
    await performGesture('print-pinch', { scale: 1.05 })

    expect(screen.queryByRole('adjustable', { name: 'Whole photo' })).toBeNull()
  })

  test("a screen reader's activation opens it", async () => {
    await adjustSlider(/^Day 5,/, 'activate')

    expect(await findWholePhoto()).toBeOnTheScreen()
  })

  test("VoiceOver's double tap opens it", async () => {
    fireEvent(screen.getByRole('adjustable', { name: /^Day 5,/ }), 'accessibilityTap')

    expect(await findWholePhoto()).toBeOnTheScreen()
  })

  test.each(['print-double-tap', 'zoom-double-tap'])(
    '%s accepts a second tap 40 points away and 300 ms later',
    async testId => {
      await performGesture('print-double-tap')
      await findWholePhoto()

      expect(getByGestureTestId(testId).config).toMatchObject({ maxDist: 40, maxDelayMs: 300 })
    }
  )

  test('a double tap on the whole photo enlarges it', async () => {
    await performGesture('print-double-tap')
    await findWholePhoto()
    await performGesture('zoom-double-tap', { x: 100, y: 100 })

    expect(await findWholePhoto()).toHaveAccessibilityValue({ text: 'Zoom 300%' })
  })
})

describe('Crop', () => {
  test('a drag to the right stops at the left edge of the photo', async () => {
    await openCrop()
    await performGesture('zoom-pan', { translationX: 5000, translationY: 5000 })

    expect((await saveCrop()).crop).toEqual({ center: { x: 0.25, y: 0.5 }, zoom: 1 })
  })

  test('a cancelled drag leaves nothing to discard', async () => {
    await openCrop()
    performCancelledDrag()
    await flushAsyncWork()

    await pressControl('Close')

    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen()
  })

  test('a cancelled drag returns to the end of the previous gesture', async () => {
    await openCrop()
    await performGesture('zoom-pan', { translationX: 5000 })
    performCancelledDrag()

    await performGesture('zoom-pan', { translationX: 0, translationY: 10 })

    expect((await saveCrop()).crop.center.x).toBe(0.25)
  })

  test('a pinch sets the zoom', async () => {
    await openCrop()
    await performGesture('zoom-pinch', { scale: 2.5, focalX: 100, focalY: 100 })

    expect((await saveCrop()).crop.zoom).toBe(2.5)
  })

  test('a screen reader can move the square', async () => {
    await openCrop()
    await adjustSlider(CROP_LABEL, 'showRight')

    expect((await saveCrop()).crop.center.x).toBeCloseTo(0.6)
  })

  test('drops the suggested eye points', async () => {
    await openCrop({ alignmentStatus: 'unsure', suggestedEyePoints: ALIGNMENT.eyePoints })

    expect((await saveCrop()).suggestedEyePoints).toBeNull()
  })

  test('replaces an automatic alignment as a manual edit', async () => {
    await openCrop({ alignment: ALIGNMENT, alignmentStatus: 'automatic' })

    expect(await saveCrop()).toMatchObject({ alignment: null, alignmentStatus: 'manual' })
  })

  test('Rotate is saved with the crop', async () => {
    await openCrop()
    await pressControl('Rotate')

    expect((await saveCrop()).rotationDegrees).toBe(90)
  })

  test('Reset returns to the center square', async () => {
    await openCrop({ crop: { center: { x: 0.2, y: 0.3 }, zoom: 3 } })
    await pressControl('Reset')

    expect((await saveCrop()).crop).toEqual({ center: { x: 0.5, y: 0.5 }, zoom: 1 })
  })

  test('asks before discarding a change', async () => {
    await openCrop()
    await adjustSlider(CROP_LABEL, 'increment')
    await pressControl('Close')

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen()
  })

  test('stays open when the disk is full', async () => {
    await openCrop()
    services.disk.fault = 'full'
    fireEvent.press(screen.getByRole('button', { name: 'Save' }))
    await screen.findByText('Not enough storage')

    expect(screen.getByRole('heading', { name: 'Crop' })).toBeOnTheScreen()
  })
})
