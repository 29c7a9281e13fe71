import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'

import {
  FREE_EXPORT_PAGE_COUNT,
  getPageCount,
  isExportTruncated,
  MAX_BOOK_PHOTO_COUNT,
} from '@/domain/book'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useCatTimeline } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import type { BookContent } from '@/rendering/book-pages'

import { useUnlockSheet } from '../billing/use-unlock-sheet'
import { Banner } from '../ui/Banner'

interface PhotoNoticeProps {
  catId: string
  photoCount: number
  /** See `useBookDraft`. */
  sampledPhotoCount: number | null
  onChoosePhotos: () => void
}

/** Says that a book has no photos, or that it started from more photos than it can hold. */
export function PhotoNotice(props: PhotoNoticeProps): JSX.Element | null {
  const { catId, photoCount, sampledPhotoCount, onChoosePhotos } = props
  const navigation = useNavigation()
  const hasCatPhotos = useCatTimeline(catId).photos.length > 0
  const text = strings.books.builder

  if (photoCount === 0) {
    const action = hasCatPhotos
      ? { label: text.choosePhotos, onPress: onChoosePhotos }
      : { label: strings.books.takePhoto, onPress: () => navigation.navigate('Camera', { catId }) }
    return (
      <Banner
        icon="image-off-outline"
        title={strings.books.noPhotos}
        message={text.noPhotosMessage}
        action={action}
      />
    )
  }
  if (sampledPhotoCount === null) return null
  return (
    <Banner
      icon="information-outline"
      message={text.formatSpreadNotice(MAX_BOOK_PHOTO_COUNT, sampledPhotoCount)}
      action={{ label: text.change, onPress: onChoosePhotos }}
    />
  )
}

/** Says which pages the free version exports, when it omits some. */
export function FreeExportNotice({ content }: { content: BookContent }): JSX.Element | null {
  const unlock = useAsyncAction(useUnlockSheet())
  if (!isExportTruncated(content.photos.length, content.isUnlocked)) return null
  const reason = strings.unlock.reasons.formatBook(
    getPageCount(content.photos.length),
    FREE_EXPORT_PAGE_COUNT
  )
  return (
    <Banner
      icon="lock-outline"
      message={strings.books.builder.freeLimit}
      action={{ label: strings.books.builder.unlock, onPress: () => unlock.run(reason) }}
    />
  )
}
