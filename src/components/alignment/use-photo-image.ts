import type { SkImage } from '@shopify/react-native-skia'
import { useEffect, useState } from 'react'

import { useServices } from '@/hooks/use-app-context'
import { loadImage } from '@/rendering/offscreen'
import { getPhotoUri } from '@/storage/photo-files'

interface PhotoImageState {
  /** Null while loading, and when the file is unreadable. */
  image: SkImage | null
  isUnreadable: boolean
}

/** Loads a stored photo for Skia, and disposes it on unmount. Key the caller by `photoId`. */
export function usePhotoImage(photoId: string): PhotoImageState {
  const { files } = useServices()
  const [state, setState] = useState<PhotoImageState>({ image: null, isUnreadable: false })

  useEffect(() => {
    const loading = loadImage(files, getPhotoUri(files, photoId)).catch(() => null)
    void loading.then(image => setState({ image, isUnreadable: image === null }))
    return () => void loading.then(image => image?.dispose())
  }, [files, photoId])

  return state
}
