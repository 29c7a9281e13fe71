import { pickPhotosByInterval } from './book'
import { filterByIds } from './record-lists'
import type { Photo, Preferences } from './schemas'

export type VideoPhotoFilter = Preferences['videoPhotoFilter'] | 'selection'

export interface VideoPhotoSource {
  /** All of the cat's photos, oldest first. */
  photos: readonly Photo[]
  dayOneDate: string
  selectedIds?: readonly string[]
}

/** Absorbs the rounding error of a sum of gaps. */
const STEP_TOLERANCE = 1e-6

/** The selection and the favorites are listed only where they exist. */
export function listVideoPhotoFilters(source: VideoPhotoSource): VideoPhotoFilter[] {
  const filters: VideoPhotoFilter[] = ['all', 'weekly']
  if (source.selectedIds) filters.unshift('selection')
  if (source.photos.some(photo => photo.isFavorite)) filters.push('favorites')
  return filters
}

export function filterVideoPhotos(
  { photos, dayOneDate, selectedIds = [] }: VideoPhotoSource,
  filter: VideoPhotoFilter
): readonly Photo[] {
  switch (filter) {
    case 'all':
      return photos
    case 'weekly':
      return pickPhotosByInterval(photos, 'week', dayOneDate)
    case 'favorites':
      return photos.filter(photo => photo.isFavorite)
    case 'selection':
      return filterByIds(photos, selectedIds)
  }
}

/** Returns the time from each photo to the next. It is at least 1 ms, also between equal dates. */
function listGapsMs(photos: readonly Photo[]): number[] {
  const times = photos.map(photo => Date.parse(photo.takenAt))
  return times.slice(1).map((time, index) => Math.max(time - (times[index] ?? time), 1))
}

/** Returns the step that divides the gaps into `stepCount` parts, when a longer gap is one part. */
function getStepMs(gapsMs: readonly number[], stepCount: number): number {
  let remainingMs = gapsMs.reduce((sum, gapMs) => sum + gapMs, 0)
  let remainingStepCount = stepCount
  for (const gapMs of Float64Array.from(gapsMs).sort().reverse()) {
    if (gapMs <= remainingMs / remainingStepCount) break
    remainingMs -= gapMs
    remainingStepCount -= 1
  }
  return remainingMs / remainingStepCount
}

/**
 * Picks `maxCount` of the sorted `photos`, evenly spread in time, with the first and the last. A
 * period without photos passes its share to the other periods. `maxCount` must be at least 2.
 */
export function sampleEvenlyInTime(photos: readonly Photo[], maxCount: number): readonly Photo[] {
  if (photos.length <= maxCount) return photos
  const gapsMs = listGapsMs(photos)
  const stepCount = maxCount - 1
  const stepMs = getStepMs(gapsMs, stepCount)
  const pickedPhotos: Photo[] = []
  let elapsedStepCount = 0
  for (const [index, photo] of photos.entries()) {
    if (pickedPhotos.length === stepCount) break
    if (elapsedStepCount + STEP_TOLERANCE >= pickedPhotos.length) pickedPhotos.push(photo)
    elapsedStepCount += Math.min((gapsMs[index] ?? 0) / stepMs, 1)
  }
  return [...pickedPhotos, ...photos.slice(-1)]
}
