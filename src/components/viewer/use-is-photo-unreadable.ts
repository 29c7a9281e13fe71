import type { Photo } from '@/domain/schemas'
import { useServices } from '@/hooks/use-app-context'
import { useRendition } from '@/hooks/use-rendition'
import { THUMBNAIL_SIZE } from '@/rendering/rendition-files'
import { getPhotoUri } from '@/storage/photo-files'

/** True when the stored file cannot be decoded, or is missing while a cached rendition remains. */
export function useIsPhotoUnreadable(photo: Photo): boolean {
  const { files } = useServices()
  const { rendition } = useRendition(photo, THUMBNAIL_SIZE)
  return rendition.status === 'unreadable' || files.getInfo(getPhotoUri(files, photo.id)) === null
}
