import { strFromU8 } from 'fflate'

import { listSnapshotUris } from '@/storage/snapshots'

import { cycleForeground, startFullLibrary } from '../../../testing/backup'
import { getStateRecords, restartStore, waitForTransactions } from '../../../testing/library'
import { deleteCat } from '../cat-actions'
import { deletePhotos, purgeDeletedPhotos } from '../deleted-photo-actions'
import { deleteRoamLog } from '../log-actions'
import { updateSettings } from '../settings-actions'
import { refreshSnapshot, startSnapshotRefresh } from '../snapshot-actions'

async function startLibraryWithSnapshots() {
  const library = await startFullLibrary()
  await refreshSnapshot(library.context)
  return library
}

function readAllSnapshots({ files }) {
  return listSnapshotUris(files)
    .map(uri => strFromU8(files.getBytes(uri)))
    .join()
}

describe('refreshing', () => {
  let context
  let services
  let stopRefresh

  beforeEach(async () => {
    ;({ context, services } = await startLibraryWithSnapshots())
    stopRefresh = startSnapshotRefresh(context)
  })

  afterEach(() => {
    stopRefresh()
    jest.useRealTimers()
  })

  test('each move to the background replaces the older of two snapshots', async () => {
    for (const overlayOpacity of [0.1, 0.2, 0.3]) {
      await updateSettings(context, { overlayOpacity })
      await cycleForeground(context)
    }

    expect(readAllSnapshots(services).match(/(?<="overlayOpacity":)[\d.]+/g)).toEqual([
      '0.3',
      '0.2',
    ])
  })

  test('a change is in a snapshot after five idle seconds', async () => {
    jest.useFakeTimers()
    await updateSettings(context, { overlayOpacity: 0.7 })

    await jest.advanceTimersByTimeAsync(5001)

    expect(readAllSnapshots(services)).toContain('"overlayOpacity":0.7')
  })

  test('an unchanged library is not written again', async () => {
    await cycleForeground(context)
    const { writeCount } = services.disk

    await cycleForeground(context)

    expect(services.disk.writeCount).toBe(writeCount)
  })

  test('a failed write leaves both snapshots', async () => {
    const expected = readAllSnapshots(services)
    services.disk.fault = 'shortWrite'

    await cycleForeground(context)

    expect(readAllSnapshots(services)).toBe(expected)
  })
})

describe('a final deletion', () => {
  test('of a log leaves no snapshot with its note', async () => {
    const { context, services, logs } = await startLibraryWithSnapshots()

    await deleteRoamLog(context, logs[0].id)
    await waitForTransactions(context)

    expect(readAllSnapshots(services)).not.toContain(logs[0].note)
  })

  test('of a photo is not undone by a repair', async () => {
    const { context, services, photos, otherPhoto } = await startLibraryWithSnapshots()
    await deletePhotos(context, [otherPhoto.id])
    await purgeDeletedPhotos(context, [otherPhoto.id])
    await waitForTransactions(context)
    services.records.values.clear()

    expect(getStateRecords(await restartStore(services)).photos).toEqual(photos)
  })

  test('of every cat leaves no file', async () => {
    const { context, services, cat, otherCat, otherPhoto } = await startLibraryWithSnapshots()
    await deletePhotos(context, [otherPhoto.id])

    await deleteCat(context, cat.id)
    await deleteCat(context, otherCat.id)
    await waitForTransactions(context)

    expect(services.files.listFiles(services.files.documentDirectoryUri)).toEqual([])
  })

  test('that cannot write a snapshot keeps the other records in the last one', async () => {
    const { context, services, logs } = await startLibraryWithSnapshots()
    services.disk.fault = 'rejectedWrite'

    await deleteRoamLog(context, logs[0].id)
    await waitForTransactions(context)

    expect(readAllSnapshots(services)).toContain(logs[1].id)
  })

  test('that could not write a snapshot finishes at the next launch', async () => {
    const { context, services, logs } = await startLibraryWithSnapshots()
    services.disk.fault = 'rejectedWrite'
    await deleteRoamLog(context, logs[0].id)
    await waitForTransactions(context)
    services.disk.fault = null

    await restartStore(services)

    expect(readAllSnapshots(services)).not.toContain(logs[0].note)
  })

  test('that stops at any write leaves the snapshots matching the library', async () => {
    let wasStopped = true
    for (let writeNumber = 1; wasStopped; writeNumber++) {
      const { context, services, cat } = await startLibraryWithSnapshots()
      services.disk.stopAtWrite(writeNumber)
      await Promise.allSettled([deleteCat(context, cat.id)])
      await waitForTransactions(context)
      wasStopped = services.disk.isStopped

      const { cats } = getStateRecords(await restartStore(services))

      const storedText = readAllSnapshots(services) + [...services.records.values.values()].join()
      expect(/Miso|In the sink/.test(storedText)).toBe(cats.length === 2)
    }
  })
})
