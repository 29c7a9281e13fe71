import { UnreadableImageError } from './errors'
import type { Photo } from './schemas'

/** The file of one of a book's photos is missing or cannot be decoded. */
export class UnreadableBookPhotoError extends UnreadableImageError {
  override name = 'UnreadableBookPhotoError'

  constructor(readonly photo: Photo) {
    super(`book photo is unreadable: photoId=${photo.id}`)
  }
}

/** The printer failed, or returned a PDF that is damaged or lacks pages. */
export class PdfRenderingError extends Error {
  override name = 'PdfRenderingError'
}
