import { getNextRotation } from '@/domain/alignment'
import { RecordNotFoundError } from '@/domain/errors'
import { getCatPhotos } from '@/domain/library'
import { getEditedTakenAt } from '@/domain/photo-date'
import type { Photo } from '@/domain/schemas'
import type { ImageFile } from '@/services/images'
import { discardFile } from '@/storage/file-writes'
import { getPhotoUri, storePhotoFile } from '@/storage/photo-files'

import { getCurrentTimestamp, type AppContext } from './app-context'
import { requireCat } from './cat-actions'
import { commitDeletion } from './deletions'
import { commitChanges, runTransaction } from './transactions'

const MAX_CAPTURE_SIZE = 2048

type PhotoReference = Pick<Photo, 'id' | 'catId'>
type PhotoEdits = Partial<Pick<Photo, 'takenAt' | 'rotationDegrees' | 'alignment'>>

/** Moves `image` into the library. On failure neither a file nor a record remains. */
export function addPhoto(
  context: AppContext,
  image: ImageFile,
  details: Pick<Photo, 'catId' | 'takenAt' | 'sourceHash'>
): Promise<Photo> {
  const { device, files } = context.services
  return runTransaction(context, async ({ library }) => {
    const id = device.createUuid()
    try {
      requireCat(library, details.catId)
      const photo: Photo = {
        id,
        ...details,
        ...(await storePhotoFile(files, image.uri, id)),
        width: image.width,
        height: image.height,
        rotationDegrees: 0,
        alignment: null,
        createdAt: getCurrentTimestamp(context),
      }
      await commitChanges(context, { photos: [photo] })
      return photo
    } catch (error) {
      await discardFile(files, image.uri)
      await discardFile(files, getPhotoUri(files, id))
      throw error
    }
  })
}

/** Saves the center square of a camera frame, and deletes the frame's file. */
export async function addCapturedPhoto(
  context: AppContext,
  catId: string,
  frame: ImageFile
): Promise<Photo> {
  const { files, images } = context.services
  const takenAt = getCurrentTimestamp(context)
  try {
    const square = await images.cropToSquare(frame.uri, MAX_CAPTURE_SIZE)
    return await addPhoto(context, square, { catId, takenAt, sourceHash: null })
  } finally {
    await discardFile(files, frame.uri)
  }
}

/** Changes the record only: a stored photo's file is immutable. */
export function updatePhoto(
  context: AppContext,
  { id, catId }: PhotoReference,
  getEdits: (photo: Photo) => PhotoEdits
): Promise<void> {
  return runTransaction(context, async ({ library }) => {
    const photo = getCatPhotos(library, catId).find(candidate => candidate.id === id)
    if (!photo) throw new RecordNotFoundError(`photo not found: photoId=${id} catId=${catId}`)
    const edits = getEdits(photo)
    if ('rotationDegrees' in edits || 'alignment' in edits) {
      await context.renditions.deleteRenditions(id)
    }
    await commitChanges(context, { photos: [{ ...photo, ...edits }] })
  })
}

/** Turns a photo clockwise by a quarter turn, or by a half turn when it is aligned. */
export function rotatePhoto(context: AppContext, photo: PhotoReference): Promise<void> {
  return updatePhoto(context, photo, current => ({ rotationDegrees: getNextRotation(current) }))
}

/** `calendarDate` is `YYYY-MM-DD`, today or earlier. */
export function changePhotoDate(
  context: AppContext,
  photo: PhotoReference,
  calendarDate: string
): Promise<void> {
  const now = context.services.clock.getCurrentTime()
  return updatePhoto(context, photo, ({ takenAt }) => ({
    takenAt: getEditedTakenAt(takenAt, calendarDate, now),
  }))
}

export function deletePhoto(context: AppContext, photoId: string): Promise<void> {
  return runTransaction(context, () => commitDeletion(context, { photoIds: [photoId] }))
}
