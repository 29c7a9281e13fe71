import { Skia } from '@shopify/react-native-skia'
import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react'
import { View } from 'react-native'

import { StorageFullError } from '@/domain/errors'
import type { Size } from '@/domain/geometry'
import { renderJpeg } from '@/rendering/offscreen'
import type { Camera, CameraFacing, CameraPermission, CameraPreviewProps } from '@/services/camera'
import type { ImageFile } from '@/services/images'

import type { FakeFileStorage } from './files.fake'

/** An upright, unmirrored JPEG. */
export interface CameraFrame extends Size {
  bytes: Uint8Array
}

const DEFAULT_FRAME_SIZE = { width: 48, height: 64 }

/** Returns a frame of one color. Consecutive values of `colorIndex` give distinct bytes. */
export function createSolidFrame(colorIndex: number, size: Size = DEFAULT_FRAME_SIZE): CameraFrame {
  const channels = [53, 101, 197].map(step => ((colorIndex + 1) * step) % 251)
  const color = Skia.Color(`rgb(${channels.join(',')})`)
  return { ...size, bytes: renderJpeg(size, canvas => canvas.drawColor(color)) }
}

export class FakeCamera implements Camera {
  permission: CameraPermission = 'granted'
  /** The user's answer to the prompt, which shows only while `permission` is undetermined. */
  promptResponse: CameraPermission = 'granted'
  /** Read when a preview mounts. `hang` calls neither `onReady` nor `onError`. */
  startMode: 'ok' | 'fail' | 'hang' = 'ok'
  captureMode: 'ok' | 'fail' | 'hang' = 'ok'
  createFrame: (facing: CameraFacing) => CameraFrame | Promise<CameraFrame> = () =>
    createSolidFrame(this.captureCount)

  permissionRequestCount = 0
  captureCount = 0
  /** Null while no preview is mounted. */
  activeFacing: CameraFacing | null = null
  /** The values of the latest preview. */
  zoom = 0
  isTorchOn = false

  readonly Preview = createPreview(this)

  private isReady = false
  private isCapturing = false

  constructor(private readonly files: FakeFileStorage) {}

  async getPermission(): Promise<CameraPermission> {
    return this.permission
  }

  async requestPermission(): Promise<CameraPermission> {
    this.permissionRequestCount += 1
    if (this.permission === 'undetermined') this.permission = this.promptResponse
    return this.permission
  }

  startSession(facing: CameraFacing, onReady: () => void, onError: (error: Error) => void): void {
    this.activeFacing = facing
    this.isReady = this.startMode === 'ok'
    if (this.isReady) onReady()
    if (this.startMode === 'fail') onError(new Error('camera start failed: startMode=fail'))
  }

  applySettings(zoom: number, isTorchOn: boolean): void {
    this.zoom = zoom
    this.isTorchOn = isTorchOn
  }

  stopSession(): void {
    this.activeFacing = null
    this.isReady = false
  }

  /** Never settles before readiness (Android), and rejects an overlapping call (iOS). */
  async takePicture(facing: CameraFacing): Promise<ImageFile> {
    this.captureCount += 1
    if (!this.isReady || this.captureMode === 'hang') return new Promise(() => undefined)
    if (this.captureMode === 'fail') throw new Error('capture failed: captureMode=fail')
    if (this.isCapturing) throw new Error('capture failed: another capture is in progress')
    this.isCapturing = true
    try {
      const { bytes, width, height } = await this.createFrame(facing)
      const uri = this.files.writeCacheFile('capture', 'jpg', bytes)
      if (!uri) throw new StorageFullError('capture resolved without a uri')
      return { uri, width, height }
    } finally {
      this.isCapturing = false
    }
  }
}

function createPreview(camera: FakeCamera): Camera['Preview'] {
  return function FakeCameraPreview(props: CameraPreviewProps): ReactElement {
    const { ref, facing, size, zoom, isTorchOn, onReady, onError } = props
    const startSession = useEffectEvent(() => camera.startSession(facing, onReady, onError))

    useImperativeHandle(ref, () => ({ takePicture: () => camera.takePicture(facing) }), [facing])
    useEffect(() => {
      startSession()
      return () => camera.stopSession()
    }, [])
    useEffect(() => camera.applySettings(zoom, isTorchOn), [zoom, isTorchOn])

    return <View testID="camera-preview" style={{ width: size, height: size }} />
  }
}
