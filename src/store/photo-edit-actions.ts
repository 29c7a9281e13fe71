import { addQuarterTurn } from '@/domain/geometry'
import { getEditedTakenAt } from '@/domain/photo-date'
import type { Photo } from '@/domain/schemas'

import type { AppContext } from './app-context'
import { rotatePhoto, updatePhoto } from './photo-actions'

/** `calendarDate` is `YYYY-MM-DD`, today or earlier. */
export function changePhotoDate(
  context: AppContext,
  photo: Photo,
  calendarDate: string
): Promise<void> {
  const now = context.services.clock.getCurrentTime()
  return updatePhoto(context, photo, ({ takenAt }) => ({
    takenAt: getEditedTakenAt(takenAt, calendarDate, now),
  }))
}

/** Rotates by 90°, or by 180° when the photo is aligned: its level eyes allow two rotations only. */
export function rotatePrint(context: AppContext, photo: Photo): Promise<void> {
  if (photo.alignment === null) return rotatePhoto(context, photo)
  return updatePhoto(context, photo, ({ rotationDegrees }) => ({
    rotationDegrees: addQuarterTurn(addQuarterTurn(rotationDegrees)),
  }))
}
