import { useState } from 'react'

import { createBookDraft } from '@/domain/book'
import { getBook } from '@/domain/library'
import { filterByIds } from '@/domain/record-lists'
import type { Book } from '@/domain/schemas'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useCatTimeline } from '@/hooks/use-records'
import type { RootStackParamList } from '@/navigation/types'
import { getCurrentTimestamp } from '@/store/app-context'

interface BookDraft {
  book: Book
  /** False until the first edit or export of a new book. */
  isStored: boolean
  /** The number of photos that a new book was sampled from, until its photos change. */
  sampledPhotoCount: number | null
}

/** Returns the stored book, or a new one that exists only in memory until it is saved. */
export function useBookDraft(params: RootStackParamList['BookBuilder']): BookDraft {
  const context = useAppContext()
  const { cat, photos } = useCatTimeline(params.catId)
  const [initial] = useState(() => {
    const sourcePhotos = params.photoIds ? filterByIds(photos, params.photoIds) : photos
    const book = createBookDraft(cat, sourcePhotos, {
      id: params.bookId ?? context.services.device.createUuid(),
      updatedAt: getCurrentTimestamp(context),
    })
    return { book, sourcePhotoCount: sourcePhotos.length }
  })
  const storedBook = useAppState(state => getBook(state.library, initial.book.id))
  // A deleted book stays visible while its screen closes.
  const [lastBook, setLastBook] = useState(storedBook ?? initial.book)
  if (storedBook && storedBook !== lastBook) setLastBook(storedBook)

  const book = storedBook ?? lastBook
  const isSampled =
    book.photoIds === initial.book.photoIds && initial.sourcePhotoCount > book.photoIds.length
  return {
    book,
    isStored: storedBook !== undefined,
    sampledPhotoCount: isSampled ? initial.sourcePhotoCount : null,
  }
}
