import { getCatRooms, getCats } from '@/domain/library'
import { useAppContext } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { canAddRoom } from '@/store/room-actions'

import { useUnlockSheet } from '../billing/use-unlock-sheet'

/** Returns a function that offers the unlock at the room limit, and resolves with `canAddRoom`. */
export function useRoomLimit(): () => Promise<boolean> {
  const { store } = useAppContext()
  const showUnlockSheet = useUnlockSheet()
  return async () => {
    const state = store.getState()
    const roomOwner = getCats(state.library).find(
      cat => getCatRooms(state.library, cat.id).length > 0
    )
    if (!roomOwner || canAddRoom(state)) return true
    return showUnlockSheet(strings.unlock.reasons.formatRoom(roomOwner.name))
  }
}
