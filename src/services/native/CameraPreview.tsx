import { CameraView } from 'expo-camera'
import { type ReactElement, useImperativeHandle, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { StorageFullError } from '@/domain/errors'

import type { CameraPreviewProps } from '../camera'
import { getErrorCode } from '../error-code'
import type { ImageFile } from '../images'

/** Height divided by width of a portrait 4:3 frame. */
const FRAME_ASPECT_RATIO = 4 / 3
const ANDROID_WRITE_FAILURE_CODE = 'ERR_WRITE_IMAGE'

async function takePicture(cameraView: CameraView | null): Promise<ImageFile> {
  // `exif` and `skipProcessing` stay unset: either one stops Android from rotating the pixels.
  const picture = await cameraView
    ?.takePictureAsync({ shutterSound: false })
    .catch((cause: unknown) => {
      if (getErrorCode(cause) !== ANDROID_WRITE_FAILURE_CODE) throw cause
      throw new StorageFullError(`capture failed: code=${ANDROID_WRITE_FAILURE_CODE}`, { cause })
    })
  if (!picture) throw new Error('capture failed: CameraView is not mounted')
  // On a full disk, iOS resolves without a `uri`.
  if (!picture.uri) throw new StorageFullError('capture failed: result has no uri')
  return { uri: picture.uri, width: picture.width, height: picture.height }
}

/**
 * Lays out the whole 4:3 frame behind a square clip. iOS crops a capture to the camera view and
 * Android saves the whole frame, so only a 4:3 view gives both the same center square.
 */
export function CameraPreview({
  ref,
  facing,
  size,
  zoom,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null)
  useImperativeHandle(ref, () => ({ takePicture: () => takePicture(cameraViewRef.current) }), [])

  const frameHeight = size * FRAME_ASPECT_RATIO
  return (
    <View style={[styles.clip, { width: size, height: size }]}>
      <CameraView
        ref={cameraViewRef}
        style={[styles.frame, { top: (size - frameHeight) / 2, width: size, height: frameHeight }]}
        facing={facing}
        zoom={zoom}
        enableTorch={isTorchOn}
        ratio="4:3"
        // Unmounting during the shutter animation can leave an Android window white.
        animateShutter={false}
        onCameraReady={onReady}
        onMountError={({ message }) => onError(new Error(`camera mount failed: ${message}`))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  frame: { position: 'absolute', left: 0 },
})
