import type { Cat } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { deleteCat, getCatDeletionTargets } from '@/store/cat-actions'

import { useConfirmation } from '../ui/use-confirmation'

/** Returns a function that confirms, deletes the cat, and resolves with true when it did. */
export function useCatDeletion(): (cat: Cat) => Promise<boolean> {
  const context = useAppContext()
  const { showToast } = useOverlays()
  const requestConfirmation = useConfirmation()
  return async ({ id, name }) => {
    const targets = getCatDeletionTargets(context.store.getState().library, id)
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: strings.cats.formatDeleteTitle(name),
      message: strings.cats.formatDeleteMessage(name, {
        photoCount: targets.photoIds.length,
        roomCount: targets.roomIds.length,
        bookCount: targets.bookIds.length,
      }),
      confirmLabel: strings.common.delete,
      isDestructive: true,
    })
    if (!isConfirmed) return false
    await deleteCat(context, id)
    showToast({ message: strings.cats.formatDeleted(name) })
    return true
  }
}
