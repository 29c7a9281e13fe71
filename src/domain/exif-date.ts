import { isExists } from 'date-fns/isExists'

import { createTimestamp } from './timestamps'

/** The standard separator is a colon. Some cameras and editors write dashes, dots or slashes. */
const DATE_TIME_PATTERN =
  /^\s*(\d{4})[:./-](\d\d)[:./-](\d\d)[ T]([01]\d|2[0-3]):([0-5]\d)(:[0-5]\d)?/
const OFFSET_PATTERN = /^[+-](?:0\d|1[0-4]):[0-5]\d/
/** A camera whose clock is not set writes year 0 or the Unix epoch. */
const MIN_YEAR = 1971

/**
 * Converts EXIF `DateTimeOriginal` and `OffsetTimeOriginal` to a `takenAt` timestamp, or returns
 * null for a missing, zeroed or invalid `dateTime`. Without a valid `offset` it uses the device's
 * UTC offset on that date.
 */
export function parseExifDate(dateTime: string | null, offset: string | null): string | null {
  const match = DATE_TIME_PATTERN.exec(dateTime ?? '')
  if (!match) return null
  const [, year, month, day, hour, minute, secondsSuffix = ':00'] = match
  if (Number(year) < MIN_YEAR || !isExists(Number(year), Number(month) - 1, Number(day)))
    return null

  const localTime = `${year}-${month}-${day}T${hour}:${minute}${secondsSuffix}.000`
  const deviceOffset = createTimestamp(new Date(localTime)).slice(localTime.length)
  return localTime + (OFFSET_PATTERN.exec(offset ?? '')?.[0] ?? deviceOffset)
}
