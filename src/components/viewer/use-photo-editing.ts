import type { Photo } from '@/domain/schemas'
import { getCalendarDate } from '@/domain/timestamps'
import { useAppContext } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { changePhotoDate } from '@/store/photo-actions'

import { useDatePrompt } from '../ui/use-date-prompt'

/** Returns a function that asks for a photo's new date, and saves it. */
export function usePhotoDateEditing(): (photo: Photo) => Promise<void> {
  const context = useAppContext()
  const { showToast } = useOverlays()
  const requestDate = useDatePrompt()
  return async photo => {
    const initialDate = getCalendarDate(photo.takenAt)
    const date = await requestDate({ ...strings.viewer.datePrompt, initialDate })
    if (date === undefined || date === initialDate) return
    await changePhotoDate(context, photo, date)
    showToast({ message: strings.viewer.dateChanged })
  }
}
