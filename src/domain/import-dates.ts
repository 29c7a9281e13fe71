import { parseExifDate } from './exif-date'
import { parseFileNameDate } from './file-name-date'
import { findPartitionIndex } from './record-lists'
import type { Photo } from './schemas'
import { getCalendarDate, getEpochDay } from './timestamps'

const MAX_GAP_DAYS = 366
const MAX_MILLISECOND = 999

/** What a picked file says about its date. The EXIF values are as stored. */
export interface DateMetadata {
  fileName: string | null
  /** `DateTimeOriginal`: `YYYY:MM:DD HH:MM:SS`. */
  exifDateTime: string | null
  /** `OffsetTimeOriginal`: `+HH:MM`. */
  exifOffset: string | null
  /** `DateTimeDigitized`. */
  exifDigitizedDateTime: string | null
  /** `DateTime`, which an editor sets when it saves the file. */
  exifModifiedDateTime: string | null
}

/** `fileName` and `modification` are weaker than the others, so their dates are suggestions. */
export type DateSource = 'user' | 'camera' | 'fileName' | 'modification'

export interface SourcedDate {
  takenAt: string
  source: DateSource
}

/** Returns the date from the most reliable source that has one. */
export function findPhotoDate(metadata: DateMetadata): SourcedDate | null {
  const dates: [DateSource, string | null][] = [
    ['camera', parseExifDate(metadata.exifDateTime, metadata.exifOffset)],
    ['camera', parseExifDate(metadata.exifDigitizedDateTime, metadata.exifOffset)],
    ['fileName', parseFileNameDate(metadata.fileName ?? '')],
    ['modification', parseExifDate(metadata.exifModifiedDateTime, null)],
  ]
  for (const [source, takenAt] of dates) {
    if (takenAt !== null) return { takenAt, source }
  }
  return null
}

/** Follows `batchDays` back from `confirmedDays`, or else from the latest, to a gap of over a year. */
function getSeriesStartDay(confirmedDays: readonly number[], batchDays: readonly number[]): number {
  const descendingDays = [...batchDays].sort((first, second) => second - first)
  let startDay = confirmedDays.length > 0 ? Math.min(...confirmedDays) : (descendingDays[0] ?? 0)
  for (const day of descendingDays) {
    if (day >= startDay - MAX_GAP_DAYS) startDay = Math.min(startDay, day)
  }
  return startDay
}

/**
 * Returns the epoch day a year before `startDate` or before the other photos, whichever is later.
 * A batch date within a year of `startDate` counts as confirmed: it shows an older cat as a kitten.
 */
export function getFirstPlausibleDay(
  startDate: string | null,
  confirmedDates: readonly string[],
  batchDates: readonly string[]
): number {
  const dayOne = startDate === null ? -Infinity : getEpochDay(startDate)
  const batchDays = batchDates.map(getEpochDay)
  const confirmedDays = [
    ...confirmedDates.map(getEpochDay),
    ...batchDays.filter(day => Math.abs(day - dayOne) <= MAX_GAP_DAYS),
  ]
  return Math.max(dayOne, getSeriesStartDay(confirmedDays, batchDays)) - MAX_GAP_DAYS
}

/**
 * Returns `takenAt`, which has milliseconds, raised so that it sorts after those of `sortedPhotos`
 * that were taken in the same second. Equal timestamps would sort by random id.
 */
export function getDistinctTakenAt(takenAt: string, sortedPhotos: readonly Photo[]): string {
  const calendarDate = getCalendarDate(takenAt)
  const secondStart = Math.floor(Date.parse(takenAt) / 1000) * 1000
  const endIndex = findPartitionIndex(sortedPhotos, photo => {
    const photoDate = getCalendarDate(photo.takenAt)
    if (photoDate !== calendarDate) return photoDate < calendarDate
    return Date.parse(photo.takenAt) <= secondStart + MAX_MILLISECOND
  })
  const previous = sortedPhotos[endIndex - 1]
  const millisecond = previous ? Date.parse(previous.takenAt) - secondStart + 1 : 0
  if (millisecond < 1 || millisecond > MAX_MILLISECOND) return takenAt
  return takenAt.replace(/\.\d{3}/, `.${String(millisecond).padStart(3, '0')}`)
}
