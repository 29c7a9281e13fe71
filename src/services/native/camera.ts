import { Camera as ExpoCamera } from 'expo-camera'

import type { Camera } from '../camera'
import { CameraPreview } from './CameraPreview'

export const camera: Camera = {
  getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  Preview: CameraPreview,
}
