import { useCallback, useMemo, useState } from 'react'

import { filterByIds, toggleId } from '@/domain/record-lists'
import type { Photo } from '@/domain/schemas'

interface PhotoSelection {
  selectedIds: ReadonlySet<string>
  /** In the order of `photos`, and without photos that were deleted after their selection. */
  selectedPhotos: readonly Photo[]
  isAllSelected: boolean
  togglePhoto: (photo: Photo) => void
  /** Replaces the whole selection. */
  selectPhotos: (photos: readonly Photo[]) => void
  toggleAll: () => void
}

export function usePhotoSelection(
  photos: readonly Photo[],
  initialIds: readonly string[] = []
): PhotoSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds))
  const selectedPhotos = useMemo(() => filterByIds(photos, selectedIds), [photos, selectedIds])
  const isAllSelected = selectedPhotos.length === photos.length

  const togglePhoto = useCallback(({ id }: Photo) => {
    setSelectedIds(ids => toggleId(ids, id))
  }, [])

  function selectPhotos(chosenPhotos: readonly Photo[]): void {
    setSelectedIds(new Set(chosenPhotos.map(photo => photo.id)))
  }
  const toggleAll = (): void => selectPhotos(isAllSelected ? [] : photos)

  return { selectedIds, selectedPhotos, isAllSelected, togglePhoto, selectPhotos, toggleAll }
}
