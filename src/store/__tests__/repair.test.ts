import { strFromU8, strToU8 } from 'fflate'

import { getDeletedPhotos } from '@/domain/library'
import { writeRecords } from '@/storage/records'
import { listSnapshotUris } from '@/storage/snapshots'

import {
  createArchive,
  readLibraryContents,
  restoreArchive,
  startFullLibrary,
} from '../../../testing/backup'
import {
  createLog,
  getStateRecords,
  restartStore,
  waitForTransactions,
} from '../../../testing/library'
import { addCat, updateCat } from '../cat-actions'
import { deletePhotos } from '../deleted-photo-actions'
import { updateSettings } from '../settings-actions'
import { refreshSnapshot } from '../snapshot-actions'

const DAY_MS = 86_400_000

let library
let context
let services

beforeEach(async () => {
  library = await startFullLibrary()
  ;({ context, services } = library)
  await refreshSnapshot(context)
})

function restartAfterReset() {
  services.records.values.clear()
  return restartStore(services)
}

async function restartTwice() {
  await refreshSnapshot(await restartStore(services))
  return restartStore(services)
}

function listCatNames(target) {
  return getStateRecords(target).cats.map(cat => cat.name)
}

describe('after storage is reset', () => {
  test('start-up brings back a library that spans several chunks', async () => {
    const logs = Array.from({ length: 1001 }, () => createLog({ roomId: library.room.id }))
    await writeRecords(services.records, { logs })
    const original = await restartStore(services)
    await refreshSnapshot(original)

    const repaired = await restartAfterReset()

    expect(await readLibraryContents(repaired)).toEqual(await readLibraryContents(original))
  })

  test('start-up counts what it brought back', async () => {
    const { repairedCounts } = (await restartAfterReset()).store.getState()

    expect(repairedCounts).toEqual({ cats: 2, photos: 3, entries: 0, rooms: 1, logs: 2, books: 1 })
  })

  test('the settings return', async () => {
    await updateSettings(context, { overlayOpacity: 0.7, lastBackupAt: '2025-03-01T12:00:00.000Z' })
    await refreshSnapshot(context)

    const { settings } = (await restartAfterReset()).store.getState()

    expect(settings).toEqual(context.store.getState().settings)
  })

  test('a cat that the running app adds joins the others', async () => {
    services.records.values.clear()
    await addCat(context, { name: 'Newcomer', startDate: null })

    expect(listCatNames(await restartTwice())).toEqual(['Miso', 'Zoë', 'Newcomer'])
  })

  test('the running app stores again what no snapshot has', async () => {
    await addCat(context, { name: 'First', startDate: null })
    services.records.values.clear()
    services.clock.advanceTime(1000)
    await addCat(context, { name: 'Second', startDate: null })

    expect(listCatNames(await restartStore(services))).toEqual(['Miso', 'Zoë', 'First', 'Second'])
  })

  test('an older backup does not undo the latest edits', async () => {
    const archive = await createArchive(context)
    await updateCat(context, library.cat.id, { name: 'Mochi', startDate: null })
    await refreshSnapshot(context)
    const repaired = await restartAfterReset()

    await restoreArchive(repaired, archive)

    expect(listCatNames(repaired)).toEqual(['Mochi', 'Zoë'])
  })

  test('the older snapshot stands in for a damaged newer one', async () => {
    services.files.setBytes(listSnapshotUris(services.files)[0], strToU8('{"form'))

    expect(getStateRecords(await restartAfterReset()).photos).toHaveLength(3)
  })

  test('one invalid record in a snapshot costs no other', async () => {
    for (const uri of listSnapshotUris(services.files)) {
      const json = strFromU8(services.files.getBytes(uri))
      services.files.setBytes(uri, strToU8(json.replace('"In the sink"', '7')))
    }

    expect(getStateRecords(await restartAfterReset()).logs).toEqual([library.logs[1]])
  })

  test('a snapshot that cannot be read stops start-up before any write', async () => {
    services.files.readBytes = () => Promise.reject(new Error('read failed'))

    await expect(restartAfterReset()).rejects.toThrow('read failed')
    expect(services.records.values.size).toBe(0)
  })

  test('the library opens on a full disk, and is whole at a later launch', async () => {
    const expected = await readLibraryContents(context)
    services.disk.fault = 'full'
    await restartAfterReset()
    services.disk.fault = null

    expect(await readLibraryContents(await restartStore(services))).toEqual(expected)
  })

  test('a recently deleted photo starts its 30 days again', async () => {
    await deletePhotos(context, [library.otherPhoto.id])
    await refreshSnapshot(context)
    services.clock.advanceTime(29 * DAY_MS)

    const [photo] = getDeletedPhotos((await restartAfterReset()).store.getState().library)

    expect(Date.parse(photo.deletedAt)).toBe(services.clock.getCurrentTime().getTime())
  })
})

describe.each([
  ['damaged', (values, key) => values.set(key, '{')],
  ['lost', (values, key) => values.delete(key)],
])('a %s record', (_, breakRecord) => {
  test.each([
    ['cat', () => `cat:${library.cat.id}`],
    ['photo', () => `photo:${library.otherPhoto.id}`],
    ['room', () => `room:${library.room.id}`],
  ])('of a %s is stored again', async (_, getKey) => {
    const expectedValues = new Map(services.records.values)
    breakRecord(services.records.values, getKey())

    await restartTwice()

    expect(services.records.values).toEqual(expectedValues)
  })
})

test('a repair keeps an edit that is later than the snapshot', async () => {
  await updateCat(context, library.cat.id, { name: 'Mochi', startDate: null })
  services.records.values.set(`room:${library.room.id}`, '{')

  expect(listCatNames(await restartStore(services))).toEqual(['Mochi', 'Zoë'])
})

test('a repair does not undelete a photo that was deleted after the snapshot', async () => {
  await deletePhotos(context, [library.otherPhoto.id])
  await waitForTransactions(context)
  services.records.values.set(`room:${library.room.id}`, '{')

  expect(getStateRecords(await restartStore(services)).photos).toEqual(library.photos)
})

test('a healthy launch reads no snapshot', async () => {
  const readBytes = jest.spyOn(services.files, 'readBytes')

  await restartStore(services)

  expect(readBytes).not.toHaveBeenCalled()
})

describe('the log', () => {
  test('counts the unreadable records of each type', async () => {
    for (const { id } of library.photos) services.records.values.set(`photo:${id}`, '{')

    await restartStore(services)

    expect(await services.logger.readLog()).toContain(
      'parseRecords\n  UnreadableRecordsError recordType=photo recordCount=2\n'
    )
  })

  test('holds no text of an unreadable record', async () => {
    services.records.values.set('cat:Miso', '{"name":"Miso"}')

    await restartStore(services)

    expect(await services.logger.readLog()).not.toContain('Miso')
  })

  test('counts the unreadable records of a snapshot', async () => {
    const [uri] = listSnapshotUris(services.files)
    const manifest = JSON.parse(strFromU8(services.files.getBytes(uri)))
    services.files.setBytes(uri, strToU8(JSON.stringify({ ...manifest, logs: [{}] })))

    await restartAfterReset()

    expect(await services.logger.readLog()).toContain(
      'parseSnapshotRecords\n  UnreadableRecordsError recordType=log recordCount=1\n'
    )
  })
})
