import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'

import { FREE_EXPORT_PAGE_COUNT, isExportTruncated, MAX_BOOK_PHOTO_COUNT } from '@/domain/book'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useCatTimeline } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import { countBookPages, type BookContent } from '@/rendering/book-pages'

import { useUnlockSheet } from '../billing/use-unlock-sheet'
import { Banner } from '../ui/Banner'

interface PhotoNoticeProps {
  content: BookContent
  /** See `useBookDraft`. */
  sampledPhotoCount: number | null
  onChoosePhotos: () => void
}

/** Says that a book has no photos, or that it was chosen from more photos than it can hold. */
export function PhotoNotice(props: PhotoNoticeProps): JSX.Element | null {
  const { content, sampledPhotoCount, onChoosePhotos } = props
  const { photos, namedPhotoCount } = content
  const catId = content.cat.id
  const navigation = useNavigation()
  const hasCatPhotos = useCatTimeline(catId).photos.length > 0
  const builderStrings = strings.books.builder

  if (photos.length === 0) {
    const action = hasCatPhotos
      ? { label: builderStrings.choosePhotos, onPress: onChoosePhotos }
      : { label: strings.books.takePhoto, onPress: () => navigation.navigate('Camera', { catId }) }
    return (
      <Banner
        icon="image-off-outline"
        title={strings.books.noPhotos}
        message={builderStrings.noPhotosMessage}
        action={action}
      />
    )
  }
  const sourcePhotoCount = sampledPhotoCount ?? namedPhotoCount
  if (sourcePhotoCount <= MAX_BOOK_PHOTO_COUNT) return null
  return (
    <Banner
      icon="information-outline"
      message={builderStrings.formatSpreadNotice(MAX_BOOK_PHOTO_COUNT, sourcePhotoCount)}
      action={{ label: builderStrings.change, onPress: onChoosePhotos }}
    />
  )
}

/** Says which pages the free version exports, when it omits some. */
export function FreeExportNotice({ content }: { content: BookContent }): JSX.Element | null {
  const unlock = useAsyncAction(useUnlockSheet())
  if (!isExportTruncated(content.photos.length, content.isUnlocked)) return null
  const reason = strings.unlock.reasons.formatBook(countBookPages(content), FREE_EXPORT_PAGE_COUNT)
  return (
    <Banner
      icon="lock-outline"
      message={strings.books.builder.freeLimit}
      action={{ label: strings.books.builder.unlock, onPress: () => unlock.run(reason) }}
    />
  )
}
