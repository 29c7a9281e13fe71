import fc from 'fast-check'

import { createPhotosOn } from '../../../testing/books'
import { createEntry } from '../../../testing/entries'
import { getPageCount } from '../book'
import { listCurveWeights, listPageEntries } from '../book-entries'

const PHOTOS = createPhotosOn([
  ...['2025-03-10', '2025-03-11', '2025-03-12', '2025-04-10'],
  ...['2025-04-20', '2025-04-21', '2025-04-22', '2025-05-10'],
  '2025-07-10',
])

const createEntryOn = (kind, date) => createEntry({ kind, occurredAt: `${date}T09:00:00.000Z` })

function listPageNumbers(photos, entry) {
  const pageNumbers = Array.from(
    { length: getPageCount(photos.length, false) - 1 },
    (_, index) => index + 1
  )
  return pageNumbers.filter(number => listPageEntries(photos, [entry], number).length > 0)
}

test.each([
  ['2025-02-28', []],
  ['2025-03-01', [1]],
  ['2025-04-19', [1]],
  ['2025-04-20', [2]],
  ['2025-05-31', [2]],
  ['2025-06-01', [3]],
  ['2025-07-31', [3]],
  ['2025-08-01', []],
])('lists a milestone of %s on the pages %j', (date, expectedPageNumbers) => {
  expect(listPageNumbers(PHOTOS, createEntryOn('milestone', date))).toEqual(expectedPageNumbers)
})

test('lists each milestone between the first and the last photo exactly once', () => {
  const formatDay = day => new Date(Date.UTC(2025, 2, day)).toISOString().slice(0, 10)
  const dates = fc.array(fc.integer({ min: 1, max: 90 }).map(formatDay), {
    minLength: 1,
    maxLength: 30,
  })
  fc.assert(
    fc.property(dates, fc.integer({ min: 1, max: 90 }), (photoDates, day) => {
      const photos = createPhotosOn([formatDay(1), ...photoDates.sort(), formatDay(90)])

      expect(listPageNumbers(photos, createEntryOn('milestone', formatDay(day)))).toHaveLength(1)
    })
  )
})

test('lists the milestones, then only the last weight, and no note', () => {
  const entries = [
    createEntryOn('weight', '2025-03-10'),
    createEntryOn('weight', '2025-03-11'),
    createEntryOn('note', '2025-03-12'),
    createEntryOn('milestone', '2025-03-13'),
  ]

  expect(listPageEntries(PHOTOS, entries, 1)).toEqual([entries[3], entries[1]])
})

test.each([
  ['the weights of the book’s months', ['2025-03-10', '2025-07-10', '2026-01-01'], 2],
  ['all weights when those months have fewer than two', ['2025-03-10', '2026-01-01'], 2],
  ['nothing from one weight', ['2025-03-10'], 0],
])('draws a curve of %s', (_, dates, expectedWeightCount) => {
  const weights = dates.map(date => createEntryOn('weight', date))

  expect(listCurveWeights(PHOTOS, weights)).toEqual(weights.slice(0, expectedWeightCount))
})
