import fc from 'fast-check'
import { z } from 'zod'

import { parseExifDate } from '../exif-date'

test('keeps the written time and offset', () => {
  expect(parseExifDate('2021:04:11 15:47:53', '-05:00')).toBe('2021-04-11T15:47:53.000-05:00')
})

test.each([
  ['2025:01:15 10:00:00', '2025-01-15T10:00:00.000+01:00'],
  ['2025:07:15 10:00:00', '2025-07-15T10:00:00.000+02:00'],
])('without an offset, uses the offset of the device on %s', (dateTime, expected) => {
  setTimeZone('Europe/Berlin')

  expect(parseExifDate(dateTime, null)).toBe(expected)
})

test.each(['   :  ', '+99:00', ''])('ignores the invalid offset "%s"', offset => {
  expect(parseExifDate('2025:01:15 10:00:00', offset)).toBe(
    parseExifDate('2025:01:15 10:00:00', null)
  )
})

test.each(['2025-01-15T10:00:00', '2025/01/15 10:00', '2025:01:15 10:00:00\0'])(
  'reads the nonstandard value %j',
  dateTime => {
    expect(parseExifDate(dateTime, '+09:00')).toBe('2025-01-15T10:00:00.000+09:00')
  }
)

test.each([
  null,
  '',
  '0000:00:00 00:00:00',
  '    :  :     :  :  ',
  '1970:01:01 00:00:00',
  '2025:02:30 10:00:00',
])('returns null for %j', dateTime => {
  expect(parseExifDate(dateTime, '+01:00')).toBeNull()
})

test.each(['2025:01:15', '2025:01:15   :  :  ', '2025:01:15 25:00:00'])(
  'uses noon for %j, which has no valid time',
  dateTime => {
    expect(parseExifDate(dateTime, '+09:00')).toBe('2025-01-15T12:00:00.000+09:00')
  }
)

test('returns null or a timestamp that the photo schema accepts', () => {
  const dateTime = fc.stringMatching(/^[12]\d{3}:[01]\d:[0-3]\d [0-2]\d:[0-6]\d:[0-6]\d$/)
  const offset = fc.option(fc.stringMatching(/^[+-][0-2]\d:[0-6]\d$/))
  const schema = z.iso.datetime({ offset: true }).nullable()

  fc.assert(
    fc.property(dateTime, offset, (...values) => {
      expect(schema.safeParse(parseExifDate(...values)).success).toBe(true)
    })
  )
})
