import { getCalendarDate } from './timestamps'

interface Identified {
  id: string
}

/** Record lists by the id of their parent record. */
export type RecordGroups<T> = Readonly<Record<string, readonly T[]>>

interface SortEntry<T> {
  record: T
  calendarDate: string
  time: number
}

function compareEntries<T extends Identified>(first: SortEntry<T>, second: SortEntry<T>): number {
  if (first.calendarDate !== second.calendarDate) {
    return first.calendarDate < second.calendarDate ? -1 : 1
  }
  return first.time - second.time || (first.record.id < second.record.id ? -1 : 1)
}

/**
 * Merges `changes` into `sortedRecords` by written calendar day, then instant, then id. It
 * parses O(k log n) timestamps for k changes, so one edit stays fast.
 */
export function mergeSorted<T extends Identified>(
  sortedRecords: readonly T[],
  changes: readonly T[],
  getTimestamp: (record: T) => string
): readonly T[] {
  if (changes.length === 0) return sortedRecords
  const createEntry = (record: T): SortEntry<T> => {
    const timestamp = getTimestamp(record)
    return { record, calendarDate: getCalendarDate(timestamp), time: Date.parse(timestamp) }
  }
  const additions = changes.map(createEntry).sort(compareEntries)
  if (sortedRecords.length === 0) return additions.map(addition => addition.record)

  const segments: T[][] = []
  let startIndex = 0
  for (const addition of additions) {
    const endIndex = findPartitionIndex(
      sortedRecords,
      record => compareEntries(createEntry(record), addition) < 0
    )
    segments.push(sortedRecords.slice(startIndex, endIndex), [addition.record])
    startIndex = endIndex
  }
  segments.push(sortedRecords.slice(startIndex))
  return segments.flat()
}

/** Binary search: returns the index of the first item for which `isBefore` is false. */
export function findPartitionIndex<T>(items: readonly T[], isBefore: (item: T) => boolean): number {
  let low = 0
  let high = items.length
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (isBefore(items[middle] as T)) low = middle + 1
    else high = middle
  }
  return low
}

export function groupByKey<T>(items: readonly T[], getKey: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>()
  for (const item of items) {
    const key = getKey(item)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  }
  return groups
}

/** Replaces the records with the ids of `changes`, whichever group holds them. */
export function mergeGroups<T extends Identified>(
  groups: RecordGroups<T>,
  changes: readonly T[],
  getParentId: (record: T) => string,
  getTimestamp: (record: T) => string
): RecordGroups<T> {
  if (changes.length === 0) return groups
  const merged = { ...removeFromGroups(groups, new Set(changes.map(record => record.id))) }
  for (const [parentId, groupChanges] of groupByKey(changes, getParentId)) {
    merged[parentId] = mergeSorted(merged[parentId] ?? [], groupChanges, getTimestamp)
  }
  return merged
}

export function indexById<T extends Identified>(records: readonly T[]): Map<string, T> {
  return new Map(records.map(record => [record.id, record]))
}

/** Keeps the order of `records`, and ignores ids that are not among them. */
export function filterByIds<T extends Identified>(
  records: readonly T[],
  ids: Iterable<string>
): T[] {
  const idSet = new Set(ids)
  return idSet.size === 0 ? [] : records.filter(record => idSet.has(record.id))
}

/** Returns a copy of `ids` in which the membership of `id` is inverted. */
export function toggleId(ids: ReadonlySet<string>, id: string): ReadonlySet<string> {
  const toggledIds = new Set(ids)
  if (ids.has(id)) toggledIds.delete(id)
  else toggledIds.add(id)
  return toggledIds
}

/** Returns `records` itself when it holds none of `ids`. */
export function removeByIds<T extends Identified>(
  records: readonly T[],
  ids: ReadonlySet<string>
): readonly T[] {
  if (ids.size === 0) return records
  const remaining = records.filter(record => !ids.has(record.id))
  return remaining.length === records.length ? records : remaining
}

/** Omits each group that becomes empty. */
export function removeFromGroups<T extends Identified>(
  groups: RecordGroups<T>,
  ids: ReadonlySet<string>
): RecordGroups<T> {
  if (ids.size === 0) return groups
  const entries = Object.entries(groups)
    .map(([parentId, records]) => [parentId, removeByIds(records, ids)] as const)
    .filter(([, records]) => records.length > 0)
  return Object.fromEntries(entries)
}

/** Picks up to `maxCount` evenly spaced items, including the first and the last. */
export function sampleEvenly<T>(items: readonly T[], maxCount: number): readonly T[] {
  if (items.length <= maxCount) return items
  const step = (items.length - 1) / Math.max(maxCount - 1, 1)
  return Array.from({ length: maxCount }, (_, index) => items[Math.round(index * step)] as T)
}
