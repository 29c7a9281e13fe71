import { getEditedTakenAt } from '@/domain/photo-date'
import type { Photo } from '@/domain/schemas'

import type { AppContext } from './app-context'
import { updatePhoto } from './photo-actions'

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
