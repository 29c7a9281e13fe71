import type { Cat, Photo } from './schemas'
import { getCalendarDate, getEpochDay } from './timestamps'

export interface ElapsedTime {
  dayCount: number
  /** Whole calendar months. */
  monthCount: number
}

/** The dates from which a cat's days and age are counted. */
export interface AgeReference {
  cat: Cat
  dayOneDate: string
}

/** Returns 1 on `startDate`, and 0 or less before it. Only the written calendar days count. */
export function getDayNumber(startDate: string, takenAt: string): number {
  return getEpochDay(takenAt) - getEpochDay(startDate) + 1
}

/**
 * Returns the calendar date of Day 1: the cat's start date, or else the day of its earliest photo.
 * `photos` is sorted by written day.
 */
export function getDayOneDate(cat: Cat, photos: readonly Photo[]): string | null {
  const firstPhoto = photos[0]
  return cat.startDate ?? (firstPhoto ? getCalendarDate(firstPhoto.takenAt) : null)
}

/** Returns null until the owner says that Day 1 is the birth, or gives a birthday. */
export function getBirthDate(cat: Cat): string | null {
  return cat.startDateType === 'birth' ? cat.startDate : cat.birthDate
}

function getDateFields(date: string): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  }
}

/**
 * Measures from `startDate` to the day of `endDate`; both counts are negative before the start.
 * A month that is too short for the day of `startDate` is complete on its last day.
 */
export function getElapsedTime(startDate: string, endDate: string): ElapsedTime {
  const start = getDateFields(startDate)
  const end = getDateFields(endDate)
  const endMonthLength = new Date(Date.UTC(end.year, end.month, 0)).getUTCDate()
  const isLastMonthPartial = end.day < Math.min(start.day, endMonthLength)
  const startedMonthCount = (end.year - start.year) * 12 + end.month - start.month
  return {
    dayCount: getEpochDay(endDate) - getEpochDay(startDate),
    monthCount: startedMonthCount - (isLastMonthPartial ? 1 : 0),
  }
}
