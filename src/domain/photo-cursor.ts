import type { Photo } from './schemas'

/** A position in a photo list that can be reordered or lose photos. */
export interface PhotoCursor {
  photo: Photo
  index: number
}

/**
 * Finds the photo with `photoId`, in constant time when it is still at `lastIndex`. A deleted photo
 * is replaced by its successor, or else its predecessor. Returns null for an empty list.
 */
export function resolvePhotoCursor(
  photos: readonly Photo[],
  photoId: string,
  lastIndex: number
): PhotoCursor | null {
  const foundIndex =
    photos[lastIndex]?.id === photoId ? lastIndex : photos.findIndex(({ id }) => id === photoId)
  const index = foundIndex >= 0 ? foundIndex : Math.min(lastIndex, photos.length - 1)
  const photo = photos[index]
  return photo ? { photo, index } : null
}
