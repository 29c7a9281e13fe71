import { listRecords } from '@/domain/library'
import type { Book } from '@/domain/schemas'

import { applyEdits, type AppContext } from './app-context'
import { requireCat } from './cat-actions'
import { commitRecordSet } from './merge-actions'
import { runTransaction } from './transactions'

function getBookEdits({ photoIds, coverPhotoId }: Book, removedIds: Set<string>): Partial<Book> {
  return {
    photoIds: photoIds.filter(id => !removedIds.has(id)),
    coverPhotoId: coverPhotoId !== null && removedIds.has(coverPhotoId) ? null : coverPhotoId,
  }
}

/** Moves photos to the timeline of `catId`, and out of the other cats' books. */
export function movePhotos(
  context: AppContext,
  photoIds: readonly string[],
  catId: string
): Promise<void> {
  return runTransaction(context, ({ library }) => {
    requireCat(library, catId)
    const ids = new Set(photoIds)
    const records = listRecords(library)
    return commitRecordSet(context, {
      ...records,
      photos: records.photos.map(photo =>
        ids.has(photo.id) ? applyEdits(context, photo, { catId }) : photo
      ),
      books: records.books.map(book =>
        book.catId === catId ? book : applyEdits(context, book, getBookEdits(book, ids))
      ),
    })
  })
}
