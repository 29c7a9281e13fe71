import { getCoveringCrop, type Framing } from '@/domain/crop'
import type { Photo } from '@/domain/schemas'
import { parseOptionalText } from '@/domain/text'

import type { AppContext } from './app-context'
import { updatePhoto } from './photo-actions'

/** `text` has at most `MAX_CAPTION_LENGTH` characters. Blank text removes the caption. */
export function changePhotoCaption(context: AppContext, photo: Photo, text: string): Promise<void> {
  // Pasted line breaks would push the text off the print.
  const caption = parseOptionalText(text.replace(/\s*[\r\n]\s*/g, ' '))
  return updatePhoto(context, photo, () => ({ caption }))
}

export function toggleFavorite(context: AppContext, photo: Photo): Promise<void> {
  return updatePhoto(context, photo, ({ isFavorite }) => ({ isFavorite: !isFavorite }))
}

/** Replaces the photo's alignment. The `manual` status keeps automatic alignment from undoing it. */
export function cropPhoto(context: AppContext, photo: Photo, framing: Framing): Promise<void> {
  return updatePhoto(context, photo, () => ({
    rotationDegrees: framing.rotationDegrees,
    crop: getCoveringCrop(framing.crop, photo),
    alignment: null,
    alignmentStatus: 'manual',
    suggestedEyePoints: null,
  }))
}
