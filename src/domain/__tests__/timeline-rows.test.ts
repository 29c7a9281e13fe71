import fc from 'fast-check'

import { createEntry } from '../../../testing/entries'
import { createId, createPhoto } from '../../../testing/library'
import { EMPTY_LIBRARY, getCatEntries, getCatPhotos, putRecords } from '../library'
import { createMonthCalendar } from '../month-calendar'
import { createTimelineRows, groupByMonth } from '../timeline-rows'
import { getEpochDayDate } from '../timestamps'

const catId = createId()

function createFormatter(calendar, options) {
  const format = new Intl.DateTimeFormat('en', { ...options, calendar, timeZone: 'UTC' })
  return date => format.format(new Date(`${date.slice(0, 10)}T12:00:00Z`))
}

function createCalendar(name) {
  const formatMonth = createFormatter(name, { month: 'long', year: 'numeric' })
  const formatYear = createFormatter(name, { year: 'numeric' })
  return { formatMonth, ...createMonthCalendar({ formatMonth, formatYear }) }
}

function createMonths({ photoTimes = [], entryTimes = [] }, calendar = createCalendar('gregory')) {
  const library = putRecords(EMPTY_LIBRARY, {
    photos: photoTimes.map(takenAt => createPhoto({ catId, takenAt })),
    entries: entryTimes.map(occurredAt => createEntry({ catId, occurredAt })),
  })
  const records = { photos: getCatPhotos(library, catId), entries: getCatEntries(library, catId) }
  return groupByMonth(records, calendar)
}

function describeRow(row) {
  if (row.type === 'heading') return `heading ${row.key}`
  if (row.type === 'tiles') return `${row.photos.length} tiles`
  return `${row.type} ${(row.photo?.takenAt ?? row.entry.occurredAt).slice(0, 10)}`
}

test('lists prints and entries newest first, under one heading for each month', () => {
  const months = createMonths({
    photoTimes: ['2024-03-01T12:00:00Z', '2025-03-01T12:00:00Z', '2025-03-09T12:00:00Z'],
    entryTimes: ['2024-07-04T12:00:00Z', '2025-03-05T12:00:00Z'],
  })

  expect(createTimelineRows(months, 1).map(describeRow)).toEqual([
    'heading 2025-03-01',
    'print 2025-03-09',
    'entry 2025-03-05',
    'print 2025-03-01',
    'heading 2024-07-01',
    'entry 2024-07-04',
    'heading 2024-03-01',
    'print 2024-03-01',
  ])
})

test('orders a print and an entry of one day by their instants', () => {
  const months = createMonths({
    photoTimes: ['2025-03-05T18:00:00+09:00'],
    entryTimes: ['2025-03-05T08:00:00-08:00'],
  })

  expect(createTimelineRows(months, 1).map(row => row.type)).toEqual(['heading', 'entry', 'print'])
})

test('starts a new row of tiles in each month', () => {
  const days = ['02-27', '03-01', '03-02', '03-03', '03-04']
  const months = createMonths({ photoTimes: days.map(day => `2025-${day}T12:00:00Z`) })

  expect(createTimelineRows(months, 3).map(describeRow)).toEqual([
    'heading 2025-03-01',
    '3 tiles',
    '1 tiles',
    'heading 2025-02-01',
    '1 tiles',
  ])
})

test('puts 5 and 28 April 2026 in different months of the Persian calendar', () => {
  const photoTimes = ['2026-04-05T12:00:00Z', '2026-04-28T12:00:00Z']

  const months = createMonths({ photoTimes }, createCalendar('persian'))

  expect(months.map(month => month.startDate)).toEqual(['2026-04-21', '2026-03-21'])
})

test.each(['gregory', 'persian', 'hebrew', 'islamic-umalqura', 'ethiopic'])(
  'puts each photo under the one heading of its own month in the %s calendar',
  name => {
    const calendar = createCalendar(name)
    const epochDays = fc.array(fc.integer({ min: 20_000, max: 20_500 }), { maxLength: 20 })
    fc.assert(
      fc.property(epochDays, days => {
        const photoTimes = days.map(day => `${getEpochDayDate(day)}T12:00:00Z`)
        const headingsByPhoto = createMonths({ photoTimes }, calendar).flatMap(month =>
          month.photos.map(() => calendar.formatMonth(month.startDate))
        )

        expect(headingsByPhoto).toEqual(photoTimes.sort().reverse().map(calendar.formatMonth))
      }),
      { numRuns: 20 }
    )
  }
)

test.each([
  ['gregory', '2026-01-01', 12],
  ['persian', '2026-03-21', 12],
  ['hebrew', '2026-09-12', 13],
  ['ethiopic', '2026-09-11', 13],
])('the %s year of 1 November 2026 starts on %s and has %i months', (name, startDate, count) => {
  const monthStarts = createCalendar(name).listMonthStarts('2026-11-01')

  expect([monthStarts[0], monthStarts.length]).toEqual([startDate, count])
})
