import { getRoomLogs } from '@/domain/library'
import { useAppContext } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { deleteRoom, requireRoom } from '@/store/room-actions'

import { useConfirmation } from '../ui/use-confirmation'

/** Returns a function that confirms, deletes the room, and resolves with true when it did. */
export function useRoomDeletion(): (roomId: string) => Promise<boolean> {
  const context = useAppContext()
  const { showToast } = useOverlays()
  const requestConfirmation = useConfirmation()
  return async roomId => {
    const { library } = context.store.getState()
    const { name } = requireRoom(library, roomId)
    const logCount = getRoomLogs(library, roomId).length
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
    await deleteRoom(context, roomId)
    showToast({ message: strings.rooms.editor.formatDeleted(name) })
    return true
  }
}
