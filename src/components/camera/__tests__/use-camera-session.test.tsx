import { act, renderHook } from '@testing-library/react-native'

import { AppReactContext } from '@/hooks/use-app-context'

import { createFakeServices } from '../../../../dev/services.fake'
import { useCameraSession } from '../use-camera-session'

jest.useFakeTimers()

const advanceTime = durationMs => act(() => jest.advanceTimersByTime(durationMs))

function renderSession() {
  const context = { services: createFakeServices() }
  const wrapper = ({ children }) => <AppReactContext value={context}>{children}</AppReactContext>
  return renderHook(useCameraSession, { wrapper }).result
}

test('mounts no preview for several frames after a restart', () => {
  const session = renderSession()
  act(() => session.current.restart('front'))
  advanceTime(100)
  expect(session.current.status).toBe('stopping')

  advanceTime(20)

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
