import { getCalendarDate } from '@/domain/timestamps'

/**
 * Creates a formatter for the fields written in a calendar date or a timestamp. It formats them as
 * UTC, so the device's current time zone cannot shift them. Creating an `Intl` formatter is slow,
 * so that happens once, on first use.
 */
function createFormatter(options: Intl.DateTimeFormatOptions): (dateOrTimestamp: string) => string {
  let format: Intl.DateTimeFormat | undefined
  return dateOrTimestamp => {
    format ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' })
    const time = dateOrTimestamp.slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:MM'.length) || '12:00'
    return format.format(new Date(`${getCalendarDate(dateOrTimestamp)}T${time}:00Z`))
  }
}

export const formatLongDate = createFormatter({ day: 'numeric', month: 'long', year: 'numeric' })
export const formatShortDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' })
export const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' })
export const formatMonth = createFormatter({ month: 'long', year: 'numeric' })
export const formatMonthName = createFormatter({ month: 'long' })
export const formatShortMonthName = createFormatter({ month: 'short' })
export const formatWeekday = createFormatter({ weekday: 'long' })
export const formatShortWeekday = createFormatter({ weekday: 'short' })
export const formatYear = createFormatter({ year: 'numeric' })
export const formatTime = createFormatter({ hour: 'numeric', minute: '2-digit' })

/** Omits the year when it is that of `today`. */
export function formatRecentDate(dateOrTimestamp: string, today: string): string {
  const isCurrentYear = formatYear(dateOrTimestamp) === formatYear(today)
  return isCurrentYear ? formatDayAndMonth(dateOrTimestamp) : formatShortDate(dateOrTimestamp)
}

const numberFormat = new Intl.NumberFormat()

export function formatNumber(value: number): string {
  return numberFormat.format(value)
}

/** Formats "1 photo" or "1,000 photos". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`
}

/** Formats "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('')
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
}
