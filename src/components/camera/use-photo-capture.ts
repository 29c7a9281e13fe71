import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef, useState, type RefObject } from 'react'

import { StorageFullError } from '@/domain/errors'
import type { Photo } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction, useErrorReporter } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import type { CameraHandle } from '@/services/camera'
import type { ImageFile } from '@/services/images'
import { addCapturedPhoto, rotatePhoto } from '@/store/photo-actions'
import { applyTimeout } from '@/utils/async'

const CAPTURE_TIMEOUT_MS = 15_000

interface PhotoCapture {
  cameraRef: RefObject<CameraHandle | null>
  capturePhoto: () => void
  isCapturing: boolean
}

/** Takes one photo, saves it and leaves the screen. `onCameraFailure` should restart the camera. */
export function usePhotoCapture(catId: string, onCameraFailure: () => void): PhotoCapture {
  const context = useAppContext()
  const navigation = useNavigation()
  const { showToast } = useOverlays()
  const reportError = useErrorReporter()
  const cameraRef = useRef<CameraHandle>(null)
  const [isSaved, setIsSaved] = useState(false)

  async function takeFrame(camera: CameraHandle): Promise<ImageFile | null> {
    try {
      return await applyTimeout(camera.takePicture(), CAPTURE_TIMEOUT_MS, 'takePicture')
    } catch (error) {
      if (error instanceof StorageFullError) throw error
      context.services.logger.logError('takePicture', error)
      showToast({ ...strings.camera.captureFailed, tone: 'error' })
      onCameraFailure()
      return null
    }
  }

  /** Phones turn a capture by their tilt, and a frame wider than high reveals that. */
  function announcePhoto(photo: Photo, frame: ImageFile): void {
    const onPress = (): void => void rotatePhoto(context, photo).catch(reportError)
    const rotationOffer = {
      detail: strings.camera.savedSideways,
      action: { label: strings.camera.rotate, onPress },
    }
    showToast({ message: strings.camera.saved, ...(frame.width > frame.height && rotationOffer) })
  }

  const capture = useAsyncAction(async () => {
    if (!cameraRef.current || isSaved) return
    context.services.haptics.play('impact')
    const frame = await takeFrame(cameraRef.current)
    if (!frame) return
    announcePhoto(await addCapturedPhoto(context, catId, frame), frame)
    setIsSaved(true)
  })

  // Unmounting the camera in the middle of a capture would lose the photo.
  usePreventRemove(capture.isRunning && !isSaved, () => undefined)
  useEffect(() => {
    if (isSaved) navigation.goBack()
  }, [isSaved, navigation])

  return { cameraRef, capturePhoto: capture.run, isCapturing: capture.isRunning || isSaved }
}
