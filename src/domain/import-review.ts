import { getDayOneDate } from './day-count'
import type { Cat, Photo } from './schemas'
import { getCalendarDate, isFutureDay } from './timestamps'

export const MAX_IMPORT_COUNT = 100

/** What reading a picked file revealed. `thumbnailUri` is null when the disk has no room for it. */
export type Inspection =
  { isReadable: true; sourceHash: string; thumbnailUri: string | null } | { isReadable: false }

export interface ImportCandidate {
  uri: string
  name: string
  /** From EXIF or from the user. */
  takenAt: string | null
  /** Null until the file has been read. */
  inspection: Inspection | null
}

/** `repeated` marks a file that occurs earlier in the same batch. */
export type ReviewStatus = 'undated' | 'ready' | 'alreadyImported' | 'repeated' | 'unreadable'

export interface ReviewItem extends ImportCandidate {
  status: ReviewStatus
}

/** A candidate with everything that its photo record needs. */
export interface ImportSource {
  uri: string
  name: string
  takenAt: string
  sourceHash: string
}

const STATUS_ORDER: readonly ReviewStatus[] = [
  'undated',
  'ready',
  'alreadyImported',
  'repeated',
  'unreadable',
]

export function getSourceHashes(photos: readonly Photo[]): Set<string | null> {
  return new Set(photos.map(photo => photo.sourceHash))
}

/** A past instant can carry tomorrow's date from another time zone, so both must be ahead. */
function isFutureTimestamp(timestamp: string, now: Date): boolean {
  return isFutureDay(timestamp, now) && Date.parse(timestamp) > now.getTime()
}

function getSortTime({ takenAt }: ReviewItem): number {
  return takenAt === null ? 0 : Date.parse(takenAt)
}

/** Classifies `candidates`, and sorts them by status, then oldest first. */
export function createReviewItems(
  candidates: readonly ImportCandidate[],
  importedHashes: ReadonlySet<string | null>,
  now: Date
): ReviewItem[] {
  const batchHashes = new Set<string>()

  function getStatus({ inspection, takenAt }: ImportCandidate): ReviewStatus {
    if (inspection !== null) {
      if (!inspection.isReadable) return 'unreadable'
      if (importedHashes.has(inspection.sourceHash)) return 'alreadyImported'
      if (batchHashes.has(inspection.sourceHash)) return 'repeated'
      batchHashes.add(inspection.sourceHash)
    }
    return takenAt === null || isFutureTimestamp(takenAt, now) ? 'undated' : 'ready'
  }

  return candidates
    .map(candidate => ({ ...candidate, status: getStatus(candidate) }))
    .sort(
      (first, second) =>
        STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
        getSortTime(first) - getSortTime(second)
    )
}

export function isSkipped({ status }: ReviewItem): boolean {
  return status !== 'undated' && status !== 'ready'
}

export function listImportSources(items: readonly ReviewItem[]): ImportSource[] {
  return items.flatMap(({ status, uri, name, takenAt, inspection }) =>
    status === 'ready' && takenAt !== null && inspection?.isReadable
      ? [{ uri, name, takenAt, sourceHash: inspection.sourceHash }]
      : []
  )
}

/** Returns the cat's Day 1 as it will be once the ready `items` have joined `photos`. */
export function getDayOneDateAfterImport(
  cat: Cat,
  photos: readonly Photo[],
  items: readonly ReviewItem[]
): string | null {
  if (cat.startDate !== null) return cat.startDate
  const importDates = items.map(({ status, takenAt }) =>
    status === 'ready' && takenAt !== null ? getCalendarDate(takenAt) : null
  )
  const dates = [getDayOneDate(cat, photos), ...importDates].filter(date => date !== null)
  return dates.sort()[0] ?? null
}
