import type { ComponentType, Ref } from 'react'

import type { ImageFile } from './images'

export type CameraFacing = 'back' | 'front'
export type CameraPermission = 'undetermined' | 'granted' | 'denied'

export interface CameraHandle {
  /**
   * Saves the whole unmirrored frame in the cache directory. Call it after `onReady`, one call at
   * a time. It can fail to settle, and rejects with `StorageFullError` on a full disk.
   */
  takePicture(): Promise<ImageFile>
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>
  /** Fixed for the life of the component: remount it to switch cameras. */
  facing: CameraFacing
  /** Side of the square preview, in points. */
  size: number
  /** From 0 to 1, the camera's maximum. It applies to the capture too. */
  zoom: number
  /** Does nothing on a camera without a torch. */
  isTorchOn: boolean
  onReady: () => void
  onError: (error: Error) => void
}

export interface Camera {
  getPermission(): Promise<CameraPermission>
  requestPermission(): Promise<CameraPermission>
  /** Shows the largest centered square of the frame, mirrored for the front camera. */
  Preview: ComponentType<CameraPreviewProps>
}
