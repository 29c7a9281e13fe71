import { roomSchema, type RoomContent } from '@/domain/schemas'
import type { RecordStorage } from '@/services/records'

import { removeKeys } from './records'

const roomContentSchema = roomSchema.pick({ name: true, shapes: true })

/**
 * `ownerId` is the room's id, or the cat's for a new room. The prefix is of no record type, so
 * snapshots and backups leave the value out.
 */
function getDraftKey(ownerId: string): string {
  return `roomDraft:${ownerId}`
}

/** Resolves with null when no draft is stored, and rejects when it is unreadable. */
export async function readRoomDraft(
  storage: RecordStorage,
  ownerId: string
): Promise<RoomContent | null> {
  const value = await storage.read(getDraftKey(ownerId))
  return value === null ? null : roomContentSchema.parse(JSON.parse(value))
}

export function writeRoomDraft(
  storage: RecordStorage,
  ownerId: string,
  content: RoomContent
): Promise<void> {
  return storage.write([[getDraftKey(ownerId), JSON.stringify(content)]])
}

/** Copies the value unparsed, and never replaces a draft of `targetOwnerId`. */
export async function copyRoomDraft(
  storage: RecordStorage,
  sourceOwnerId: string,
  targetOwnerId: string
): Promise<void> {
  const value = await storage.read(getDraftKey(sourceOwnerId))
  const targetKey = getDraftKey(targetOwnerId)
  if (value !== null && (await storage.read(targetKey)) === null) {
    await storage.write([[targetKey, value]])
  }
}

export function removeRoomDrafts(storage: RecordStorage, ownerIds: string[]): Promise<void> {
  return removeKeys(storage, ownerIds.map(getDraftKey))
}
