import { Platform, TurboModuleRegistry } from 'react-native'

import type { VideoRecorder } from '../video-recorder'
import { RecorderView } from './RecorderView'

/** Android 8 added the `PixelCopy` of a window, which the library calls without a check. */
const MIN_ANDROID_API_LEVEL = 26

/** Returns null in Expo Go, which lacks the native module, and before Android 8. */
export function createVideoRecorder(): VideoRecorder | null {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return null
  return TurboModuleRegistry.get('ViewRecorder') ? { View: RecorderView } : null
}
