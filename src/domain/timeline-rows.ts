import type { MonthCalendar } from './month-calendar'
import { findPartitionIndex } from './record-lists'
import type { JournalEntry, Photo } from './schemas'
import type { TimelineRecords } from './timeline-filter'
import { getCalendarDate } from './timestamps'

export interface TimelineMonth extends TimelineRecords {
  startDate: string
  /** The day of the month's newest record. */
  latestDate: string
}

/** `key` is the month's start date, or the id of the row's first record. */
export type TimelineRow =
  | { type: 'heading'; key: string; month: TimelineMonth }
  | { type: 'print'; key: string; photo: Photo }
  | { type: 'tiles'; key: string; photos: Photo[] }
  | { type: 'entry'; key: string; entry: JournalEntry }

/** Returns the months that have a record, newest first. */
export function groupByMonth(
  { photos, entries }: TimelineRecords,
  calendar: MonthCalendar
): TimelineMonth[] {
  const months: TimelineMonth[] = []
  let photoEnd = photos.length
  let entryEnd = entries.length
  while (photoEnd > 0 || entryEnd > 0) {
    const photoTime = photos[photoEnd - 1]?.takenAt ?? ''
    const entryTime = entries[entryEnd - 1]?.occurredAt ?? ''
    const latestDate = getCalendarDate(photoTime > entryTime ? photoTime : entryTime)
    const startDate = calendar.getMonthStart(latestDate)
    const photoStart = findPartitionIndex(photos, photo => photo.takenAt < startDate)
    const entryStart = findPartitionIndex(entries, entry => entry.occurredAt < startDate)
    months.push({
      startDate,
      latestDate,
      photos: photos.slice(photoStart, photoEnd),
      entries: entries.slice(entryStart, entryEnd),
    })
    photoEnd = photoStart
    entryEnd = entryStart
  }
  return months
}

/** Compares by written day, then by instant. */
function isLater(timestamp: string, otherTimestamp: string): boolean {
  return getCalendarDate(timestamp) === getCalendarDate(otherTimestamp)
    ? Date.parse(timestamp) > Date.parse(otherTimestamp)
    : timestamp > otherTimestamp
}

function appendPhoto(rows: TimelineRow[], photo: Photo, columnCount: number): void {
  const lastRow = rows[rows.length - 1]
  if (columnCount === 1) rows.push({ type: 'print', key: photo.id, photo })
  else if (lastRow?.type === 'tiles' && lastRow.photos.length < columnCount) {
    lastRow.photos.push(photo)
  } else rows.push({ type: 'tiles', key: photo.id, photos: [photo] })
}

/** Lays out each month newest first under its heading. One column gives prints; more give tiles. */
export function createTimelineRows(
  months: readonly TimelineMonth[],
  columnCount: number
): TimelineRow[] {
  const rows: TimelineRow[] = []
  for (const month of months) {
    rows.push({ type: 'heading', key: month.startDate, month })
    let photoIndex = month.photos.length - 1
    let entryIndex = month.entries.length - 1
    while (photoIndex >= 0 || entryIndex >= 0) {
      const photo = month.photos[photoIndex]
      const entry = month.entries[entryIndex]
      if (entry && (!photo || isLater(entry.occurredAt, photo.takenAt))) {
        rows.push({ type: 'entry', key: entry.id, entry })
        entryIndex -= 1
      } else if (photo) {
        appendPhoto(rows, photo, columnCount)
        photoIndex -= 1
      }
    }
  }
  return rows
}
