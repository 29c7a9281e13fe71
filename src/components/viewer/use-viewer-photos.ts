import { useMemo } from 'react'

import { filterByIds } from '@/domain/record-lists'
import type { Photo } from '@/domain/schemas'

/** Returns `photos` in the timeline's order, newest first, limited to `photoIds` when given. */
export function useViewerPhotos(
  photos: readonly Photo[],
  photoIds: readonly string[] | undefined
): readonly Photo[] {
  return useMemo(() => {
    const shownPhotos = photoIds ? filterByIds(photos, new Set(photoIds)) : photos
    return [...shownPhotos].reverse()
  }, [photoIds, photos])
}
