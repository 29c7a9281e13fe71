import type { Reminder } from '@/domain/schemas'
import { addDaysToDate } from '@/domain/timestamps'

import { formatNumber, formatTime, formatWeekday } from './formats'
import { strings } from './strings'

const SUNDAY_DATE = '2023-01-01'

/** Returns a date for the formatters that falls on `weekday`, where 0 is Sunday. */
export function getWeekdayDate(weekday: number): string {
  return addDaysToDate(SUNDAY_DATE, weekday)
}

/** Returns a timestamp for formatters and pickers, on a day without a clock change. */
export function getReminderTimestamp({ hour, minute }: Reminder): string {
  const time = [hour, minute].map(value => String(value).padStart(2, '0')).join(':')
  return `${SUNDAY_DATE}T${time}`
}

/** Formats "Sundays at 10:00". */
export function formatReminderSchedule(reminder: Reminder): string {
  const { formatDaily, formatWeekly, formatMonthly } = strings.reminders
  const time = formatTime(getReminderTimestamp(reminder))
  switch (reminder.frequency) {
    case 'daily':
      return formatDaily(time)
    case 'weekly':
      return formatWeekly(formatWeekday(getWeekdayDate(reminder.weekday)), time)
    case 'monthly':
      return formatMonthly(formatNumber(reminder.dayOfMonth), time)
  }
}
