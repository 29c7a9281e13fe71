import { createCat } from '../../../testing/library'
import { formatAge, formatInterval } from '../ages'

function createReference(fields) {
  const cat = createCat({ startDate: '2026-03-01', ...fields })
  return { cat, dayOneDate: cat.startDate }
}

test.each([
  ['2026-03-07', null],
  ['2026-03-08', '1 week'],
  ['2026-04-30', '8 weeks'],
  ['2026-05-03', '2 months'],
  ['2027-01-10', '10 months'],
  ['2027-03-01', '1 year'],
  ['2028-04-01', '2 years 1 month'],
])('without a birthday, the time from 1 March 2026 to %s reads %s', (date, expectedText) => {
  expect(formatAge(createReference({}), date)).toBe(expectedText)
})

test.each([
  ['2026-02-28', null],
  ['2026-03-01', 'Newborn'],
  ['2026-03-02', '1 day old'],
  ['2026-05-03', '9 weeks old'],
  ['2026-05-24', '2 months old'],
  ['2028-04-01', '2 years 1 month old'],
])('the age on %s of a cat born on 1 March 2026 reads %s', (date, expectedText) => {
  expect(formatAge(createReference({ startDateType: 'birth' }), date)).toBe(expectedText)
})

test('counts the age of an adopted cat from its birthday, not from Day 1', () => {
  const reference = createReference({ startDateType: 'adoption', birthDate: '2025-03-01' })

  expect(formatAge(reference, '2026-03-01')).toBe('1 year old')
})

test('does not call the time since an adoption an age', () => {
  expect(formatAge(createReference({ startDateType: 'adoption' }), '2027-03-01')).toBe('1 year')
})

test.each([
  ['2026-03-01T23:00:00Z', 'On the same day'],
  ['2026-03-02', '1 day apart'],
  ['2026-04-30', '60 days apart'],
  ['2026-05-01', '2 months apart'],
  ['2032-12-25', '6 years 9 months apart'],
])('the interval from 1 March 2026 to %s reads %s', (endDate, expectedText) => {
  expect(formatInterval('2026-03-01T08:00:00Z', endDate)).toBe(expectedText)
})
