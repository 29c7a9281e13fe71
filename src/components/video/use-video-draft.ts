import { useCallback, useMemo, useState } from 'react'

import { removeByIds } from '@/domain/record-lists'
import type { Photo } from '@/domain/schemas'
import {
  filterVideoPhotos,
  listVideoPhotoFilters,
  sampleEvenlyInTime,
  type VideoPhotoFilter,
} from '@/domain/video-photos'
import { getMaxPhotoCount } from '@/domain/video-timeline'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useCatTimeline } from '@/hooks/use-records'
import type { VideoContent } from '@/rendering/video-frame'
import { isUnlocked } from '@/store/app-context'
import { setViewPreferences } from '@/store/settings-actions'

export interface VideoDraft {
  content: VideoContent
  catPhotoCount: number
  filters: readonly VideoPhotoFilter[]
  filter: VideoPhotoFilter
  /** Every photo that passes `filter`, of which `content` can hold only some. */
  filteredPhotos: readonly Photo[]
  /** The number of photos that `content` omits because they are unreadable. */
  missingCount: number
  changeFilter: (filter: VideoPhotoFilter) => void
  omitPhoto: (photoId: string) => void
}

/** Derives the video from the cat's photos and the remembered choices. */
export function useVideoDraft(catId: string, selectedIds?: readonly string[]): VideoDraft {
  const context = useAppContext()
  const { cat, photos: catPhotos, dayOneDate } = useCatTimeline(catId)
  const settings = useAppState(state => state.settings)
  const { videoStyle: style, videoShape: shape, videoSeconds: maxSeconds } = settings
  const hasWatermark = !useAppState(isUnlocked)
  // A selection belongs to this visit, so choosing it is not remembered.
  const [isSelectionChosen, setIsSelectionChosen] = useState(selectedIds !== undefined)
  const [missingIds, setMissingIds] = useState<ReadonlySet<string>>(new Set())

  const source = useMemo(
    () => ({ photos: catPhotos, dayOneDate, selectedIds }),
    [catPhotos, dayOneDate, selectedIds]
  )
  const filters = useMemo(() => listVideoPhotoFilters(source), [source])
  const preferredFilter = isSelectionChosen ? 'selection' : settings.videoPhotoFilter
  const filter = filters.includes(preferredFilter) ? preferredFilter : 'all'
  const filteredPhotos = useMemo(() => filterVideoPhotos(source, filter), [source, filter])
  const sampledPhotos = useMemo(
    () => sampleEvenlyInTime(filteredPhotos, getMaxPhotoCount(maxSeconds)),
    [filteredPhotos, maxSeconds]
  )
  const content = useMemo(() => {
    const photos = removeByIds(sampledPhotos, missingIds)
    return { cat, dayOneDate, photos, style, shape, maxSeconds, hasWatermark }
  }, [cat, dayOneDate, sampledPhotos, missingIds, style, shape, maxSeconds, hasWatermark])
  const omitPhoto = useCallback(
    (photoId: string) => setMissingIds(ids => new Set(ids).add(photoId)),
    []
  )

  function changeFilter(chosenFilter: VideoPhotoFilter): void {
    setIsSelectionChosen(chosenFilter === 'selection')
    if (chosenFilter !== 'selection')
      setViewPreferences(context, { videoPhotoFilter: chosenFilter })
  }

  return {
    content,
    catPhotoCount: catPhotos.length,
    filters,
    filter,
    filteredPhotos,
    missingCount: sampledPhotos.length - content.photos.length,
    changeFilter,
    omitPhoto,
  }
}
