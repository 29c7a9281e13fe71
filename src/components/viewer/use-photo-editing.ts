import type { Photo } from '@/domain/schemas'
import { getCalendarDate } from '@/domain/timestamps'
import { useAppContext } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { formatPhotoLabel } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { changePhotoDate, deletePhoto } from '@/store/photo-actions'

import { useConfirmation } from '../ui/use-confirmation'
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

/** Returns a function that confirms, then deletes the photo. */
export function usePhotoDeletion(dayOneDate: string): (photo: Photo) => Promise<void> {
  const context = useAppContext()
  const { showToast } = useOverlays()
  const requestConfirmation = useConfirmation()
  const { title, formatMessage, done } = strings.viewer.deletion
  return async ({ id, takenAt }) => {
    const affectedBooks = context.store
      .getState()
      .library.books.filter(book => book.coverPhotoId === id || book.photoIds.includes(id))
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title,
      message: formatMessage(formatPhotoLabel(dayOneDate, takenAt), affectedBooks.length),
      confirmLabel: strings.common.delete,
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deletePhoto(context, id)
    showToast({ message: done })
  }
}
