import { getBook } from '@/domain/library'
import type { Book } from '@/domain/schemas'

import { getNextUpdatedAt, type AppContext } from './app-context'
import { requireCat } from './cat-actions'
import { commitDeletion } from './deletions'
import { commitChanges, runTransaction } from './transactions'

export type BookChanges = Partial<Pick<Book, 'title' | 'catName' | 'coverPhotoId' | 'photoIds'>>

/** Applies `changes` to the stored book with the id of `draft`, or to `draft` if none is stored. */
export function saveBook(context: AppContext, draft: Book, changes: BookChanges): Promise<void> {
  return runTransaction(context, ({ library }) => {
    requireCat(library, draft.catId)
    const book = getBook(library, draft.id) ?? draft
    const updatedAt = getNextUpdatedAt(context, book.updatedAt)
    return commitChanges(context, { books: [{ ...book, ...changes, updatedAt }] })
  })
}

/** Deletes the book, but none of its photos. */
export function deleteBook(context: AppContext, bookId: string): Promise<void> {
  return runTransaction(context, () => commitDeletion(context, { bookIds: [bookId] }))
}
