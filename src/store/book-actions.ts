import { getBook, getCatPhotos } from '@/domain/library'
import type { Book, Photo } from '@/domain/schemas'

import { applyEdits, type AppContext } from './app-context'
import { requireCat } from './cat-actions'
import { deleteRecord } from './deletions'
import { commitChanges, runTransaction } from './transactions'

export type BookChanges = Partial<Pick<Book, 'title' | 'catName' | 'coverPhotoId' | 'photoIds'>>

/** A new selection cannot include the photos that are deleted or not restored yet, so they stay. */
function retainAbsentPhotos(
  book: Book,
  changes: BookChanges,
  catPhotos: readonly Photo[]
): BookChanges {
  if (!changes.photoIds) return changes
  const presentIds = new Set(catPhotos.map(photo => photo.id))
  const absentIds = book.photoIds.filter(id => !presentIds.has(id))
  const isCoverAbsent = absentIds.some(id => id === book.coverPhotoId)
  return {
    ...changes,
    photoIds: [...new Set([...changes.photoIds, ...absentIds])],
    ...(isCoverAbsent && { coverPhotoId: book.coverPhotoId }),
  }
}

/** Applies `changes` to the stored book with the id of `draft`, or to `draft` if none is stored. */
export function saveBook(context: AppContext, draft: Book, changes: BookChanges): Promise<void> {
  return runTransaction(context, ({ library }) => {
    requireCat(library, draft.catId)
    const book = getBook(library, draft.id) ?? draft
    const edits = retainAbsentPhotos(book, changes, getCatPhotos(library, book.catId))
    return commitChanges(context, { books: [applyEdits(context, book, edits)] })
  })
}

/** Deletes the book, but none of its photos. */
export function deleteBook(context: AppContext, bookId: string): Promise<void> {
  return deleteRecord(context, 'books', bookId)
}
