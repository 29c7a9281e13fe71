import { findPartitionIndex } from './record-lists'
import { MAX_REMINDER_DAY_OF_MONTH, type Photo, type Reminder } from './schemas'
import { addDaysToDate, DAYS_PER_WEEK, getCalendarDate } from './timestamps'

const DEFAULT_HOUR = 10

/** Returns 0 for a Sunday, and 6 for a Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay()
}

function getDayOfMonth(date: string): number {
  return new Date(date).getUTCDate()
}

/** Returns a reminder at 10:00, on the weekday and the day of the month of `today`. */
export function createReminder(frequency: Reminder['frequency'], today: string): Reminder {
  const dayOfMonth = Math.min(getDayOfMonth(today), MAX_REMINDER_DAY_OF_MONTH)
  return { frequency, hour: DEFAULT_HOUR, minute: 0, weekday: getWeekday(today), dayOfMonth }
}

/** Returns the first day that `reminder` falls on, from `date` onward. */
export function getNextReminderDate(reminder: Reminder, date: string): string {
  switch (reminder.frequency) {
    case 'daily':
      return date
    case 'weekly':
      return addDaysToDate(
        date,
        (reminder.weekday - getWeekday(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK
      )
    case 'monthly':
      return getDateInMonth(
        date,
        getDayOfMonth(date) > reminder.dayOfMonth ? 1 : 0,
        reminder.dayOfMonth
      )
  }
}

function getDateInMonth(date: string, monthOffset: number, dayOfMonth: number): string {
  const result = new Date(date)
  result.setUTCMonth(result.getUTCMonth() + monthOffset, dayOfMonth)
  return getCalendarDate(result.toISOString())
}

/**
 * Returns the first day on which a photo counts for `date`: that day, the week that ends with it, or
 * the calendar month of the latest monthly reminder.
 */
function getPeriodStart(reminder: Reminder, date: string): string {
  switch (reminder.frequency) {
    case 'daily':
      return date
    case 'weekly':
      return addDaysToDate(date, 1 - DAYS_PER_WEEK)
    case 'monthly':
      return getDateInMonth(date, getDayOfMonth(date) < reminder.dayOfMonth ? -1 : 0, 1)
  }
}

/**
 * Returns the day of the latest photo. After travel west that can be tomorrow; a later day comes
 * from a wrong clock, and is ignored. `photos` is sorted by written day.
 */
export function getLastPhotoDate(photos: readonly Photo[], today: string): string | null {
  const tomorrow = addDaysToDate(today, 1)
  const endIndex = findPartitionIndex(photos, photo => getCalendarDate(photo.takenAt) <= tomorrow)
  const photo = photos[endIndex - 1]
  return photo ? getCalendarDate(photo.takenAt) : null
}

/** True when the period of `date` has no photo. Without a reminder, no photo is ever due. */
export function isPhotoDue(
  reminder: Reminder | null,
  lastPhotoDate: string | null,
  date: string
): boolean {
  if (reminder === null) return false
  return lastPhotoDate === null || lastPhotoDate < getPeriodStart(reminder, date)
}
