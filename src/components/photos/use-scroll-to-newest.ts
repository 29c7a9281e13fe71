import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type RefObject } from 'react'

import type { Photo } from '@/domain/schemas'

/** Returns the ref for a newest-first list, which scrolls to its top when a newer photo arrives. */
export function useScrollToNewest<T>(photos: readonly Photo[]): RefObject<FlashListRef<T> | null> {
  const listRef = useRef<FlashListRef<T>>(null)
  const newestPhotoId = photos.at(-1)?.id
  const previousIdRef = useRef(newestPhotoId)

  useEffect(() => {
    if (previousIdRef.current === newestPhotoId) return
    previousIdRef.current = newestPhotoId
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [newestPhotoId])

  return listRef
}
