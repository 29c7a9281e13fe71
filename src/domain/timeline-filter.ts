import { listMilestoneEntries } from './milestones'
import type { JournalEntry, Photo } from './schemas'
import { listSearchTerms, searchRecords } from './search'

export const TIMELINE_CATEGORIES = ['all', 'favorites', 'milestones'] as const

export interface TimelineFilter {
  category: (typeof TIMELINE_CATEGORIES)[number]
  query: string
}

/** Both lists are sorted oldest first. */
export interface TimelineRecords {
  photos: readonly Photo[]
  entries: readonly JournalEntry[]
}

export const EMPTY_TIMELINE_FILTER: TimelineFilter = { category: 'all', query: '' }

export function isFilterActive({ category, query }: TimelineFilter): boolean {
  return category !== 'all' || listSearchTerms(query).length > 0
}

function selectCategory(
  records: TimelineRecords,
  category: TimelineFilter['category']
): TimelineRecords {
  switch (category) {
    case 'all':
      return records
    case 'favorites':
      return { photos: records.photos.filter(photo => photo.isFavorite), entries: [] }
    case 'milestones':
      return { photos: [], entries: listMilestoneEntries(records.entries) }
  }
}

/** The query searches the captions, and the text that `getEntryText` returns for each entry. */
export function filterTimeline(
  records: TimelineRecords,
  filter: TimelineFilter,
  getEntryText: (entry: JournalEntry) => string | null
): TimelineRecords {
  const { photos, entries } = selectCategory(records, filter.category)
  const terms = listSearchTerms(filter.query)
  return {
    photos: searchRecords(photos, terms, photo => photo.caption),
    entries: searchRecords(entries, terms, getEntryText),
  }
}
