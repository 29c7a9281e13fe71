import fc from 'fast-check'

import { createPhoto } from '../../../testing/library'
import { filterVideoPhotos, listVideoPhotoFilters, sampleEvenlyInTime } from '../video-photos'

const DAY_MS = 86_400_000
const DAY_ONE_DATE = '2025-01-01'

function createPhotosOnDays(days) {
  const startTime = Date.parse(DAY_ONE_DATE)
  return days.map((day, index) => ({
    index,
    day,
    takenAt: new Date(startTime + day * DAY_MS).toISOString(),
  }))
}

function listRange(length, step = 1, start = 0) {
  return Array.from({ length }, (_, index) => start + index * step)
}

function sampleDays(days, maxCount) {
  return sampleEvenlyInTime(createPhotosOnDays(days), maxCount).map(photo => photo.day)
}

describe('sampleEvenlyInTime', () => {
  test('keeps every photo when they fit', () => {
    expect(sampleDays([0, 1, 50], 3)).toEqual([0, 1, 50])
  })

  test('gives a burst no more room than any other day', () => {
    const burst = listRange(500, 0.001)

    expect(sampleDays([...burst, ...listRange(40, 1, 1)], 5)).toEqual([0, 10, 20, 30, 40])
  })

  test('passes the share of a period without photos to the other periods', () => {
    expect(sampleDays([...listRange(31), 1000], 5)).toEqual([0, 10, 20, 30, 1000])
  })

  test('spreads photos with one timestamp evenly by position', () => {
    const photos = sampleEvenlyInTime(createPhotosOnDays(listRange(9, 0)), 3)

    expect(photos.map(photo => photo.index)).toEqual([0, 4, 8])
  })

  test('picks exactly maxCount distinct photos in order, with the first and the last', () => {
    const dayArbitrary = fc.oneof(
      fc.nat(5),
      fc.nat(7300),
      fc.double({ min: 0, max: 1, noNaN: true })
    )
    const daysArbitrary = fc.array(dayArbitrary, { minLength: 3, maxLength: 400, size: 'max' })
    fc.assert(
      fc.property(daysArbitrary, fc.nat(), (days, seed) => {
        const photos = createPhotosOnDays([...days].sort((first, second) => first - second))
        const maxCount = 2 + (seed % (photos.length - 2))

        const indexes = sampleEvenlyInTime(photos, maxCount).map(photo => photo.index)

        expect(indexes).toEqual([...new Set(indexes)].sort((first, second) => first - second))
        expect([indexes.length, indexes[0], indexes.at(-1)]).toEqual([maxCount, 0, days.length - 1])
      })
    )
  })
})

describe('filters', () => {
  const photos = [
    createPhoto({ takenAt: '2025-01-01T12:00:00.000Z' }),
    createPhoto({ takenAt: '2025-01-02T12:00:00.000Z' }),
    createPhoto({ takenAt: '2025-01-09T12:00:00.000Z', isFavorite: true }),
  ]
  const source = { photos, dayOneDate: DAY_ONE_DATE, selectedIds: [photos[2].id, photos[1].id] }

  test.each([
    ['all', [0, 1, 2]],
    ['weekly', [0, 2]],
    ['favorites', [2]],
    ['selection', [1, 2]],
  ])('%s keeps the photos %j', (filter, indexes) => {
    expect(filterVideoPhotos(source, filter)).toEqual(indexes.map(index => photos[index]))
  })

  test('lists the selection and the favorites where they exist', () => {
    expect(listVideoPhotoFilters(source)).toEqual(['selection', 'all', 'weekly', 'favorites'])
  })

  test('lists neither where they do not', () => {
    const plainSource = { photos: photos.slice(0, 2), dayOneDate: DAY_ONE_DATE }

    expect(listVideoPhotoFilters(plainSource)).toEqual(['all', 'weekly'])
  })
})
