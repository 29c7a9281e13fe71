import type { Photo } from './schemas'

export interface TimelineRow {
  /** A heading row stands for the month of `photo`, which is that month's newest. */
  type: 'heading' | 'photo'
  photo: Photo
}

/** Lays out `photos`, which are sorted oldest first, newest first under month headings. */
export function createTimelineRows(photos: readonly Photo[]): TimelineRow[] {
  const rows: TimelineRow[] = []
  let month: string | null = null
  for (const photo of photos.slice().reverse()) {
    if (month === null || !photo.takenAt.startsWith(month)) {
      month = photo.takenAt.slice(0, 'YYYY-MM'.length)
      rows.push({ type: 'heading', photo })
    }
    rows.push({ type: 'photo', photo })
  }
  return rows
}
