import { getDayNumber } from '@/domain/day-count'
import { findHighlight } from '@/domain/highlights'
import { EMPTY_LIBRARY, putRecords } from '@/domain/library'
import { getPhotoUri } from '@/storage/photo-files'
import { readRecords, writeRecords } from '@/storage/records'

import { createFakeServices } from '../../services.fake'
import { loadBirthdaySample, loadSampleLibrary } from '../sample-library'

async function createLoadedLibrary() {
  const services = createFakeServices()
  await loadSampleLibrary(services)
  return { services, ...(await readRecords(services.records)) }
}

describe('the loaded sample library', () => {
  let library

  beforeAll(async () => {
    library = await createLoadedLibrary()
  })

  test('passes the record schemas', () => {
    expect(library.unreadableKeys).toEqual([])
  })

  test('has every sample record', () => {
    expect(library.records.cats.map(cat => cat.name)).toEqual(['Miso', 'Biscuit'])
    expect(library.records.photos).toHaveLength(18)
    expect(library.records.rooms).toHaveLength(1)
    expect(library.records.logs).toHaveLength(41)
    expect(library.records.books).toHaveLength(2)
  })

  test('dates the photos of Miso from Day 38 to Day 314', () => {
    const [miso] = library.records.cats
    const dayNumbers = library.records.photos
      .filter(photo => photo.catId === miso.id)
      .map(photo => getDayNumber(miso.startDate, photo.takenAt))

    expect([dayNumbers[0], dayNumbers.at(-1)]).toEqual([38, 314])
  })

  test('has a file with the recorded hash for each photo', async () => {
    const { files } = library.services
    const { photos } = library.records

    const hashes = await Promise.all(photos.map(({ id }) => files.getHash(getPhotoUri(files, id))))

    expect(hashes).toEqual(photos.map(photo => photo.contentHash))
  })

  test('has an entry of each kind', () => {
    const kinds = new Set(library.records.entries.map(entry => entry.kind))

    expect(kinds).toEqual(new Set(['note', 'weight', 'milestone']))
  })

  test('has one cat that starts at its birth, and one that starts at its adoption', () => {
    expect(library.records.cats.map(cat => cat.startDateType)).toEqual(['birth', 'adoption'])
  })

  test('has no log in the future', () => {
    const logTimes = library.records.logs.map(log => Date.parse(log.loggedAt))

    expect(Math.max(...logTimes)).toBeLessThan(library.services.clock.getCurrentTime().getTime())
  })
})

test('the birthday sample has a first birthday within a week', async () => {
  const services = createFakeServices()
  await loadBirthdaySample(services)
  const { records } = await readRecords(services.records)

  const highlight = findHighlight(putRecords(EMPTY_LIBRARY, records), '2025-03-10')

  expect(highlight).toMatchObject({ type: 'birthday', ageYears: 1, remainingDayCount: 3 })
})

describe('a second load', () => {
  test('changes no record, including an edited one', async () => {
    const { services, records } = await createLoadedLibrary()
    await writeRecords(services.records, { cats: [{ ...records.cats[0], name: 'Mochi' }] })
    const expectedEntries = await services.records.readAll()
    services.clock.advanceTime(60_000)

    await loadSampleLibrary(services)

    expect(await services.records.readAll()).toEqual(expectedEntries)
  })

  test('restores a photo whose file has no record', async () => {
    const { services, records } = await createLoadedLibrary()
    const [removedPhoto] = records.photos
    services.records.values.delete(`photo:${removedPhoto.id}`)

    await loadSampleLibrary(services)

    expect((await readRecords(services.records)).records.photos).toContainEqual(removedPhoto)
  })
})
