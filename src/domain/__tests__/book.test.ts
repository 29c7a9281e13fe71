import fc from 'fast-check'

import { createBook, createId, createPhoto } from '../../../testing/library'
import {
  createPhotoFields,
  getBookPhotos,
  getPageCount,
  isExportTruncated,
  pickPhotosByInterval,
} from '../book'

function createDailyPhotos(photoCount) {
  return Array.from({ length: photoCount }, (_, index) =>
    createPhoto({ takenAt: new Date(Date.UTC(2025, 2, 1 + index, 12)).toISOString() })
  )
}

const listDates = photos => photos.map(photo => photo.takenAt.slice(0, 10))

test.each([
  [1, 2],
  [4, 2],
  [5, 3],
  [9, 4],
  [200, 51],
])('%i photos make %i pages', (photoCount, expectedPageCount) => {
  expect(getPageCount(photoCount)).toBe(expectedPageCount)
})

test.each([
  [4, false, false],
  [5, false, true],
  [200, true, false],
])('photoCount=%i isUnlocked=%s gives isExportTruncated=%s', (photoCount, isUnlocked, expected) => {
  expect(isExportTruncated(photoCount, isUnlocked)).toBe(expected)
})

test('orders photos by date, whatever the order of their ids', () => {
  const photos = createDailyPhotos(8)
  fc.assert(
    fc.property(fc.shuffledSubarray(photos), chosenPhotos => {
      const bookPhotos = getBookPhotos(createBook(chosenPhotos), photos).photos

      expect(listDates(bookPhotos)).toEqual(listDates(chosenPhotos).sort())
    })
  )
})

test('shows the first photo as the cover while the cover photo is not restored', () => {
  const photos = createDailyPhotos(3)
  const book = createBook(photos, { coverPhotoId: createId() })

  expect(getBookPhotos(book, photos).coverPhoto).toBe(photos[0])
})

test('samples at most 200 distinct photos, with the first and the last', () => {
  const allPhotos = createDailyPhotos(700)
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 700 }), photoCount => {
      const photos = allPhotos.slice(0, photoCount)

      const { photoIds } = createPhotoFields(photos, null)

      expect(new Set(photoIds).size).toBe(Math.min(photoCount, 200))
      expect([photoIds[0], photoIds.at(-1)]).toEqual([photos[0].id, photos.at(-1).id])
    })
  )
})

test('keeps a cover that is still among the photos', () => {
  const photos = createDailyPhotos(3)

  expect(createPhotoFields(photos, photos[2].id).coverPhotoId).toBe(photos[2].id)
})

test('replaces a cover that left the book with the first photo', () => {
  const [removedPhoto, ...photos] = createDailyPhotos(3)

  expect(createPhotoFields(photos, removedPhoto.id).coverPhotoId).toBe(photos[0].id)
})

test('counts weeks from Day 1', () => {
  const picked = pickPhotosByInterval(createDailyPhotos(12), 'week', '2025-02-25')

  expect(listDates(picked)).toEqual(['2025-03-01', '2025-03-04', '2025-03-11'])
})

test('picks the first photo of each calendar month', () => {
  const picked = pickPhotosByInterval(createDailyPhotos(62), 'month', '2025-03-01')

  expect(listDates(picked)).toEqual(['2025-03-01', '2025-04-01', '2025-05-01'])
})
