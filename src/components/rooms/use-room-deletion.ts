import { getRoomLogs } from '@/domain/library'
import type { Room } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { deleteRoom } from '@/store/room-actions'

import { useConfirmation } from '../ui/use-confirmation'

/** Returns a function that confirms, deletes the room, and resolves with true when it did. */
export function useRoomDeletion(): (room: Room) => Promise<boolean> {
  const context = useAppContext()
  const { showToast } = useOverlays()
  const requestConfirmation = useConfirmation()
  return async ({ id, name }) => {
    const logCount = getRoomLogs(context.store.getState().library, id).length
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: strings.rooms.editor.formatDeleteTitle(name),
      message: strings.common.permanentDeletion,
      acknowledgment: strings.common.formatDeletion(
        strings.backup.formatRecordCounts({ logs: logCount }, strings.rooms.editor.drawing)
      ),
      confirmLabel: strings.common.delete,
      isDestructive: true,
    })
    if (!isConfirmed) return false
    await deleteRoom(context, id)
    showToast({ message: strings.rooms.editor.formatDeleted(name) })
    return true
  }
}
