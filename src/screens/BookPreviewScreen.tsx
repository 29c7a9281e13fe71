import { useState, type JSX } from 'react'
import { StyleSheet } from 'react-native'

import { BookPager, formatCurrentPage } from '@/components/books/BookPager'
import { useBookContent } from '@/components/books/use-book-content'
import { ActionBar } from '@/components/ui/ActionBar'
import { AppText } from '@/components/ui/AppText'
import { IconButton } from '@/components/ui/IconButton'
import { MeasuredView } from '@/components/ui/MeasuredView'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import type { Size } from '@/domain/geometry'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'
import { PAGE_SIZE } from '@/rendering/book-layout'
import { countBookPages } from '@/rendering/book-pages'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

function fitPageWidth({ width, height }: Size): number {
  const widthAtFullHeight = ((height - 2 * spacing.md) * PAGE_SIZE.width) / PAGE_SIZE.height
  return Math.floor(Math.min(width - 2 * spacing.sm, widthAtFullHeight))
}

export function BookPreviewScreen({ route }: RootScreenProps<'BookPreview'>): JSX.Element {
  const { book } = route.params
  const content = useBookContent(book)
  const [pageIndex, setPageIndex] = useState(route.params.pageIndex)
  const previewStrings = strings.books.preview
  return (
    <Screen>
      <ScreenHeader leading="close" title={book.title} />
      <MeasuredView style={styles.pages}>
        {size => (
          <BookPager
            content={content}
            pageIndex={pageIndex}
            pageWidth={fitPageWidth(size)}
            pageGap={size.width - fitPageWidth(size)}
            onIndexChange={setPageIndex}
          />
        )}
      </MeasuredView>
      <ActionBar direction="row">
        <IconButton
          icon="chevron-left"
          variant="tonal"
          label={previewStrings.previousPage}
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
        <AppText
          variant="detail"
          color="onSurfaceVariant"
          isCentered
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.position}
        >
          {formatCurrentPage({ content, pageIndex })}
        </AppText>
        <IconButton
          icon="chevron-right"
          variant="tonal"
          label={previewStrings.nextPage}
          isDisabled={pageIndex === countBookPages(content) - 1}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
      </ActionBar>
    </Screen>
  )
}

const styles = StyleSheet.create({
  pages: { justifyContent: 'center' },
  position: { flex: 1 },
})
