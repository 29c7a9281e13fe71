import { useMemo } from 'react'

import { getBookPhotos } from '@/domain/book'
import type { Book } from '@/domain/schemas'
import { useAppState } from '@/hooks/use-app-context'
import { useCatTimeline } from '@/hooks/use-records'
import type { BookContent } from '@/rendering/book-pages'
import { isUnlocked as getIsUnlocked } from '@/store/app-context'

export function useBookContent(book: Book): BookContent {
  const { photos, dayOneDate } = useCatTimeline(book.catId)
  const isUnlocked = useAppState(getIsUnlocked)
  return useMemo(
    () => ({
      ...getBookPhotos(book, photos),
      title: book.title,
      catName: book.catName,
      dayOneDate,
      isUnlocked,
    }),
    [book, photos, dayOneDate, isUnlocked]
  )
}
