import isEqual from 'fast-deep-equal'
import { useEffect, useEffectEvent, useState } from 'react'

import { createBookDraft, pickFirstYearPhotos } from '@/domain/book'
import { getBook, getCatBooks } from '@/domain/library'
import { filterByIds } from '@/domain/record-lists'
import type { Book, Photo } from '@/domain/schemas'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useErrorReporter } from '@/hooks/use-async-action'
import { useCatTimeline, type CatTimeline } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import type { RootStackParamList } from '@/navigation/types'
import { createRecordFields, type AppContext } from '@/store/app-context'
import { saveBook } from '@/store/book-actions'

type BuilderParams = RootStackParamList['BookBuilder']

interface BookDraft {
  book: Book
  /** False until a new book is edited or exported, or its photos are confirmed. */
  isStored: boolean
  /** The number of photos that a new book was sampled from, until its photos change. */
  sampledPhotoCount: number | null
}

function listSourcePhotos(timeline: CatTimeline, params: BuilderParams): readonly Photo[] {
  if (params.preset === 'firstYear') return pickFirstYearPhotos(timeline.photos, timeline)
  return params.photoIds ? filterByIds(timeline.photos, params.photoIds) : timeline.photos
}

/** Finds a stored book that differs from `draft` only in its identity. */
function findEqualBook({ store }: AppContext, draft: Book): Book | undefined {
  return getCatBooks(store.getState().library, draft.catId).find(book =>
    isEqual(book, { ...draft, id: book.id, updatedAt: book.updatedAt })
  )
}

/**
 * Returns the stored book, or a new one that exists only in memory until it is saved. A book of
 * `params.photoIds` is saved at once, because the owner has already chosen its photos.
 */
export function useBookDraft(params: BuilderParams): BookDraft {
  const context = useAppContext()
  const reportError = useErrorReporter()
  const timeline = useCatTimeline(params.catId)
  const [initial] = useState(() => {
    const { cat } = timeline
    const sourcePhotos = listSourcePhotos(timeline, params)
    const draft = createBookDraft(cat, sourcePhotos, {
      ...createRecordFields(context),
      title: params.preset ? strings.books.formatFirstYearTitle(cat.name) : cat.name,
    })
    // Choosing the same photos again must not store a second copy.
    const equalBook = params.photoIds && findEqualBook(context, draft)
    const book = equalBook ?? { ...draft, id: params.bookId ?? draft.id }
    return { book, sourcePhotoCount: sourcePhotos.length }
  })
  const storedBook = useAppState(state => getBook(state.library, initial.book.id))
  // A deleted book stays visible while its screen closes.
  const [lastBook, setLastBook] = useState(storedBook ?? initial.book)
  if (storedBook && storedBook !== lastBook) setLastBook(storedBook)

  const saveChosenPhotos = useEffectEvent(() => {
    if (params.photoIds) saveBook(context, initial.book, {}).catch(reportError)
  })
  useEffect(() => saveChosenPhotos(), [])

  const book = storedBook ?? lastBook
  const isSampled =
    book.photoIds === initial.book.photoIds && initial.sourcePhotoCount > book.photoIds.length
  return {
    book,
    isStored: storedBook !== undefined,
    sampledPhotoCount: isSampled ? initial.sourcePhotoCount : null,
  }
}
