import { strToU8 } from 'fflate'
import { readFileSync } from 'node:fs'

import { listRecords } from '@/domain/library'
import { getRecordKey, RECORD_TYPES } from '@/domain/record-types'
import { listSnapshotUris } from '@/storage/snapshots'

import { createFakeServices } from '../../../dev/services.fake'
import { restoreArchive, startEmptyLibrary } from '../../../testing/backup'
import { createId, getStateRecords, restartStore } from '../../../testing/library'
import { FAULTS, startWithFault } from '../../../testing/write-faults'

function readFixture(version, name) {
  return Uint8Array.from(readFileSync(`testing/fixtures/format-${version}/${name}`))
}

function readFixtureValues(version) {
  return JSON.parse(new TextDecoder().decode(readFixture(version, 'records.json')))
}

function createPhone(values) {
  const services = createFakeServices()
  for (const [key, value] of Object.entries(values))
    services.records.values.set(key, JSON.stringify(value))
  return services
}

function getValuesByKey(context) {
  const { library, settings, entitlement } = context.store.getState()
  const records = listRecords(library)
  const entries = RECORD_TYPES.flatMap(type =>
    records[type].map(record => [getRecordKey(type, record.id), record])
  )
  return { ...Object.fromEntries(entries), settings, entitlement }
}

describe.each([1, 2])('format %d, which every later version must open', version => {
  test('keeps every stored field', async () => {
    const values = readFixtureValues(version)
    const expectedEntries = Object.entries(values).filter(([, value]) => typeof value === 'object')

    const context = await restartStore(createPhone(values))

    expect(getValuesByKey(context)).toMatchObject(Object.fromEntries(expectedEntries))
  })

  test('has an archive that restores the same records', async () => {
    const target = await startEmptyLibrary()

    await restoreArchive(target, readFixture(version, 'backup.zip'))

    const stored = await restartStore(createPhone(readFixtureValues(version)))
    expect(getStateRecords(target)).toEqual(getStateRecords(stored))
  })
})

describe('the migration of format 1', () => {
  const values = readFixtureValues(1)
  const listValues = prefix =>
    Object.entries(values).flatMap(([key, value]) => (key.startsWith(prefix) ? [value] : []))
  let expectedRecords

  beforeAll(async () => {
    expectedRecords = getStateRecords(await restartStore(createPhone(values)))
  })

  test('treats an alignment as manual', () => {
    const alignedPhotos = expectedRecords.photos.filter(photo => photo.alignment !== null)

    expect(alignedPhotos).toMatchObject([{ alignmentStatus: 'manual' }])
  })

  test('can stop at any write and be repeated', async () => {
    let wasStopped = true
    for (let writeNumber = 1; wasStopped; writeNumber++) {
      const services = createPhone(values)
      await startWithFault(services, FAULTS['stops the app'], writeNumber)
      wasStopped = services.disk.isStopped

      expect(getStateRecords(await restartStore(services))).toEqual(expectedRecords)
    }
  })

  test('opens the library on a full disk', async () => {
    const services = createPhone(values)
    services.disk.fault = 'full'

    expect(getStateRecords(await restartStore(services))).toEqual(expectedRecords)
  })

  test('finishes a pending deletion', async () => {
    const id = createId()
    const bookIds = listValues('book:').map(book => book.id)
    const deletion = { id, catIds: [], photoIds: [], roomIds: [], logIds: [], bookIds }
    const services = createPhone({ ...values, [`deletion:${id}`]: deletion })

    await restartStore(services)

    expect([...services.records.values.keys()].join()).not.toMatch(/book:|deletion:/)
  })

  describe.each(['current-1.json', 'recovery-1.json'])('with the snapshot %s only', fileName => {
    let services

    beforeEach(() => {
      services = createFakeServices()
      const lists = ['cat', 'photo', 'room', 'log', 'book'].map(name => [
        `${name}s`,
        listValues(`${name}:`),
      ])
      const snapshot = {
        format: 'purrlapse-backup',
        formatVersion: 1,
        ...Object.fromEntries(lists),
      }
      const uri = `${services.files.documentDirectoryUri}snapshots/${fileName}`
      services.files.setBytes(uri, strToU8(JSON.stringify(snapshot)))
    })

    test('repairs the library', async () => {
      expect(getStateRecords(await restartStore(services))).toEqual(expectedRecords)
    })

    test('writes a current snapshot', async () => {
      await restartStore(services)

      expect(listSnapshotUris(services.files)[0]).toMatch(/current-2\.json$/)
    })
  })
})
