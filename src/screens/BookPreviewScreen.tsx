import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { BookPager } from '@/components/books/BookPager'
import { useBookContent } from '@/components/books/use-book-content'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { useLayoutSize } from '@/hooks/use-layout-size'
import type { RootScreenProps } from '@/navigation/types'
import { PAGE_SIZE } from '@/rendering/book-layout'
import { spacing } from '@/theme/tokens'

const HEADER_AND_INSETS_HEIGHT = 140
const PAGER_CONTROLS_HEIGHT = 84

export function BookPreviewScreen({ route }: RootScreenProps<'BookPreview'>): JSX.Element {
  const { book, pageIndex } = route.params
  const content = useBookContent(book)
  const { size, onLayout } = useLayoutSize(HEADER_AND_INSETS_HEIGHT)
  const maxPageHeight = size.height - PAGER_CONTROLS_HEIGHT
  const pageWidth = Math.floor(
    Math.min(size.width - 2 * spacing.sm, (maxPageHeight * PAGE_SIZE.width) / PAGE_SIZE.height)
  )
  return (
    <Screen>
      <ScreenHeader leading="close" title={book.title} />
      <View onLayout={onLayout} style={styles.content}>
        <BookPager
          content={content}
          pageWidth={pageWidth}
          pageGap={size.width - pageWidth}
          initialPageIndex={pageIndex}
        />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
})
