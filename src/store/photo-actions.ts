import { getNextRotation } from '@/domain/alignment'
import { RecordNotFoundError } from '@/domain/errors'
import { getCatPhotos } from '@/domain/library'
import { getEditedTakenAt } from '@/domain/photo-date'
import { photoSchema, type Photo } from '@/domain/schemas'
import type { ImageFile } from '@/services/images'
import { discardFile } from '@/storage/file-writes'
import { getPhotoUri, storePhotoFile } from '@/storage/photo-files'

import { applyEdits, createRecordFields, getCurrentTimestamp, type AppContext } from './app-context'
import { requireCat } from './cat-actions'
import { commitChanges, runTransaction } from './transactions'

const MAX_CAPTURE_SIZE = 2048

type PhotoReference = Pick<Photo, 'id' | 'catId'>
type PhotoEdits = Partial<Omit<Photo, keyof PhotoReference>>

/** Moves `image` into the library. On failure neither a file nor a record remains. */
export function addPhoto(
  context: AppContext,
  image: ImageFile,
  details: Pick<Photo, 'catId' | 'takenAt' | 'sourceHash'> & { cameraZoom?: number }
): Promise<Photo> {
  const { services } = context
  return runTransaction(context, async ({ library }) => {
    const fields = createRecordFields(context)
    try {
      requireCat(library, details.catId)
      const photo = photoSchema.parse({
        ...fields,
        ...details,
        ...(await storePhotoFile(services, image.uri, fields.id)),
        width: image.width,
        height: image.height,
        createdAt: fields.updatedAt,
      })
      await commitChanges(context, { photos: [photo] })
      return photo
    } catch (error) {
      await discardFile(services, image.uri)
      await discardFile(services, getPhotoUri(services.files, fields.id))
      throw error
    }
  })
}

/** Saves the center square of a camera frame, and deletes the frame's file. */
export async function addCapturedPhoto(
  context: AppContext,
  catId: string,
  frame: ImageFile,
  cameraZoom: number = 0
): Promise<Photo> {
  const { services } = context
  const takenAt = getCurrentTimestamp(context)
  try {
    const square = await services.images.cropToSquare(frame.uri, MAX_CAPTURE_SIZE)
    return await addPhoto(context, square, { catId, takenAt, sourceHash: null, cameraZoom })
  } finally {
    await discardFile(services, frame.uri)
  }
}

/** Applies an edit by the owner to the record only: a stored photo's file is immutable. */
export function updatePhoto(
  context: AppContext,
  { id, catId }: PhotoReference,
  getEdits: (photo: Photo) => PhotoEdits
): Promise<void> {
  return runTransaction(context, async ({ library }) => {
    const photo = getCatPhotos(library, catId).find(candidate => candidate.id === id)
    if (!photo) throw new RecordNotFoundError(`photo not found: photoId=${id} catId=${catId}`)
    await commitChanges(context, { photos: [applyEdits(context, photo, getEdits(photo))] })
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
    isPlaceholder: false,
  }))
}
