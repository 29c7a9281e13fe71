import { useAppContext } from '@/hooks/use-app-context'
import { canAddRoom } from '@/store/room-actions'

import { useUnlockSheet } from '../billing/use-unlock-sheet'

/** Returns a function that offers the unlock at the room limit, and resolves with `canAddRoom`. */
export function useRoomLimit(): () => Promise<boolean> {
  const { store } = useAppContext()
  const showUnlockSheet = useUnlockSheet()
  return async () => canAddRoom(store.getState()) || showUnlockSheet()
}
