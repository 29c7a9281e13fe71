import { countBooksWithPhotos } from '@/domain/book'
import { getRenumberedDayOneDate } from '@/domain/day-renumbering'
import { getCatBooks, getCatPhotos, getCats, putRecords } from '@/domain/library'
import type { Cat, Photo } from '@/domain/schemas'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { movePhotos } from '@/store/photo-move-actions'

import { useConfirmation } from '../ui/use-confirmation'
import { useMenu } from '../ui/use-menu'

/**
 * Returns a function that asks for another cat, confirms, and moves photos of `cat` there. Returns
 * null when there is no other cat.
 */
export function usePhotoMove(cat: Cat): ((photos: readonly Photo[]) => Promise<void>) | null {
  const context = useAppContext()
  const otherCats = useAppState(state => getCats(state.library)).filter(({ id }) => id !== cat.id)
  const { showToast } = useOverlays()
  const showMenu = useMenu()
  const requestConfirmation = useConfirmation()
  const moveStrings = strings.photoChanges.move

  function formatConsequences(photos: readonly Photo[], targetCat: Cat): string {
    const { library } = context.store.getState()
    const ids = new Set(photos.map(photo => photo.id))
    const bookCount = countBooksWithPhotos(getCatBooks(library, cat.id), ids)
    const nextLibrary = putRecords(library, {
      photos: photos.map(photo => ({ ...photo, catId: targetCat.id })),
    })
    const renumberings = [cat, targetCat].map(affectedCat => {
      const previousPhotos = getCatPhotos(library, affectedCat.id)
      const nextPhotos = getCatPhotos(nextLibrary, affectedCat.id)
      const dayOneDate = getRenumberedDayOneDate(affectedCat, previousPhotos, nextPhotos)
      return strings.photoChanges.formatRenumbering(affectedCat.name, dayOneDate)
    })
    return moveStrings.formatMessage(ids.size, cat.name, bookCount) + renumberings.join('')
  }

  async function confirmAndMove(photos: readonly Photo[], targetCat: Cat): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'swap-horizontal',
      title: moveStrings.formatTitle(photos.length, targetCat.name),
      message: formatConsequences(photos, targetCat),
      confirmLabel: moveStrings.confirm,
    })
    if (!isConfirmed) return
    await movePhotos(
      context,
      photos.map(photo => photo.id),
      targetCat.id
    )
    showToast({ message: moveStrings.formatDone(photos.length, targetCat.name) })
  }

  if (otherCats.length === 0) return null
  return photos =>
    showMenu(
      moveStrings.open,
      otherCats.map(otherCat => ({
        icon: 'cat',
        title: otherCat.name,
        onSelect: () => confirmAndMove(photos, otherCat),
      }))
    )
}
