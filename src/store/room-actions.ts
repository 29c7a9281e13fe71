import { RecordNotFoundError, RoomLimitError } from '@/domain/errors'
import { getCat, getRoom, type Library } from '@/domain/library'
import type { Room, Shape } from '@/domain/schemas'

import {
  getCurrentTimestamp,
  getNextUpdatedAt,
  isUnlocked,
  type AppContext,
  type AppState,
} from './app-context'
import { requireCat } from './cat-actions'
import { commitDeletion } from './deletions'
import { commitChanges, runTransaction } from './transactions'

/** Counted across all cats. */
const FREE_ROOM_COUNT = 1

interface RoomInput {
  name: string
  shapes: readonly Shape[]
}

/** A room whose cat is missing does not count, because no screen can delete it. */
export function canAddRoom(state: AppState): boolean {
  const { library } = state
  const visibleRooms = library.rooms.filter(room => getCat(library, room.catId) !== undefined)
  return isUnlocked(state) || visibleRooms.length < FREE_ROOM_COUNT
}

export function requireRoom(library: Library, roomId: string): Room {
  const room = getRoom(library, roomId)
  if (!room) throw new RecordNotFoundError(`room not found: roomId=${roomId}`)
  return room
}

export function addRoom(context: AppContext, catId: string, input: RoomInput): Promise<Room> {
  return runTransaction(context, async state => {
    requireCat(state.library, catId)
    if (!canAddRoom(state)) {
      throw new RoomLimitError(`room limit reached: roomCount=${state.library.rooms.length}`)
    }
    const timestamp = getCurrentTimestamp(context)
    const room: Room = {
      id: context.services.device.createUuid(),
      catId,
      name: input.name.trim(),
      shapes: [...input.shapes],
      createdAt: timestamp,
      updatedAt: timestamp,
    }
    await commitChanges(context, { rooms: [room] })
    return room
  })
}

export function updateRoom(context: AppContext, roomId: string, input: RoomInput): Promise<void> {
  return runTransaction(context, ({ library }) => {
    const previousRoom = requireRoom(library, roomId)
    const room: Room = {
      ...previousRoom,
      name: input.name.trim(),
      shapes: [...input.shapes],
      updatedAt: getNextUpdatedAt(context, previousRoom.updatedAt),
    }
    return commitChanges(context, { rooms: [room] })
  })
}

/** Deletes the room with its logs. */
export function deleteRoom(context: AppContext, roomId: string): Promise<void> {
  return runTransaction(context, () => commitDeletion(context, { roomIds: [roomId] }))
}
