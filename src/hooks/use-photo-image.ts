import type { SkImage } from '@shopify/react-native-skia'
import { useEffect, useState } from 'react'

import { loadImage } from '@/rendering/offscreen'
import { getPhotoUri } from '@/storage/photo-files'

import { useServices } from './use-app-context'

interface PhotoImageState {
  /** Null while loading, and when the file is unreadable. */
  image: SkImage | null
  isUnreadable: boolean
}

/** Loads a stored photo for Skia. The caller disposes each image that it receives. */
export function usePhotoImage(photoId: string): PhotoImageState {
  const { files, logger } = useServices()
  const [result, setResult] = useState<{ photoId: string; image: SkImage | null } | null>(null)

  useEffect(() => {
    let isCurrent = true
    void loadImage(files, getPhotoUri(files, photoId))
      .catch((error: unknown) => {
        logger.logError('loadPhotoImage', error)
        return null
      })
      .then(image => (isCurrent ? setResult({ photoId, image }) : image?.dispose()))
    return () => {
      isCurrent = false
      // The caller disposes this image, so a quick return to `photoId` must not receive it again.
      setResult(null)
    }
  }, [files, logger, photoId])

  if (result?.photoId !== photoId) return { image: null, isUnreadable: false }
  return { image: result.image, isUnreadable: result.image === null }
}
