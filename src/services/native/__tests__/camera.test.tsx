import { render, screen } from '@testing-library/react-native'
import { Camera as ExpoCamera, CameraView } from 'expo-camera'
import { createRef } from 'react'
import { StyleSheet } from 'react-native'

import { StorageFullError } from '@/domain/errors'
import { getCenterSquare } from '@/domain/geometry'

import { camera } from '../camera'

const mockTakePicture = jest.fn()

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = mockTakePicture
    render() {
      return null
    }
  },
}))

const PREVIEW_SIZE = 360

function renderPreview(settings = {}) {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() }
  render(<camera.Preview {...props} {...settings} facing="back" size={PREVIEW_SIZE} />)
  const cameraViewProps = screen.UNSAFE_getByType(CameraView).props
  return { ...props, handle: props.ref.current, cameraViewProps }
}

/** Returns the area of `frame`, in pixels, that shows inside the square clip. */
function getVisibleRect(frame, view, scaleType) {
  const selectScale = scaleType === 'fill' ? Math.max : Math.min
  const scale = selectScale(view.width / frame.width, view.height / frame.height)
  const frameLeft = view.left + (view.width - frame.width * scale) / 2
  const frameTop = view.top + (view.height - frame.height * scale) / 2
  const side = PREVIEW_SIZE / scale
  return { x: -frameLeft / scale, y: -frameTop / scale, width: side, height: side }
}

beforeEach(() => jest.resetAllMocks())

describe.each(['undetermined', 'granted', 'denied'])('the permission status %s', status => {
  it('is the result of getPermission', async () => {
    ExpoCamera.getCameraPermissionsAsync.mockResolvedValue({ status })
    await expect(camera.getPermission()).resolves.toBe(status)
  })

  it('is the result of requestPermission', async () => {
    ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue({ status })
    await expect(camera.requestPermission()).resolves.toBe(status)
  })
})

describe('preview', () => {
  it.each([
    ['a 4:3 frame on iOS', { width: 3024, height: 4032 }, 'fill'],
    ['a 16:9 frame on iOS', { width: 2160, height: 3840 }, 'fill'],
    ['a 4:3 frame on Android', { width: 3000, height: 4000 }, 'fit'],
  ])('case 7: shows the center square of %s', (_description, frame, scaleType) => {
    const view = StyleSheet.flatten(renderPreview().cameraViewProps.style)
    const visibleRect = getVisibleRect(frame, view, scaleType)
    for (const [name, expectedValue] of Object.entries(getCenterSquare(frame))) {
      expect(visibleRect[name]).toBeCloseTo(expectedValue)
    }
  })

  it('clips the frame to a square', () => {
    renderPreview()
    expect(screen.root).toHaveStyle({ width: 360, height: 360, overflow: 'hidden' })
  })

  it('requests a 4:3 frame from Android', () => {
    expect(renderPreview().cameraViewProps.ratio).toBe('4:3')
  })

  it('passes on the zoom and the torch', () => {
    const { cameraViewProps } = renderPreview({ zoom: 0.3, isTorchOn: true })
    expect(cameraViewProps).toMatchObject({ zoom: 0.3, enableTorch: true })
  })

  it('disables the shutter animation', () => {
    expect(renderPreview().cameraViewProps.animateShutter).toBe(false)
  })

  it('reports readiness', () => {
    const { cameraViewProps, onReady } = renderPreview()
    cameraViewProps.onCameraReady()
    expect(onReady).toHaveBeenCalledTimes(1)
  })

  it('reports a mount failure as an Error', () => {
    const { cameraViewProps, onError } = renderPreview()
    cameraViewProps.onMountError({ message: 'camera in use' })
    expect(onError).toHaveBeenCalledWith(new Error('camera mount failed: camera in use'))
  })
})

describe('takePicture', () => {
  const PICTURE = { uri: 'file:///cache/capture.jpg', width: 3024, height: 4032 }

  it('resolves with the captured file', async () => {
    mockTakePicture.mockResolvedValue({ ...PICTURE, format: 'jpg' })
    await expect(renderPreview().handle.takePicture()).resolves.toEqual(PICTURE)
  })

  it('is silent, and sets no option that skips rotation', async () => {
    mockTakePicture.mockResolvedValue(PICTURE)
    await renderPreview().handle.takePicture()
    expect(mockTakePicture).toHaveBeenCalledWith({ shutterSound: false })
  })

  it('rejects with StorageFullError when iOS returns no uri', async () => {
    mockTakePicture.mockResolvedValue({ width: 3024, height: 4032 })
    await expect(renderPreview().handle.takePicture()).rejects.toThrow(StorageFullError)
  })

  it('rejects with StorageFullError when Android cannot write the file', async () => {
    mockTakePicture.mockRejectedValue({ code: 'ERR_WRITE_IMAGE' })
    await expect(renderPreview().handle.takePicture()).rejects.toThrow(StorageFullError)
  })

  it('passes on any other failure', async () => {
    const error = { code: 'ERR_CAMERA_NOT_READY' }
    mockTakePicture.mockRejectedValue(error)
    await expect(renderPreview().handle.takePicture()).rejects.toBe(error)
  })

  it('rejects after unmounting', async () => {
    const { handle } = renderPreview()
    screen.unmount()
    await expect(handle.takePicture()).rejects.toThrow('not mounted')
  })
})
