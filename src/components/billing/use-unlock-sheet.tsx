import { useAppContext } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { isUnlocked } from '@/store/app-context'

import { UnlockSheet } from './UnlockSheet'

/** Returns a function that shows the Unlock sheet, and resolves with the unlock status after it. */
export function useUnlockSheet(): () => Promise<boolean> {
  const { store } = useAppContext()
  const { showSheet } = useOverlays()
  return async () => {
    await showSheet(close => <UnlockSheet close={() => close()} />)
    return isUnlocked(store.getState())
  }
}
