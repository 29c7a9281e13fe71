import { memo, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Book } from '@/domain/schemas'
import { strings } from '@/i18n/strings'
import { getBookPage } from '@/rendering/book-pages'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { formatBookSize } from './book-size'
import { BookCover } from './BookCover'
import { useBookContent } from './use-book-content'
import { AppText } from '../ui/AppText'
import { ScalingPressable } from '../ui/ScalingPressable'

interface BookCardProps {
  book: Book
  /** The width of the grid cell, with the card's padding. */
  cellWidth: number
  onPress: (book: Book) => void
}

export const BookCard = memo(function BookCard(props: BookCardProps): JSX.Element {
  const { book, cellWidth, onPress } = props
  const content = useBookContent(book)
  const photoCount = content.photos.length
  const isEmpty = photoCount === 0
  const detail = isEmpty ? strings.books.noPhotos : formatBookSize(photoCount, book.hasClosingPage)
  return (
    <ScalingPressable
      aria-label={`${book.title}, ${detail}`}
      onPress={() => onPress(book)}
      style={styles.card}
    >
      <BookCover
        key={book.id}
        page={{ ...getBookPage(content, 0), hasWatermark: false }}
        width={Math.floor(cellWidth) - 2 * spacing.sm}
      />
      <View>
        <AppText variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {book.title}
        </AppText>
        <AppText
          variant={isEmpty ? 'detailStrong' : 'detail'}
          color={isEmpty ? 'error' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {detail}
        </AppText>
      </View>
    </ScalingPressable>
  )
})

const styles = StyleSheet.create({
  card: { gap: spacing.md - 2, padding: spacing.sm, paddingBottom: spacing.lg },
})
