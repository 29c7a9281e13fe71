import { filterByIds } from './record-lists'
import type { Photo } from './schemas'

export const COMPARISON_SLOTS = ['earlier', 'later'] as const
/** `story` is 9:16. */
export const COMPARISON_SHAPES = ['story', 'square'] as const

export type ComparisonShape = (typeof COMPARISON_SHAPES)[number]
export type ComparisonSlot = (typeof COMPARISON_SLOTS)[number]
export type PhotoPair = Record<ComparisonSlot, Photo>

export const OPPOSITE_SLOTS = { earlier: 'later', later: 'earlier' } as const

/**
 * Returns the two photos of `chosenIds` in date order, or the first and the latest when they do
 * not both exist. Returns null for fewer than two `photos`, which are sorted oldest first.
 */
export function getPhotoPair(
  photos: readonly Photo[],
  chosenIds: readonly string[]
): PhotoPair | null {
  const chosenPhotos = filterByIds(photos, chosenIds)
  const candidates = chosenPhotos.length === 2 ? chosenPhotos : photos
  const earlier = candidates.at(0)
  const later = candidates.at(-1)
  return earlier && later && earlier !== later ? { earlier, later } : null
}
