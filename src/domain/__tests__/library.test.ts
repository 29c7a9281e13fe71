import fc from 'fast-check'

import { createBook, createId, createPhoto } from '../../../testing/library'
import { applyDeletion, EMPTY_LIBRARY, getCatPhotos, mergeRecords } from '../library'
import { createTimelineRows } from '../timeline-rows'

const catId = createId()

function createPhotos(...timestamps) {
  return timestamps.map(takenAt => createPhoto({ catId, takenAt }))
}

function deletePhotos(library, photos) {
  const noTargets = { catIds: [], roomIds: [], logIds: [], bookIds: [] }
  return applyDeletion(library, {
    id: createId(),
    ...noTargets,
    photoIds: photos.map(({ id }) => id),
  })
}

test('sorts photos by instant, not by their written time', () => {
  const [later, earlier] = createPhotos('2025-03-01T09:00:00-08:00', '2025-03-01T10:00:00+01:00')

  const library = mergeRecords(EMPTY_LIBRARY, { photos: [later, earlier] })

  expect(getCatPhotos(library, catId)).toEqual([earlier, later])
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
        (library, photos) => mergeRecords(library, { photos }),
        EMPTY_LIBRARY
      )

      expect(library).toEqual(mergeRecords(EMPTY_LIBRARY, { photos: finalPhotos }))
    })
  )
})

test('keeps the identity of another cat’s photo list', () => {
  const library = mergeRecords(EMPTY_LIBRARY, { photos: createPhotos('2025-03-01T12:00:00Z') })

  const changedLibrary = mergeRecords(library, { photos: [createPhoto()] })

  expect(getCatPhotos(changedLibrary, catId)).toBe(getCatPhotos(library, catId))
})

test('moves a deleted cover to the book’s oldest remaining photo', () => {
  const photos = createPhotos(
    '2025-03-01T12:00:00Z',
    '2025-03-03T12:00:00Z',
    '2025-03-02T12:00:00Z'
  )
  const library = mergeRecords(EMPTY_LIBRARY, { photos, books: [createBook(photos)] })

  expect(deletePhotos(library, [photos[0]]).books[0].coverPhotoId).toBe(photos[2].id)
})

test('keeps a book whose photos are all deleted', () => {
  const photos = createPhotos('2025-03-01T12:00:00Z')
  const library = mergeRecords(EMPTY_LIBRARY, { photos, books: [createBook(photos)] })

  expect(deletePhotos(library, photos).books).toMatchObject([{ photoIds: [], coverPhotoId: null }])
})

test('lists timeline rows newest first, under one heading for each month', () => {
  const photos = createPhotos(
    '2024-03-01T12:00:00Z',
    '2025-03-01T12:00:00Z',
    '2025-03-09T12:00:00Z'
  )

  const rows = createTimelineRows(photos).map(({ type, photo }) => [type, photos.indexOf(photo)])

  expect(rows).toEqual([
    ['heading', 2],
    ['photo', 2],
    ['photo', 1],
    ['heading', 0],
    ['photo', 0],
  ])
})
