import { useMemo } from 'react'

import { getBookPhotos } from '@/domain/book'
import { getCatEntries } from '@/domain/library'
import type { Book } from '@/domain/schemas'
import { useAppState } from '@/hooks/use-app-context'
import { useCatTimeline } from '@/hooks/use-records'
import { useWeightSystem } from '@/hooks/use-weight-system'
import type { BookContent } from '@/rendering/book-pages'
import { isUnlocked as getIsUnlocked } from '@/store/app-context'

export function useBookContent(book: Book): BookContent {
  const { cat, photos, dayOneDate } = useCatTimeline(book.catId)
  const entries = useAppState(state => getCatEntries(state.library, book.catId))
  const weightSystem = useWeightSystem()
  const isUnlocked = useAppState(getIsUnlocked)
  return useMemo(
    () => ({
      ...book,
      ...getBookPhotos(book, photos),
      cat,
      dayOneDate,
      entries,
      weightSystem,
      isUnlocked,
    }),
    [book, photos, cat, dayOneDate, entries, weightSystem, isUnlocked]
  )
}
