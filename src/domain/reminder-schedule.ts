import { getNextReminderDate, getWeekday, isPhotoDue } from './reminders'
import type { Reminder } from './schemas'
import { addDaysToDate, createCalendarDate, DAYS_PER_WEEK, getWallClockDate } from './timestamps'

/** iOS silently drops pending requests beyond this. */
export const MAX_PENDING_REQUEST_COUNT = 64
/** The occurrences that are considered for one cat: half a year of weekly ones. */
const MAX_OCCURRENCE_COUNT = 27
/** A cat's last one-time request is at least this far ahead, however small its share is. */
const MIN_HORIZON_DAY_COUNT = 56

/** One request to the system: it repeats as a `Reminder` says, or fires once at `date`. */
export type ReminderTrigger = Reminder | { frequency: 'once'; date: Date }

export interface ReminderSubject {
  catId: string
  reminder: Reminder
  lastPhotoDate: string | null
}

export interface ScheduledReminder {
  catId: string
  trigger: ReminderTrigger
}

function getFiringTime({ hour, minute }: Reminder, date: string): Date {
  const time = getWallClockDate(date)
  time.setHours(hour, minute)
  return time
}

function listUpcomingDates(reminder: Reminder, now: Date): string[] {
  const dates: string[] = []
  let date = getNextReminderDate(reminder, createCalendarDate(now))
  while (dates.length < MAX_OCCURRENCE_COUNT) {
    if (getFiringTime(reminder, date) > now) dates.push(date)
    date = getNextReminderDate(reminder, addDaysToDate(date, 1))
  }
  return dates
}

/**
 * Returns the triggers of one cat, most important first. A repeating trigger never runs out, but
 * cannot skip an occurrence, so it is used only where no skipped day matches it.
 */
function listTriggers({ reminder, lastPhotoDate }: ReminderSubject, now: Date): ReminderTrigger[] {
  const dates = listUpcomingDates(reminder, now)
  const dueDates = dates.filter(date => isPhotoDue(reminder, lastPhotoDate, date))
  if (dueDates.length === dates.length) return [reminder]

  const createOneTimeTrigger = (date: string): ReminderTrigger => ({
    frequency: 'once',
    date: getFiringTime(reminder, date),
  })
  if (reminder.frequency === 'daily') {
    const firstWeek = dates.slice(0, DAYS_PER_WEEK)
    const weekdays = firstWeek.filter(date => dueDates.includes(date)).map(getWeekday)
    return [
      ...weekdays.map(weekday => ({ ...reminder, frequency: 'weekly' as const, weekday })),
      ...dueDates.filter(date => !weekdays.includes(getWeekday(date))).map(createOneTimeTrigger),
    ]
  }
  const horizonDate = addDaysToDate(createCalendarDate(now), MIN_HORIZON_DAY_COUNT)
  const priorityDates = [...dueDates.slice(0, 2), dueDates.find(date => date >= horizonDate)]
  return [...new Set([...priorityDates, ...dueDates])]
    .filter(date => date !== undefined)
    .map(createOneTimeTrigger)
}

/**
 * Plans the pending requests of all cats. Every cat gets its first trigger before any cat gets a
 * second, so the system's limit is shared evenly.
 */
export function scheduleReminders(
  subjects: readonly ReminderSubject[],
  now: Date
): ScheduledReminder[] {
  return subjects
    .flatMap(subject =>
      listTriggers(subject, now).map((trigger, rank) => ({ catId: subject.catId, trigger, rank }))
    )
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_PENDING_REQUEST_COUNT)
    .map(({ catId, trigger }) => ({ catId, trigger }))
}
