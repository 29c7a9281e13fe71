import { listRecords } from '@/domain/library'
import { getPhotoUri } from '@/storage/photo-files'
import { loadAppContext } from '@/store/hydration'

import { restartStore, waitForTransactions } from './library'
import { createFakeServices } from '../dev/services.fake'

export const FAULTS = {
  fails: (disk, writeNumber) => disk.failWrite(writeNumber),
  'stops the app': (disk, writeNumber) => disk.stopAtWrite(writeNumber),
}

/** Returns a device with the fixture's records and files, which generates the same ids each time. */
async function copyFixture(fixture) {
  const services = createFakeServices()
  const source = fixture.services
  for (const [key, value] of source.records.values) services.records.values.set(key, value)
  for (const path of source.files.listFiles(source.files.documentDirectoryUri)) {
    const uri = source.files.documentDirectoryUri + path
    services.files.setBytes(uri, source.files.getBytes(uri))
  }
  let idCount = 0
  services.device.createUuid = () =>
    `ffffffff-0000-4000-8000-${String(++idCount).padStart(12, '0')}`
  return { ...fixture, services, context: await restartStore(services) }
}

/** Restarts the app, checks that each photo record has its intact file, and returns the state. */
export async function readStateAfterRestart(services) {
  const context = await restartStore(services)
  const { library, settings, entitlement, unreadableKeys } = context.store.getState()
  const records = listRecords(library)
  for (const photo of records.photos) {
    expect(await services.files.getHash(getPhotoUri(services.files, photo.id))).toBe(
      photo.contentHash
    )
  }
  expect(unreadableKeys).toEqual([])
  return { ...records, settings, entitlement }
}

async function runOperation(fixture, operation, scheduleFault = () => undefined) {
  const device = await copyFixture(fixture)
  const { disk } = device.services
  const initialWriteCount = disk.writeCount
  scheduleFault(disk)
  const isResolved = await operation(device).then(
    () => true,
    () => false
  )
  await waitForTransactions(device.context)
  const writeCount = disk.writeCount - initialWriteCount
  return { device, isResolved, writeCount, state: await readStateAfterRestart(device.services) }
}

/** Runs `operation` once for each of its writes, with the fault at that write. */
export async function runWithEachFault(fixture, operation, scheduleFault) {
  const { state: oldState } = await runOperation(fixture, async () => undefined)
  const { state: newState, writeCount } = await runOperation(fixture, operation)
  expect(newState).not.toEqual(oldState)
  const results = []
  for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) {
    results.push(await runOperation(fixture, operation, disk => scheduleFault(disk, writeNumber)))
  }
  return { oldState, newState, results }
}

/** Starts the store with a fault at one of the writes of its start-up. */
export async function startWithFault(services, scheduleFault, writeNumber) {
  services.disk.restart()
  scheduleFault(services.disk, writeNumber)
  await waitForTransactions(await loadAppContext(services))
}
