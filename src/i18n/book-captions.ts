import type { AgeReference } from '@/domain/day-count'
import type { Photo, WeightEntry, WeightSystem } from '@/domain/schemas'
import { getCalendarDate } from '@/domain/timestamps'

import { formatAge, formatDuration } from './ages'
import { formatWeight } from './entry-captions'
import { formatMonth, formatMonthName, formatYear } from './formats'
import { strings } from './strings'

function formatRange(start: string, end: string): string {
  return start === end ? start : `${start} – ${end}`
}

/** Formats "April 2026 – January 2027". */
export function formatBookDates(firstPhoto: Photo, lastPhoto: Photo): string {
  return formatRange(formatMonth(firstPhoto.takenAt), formatMonth(lastPhoto.takenAt))
}

/** Formats "April – May", with the years only when they differ. */
export function formatPageMonths(firstPhoto: Photo, lastPhoto: Photo): string {
  const isOneYear = formatYear(firstPhoto.takenAt) === formatYear(lastPhoto.takenAt)
  if (!isOneYear) return formatBookDates(firstPhoto, lastPhoto)
  return formatRange(formatMonthName(firstPhoto.takenAt), formatMonthName(lastPhoto.takenAt))
}

/** Formats "5 to 10 weeks old", or "2 to 4 months" without a birthday. */
export function formatPageAges(
  reference: AgeReference,
  firstPhoto: Photo,
  lastPhoto: Photo
): string {
  const { earliestAge, formatAgeUpTo, formatAgeRange } = strings.books.page
  const firstAge = formatAge(reference, firstPhoto.takenAt)
  const lastAge = formatAge(reference, lastPhoto.takenAt)
  if (lastAge === null) return earliestAge
  if (firstAge === null) return formatAgeUpTo(lastAge)
  return firstAge === lastAge ? lastAge : formatAgeRange(firstAge, lastAge)
}

/** Formats "From 550 g to 4.1 kg in 9 months". */
export function formatWeightRange(
  first: WeightEntry,
  last: WeightEntry,
  system: WeightSystem
): string {
  const isSameDay = getCalendarDate(first.occurredAt) === getCalendarDate(last.occurredAt)
  return strings.books.page.formatWeightRange(
    formatWeight(first, system),
    formatWeight(last, system),
    isSameDay ? null : formatDuration(getCalendarDate(first.occurredAt), last.occurredAt)
  )
}
