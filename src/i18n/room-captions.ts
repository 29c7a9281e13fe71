import { getEpochDay } from '@/domain/timestamps'

import { formatRecentDate, formatTime } from './formats'
import { strings } from './strings'

/** Formats "Today", "Yesterday" or the date, which has a year only outside the current one. */
export function formatRelativeDay(dateOrTimestamp: string, today: string): string {
  const dayCount = getEpochDay(today) - getEpochDay(dateOrTimestamp)
  if (dayCount === 0) return strings.time.today
  if (dayCount === 1) return strings.time.yesterday
  return formatRecentDate(dateOrTimestamp, today)
}

export function formatLogTime(loggedAt: string, today: string): string {
  return `${formatRelativeDay(loggedAt, today)}, ${formatTime(loggedAt)}`
}
