import { useNavigation } from '@react-navigation/native'

import { getCatRooms, getCats } from '@/domain/library'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { loadRoomDraft } from '@/store/room-draft-actions'

import { useRoomLimit } from './use-room-limit'
import { useMenu, type MenuItem } from '../ui/use-menu'

/** Returns the handler that starts a room: blank, from another cat's room, or from its draft. */
export function useNewRoom(catId: string): () => void {
  const context = useAppContext()
  const navigation = useNavigation()
  const checkRoomLimit = useRoomLimit()
  const showMenu = useMenu()
  const startStrings = strings.rooms.start
  const openEditor = (sourceRoomId?: string): void =>
    navigation.navigate('RoomEditor', { catId, sourceRoomId })

  function listCopyItems(): MenuItem[] {
    const { library } = context.store.getState()
    const otherCats = getCats(library).filter(cat => cat.id !== catId)
    return otherCats.flatMap(cat =>
      getCatRooms(library, cat.id).map((room): MenuItem => ({
        icon: 'content-copy',
        title: startStrings.formatCopy(room.name),
        detail: startStrings.formatCopyDetail(cat.name),
        onSelect: () => openEditor(room.id),
      }))
    )
  }

  const { run } = useAsyncAction(async () => {
    if (!(await checkRoomLimit())) return
    const copyItems = listCopyItems()
    if (copyItems.length === 0 || (await loadRoomDraft(context, catId))) {
      openEditor()
      return
    }
    await showMenu(startStrings.title, [
      { icon: 'pencil-outline', title: startStrings.blank, onSelect: () => openEditor() },
      ...copyItems,
    ])
  })
  return () => run()
}
