import { isExists } from 'date-fns/isExists'

import { createTimestamp } from './timestamps'

/** The standard separator is a colon. Some cameras and editors write dashes, dots or slashes. */
const DATE_PATTERN = /^\s*(\d{4})[:./-](\d\d)[:./-](\d\d)(?!\d)(.*)/
const TIME_PATTERN = /^[ T]([01]\d|2[0-4]):([0-5]\d)(:[0-5]\d)?/
const OFFSET_PATTERN = /^[+-](?:0\d|1[0-4]):[0-5]\d/
/** A camera whose clock is not set writes year 0 or the Unix epoch. */
const MIN_YEAR = 1971

/** Returns `HH:MM:SS`, which is noon when `text` holds no valid time. */
function parseTime(text: string): string {
  const [, hour = '12', minute = '00', secondsSuffix = ':00'] = TIME_PATTERN.exec(text) ?? []
  // Some phones write the first hour of the day as 24.
  return `${hour === '24' ? '00' : hour}:${minute}${secondsSuffix}`
}

/**
 * Converts an EXIF date tag and its offset tag to a `takenAt` timestamp, or returns null when the
 * date in `dateTime` is missing, zeroed or invalid. Without a valid `offset` it uses the device's
 * UTC offset on that date.
 */
export function parseExifDate(dateTime: string | null, offset: string | null): string | null {
  const match = DATE_PATTERN.exec(dateTime ?? '')
  if (!match) return null
  const [, year, month, day, timeText = ''] = match
  if (Number(year) < MIN_YEAR || !isExists(Number(year), Number(month) - 1, Number(day)))
    return null

  const localTime = `${year}-${month}-${day}T${parseTime(timeText)}.000`
  const deviceOffset = createTimestamp(new Date(localTime)).slice(localTime.length)
  return localTime + (OFFSET_PATTERN.exec(offset ?? '')?.[0] ?? deviceOffset)
}
