import { addDaysToDate, getEpochDay, getEpochDayDate } from './timestamps'

/** The months of the device's calendar, which need not be the Gregorian ones. */
export interface MonthCalendar {
  /** Returns the `YYYY-MM-DD` day on which the month of a calendar date or a timestamp starts. */
  getMonthStart(dateOrTimestamp: string): string
  /** Returns the first day of each month in the year of `date`, in order. */
  listMonthStarts(date: string): string[]
}

interface CalendarFormatters {
  formatMonth: (date: string) => string
  formatYear: (date: string) => string
}

const MAX_MONTH_DAY_COUNT = 31
/** A lunisolar leap year. */
const MAX_YEAR_DAY_COUNT = 385

/**
 * Finds a month's start as the first day that has its label, because Hermes has no calendar
 * arithmetic, and some calendars do not write their days in digits.
 */
function findMonthStart(date: string, formatMonth: (date: string) => string): string {
  const label = formatMonth(date)
  let low = getEpochDay(date) - (MAX_MONTH_DAY_COUNT - 1)
  let high = getEpochDay(date)
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (formatMonth(getEpochDayDate(middle)) === label) high = middle
    else low = middle + 1
  }
  return getEpochDayDate(low)
}

export function createMonthCalendar(formatters: CalendarFormatters): MonthCalendar {
  const { formatMonth, formatYear } = formatters
  const monthStartsByLabel = new Map<string, string>()

  function getMonthStart(dateOrTimestamp: string): string {
    const label = formatMonth(dateOrTimestamp)
    const cachedStart = monthStartsByLabel.get(label)
    // Labels repeat across eras, and a start after the date would keep a caller from advancing.
    if (cachedStart !== undefined && cachedStart <= dateOrTimestamp) return cachedStart
    const monthStart = findMonthStart(dateOrTimestamp, formatMonth)
    monthStartsByLabel.set(label, monthStart)
    return monthStart
  }

  function listMonthStarts(date: string): string[] {
    const year = formatYear(date)
    const monthStarts: string[] = []
    let monthStart = getMonthStart(addDaysToDate(date, MAX_YEAR_DAY_COUNT))
    while (monthStart > date || formatYear(monthStart) === year) {
      if (formatYear(monthStart) === year) monthStarts.unshift(monthStart)
      monthStart = getMonthStart(addDaysToDate(monthStart, -1))
    }
    return monthStarts
  }

  return { getMonthStart, listMonthStarts }
}
