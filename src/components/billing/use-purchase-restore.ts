import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { restorePurchases } from '@/store/purchase-actions'

/** Restores the purchase. Success needs no toast, because the caller then shows the unlock. */
export function usePurchaseRestore(): AsyncAction<[]> {
  const context = useAppContext()
  const { showToast } = useOverlays()
  return useAsyncAction(async () => {
    const outcome = await restorePurchases(context)
    if (outcome === 'pending') showToast({ ...strings.unlock.pending, tone: 'info' })
    if (outcome === 'none') showToast({ ...strings.unlock.nothingToRestore, tone: 'error' })
  })
}
