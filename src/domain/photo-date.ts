import { createTimestamp, getWallClockDate, replaceCalendarDate } from './timestamps'

/** Reads the date and time written in `timestamp` in the device's time zone. */
function parseAsLocalTime(timestamp: string): Date {
  return new Date(timestamp.replace(/(Z|[+-]\d\d:\d\d)$/, ''))
}

/**
 * A photo taken in the device's time zone takes that zone's UTC offset on the new date. Any other
 * keeps its offset, because an offset does not say which zone's rules apply.
 */
function moveTimestamp(timestamp: string, calendarDate: string): string {
  const movedTimestamp = replaceCalendarDate(timestamp, calendarDate)
  const deviceTimestamp = createTimestamp(new Date(timestamp))
  const isInDeviceZone =
    parseAsLocalTime(deviceTimestamp).getTime() === parseAsLocalTime(timestamp).getTime()
  return isInDeviceZone ? createTimestamp(parseAsLocalTime(movedTimestamp)) : movedTimestamp
}

/**
 * Moves `takenAt` to `calendarDate`, which is today or earlier on the device. It keeps the time of
 * day, unless that instant is after `now`. A null `takenAt` gets local noon.
 */
export function getEditedTakenAt(takenAt: string | null, calendarDate: string, now: Date): string {
  const movedTakenAt =
    takenAt === null
      ? createTimestamp(getWallClockDate(calendarDate))
      : moveTimestamp(takenAt, calendarDate)
  if (Date.parse(movedTakenAt) <= now.getTime()) return movedTakenAt
  // With the device's offset, only a time of day on today's date can be in the future.
  const localTime = getWallClockDate(movedTakenAt)
  return createTimestamp(localTime <= now ? localTime : now)
}
