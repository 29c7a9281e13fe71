import fc from 'fast-check'

import { getPrintCaption } from '@/i18n/captions'

import { createCat, createPhoto } from '../../../testing/library'
import { getDayNumber, getDayOneDate, getElapsedTime } from '../day-count'
import { EMPTY_LIBRARY, getCatPhotos, putRecords } from '../library'
import { createCalendarDate, createTimestamp } from '../timestamps'

const TIME_ZONES = ['America/Los_Angeles', 'Europe/Berlin', 'Australia/Lord_Howe', 'Asia/Kathmandu']

test('photos 20 minutes apart across midnight are Day 1 and Day 2', () => {
  setTimeZone('America/Los_Angeles')
  const dates = [new Date(2025, 2, 1, 23, 50), new Date(2025, 2, 2, 0, 10)]

  expect(dates.map(date => getDayNumber('2025-03-01', createTimestamp(date)))).toEqual([1, 2])
})

test('a clock change does not lose a day', () => {
  setTimeZone('Europe/Berlin')
  const takenAt = createTimestamp(new Date(2025, 2, 31, 0, 30))

  expect(takenAt).toBe('2025-03-31T00:30:00.000+02:00')
  expect(getDayNumber('2025-03-01', takenAt)).toBe(31)
})

test('a caption stays the same after the phone changes time zone', () => {
  setTimeZone('Pacific/Auckland')
  const takenAt = createTimestamp(new Date(2025, 2, 10, 8))
  setTimeZone('Europe/Berlin')

  expect(getPrintCaption('2025-03-01', { takenAt })).toEqual({
    title: 'Day 10',
    date: 'Mar 10, 2025',
  })
})

test('counts one day for each calendar day, at any hour in any time zone', () => {
  const dayOffset = fc.integer({ min: -400, max: 7300 })
  const hour = fc.integer({ min: 0, max: 23 })
  fc.assert(
    fc.property(fc.constantFrom(...TIME_ZONES), dayOffset, hour, (timeZone, offset, hour) => {
      setTimeZone(timeZone)
      const takenAt = createTimestamp(new Date(2020, 1, 28 + offset, hour, 30))

      expect(getDayNumber('2020-02-28', takenAt)).toBe(offset + 1)
    })
  )
})

test('a timestamp keeps its instant and its local day', () => {
  const date = fc.date({ min: new Date(2000, 0), max: new Date(2050, 0), noInvalidDate: true })
  fc.assert(
    fc.property(fc.constantFrom(...TIME_ZONES), date, (timeZone, date) => {
      setTimeZone(timeZone)
      const timestamp = createTimestamp(date)

      expect(Date.parse(timestamp)).toBe(date.getTime())
      expect(timestamp.startsWith(createCalendarDate(date))).toBe(true)
    })
  )
})

test('captions a photo before the start date "Before day 1"', () => {
  expect(getPrintCaption('2025-03-01', { takenAt: '2025-02-28T23:59:00.000Z' }).title).toBe(
    'Before day 1'
  )
})

test('counts from the earliest written day when the cat has no start date', () => {
  const cat = createCat({ startDate: null })
  const photos = ['2025-03-02T08:00:00+13:00', '2025-03-01T20:00:00-08:00'].map(takenAt =>
    createPhoto({ catId: cat.id, takenAt })
  )
  const library = putRecords(EMPTY_LIBRARY, { photos })

  expect(getDayOneDate(cat, getCatPhotos(library, cat.id))).toBe('2025-03-01')
})

test.each([
  ['2026-03-01', '2027-01-10', 10],
  ['2026-03-15', '2026-04-14', 0],
  ['2026-03-15', '2026-04-15', 1],
  ['2024-02-29', '2025-02-27', 11],
  ['2024-02-29', '2025-02-28', 12],
  ['2024-02-29', '2028-02-28', 47],
  ['2026-03-31', '2026-06-29', 2],
  ['2026-03-31', '2026-06-30', 3],
])('counts whole months from %s to %s', (startDate, endDate, expectedCount) => {
  expect(getElapsedTime(startDate, endDate).monthCount).toBe(expectedCount)
})
