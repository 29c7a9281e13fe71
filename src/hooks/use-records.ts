import { useState } from 'react'

import { getDayOneDate } from '@/domain/day-count'
import { RecordNotFoundError } from '@/domain/errors'
import { getCat, getCatPhotos, type Library } from '@/domain/library'
import type { Cat, Photo } from '@/domain/schemas'

import { useAppState } from './use-app-context'
import { useToday } from './use-today'

/** Selects a record, and keeps its last value after its deletion, while its screen closes. */
export function useRetainedRecord<T>(
  selectRecord: (library: Library) => T | undefined,
  description: string
): T {
  const currentRecord = useAppState(state => selectRecord(state.library))
  const [lastRecord, setLastRecord] = useState(currentRecord)
  if (currentRecord !== undefined && currentRecord !== lastRecord) setLastRecord(currentRecord)
  const record = currentRecord ?? lastRecord
  if (record === undefined) throw new RecordNotFoundError(`record not found: ${description}`)
  return record
}

export interface CatTimeline {
  cat: Cat
  /** Oldest first. */
  photos: readonly Photo[]
  /** Today for a cat with neither a start date nor a photo. */
  dayOneDate: string
  /** False when `dayOneDate` is only that fallback. */
  hasDayCount: boolean
  today: string
}

export function useCat(catId: string): Cat {
  return useRetainedRecord(library => getCat(library, catId), `catId=${catId}`)
}

export function useCatTimeline(catId: string): CatTimeline {
  const cat = useCat(catId)
  const photos = useAppState(state => getCatPhotos(state.library, catId))
  const today = useToday()
  const dayOneDate = getDayOneDate(cat, photos)
  return { cat, photos, dayOneDate: dayOneDate ?? today, hasDayCount: dayOneDate !== null, today }
}
