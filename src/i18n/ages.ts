import {
  getBirthDate,
  getElapsedTime,
  type AgeReference,
  type ElapsedTime,
} from '@/domain/day-count'
import { DAYS_PER_WEEK } from '@/domain/timestamps'

import { strings } from './strings'

/** A kitten's age is given in weeks until it is this many weeks old. */
const MAX_AGE_IN_WEEKS = 12
/** Other durations are given in months from this many. */
const MIN_MONTH_COUNT = 2

/** Formats "9 months" or "6 years 9 months". */
export function formatMonths({ monthCount }: Pick<ElapsedTime, 'monthCount'>): string {
  return strings.time.formatYearsAndMonths(Math.floor(monthCount / 12), monthCount % 12)
}

function formatWeeks({ dayCount }: ElapsedTime): string {
  return strings.time.formatWeeks(Math.floor(dayCount / DAYS_PER_WEEK))
}

function formatTimeSinceBirth(age: ElapsedTime): string | null {
  const { formatOld, formatDays, newborn } = strings.time
  if (age.dayCount < 0) return null
  if (age.dayCount === 0) return newborn
  if (age.dayCount < DAYS_PER_WEEK) return formatOld(formatDays(age.dayCount))
  const isInWeeks = age.dayCount < MAX_AGE_IN_WEEKS * DAYS_PER_WEEK
  return formatOld(isInWeeks ? formatWeeks(age) : formatMonths(age))
}

function formatTimeSinceDayOne(elapsedTime: ElapsedTime): string | null {
  if (elapsedTime.dayCount < DAYS_PER_WEEK) return null
  return elapsedTime.monthCount < MIN_MONTH_COUNT
    ? formatWeeks(elapsedTime)
    : formatMonths(elapsedTime)
}

/**
 * Formats "9 weeks old" when the birthday is known, and otherwise the time since Day 1, such as
 * "2 months". Returns null before the birth, or else until a week after Day 1.
 */
export function formatAge({ cat, dayOneDate }: AgeReference, date: string): string | null {
  const birthDate = getBirthDate(cat)
  return birthDate === null
    ? formatTimeSinceDayOne(getElapsedTime(dayOneDate, date))
    : formatTimeSinceBirth(getElapsedTime(birthDate, date))
}

/** Formats "12 days", "9 months" or "6 years 9 months". `startDate` is not after `endDate`. */
export function formatDuration(startDate: string, endDate: string): string {
  const elapsedTime = getElapsedTime(startDate, endDate)
  return elapsedTime.monthCount < MIN_MONTH_COUNT
    ? strings.time.formatDays(elapsedTime.dayCount)
    : formatMonths(elapsedTime)
}

/** Formats "On the same day" or "6 years 9 months apart". */
export function formatInterval(startDate: string, endDate: string): string {
  return getElapsedTime(startDate, endDate).dayCount === 0
    ? strings.time.sameDay
    : strings.time.formatApart(formatDuration(startDate, endDate))
}
