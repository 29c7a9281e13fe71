import fc from 'fast-check'

import { createPhotosOn } from '../../../testing/books'
import { createBook, createCat, createId, createPhoto } from '../../../testing/library'
import {
  createBookDraft,
  getBookPhotos,
  getPageCount,
  isExportTruncated,
  pickFirstYearPhotos,
  pickPhotosByInterval,
  replaceBookPhotos,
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
  expect(getPageCount(photoCount, false)).toBe(expectedPageCount)
})

test.each([
  [0, 1],
  [9, 5],
])('%i photos and a closing page make %i pages', (photoCount, expectedPageCount) => {
  expect(getPageCount(photoCount, true)).toBe(expectedPageCount)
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

      const { photoIds } = createBookDraft(createCat(), photos, {})

      expect(new Set(photoIds).size).toBe(Math.min(photoCount, 200))
      expect([photoIds[0], photoIds.at(-1)]).toEqual([photos[0].id, photos.at(-1).id])
    })
  )
})

describe('a book that names more than 200 present photos', () => {
  const photos = createDailyPhotos(230)

  test('has 200', () => {
    expect(getBookPhotos(createBook(photos), photos).photos).toHaveLength(200)
  })

  test('keeps any chosen cover', () => {
    fc.assert(
      fc.property(fc.constantFrom(...photos), coverPhoto => {
        const book = createBook(photos, { coverPhotoId: coverPhoto.id })

        expect(getBookPhotos(book, photos).coverPhoto).toBe(coverPhoto)
      })
    )
  })
})

describe('replaceBookPhotos', () => {
  const photos = createDailyPhotos(3)
  const [firstId, secondId, thirdId] = photos.map(photo => photo.id)

  test('keeps a cover that is still among the photos', () => {
    const book = createBook(photos, { coverPhotoId: thirdId })

    expect(replaceBookPhotos(book, [secondId, thirdId], photos).coverPhotoId).toBe(thirdId)
  })

  test('replaces a cover that left the book with the first photo', () => {
    const fields = replaceBookPhotos(createBook(photos), [secondId, thirdId], photos)

    expect(fields.coverPhotoId).toBe(secondId)
  })

  test('keeps an absent photo, also as the cover', () => {
    expect(replaceBookPhotos(createBook(photos), [thirdId], photos.slice(1))).toEqual({
      photoIds: [thirdId, firstId],
      coverPhotoId: firstId,
    })
  })
})

describe('pickFirstYearPhotos', () => {
  function pickDates(photos, catFields) {
    const cat = createCat(catFields)
    return listDates(pickFirstYearPhotos(photos, { cat, dayOneDate: cat.startDate }))
  }

  test('ends with the first birthday', () => {
    const photos = createPhotosOn(['2025-03-01', '2026-01-01', '2026-01-02'])

    expect(pickDates(photos, { birthDate: '2025-01-01' })).toEqual(['2025-03-01', '2026-01-01'])
  })

  test('starts with the first photo of a cat that was older by then', () => {
    const photos = createPhotosOn(['2025-03-05', '2026-03-05', '2026-03-06'])

    expect(pickDates(photos, { birthDate: '2019-01-01' })).toEqual(['2025-03-05', '2026-03-05'])
  })

  test('keeps one a week of daily photos', () => {
    expect(pickDates(createDailyPhotos(500), { startDateType: 'birth' })).toHaveLength(53)
  })
})

test.each(['week', 'month'])('prefers the first favorite of a %s', interval => {
  const photos = createDailyPhotos(6).map((photo, index) => ({ ...photo, isFavorite: index >= 3 }))

  expect(pickPhotosByInterval(photos, interval, '2025-03-01')).toEqual([photos[3]])
})

test('counts weeks from Day 1', () => {
  const picked = pickPhotosByInterval(createDailyPhotos(12), 'week', '2025-02-25')

  expect(listDates(picked)).toEqual(['2025-03-01', '2025-03-04', '2025-03-11'])
})

test('picks the first photo of each calendar month', () => {
  const picked = pickPhotosByInterval(createDailyPhotos(62), 'month', '2025-03-01')

  expect(listDates(picked)).toEqual(['2025-03-01', '2025-04-01', '2025-05-01'])
})
