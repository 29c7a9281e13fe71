import fc from 'fast-check'

import { createCat, createId, createPhoto } from '../../../testing/library'
import { EMPTY_LIBRARY, getCatPhotos, listRecordsOfType, putRecords } from '../library'

const catId = createId()

function createPhotos(...timestamps) {
  return timestamps.map(takenAt => createPhoto({ catId, takenAt }))
}

test('sorts the photos of a day by instant, not by their written time', () => {
  const [later, earlier] = createPhotos('2025-03-01T09:00:00-08:00', '2025-03-01T10:00:00+01:00')

  const library = putRecords(EMPTY_LIBRARY, { photos: [later, earlier] })

  expect(getCatPhotos(library, catId)).toEqual([earlier, later])
})

test('keeps the list of a record type while only another type changes', () => {
  const library = putRecords(EMPTY_LIBRARY, { photos: createPhotos('2025-03-01T09:00:00Z') })

  const changedLibrary = putRecords(library, { cats: [createCat()] })

  expect(listRecordsOfType(changedLibrary, 'photos')).toBe(listRecordsOfType(library, 'photos'))
})

test('merging in batches equals merging the final records at once', () => {
  const ids = Array.from({ length: 8 }, createId)
  const photo = fc
    .tuple(fc.constantFrom(...ids), fc.integer({ min: 1, max: 5 }))
    .map(([id, day]) => createPhoto({ id, catId, takenAt: `2025-03-0${day}T12:00:00Z` }))
  const batch = fc.uniqueArray(photo, { selector: ({ id }) => id })
  fc.assert(
    fc.property(fc.array(batch), batches => {
      const finalPhotos = [...new Map(batches.flat().map(photo => [photo.id, photo])).values()]

      const library = batches.reduce(
        (library, photos) => putRecords(library, { photos }),
        EMPTY_LIBRARY
      )

      expect(library).toEqual(putRecords(EMPTY_LIBRARY, { photos: finalPhotos }))
    })
  )
})

test('keeps the identity of another cat’s photo list', () => {
  const library = putRecords(EMPTY_LIBRARY, { photos: createPhotos('2025-03-01T12:00:00Z') })

  const changedLibrary = putRecords(library, { photos: [createPhoto()] })

  expect(getCatPhotos(changedLibrary, catId)).toBe(getCatPhotos(library, catId))
})

test('sorts by the written day before the instant', () => {
  const [tokyo, losAngeles] = createPhotos('2025-07-01T08:00:00+09:00', '2025-06-30T20:00:00-07:00')

  const library = putRecords(EMPTY_LIBRARY, { photos: [tokyo, losAngeles] })

  expect(getCatPhotos(library, catId)).toEqual([losAngeles, tokyo])
})

test('takes a record out of its previous parent’s list', () => {
  const photos = createPhotos('2025-03-01T12:00:00Z')
  const library = putRecords(EMPTY_LIBRARY, { photos })

  const changedLibrary = putRecords(library, { photos: [{ ...photos[0], catId: createId() }] })

  expect(getCatPhotos(changedLibrary, catId)).toEqual([])
})
