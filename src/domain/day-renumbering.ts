import { getDayOneDate } from './day-count'
import type { Cat, Photo } from './schemas'

/** Returns the new Day 1 when a change of the cat's photos renumbers the others, or else null. */
export function getRenumberedDayOneDate(
  cat: Cat,
  previousPhotos: readonly Photo[],
  nextPhotos: readonly Photo[]
): string | null {
  const previousDate = getDayOneDate(cat, previousPhotos)
  const nextDate = getDayOneDate(cat, nextPhotos)
  return previousDate === null || previousDate === nextDate ? null : nextDate
}
