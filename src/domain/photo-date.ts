import { createTimestamp, getWallClockDate, replaceCalendarDate } from './timestamps'

/**
 * Moves `takenAt` to `calendarDate`, which is today or earlier on the device. It keeps the time of
 * day and the UTC offset, unless that instant is after `now`. A null `takenAt` gets local noon.
 */
export function getEditedTakenAt(takenAt: string | null, calendarDate: string, now: Date): string {
  const movedTakenAt =
    takenAt === null
      ? createTimestamp(getWallClockDate(calendarDate))
      : replaceCalendarDate(takenAt, calendarDate)
  if (Date.parse(movedTakenAt) <= now.getTime()) return movedTakenAt
  // With the device's offset, only a time of day on today's date can be in the future.
  const localTime = getWallClockDate(movedTakenAt)
  return createTimestamp(localTime <= now ? localTime : now)
}
