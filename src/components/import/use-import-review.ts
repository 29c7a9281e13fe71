import { useState } from 'react'

import { parseExifDate } from '@/domain/exif-date'
import {
  createReviewItems,
  getDayOneDateAfterImport,
  getSourceHashes,
  isSkipped,
  type ReviewItem,
} from '@/domain/import-review'
import { getCatPhotos } from '@/domain/library'
import { getEditedTakenAt } from '@/domain/photo-date'
import type { Photo } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useCat } from '@/hooks/use-records'
import { useToday } from '@/hooks/use-today'
import { strings } from '@/i18n/strings'
import type { PickedPhoto } from '@/services/pickers'

import { useInspections } from './use-inspections'

interface ImportedPhotos {
  photos: readonly Photo[]
  sourceHashes: ReadonlySet<string | null>
}

export interface ImportReview {
  items: readonly ReviewItem[]
  undatedItems: readonly ReviewItem[]
  /** False when every item is skipped. */
  hasNewItems: boolean
  inspectedCount: number
  dayOneDate: string
  hasEditedDates: boolean
  setCalendarDate: (items: readonly ReviewItem[], calendarDate: string) => void
  /** Marks the photos that have been imported since the review opened. */
  refreshImportedPhotos: () => void
}

export function useImportReview(catId: string, pickedPhotos: readonly PickedPhoto[]): ImportReview {
  const { services, store } = useAppContext()
  const cat = useCat(catId)
  const today = useToday()
  const inspections = useInspections(pickedPhotos)
  const [takenAtByUri, setTakenAtByUri] = useState<Record<string, string>>({})

  function readImportedPhotos(): ImportedPhotos {
    const photos = getCatPhotos(store.getState().library, catId)
    return { photos, sourceHashes: getSourceHashes(photos) }
  }
  // A snapshot, so that the rows stay in place while their photos are being imported.
  const [imported, setImported] = useState(readImportedPhotos)

  const candidates = pickedPhotos.map((photo, index) => ({
    uri: photo.uri,
    name: photo.fileName ?? strings.photoImport.formatUnnamedPhoto(index + 1),
    takenAt: takenAtByUri[photo.uri] ?? parseExifDate(photo.exifDateTime, photo.exifOffset),
    inspection: inspections[index] ?? null,
  }))
  const items = createReviewItems(
    candidates,
    imported.sourceHashes,
    services.clock.getCurrentTime()
  )

  return {
    items,
    undatedItems: items.filter(item => item.status === 'undated'),
    hasNewItems: items.some(item => !isSkipped(item)),
    inspectedCount: inspections.length,
    dayOneDate: getDayOneDateAfterImport(cat, imported.photos, items) ?? today,
    hasEditedDates: items.some(item => item.status === 'ready' && item.uri in takenAtByUri),
    setCalendarDate(editedItems, calendarDate) {
      const now = services.clock.getCurrentTime()
      const entries = editedItems.map(
        ({ uri, takenAt }) => [uri, getEditedTakenAt(takenAt, calendarDate, now)] as const
      )
      setTakenAtByUri(previous => ({ ...previous, ...Object.fromEntries(entries) }))
    },
    refreshImportedPhotos: () => setImported(readImportedPhotos()),
  }
}
