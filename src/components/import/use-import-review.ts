import { useState } from 'react'

import { findPhotoDate } from '@/domain/import-dates'
import {
  createReviewItems,
  getDayOneDateAfterImport,
  getImportedHashes,
  isSkipped,
  isUndated,
  type ImportCandidate,
  type ImportTarget,
  type ReviewItem,
} from '@/domain/import-review'
import { getCatPhotos } from '@/domain/library'
import { getEditedTakenAt } from '@/domain/photo-date'
import { toggleId } from '@/domain/record-lists'
import { useAppContext } from '@/hooks/use-app-context'
import { useCat } from '@/hooks/use-records'
import { useToday } from '@/hooks/use-today'
import { strings } from '@/i18n/strings'
import type { PickedPhoto } from '@/services/pickers'

import { useInspections } from './use-inspections'

export interface ImportReview {
  items: readonly ReviewItem[]
  /** The items that need a date and are not left out. */
  undatedItems: readonly ReviewItem[]
  /** False when every item is skipped. */
  hasNewItems: boolean
  inspectedCount: number
  dayOneDate: string
  hasEditedDates: boolean
  setCalendarDate: (items: readonly ReviewItem[], calendarDate: string) => void
  /** Accepts the dates that `items` have as the user's own. */
  confirmDates: (items: readonly ReviewItem[]) => void
  toggleExclusion: (item: ReviewItem) => void
  /** Marks the photos that have been imported since the review opened. */
  refreshImportedPhotos: () => void
}

export function useImportReview(catId: string, pickedPhotos: readonly PickedPhoto[]): ImportReview {
  const { services, store } = useAppContext()
  const cat = useCat(catId)
  const today = useToday()
  const inspections = useInspections(pickedPhotos)
  const [foundDates] = useState(() => pickedPhotos.map(findPhotoDate))
  const [takenAtByUri, setTakenAtByUri] = useState<Record<string, string | undefined>>({})
  const [excludedUris, setExcludedUris] = useState<ReadonlySet<string>>(new Set())

  function readTarget(): ImportTarget {
    const photos = getCatPhotos(store.getState().library, catId)
    return { cat, photos, importedHashes: getImportedHashes(photos) }
  }
  // A snapshot, so that the rows do not move while their photos are being imported.
  const [target, setTarget] = useState(readTarget)

  const candidates = pickedPhotos.map(({ uri, fileName }, index): ImportCandidate => {
    const takenAt = takenAtByUri[uri]
    return {
      uri,
      name: fileName ?? strings.photoImport.formatUnnamedPhoto(index + 1),
      date: takenAt ? { takenAt, source: 'user' } : (foundDates[index] ?? null),
      inspection: inspections[index] ?? null,
      isExcluded: excludedUris.has(uri),
    }
  })
  const items = createReviewItems(candidates, target, services.clock.getCurrentTime())

  function setUserDates(
    editedItems: readonly ReviewItem[],
    getTakenAt: (item: ReviewItem) => string | undefined
  ): void {
    const entries = editedItems.map(item => [item.uri, getTakenAt(item)] as const)
    setTakenAtByUri(previous => ({ ...previous, ...Object.fromEntries(entries) }))
  }

  return {
    items,
    undatedItems: items.filter(item => isUndated(item) && !item.isExcluded),
    hasNewItems: items.some(item => !isSkipped(item)),
    inspectedCount: inspections.length,
    dayOneDate: getDayOneDateAfterImport(target, items) ?? today,
    hasEditedDates: items.some(item => item.status === 'ready' && item.date?.source === 'user'),
    setCalendarDate(editedItems, calendarDate) {
      const now = services.clock.getCurrentTime()
      // The time of a wrong clock is dropped, so that photos dated together keep their order.
      setUserDates(editedItems, ({ status, date }) =>
        getEditedTakenAt(status === 'ready' && date ? date.takenAt : null, calendarDate, now)
      )
    },
    confirmDates: confirmedItems => setUserDates(confirmedItems, item => item.date?.takenAt),
    toggleExclusion: item => setExcludedUris(previous => toggleId(previous, item.uri)),
    refreshImportedPhotos: () => setTarget(readTarget()),
  }
}
