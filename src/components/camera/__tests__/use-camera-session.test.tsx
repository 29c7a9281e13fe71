import { act, renderHook } from '@testing-library/react-native'

import { AppReactContext } from '@/hooks/use-app-context'

import { createFakeServices } from '../../../../dev/services.fake'
import { useCameraSession } from '../use-camera-session'

jest.useFakeTimers()

const advanceTime = durationMs => act(() => jest.advanceTimersByTime(durationMs))

const ONLY_CAMERA = { isFocused: true, coversOtherCamera: false }

function renderSessionHook(initialProps) {
  const context = { services: createFakeServices() }
  const wrapper = ({ children }) => <AppReactContext value={context}>{children}</AppReactContext>
  return renderHook(useCameraSession, { wrapper, initialProps })
}

function renderSession(route = ONLY_CAMERA) {
  return renderSessionHook(route).result
}

test('mounts no preview for several frames after a restart', () => {
  const session = renderSession()
  act(() => session.current.restart('front'))
  advanceTime(100)

  expect(session.current.status).toBe('stopping')
})

test('starts the other camera 120 ms after a restart', () => {
  const session = renderSession()
  act(() => session.current.restart('front'))
  advanceTime(120)

  expect(session.current).toMatchObject({ status: 'starting', facing: 'front' })
})

test('ignores a late readiness event of the previous preview', () => {
  const session = renderSession()
  act(() => session.current.restart('front'))
  act(() => session.current.onReady())

  expect(session.current.status).toBe('stopping')
})

test('fails when the camera is not ready within 10 seconds', () => {
  const session = renderSession()
  advanceTime(10_000)

  expect(session.current.status).toBe('failed')
})

test('stays ready past the timeout', () => {
  const session = renderSession()
  act(() => session.current.onReady())
  advanceTime(10_000)

  expect(session.current.status).toBe('ready')
})

test('mounts no preview for several frames above another camera', () => {
  const session = renderSession({ ...ONLY_CAMERA, coversOtherCamera: true })
  advanceTime(100)

  expect(session.current.status).toBe('stopping')
})

test('mounts no preview while its route is covered', () => {
  const { result, rerender } = renderSessionHook(ONLY_CAMERA)
  rerender({ ...ONLY_CAMERA, isFocused: false })
  advanceTime(20_000)

  expect(result.current.status).toBe('stopping')
})

test('starts again when its route is uncovered', () => {
  const { result, rerender } = renderSessionHook({ ...ONLY_CAMERA, isFocused: false })
  rerender(ONLY_CAMERA)
  advanceTime(120)

  expect(result.current.status).toBe('starting')
})
