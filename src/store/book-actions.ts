import { replaceBookPhotos } from '@/domain/book'
import { getBook, getCatPhotos } from '@/domain/library'
import type { Book } from '@/domain/schemas'

import { applyEdits, type AppContext } from './app-context'
import { requireCat } from './cat-actions'
import { deleteRecord } from './deletions'
import { commitChanges, runTransaction } from './transactions'

export type BookChanges = Partial<Omit<Book, 'id' | 'catId' | 'updatedAt'>>

/** Applies `changes` to the stored book with the id of `draft`, or to `draft` if none is stored. */
export function saveBook(context: AppContext, draft: Book, changes: BookChanges): Promise<void> {
  return runTransaction(context, ({ library }) => {
    requireCat(library, draft.catId)
    const book = getBook(library, draft.id) ?? draft
    const { photoIds, ...otherChanges } = changes
    const photoFields =
      photoIds && replaceBookPhotos(book, photoIds, getCatPhotos(library, book.catId))
    const edits = { ...photoFields, ...otherChanges }
    return commitChanges(context, { books: [applyEdits(context, book, edits)] })
  })
}

/** Deletes the book, but none of its photos. */
export function deleteBook(context: AppContext, bookId: string): Promise<void> {
  return deleteRecord(context, 'books', bookId)
}
