import type { TimelineFilter } from '@/domain/timeline-filter'

import { joinDetails } from './captions'
import { strings } from './strings'

/** Formats "Favorites · “fridge”". */
export function formatFilter({ category, query }: TimelineFilter): string {
  const { categoryNames, formatQuery } = strings.timeline.finder
  return joinDetails(
    category === 'all' ? null : categoryNames[category],
    query.trim() === '' ? null : formatQuery(query.trim())
  )
}

export function getNoMatchMessage({ category, query }: TimelineFilter): string {
  const { noMatches, categoryNames } = strings.timeline.finder
  if (category === 'all') return noMatches.search
  return query.trim() === ''
    ? noMatches[category]
    : noMatches.formatSearchIn(categoryNames[category])
}
