import fc from 'fast-check'

import { getEditedTakenAt } from '../photo-date'
import { createCalendarDate, getCalendarDate } from '../timestamps'

const NOW = new Date('2025-03-10T12:00:00Z')

test.each([
  ['2024-07-04T23:50:07.123-04:00', '2025-03-01', '2025-03-01T23:50:07.123-05:00'],
  ['2025-03-01T00:10:00.000-05:00', '2024-07-04', '2024-07-04T00:10:00.000-04:00'],
  // The second 01:30 of the night when clocks go back, and a time that the spring change skips.
  ['2024-11-03T01:30:00.000-05:00', '2024-07-04', '2024-07-04T01:30:00.000-04:00'],
  ['2024-07-04T02:30:00.000-04:00', '2025-03-09', '2025-03-09T03:30:00.000-04:00'],
])('in New York, %s moved to %s takes the UTC offset of that date', (takenAt, date, expected) => {
  setTimeZone('America/New_York')

  expect(getEditedTakenAt(takenAt, date, NOW)).toBe(expected)
})

test('keeps the time of day and the UTC offset of a photo from another time zone', () => {
  setTimeZone('America/New_York')

  const takenAt = getEditedTakenAt('2025-01-01T23:50:07.123-08:00', '2025-02-14', NOW)

  expect(takenAt).toBe('2025-02-14T23:50:07.123-08:00')
})

test('uses the current time when the time of day has not come yet today', () => {
  const takenAt = getEditedTakenAt('2025-01-01T18:00:00.000Z', '2025-03-10', NOW)

  expect(takenAt).toBe('2025-03-10T12:00:00.000Z')
})

test('uses the device offset when the original offset would be in the future', () => {
  setTimeZone('Pacific/Auckland')

  const takenAt = getEditedTakenAt('2025-01-01T20:00:00.000-08:00', '2025-03-10', NOW)

  expect(takenAt).toBe('2025-03-10T20:00:00.000+13:00')
})

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'returns the chosen day and no future instant in %s',
  timeZone => {
    setTimeZone(timeZone)
    const instants = fc.date({ min: new Date('2020-01-01'), max: NOW, noInvalidDate: true })
    const offsets = fc.constantFrom('Z', '-11:00', '+05:45', '+14:00')
    fc.assert(
      fc.property(instants, offsets, instants, fc.nat(48), (time, offset, now, hoursAgo) => {
        const chosenDate = createCalendarDate(new Date(now.getTime() - hoursAgo * 3_600_000))

        const takenAt = getEditedTakenAt(time.toISOString().replace('Z', offset), chosenDate, now)

        expect(getCalendarDate(takenAt)).toBe(chosenDate)
        expect(Date.parse(takenAt)).toBeLessThanOrEqual(now.getTime())
      })
    )
  }
)

test('gives an undated photo a time today that is not in the future', () => {
  const now = new Date(2025, 2, 10, 9)

  expect(Date.parse(getEditedTakenAt(null, '2025-03-10', now))).toBe(now.getTime())
})
