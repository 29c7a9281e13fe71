import type { Room, RoomContent } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { isUnlocked } from '@/store/app-context'
import { addRoom } from '@/store/room-actions'

import { useRoomLimit } from './use-room-limit'
import { useConfirmation } from '../ui/use-confirmation'

/** Returns a function that adds a room, and resolves with null when the user cancels. */
export function useRoomCreation(catId: string): (content: RoomContent) => Promise<Room | null> {
  const context = useAppContext()
  const checkRoomLimit = useRoomLimit()
  const requestConfirmation = useConfirmation()
  return async content => {
    if (!(await checkRoomLimit())) return null
    const isBlankFreeRoom = content.shapes.length === 0 && !isUnlocked(context.store.getState())
    if (isBlankFreeRoom && !(await requestConfirmation(strings.rooms.editor.blankRoom))) return null
    return addRoom(context, catId, content)
  }
}
