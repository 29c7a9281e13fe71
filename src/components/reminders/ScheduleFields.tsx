import type { JSX } from 'react'

import { MAX_REMINDER_DAY_OF_MONTH, type Reminder } from '@/domain/schemas'
import { DAYS_PER_WEEK, getWallClockDate } from '@/domain/timestamps'
import { formatNumber, formatShortWeekday, formatTime, formatWeekday } from '@/i18n/formats'
import { getReminderTimestamp, getWeekdayDate } from '@/i18n/reminder-captions'
import { strings } from '@/i18n/strings'

import { DayPicker, type DayOption } from './DayPicker'
import { DateField } from '../ui/DateField'

interface ScheduleFieldsProps {
  reminder: Reminder
  onChange: (reminder: Reminder) => void
}

function listWeekdayOptions(): DayOption[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => {
    const date = getWeekdayDate(weekday)
    return {
      value: weekday,
      text: formatShortWeekday(date),
      accessibilityLabel: formatWeekday(date),
    }
  })
}

function listDayOfMonthOptions(): DayOption[] {
  return Array.from({ length: MAX_REMINDER_DAY_OF_MONTH }, (_, index) => {
    const text = formatNumber(index + 1)
    return { value: index + 1, text, accessibilityLabel: text }
  })
}

export function ScheduleFields({ reminder, onChange }: ScheduleFieldsProps): JSX.Element {
  const timestamp = getReminderTimestamp(reminder)
  return (
    <>
      {reminder.frequency === 'weekly' && (
        <DayPicker
          label={strings.reminders.weekday}
          options={listWeekdayOptions()}
          value={reminder.weekday}
          onChange={weekday => onChange({ ...reminder, weekday })}
        />
      )}
      {reminder.frequency === 'monthly' && (
        <DayPicker
          label={strings.reminders.dayOfMonth}
          options={listDayOfMonthOptions()}
          value={reminder.dayOfMonth}
          onChange={dayOfMonth => onChange({ ...reminder, dayOfMonth })}
        />
      )}
      <DateField
        mode="time"
        icon="clock-outline"
        label={strings.reminders.time}
        value={getWallClockDate(timestamp)}
        valueText={formatTime(timestamp)}
        onChange={date =>
          onChange({ ...reminder, hour: date.getHours(), minute: date.getMinutes() })
        }
      />
    </>
  )
}
