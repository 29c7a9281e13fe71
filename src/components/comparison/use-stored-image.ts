import { useEffect, useState } from 'react'

import { useServices } from '@/hooks/use-app-context'
import type { ComparisonImage } from '@/rendering/comparison'
import { loadImage } from '@/rendering/offscreen'
import { getPhotoUri } from '@/storage/photo-files'

/** Decodes a photo's stored file for Skia, and disposes it when `photoId` changes or on unmount. */
export function useStoredImage(photoId: string): ComparisonImage {
  const { files } = useServices()
  const [result, setResult] = useState<{ photoId: string; image: ComparisonImage } | null>(null)

  useEffect(() => {
    let isCurrent = true
    const pendingImage = loadImage(files, getPhotoUri(files, photoId)).catch(() => null)
    void pendingImage.then(image => {
      if (isCurrent) setResult({ photoId, image: image ?? 'unreadable' })
    })
    return () => {
      isCurrent = false
      setResult(null)
      void pendingImage.then(image => image?.dispose())
    }
  }, [files, photoId])

  return result?.photoId === photoId ? result.image : 'loading'
}
