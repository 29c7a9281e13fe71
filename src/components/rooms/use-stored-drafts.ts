import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect, useRef, useState } from 'react'

import type { Room, RoomContent } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { deleteRoomDraft, loadRoomDraft, storeRoomDraft } from '@/store/room-draft-actions'

interface DraftSummary {
  /** Undefined for a new room. */
  roomId: string | undefined
  name: string
}

/** Returns the stored draft of `ownerId`, null for none, and undefined while it loads. */
export function useStoredDraft(ownerId: string): RoomContent | null | undefined {
  const context = useAppContext()
  const [draft, setDraft] = useState<RoomContent | null>()
  useEffect(() => {
    void loadRoomDraft(context, ownerId).then(setDraft)
  }, [context, ownerId])
  return draft
}

/** Lists the drafts of a cat's new room and of its `rooms`, read whenever the screen gains focus. */
export function useDraftSummaries(catId: string, rooms: readonly Room[]): DraftSummary[] {
  const context = useAppContext()
  const [summaries, setSummaries] = useState<DraftSummary[]>([])
  useFocusEffect(
    useCallback(() => {
      const loads = [undefined, ...rooms.map(room => room.id)].map(async roomId => {
        const draft = await loadRoomDraft(context, roomId ?? catId)
        return draft ? [{ roomId, name: draft.name }] : []
      })
      void Promise.all(loads).then(results => setSummaries(results.flat()))
    }, [catId, context, rooms])
  )
  return summaries
}

/** Stores `edits` after each change, and deletes the stored draft once they are null again. */
export function useDraftStorage(
  ownerId: string,
  edits: RoomContent | null,
  isInitiallyStored: boolean
): void {
  const context = useAppContext()
  const isStoredRef = useRef(isInitiallyStored)
  useEffect(() => {
    if (edits) void storeRoomDraft(context, ownerId, edits)
    else if (isStoredRef.current) void deleteRoomDraft(context, ownerId)
    isStoredRef.current = edits !== null
  }, [context, edits, ownerId])
}
