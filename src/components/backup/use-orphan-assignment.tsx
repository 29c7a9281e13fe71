import { getCats } from '@/domain/library'
import type { Cat, Photo } from '@/domain/schemas'
import { MAX_CAT_NAME_LENGTH } from '@/domain/text'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { addCat } from '@/store/cat-actions'
import { assignOrphanPhotos, deleteOrphanFiles, loadOrphanPhotos } from '@/store/orphan-actions'

import { OrphanSelectionSheet } from './OrphanSelectionSheet'
import { useConfirmation } from '../ui/use-confirmation'
import { useMenu, type MenuItem } from '../ui/use-menu'
import { useProgressTask } from '../ui/use-progress-task'
import { useTextPrompt } from '../ui/use-text-prompt'

/** Shows the photos that belong to no cat, and adds the selected ones to a cat. */
export function useOrphanAssignment(): AsyncAction<[]> {
  const context = useAppContext()
  const { showSheet, showToast } = useOverlays()
  const requestConfirmation = useConfirmation()
  const showMenu = useMenu()
  const promptForText = useTextPrompt()
  const runProgressTask = useProgressTask()
  const orphanStrings = strings.backup.orphans

  async function assignToCat(photos: Photo[], cat: Cat): Promise<void> {
    await assignOrphanPhotos(context, photos, cat.id)
    showToast({ message: orphanStrings.formatAdded(photos.length, cat.name), tone: 'success' })
  }

  async function assignToNewCat(photos: Photo[]): Promise<void> {
    const name = await promptForText({
      label: strings.cats.form.name,
      placeholder: strings.cats.form.namePlaceholder,
      initialText: '',
      maxLength: MAX_CAT_NAME_LENGTH,
    })
    if (name) await assignToCat(photos, await addCat(context, { name, startDate: null }))
  }

  function chooseCat(photos: Photo[]): Promise<void> {
    const catItems = getCats(context.store.getState().library).map((cat): MenuItem => ({
      icon: 'cat',
      title: cat.name,
      onSelect: () => assignToCat(photos, cat),
    }))
    return showMenu(orphanStrings.chooseCat, [
      ...catItems,
      { icon: 'plus', title: orphanStrings.newCat, onSelect: () => assignToNewCat(photos) },
    ])
  }

  async function offerDeletion(photoIds: string[]): Promise<void> {
    const isConfirmed = await requestConfirmation({
      ...orphanStrings.formatUnreadable(photoIds.length),
      confirmLabel: strings.common.delete,
      isDestructive: true,
    })
    if (isConfirmed) await deleteOrphanFiles(context, photoIds)
  }

  return useAsyncAction(async () => {
    const { photos, unreadableIds } = await runProgressTask(
      { title: orphanStrings.loading, icon: 'image-search-outline', unit: 'photo' },
      options => loadOrphanPhotos(context, options)
    )
    if (photos.length > 0) {
      const selectedPhotos = await showSheet<Photo[]>(
        close => <OrphanSelectionSheet photos={photos} close={close} />,
        { isSwipeable: false }
      )
      if (selectedPhotos) await chooseCat(selectedPhotos)
    } else if (unreadableIds.length > 0) {
      await offerDeletion(unreadableIds)
    }
  })
}
