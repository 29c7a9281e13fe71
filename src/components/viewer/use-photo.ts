import { getCatPhotos } from '@/domain/library'
import type { Photo } from '@/domain/schemas'
import { useRetainedRecord } from '@/hooks/use-records'

export function usePhoto(catId: string, photoId: string): Photo {
  return useRetainedRecord(
    library => getCatPhotos(library, catId).find(({ id }) => id === photoId),
    `catId=${catId} photoId=${photoId}`
  )
}
