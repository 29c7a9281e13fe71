import { getDayOneDate } from './day-count'
import { getFirstPlausibleDay, type SourcedDate } from './import-dates'
import type { Cat, Photo } from './schemas'
import { getCalendarDate, getEpochDay, isFutureDay } from './timestamps'

export const MAX_IMPORT_COUNT = 100

/** What reading a picked file revealed. `thumbnailUri` is null when the disk is full. */
export type Inspection =
  | { isReadable: true; sourceHash: string; thumbnailUri: string | null }
  | { isReadable: false; reason: 'unreadable' | 'oversized' }

export interface ImportCandidate {
  uri: string
  name: string
  date: SourcedDate | null
  /** Null until the file has been read. */
  inspection: Inspection | null
  /** True when the user has left it out. */
  isExcluded: boolean
}

const UNDATED_STATUSES = ['dateMissing', 'dateInFuture', 'dateTooEarly'] as const
/** `repeated` marks a file that occurs earlier in the same batch. */
const SKIPPED_STATUSES = ['alreadyImported', 'repeated', 'oversized', 'unreadable'] as const

export type ReviewStatus =
  (typeof UNDATED_STATUSES)[number] | 'ready' | (typeof SKIPPED_STATUSES)[number]

export interface ReviewItem extends ImportCandidate {
  status: ReviewStatus
}

/** The cat that receives the import, and its photos, oldest first. */
export interface ImportTarget {
  cat: Cat
  photos: readonly Photo[]
  importedHashes: ReadonlySet<string | null>
}

/** A candidate with everything that its photo record needs. */
export interface ImportSource {
  uri: string
  name: string
  takenAt: string
  sourceHash: string
}

/** Returns the hashes of the files that `photos` were imported from, and of their own files. */
export function getImportedHashes(photos: readonly Photo[]): Set<string | null> {
  return new Set(photos.flatMap(photo => [photo.sourceHash, photo.contentHash]))
}

export function isSkipped({ status }: ReviewItem): boolean {
  return SKIPPED_STATUSES.some(skippedStatus => skippedStatus === status)
}

export function isUndated({ status }: ReviewItem): boolean {
  return UNDATED_STATUSES.some(undatedStatus => undatedStatus === status)
}

/** A past instant can carry tomorrow's date from another time zone, so both must be ahead. */
function isFutureTimestamp(timestamp: string, now: Date): boolean {
  return isFutureDay(timestamp, now) && Date.parse(timestamp) > now.getTime()
}

/** Undated items keep the order in which they were picked, and the others are oldest first. */
function compareItems(first: ReviewItem, second: ReviewItem): number {
  if (isUndated(first) || isUndated(second)) {
    return Number(isUndated(second)) - Number(isUndated(first))
  }
  const getRank = ({ status }: ReviewItem): number => ['ready', ...SKIPPED_STATUSES].indexOf(status)
  const getTime = ({ date }: ReviewItem): number => (date ? Date.parse(date.takenAt) : 0)
  return getRank(first) - getRank(second) || getTime(first) - getTime(second)
}

/** A camera whose clock was reset writes a date long before Day 1, or before the other photos. */
function markEarlyDates(items: readonly ReviewItem[], { cat, photos }: ImportTarget): ReviewItem[] {
  const dates = items.flatMap(({ status, date }) => (status === 'ready' && date ? date : []))
  const confirmedDates = [...photos.slice(0, 1), ...dates.filter(date => date.source === 'user')]
  const firstPlausibleDay = getFirstPlausibleDay(
    cat.startDate,
    confirmedDates.map(date => date.takenAt),
    dates.map(date => date.takenAt)
  )
  const isTooEarly = ({ source, takenAt }: SourcedDate): boolean =>
    source !== 'user' && getEpochDay(takenAt) < firstPlausibleDay
  return items.map(item =>
    item.status === 'ready' && item.date && isTooEarly(item.date)
      ? { ...item, status: 'dateTooEarly' }
      : item
  )
}

/** Classifies `candidates`, and sorts them in the order of the review's list. */
export function createReviewItems(
  candidates: readonly ImportCandidate[],
  target: ImportTarget,
  now: Date
): ReviewItem[] {
  const batchHashes = new Set<string>()

  function getStatus({ inspection, date }: ImportCandidate): ReviewStatus {
    if (inspection !== null) {
      if (!inspection.isReadable) return inspection.reason
      if (target.importedHashes.has(inspection.sourceHash)) return 'alreadyImported'
      if (batchHashes.has(inspection.sourceHash)) return 'repeated'
      batchHashes.add(inspection.sourceHash)
    }
    if (date === null) return 'dateMissing'
    return isFutureTimestamp(date.takenAt, now) ? 'dateInFuture' : 'ready'
  }

  const items = candidates.map(candidate => ({ ...candidate, status: getStatus(candidate) }))
  return markEarlyDates(items, target).sort(compareItems)
}

export function listImportSources(items: readonly ReviewItem[]): ImportSource[] {
  return items.flatMap(({ status, uri, name, date, inspection, isExcluded }) =>
    status === 'ready' && !isExcluded && date !== null && inspection?.isReadable
      ? [{ uri, name, takenAt: date.takenAt, sourceHash: inspection.sourceHash }]
      : []
  )
}

/** Returns the cat's Day 1 as it will be once the ready `items` have joined its photos. */
export function getDayOneDateAfterImport(
  { cat, photos }: ImportTarget,
  items: readonly ReviewItem[]
): string | null {
  if (cat.startDate !== null) return cat.startDate
  const importDates = items.map(({ status, date, isExcluded }) =>
    status === 'ready' && !isExcluded && date !== null ? getCalendarDate(date.takenAt) : null
  )
  const dates = [getDayOneDate(cat, photos), ...importDates].filter(date => date !== null)
  return dates.sort()[0] ?? null
}
