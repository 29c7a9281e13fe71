import { RecordNotFoundError, RoomLimitError } from '@/domain/errors'
import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import { createRoom, getStateRecords, restartStore, seedCat } from '../../../testing/library'
import { seedRoom } from '../../../testing/rooms'
import { addRoamLog, deleteRoamLog, updateRoamLog } from '../log-actions'
import { addRoom, deleteRoom, updateRoom } from '../room-actions'

const ROOM_INPUT = { name: 'Attic', shapes: [] }
const LOG_INPUT = { note: '', loggedAt: '2025-03-05T12:00:00Z' }

let services

beforeEach(() => {
  services = createFakeServices()
})

test('refuses the second of two concurrent rooms in the free version', async () => {
  const { cat } = await seedCat(services)
  const context = await restartStore(services)

  const results = [addRoom(context, cat.id, ROOM_INPUT), addRoom(context, cat.id, ROOM_INPUT)]

  await expect(results[1]).rejects.toThrow(RoomLimitError)
  expect(getStateRecords(context).rooms).toEqual([await results[0]])
})

test('does not count a room whose cat is unreadable against the free limit', async () => {
  const { room } = await seedRoom(services)
  services.records.values.set(`cat:${room.catId}`, '{"id":')
  const { cat } = await seedCat(services)

  const result = addRoom(await restartStore(services), cat.id, ROOM_INPUT)

  await expect(result).resolves.toMatchObject({ catId: cat.id })
})

test('edits a room that is over the free limit', async () => {
  const { room } = await seedRoom(services)
  const extraRoom = createRoom({ catId: room.catId })
  await writeRecords(services.records, { rooms: [extraRoom] })

  await updateRoom(await restartStore(services), extraRoom.id, ROOM_INPUT)

  expect(getStateRecords(await restartStore(services)).rooms[1].name).toBe('Attic')
})

test('refuses a log for a deleted room', async () => {
  const { room } = await seedRoom(services)
  const context = await restartStore(services)
  await deleteRoom(context, room.id)

  const result = addRoamLog(context, room.id, { x: 0, y: 0 }, LOG_INPUT)

  await expect(result).rejects.toThrow(RecordNotFoundError)
})

test('refuses to edit a deleted log', async () => {
  const { logs } = await seedRoom(services, { logs: [{}] })
  const context = await restartStore(services)
  await deleteRoamLog(context, logs[0].id)

  await expect(updateRoamLog(context, logs[0], LOG_INPUT)).rejects.toThrow(RecordNotFoundError)
})
