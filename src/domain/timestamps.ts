import { formatISO } from 'date-fns/formatISO'
import { lightFormat } from 'date-fns/lightFormat'

export const DAYS_PER_WEEK = 7
const MILLISECONDS_PER_DAY = 86_400_000

/** Formats `date` as ISO 8601 with milliseconds and the device's UTC offset at that moment. */
export function createTimestamp(date: Date): string {
  const offset = formatISO(date).slice('YYYY-MM-DDTHH:MM:SS'.length)
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm:ss.SSS") + offset
}

/** Returns the `YYYY-MM-DD` day of `date` in the device's time zone. */
export function createCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd')
}

/** Returns the `YYYY-MM-DD` day written in `timestamp`, whatever the device's time zone is. */
export function getCalendarDate(timestamp: string): string {
  return timestamp.slice(0, 'YYYY-MM-DD'.length)
}

/** Counts days from 1970-01-01 to the day written in a calendar date or a timestamp. */
export function getEpochDay(dateOrTimestamp: string): number {
  return Date.parse(getCalendarDate(dateOrTimestamp)) / MILLISECONDS_PER_DAY
}

/** Returns the `YYYY-MM-DD` day for a result of `getEpochDay`. */
export function getEpochDayDate(epochDay: number): string {
  return getCalendarDate(new Date(epochDay * MILLISECONDS_PER_DAY).toISOString())
}

export function addDaysToDate(date: string, dayCount: number): string {
  return getEpochDayDate(getEpochDay(date) + dayCount)
}

/**
 * Returns a `Date` whose local fields are those written in a calendar date or a timestamp, for
 * formatters and pickers. A calendar date becomes noon, which no clock change skips.
 */
export function getWallClockDate(dateOrTimestamp: string): Date {
  const time = /T(\d\d:\d\d(?::\d\d)?)/.exec(dateOrTimestamp)?.[1] ?? '12:00'
  return new Date(`${getCalendarDate(dateOrTimestamp)}T${time}`)
}

/** Moves `timestamp` to `calendarDate`, keeping its time of day and UTC offset. */
export function replaceCalendarDate(timestamp: string, calendarDate: string): string {
  return calendarDate + timestamp.slice(calendarDate.length)
}

/** True when the day written in a calendar date or a timestamp is after the day of `now`. */
export function isFutureDay(dateOrTimestamp: string, now: Date): boolean {
  return getCalendarDate(dateOrTimestamp) > createCalendarDate(now)
}
