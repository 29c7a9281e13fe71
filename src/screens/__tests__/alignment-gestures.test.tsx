import { act, fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { createFakeServices } from '../../../dev/services.fake'
import {
  openAlignment,
  PHOTO_LABEL,
  saveFirstPhoto,
  seedManualAlignment,
  tapEyes,
  touchPhoto,
} from '../../../testing/alignment'
import { flushAsyncWork, renderApp } from '../../../testing/app'

let services

beforeEach(async () => {
  services = createFakeServices()
  await seedManualAlignment(services)
  await renderApp(services)
  await openAlignment()
})

async function saveEyePoints() {
  return (await saveFirstPhoto(services)).alignment.eyePoints
}

async function performAction(name, actionName) {
  const element = await screen.findByRole('img', { name })
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } })
  await flushAsyncWork(20)
}

test('moves a point by the distance of a drag', async () => {
  await tapEyes()

  await touchPhoto({ x: 310, y: 200 }, { x: 310, y: 220 }, { x: 310, y: 240 })

  expect((await saveEyePoints())[1]).toEqual({ x: 0.75, y: 0.6 })
})

test('moves a point to a tap near it', async () => {
  await tapEyes()

  await touchPhoto({ x: 320, y: 200 })

  expect((await saveEyePoints())[1]).toEqual({ x: 0.8, y: 0.5 })
})

test('moves the only point to a tap inside its ring', async () => {
  await touchPhoto({ x: 100, y: 200 })

  await touchPhoto({ x: 108, y: 200 })

  expect(screen.getByRole('img', { name: /^Eye ring/ })).toHaveAccessibleName(/27% across/)
})

test('refuses points that are too close together', async () => {
  await tapEyes()

  await touchPhoto({ x: 300, y: 200 }, { x: 200, y: 200 }, { x: 102, y: 200 })

  expect(await screen.findByText('Too close together')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Save and next' })).toBeDisabled()
})

test('places the points of a distant cat after a pinch', async () => {
  const pinchEvents = [1, 1, 8].map(scale => ({ scale, focalX: 100, focalY: 100 }))
  act(() => fireGestureHandler(getByGestureTestId('eye-point-zoom'), pinchEvents))

  await touchPhoto({ x: 100, y: 100 })
  await touchPhoto({ x: 148, y: 100 })

  expect(await saveEyePoints()).toEqual([
    { x: expect.closeTo(0.25, 4), y: expect.closeTo(0.25, 4) },
    { x: expect.closeTo(0.265, 4), y: expect.closeTo(0.25, 4) },
  ])
})

test('places no point with the first finger of a pinch', async () => {
  const { handlers } = getByGestureTestId('eye-point-editor')

  act(() => {
    handlers.onBegin({ x: 200, y: 20, numberOfPointers: 1 })
    handlers.onTouchesDown({ numberOfTouches: 2 })
    handlers.onFinalize({})
  })

  await tapEyes()
  expect((await saveEyePoints()).map(({ y }) => y)).toEqual([0.5, 0.5])
})

test('restores the points when the system cancels the touch', async () => {
  await tapEyes()

  act(() =>
    fireGestureHandler(getByGestureTestId('eye-point-editor'), [
      { state: State.BEGAN, x: 310, y: 200 },
      { state: State.ACTIVE, x: 310, y: 220 },
      { state: State.ACTIVE, x: 310, y: 240 },
      { state: State.CANCELLED, x: 310, y: 240 },
    ])
  )
  await flushAsyncWork(20)

  expect((await saveEyePoints()).map(({ y }) => y)).toEqual([0.5, 0.5])
})

test("places both points on VoiceOver's double tap", async () => {
  fireEvent(await screen.findByRole('img', { name: PHOTO_LABEL }), 'accessibilityTap')
  await flushAsyncWork(20)

  expect(await saveEyePoints()).toHaveLength(2)
})

test('lets a screen reader place and move the points', async () => {
  await performAction(PHOTO_LABEL, 'activate')
  await performAction(/^Eye ring 1/, 'moveLeft')

  expect(await saveEyePoints()).toEqual([
    { x: expect.closeTo(0.395, 4), y: expect.closeTo(0.42, 4) },
    { x: expect.closeTo(0.595, 4), y: expect.closeTo(0.42, 4) },
  ])
})

test('lets a screen reader zoom in, which halves each move', async () => {
  await performAction(PHOTO_LABEL, 'activate')

  await performAction(PHOTO_LABEL, 'zoomIn')
  await performAction(/^Eye ring 1/, 'moveLeft')

  expect((await saveEyePoints())[0].x).toBeCloseTo(0.4, 4)
})
