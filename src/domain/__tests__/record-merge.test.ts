import fc from 'fast-check'

import {
  createBook,
  createCat,
  createId,
  createLog,
  createPhoto,
  createRoom,
} from '../../../testing/library'
import { joinCats, listJoinCandidates } from '../cat-joins'
import { mergeRecords } from '../record-merge'
import { VERSION_1_UPDATED_AT } from '../record-migration'
import { createRecordSet, EMPTY_RECORD_SET } from '../record-types'

function mergeAll(...recordSets) {
  const records = recordSets.reduce(
    (stored, incoming) => mergeRecords(stored, { ...EMPTY_RECORD_SET, ...incoming }).records,
    EMPTY_RECORD_SET
  )
  return createRecordSet(type => [...records[type]].sort((a, b) => a.id.localeCompare(b.id)))
}

describe('any version 2 backups', () => {
  const cats = [createCat(), createCat(), createCat()]
  const photos = [createPhoto(), createPhoto()]
  const updatedAt = fc.constantFrom(1, 2, 3).map(day => `2025-04-0${day}T12:00:00.000Z`)
  const catId = fc.constantFrom(...cats.map(cat => cat.id))
  const text = fc.constantFrom('a', 'b')
  const listVersions = (records, fields) =>
    fc.uniqueArray(
      fc
        .tuple(fc.constantFrom(...records), fc.record({ updatedAt, ...fields }))
        .map(([record, edits]) => ({ ...record, ...edits })),
      { selector: record => record.id }
    )
  const backup = fc.record({
    cats: listVersions(cats, { name: text }),
    photos: listVersions(photos, {
      catId,
      alignmentStatus: fc.constantFrom('none', 'queued', 'automatic'),
    }),
    rooms: listVersions([createRoom()], { catId, name: text }),
    logs: listVersions([createLog(), createLog()], { note: text }),
    books: listVersions([createBook(photos)], { catId, title: text }),
  })
  const backups = fc.array(backup, { minLength: 1, maxLength: 4 })

  test('merge idempotently', () => {
    fc.assert(
      fc.property(backups, recordSets => {
        expect(mergeAll(...recordSets, ...recordSets)).toEqual(mergeAll(...recordSets))
      })
    )
  })

  test('give the same library in any order', () => {
    const orders = backups.chain(sets =>
      fc.tuple(fc.constant(sets), fc.shuffledSubarray(sets, { minLength: sets.length }))
    )
    fc.assert(
      fc.property(orders, ([recordSets, shuffledSets]) => {
        expect(mergeAll(...shuffledSets)).toEqual(mergeAll(...recordSets))
      }),
      { numRuns: 300 }
    )
  })
})

describe('version 1 records', () => {
  const cat = createCat({ updatedAt: VERSION_1_UPDATED_AT })

  test('lose to any edit', () => {
    const editedCat = { ...cat, name: 'Mochi', updatedAt: '2001-01-01T00:00:00.000Z' }

    expect(mergeAll({ cats: [cat] }, { cats: [editedCat] }).cats).toEqual([editedCat])
  })

  test('that differ keep the stored one, and count as a conflict', () => {
    const stored = { ...EMPTY_RECORD_SET, cats: [cat] }

    const result = mergeRecords(stored, { ...stored, cats: [{ ...cat, name: 'Zoë' }] })

    expect(result).toEqual({ records: stored, conflictCount: 1 })
  })

  test('that differ only by an automatic alignment are no conflict', () => {
    const photo = createPhoto({ updatedAt: VERSION_1_UPDATED_AT })
    const stored = { ...EMPTY_RECORD_SET, photos: [{ ...photo, alignmentStatus: 'automatic' }] }

    expect(mergeRecords(stored, { ...stored, photos: [photo] }).conflictCount).toBe(0)
  })

  test('of a book regain the photo and the cover that a deletion took', () => {
    const photos = [createPhoto(), createPhoto()]
    const book = createBook(photos)
    const reducedBook = { ...book, photoIds: [photos[1].id], coverPhotoId: photos[1].id }

    expect(mergeAll({ books: [reducedBook] }, { books: [book] }).books).toEqual([
      { ...book, photoIds: [photos[1].id, photos[0].id] },
    ])
  })
})

describe('joining cats', () => {
  const storedCat = createCat({ name: 'miso', startDate: '2025-01-01' })
  const incomingCat = createCat({ startDate: null })
  const joinedCat = joinCats({ storedCat, incomingCat })

  test('pairs names without regard to case', () => {
    expect(listJoinCandidates([storedCat], [incomingCat])).toEqual([{ storedCat, incomingCat }])
  })

  test('does not pair a cat that both sides have', () => {
    expect(listJoinCandidates([storedCat, incomingCat], [incomingCat])).toEqual([])
  })

  test('does not pair cats that are joined already', () => {
    expect(listJoinCandidates([joinedCat], [storedCat])).toEqual([])
  })

  test('keeps the backup’s id and name, and fills its gaps', () => {
    expect(joinedCat).toMatchObject({ id: incomingCat.id, name: 'Miso', startDate: '2025-01-01' })
  })

  test('redirects the old id in a later merge', () => {
    const room = createRoom({ catId: storedCat.id })

    expect(mergeAll({ cats: [joinedCat] }, { cats: [storedCat], rooms: [room] })).toMatchObject({
      cats: [joinedCat],
      rooms: [{ id: room.id, catId: incomingCat.id }],
    })
  })

  test('leaves every room with a cat, whichever joins two phones have made', () => {
    const ids = [createId(), createId(), createId()]
    const rooms = ids.map(catId => createRoom({ catId }))
    const catLists = fc.tuple(
      ...ids.map(id => fc.subarray(ids).map(mergedCatIds => createCat({ id, mergedCatIds })))
    )
    fc.assert(
      fc.property(catLists, cats => {
        const records = mergeAll({ rooms }, ...cats.map(cat => ({ cats: [cat] })))

        const catIds = records.cats.map(cat => cat.id)
        expect(records.rooms.filter(room => !catIds.includes(room.catId))).toEqual([])
      })
    )
  })
})
