import { useNavigation } from '@react-navigation/native'

import type { Photo } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useErrorReporter } from '@/hooks/use-async-action'
import { useOverlays, type ToastMessage } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { startCaptureCorrection } from '@/store/auto-alignment-actions'
import {
  copyPhotoToGallery,
  isGalleryCopyOfferDue,
  type SavedCapture,
} from '@/store/capture-actions'
import { rotatePhoto } from '@/store/photo-actions'
import { waitMilliseconds } from '@/utils/async'

import { useGalleryCopy } from './use-gallery-copy'

/** The camera has closed and the new print shows by then, so no heavy work delays either. */
const BACKGROUND_WORK_DELAY_MS = 500

/**
 * Returns the function that announces a saved capture, corrects its alignment and copies it to the
 * gallery. That work outlives the camera screen.
 */
export function useCaptureFollowUp(): (capture: SavedCapture) => void {
  const context = useAppContext()
  const navigation = useNavigation()
  const { showToast } = useOverlays()
  const reportError = useErrorReporter()
  const galleryCopy = useGalleryCopy()
  const cameraStrings = strings.camera

  /** A sideways face gets no correction, so the rotated photo is tried again. */
  async function rotateCapture(photo: Photo): Promise<void> {
    await rotatePhoto(context, photo)
    startCaptureCorrection(context, photo)
  }

  function createSavedToast({ photo, isSideways, retakeOutcome }: SavedCapture): ToastMessage {
    const retakeDetail = retakeOutcome ? cameraStrings.retakeOutcomes[retakeOutcome] : undefined
    if (isSideways) {
      const onPress = (): void => void rotateCapture(photo).catch(reportError)
      const detail = [cameraStrings.savedSideways, retakeDetail].filter(Boolean).join(' ')
      return {
        message: cameraStrings.saved,
        detail,
        action: { label: cameraStrings.rotate, onPress },
      }
    }
    const onPress = (): void =>
      navigation.navigate('Camera', { catId: photo.catId, retakenPhotoId: photo.id })
    const action = { label: cameraStrings.retake, onPress }
    return { message: cameraStrings.saved, detail: retakeDetail, action }
  }

  async function runFollowUp(capture: SavedCapture): Promise<void> {
    const { photo } = capture
    const savedToast = createSavedToast(capture)
    const isOfferDue = isGalleryCopyOfferDue(context.store.getState(), photo.catId)
    // A sheet removes the toast, so the toast follows the offer.
    if (!isOfferDue) showToast(savedToast)
    await waitMilliseconds(BACKGROUND_WORK_DELAY_MS)
    startCaptureCorrection(context, photo)
    if (isOfferDue) await galleryCopy.showOffer().finally(() => showToast(savedToast))
    if (!context.store.getState().settings.isGalleryCopyEnabled) return
    const outcome = await copyPhotoToGallery(context, photo)
    if (outcome === 'copied') return
    const { message, details } = cameraStrings.galleryCopy.failure
    showToast({ ...savedToast, message, detail: details[outcome], tone: 'error' })
  }

  return capture => void runFollowUp(capture).catch(reportError)
}
