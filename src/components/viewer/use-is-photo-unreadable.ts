import type { Photo } from '@/domain/schemas'
import { useServices } from '@/hooks/use-app-context'
import { useRendition } from '@/hooks/use-rendition'
import { DISPLAY_SIZE, getFrameSize, THUMBNAIL_SIZE } from '@/rendering/rendition-files'
import { getPhotoUri } from '@/storage/photo-files'

/** True when the stored file cannot be decoded, or is missing while a cached rendition remains. */
export function useIsPhotoUnreadable(photo: Photo): boolean {
  const { files } = useServices()
  // Only building a rendition decodes the file, and a much enlarged print has none.
  const hasDisplayRendition = getFrameSize(photo, DISPLAY_SIZE) !== null
  const { rendition } = useRendition(photo, hasDisplayRendition ? DISPLAY_SIZE : THUMBNAIL_SIZE)
  return rendition.status === 'unreadable' || files.getInfo(getPhotoUri(files, photo.id)) === null
}
