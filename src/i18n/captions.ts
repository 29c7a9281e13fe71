import { getDayNumber } from '@/domain/day-count'
import type { Photo } from '@/domain/schemas'
import { getTextLength } from '@/domain/text'

import { formatLongDate, formatShortDate } from './formats'
import { strings } from './strings'

const MAX_HINT_NAME_LENGTH = 16

export interface PrintCaption {
  title: string
  date: string | null
  /** The owner's own words, written under the title and the date. */
  text?: string
}

export function formatDayCaption(dayNumber: number): string {
  return dayNumber < 1 ? strings.time.beforeDayOne : strings.time.formatDay(dayNumber)
}

export function formatPhotoDay(dayOneDate: string, takenAt: string): string {
  return formatDayCaption(getDayNumber(dayOneDate, takenAt))
}

export function getPrintCaption(
  dayOneDate: string,
  { takenAt, caption }: { takenAt: string; caption?: string | null }
): PrintCaption {
  const title = formatPhotoDay(dayOneDate, takenAt)
  return { title, date: formatShortDate(takenAt), text: caption ?? undefined }
}

/** The accessibility label of a print, whose caption a screen reader cannot see. */
export function formatPhotoLabel(dayOneDate: string, takenAt: string): string {
  return `${formatPhotoDay(dayOneDate, takenAt)}, ${formatLongDate(takenAt)}`
}

/** `formatPhotoLabel`, with what else the print shows: its caption and its heart. */
export function formatPrintLabel(dayOneDate: string, photo: Photo): string {
  const favoriteLabel = photo.isFavorite ? strings.viewer.favorite : null
  const parts = [formatPhotoLabel(dayOneDate, photo.takenAt), photo.caption, favoriteLabel]
  return parts.filter(part => part !== null).join(', ')
}

/** Returns "your cat" for a `catName` that is too long to read well within a sentence. */
export function formatHintName(catName: string): string {
  return getTextLength(catName) > MAX_HINT_NAME_LENGTH ? strings.common.yourCat : catName
}

/** Joins the parts of a subtitle, skipping absent ones. */
export function joinDetails(...details: (string | null)[]): string {
  return details.filter(detail => detail !== null).join(' · ')
}
