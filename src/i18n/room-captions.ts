import type { Shape } from '@/domain/schemas'
import { getEpochDay } from '@/domain/timestamps'

import { formatRecentDate, formatTime } from './formats'
import { strings } from './strings'

/** Returns a shape's label or its type, and the name of the bare floor for no shape. */
export function getShapeName(shape: Shape | undefined): string {
  if (!shape) return strings.rooms.floor
  if (shape.label !== null) return shape.label
  return shape.stampType === null ? strings.rooms.walls : strings.rooms.stampNames[shape.stampType]
}

/** Returns `getShapeName` with a capital first letter, to start a line. */
export function getShapeTitle(shape: Shape | undefined): string {
  const name = getShapeName(shape)
  return name.charAt(0).toUpperCase() + name.slice(1)
}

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
