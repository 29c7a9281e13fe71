import type { Cat, Photo } from './schemas'
import { getCalendarDate, getEpochDay } from './timestamps'

export interface ElapsedTime {
  dayCount: number
  /** Whole calendar months. */
  monthCount: number
}

/** Returns 1 on `startDate`, and 0 or less before it. Only the written calendar days count. */
export function getDayNumber(startDate: string, takenAt: string): number {
  return getEpochDay(takenAt) - getEpochDay(startDate) + 1
}

/**
 * Returns the calendar date of Day 1: the cat's start date, or else the day of its earliest photo.
 * `photos` is sorted oldest first.
 */
export function getDayOneDate(cat: Cat, photos: readonly Photo[]): string | null {
  if (cat.startDate !== null) return cat.startDate
  // UTC offsets span 26 hours, so a later instant can carry an earlier calendar day.
  let earliestDate: string | null = null
  for (const photo of photos) {
    const date = getCalendarDate(photo.takenAt)
    if (earliestDate === null || date < earliestDate) earliestDate = date
    else if (getEpochDay(date) - getEpochDay(earliestDate) > 2) break
  }
  return earliestDate
}

function getMonthIndex(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7))
}

/** Measures from `startDate` to the day of `endDate`; both counts are negative before the start. */
export function getElapsedTime(startDate: string, endDate: string): ElapsedTime {
  const isLastMonthPartial = endDate.slice(8, 10) < startDate.slice(8, 10)
  return {
    dayCount: getEpochDay(endDate) - getEpochDay(startDate),
    monthCount: getMonthIndex(endDate) - getMonthIndex(startDate) - (isLastMonthPartial ? 1 : 0),
  }
}
