import { createFakeServices } from '../../../dev/services.fake'
import { createArchive, restoreArchive } from '../../../testing/backup'
import { restartStore, waitForTransactions } from '../../../testing/library'
import { seedRoom } from '../../../testing/rooms'
import { deleteCat } from '../cat-actions'
import { deleteRoom } from '../room-actions'
import { loadRoomDraft, storeRoomDraft } from '../room-draft-actions'

const DRAFT = { name: 'Secret attic', shapes: [] }

let services
let context
let room

beforeEach(async () => {
  services = createFakeServices()
  room = (await seedRoom(services)).room
  context = await restartStore(services)
})

async function isDraftInStorage() {
  await waitForTransactions(context)
  return JSON.stringify(await services.records.readAll()).includes(DRAFT.name)
}

test('deletes a room’s draft with the room', async () => {
  await storeRoomDraft(context, room.id, DRAFT)
  await deleteRoom(context, room.id)

  expect(await isDraftInStorage()).toBe(false)
})

test('deletes the drafts of a cat’s rooms, saved and new, with the cat', async () => {
  await storeRoomDraft(context, room.id, DRAFT)
  await storeRoomDraft(context, room.catId, DRAFT)
  await deleteCat(context, room.catId)

  expect(await isDraftInStorage()).toBe(false)
})

test('stores no draft for a deleted room', async () => {
  await deleteRoom(context, room.id)
  await storeRoomDraft(context, room.id, DRAFT)

  expect(await isDraftInStorage()).toBe(false)
})

test('leaves a draft out of a backup', async () => {
  await storeRoomDraft(context, room.id, DRAFT)
  const otherContext = await restartStore(createFakeServices())

  await restoreArchive(otherContext, await createArchive(context))

  expect(await loadRoomDraft(otherContext, room.id)).toBeNull()
})

test('keeps the previous draft when a write fails', async () => {
  await storeRoomDraft(context, room.id, DRAFT)
  services.disk.fault = 'full'
  await storeRoomDraft(context, room.id, { ...DRAFT, name: 'Cellar' })

  expect(await loadRoomDraft(await restartStore(services), room.id)).toEqual(DRAFT)
})

test('ignores a damaged draft', async () => {
  services.records.values.set(`roomDraft:${room.id}`, '{"name":')

  expect(await loadRoomDraft(context, room.id)).toBeNull()
})
