import { useState, type JSX } from 'react'

import { formatBookSize } from '@/components/books/book-size'
import { SelectionPresets } from '@/components/books/SelectionPresets'
import { PhotoGrid } from '@/components/photos/PhotoGrid'
import { usePhotoSelection } from '@/components/selection/use-photo-selection'
import { ActionBar } from '@/components/ui/ActionBar'
import { Banner } from '@/components/ui/Banner'
import { Screen } from '@/components/ui/Screen'
import { HeaderTextButton, ScreenHeader } from '@/components/ui/ScreenHeader'
import { useDiscardGuard } from '@/components/ui/use-discard-guard'
import { MAX_BOOK_PHOTO_COUNT } from '@/domain/book'
import { filterByIds, sampleEvenly } from '@/domain/record-lists'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useCatTimeline } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'
import { saveBook } from '@/store/book-actions'

function formatSelectionSize(photoCount: number, hasClosingPage: boolean): string {
  if (photoCount === 0) return strings.books.photoChoice.required
  if (photoCount > MAX_BOOK_PHOTO_COUNT) return strings.common.formatPhotoCount(photoCount)
  return formatBookSize(photoCount, hasClosingPage)
}

export function BookPhotosScreen({
  navigation,
  route,
}: RootScreenProps<'BookPhotos'>): JSX.Element {
  const { book } = route.params
  const context = useAppContext()
  const { photos, dayOneDate } = useCatTimeline(book.catId)
  const [initialIds] = useState(() => filterByIds(photos, book.photoIds).map(photo => photo.id))
  const { selectedIds, selectedPhotos, togglePhoto, selectPhotos } = usePhotoSelection(
    photos,
    initialIds
  )
  const isChanged =
    selectedIds.size !== initialIds.length || initialIds.some(id => !selectedIds.has(id))
  const isOverLimit = selectedIds.size > MAX_BOOK_PHOTO_COUNT
  const disableDiscardGuard = useDiscardGuard(isChanged)
  const choiceStrings = strings.books.photoChoice

  const sampleSelection = (): void =>
    selectPhotos(sampleEvenly(selectedPhotos, MAX_BOOK_PHOTO_COUNT))
  const submission = useAsyncAction(async () => {
    const photoIds = selectedPhotos.map(photo => photo.id)
    await saveBook(context, book, isChanged ? { photoIds } : {})
    disableDiscardGuard()
    if (navigation.isFocused()) navigation.goBack()
  })

  return (
    <Screen>
      <ScreenHeader
        leading="cancel"
        title={strings.books.builder.photos}
        subtitle={formatSelectionSize(selectedIds.size, book.hasClosingPage)}
        trailing={
          <HeaderTextButton
            label={strings.common.done}
            isDisabled={selectedIds.size === 0 || isOverLimit}
            onPress={submission.run}
          />
        }
      />
      <SelectionPresets photos={photos} dayOneDate={dayOneDate} onChoose={selectPhotos} />
      <PhotoGrid
        photos={photos}
        dayOneDate={dayOneDate}
        selectedIds={selectedIds}
        onPress={togglePhoto}
      />
      {isOverLimit && (
        <ActionBar hasDivider>
          <Banner
            icon="information-outline"
            isAnnounced
            message={choiceStrings.formatLimit(MAX_BOOK_PHOTO_COUNT)}
            action={{
              label: choiceStrings.formatSpread(MAX_BOOK_PHOTO_COUNT),
              onPress: sampleSelection,
            }}
          />
        </ActionBar>
      )}
    </Screen>
  )
}
