import type { Book } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { deleteBook } from '@/store/book-actions'

import { useConfirmation } from '../ui/use-confirmation'

/** Returns a function that confirms, deletes the book, and resolves with true when it did. */
export function useBookDeletion(): (book: Book) => Promise<boolean> {
  const context = useAppContext()
  const { showToast } = useOverlays()
  const requestConfirmation = useConfirmation()
  const deletionStrings = strings.books.deletion
  return async ({ id, title }) => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: deletionStrings.formatTitle(title),
      message: deletionStrings.message,
      confirmLabel: strings.common.delete,
      isDestructive: true,
    })
    if (!isConfirmed) return false
    await deleteBook(context, id)
    showToast({ message: deletionStrings.done })
    return true
  }
}
