import { getCat, getRoom } from '@/domain/library'
import type { RoomContent } from '@/domain/schemas'
import { createErrorLogger } from '@/services/logger'
import { readRoomDraft, removeRoomDrafts, writeRoomDraft } from '@/storage/room-drafts'

import type { AppContext } from './app-context'
import { runTransaction } from './transactions'

// `ownerId` is the room's id, or the cat's for a new room. A draft is a safeguard for the editor's
// state, so these actions log a failure and do not reject.

export function loadRoomDraft(context: AppContext, ownerId: string): Promise<RoomContent | null> {
  const { records, logger } = context.services
  return runTransaction(context, () => readRoomDraft(records, ownerId)).catch((error: unknown) => {
    logger.logError('loadRoomDraft', error)
    return null
  })
}

/** Stores nothing once the owner is deleted, so that no draft outlives it. */
export function storeRoomDraft(
  context: AppContext,
  ownerId: string,
  content: RoomContent
): Promise<void> {
  const { records, logger } = context.services
  return runTransaction(context, async ({ library }) => {
    const owner = getRoom(library, ownerId) ?? getCat(library, ownerId)
    if (owner) await writeRoomDraft(records, ownerId, content)
  }).catch(createErrorLogger(logger, 'storeRoomDraft'))
}

export function deleteRoomDraft(context: AppContext, ownerId: string): Promise<void> {
  const { records, logger } = context.services
  return runTransaction(context, () => removeRoomDrafts(records, [ownerId])).catch(
    createErrorLogger(logger, 'deleteRoomDraft')
  )
}
