import { getCat } from '@/domain/library'

import { createFakeServices } from '../../../dev/services.fake'
import { createArchive, restoreArchive, startFullLibrary } from '../../../testing/backup'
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

describe('when a restore joins the cat with the backup’s', () => {
  /** Resolves with the id of the remaining cat. */
  async function restoreAndJoin() {
    const source = await startFullLibrary()
    const storedCat = getCat(context.store.getState().library, room.catId)
    const pairs = [{ storedCat, incomingCat: source.cat }]
    await restoreArchive(context, await createArchive(source.context), undefined, pairs)
    return source.cat.id
  }

  test('gives the draft of a new room to the remaining cat', async () => {
    await storeRoomDraft(context, room.catId, DRAFT)
    const catId = await restoreAndJoin()

    expect(await loadRoomDraft(context, catId)).toEqual(DRAFT)
  })

  test('keeps the draft of a saved room', async () => {
    await storeRoomDraft(context, room.id, DRAFT)
    await restoreAndJoin()

    expect(await loadRoomDraft(context, room.id)).toEqual(DRAFT)
  })

  test('leaves no draft once the remaining cat is deleted', async () => {
    await storeRoomDraft(context, room.catId, DRAFT)
    await deleteCat(context, await restoreAndJoin())

    expect(await isDraftInStorage()).toBe(false)
  })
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
