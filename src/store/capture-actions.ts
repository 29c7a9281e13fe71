import { getDayOneDate } from '@/domain/day-count'
import { getCatPhotos } from '@/domain/library'
import type { Photo } from '@/domain/schemas'
import { getCalendarDate } from '@/domain/timestamps'
import { saveOriginal } from '@/export/gallery-export'
import type { ImageFile } from '@/services/images'

import type { AppContext, AppState } from './app-context'
import { requireCat } from './cat-actions'
import { deletePhotos } from './deleted-photo-actions'
import { addCapturedPhoto } from './photo-actions'

const GALLERY_OFFER_CAPTURE_COUNT = 3

export interface CaptureRequest {
  catId: string
  cameraZoom: number
  /** The photo that the capture replaces. */
  retakenPhotoId?: string
}

export interface SavedCapture {
  photo: Photo
  /** Phones turn a capture by their tilt, and a frame wider than high reveals that. */
  isSideways: boolean
  /** What became of the retaken photo, or null without one. */
  retakeOutcome: 'deleted' | 'kept' | null
}

export type GalleryCopyOutcome = 'copied' | 'denied' | 'failed'

async function deleteRetakenPhoto(
  context: AppContext,
  photoId: string
): Promise<'deleted' | 'kept'> {
  try {
    await deletePhotos(context, [photoId])
    return 'deleted'
  } catch (error) {
    context.services.logger.logError('deleteRetakenPhoto', error)
    return 'kept'
  }
}

/** Saves `frame`, and only then moves the retaken photo to Recently deleted. */
export async function saveCapture(
  context: AppContext,
  frame: ImageFile,
  { catId, cameraZoom, retakenPhotoId }: CaptureRequest
): Promise<SavedCapture> {
  const photo = await addCapturedPhoto(context, catId, frame, cameraZoom)
  return {
    photo,
    isSideways: frame.width > frame.height,
    retakeOutcome: retakenPhotoId ? await deleteRetakenPhoto(context, retakenPhotoId) : null,
  }
}

export function isGalleryCopyOfferDue({ library, settings }: AppState, catId: string): boolean {
  if (settings.isGalleryCopyEnabled || settings.hasOfferedGalleryCopy) return false
  const captures = getCatPhotos(library, catId).filter(
    photo => photo.sourceHash === null && !photo.isPlaceholder
  )
  return captures.length >= GALLERY_OFFER_CAPTURE_COUNT
}

/**
 * Saves the original of `photo` to the gallery. It never rejects. It requests the permission each
 * time, because a restore can turn the preference on, and the user can withdraw the permission.
 */
export async function copyPhotoToGallery(
  { services, store }: AppContext,
  photo: Photo
): Promise<GalleryCopyOutcome> {
  try {
    if (!(await services.gallery.requestPermission())) return 'denied'
    const { library } = store.getState()
    const cat = requireCat(library, photo.catId)
    const dayOneDate =
      getDayOneDate(cat, getCatPhotos(library, cat.id)) ?? getCalendarDate(photo.takenAt)
    await saveOriginal(services, { catName: cat.name, dayOneDate }, photo)
    return 'copied'
  } catch (error) {
    services.logger.logError('copyPhotoToGallery', error)
    return 'failed'
  }
}
