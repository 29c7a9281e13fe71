import { FlashList } from '@shopify/flash-list'
import { useCallback, useMemo, type JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { BookCard } from '@/components/books/BookCard'
import { SampleBook } from '@/components/books/SampleBook'
import { EmptyState } from '@/components/ui/EmptyState'
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton'
import { getCatBooks } from '@/domain/library'
import type { Book } from '@/domain/schemas'
import { useAppState } from '@/hooks/use-app-context'
import { useCatTimeline } from '@/hooks/use-records'
import { formatHintName } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import type { CatTabScreenProps } from '@/navigation/types'
import { spacing } from '@/theme/tokens'

const COLUMN_COUNT = 2

export function BookListScreen({ navigation, route }: CatTabScreenProps<'Books'>): JSX.Element {
  const { catId } = route.params
  const { cat, photos } = useCatTimeline(catId)
  const catBooks = useAppState(state => getCatBooks(state.library, catId))
  const books = useMemo(() => [...catBooks].reverse(), [catBooks])
  const cellWidth = (useWindowDimensions().width - 2 * spacing.sm) / COLUMN_COUNT
  const startBook = (): void => navigation.navigate('BookBuilder', { catId })
  const openCamera = (): void => navigation.navigate('Camera', { catId })
  const openBook = useCallback(
    (book: Book) => navigation.navigate('BookBuilder', { catId, bookId: book.id }),
    [catId, navigation]
  )

  if (books.length === 0) {
    const { title, formatMessage, formatNoPhotosMessage, action } = strings.books.empty
    const hasPhotos = photos.length > 0
    const catName = formatHintName(cat.name)
    return (
      <EmptyState
        illustration={<SampleBook catName={cat.name} />}
        title={title}
        message={hasPhotos ? formatMessage(catName) : formatNoPhotosMessage(catName)}
        action={
          hasPhotos
            ? { label: action, icon: 'plus', onPress: startBook }
            : { label: strings.books.takePhoto, icon: 'camera', onPress: openCamera }
        }
      />
    )
  }

  return (
    <View style={styles.screen}>
      <FlashList
        data={books}
        numColumns={COLUMN_COUNT}
        keyExtractor={book => book.id}
        renderItem={({ item }) => <BookCard book={item} cellWidth={cellWidth} onPress={openBook} />}
        // A new or edited book moves to the top, and must not end up above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <FloatingButton icon="plus" label={strings.books.newBook} onPress={startBook} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingHorizontal: spacing.sm, paddingBottom: FLOATING_BUTTON_CLEARANCE },
})
