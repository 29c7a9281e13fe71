import { PRINTS_PER_PAGE } from './book'
import type { JournalEntry, Photo, WeightEntry } from './schemas'
import { getCalendarDate } from './timestamps'
import { listWeightEntries } from './weight'

/** A curve needs two points. */
const MIN_CURVE_WEIGHT_COUNT = 2

function getMonth(timestamp: string): string {
  return timestamp.slice(0, 'YYYY-MM'.length)
}

/** Lists the entries of the months from the first of `photos` to the last. */
function listBookEntries(
  photos: readonly Photo[],
  entries: readonly JournalEntry[]
): JournalEntry[] {
  const [firstPhoto, lastPhoto] = [photos[0], photos.at(-1)]
  if (!firstPhoto || !lastPhoto) return []
  return entries.filter(({ occurredAt }) => {
    const month = getMonth(occurredAt)
    return month >= getMonth(firstPhoto.takenAt) && month <= getMonth(lastPhoto.takenAt)
  })
}

/**
 * True when `occurredAt` belongs to a page after page `pageNumber`. A page ends with the month of
 * its last photo, or sooner, on the day before the next page's first photo.
 */
function isAfterPage(photos: readonly Photo[], pageNumber: number, occurredAt: string): boolean {
  const lastPhoto = photos[pageNumber * PRINTS_PER_PAGE - 1]
  const nextPhoto = photos[pageNumber * PRINTS_PER_PAGE]
  if (!lastPhoto || !nextPhoto) return pageNumber === 0
  const date = getCalendarDate(occurredAt)
  if (date <= getCalendarDate(lastPhoto.takenAt)) return false
  return getMonth(date) > getMonth(lastPhoto.takenAt) || date >= getCalendarDate(nextPhoto.takenAt)
}

/**
 * Lists the milestones of a page's period, then its last weight. `photos` are those of the whole
 * book; they and `entries` are sorted oldest first.
 */
export function listPageEntries(
  photos: readonly Photo[],
  entries: readonly JournalEntry[],
  pageNumber: number
): JournalEntry[] {
  const pageEntries = listBookEntries(photos, entries).filter(
    ({ occurredAt }) =>
      isAfterPage(photos, pageNumber - 1, occurredAt) &&
      !isAfterPage(photos, pageNumber, occurredAt)
  )
  const milestones = pageEntries.filter(entry => entry.kind === 'milestone')
  return [...milestones, ...listWeightEntries(pageEntries).slice(-1)]
}

/** Lists the weights of the book's months, or else all weights, provided that they make a curve. */
export function listCurveWeights(
  photos: readonly Photo[],
  entries: readonly JournalEntry[]
): WeightEntry[] {
  const candidates = [listBookEntries(photos, entries), entries].map(listWeightEntries)
  return candidates.find(weights => weights.length >= MIN_CURVE_WEIGHT_COUNT) ?? []
}
