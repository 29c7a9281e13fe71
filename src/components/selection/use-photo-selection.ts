import { useCallback, useMemo, useState } from 'react'

import { filterByIds, toggleId } from '@/domain/record-lists'
import type { Photo } from '@/domain/schemas'

interface PhotoSelection {
  selectedIds: ReadonlySet<string>
  /** In the order of `photos`, and without photos that were deleted after their selection. */
  selectedPhotos: readonly Photo[]
  isAllSelected: boolean
  togglePhoto: (photo: Photo) => void
  toggleAll: () => void
}

export function usePhotoSelection(
  photos: readonly Photo[],
  initialPhotoId?: string
): PhotoSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    () => new Set(initialPhotoId === undefined ? [] : [initialPhotoId])
  )
  const selectedPhotos = useMemo(() => filterByIds(photos, selectedIds), [photos, selectedIds])
  const isAllSelected = selectedPhotos.length === photos.length

  const togglePhoto = useCallback(({ id }: Photo) => {
    setSelectedIds(ids => toggleId(ids, id))
  }, [])

  function toggleAll(): void {
    setSelectedIds(new Set(isAllSelected ? [] : photos.map(photo => photo.id)))
  }

  return { selectedIds, selectedPhotos, isAllSelected, togglePhoto, toggleAll }
}
