import { SkiaPictureView } from '@shopify/react-native-skia'
import { render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { NativeModules, Platform, TurboModuleRegistry } from 'react-native'

import { CancellationError } from '@/domain/errors'
import { FrameSizeRejectedError } from '@/domain/video-errors'

const nativeModule = {
  startSession: jest.fn(),
  captureFrame: jest.fn(),
  finishSession: jest.fn(),
  cancelSession: jest.fn(),
}

// The library's own recording loop runs. It reads its native module once, when it is imported.
NativeModules.ViewRecorder = nativeModule
const { RecorderView } = jest.requireActual('../RecorderView')
const { createVideoRecorder } = jest.requireActual('../video-recorder')

function createNativeError(code) {
  return Object.assign(new Error(`native failure: code=${code}`), { code })
}

function recordVideo(fields = {}) {
  const ref = createRef()
  render(<RecorderView ref={ref} width={360} height={640} />)
  // Frames are committed on real timers, outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  return ref.current.recordVideo({
    outputUri: 'file:///data/My%20cache/video.mp4',
    frameSize: { width: 1080, height: 1920 },
    frameCount: 3,
    framesPerSecond: 30,
    bitsPerSecond: 8_000_000,
    loadFrame: async () => () => undefined,
    signal: new AbortController().signal,
    ...fields,
  })
}

beforeEach(() => {
  for (const method of Object.values(nativeModule)) method.mockReset().mockResolvedValue(undefined)
})

afterEach(() => jest.restoreAllMocks())

describe('createVideoRecorder', () => {
  test.each([
    { platform: 'ios', version: '16.4', isLinked: true, isAvailable: true },
    { platform: 'android', version: 26, isLinked: true, isAvailable: true },
    { platform: 'android', version: 25, isLinked: true, isAvailable: false },
    { platform: 'android', version: 35, isLinked: false, isAvailable: false },
  ])('$platform $version, isLinked=$isLinked: isAvailable=$isAvailable', example => {
    jest.replaceProperty(Platform, 'OS', example.platform)
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(example.version)
    jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(example.isLinked ? nativeModule : null)

    expect(createVideoRecorder() !== null).toBe(example.isAvailable)
  })
})

test('passes H.264, the size, the bitrate and a decoded path', async () => {
  await recordVideo()

  expect(nativeModule.startSession).toHaveBeenCalledWith({
    sessionId: expect.any(String),
    output: '/data/My cache/video.mp4',
    codec: 'h264',
    width: 1080,
    height: 1920,
    fps: 30,
    bitrate: 8_000_000,
  })
})

test('captures each frame only after its own picture is committed', async () => {
  const capturedPictures = []
  nativeModule.captureFrame.mockImplementation(async () => {
    const views = screen.UNSAFE_getAllByType(SkiaPictureView)
    capturedPictures.push(views.at(-1).props.picture)
  })

  await recordVideo()

  expect(new Set(capturedPictures.filter(Boolean)).size).toBe(3)
})

test('does not render the canvas again when its parent renders', () => {
  const ref = createRef()
  const getCanvasProps = () => screen.UNSAFE_getAllByType(SkiaPictureView).at(-1).props
  render(<RecorderView ref={ref} width={360} height={640} />)
  const initialProps = getCanvasProps()

  screen.rerender(<RecorderView ref={ref} width={360} height={640} />)

  expect(getCanvasProps()).toBe(initialProps)
})

test('draws at the latest size of the view, which the recorder stretches', async () => {
  const drawFrame = jest.fn()

  const recording = recordVideo({ loadFrame: async () => drawFrame })

  screen.rerender(<RecorderView ref={createRef()} width={270} height={480} />)
  await recording

  expect(drawFrame.mock.calls[0][1]).toEqual({ width: 270, height: 480 })
})

test("reports Android's encoder setup failure as a rejected size", async () => {
  nativeModule.startSession.mockRejectedValue(createNativeError('START_SESSION_ERROR'))

  await expect(recordVideo()).rejects.toThrow(FrameSizeRejectedError)
})

test.each([
  ['startSession', 'writer_error'],
  ['captureFrame', 'PIXEL_COPY_FAILED'],
  ['captureFrame', 'NO_ACTIVITY'],
  ['captureFrame', 'ENCODER_FAILED'],
  ['captureFrame', 'append_error'],
  ['finishSession', 'FINISH_SESSION_ERROR'],
  ['finishSession', 'finish_error'],
])('ends the session when %s rejects with %s', async (methodName, code) => {
  nativeModule[methodName].mockRejectedValue(createNativeError(code))

  await expect(recordVideo()).rejects.toMatchObject({ code })
  expect(nativeModule.cancelSession).toHaveBeenCalledTimes(1)
})

test('ends the session when the view unmounts before a frame is committed', async () => {
  const controller = new AbortController()
  async function loadFrame() {
    screen.unmount()
    controller.abort()
    return () => undefined
  }

  await expect(recordVideo({ loadFrame, signal: controller.signal })).rejects.toThrow('aborted')
  expect(nativeModule.cancelSession).toHaveBeenCalledTimes(1)
})

test('captures no frame after the signal is aborted', async () => {
  const controller = new AbortController()
  async function loadFrame() {
    controller.abort()
    return () => undefined
  }

  await expect(recordVideo({ loadFrame, signal: controller.signal })).rejects.toThrow()
  expect(nativeModule.captureFrame).not.toHaveBeenCalled()
})

test('ends the session while the background suspends animation frames', async () => {
  const controller = new AbortController()
  async function loadFrame() {
    jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation(() => controller.abort())
    return () => undefined
  }

  await expect(recordVideo({ loadFrame, signal: controller.signal })).rejects.toThrow(
    CancellationError
  )
  expect(nativeModule.cancelSession).toHaveBeenCalledTimes(1)
})
