import type { Photo } from './schemas'

export type TimelineRow =
  | { type: 'heading'; key: string; /** The month's newest photo. */ takenAt: string }
  | { type: 'photos'; key: string; photos: Photo[] }

/** Lays out `photos`, which are sorted oldest first, newest first under month headings. */
export function createTimelineRows(photos: readonly Photo[], columnCount: number): TimelineRow[] {
  const rows: TimelineRow[] = []
  let month: string | null = null
  let rowPhotos: Photo[] = []
  for (const photo of photos.slice().reverse()) {
    if (month === null || !photo.takenAt.startsWith(month)) {
      month = photo.takenAt.slice(0, 'YYYY-MM'.length)
      rows.push({ type: 'heading', key: `heading:${photo.id}`, takenAt: photo.takenAt })
      rowPhotos = []
    }
    if (rowPhotos.length === columnCount) rowPhotos = []
    if (rowPhotos.length === 0) rows.push({ type: 'photos', key: photo.id, photos: rowPhotos })
    rowPhotos.push(photo)
  }
  return rows
}
