import { assignCalendarDate, createReviewItems } from '../import-review'

const NOW = new Date(2025, 2, 10, 9)

test('accepts a past instant that carries tomorrow’s date from another time zone', () => {
  setTimeZone('America/Los_Angeles')
  const candidate = {
    uri: 'a',
    name: 'a',
    takenAt: '2025-03-11T08:00:00.000+13:00',
    inspection: null,
  }

  const [item] = createReviewItems([candidate], new Set(), new Date('2025-03-10T15:00-07:00'))

  expect(item.status).toBe('ready')
})

test('keeps the time and offset when the date changes', () => {
  expect(assignCalendarDate('2025-01-05T18:30:00.000+09:00', '2025-02-01', NOW)).toBe(
    '2025-02-01T18:30:00.000+09:00'
  )
})

test('gives today’s date a time that is not in the future', () => {
  expect(Date.parse(assignCalendarDate(null, '2025-03-10', NOW))).toBe(NOW.getTime())
})
