import { formatElapsedTime } from '../captions'

test.each([
  ['2026-03-07', null],
  ['2026-03-08', '1 week'],
  ['2026-04-30', '8 weeks'],
  ['2027-01-10', '10 months'],
  ['2027-03-01', '1 year'],
  ['2028-04-01', '2 years 1 month'],
])('formats the time from 1 March 2026 to %s as %s', (endDate, expectedText) => {
  expect(formatElapsedTime('2026-03-01', endDate)).toBe(expectedText)
})
