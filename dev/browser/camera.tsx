import type { ReactElement } from 'react'

import type { Camera, CameraPermission, CameraPreviewProps } from '@/services/camera'
import type { ImageFile } from '@/services/images'

import { CameraPreview, type FrameSource } from './CameraPreview'
import type { BrowserFileStorage } from './files'
import { createKittenBlob, decodeBase64 } from './image-blobs'
import { saveBitmap } from './images'

const CAPTURE_COUNT_KEY = 'captureCount'
const GROWTH_PER_CAPTURE = 0.1

function getCaptureCount(): number {
  return Number(localStorage.getItem(CAPTURE_COUNT_KEY))
}

/** Shows the webcam. Without one, it shows a drawn kitten that grows with each capture. */
export class BrowserCamera implements Camera {
  private nextFrame: Blob | null = null

  constructor(private readonly files: BrowserFileStorage) {}

  readonly Preview = (props: CameraPreviewProps): ReactElement => (
    <CameraPreview
      {...props}
      openSource={() => this.openSource(props.facing)}
      saveFrame={bitmap => this.saveFrame(bitmap)}
    />
  )

  async getPermission(): Promise<CameraPermission> {
    return 'granted'
  }

  async requestPermission(): Promise<CameraPermission> {
    return 'granted'
  }

  /** Sets the image that previews opened from now on show, until the next capture. */
  async setNextFrame(imageBase64: string): Promise<void> {
    this.nextFrame = await decodeBase64(imageBase64)
  }

  private async openSource(facing: CameraPreviewProps['facing']): Promise<FrameSource> {
    if (this.nextFrame) return this.nextFrame
    try {
      const facingMode = facing === 'front' ? 'user' : 'environment'
      return await navigator.mediaDevices.getUserMedia({ video: { facingMode, width: 1920 } })
    } catch {
      return createKittenBlob(getCaptureCount(), getCaptureCount() * GROWTH_PER_CAPTURE)
    }
  }

  private saveFrame(bitmap: ImageBitmap): Promise<ImageFile> {
    this.nextFrame = null
    localStorage.setItem(CAPTURE_COUNT_KEY, String(getCaptureCount() + 1))
    return saveBitmap(this.files, bitmap)
  }
}
