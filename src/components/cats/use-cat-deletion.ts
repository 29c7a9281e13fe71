import { listRecords } from '@/domain/library'
import { countByType, getRecordKey, selectWithDescendants } from '@/domain/record-types'
import type { Cat } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { deleteCat } from '@/store/cat-actions'

import { useConfirmation } from '../ui/use-confirmation'

/** Returns a function that confirms, deletes the cat, and resolves with true when it did. */
export function useCatDeletion(): (cat: Cat) => Promise<boolean> {
  const context = useAppContext()
  const { showToast } = useOverlays()
  const requestConfirmation = useConfirmation()
  return async ({ id, name }) => {
    const records = listRecords(context.store.getState().library)
    const counts = countByType(selectWithDescendants(records, [getRecordKey('cats', id)]))
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: strings.cats.formatDeleteTitle(name),
      message: strings.common.permanentDeletion,
      acknowledgment: strings.common.formatDeletion(
        strings.backup.formatRecordCounts({ ...counts, cats: 0 }, name)
      ),
      confirmLabel: strings.common.delete,
      isDestructive: true,
    })
    if (!isConfirmed) return false
    await deleteCat(context, id)
    showToast({ message: strings.cats.formatDeleted(name) })
    return true
  }
}
