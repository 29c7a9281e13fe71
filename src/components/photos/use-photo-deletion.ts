import { countBooksWithPhotos } from '@/domain/book'
import { getRenumberedDayOneDate } from '@/domain/day-renumbering'
import { getCatBooks, getCatPhotos } from '@/domain/library'
import { removeByIds } from '@/domain/record-lists'
import type { Cat, Photo } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { deletePhotos, undeletePhotos } from '@/store/deleted-photo-actions'

import { useConfirmation } from '../ui/use-confirmation'
import { useUndoToast } from '../ui/use-undo-toast'

/**
 * Returns a function that confirms, moves photos of `cat` to Recently deleted, offers Undo, and
 * resolves with true when it deleted them.
 */
export function usePhotoDeletion(cat: Cat): (photos: readonly Photo[]) => Promise<boolean> {
  const context = useAppContext()
  const requestConfirmation = useConfirmation()
  const showUndoToast = useUndoToast()
  const deletionStrings = strings.photoChanges.deletion
  return async photos => {
    const { library } = context.store.getState()
    const ids = new Set(photos.map(photo => photo.id))
    const catPhotos = getCatPhotos(library, cat.id)
    const remainingPhotos = removeByIds(catPhotos, ids)
    const bookCount = countBooksWithPhotos(getCatBooks(library, cat.id), ids)
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: deletionStrings.formatTitle(ids.size),
      message:
        deletionStrings.formatMessage(ids.size, bookCount) +
        strings.photoChanges.formatRenumbering(
          cat.name,
          getRenumberedDayOneDate(cat, catPhotos, remainingPhotos)
        ),
      confirmLabel: strings.common.delete,
      isDestructive: true,
    })
    if (!isConfirmed) return false
    await deletePhotos(context, [...ids])
    showUndoToast(deletionStrings.formatDone(ids.size), () => undeletePhotos(context, [...ids]))
    return true
  }
}
