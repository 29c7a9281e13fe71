import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react'

import { StorageFullError } from '@/domain/errors'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import type { CameraHandle } from '@/services/camera'
import type { ImageFile } from '@/services/images'
import { saveCapture, type CaptureRequest, type SavedCapture } from '@/store/capture-actions'
import { applyTimeout } from '@/utils/async'

import { useCaptureFollowUp } from './use-capture-follow-up'

const CAPTURE_TIMEOUT_MS = 15_000

interface PhotoCapture {
  cameraRef: RefObject<CameraHandle | null>
  capturePhoto: () => void
  isCapturing: boolean
}

/** Takes one photo, saves it and leaves the screen. `onCameraFailure` should restart the camera. */
export function usePhotoCapture(
  request: CaptureRequest,
  onCameraFailure: () => void
): PhotoCapture {
  const context = useAppContext()
  const navigation = useNavigation()
  const { showToast } = useOverlays()
  const startFollowUp = useCaptureFollowUp()
  const cameraRef = useRef<CameraHandle>(null)
  const [savedCapture, setSavedCapture] = useState<SavedCapture | null>(null)
  const isSaved = savedCapture !== null

  async function captureFrame(camera: CameraHandle): Promise<ImageFile | null> {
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

  const capture = useAsyncAction(async () => {
    if (!cameraRef.current || isSaved) return
    context.services.haptics.play('impact')
    const frame = await captureFrame(cameraRef.current)
    if (frame) setSavedCapture(await saveCapture(context, frame, request))
  })

  // Unmounting the camera in the middle of a capture would lose the photo.
  usePreventRemove(capture.isRunning && !isSaved, () => undefined)

  const leaveCamera = useEffectEvent((saved: SavedCapture) => {
    navigation.goBack()
    startFollowUp(saved)
  })
  useEffect(() => {
    if (savedCapture) leaveCamera(savedCapture)
  }, [savedCapture])

  return { cameraRef, capturePhoto: capture.run, isCapturing: capture.isRunning || isSaved }
}
