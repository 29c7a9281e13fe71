import { useRef } from 'react'

import type { Photo } from '@/domain/schemas'
import { MAX_CAPTION_LENGTH } from '@/domain/text'
import { getCalendarDate } from '@/domain/timestamps'
import { useAppContext } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { changePhotoDate } from '@/store/photo-actions'
import { changePhotoCaption } from '@/store/photo-edit-actions'

import { useDatePrompt } from '../ui/use-date-prompt'
import { useTextPrompt } from '../ui/use-text-prompt'

/** Returns a function that asks for a photo's caption, and saves it. */
export function usePhotoCaptionEditing(): (photo: Photo) => Promise<void> {
  const context = useAppContext()
  const requestText = useTextPrompt()
  // Keeps the text of a failed save for the next attempt.
  const unsavedTextsRef = useRef(new Map<string, string>())
  const { title, placeholder } = strings.viewer.caption
  return async photo => {
    const unsavedTexts = unsavedTextsRef.current
    const storedText = photo.caption ?? ''
    const text = await requestText({
      label: title,
      placeholder,
      initialText: unsavedTexts.get(photo.id) ?? storedText,
      maxLength: MAX_CAPTION_LENGTH,
      isOptional: true,
      isMultiline: true,
    })
    if (text !== undefined && text !== storedText) {
      unsavedTexts.set(photo.id, text)
      await changePhotoCaption(context, photo, text)
    }
    unsavedTexts.delete(photo.id)
  }
}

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
