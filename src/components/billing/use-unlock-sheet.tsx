import { useAppContext } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { isUnlocked } from '@/store/app-context'

import { UnlockSheet } from './UnlockSheet'

/**
 * Returns a function that shows the Unlock sheet, and resolves with the unlock status after it.
 * `reason` is the sheet's first line: one of `strings.unlock.reasons`.
 */
export function useUnlockSheet(): (reason: string) => Promise<boolean> {
  const { store } = useAppContext()
  const { showSheet } = useOverlays()
  return async reason => {
    await showSheet(close => <UnlockSheet reason={reason} close={() => close()} />)
    return isUnlocked(store.getState())
  }
}
