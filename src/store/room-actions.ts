import { RecordNotFoundError, RoomLimitError } from '@/domain/errors'
import { getCatRooms, getCats, getRoom, getRoomLogs, type Library } from '@/domain/library'
import { listRemovedShapes } from '@/domain/log-anchors'
import type { Room, RoomContent } from '@/domain/schemas'

import {
  applyEdits,
  createRecordFields,
  isUnlocked,
  type AppContext,
  type AppState,
} from './app-context'
import { requireCat } from './cat-actions'
import { deleteRecord } from './deletions'
import { commitChanges, runTransaction } from './transactions'

/** Counted across all cats. */
const FREE_ROOM_COUNT = 1

/** A room whose cat is missing does not count, because no screen can delete it. */
export function canAddRoom(state: AppState): boolean {
  const { library } = state
  const visibleRooms = getCats(library).flatMap(cat => getCatRooms(library, cat.id))
  return isUnlocked(state) || visibleRooms.length < FREE_ROOM_COUNT
}

export function requireRoom(library: Library, roomId: string): Room {
  const room = getRoom(library, roomId)
  if (!room) throw new RecordNotFoundError(`room not found: roomId=${roomId}`)
  return room
}

export function addRoom(context: AppContext, catId: string, input: RoomContent): Promise<Room> {
  return runTransaction(context, async state => {
    requireCat(state.library, catId)
    if (!canAddRoom(state)) {
      throw new RoomLimitError(`room limit reached: freeRoomCount=${FREE_ROOM_COUNT}`)
    }
    const fields = createRecordFields(context)
    const room: Room = {
      ...fields,
      catId,
      name: input.name.trim(),
      shapes: [...input.shapes],
      removedShapes: [],
      createdAt: fields.updatedAt,
    }
    await commitChanges(context, { rooms: [room] })
    return room
  })
}

export function updateRoom(context: AppContext, roomId: string, input: RoomContent): Promise<void> {
  return runTransaction(context, ({ library }) => {
    const storedRoom = requireRoom(library, roomId)
    const room = applyEdits(context, storedRoom, {
      name: input.name.trim(),
      shapes: [...input.shapes],
      removedShapes: listRemovedShapes(storedRoom, input.shapes, getRoomLogs(library, roomId)),
    })
    return commitChanges(context, { rooms: [room] })
  })
}

/** Deletes the room with its logs. */
export function deleteRoom(context: AppContext, roomId: string): Promise<void> {
  return deleteRecord(context, 'rooms', roomId)
}
